import { UserFacingError } from '@photovideo/domain'
import type { RemoteFile } from './gallery'

/** The browser needs the link until its download has started. */
const LINK_LIFE_MS = 60_000

async function download({ url, name, mime }: RemoteFile): Promise<File> {
  const response = await fetch(url, { cache: 'no-store' }).catch(() => null)
  if (!response?.ok)
    throw new UserFacingError(
      'download_failed',
      'The download stopped. Check your connection, then try again.'
    )
  return new File([await response.blob()], name, { type: mime })
}

function offerDownload(file: File): string {
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS)
  return file.name
}

export async function mayAddToGallery(): Promise<boolean> {
  return true
}

/** A browser has no gallery, so the file is downloaded and its name stands for the asset's id. */
export async function addToGallery(file: RemoteFile): Promise<string> {
  return offerDownload(await download(file))
}

export async function shareFile(remote: RemoteFile): Promise<void> {
  const file = await download(remote)
  if (!navigator.canShare?.({ files: [file] })) return void offerDownload(file)
  await navigator.share({ files: [file] }).catch((error: Error) => {
    if (error.name !== 'AbortError') offerDownload(file)
  })
}

/** Downloads are the user's own files here; the app keeps no copy. */
export function deleteDownloads(): void {}
