import type { RgbPixels } from '../planes/pixels'

export interface Point {
  x: number
  y: number
}

/** A square of a picture, in pixels, turned clockwise about its centre. */
export interface Square extends Point {
  side: number
  angle: number
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y)
}

export function midpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }
}

/** The picture's point at (u, v), each from 0 to 1 across the square. */
export function fromSquare({ x, y, side, angle }: Square, u: number, v: number): Point {
  const [across, down] = [(u - 0.5) * side, (v - 0.5) * side]
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  return { x: x + across * cos - down * sin, y: y + across * sin + down * cos }
}

/** The square that the landmark model was trained on: hips in the middle, head at the top. */
export function squareAroundBody(hips: Point, aboveHead: Point): Square {
  const angle = Math.atan2(aboveHead.x - hips.x, hips.y - aboveHead.y)
  return { x: hips.x, y: hips.y, side: 2.5 * distance(hips, aboveHead), angle }
}

/** A square as `cells` by `cells` RGB values from `black` to 1; black beyond the picture. */
export function sampleSquare(
  { width, height, data }: RgbPixels,
  square: Square,
  cells: number,
  black: number
): Float32Array<ArrayBuffer> {
  const values = new Float32Array(cells * cells * 3).fill(black)
  // Four samples a cell, so that a large picture does not alias.
  const samples = 2 * cells
  const scale = (1 - black) / (4 * 255)
  const origin = fromSquare(square, 0.5 / samples, 0.5 / samples)
  const cos = (Math.cos(square.angle) * square.side) / samples
  const sin = (Math.sin(square.angle) * square.side) / samples
  for (let row = 0; row < samples; row++) {
    for (let column = 0; column < samples; column++) {
      const x = Math.floor(origin.x + column * cos - row * sin)
      const y = Math.floor(origin.y + column * sin + row * cos)
      if (x < 0 || y < 0 || x >= width || y >= height) continue
      const from = 3 * (y * width + x)
      const to = 3 * ((row >> 1) * cells + (column >> 1))
      values[to]! += data[from]! * scale
      values[to + 1]! += data[from + 1]! * scale
      values[to + 2]! += data[from + 2]! * scale
    }
  }
  return values
}
