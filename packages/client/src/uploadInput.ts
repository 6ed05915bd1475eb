import { UserFacingError } from '@photovideo/domain'
import { ApiError } from './errors'
import type { InputAddress, JobsApi } from './jobs'

export interface Upload extends InputAddress {
  bytes: number
  /** The server's count when last seen. A stale one costs a chunk, as the server corrects it. */
  received?: number
  readChunk(offset: number, length: number): Promise<Uint8Array> | Uint8Array
  onProgress?(received: number): void
  signal?: AbortSignal
  chunkBytes?: number
}

/** Little to send again after a cut, and under the 1 MiB that proxies allow by default. */
const CHUNK_BYTES = 1_000_000

/** Sends what the server lacks. After a `NetworkError`, call it again: it resumes. */
export async function uploadInput(jobs: Pick<JobsApi, 'sendChunk'>, upload: Upload): Promise<void> {
  const { bytes, chunkBytes = CHUNK_BYTES } = upload
  let offset = upload.received ?? 0
  for (;;) {
    const length = Math.min(chunkBytes, bytes - offset)
    const chunk = await upload.readChunk(offset, length)
    if (chunk.length !== length) {
      throw new UserFacingError('file_changed', 'The file changed on this device. Pick it again.')
    }
    try {
      const state = await jobs.sendChunk(upload, offset, chunk, upload.signal)
      offset = state.received
      upload.onProgress?.(offset)
      if (state.complete || length === 0) return
    } catch (error) {
      const received = error instanceof ApiError ? error.received : undefined
      if (received === undefined || received === offset) throw error
      offset = received
    }
  }
}
