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

export function resultPath({ folder }: Work, variation: number, extension: string): string {
  return join(folder, `result-${variation}${extension}`)
}
