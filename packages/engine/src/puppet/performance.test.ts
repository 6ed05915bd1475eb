import { describe, expect, it } from 'vitest'
import { performanceOf } from './performance'
import { PARTS, wrapAngle, type Chain, type Skeleton } from './skeleton'

function pointing(angle: number, visibility = 1): Skeleton {
  const chain = [0, 10, 20].map((along) => ({
    x: along * Math.cos(angle),
    y: along * Math.sin(angle),
    visibility
  }))
  return Object.fromEntries(PARTS.map((part) => [part, chain as Chain])) as Skeleton
}

const armOf = (angles: (number | null)[]) =>
  performanceOf(angles.map((angle) => (angle === null ? null : pointing(angle)))).bones.leftArm[0]!

describe('performanceOf', () => {
  it('drops a wild frame and calms jitter', () => {
    expect(armOf([1, 1, 1, 2.5, 1, 1, 1])(3)).toBeCloseTo(1)
    expect(armOf([0.9, 1.1, 0.9, 1.1, 0.9, 1.1, 0.9, 1.1, 0.9])(4)).toBeCloseTo(1, 1)
  })

  it('holds the ends and bridges a gap the short way round', () => {
    const arm = armOf([null, null, 3, 3, 3, null, null, null, -3, -3, -3, null])
    expect(wrapAngle(arm(0))).toBeCloseTo(3)
    expect(Math.abs(wrapAngle(arm(6)))).toBeCloseTo(Math.PI)
    expect(wrapAngle(arm(12))).toBeCloseTo(-3)
  })

  it('does not follow a bone that the video hides', () => {
    expect(performanceOf([pointing(1, 0.1), pointing(2, 0.1)]).bones.leftLeg).toEqual([null, null])
  })
})
