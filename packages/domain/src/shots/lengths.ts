import type { Shot } from '../api/job'
import { LIMITS } from '../limits'

const { minShotSeconds, shotSecondsStep } = LIMITS

export function snapSeconds(seconds: number): number {
  'worklet'
  return Math.round(seconds / shotSecondsStep) * shotSecondsStep
}

/**
 * Valid lengths that add up to the total, as near to the weights' proportions as halves allow.
 * A total too short for them all gives each its shortest length.
 */
export function shareSeconds(weights: readonly number[], totalSeconds: number): number[] {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0)
  const lengths = weights.map((): number => minShotSeconds)
  const spareSteps = Math.round((totalSeconds - weights.length * minShotSeconds) / shotSecondsStep)
  for (let step = 0; step < spareSteps; step++) {
    const owed = lengths.map((length, at) => (weights[at]! * totalSeconds) / totalWeight - length)
    lengths[owed.indexOf(Math.max(...owed))]! += shotSecondsStep
  }
  return lengths
}

export function withLengths(plan: readonly Shot[], lengths: readonly number[]): Shot[] {
  return plan.map((shot, at) =>
    shot.seconds === lengths[at] ? shot : { ...shot, seconds: lengths[at]! }
  )
}

export function rescalePlan(plan: readonly Shot[], totalSeconds: number): Shot[] {
  const weights = plan.map((shot) => shot.seconds)
  return withLengths(plan, shareSeconds(weights, totalSeconds))
}

/** When each shot starts, and last of all when the video ends. */
export function shotEdges(plan: readonly Pick<Shot, 'seconds'>[]): number[] {
  const edges = [0]
  for (const shot of plan) edges.push(edges.at(-1)! + shot.seconds)
  return edges
}

export function shotIndexAt(edges: readonly number[], seconds: number): number {
  'worklet'
  let index = 0
  while (index < edges.length - 2 && seconds >= edges[index + 1]!) index++
  return index
}

/** The nearest place to `seconds` where shot `index` can start, leaving both sides long enough. */
export function nearestBoundary(edges: readonly number[], index: number, seconds: number): number {
  'worklet'
  const earliest = edges[index - 1]! + minShotSeconds
  const latest = edges[index + 1]! - minShotSeconds
  return Math.min(Math.max(snapSeconds(seconds), earliest), latest)
}
