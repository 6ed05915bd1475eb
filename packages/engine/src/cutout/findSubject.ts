import { findBlobs } from '../planes/blobs'
import { boxBlur, dilate, erode, toBytes } from '../planes/filters'
import type { Plane, RgbPixels } from '../planes/pixels'
import { BACKGROUND, spreadSeeds, SUBJECT } from './spreadSeeds'

/** Something that stands out from its row by less than this, of 255, is part of the scenery. */
const LEAST_PROMINENCE = 60
/** What the network's noise can raise or lower level ground by. */
const NOISE = 26
/** What a matte covers this far behind the middle of a body may be something else. */
const BODY_DEPTH = 80

/**
 * How far each pixel stands in front of what lies to both its left and its right. Ground, which is
 * near but as near all along its row, has none.
 */
export function prominenceOf(depth: Plane): Plane {
  const { width, height, data } = depth
  const calm = boxBlur(depth, Math.round(width / 60)).data
  const prominence = new Float32Array(data.length)
  for (let row = 0; row < data.length; row += width) {
    let lowest = 255
    for (let at = row; at < row + width; at++) {
      lowest = Math.min(lowest, calm[at]!)
      prominence[at] = data[at]! - lowest
    }
    lowest = 255
    for (let at = row + width - 1; at >= row; at--) {
      lowest = Math.min(lowest, calm[at]!)
      prominence[at] = Math.min(prominence[at]!, data[at]! - lowest)
    }
  }
  return toBytes({ width, height, data: prominence })
}

function planeOf({ width, height }: Plane, pixels: Iterable<number>): Plane {
  const data = new Uint8Array(width * height)
  for (const at of pixels) data[at] = 255
  return { width, height, data }
}

/** The heart of the most prominent thing, favouring the middle of the picture. */
function prominentCore(prominence: Plane): Plane | null {
  const { width, height, data } = prominence
  const weigh = (blob: Int32Array): number =>
    blob.reduce((sum, at) => {
      const offCentre = Math.hypot((at % width) / width - 0.5, at / width / height - 0.5)
      return sum + data[at]! ** 2 * Math.max(0.1, 1 - 1.5 * offCentre)
    }, 0)
  const [best] = findBlobs(prominence, (at) => data[at]! >= LEAST_PROMINENCE)
    .map((blob) => ({ blob, weight: weigh(blob) }))
    .sort((a, b) => b.weight - a.weight)
  if (!best || best.blob.length < data.length / 200) return null
  const summit = best.blob.reduce((top, at) => (data[at]! > data[top]! ? at : top))
  const least = Math.max(1.6 * NOISE, 0.28 * data[summit]!)
  const slopes = findBlobs(prominence, (at) => data[at]! >= least)
  return planeOf(
    prominence,
    slopes.find((blob) => blob.includes(summit))!
  )
}

/** A thing that ends in the lower half of the picture, without filling its width, stands on ground. */
function markGround(seeds: Uint8Array, core: Plane): void {
  const { width, height, data } = core
  const [top, foot] = [data.indexOf(255), data.lastIndexOf(255)].map((at) =>
    Math.floor(at / width)
  ) as [number, number]
  const columns = new Set<number>()
  for (let at = Math.round(foot - (foot - top) / 3) * width; at < data.length; at++) {
    if (data[at]) columns.add(at % width)
  }
  if (columns.size > 0.7 * width || foot < 0.45 * height) return
  const [left, right] = [Math.min(...columns) - width / 20, Math.max(...columns) + width / 20]
  for (let y = foot; y < height; y++) {
    const wellBelow = y > foot + 0.2 * (foot - top)
    for (let x = 0; x < width; x++) {
      if (wellBelow || x < left || x > right) seeds[y * width + x] = BACKGROUND
    }
  }
}

/** Level with or above the core, the furthest things of each row are surely background. */
function seedsAround(core: Plane, depth: Plane, prominence: Plane): Plane {
  const { width, height, data } = depth
  const margin = Math.max(1, Math.round(Math.hypot(width, height) / 200))
  const inside = erode(core, margin).data
  const beside = dilate(core, 2 * margin).data
  const seeds = new Uint8Array(data.length)
  const lastRow = core.data.lastIndexOf(255)
  for (let row = 0; row < lastRow; row += width) {
    const line = data.subarray(row, row + width)
    const furthest = line.reduce((lowest, value) => Math.min(lowest, value))
    const ofCore = line.filter((_, x) => core.data[row + x]).sort()
    const level = ofCore[ofCore.length >> 1] ?? 255
    const coreRow = core.data.subarray(row, row + width)
    const [first, last] = [row + coreRow.indexOf(255), row + coreRow.lastIndexOf(255)]
    for (let at = row; at < row + width; at++) {
      const isFlat = prominence.data[at]! < NOISE / 2 && data[at]! < (furthest + level) / 2
      const isHollow = at > first && at < last && data[at]! > level - 2 * NOISE
      const isFar = (data[at]! < furthest + NOISE || isFlat) && !isHollow
      if (isFar && !beside[at]) seeds[at] = BACKGROUND
    }
  }
  markGround(seeds, core)
  // At its foot a thing is as near as the ground, so only colour can say where it ends.
  const firstRow = core.data.indexOf(255)
  const sureUntil = lastRow >= data.length - width ? lastRow : lastRow - 0.12 * (lastRow - firstRow)
  for (let at = 0; at <= sureUntil; at++) if (inside[at]) seeds[at] = SUBJECT
  return { width, height, data: seeds }
}

/** A person's matte is sure of the body's middle, and loose about hair, hands and clothes. */
function seedsFromMatte(matte: Plane, depth: Plane): Plane {
  const reach = Math.sqrt(matte.data.reduce((area, value) => area + value / 255, 0))
  const inside = erode(matte, Math.round(reach / 50)).data
  const near = dilate(matte, Math.ceil(reach / 25)).data
  const nearness = depth.data.filter((_, at) => inside[at]! > 200).sort()
  const furthest = (nearness[nearness.length >> 1] ?? 0) - BODY_DEPTH
  const data = inside.map((value, at) => {
    if (near[at]! < 100) return BACKGROUND
    return value > 200 && depth.data[at]! > furthest ? SUBJECT : 0
  })
  return { ...matte, data }
}

/** The pixels (255) of the people that a matte roughly covers. All three are of one size. */
export function outlinePeople(picture: RgbPixels, depth: Plane, matte: Plane): Plane {
  return spreadSeeds(seedsFromMatte(matte, depth), picture, depth)
}

/** The pixels (255) of the thing that stands furthest in front of its surroundings, if any does. */
export function outlineProminentThing(picture: RgbPixels, depth: Plane): Plane | null {
  const prominence = prominenceOf(depth)
  const core = prominentCore(prominence)
  if (!core) return null
  const mask = spreadSeeds(seedsAround(core, depth, prominence), picture, depth)
  return mask.data.includes(255) ? mask : null
}
