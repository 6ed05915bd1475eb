import type { Region } from '@photovideo/domain'
import { boxBlur } from '../planes/filters'
import type { Plane, RgbPixels } from '../planes/pixels'
import type { Point } from '../people/square'

const MOST_DETAILS = 4
/** In fractions of the picture. */
const LEAST_SPACING = 0.27

/** High where there is fine, sharp texture, or a patch of colour unlike its surroundings. */
function interestOf({ width, height, data }: RgbPixels): Plane<Float32Array> {
  const unit = Math.max(1, Math.round(Math.sqrt(width * height) / 100))
  const interest = new Float32Array(width * height)
  const channel = new Uint8Array(interest.length)
  for (let offset = 0; offset < 3; offset++) {
    for (let at = 0; at < channel.length; at++) channel[at] = data[3 * at + offset]!
    const [grain, spot, surround] = [1, 2 * unit, 10 * unit].map(
      (radius) => boxBlur({ width, height, data: channel }, radius).data
    ) as [Float32Array, Float32Array, Float32Array]
    for (let at = 0; at < channel.length; at++) {
      interest[at]! += 3 * Math.abs(channel[at]! - grain[at]!) + Math.abs(spot[at]! - surround[at]!)
    }
  }
  return boxBlur(boxBlur({ width, height, data: interest }, 4 * unit), 3 * unit)
}

function contains({ left, top, right, bottom }: Region, { x, y }: Point): boolean {
  return x > left && x < right && y > top && y < bottom
}

/** Points worth a closer look, best first, in fractions: apart from each other and from heads. */
export function findDetails(picture: RgbPixels, heads: readonly Region[]): Point[] {
  const { width, height, data } = interestOf(picture)
  const candidates: (Point & { score: number })[] = []
  for (let y = 0.1; y < 0.91; y += 0.02) {
    for (let x = 0.1; x < 0.91; x += 0.02) {
      const centrality = 1 - 1.1 * Math.hypot(x - 0.5, y - 0.5)
      const score = data[Math.floor(y * height) * width + Math.floor(x * width)]! * centrality
      if (!heads.some((head) => contains(head, { x, y }))) candidates.push({ x, y, score })
    }
  }
  candidates.sort((a, b) => b.score - a.score)
  const least = Math.max(1, 0.3 * (candidates[0]?.score ?? 0))
  const chosen: Point[] = []
  for (const { x, y, score } of candidates) {
    if (score < least || chosen.length === MOST_DETAILS) break
    const isApart = chosen.every((other) => Math.hypot(other.x - x, other.y - y) > LEAST_SPACING)
    if (isApart) chosen.push({ x, y })
  }
  return chosen
}
