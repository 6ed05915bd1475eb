import type { VideoProbe, VideoShape } from '@photovideo/media'
import type { Address } from '../render/kernels'
import type { Bench } from '../render/workshop'
import {
  allocateFrame,
  allocateSpares,
  decodeToHeap,
  plainSteps,
  type Steps
} from '../rework/steps'
import { spareBytes, type FramePair, type MotionField } from './findMotion'

/** A source this near the wanted rate has a frame repeated too seldom for that to show. */
const LEAST_GAIN = 1.1
/** A moment this near a real frame shows that frame, which is sharper and free. */
const NEAR_SEC = 0.003
/** A longer gap is a pause, as in a screen recording, and not slow movement. */
const LONGEST_GAP_SEC = 0.5

export interface SmoothOptions extends Required<VideoShape> {
  probe: VideoProbe
  startSec?: number
  signal?: AbortSignal
}

/** A real frame, shown this many times, and then the frames between it and the next. */
interface Stretch {
  before: Address
  repeats: number
  /** One frame is wanted at each moment, from 0 to 1. */
  gap?: { after: Address; moments: number[] }
}

async function* stretchesOf(
  bench: Bench,
  path: string,
  options: SmoothOptions
): AsyncGenerator<Stretch> {
  const { probe, size, fps, frames, startSec = 0, signal } = options
  const times = probe.frameTimes
  let index = Math.max(
    0,
    times.findLastIndex((time) => time <= startSec + NEAR_SEC)
  )
  let made = 0
  let before: Address | undefined
  const now = (): number => (made < frames ? startSec + made / fps : Infinity)
  const seek = Math.max(0, times[index]! - NEAR_SEC / 2)
  for await (const after of decodeToHeap(bench, path, { size, probe, startSec: seek, signal })) {
    if (before) {
      const from = times[index]!
      const to = times[++index]
      if (to === undefined) break
      const heldUntil = to - from > LONGEST_GAP_SEC ? to : from + 2 * NEAR_SEC
      const first = made
      while (now() + NEAR_SEC < Math.min(heldUntil, to)) made++
      const repeats = made - first
      const moments: number[] = []
      for (; now() + NEAR_SEC < to; made++) moments.push((now() - from) / (to - from))
      yield { before, repeats, gap: { after, moments } }
      if (made === frames) return
    }
    before = after
  }
  if (before) yield { before, repeats: frames - made }
}

/**
 * A video at a higher rate, with the new frames made from its motion. ffmpeg's `minterpolate` would
 * do, but it takes many times as long, and gigabytes at 4K.
 */
export async function* smoothSteps(bench: Bench, path: string, options: SmoothOptions): Steps {
  const { probe, size, fps } = options
  if (fps <= probe.fps * LEAST_GAIN) return yield* plainSteps(bench, path, options)
  const spares = allocateSpares(bench, spareBytes(size))

  async function* stepsBetween(before: Address, after: Address, moments: number[]): Steps {
    const pair = (painter: number): FramePair => ({ before, after, size, spare: spares[painter]! })
    let motion: Promise<MotionField | null> | undefined
    for (const progress of moments) {
      const target = allocateFrame(bench, size)
      motion ??= bench.ask('findMotion', pair)
      const frame = motion.then(async (field) => {
        // Nothing lies between the two sides of a cut.
        if (!field) return before
        await bench.ask('frameBetween', (painter) => ({
          ...pair(painter),
          field,
          progress,
          target
        }))
        return target
      })
      yield { frame, spent: [target] }
    }
  }

  for await (const { before, repeats, gap } of stretchesOf(bench, path, options)) {
    for (let shown = 0; shown < repeats; shown++) {
      yield { frame: Promise.resolve(before), spent: [] }
    }
    if (gap) yield* stepsBetween(before, gap.after, gap.moments)
    yield { spent: [before] }
  }
}
