import { widestView, type Size } from '@photovideo/domain'
import type { DepthMap } from '../depth/depthMap'
import { boxBlur, dilate, erode } from '../planes/filters'
import { sizeWithArea, toSharp, type Plane } from '../planes/pixels'
import { CELL, RELIEF_MARGIN, RELIEF_RANGE, type Relief } from './recipe'
import type { Bench } from './workshop'

/** Every frame passes over the whole relief, and no network's outlines are finer than this. */
const MOST_TEXELS = 150_000
/** The share of a map's diagonal by which its near things come grown. */
const GIVEN_GROWTH = 0.003

/** A relief that is not yet in the heap. Its rows have their margins, and a spare one follows. */
export interface ReliefMaps extends Size {
  stride: number
  grown: Int16Array
  soft: Int16Array
}

const shaped = new WeakMap<DepthMap, Map<number, Promise<ReliefMaps>>>()

function withMargins(plane: Plane<Uint8Array | Float32Array>, rowLength: number): Int16Array {
  const { width, height, data } = plane
  const values = new Int16Array(rowLength * (height + 1))
  for (let y = 0; y < height; y++) {
    const first = y * rowLength + RELIEF_MARGIN
    for (let x = 0; x < width; x++) values[first + x] = data[y * width + x]! * (RELIEF_RANGE / 255)
    values.fill(values[first]!, y * rowLength, first)
    values.fill(values[first + width - 1]!, first + width, (y + 1) * rowLength)
  }
  return values
}

async function shape(depth: DepthMap, texels: number): Promise<ReliefMaps> {
  const size = sizeWithArea(depth, texels)
  const resized = toSharp(depth).resize({ ...size, fit: 'fill', kernel: 'linear' })
  const plane = { ...size, data: await resized.extractChannel(0).raw().toBuffer() }
  const rowLength = Math.ceil(size.width / 8) * 8 + 2 * RELIEF_MARGIN
  const growth = Math.round(Math.hypot(size.width, size.height) * GIVEN_GROWTH)
  return {
    ...size,
    stride: rowLength * 2,
    // Blurring, and blending across a cell, would each bend an outline that had no more room.
    grown: withMargins(boxBlur(dilate(plane, 2), 1), rowLength),
    soft: withMargins(boxBlur(erode(plane, growth + 1), 2), rowLength)
  }
}

/** A depth map made ready for frames of this size; a job's shots and retakes share the work. */
export function shapeRelief(depth: DepthMap, output: Size): Promise<ReliefMaps> {
  const widest = widestView(depth, output)
  const cells = (output.width * output.height) / (widest.width * widest.height) / CELL ** 2
  const texels = Math.round(Math.min(MOST_TEXELS, depth.width * depth.height, cells * 9))
  const bySize = shaped.get(depth) ?? new Map<number, Promise<ReliefMaps>>()
  const maps = bySize.get(texels) ?? shape(depth, texels)
  shaped.set(depth, bySize.set(texels, maps))
  return maps
}

export function storeRelief(bench: Bench, maps: ReliefMaps): Relief {
  return { ...maps, grown: bench.store(maps.grown), soft: bench.store(maps.soft) }
}
