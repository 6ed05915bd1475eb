import { Directory, File, FileMode, Paths } from 'expo-file-system'
import type { ByteSource, Patch } from '@/lib/bytes'

// Picked files live here, since the system may empty the picker's cache at any time. A file is
// known by its name alone: on iOS the folder's path changes with each update of the app.
function folder(): Directory {
  return new Directory(Paths.document, 'inputs')
}

export async function openFile(uri: string): Promise<ByteSource> {
  const file = new File(uri)
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly)
      try {
        handle.offset = offset
        return handle.readBytes(length)
      } finally {
        handle.close()
      }
    }
  }
}

export async function keepFile(fileId: string, uri: string, patches: Patch[]): Promise<void> {
  folder().create({ idempotent: true })
  const kept = new File(folder(), fileId)
  await new File(uri).copy(kept)
  if (patches.length === 0) return
  const handle = kept.open(FileMode.ReadWrite)
  try {
    for (const { offset, bytes } of patches) {
      handle.offset = offset
      handle.writeBytes(bytes)
    }
  } finally {
    handle.close()
  }
}

/** Deletes a copy made by the picker or by a conversion, and never anything of the user's. */
export function discardTemporaryFile(uri: string): void {
  const file = new File(uri)
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete()
}

export async function keptFileUri(fileId: string): Promise<string | null> {
  const file = new File(folder(), fileId)
  return file.exists ? file.uri : null
}

export async function openKeptFile(fileId: string): Promise<ByteSource | null> {
  const uri = await keptFileUri(fileId)
  return uri === null ? null : openFile(uri)
}

export async function deleteKeptFile(fileId: string): Promise<void> {
  const file = new File(folder(), fileId)
  if (file.exists) file.delete()
}

export async function deleteAllKeptFiles(): Promise<void> {
  if (folder().exists) folder().delete()
}
