import type { Shot } from '../api/job'
import { LIMITS } from '../limits'

const { minShots, maxShots, minShotSeconds, shotSecondsStep } = LIMITS
export const MAX_ZOOM = 8

export function shotsThatFit(totalSeconds: number): number {
  return Math.min(maxShots, Math.max(0, Math.floor(totalSeconds / minShotSeconds)))
}

export function checkShotCount(count: number, totalSeconds: number): string | null {
  const rule = `Multi-shot takes ${minShots} to ${maxShots} shots`
  if (count > maxShots) return `Shot ${maxShots + 1} is too many: ${rule}.`
  if (count < minShots) return `Shot ${Math.max(count, 0) + 1} is missing: ${rule}.`
  const needed = count * minShotSeconds
  if (needed <= totalSeconds) return null
  const first = shotsThatFit(totalSeconds) + 1
  return `Shot ${first} does not fit: ${count} shots need at least ${needed} s, as each lasts ${minShotSeconds} s or more.`
}

function checkShot({ seconds, framing }: Shot): string | null {
  if (seconds < minShotSeconds || seconds % shotSecondsStep !== 0) {
    return `lasts ${seconds} s; a shot lasts at least ${minShotSeconds} s, in halves`
  }
  if (!framing) return null
  if (Math.min(framing.x, framing.y) < 0 || Math.max(framing.x, framing.y) > 1) {
    return 'is framed off the picture; its centre must be from 0 to 1'
  }
  if (framing.zoom < 1 || framing.zoom > MAX_ZOOM) {
    return `zooms ${framing.zoom}×; a zoom is from 1 to ${MAX_ZOOM}`
  }
  return null
}

export function sumSeconds(shots: readonly Pick<Shot, 'seconds'>[]): number {
  return shots.reduce((sum, shot) => sum + shot.seconds, 0)
}

/** What is wrong with a plan, naming the shot, or null. */
export function checkShotPlan(plan: readonly Shot[], totalSeconds: number): string | null {
  const countFault = checkShotCount(plan.length, totalSeconds)
  if (countFault) return countFault
  for (const [index, shot] of plan.entries()) {
    const fault = checkShot(shot)
    if (fault) return `Shot ${index + 1} ${fault}.`
  }
  const sum = sumSeconds(plan)
  return sum === totalSeconds
    ? null
    : `Shot ${plan.length} ends at ${sum} s, but the video lasts ${totalSeconds} s.`
}
