import type { Shot } from '../api/job'
import type { Join } from '../vocabulary'

/**
 * A dissolve or fade plays inside the start of the entering shot, over the held last frame of the
 * one before. So it never changes the total, and no shot's footage depends on its neighbour's.
 */
export const JOIN_SECONDS: Record<Join, number> = { cut: 0, continue: 0, dissolve: 0.4, fade: 0.6 }

/** How much of each picture shows; what is left of 1 is black. */
export interface JoinMix {
  outgoing: number
  incoming: number
}

export function joinMix(join: Join, secondsIntoShot: number): JoinMix {
  'worklet'
  if (secondsIntoShot >= JOIN_SECONDS[join]) return { outgoing: 0, incoming: 1 }
  const progress = secondsIntoShot / JOIN_SECONDS[join]
  if (join === 'dissolve') return { outgoing: 1 - progress, incoming: progress }
  return { outgoing: Math.max(0, 1 - 2 * progress), incoming: Math.max(0, 2 * progress - 1) }
}

export interface ShotFrames {
  index: number
  frames: number
  /** How many of its first frames its join changes. */
  windowFrames: number
}

export function framesOfShots(plan: readonly Shot[], fps: number): ShotFrames[] {
  return plan.map(({ seconds, join }, index) => {
    let windowFrames = 0
    while (index > 0 && joinMix(join, windowFrames / fps).incoming < 1) windowFrames++
    return { index, frames: Math.round(seconds * fps), windowFrames }
  })
}
