import { rm } from 'node:fs/promises'
import { acceptPicture } from './acceptPicture'
import { acceptVideo } from './acceptVideo'
import type { AcceptedFile, Upload } from './upload'

/**
 * Checks a complete upload, and writes a copy with no location or camera metadata and a preview.
 * An unusable file is a `UserFacingError` that names the cause, and leaves nothing behind.
 */
export async function acceptUpload(upload: Upload): Promise<AcceptedFile> {
  try {
    return await (upload.kind === 'image' ? acceptPicture(upload) : acceptVideo(upload))
  } catch (error) {
    await Promise.all([upload.destination, upload.previewPath].map((p) => rm(p, { force: true })))
    throw error
  }
}
