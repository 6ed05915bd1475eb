import type { WorkHooks } from './work'

export type PartProgress = (part: number, fraction: number) => void

/** Splits the work into parts of these sizes. A Multi-shot job's parts are its shots. */
export type SplitProgress = (weights: readonly number[]) => PartProgress

const STARTED = 0.02
/** What is left is joining and checking. */
const GENERATED = 0.97

/** Reports a start at once, and never goes back. */
export function trackProgress(
  onProgress: WorkHooks['onProgress'],
  shotCount: number
): SplitProgress {
  onProgress({ overall: STARTED, shots: Array<number>(shotCount).fill(0) })
  return (weights) => {
    const total = weights.reduce((sum, weight) => sum + weight, 0)
    const done = weights.map(() => 0)
    return (part, fraction) => {
      if (!(fraction > done[part]!)) return
      done[part] = Math.min(fraction, 1)
      const made = done.reduce((sum, each, at) => sum + each * weights[at]!, 0) / total
      const overall = STARTED + (GENERATED - STARTED) * made
      onProgress({ overall, shots: done.slice(0, shotCount) })
    }
  }
}
