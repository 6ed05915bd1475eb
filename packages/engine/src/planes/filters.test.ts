import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { fillHoles } from './fillHoles'
import { boxBlur, dilate, erode } from './filters'
import type { Plane } from './pixels'

const planes = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 12 }))
  .chain(([width, height]) =>
    fc
      .uint8Array({ minLength: width * height, maxLength: width * height })
      .map((data) => ({ width, height, data }))
  )

function windows({ width, data }: Plane, radius: number) {
  const apart = (a: number, b: number) =>
    Math.max(
      Math.abs((a % width) - (b % width)),
      Math.abs(Math.floor(a / width) - Math.floor(b / width))
    )
  return [...data].map((_, at) => [...data].filter((__, other) => apart(at, other) <= radius))
}

describe('plane filters', () => {
  it('agree with their definitions at every size and radius', () => {
    fc.assert(
      fc.property(planes, fc.nat(9), (plane, radius) => {
        const all = windows(plane, radius)
        expect([...dilate(plane, radius).data]).toEqual(all.map((values) => Math.max(...values)))
        expect([...erode(plane, radius).data]).toEqual(all.map((values) => Math.min(...values)))
        const means = all.map(
          (values) => values.reduce((sum, value) => sum + value) / values.length
        )
        expect([...boxBlur(plane, radius).data]).toEqual(
          means.map((mean) => expect.closeTo(mean, 2))
        )
      }),
      { seed: 1, numRuns: 50 }
    )
  })

  it('fills holes from around them, never from what they cover', () => {
    fc.assert(
      fc.property(planes, (plane) => {
        const holes = {
          ...plane,
          data: plane.data.map((value, at) => (at > 0 && value > 60 ? 255 : 0))
        }
        const data = Uint8Array.from(
          [...holes.data].flatMap((hole) => (hole ? [255, 0, 0] : [10, 120, 200]))
        )
        expect([...fillHoles({ ...plane, data }, holes).data]).toEqual(
          [...holes.data].flatMap(() => [10, 120, 200])
        )
      }),
      { seed: 1, numRuns: 50 }
    )
  })
})
