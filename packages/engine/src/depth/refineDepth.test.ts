import { describe, expect, it } from 'vitest'
import { draw } from '../render/testing/clips'
import { growNearThings, refineDepth } from './refineDepth'

const EDGE = 0.53
const paint = (x: number) => (x < EDGE ? [200, 40, 40] : [30, 90, 200])
const guides = {
  coarse: draw({ width: 70, height: 56 }, paint),
  fine: draw({ width: 210, height: 168 }, paint)
}

function rawMap(width: number, height: number, valueAt: (x: number) => number) {
  const data = Float32Array.from({ length: width * height }, (_, at) =>
    valueAt(((at % width) + 0.5) / width)
  )
  return { width, height, data }
}

const nearColumns = ({ width, data }: { width: number; data: Uint8Array }) =>
  data.subarray(80 * width, 81 * width).filter((value) => value > 127).length

describe('refineDepth', () => {
  it.each([
    ['each patch', rawMap(10, 8, (x) => (x < 0.5 ? 9 : x < 0.6 ? 4.8 : 3))],
    ['each pixel', rawMap(140, 112, (x) => (x < EDGE - 0.01 ? 900 : -40))]
  ])("puts the edge of a map with a value for %s sharply on the picture's", (_, raw) => {
    const map = refineDepth(raw, guides)
    const edge = 80 * map.width + Math.round(EDGE * map.width)
    expect(map.data[edge - 2]).toBeGreaterThan(200)
    expect(map.data[edge + 1]).toBeLessThan(90)
    expect(nearColumns(growNearThings(map)) - nearColumns(map)).toBe(3)
  })

  it('gives a level map for a level scene', () => {
    expect(
      new Set(
        refineDepth(
          rawMap(10, 8, () => 5),
          guides
        ).data
      )
    ).toEqual(new Set([128]))
  })
})
