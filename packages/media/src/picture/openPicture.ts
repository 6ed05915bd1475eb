import { readFile } from 'node:fs/promises'
import { LIMITS, type Size } from '@photovideo/domain'
import sharp, { type Sharp } from 'sharp'
import { blameFile, unusableInput } from '../faults'
import { bmpSize, bmpToPng, heicToPng } from './convertToPng'
import { pictureFormat } from './pictureFormat'

// The cache would keep deleted files open, and their pixels in memory.
sharp.cache(false)

export const DAMAGED_PICTURE = 'The picture is damaged or cut short.'
export const NOT_A_PICTURE =
  'The file is not a picture. JPEG, PNG, HEIC, AVIF, WebP, GIF, BMP and TIFF are accepted.'

/** Phones write JPEGs that draw warnings and are whole, so only errors count. */
const READING = { autoOrient: true, failOn: 'error', limitInputPixels: false } as const

function checkPixels({ width, height }: Size): void {
  if (width * height <= LIMITS.imagePixels) return
  const megapixels = Math.ceil((width * height) / 1e6)
  throw unusableInput(
    `The picture is ${megapixels} megapixels; the limit is ${LIMITS.imagePixels / 1e6}.`
  )
}

async function bytesOf(source: string | Buffer): Promise<Buffer> {
  return typeof source === 'string' ? readFile(source) : source
}

async function decode(source: string | Buffer): Promise<Sharp> {
  const format = await pictureFormat(source)
  if (!format) throw unusableInput(NOT_A_PICTURE)
  if (format === 'bmp') {
    const bmp = await bytesOf(source)
    checkPixels(bmpSize(bmp))
    return sharp(await bmpToPng(bmp), READING)
  }
  const picture = sharp(source, READING)
  const metadata = await picture.metadata()
  checkPixels(metadata)
  if (metadata.compression === 'hevc') {
    return sharp(await heicToPng(await bytesOf(source), metadata), READING)
  }
  // sharp works on 16-bit pictures in Display P3, and would leave them there.
  return metadata.depth === 'ushort' ? picture.pipelineColourspace('srgb') : picture
}

/**
 * Any accepted picture: upright, in sRGB and, unless `keepAlpha`, flattened onto white. Its upright
 * size is `metadata().autoOrient`.
 */
export async function openPicture(
  source: string | Buffer,
  { keepAlpha = false }: { keepAlpha?: boolean } = {}
): Promise<Sharp> {
  const picture = await decode(source).catch((error: unknown) => {
    throw blameFile(error, DAMAGED_PICTURE)
  })
  picture.toColourspace('srgb')
  return keepAlpha ? picture : picture.flatten({ background: 'white' })
}
