import type { Size } from '@photovideo/domain'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { discardTemporaryFile } from '@/services/keptFiles'

/** The photo at this size, upright and with no metadata. WebP, since JPEG turns clear to black. */
export async function smallCopy(uri: string, size: Size): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri).resize(size)
  const image = await context.renderAsync().finally(() => context.release())
  const saved = await image
    .saveAsync({ format: SaveFormat.WEBP, compress: 0.9 })
    .finally(() => image.release())
  return new File(saved.uri).bytes().finally(() => discardTemporaryFile(saved.uri))
}
