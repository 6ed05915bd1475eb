import type { Size } from '@photovideo/domain'

// The image manipulator's web build resizes in JavaScript, which stops the page for seconds.
export async function smallCopy(uri: string, { width, height }: Size): Promise<Uint8Array> {
  const original = await (await fetch(uri)).blob()
  const bitmap = await createImageBitmap(original)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d', { willReadFrequently: true })!
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(bitmap, 0, 0, width, height)
  bitmap.close()
  const copy = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 })
  return new Uint8Array(await copy.arrayBuffer())
}
