import { parentPort } from 'node:worker_threads'
import type { Size } from '@photovideo/domain'
import { findMotion } from './findMotion'
import { frameBetween, planesIn } from './frameBetween'

export interface Gap {
  before: Uint8Array
  after: Uint8Array
  size: Size
  /** Each from 0 to 1: one frame is wanted at each. */
  moments: number[]
}

parentPort?.on('message', (gap: Gap) => {
  const { before, after, size, moments } = gap
  const field = findMotion(planesIn(before, size)[0]!, planesIn(after, size)[0]!)
  // Nothing lies between the two sides of a cut.
  const frames = moments.map((moment) => (field ? frameBetween(gap, field, moment) : before))
  parentPort?.postMessage(
    frames,
    [...new Set(frames)].map(({ buffer }) => buffer as ArrayBuffer)
  )
})
