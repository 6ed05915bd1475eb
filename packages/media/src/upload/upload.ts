import { stat } from 'node:fs/promises'
import { formatMegabytes, type MediaKind, type Size } from '@photovideo/domain'
import { unusableInput } from '../faults'

export interface Upload {
  /** Only read: the caller removes it. */
  path: string
  kind: MediaKind
  /** Another path than `path`. It needs no extension. */
  destination: string
  /** Gets an upright JPEG. */
  previewPath: string
  signal?: AbortSignal
}

/** The stored file. Its size is the upright one. */
export interface AcceptedFile extends Size {
  mime: string
  durationSec: number | null
}

export async function checkFileSize(path: string, noun: string, limit: number): Promise<void> {
  const { size } = await stat(path)
  if (size === 0) throw unusableInput(`The ${noun} is an empty file.`)
  if (size > limit) {
    throw unusableInput(
      `The ${noun} is ${formatMegabytes(size)}; the limit is ${formatMegabytes(limit)}.`
    )
  }
}
