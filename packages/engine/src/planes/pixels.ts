import type { Size } from '@photovideo/domain'
import sharp, { type Sharp } from 'sharp'

/** One value for each pixel, row by row. */
export interface Plane<Values extends Uint8Array | Float32Array = Uint8Array> extends Size {
  data: Values
}

/** Red, green and blue for each pixel, row by row. */
export interface RgbPixels extends Size {
  data: Uint8Array
}

export async function readPixels(picture: Sharp): Promise<RgbPixels> {
  const { data, info } = await picture.removeAlpha().raw().toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, data }
}

/** A size of the same shape with about `area` cells, and never a side of none. */
export function sizeWithArea({ width, height }: Size, area: number): Size {
  const side = (ratio: number): number =>
    Math.min(area, Math.max(1, Math.round(Math.sqrt(area * ratio))))
  return { width: side(width / height), height: side(height / width) }
}

/** Opens raw pixels of one to four channels. */
export function toSharp({ width, height, data }: Plane | RgbPixels): Sharp {
  const channels = (data.length / (width * height)) as 1 | 2 | 3 | 4
  return sharp(data, { raw: { width, height, channels } })
}

export async function uprightSize(picture: Sharp): Promise<Size> {
  return (await picture.metadata()).autoOrient
}

/** The first channel only: sharp hands grey pictures back as RGB. */
export async function readPlane(picture: Sharp): Promise<Plane> {
  const { data, info } = await picture.extractChannel(0).raw().toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, data }
}
