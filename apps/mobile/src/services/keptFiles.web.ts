import { clear, createStore, del, get, set } from 'idb-keyval'
import type { ByteSource, Patch } from '@/lib/bytes'

const blobs = createStore('photovideo', 'inputs')
const objectUrls = new Map<string, string>()

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

function readerOf(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
  }
}

export async function openFile(uri: string): Promise<ByteSource> {
  return readerOf(await blobAt(uri))
}

export async function keepFile(fileId: string, uri: string, patches: Patch[]): Promise<void> {
  const original = await blobAt(uri)
  const parts: BlobPart[] = []
  let end = 0
  for (const { offset, bytes } of patches) {
    parts.push(original.slice(end, offset), new Uint8Array(bytes))
    end = offset + bytes.length
  }
  await set(fileId, new Blob([...parts, original.slice(end)], { type: original.type }), blobs)
}

export function discardTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri)
}

export async function keptFileUri(fileId: string): Promise<string | null> {
  const blob = await get<Blob>(fileId, blobs)
  if (blob && !objectUrls.has(fileId)) objectUrls.set(fileId, URL.createObjectURL(blob))
  return objectUrls.get(fileId) ?? null
}

export async function openKeptFile(fileId: string): Promise<ByteSource | null> {
  const blob = await get<Blob>(fileId, blobs)
  return blob ? readerOf(blob) : null
}

export async function deleteKeptFile(fileId: string): Promise<void> {
  URL.revokeObjectURL(objectUrls.get(fileId) ?? '')
  objectUrls.delete(fileId)
  await del(fileId, blobs)
}

export async function deleteAllKeptFiles(): Promise<void> {
  await clear(blobs)
}
