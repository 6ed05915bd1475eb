import { UserFacingError, type ExportedFiles } from '@photovideo/domain'
import { Directory, File, Paths } from 'expo-file-system'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { newId } from '@/lib/ids'
import { saveLivePhoto } from '../../modules/live-photo'

export type RemoteFile = ExportedFiles['files'][number]

function downloads(): Directory {
  return new Directory(Paths.cache, 'downloads')
}

/** A folder for each use lets two at once keep the same clean file name. */
function newFolder(): Directory {
  const folder = new Directory(downloads(), newId())
  folder.create({ intermediates: true })
  return folder
}

async function download({ url, name }: RemoteFile, folder: Directory): Promise<string> {
  try {
    return (await File.downloadFileAsync(url, new File(folder, name))).uri
  } catch {
    throw new UserFacingError(
      'download_failed',
      'The download stopped. Check your connection and free space, then try again.'
    )
  }
}

async function saveDownloaded(save: (folder: Directory) => Promise<string>): Promise<string> {
  const folder = newFolder()
  try {
    return await save(folder)
  } finally {
    if (folder.exists) folder.delete()
  }
}

/** Asks only to add to the gallery, never to read it. */
export async function mayAddToGallery(): Promise<boolean> {
  return (await requestPermissionsAsync(true, [])).granted
}

/** Resolves with the new asset's id. */
export function addToGallery(file: RemoteFile): Promise<string> {
  return saveDownloaded(async (folder) => (await Asset.create(await download(file, folder))).id)
}

export function addLivePhotoToGallery(still: RemoteFile, movie: RemoteFile): Promise<string> {
  return saveDownloaded(async (folder) =>
    saveLivePhoto(await download(still, folder), await download(movie, folder))
  )
}

/** The copy stays in the cache, since the chosen app may read it after the share sheet has closed. */
export async function shareFile(file: RemoteFile): Promise<void> {
  await shareAsync(await download(file, newFolder()), { mimeType: file.mime })
}

export function deleteDownloads(): void {
  const folder = downloads()
  if (folder.exists) folder.delete()
}
