import { dilate, resamplePlane, toBytes } from '../planes/filters'
import type { Plane, RgbPixels } from '../planes/pixels'
import type { DepthMap } from './depthMap'
import { snapToEdges } from './snapToEdges'

/** The picture at two sizes: about half of what the network saw, and that of the map. */
export interface Guides {
  coarse: RgbPixels
  fine: RgbPixels
}

const GROWTH = 3
const SLOPE_SPAN = 2

/** The 1st percentile becomes 0 and the 99th 255. */
export function stretchRange({ width, height, data }: Plane<Float32Array>): Plane<Float32Array> {
  const step = Math.ceil(data.length / 20_000)
  const sorted = data.filter((_, i) => i % step === 0).sort()
  const low = sorted[Math.floor(sorted.length * 0.01)]!
  const range = sorted[Math.floor(sorted.length * 0.99)]! - low
  return { width, height, data: data.map((value) => (range ? ((value - low) / range) * 255 : 128)) }
}

/** A value on the slope between two surfaces belongs to neither, so level ground counts more. */
function trustInLevelGround({ width, height, data }: Plane): Float32Array {
  const trust = new Float32Array(data.length)
  for (let y = 0; y < height; y++) {
    const above = Math.max(y - SLOPE_SPAN, 0) * width
    const below = Math.min(y + SLOPE_SPAN, height - 1) * width
    for (let x = 0; x < width; x++) {
      const row = y * width
      const across =
        data[row + Math.min(x + SLOPE_SPAN, width - 1)]! - data[row + Math.max(x - SLOPE_SPAN, 0)]!
      const down = data[below + x]! - data[above + x]!
      trust[row + x] = 1 / (1 + (across * across + down * down) / 160)
    }
  }
  return trust
}

/** A recursive blur along rows and columns that stops at steps, so outlines stay sharp. */
function smoothWithinSurfaces({ width, height, data }: Plane): Plane {
  const carry = Float32Array.from(
    { length: 256 },
    (_, step) => 0.88 * Math.exp(-((step / 14) ** 2))
  )
  const smooth = new Float32Array(data)
  const sweep = (first: number, count: number, direction: number, behind: number): void => {
    for (let at = first, end = first + count * direction; at !== end; at += direction) {
      const from = at - behind * direction
      smooth[at]! += (smooth[from]! - smooth[at]!) * carry[Math.abs(data[at]! - data[from]!)]!
    }
  }
  for (let row = 0; row < data.length; row += width) {
    sweep(row + 1, width - 1, 1, 1)
    sweep(row + width - 2, width - 1, -1, 1)
  }
  sweep(width, data.length - width, 1, width)
  sweep(data.length - width - 1, data.length - width, -1, width)
  return toBytes({ width, height, data: smooth })
}

/** A map with one value for each patch has its outlines up to a patch away from the picture's. */
function findOutlines(patches: Plane<Float32Array>, picture: RgbPixels): Plane {
  const blurred = toBytes(resamplePlane(patches, picture))
  return snapToEdges(blurred, picture, {
    radius: Math.round((1.25 * picture.width) / patches.width),
    votes: 48,
    colourTolerance: 18,
    leastStep: 24,
    trust: trustInLevelGround(blurred)
  })
}

/** Turns a network's blurred map into one whose outlines are the picture's. */
export function refineDepth(raw: Plane<Float32Array>, { coarse, fine }: Guides): Plane {
  const stretched = stretchRange(raw)
  const rough = raw.width < coarse.width ? findOutlines(stretched, coarse) : stretched
  const enlarged = toBytes(resamplePlane(rough, fine))
  const snapped = snapToEdges(enlarged, fine, {
    radius: 6,
    votes: 24,
    colourTolerance: 30,
    leastStep: 30
  })
  const tidied = snapToEdges(snapped, fine, {
    radius: 2,
    votes: 11,
    colourTolerance: 120,
    leastStep: 20
  })
  return smoothWithinSurfaces(tidied)
}

/** Near things take a little of what is behind them, so that it is background that stretches. */
export function growNearThings(outlined: Plane): DepthMap {
  return dilate(outlined, GROWTH)
}
