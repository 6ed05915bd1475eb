import { vignetteAt } from '@photovideo/domain'
import { paintOut } from '../cutout/matte'
import { readPixels, readPlane, toSharp, type Plane, type RgbPixels } from '../planes/pixels'
import type { Treatment } from './treatment'

/** As shares of the picture's diagonal. */
const BLUR_SIGMA = 0.008
const SHARPEN_SIGMA = 0.0006
/** A blur is worked on a copy small enough that its deviation is this many pixels. */
const WORKING_SIGMA = 3

/** Moves `base` toward `other` by each pixel's share, of 255. */
export function blendInto(
  base: RgbPixels,
  other: RgbPixels,
  shareAt: (at: number) => number
): void {
  for (let at = 0; at < base.width * base.height; at++) {
    const share = shareAt(at) / 255
    for (let i = 3 * at; share > 0 && i < 3 * at + 3; i++) {
      base.data[i]! += (other.data[i]! - base.data[i]!) * share + 0.5
    }
  }
}

/** What `sparing` covers is painted out first, or its colours would bleed into a halo. */
async function blurred(
  picture: RgbPixels,
  amount: number,
  sparing: Plane | null
): Promise<RgbPixels> {
  const { width, height } = picture
  const sigma = Math.max(0.5, Math.hypot(width, height) * BLUR_SIGMA * amount)
  const scale = Math.min(1, WORKING_SIGMA / sigma)
  const small = {
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
    fit: 'fill'
  } as const
  let copy = await readPixels(toSharp(picture).resize(small))
  if (sparing) copy = paintOut(copy, await readPlane(toSharp(sparing).resize(small)))
  const soft = await readPixels(toSharp(copy).blur({ sigma: sigma * scale, minAmplitude: 0.02 }))
  return readPixels(toSharp(soft).resize(width, height, { fit: 'fill', kernel: 'cubic' }))
}

/** Where the subject is, and how far out of focus each pixel's depth puts it. */
export interface Focus {
  matte: Plane
  defocus: Plane | null
}

async function refocus(
  picture: RgbPixels,
  { blur, sharpen }: Treatment,
  behind?: Focus
): Promise<RgbPixels> {
  const sigma = Math.max(0.7, Math.hypot(picture.width, picture.height) * SHARPEN_SIGMA)
  const source = toSharp(picture)
  const result = await readPixels(
    sharpen ? source.sharpen({ sigma, m1: sharpen, m2: 2 * sharpen }) : source
  )
  if (!blur) return result
  const defocus = behind?.defocus?.data
  if (!defocus) return blurred(picture, blur, behind?.matte ?? null)
  // Through a slight blur to the full one, since fading a sharp picture into a soft one shows both.
  blendInto(result, await blurred(picture, blur * 0.35, behind.matte), (at) =>
    Math.min(255, 3 * defocus[at]!)
  )
  blendInto(result, await blurred(picture, blur, behind.matte), (at) => 1.5 * (defocus[at]! - 85))
  return result
}

function grade({ width, height, data }: RgbPixels, { colours, vignette }: Treatment): void {
  const weights = Float32Array.from(colours.flat())
  const graded = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length)
  const corner = vignette > 0 ? 0 : 255
  const depth = Math.min(0.9, Math.abs(vignette))
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 3) {
      const red = data[at]!
      const green = data[at + 1]!
      const blue = data[at + 2]!
      const shade = depth && depth * vignetteAt(x / width - 0.5, y / height - 0.5)
      for (let channel = 0, row = 0; channel < 3; channel++, row += 4) {
        const value =
          weights[row]! * red +
          weights[row + 1]! * green +
          weights[row + 2]! * blue +
          weights[row + 3]! * 255
        graded[at + channel] = value + (corner - value) * shade
      }
    }
  }
}

/** A copy of the whole picture with one treatment. No pixel moves, so nothing changes shape. */
export async function develop(
  picture: RgbPixels,
  treatment: Treatment,
  behind?: Focus
): Promise<RgbPixels> {
  const result = await refocus(picture, treatment, behind)
  grade(result, treatment)
  return result
}
