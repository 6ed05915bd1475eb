import type { Size } from '@photovideo/domain'
import { encodeFrames, frameBytes, type EncoderOptions } from '@photovideo/media'
import { framesAhead } from '../render/streamFrames'
import { withBench, type Bench } from '../render/workshop'
import type { Step, Steps } from './steps'

export interface StepEncoding extends EncoderOptions {
  /** How many frames have been written. */
  onFrame?(count: number): void
}

/** A few steps are painted ahead while one is written. A frame lasts until the next is asked for. */
export async function* paintedFrames(
  bench: Bench,
  steps: Steps,
  size: Size
): AsyncGenerator<Uint8Array> {
  const queue: Step[] = []
  const ahead = framesAhead(bench)
  // A step with no frame gives the painters nothing to do, but it holds memory too.
  const isFull = (): boolean =>
    queue.filter(({ frame }) => frame).length > ahead || queue.length > 2 * ahead
  async function* finishFirst(): AsyncGenerator<Uint8Array> {
    const { frame, spent } = queue.shift()!
    if (frame) yield bench.bytesAt(await frame, frameBytes(size, 'yuv420p'))
    spent.forEach(bench.free)
  }
  try {
    for await (const step of steps) {
      queue.push(step)
      // It is awaited in its turn; until then a failure is not an unhandled one.
      step.frame?.catch(() => {})
      while (isFull()) yield* finishFirst()
    }
    while (queue.length > 0) yield* finishFirst()
  } finally {
    // A frame that is still being painted would write to memory that the next clip has been given.
    await Promise.allSettled(queue.map(({ frame }) => frame))
  }
}

export function encodeSteps(
  options: StepEncoding,
  stepsOn: (bench: Bench) => Steps
): Promise<void> {
  async function* countedFrames(bench: Bench): AsyncGenerator<Uint8Array> {
    let count = 0
    for await (const frame of paintedFrames(bench, stepsOn(bench), options.size)) {
      yield frame
      options.onFrame?.(++count)
    }
  }
  return withBench((bench) => encodeFrames(countedFrames(bench), options))
}
