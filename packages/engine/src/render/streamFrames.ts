import {
  ATMOSPHERES,
  LOOKS,
  gradeMatrix,
  lookMatrix,
  regionSeen,
  vignetteAt,
  type ClipRequest,
  type Size
} from '@photovideo/domain'
import { frameBytes } from '@photovideo/media'
import { compose, onVideo } from '../looks/videoColour'
import type { Script, Take } from './film'
import { filterWeights } from './filterWeights'
import type { Address } from './kernels'
import { CELL, type FrameRecipe, type Grid, type Layer, type Scratch } from './recipe'
import type { Bench } from './workshop'

type Format = Pick<ClipRequest, 'size' | 'fps' | 'seed'>

const FILTER_WEIGHTS = filterWeights()

function gridOver(size: Size): Grid {
  const nodes = (length: number): number => Math.ceil(length / CELL) + 1
  return { size, columns: Math.ceil(nodes(size.width) / 4) * 4, rows: nodes(size.height) }
}

function allocateScratch(bench: Bench, { columns, rows }: Grid, takes: Take[]): Scratch {
  const mask = (): Address => bench.allocate(columns * rows * 4)
  const lumaBytes = columns * rows * CELL * CELL
  const stride = Math.max(...takes.map(({ relief }) => relief?.stride ?? 0))
  const height = Math.max(...takes.map(({ relief }) => relief?.height ?? 0))
  const relief = (): Address => bench.allocate(stride * (height + 2)) + stride
  return {
    canvases: takes.map(() => {
      const luma = bench.allocate(lumaBytes * 1.5)
      return { luma, chroma: luma + lumaBytes }
    }),
    nearness: takes.map(mask),
    nodesX: mask(),
    nodesY: mask(),
    mask: mask(),
    places: bench.allocate(columns * CELL * CELL * 8),
    reliefs: [relief(), relief()]
  }
}

/** A share for each chroma sample, in 32768ths. Its lower half mirrors its upper. */
function vignetteShape(frame: Size): Int16Array {
  const [width, height] = [frame.width / 2, frame.height / 2]
  const shape = new Int16Array(width * height)
  for (let y = 0; y < height / 2; y++) {
    const row = shape.subarray(y * width, (y + 1) * width)
    for (let x = 0; x < width; x++) {
      row[x] = 32_767 * vignetteAt((x + 0.5) / width - 0.5, (y + 0.5) / height - 0.5)
    }
    shape.set(row, (height - 1 - y) * width)
  }
  return shape
}

function layerOf({ views, plates, relief }: Take, frame: number): Layer {
  const view = views[frame]!
  return { plate: plates[frame]!, relief, far: regionSeen(view, 0), near: regionSeen(view, 1) }
}

function recipesFor(
  bench: Bench,
  script: Script,
  { size, fps, seed }: Format
): (frame: number) => FrameRecipe {
  const { take, entering, brightness, startSec = 0 } = script
  const { look, atmosphere } = script.direction
  const light = atmosphere ? ATMOSPHERES[atmosphere].grade : {}
  const amount = look ? LOOKS[look].vignette : 0
  const shape = amount ? bench.store(vignetteShape(size)) : 0
  return (frame) => {
    const strength = script.strength?.(frame) ?? 1
    const moment = { strength, seconds: startSec + frame / fps, view: take.views[frame]! }
    return {
      layer: layerOf(take, frame),
      entering: entering && {
        layer: layerOf(entering.take, frame),
        progress: entering.progress(frame)
      },
      weather: atmosphere && { ...moment, kind: atmosphere, seed, brightness },
      vignette: shape ? { shape, amount: amount * strength } : undefined,
      grade: onVideo(compose(lookMatrix(look, strength), gradeMatrix(light, strength)))
    }
  }
}

/** How many frames are under way at once. */
export function framesAhead(bench: Bench): number {
  return bench.painters + 2
}

/**
 * Paints the listed frames of a script. A few are painted ahead while one is used, and their
 * memory goes round: `use` may change a frame, but must not keep it.
 */
export async function streamFrames(
  bench: Bench,
  script: Script,
  { frames, ...format }: Format & { frames: readonly number[] },
  use: (pixels: Uint8Array, frame: number) => Promise<void>
): Promise<void> {
  const grid = gridOver(format.size)
  const takes = script.entering ? [script.take, script.entering.take] : [script.take]
  const scratches = Array.from({ length: bench.painters }, () =>
    allocateScratch(bench, grid, takes)
  )
  const recipeAt = recipesFor(bench, script, format)
  const weights = bench.store(FILTER_WEIGHTS)
  const bytes = frameBytes(format.size, 'yuv420p')
  const started: Promise<void>[] = []
  const paint = (frame: number, target: Address): { target: Address; done: Promise<void> } => {
    const done = Promise.resolve(script.beforeFrame?.(frame)).then(() =>
      bench.ask('paintFrame', (painter) => ({
        ...recipeAt(frame),
        grid,
        weights,
        target,
        scratch: scratches[painter]!
      }))
    )
    started.push(done.catch(() => {}))
    return { target, done }
  }
  const ahead = framesAhead(bench)
  const queue = frames.slice(0, ahead).map((frame) => paint(frame, bench.allocate(bytes)))
  try {
    for (const [at, frame] of frames.entries()) {
      const { target, done } = queue.shift()!
      await done
      await use(bench.bytesAt(target, bytes), frame)
      if (at + ahead < frames.length) queue.push(paint(frames[at + ahead]!, target))
    }
  } finally {
    // A frame that is still being drawn would write to memory that the next clip has been given.
    await Promise.all(started)
  }
}
