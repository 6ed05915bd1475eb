import { join } from 'node:path'
import type { Production } from '../production'
import type { SplitProgress } from '../progress'
import type { Work } from '../work'

/** A result that has yet to be checked. */
export interface MadeFile {
  path: string
  /** How long it must be; null for a picture. */
  seconds: number | null
}

/** A mode's way from inputs to one file for each variation. */
export type Recipe = (production: Production, split: SplitProgress) => Promise<MadeFile[]>

export function resultPath(
  { folder }: Pick<Work, 'folder'>,
  variation: number,
  extension: string
): string {
  return join(folder, `result-${variation}${extension}`)
}

export function thumbnailOf(resultPath: string): string {
  return resultPath.replace(/\.\w+$/, '-thumbnail.jpg')
}
