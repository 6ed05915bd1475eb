import { readAscii, type ByteSource } from '../bytes'

export type PictureFormat = 'jpg' | 'png' | 'heic' | 'tiff'

const HEIF_BRANDS = ['heic', 'heix', 'hevc', 'mif1', 'msf1', 'avif', 'avis']

/** From the first bytes, since a name or a declared type may be wrong. */
export async function sniffPicture(file: ByteSource): Promise<PictureFormat | null> {
  const head = readAscii(await file.read(0, 12), 0, 12)
  if (head.startsWith('\xff\xd8\xff')) return 'jpg'
  if (head.startsWith('\x89PNG')) return 'png'
  if (head.startsWith('II*\0') || head.startsWith('MM\0*')) return 'tiff'
  return head.slice(4, 8) === 'ftyp' && HEIF_BRANDS.includes(head.slice(8)) ? 'heic' : null
}
