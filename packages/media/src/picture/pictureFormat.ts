import { open } from 'node:fs/promises'

export type PictureFormat = 'jpeg' | 'png' | 'webp' | 'gif' | 'tiff' | 'bmp' | 'heif'

const SIGNATURES: [PictureFormat, offset: number, starts: string[]][] = [
  ['jpeg', 0, ['\xff\xd8\xff']],
  ['png', 0, ['\x89PNG\r\n\x1a\n']],
  ['webp', 8, ['WEBP']],
  ['gif', 0, ['GIF87a', 'GIF89a']],
  ['tiff', 0, ['II*\0', 'MM\0*', 'II+\0', 'MM\0+']],
  ['heif', 4, ['heic', 'heix', 'hevc', 'mif1', 'msf1', 'avif', 'avis'].map((b) => `ftyp${b}`)]
]
const BMP_HEADER_SIZES = [12, 40, 52, 56, 64, 108, 124]

export async function readHead(source: string | Buffer, length: number): Promise<Buffer> {
  if (typeof source !== 'string') return source.subarray(0, length)
  const file = await open(source)
  try {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, 0)
    return buffer.subarray(0, bytesRead)
  } finally {
    await file.close()
  }
}

/** By its bytes, never its name. Null for all else that sharp would open, such as SVG. */
export async function pictureFormat(source: string | Buffer): Promise<PictureFormat | null> {
  const head = await readHead(source, 32)
  const text = head.toString('latin1')
  if (text.startsWith('BM') && head.length === 32) {
    return BMP_HEADER_SIZES.includes(head.readUInt32LE(14)) ? 'bmp' : null
  }
  const match = SIGNATURES.find(([, at, starts]) => starts.some((s) => text.startsWith(s, at)))
  return match?.[0] ?? null
}
