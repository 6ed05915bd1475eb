import { LUMA_WEIGHTS, type CameraView, type Size } from '@photovideo/domain'
import type { DepthMap } from '../depth/depthMap'
import type { RgbPixels } from '../planes/pixels'
import type { Take } from './film'
import type { Picture } from './photo'
import { cutPlates } from './plates'
import { storeRelief } from './relief'
import type { Bench } from './workshop'

export interface Scene {
  picture: Picture
  /** Where to look for faces, which a crop then spares. */
  smallCopy?: string
  /** Null for flat motion. A promise is awaited while the picture is decoded. */
  depth: DepthMap | Promise<DepthMap> | null
}

export interface LoadedScene {
  pixels: RgbPixels
  depth: DepthMap | null
}

export async function takeOf(
  bench: Bench,
  { pixels, depth }: LoadedScene,
  views: CameraView[],
  output: Size
): Promise<Take> {
  const cutting = cutPlates(bench, pixels, views, output)
  const shaping = depth && storeRelief(bench, depth, output)
  // If one fails, the other must still end before the bench is given back.
  await Promise.allSettled([cutting, shaping])
  return { views, plates: await cutting, relief: await shaping }
}

/** From a lattice of points, so that it is the same at whatever size the picture was decoded. */
export function meanLuma({ width, height, data }: RgbPixels): number {
  const side = 32
  let sum = 0
  for (let point = 0; point < side * side; point++) {
    const x = Math.floor((((point % side) + 0.5) / side) * width)
    const y = Math.floor(((Math.floor(point / side) + 0.5) / side) * height)
    for (const [channel, weight] of LUMA_WEIGHTS.entries()) {
      sum += weight * data[(y * width + x) * 3 + channel]!
    }
  }
  return sum / (side * side)
}
