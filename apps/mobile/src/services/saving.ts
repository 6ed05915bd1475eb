import { UserFacingError, type Output } from '@photovideo/domain'
import * as StoreReview from 'expo-store-review'
import { api } from './api'
import { showError, showPermissionGuidance } from './dialogs'
import {
  addLivePhotoToGallery,
  addToGallery,
  mayAddToGallery,
  shareFile,
  type RemoteFile
} from './gallery'
import { changeSaves, localSaves, type SaveFormat } from './localSaves'

/** Asks for the link again, as the one on screen may have expired while the user watched. */
async function originalFile({ id, jobId }: Output): Promise<RemoteFile> {
  const output = (await api.outputs.list(jobId)).find((candidate) => candidate.id === id)
  if (!output) throw new UserFacingError('not_found', 'This result no longer exists.')
  // A link's path ends in the file's clean name.
  const name = output.url.replace(/\?.*/, '').replace(/.*\//, '')
  const picture = name.endsWith('.png') ? 'image/png' : 'image/jpeg'
  return { url: output.url, name, mime: output.kind === 'image' ? picture : 'video/mp4' }
}

async function addAs(output: Output, format: SaveFormat): Promise<string> {
  if (format === 'video' || format === 'image') return addToGallery(await originalFile(output))
  const files = await api.outputs.export(output.id, format)
  const picture = files.find(({ mime }) => mime.startsWith('image/'))
  const movie = files.find(({ mime }) => mime.startsWith('video/'))
  if (picture && format === 'gif') return addToGallery(picture)
  if (picture && movie) return addLivePhotoToGallery(picture, movie)
  throw new UserFacingError('export_failed', 'The server sent an incomplete export. Try again.')
}

async function askForRatingOnce(): Promise<void> {
  if (localSaves.get().askedForRating || !(await StoreReview.isAvailableAsync())) return
  localSaves.set((state) => ({ ...state, askedForRating: true }))
  await StoreReview.requestReview()
}

export async function saveOutput(output: Output, format: SaveFormat): Promise<void> {
  try {
    if (!(await mayAddToGallery())) {
      return void showPermissionGuidance(
        'Allow saving to your photos',
        'Nothing was saved. In Settings, allow Photo Video to add to your photos, then save again.'
      )
    }
    const deviceAssetId = await addAs(output, format)
    const savedAt = new Date().toISOString()
    await changeSaves((saves) => [
      ...saves,
      { outputId: output.id, jobId: output.jobId, format, deviceAssetId, savedAt }
    ])
  } catch (error) {
    return void showError("Couldn't save", error)
  }
  // The store may refuse to show its prompt, which is no concern of someone who just saved.
  await askForRatingOnce().catch(() => undefined)
}

export async function shareOutput(output: Output): Promise<void> {
  try {
    await shareFile(await originalFile(output))
  } catch (error) {
    void showError("Couldn't share", error)
  }
}
