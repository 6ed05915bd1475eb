import { readFile, writeFile } from 'node:fs/promises'
import { LIMITS } from '@photovideo/domain'
import sharp from 'sharp'
import { blameFile } from '../faults'
import { orientationExif } from '../picture/exif'
import { replaceJpegMetadata } from '../picture/jpegSegments'
import { DAMAGED_PICTURE, openPicture } from '../picture/openPicture'
import { pictureFormat, type PictureFormat } from '../picture/pictureFormat'
import { replacePngMetadata } from '../picture/pngChunks'
import { toPreviewSize, writePreview } from '../preview'
import { checkFileSize, type AcceptedFile, type Upload } from './upload'

const DARK_BACKDROP = '#303030'

/** White lettering on transparency would vanish on the white that all else is flattened onto. */
function vanishesOnWhite(rgba: Buffer): boolean {
  let clear = 0
  let light = 0
  for (let at = 0; at < rgba.length; at += 4) {
    if (rgba[at + 3]! < 128) clear++
    else if (Math.min(rgba[at]!, rgba[at + 1]!, rgba[at + 2]!) > 215) light++
  }
  const pixels = rgba.length / 4
  return clear > pixels / 10 && light > (pixels - clear) / 2
}

async function store(upload: Upload, format: PictureFormat | null): Promise<AcceptedFile> {
  const { path, destination, previewPath } = upload
  const picture = await openPicture(path, { keepAlpha: true })
  const { autoOrient: size, orientation = 1 } = await picture.metadata()
  // Shrinking decodes the whole file, and so finds one that is cut short.
  const small = await toPreviewSize(picture.clone())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const needsDark = vanishesOnWhite(small.data)
  const backdrop = { background: needsDark ? DARK_BACKDROP : 'white' }
  const { width, height } = small.info
  const preview = sharp(small.data, { raw: { width, height, channels: 4 } }).flatten(backdrop)
  await writePreview(preview, previewPath)

  const exif = orientation === 1 ? null : orientationExif(orientation)
  if (format === 'jpeg') {
    await writeFile(destination, replaceJpegMetadata(await readFile(path), exif))
  } else if (format === 'png' && !needsDark) {
    await replacePngMetadata(path, destination, exif)
  } else {
    if (needsDark) picture.flatten(backdrop)
    await picture.png({ compressionLevel: 1 }).toFile(destination)
  }
  return { ...size, mime: format === 'jpeg' ? 'image/jpeg' : 'image/png', durationSec: null }
}

/** A JPEG or PNG keeps its coded pixels; every other format becomes a PNG. */
export async function acceptPicture(upload: Upload): Promise<AcceptedFile> {
  const format = await pictureFormat(upload.path)
  const limit = format === 'png' ? LIMITS.convertedPngBytes : LIMITS.imageBytes
  await checkFileSize(upload.path, format ? 'picture' : 'upload', limit)
  return store(upload, format).catch((error: unknown) => {
    throw blameFile(error, DAMAGED_PICTURE, upload.signal)
  })
}
