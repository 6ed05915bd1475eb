import type { Region, Size } from '@photovideo/domain'
import { EARS, NOSE, SHOULDERS } from '../people/joints'
import type { Pose } from '../people/readPose'
import { distance, midpoint, type Point } from '../people/square'
import type { Plane } from '../planes/pixels'

/** From the chin to the top of the hair or hat, as far as the subject's mask shows that. */
export function headOfPerson(
  { landmarks }: Pose,
  { width, height }: Size,
  mask: Plane | null
): Region {
  const pair = ([left, right]: readonly [number, number]): [Point, Point] => [
    landmarks[left]!,
    landmarks[right]!
  ]
  const ears = midpoint(...pair(EARS))
  const radius = Math.max(
    0.7 * distance(...pair(EARS)),
    1.1 * distance(ears, landmarks[NOSE]!),
    0.36 * distance(ears, midpoint(...pair(SHOULDERS)))
  )
  let top = ears.y - 1.25 * radius
  const isCovered = (): boolean =>
    (mask?.data[Math.floor(top) * width + Math.floor(ears.x)] ?? 0) > 127
  while (top > ears.y - 2.2 * radius && isCovered()) top--
  return {
    left: (ears.x - radius) / width,
    right: (ears.x + radius) / width,
    top: top / height,
    bottom: (ears.y + 1.15 * radius) / height
  }
}

/**
 * The head of an upright animal, doll or statue, from its silhouette alone: the first bulge from
 * the top, down to the neck or for as far as it is wide. A thin tip (a hat, ears) is left out.
 * Null for a shape that lies flat or only ever widens, as a car or a road does.
 */
export function headOfSilhouette(pixels: Int32Array, { width, height }: Size): Region | null {
  const lefts = new Int32Array(height).fill(width)
  const rights = new Int32Array(height)
  for (const at of pixels) {
    const y = Math.floor(at / width)
    lefts[y] = Math.min(lefts[y]!, at % width)
    rights[y] = Math.max(rights[y]!, (at % width) + 1)
  }
  const spans = Array.from(rights, (right, y) => Math.max(0, right - lefts[y]!))
  const [tip, foot] = [spans.findIndex(Boolean), spans.findLastIndex(Boolean)]
  if (Math.max(...spans) > 1.3 * (foot - tip)) return null

  let widestRow = tip
  for (let y = tip; y <= foot; y++) {
    if (spans[y]! > spans[widestRow]!) widestRow = y
    const hasBulged = spans[widestRow]! > 0.4 * Math.max(...spans)
    if (hasBulged && spans[y]! < 0.88 * spans[widestRow]!) break
  }
  const widest = spans[widestRow]!
  const top = spans.findIndex((span) => span > 0.65 * widest)
  const bottom = Math.min(foot + 1, top + widest)
  const fringe = 0.08 * widest
  const [left, right] = [lefts[widestRow]! + fringe, rights[widestRow]! - fringe]
  return { left: left / width, right: right / width, top: top / height, bottom: bottom / height }
}
