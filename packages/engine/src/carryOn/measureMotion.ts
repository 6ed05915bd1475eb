import { boxBlur } from '../planes/filters'
import type { Plane } from '../planes/pixels'
import type { Stride } from '../render/stride'

/** How the camera moved, in the units of a stride. */
export type Motion = Pick<Stride, 'travelX' | 'travelY' | 'widen'>

type Triple = [number, number, number]

/** From coarse to fine: a wide blur finds fast movement, and a narrow one refines it. */
const BLURS = [5, 1]
const ROUNDS = 4
/** Pixels that differ by more than about this many levels belong to something that moves itself. */
const TOLERANCE = 6
/** Frames with fewer matching pixels than this share lie either side of a cut. */
const LEAST_AGREEMENT = 0.45
/** Keeps a direction that the picture says nothing about, such as along stripes, at rest. */
const DAMPING = 1e-3

function sampleAt({ width, data }: Plane<Float32Array>, x: number, y: number): number {
  const at = (y | 0) * width + (x | 0)
  const right = x - (x | 0)
  const upper = data[at]! + (data[at + 1]! - data[at]!) * right
  const lower = data[at + width]! + (data[at + width + 1]! - data[at + width]!) * right
  return upper + (lower - upper) * (y - (y | 0))
}

function determinant([a, b, c]: Triple[]): number {
  const minor = (i: 0 | 1 | 2, j: 0 | 1 | 2): number => b![i] * c![j] - b![j] * c![i]
  return a![0] * minor(1, 2) - a![1] * minor(0, 2) + a![2] * minor(0, 1)
}

/** One Gauss-Newton step toward `after(p) = before(p + travel + widen × p)`, with p from the centre. */
function refine(
  before: Plane<Float32Array>,
  after: Plane<Float32Array>,
  guess: Triple
): { motion: Triple; agreement: number } {
  const { width, height, data } = after
  const sums = new Float64Array(12)
  const slopes = new Float64Array(4)
  let [agreed, counted] = [0, 0]
  for (let y = 2; y < height - 2; y += 2) {
    for (let x = 2; x < width - 2; x += 2) {
      const [u, v] = [x + 0.5 - width / 2, y + 0.5 - height / 2]
      const fromX = x + guess[0] * width + guess[2] * u
      const fromY = y + guess[1] * height + guess[2] * v
      if (!(fromX >= 0 && fromY >= 0 && fromX < width - 1 && fromY < height - 1)) continue
      const at = y * width + x
      const across = (data[at + 1]! - data[at - 1]!) / 2
      const down = (data[at + width]! - data[at - width]!) / 2
      const error = data[at]! - sampleAt(before, fromX, fromY)
      const weight = 1 / (1 + (error / TOLERANCE) ** 2)
      slopes.set([across * width, down * height, across * u + down * v, error])
      for (let term = 0; term < 12; term++)
        sums[term]! += weight * slopes[term >> 2]! * slopes[term & 3]!
      agreed += weight
      counted++
    }
  }
  const damping = DAMPING * (sums[0]! + sums[5]!) + 1
  const rows = [0, 1, 2].map(
    (row) => [0, 1, 2].map((at) => sums[row * 4 + at]! + (at === row ? damping : 0)) as Triple
  )
  const step = (unknown: number): number =>
    determinant(rows.map((row, at) => row.with(unknown, sums[at * 4 + 3]!) as Triple)) /
    determinant(rows)
  return {
    motion: guess.map((value, unknown) => value + step(unknown)) as Triple,
    agreement: counted && agreed / counted
  }
}

/** The camera's movement between two small grey frames, or null if they do not show one scene. */
export function measureMotion(before: Plane, after: Plane): Motion | null {
  let fit = { motion: [0, 0, 0] as Triple, agreement: 0 }
  for (const radius of BLURS) {
    const blurred = [boxBlur(before, radius), boxBlur(after, radius)] as const
    for (let round = 0; round < ROUNDS; round++) fit = refine(...blurred, fit.motion)
  }
  const [travelX, travelY, widen] = fit.motion
  return fit.agreement >= LEAST_AGREEMENT ? { travelX, travelY, widen } : null
}
