import {
  ATMOSPHERES,
  LOOKS,
  gradeMatrix,
  lookMatrix,
  regionSeen,
  vignetteAt,
  type CameraView,
  type ClipRequest,
  type Direction,
  type RenderContext,
  type Size
} from '@photovideo/domain'
import { frameBytes, openEncoder, type Encoder } from '@photovideo/media'
import { compose, onVideo } from '../looks/videoColour'
import { filterWeights } from './filterWeights'
import type { Address } from './kernels'
import {
  CELL,
  type FrameRecipe,
  type Grid,
  type Layer,
  type Plate,
  type Relief,
  type Scratch
} from './recipe'
import { inTurn, unlessAborted } from './turns'
import { withBench, type Bench } from './workshop'

/** One picture and the camera's way through it: a view and a plate for each frame. */
export interface Take {
  views: CameraView[]
  plates: Plate[]
  relief: Relief | null
}

export interface Script {
  take: Take
  /** A second take, and how far it has taken over at each frame, from 0 to 1. */
  entering?: { take: Take; progress(frame: number): number }
  direction: Pick<Direction, 'look' | 'atmosphere'>
  /** How much of the look and weather each frame has; all, if absent. */
  strength?(frame: number): number
  /** Mean luma. */
  brightness: number
  /** When the clip starts in its film. */
  startSec?: number
  /** For a picture that changes: fills the frame's plate. See `framesAhead`. */
  beforeFrame?(frame: number): Promise<void>
}

/** The share of a clip's progress that preparing its pictures stands for. */
const PREPARATION = 0.1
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

function vignetteShape({ size, columns, rows }: Grid): Float32Array {
  const shape = new Float32Array(columns * rows)
  for (let node = 0; node < shape.length; node++) {
    const [x, y] = [(node % columns) * CELL, Math.floor(node / columns) * CELL]
    shape[node] = vignetteAt(x / size.width - 0.5, y / size.height - 0.5)
  }
  return shape
}

function layerOf({ views, plates, relief }: Take, frame: number): Layer {
  const view = views[frame]!
  return { plate: plates[frame]!, relief, far: regionSeen(view, 0), near: regionSeen(view, 1) }
}

function recipesFor(
  bench: Bench,
  grid: Grid,
  script: Script,
  { fps, seed }: ClipRequest
): (frame: number) => FrameRecipe {
  const { take, entering, brightness, startSec = 0 } = script
  const { look, atmosphere } = script.direction
  const light = atmosphere ? ATMOSPHERES[atmosphere].grade : {}
  const amount = look ? LOOKS[look].vignette : 0
  const shape = amount ? bench.store(vignetteShape(grid)) : 0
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

/** A few frames are painted ahead while one is written, and their memory goes round. */
async function streamFrames(
  bench: Bench,
  encoder: Encoder,
  script: Script,
  request: ClipRequest,
  { signal, onProgress }: RenderContext
): Promise<void> {
  const grid = gridOver(request.size)
  const takes = script.entering ? [script.take, script.entering.take] : [script.take]
  const scratches = Array.from({ length: bench.painters }, () =>
    allocateScratch(bench, grid, takes)
  )
  const recipeAt = recipesFor(bench, grid, script, request)
  const weights = bench.store(FILTER_WEIGHTS)
  const bytes = frameBytes(request.size, 'yuv420p')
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
  const ahead = Math.min(request.frames, framesAhead(bench))
  const queue = Array.from({ length: ahead }, (_, frame) => paint(frame, bench.allocate(bytes)))
  try {
    for (let frame = 0; frame < request.frames; frame++) {
      const { target, done } = queue.shift()!
      await done
      signal.throwIfAborted()
      await encoder.write(bench.bytesAt(target, bytes))
      if (frame + ahead < request.frames) queue.push(paint(frame + ahead, target))
      onProgress(PREPARATION + ((1 - PREPARATION) * (frame + 1)) / request.frames)
    }
  } finally {
    // A frame that is still being drawn would write to memory that the next clip has been given.
    await Promise.all(started)
  }
}

/**
 * Paints a clip and encodes it. The encoder and the painters start up while `prepare` decodes and
 * finds depth; what it returns then lays the pictures out in the heap.
 */
export function film(
  request: ClipRequest,
  context: RenderContext,
  prepare: () => Promise<(bench: Bench) => Promise<Script>>
): Promise<void> {
  const { outputPath, size, fps, keyframes } = request
  const { signal } = context
  const shoot = async (bench: Bench): Promise<void> => {
    const encoder = openEncoder({ outputPath, size, fps, keyframes, signal })
    try {
      context.onProgress(PREPARATION / 5)
      const layOut = await unlessAborted(prepare(), signal)
      await streamFrames(bench, encoder, await layOut(bench), request, context)
      await encoder.finish()
    } finally {
      encoder.stop()
    }
  }
  return inTurn(size, signal, () => withBench(shoot))
}

/** From 0 at a clip's first frame to 1 at its last. */
export function progressOfFrames(frames: number): number[] {
  return Array.from({ length: frames }, (_, frame) => frame / Math.max(1, frames - 1))
}
