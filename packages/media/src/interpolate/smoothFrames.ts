import { once } from 'node:events'
import { availableParallelism } from 'node:os'
import { startWorker } from '../startWorker'
import { decodeFrames } from '../video/decodeFrames'
import type { VideoProbe } from '../video/probeVideo'
import type { VideoShape } from '../video/videoInput'
import type { Gap } from './interpolate.worker'

const THREADS = Math.min(4, availableParallelism())
/** A moment this near a real frame shows that frame, which is sharper and free. */
const NEAR_SEC = 0.003
/** A longer gap is a pause, as in a screen recording, and not slow movement. */
const LONGEST_GAP_SEC = 0.5

interface SmoothOptions extends Required<VideoShape> {
  probe: VideoProbe
  startSec?: number
  signal?: AbortSignal
}

/** A real frame, shown this many times, and then the frames between it and the next. */
interface Stretch {
  frame: Uint8Array
  repeats: number
  gap?: Gap
}

async function* stretchesOf(path: string, options: SmoothOptions): AsyncGenerator<Stretch> {
  const { probe, size, fps, frames, startSec = 0, signal } = options
  const times = probe.frameTimes
  let index = Math.max(
    0,
    times.findLastIndex((time) => time <= startSec + NEAR_SEC)
  )
  let made = 0
  let before: Buffer | undefined
  const now = (): number => (made < frames ? startSec + made / fps : Infinity)
  const seek = Math.max(0, times[index]! - NEAR_SEC / 2)
  for await (const after of decodeFrames(path, { size, probe, startSec: seek, signal })) {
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
      yield {
        frame: before,
        repeats,
        gap: moments[0] ? { before, after, size, moments } : undefined
      }
      if (made === frames) return
    }
    before = after
  }
  if (before) yield { frame: before, repeats: frames - made }
}

/** A video's frames at a higher rate, with the new ones made from its motion, on worker threads. */
export async function* smoothFrames(
  path: string,
  options: SmoothOptions
): AsyncGenerator<Uint8Array> {
  const entry = new URL('./interpolate.worker.ts', import.meta.url)
  const workers = Array.from({ length: THREADS }, () => startWorker(entry))
  const failure = new AbortController()
  for (const worker of workers) worker.on('error', (error) => failure.abort(error))
  const signal = AbortSignal.any([failure.signal, ...(options.signal ? [options.signal] : [])])
  const ahead: Promise<Uint8Array[]>[] = []
  let turn = 0

  // There are never more stretches ahead than threads, so the one whose turn it is is free.
  async function framesOf({ frame, repeats, gap }: Stretch): Promise<Uint8Array[]> {
    const held = Array<Uint8Array>(repeats).fill(frame)
    if (!gap) return held
    const worker = workers[turn++ % THREADS]!
    worker.postMessage(gap)
    const [between] = await once(worker, 'message', { signal })
    return [...held, ...(between as Uint8Array[])]
  }

  try {
    for await (const stretch of stretchesOf(path, options)) {
      const ready = ahead.length === THREADS ? await ahead.shift()! : []
      ahead.push(framesOf(stretch))
      // It is awaited in its turn; until then a failure is not an unhandled one.
      ahead.at(-1)!.catch(() => {})
      yield* ready
    }
    for (const frames of ahead) yield* await frames
  } catch (error) {
    throw signal.aborted ? signal.reason : error
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()))
  }
}
