// A video is changed as a stream of steps. Its frames stay in the shared heap, from the decoder
// through the painters to the encoder.
import type { Size } from '@photovideo/domain'
import { decodeFrames, frameBytes, type DecodeOptions } from '@photovideo/media'
import type { Address } from '../render/kernels'
import type { Bench } from '../render/workshop'

export interface Step {
  /** The next frame to write, in packed 4:2:0, once it is painted. Absent if it only frees memory. */
  frame?: Promise<Address>
  /** Memory that no later step needs. */
  spent: Address[]
}

export type Steps = AsyncIterable<Step>

/** With a row to spare, which `assembly/between.ts` reads. */
export function allocateFrame(bench: Bench, size: Size): Address {
  return bench.allocate(frameBytes(size, 'yuv420p') + size.width)
}

/** A video's frames, each the caller's to free. */
export async function* decodeToHeap(
  bench: Bench,
  path: string,
  options: DecodeOptions
): AsyncGenerator<Address> {
  const newFrame = (length: number): Buffer => {
    const { buffer, byteOffset } = bench.bytesAt(allocateFrame(bench, options.size), length)
    return Buffer.from(buffer, byteOffset, length)
  }
  for await (const frame of decodeFrames(path, { ...options, newFrame })) yield frame.byteOffset
}

/** A video's frames as they are. */
export async function* plainSteps(bench: Bench, path: string, options: DecodeOptions): Steps {
  for await (const frame of decodeToHeap(bench, path, options)) {
    yield { frame: Promise.resolve(frame), spent: [frame] }
  }
}

/** Each frame replaced by what `paint` makes of it. */
export async function* repainted(
  bench: Bench,
  steps: Steps,
  size: Size,
  paint: (from: Address, to: Address) => Promise<void>
): Steps {
  for await (const step of steps) {
    if (!step.frame) {
      yield step
      continue
    }
    const to = allocateFrame(bench, size)
    const frame = step.frame.then((from) => paint(from, to)).then(() => to)
    yield { frame, spent: [...step.spent, to] }
  }
}

/** Working memory for each painter. */
export function allocateSpares(bench: Bench, bytes: number): Address[] {
  return Array.from({ length: bench.painters }, () => bench.allocate(bytes))
}
