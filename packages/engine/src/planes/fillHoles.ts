import type { Size } from '@photovideo/domain'
import type { Plane, RgbPixels } from './pixels'

/** Red, green and blue, each already multiplied by the fourth value: how much of the cell is known. */
interface Level extends Size {
  data: Float32Array
}

function halve(
  { width, height }: Size,
  add: (at: number, sums: Float32Array, cell: number) => void
): Level {
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) }
  const data = new Float32Array(4 * half.width * half.height)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) add(y * width + x, data, 4 * ((y >> 1) * half.width + (x >> 1)))
  }
  for (let cell = 0; cell < data.length; cell += 4) {
    const excess = data[cell + 3]!
    if (excess > 1) for (let i = cell; i < cell + 4; i++) data[i]! /= excess
  }
  return { ...half, data }
}

/** A channel of the level that is half the size of the one that (x, y) is on. */
function fromCoarser(
  { width, height, data }: Level,
  x: number,
  y: number,
  channel: number
): number {
  const otherX = Math.min(Math.max((x >> 1) + (x & 1 ? 1 : -1), 0), width - 1)
  const otherY = Math.min(Math.max((y >> 1) + (y & 1 ? 1 : -1), 0), height - 1)
  const near = 4 * (y >> 1) * width + channel
  const far = 4 * otherY * width + channel
  const own = 4 * (x >> 1)
  const sum = 9 * data[near + own]! + 3 * data[near + 4 * otherX]! + 3 * data[far + own]!
  return (sum + data[far + 4 * otherX]!) / 16
}

function complete(level: Level): Level {
  const { width, height, data } = level
  if (width === 1 && height === 1) {
    return { ...level, data: data.map((value) => (data[3] ? value / data[3] : 128)) }
  }
  const coarser = complete(
    halve(level, (at, sums, cell) => {
      for (let i = 0; i < 4; i++) sums[cell + i]! += data[4 * at + i]!
    })
  )
  for (let at = 0; at < width * height; at++) {
    const unknown = 1 - data[4 * at + 3]!
    for (let i = 0; unknown > 0 && i < 3; i++) {
      data[4 * at + i]! += unknown * fromCoarser(coarser, at % width, Math.floor(at / width), i)
    }
  }
  return level
}

/** Paints over the holes (255) with a smooth wash of the colours around them. */
export function fillHoles(picture: RgbPixels, holes: Plane): RgbPixels {
  const { width, height } = picture
  const wash = complete(
    halve(picture, (at, sums, cell) => {
      if (holes.data[at]) return
      for (let i = 0; i < 3; i++) sums[cell + i]! += picture.data[3 * at + i]!
      sums[cell + 3]! += 1
    })
  )
  const data = new Uint8Array(picture.data)
  for (let at = 0; at < width * height; at++) {
    const share = holes.data[at]! / 255
    for (let i = 0; share > 0 && i < 3; i++) {
      const washed = fromCoarser(wash, at % width, Math.floor(at / width), i)
      data[3 * at + i]! += (washed - data[3 * at + i]!) * share + 0.5
    }
  }
  return { width, height, data }
}
