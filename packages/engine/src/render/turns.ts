import { availableParallelism } from 'node:os'
import type { Size } from '@photovideo/domain'
import pLimit from 'p-limit'

/** More pixels than any 1080p frame has. */
const LARGE_FRAME = 1920 * 1080

/** A 4K clip and its encoder take over half a gigabyte, and one keeps eight cores busy. */
const largeClips = pLimit(Math.ceil(availableParallelism() / 8))

/** Rejects as soon as the signal aborts. The work goes on, since other clips may share it. */
export function unlessAborted<Value>(work: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(signal.reason)
    if (signal.aborted) abort()
    signal.addEventListener('abort', abort, { once: true })
    work.then(resolve, reject).finally(() => signal.removeEventListener('abort', abort))
  })
}

/** Runs a clip's work, after the clips before it if its frames are large. An abort ends the wait. */
export async function inTurn(
  size: Size,
  signal: AbortSignal,
  work: () => Promise<void>
): Promise<void> {
  if (size.width * size.height <= LARGE_FRAME) return work()
  let leave = (): void => {}
  const left = new Promise<void>((resolve) => (leave = resolve))
  const turn = new Promise<void>((enter) => void largeClips(() => (enter(), left)))
  try {
    await unlessAborted(turn, signal)
    await work()
  } finally {
    leave()
  }
}
