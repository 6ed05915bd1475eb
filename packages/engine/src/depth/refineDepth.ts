import { dilate, resamplePlane, toBytes } from '../planes/filters'
import type { Plane, RgbPixels } from '../planes/pixels'
import type { DepthMap } from './depthMap'
import { snapToEdges } from './snapToEdges'

/** The picture as the network saw it, and larger, at the size of the map. */
export interface Guides {
  coarse: RgbPixels
  fine: RgbPixels
}

const GROWTH = 3

/** The 1st percentile becomes 0 and the 99th 255. */
export function stretchRange({ width, height, data }: Plane<Float32Array>): Plane<Float32Array> {
  const step = Math.ceil(data.length / 20_000)
  const sorted = data.filter((_, i) => i % step === 0).sort()
  const low = sorted[Math.floor(sorted.length * 0.01)]!
  const range = sorted[Math.floor(sorted.length * 0.99)]! - low
  return { width, height, data: data.map((value) => (range ? ((value - low) / range) * 255 : 128)) }
}

/** A value on the slope between two surfaces belongs to neither, so level ground counts more. */
function trustInLevelGround({ width, height, data }: Plane, span: number): Float32Array {
  const trust = new Float32Array(data.length)
  for (let y = 0; y < height; y++) {
    const above = Math.max(y - span, 0) * width
    const below = Math.min(y + span, height - 1) * width
    for (let x = 0; x < width; x++) {
      const row = y * width
      const across = data[row + Math.min(x + span, width - 1)]! - data[row + Math.max(x - span, 0)]!
      const down = data[below + x]! - data[above + x]!
      trust[row + x] = 1 / (1 + (across * across + down * down) / 100)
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
  const smooth = Float32Array.from(data)
  const pull = (at: number, from: number): void => {
    smooth[at]! += (smooth[from]! - smooth[at]!) * carry[Math.abs(data[at]! - data[from]!)]!
  }
  for (let row = 0; row < data.length; row += width) {
    for (let at = row + 1; at < row + width; at++) pull(at, at - 1)
    for (let at = row + width - 2; at >= row; at--) pull(at, at + 1)
  }
  for (let at = width; at < data.length; at++) pull(at, at - width)
  for (let at = data.length - width - 1; at >= 0; at--) pull(at, at + width)
  return toBytes({ width, height, data: smooth })
}

/** Turns a network's blurred map into one whose outlines are the picture's. */
export function refineDepth(raw: Plane<Float32Array>, guides: Guides, outlineError: number): Plane {
  const blurred = toBytes(resamplePlane(stretchRange(raw), guides.coarse))
  const coarse = snapToEdges(blurred, guides.coarse, {
    radius: outlineError,
    votes: 56,
    colourTolerance: 20,
    leastStep: 24,
    trust: trustInLevelGround(blurred, Math.ceil(outlineError / 6))
  })
  const fine = snapToEdges(toBytes(resamplePlane(coarse, guides.fine)), guides.fine, {
    radius: 5,
    votes: 28,
    colourTolerance: 60,
    leastStep: 20
  })
  return smoothWithinSurfaces(fine)
}

/** Near things take a little of what is behind them, so that it is background that stretches. */
export function growNearThings(outlined: Plane): DepthMap {
  return dilate(outlined, GROWTH)
}
