import { widestView, type Size } from '@photovideo/domain'
import type { DepthMap } from '../depth/depthMap'
import { sizeWithArea } from '../planes/pixels'
import { CELL, type Relief } from './recipe'
import type { ReliefMaps } from './shapeRelief'
import type { Bench } from './workshop'

/** Every frame passes over the whole relief, and no network's outlines are finer than this. */
const MOST_TEXELS = 100_000
/** In a small frame, texels are kept large enough for an outline's growth to span a cell. */
const TEXELS_IN_A_CELL = 9

const shaped = new WeakMap<DepthMap, Map<number, Promise<ReliefMaps>>>()

/** Puts a depth map in the heap, shaped for frames of this size. Shots and retakes share that work. */
export async function storeRelief(bench: Bench, depth: DepthMap, output: Size): Promise<Relief> {
  const widest = widestView(depth, output)
  const cells = (output.width * output.height) / (widest.width * widest.height) / CELL ** 2
  const texels = Math.min(MOST_TEXELS, depth.data.length, Math.ceil(cells * TEXELS_IN_A_CELL))
  const bySize = shaped.get(depth) ?? new Map<number, Promise<ReliefMaps>>()
  const shaping =
    bySize.get(texels) ??
    bench.ask('shapeRelief', () => ({ depth, size: sizeWithArea(depth, texels) }))
  shaped.set(depth, bySize.set(texels, shaping))
  shaping.catch(() => bySize.delete(texels))
  const maps = await shaping
  return { ...maps, grown: bench.store(maps.grown), soft: bench.store(maps.soft) }
}
