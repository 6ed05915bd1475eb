import { open } from 'node:fs/promises'
import { crc32, deflateSync } from 'node:zlib'

/** The signature and the header chunk, after which other chunks may go. */
const OPENING_BYTES = 33
const CHUNK_FRAME_BYTES = 12
const BLOCK_BYTES = 1024 * 1024
const PICTURE_CHUNKS = new Set('PLTE IDAT IEND tRNS iCCP sRGB gAMA cHRM cICP sBIT'.split(' '))

export function pngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.alloc(data.length + CHUNK_FRAME_BYTES)
  chunk.writeUInt32BE(data.length, 0)
  chunk.write(type, 4, 'latin1')
  data.copy(chunk, 8)
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4)
  return chunk
}

/** Says what a PNG's numbers mean without changing them, which sharp has no call for. */
export function assignPngProfile(png: Buffer, profile: Buffer): Buffer {
  const chunk = pngChunk('iCCP', Buffer.concat([Buffer.from('icc\0\0'), deflateSync(profile)]))
  return Buffer.concat([png.subarray(0, OPENING_BYTES), chunk, png.subarray(OPENING_BYTES)])
}

/** Copies the coded picture a block at a time, with `exif` as its only metadata. */
export async function replacePngMetadata(
  path: string,
  destination: string,
  exif: Buffer | null
): Promise<void> {
  const source = await open(path)
  const target = await open(destination, 'w').catch(async (error: unknown) => {
    await source.close()
    throw error
  })
  const block = Buffer.allocUnsafe(BLOCK_BYTES)
  const read = async (at: number, most: number): Promise<Buffer> => {
    const { bytesRead } = await source.read(block, 0, Math.min(most, BLOCK_BYTES), at)
    if (bytesRead === 0) throw new Error('The PNG ends before its last chunk.')
    return block.subarray(0, bytesRead)
  }
  const copy = async (from: number, to: number): Promise<void> => {
    for (let at = from; at < to; at += BLOCK_BYTES) await target.writeFile(await read(at, to - at))
  }
  try {
    await copy(0, OPENING_BYTES)
    if (exif) await target.writeFile(pngChunk('eXIf', exif))
    let keptFrom = OPENING_BYTES
    let at = OPENING_BYTES
    let window: Buffer = Buffer.alloc(0)
    let windowAt = 0
    for (let type = ''; type !== 'IEND';) {
      if (at + 8 > windowAt + window.length) [window, windowAt] = [await read(at, Infinity), at]
      const next = at + window.readUInt32BE(at - windowAt) + CHUNK_FRAME_BYTES
      type = window.toString('latin1', at - windowAt + 4, at - windowAt + 8)
      if (!PICTURE_CHUNKS.has(type)) {
        // Copying reuses the block that the window lies in.
        if (keptFrom < at) window = Buffer.alloc(0)
        await copy(keptFrom, at)
        keptFrom = next
      }
      at = next
    }
    await copy(keptFrom, at)
  } finally {
    await Promise.all([source.close(), target.close()])
  }
}
