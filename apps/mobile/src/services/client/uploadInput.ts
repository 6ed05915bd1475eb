import type { Api, InputPlace } from './connectApi'
import { ApiError } from './errors'

/** Little to send again after a cut, and under the 1 MiB that proxies allow by default. */
const CHUNK_BYTES = 1_000_000

export interface Upload extends InputPlace {
  bytes: number
  /** A guess at what the server has; a wrong one is corrected by its answer. */
  offset: number
  readChunk(offset: number, length: number): Promise<Uint8Array>
  onProgress?(received: number): void
  signal?: AbortSignal
}

/** Sends what the server lacks of one input. After a `NetworkError`, call it again. */
export async function uploadInput(api: Api, upload: Upload): Promise<void> {
  let { offset } = upload
  while (offset < upload.bytes) {
    const chunk = await upload.readChunk(offset, Math.min(CHUNK_BYTES, upload.bytes - offset))
    if (chunk.length === 0) throw new Error('The file is shorter than it was.')
    try {
      offset = (await api.jobs.sendChunk(upload, offset, chunk, upload.signal)).received
    } catch (error) {
      if (!(error instanceof ApiError) || error.received === undefined) throw error
      offset = error.received
    }
    upload.onProgress?.(offset)
  }
}
