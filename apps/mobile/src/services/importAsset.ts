import {
  LIMITS,
  UserFacingError,
  checkVideoLength,
  formatMegabytes,
  type InputSlot,
  type Size
} from '@photovideo/domain'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { ImagePickerAsset } from 'expo-image-picker'
import { Platform } from 'react-native'
import type { ByteSource, Patch } from '@/lib/bytes'
import type { DraftInput } from '@/lib/draft'
import { newId } from '@/lib/ids'
import { sniffPicture } from '@/lib/media/formats'
import {
  jpegLocationPatches,
  movieLocationPatches,
  pngLocationPatches
} from '@/lib/media/locationPatches'
import { readMovieSeconds } from '@/lib/media/movieBoxes'
import { discardTemporaryFile, keepFile, openFile } from './keptFiles'

type Imported = Omit<DraftInput, 'role'>

function refuse(message: string): never {
  throw new UserFacingError('invalid_input', message)
}

function sizeOf({ width, height }: Size): Size | null {
  return width > 0 && height > 0 ? { width, height } : null
}

async function keep(
  uri: string,
  extension: string,
  patches: Patch[] = []
): Promise<DraftInput['source']> {
  const fileId = `${newId()}.${extension}`
  await keepFile(fileId, uri, patches)
  return { kind: 'file', fileId, bytes: (await openFile(uri)).size }
}

/** Upright, lossless and without metadata; null if this device cannot decode the picture. */
async function convertToPng(uri: string): Promise<(Size & { uri: string }) | null> {
  const context = ImageManipulator.manipulate(uri)
  try {
    const image = await context.renderAsync()
    return await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release())
  } catch {
    return null
  } finally {
    context.release()
  }
}

async function importPicture(asset: ImagePickerAsset, file: ByteSource): Promise<Imported> {
  const pixels = asset.width * asset.height
  if (pixels > LIMITS.imagePixels) {
    const limit = LIMITS.imagePixels / 1e6
    refuse(`It has ${Math.ceil(pixels / 1e6)} megapixels; the limit is ${limit} megapixels.`)
  }
  const format = await sniffPicture(file)
  if (format === 'jpg' || format === 'png') {
    const size = sizeOf(asset) ?? refuse('The picture is damaged or cut short.')
    const patches = await (format === 'jpg' ? jpegLocationPatches : pngLocationPatches)(file)
    return { source: await keep(asset.uri, format, patches), size }
  }
  const png = await convertToPng(asset.uri)
  if (png) {
    const source = await keep(png.uri, 'png').finally(() => discardTemporaryFile(png.uri))
    return { source, size: sizeOf(png) }
  }
  // Browsers decode neither HEIC nor TIFF, but the server does.
  if (!format) refuse('It is not a picture, or not one that this device can open.')
  return { source: await keep(asset.uri, format), size: null }
}

async function importVideo(
  asset: ImagePickerAsset,
  file: ByteSource,
  slot: InputSlot
): Promise<Imported> {
  const reported = (asset.duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000)
  const durationSec =
    (Number.isFinite(reported) && reported > 0 ? reported : await readMovieSeconds(file)) ??
    refuse('It is not a video that this device can read, or it is cut short.')
  const fault = checkVideoLength(slot, durationSec)
  if (fault) refuse(fault)
  // iOS chooses a decoder by the extension.
  const extension = /\.(\w{2,4})$/.exec(asset.fileName ?? asset.uri)?.[1] ?? 'mp4'
  const source = await keep(asset.uri, extension, await movieLocationPatches(file))
  return { source, size: sizeOf(asset), durationSec }
}

/** Checks a picked file against the limits, and copies it to lasting storage without its location. */
export async function importAsset(asset: ImagePickerAsset, slot: InputSlot): Promise<DraftInput> {
  const file = await openFile(asset.uri)
  const limit = slot.kind === 'video' ? LIMITS.videoBytes : LIMITS.imageBytes
  if (file.size === 0) refuse('The file is empty.')
  if (file.size > limit) {
    refuse(`It is ${formatMegabytes(file.size)}; the limit is ${formatMegabytes(limit)}.`)
  }
  const imported = await (slot.kind === 'video' ? importVideo : importPicture)(asset, file, slot)
  return { role: slot.role, ...imported }
}
