import { boxBlur } from '../planes/filters'
import type { Plane, RgbPixels } from '../planes/pixels'

export const SUBJECT = 255
export const BACKGROUND = 1

const SWEEPS = 3

/**
 * Gives each unmarked pixel the mark of the seed that is cheapest to walk to, where steps in depth
 * and in colour cost dearly. The marks therefore meet at outlines.
 */
export function spreadSeeds(seeds: Plane, picture: RgbPixels, depth: Plane): Plane {
  const { width, height } = seeds
  const count = width * height
  const stepCosts = (behind: number): Float32Array => {
    const costs = new Float32Array(count)
    for (let i = 3 * behind; i < 3 * count; i++) {
      costs[(i / 3) | 0]! += Math.abs(picture.data[i]! - picture.data[i - 3 * behind]!)
    }
    // Fur and foliage are full of small steps, which must not add up to more than one outline.
    const texture = boxBlur({ width, height, data: costs }, 7).data
    for (let at = behind; at < count; at++) {
      const colour = costs[at]! / (6 + 0.6 * texture[at]!)
      const drop = (depth.data[at]! - depth.data[at - behind]!) / 4
      costs[at] = 0.1 + drop * drop + colour ** 3
    }
    return costs
  }
  const [fromLeft, fromAbove] = [stepCosts(1), stepCosts(width)]
  for (let at = 0; at < count; at += width) fromLeft[at] = Infinity

  const marks = new Uint8Array(seeds.data)
  const walked = new Float32Array(count)
  for (let at = 0; at < count; at++) walked[at] = marks[at] ? 0 : Infinity
  const relax = (at: number, from: number, cost: number): void => {
    if (walked[from]! + cost >= walked[at]!) return
    walked[at] = walked[from]! + cost
    marks[at] = marks[from]!
  }
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    for (let at = 1; at < count; at++) {
      relax(at, at - 1, fromLeft[at]!)
      if (at >= width) relax(at, at - width, fromAbove[at]!)
    }
    for (let at = count - 2; at >= 0; at--) {
      relax(at, at + 1, fromLeft[at + 1]!)
      if (at < count - width) relax(at, at + width, fromAbove[at + width]!)
    }
  }
  return { width, height, data: marks.map((mark) => (mark === SUBJECT ? 255 : 0)) }
}
