import { nearestWhole, plusTimes } from './cells'

// Finds which point of the photo each node of the frame shows. Rows of nodes are a multiple of 4.

/** The relief's value for the nearest surface. */
const NEAREST: f32 = 255 * 64
const ROUNDS = 6

// The photo's point, in fractions of it, for node (column, row) and a surface's nearness n:
// x = farX + column * farStepX + n * (gapX + column * gapStepX), and likewise y with the row.
let farX: f32, farStepX: f32, gapX: f32, gapStepX: f32
let farY: f32, farStepY: f32, gapY: f32, gapStepY: f32

/** For each axis: where node 0 looks and how far the next is, at nearness 0 and at nearness 1. */
export function setSight(
  x0: f32,
  stepX0: f32,
  x1: f32,
  stepX1: f32,
  y0: f32,
  stepY0: f32,
  y1: f32,
  stepY1: f32
): void {
  farX = x0
  farStepX = stepX0
  gapX = x1 - x0
  gapStepX = stepX1 - stepX0
  farY = y0
  farStepY = stepY0
  gapY = y1 - y0
  gapStepY = stepY1 - stepY0
}

function photoX(column: i32, nearness: v128): v128 {
  const columns = f32x4.add(f32x4.splat(<f32>column), f32x4(0, 1, 2, 3))
  const far = plusTimes(f32x4.splat(farX), columns, f32x4.splat(farStepX))
  return plusTimes(far, nearness, plusTimes(f32x4.splat(gapX), columns, f32x4.splat(gapStepX)))
}

function photoY(row: i32, nearness: v128): v128 {
  const far = f32x4.splat(farY + <f32>row * farStepY)
  return plusTimes(far, nearness, f32x4.splat(gapY + <f32>row * gapStepY))
}

function scaled(fractions: v128, scale: f32, offset: f32, low: f32, high: f32): v128 {
  const position = plusTimes(f32x4.splat(offset), fractions, f32x4.splat(scale))
  return f32x4.pmin(f32x4.pmax(position, f32x4.splat(low)), f32x4.splat(high))
}

function pairsAt(base: usize, offsets: v128): v128 {
  let pairs = v128.load32_zero(base + i32x4.extract_lane(offsets, 0))
  pairs = v128.load32_lane(base + i32x4.extract_lane(offsets, 1), pairs, 1)
  pairs = v128.load32_lane(base + i32x4.extract_lane(offsets, 2), pairs, 2)
  return v128.load32_lane(base + i32x4.extract_lane(offsets, 3), pairs, 3)
}

function reliefAt(relief: usize, stride: i32, width: i32, height: i32, x: v128, y: v128): v128 {
  const across = nearestWhole(scaled(x, <f32>width * 256, -128, 0, <f32>(width - 1) * 256))
  const down = nearestWhole(scaled(y, <f32>height * 256, -128, 0, <f32>(height - 1) * 256))
  const offsets = i32x4.add(
    i32x4.mul(i32x4.shr_u(down, 8), i32x4.splat(stride)),
    i32x4.shl(i32x4.shr_u(across, 8), 1)
  )
  const right = v128.and(across, i32x4.splat(255))
  const weights = v128.or(i32x4.shl(right, 16), i32x4.sub(i32x4.splat(256), right))
  const upper = i32x4.dot_i16x8_s(pairsAt(relief, offsets), weights)
  const lower = i32x4.dot_i16x8_s(pairsAt(relief + stride, offsets), weights)
  const rise = i32x4.mul(i32x4.sub(lower, upper), v128.and(down, i32x4.splat(255)))
  const value = f32x4.convert_i32x4_s(i32x4.add(i32x4.shl(upper, 8), rise))
  return f32x4.mul(value, f32x4.splat(1 / (NEAREST * 65536)))
}

function stepRow(
  relief: usize,
  stride: i32,
  width: i32,
  height: i32,
  nodes: usize,
  columns: i32,
  row: i32,
  trust: f32
): void {
  let column = 0
  do {
    const at = nodes + (row * columns + column) * 4
    const guess = v128.load(at)
    const found = reliefAt(relief, stride, width, height, photoX(column, guess), photoY(row, guess))
    v128.store(at, plusTimes(guess, f32x4.sub(found, guess), f32x4.splat(trust)))
    column += 4
  } while (column !== columns)
}

/**
 * Walks each line of sight from near to far until it meets the relief. A full step lands on a
 * level surface at once; a half step lands on a skirt, where full ones would swing to and fro.
 */
export function solveNearness(
  relief: usize,
  stride: i32,
  width: i32,
  height: i32,
  nodes: usize,
  columns: i32,
  rows: i32
): void {
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column += 4) {
      v128.store(nodes + (row * columns + column) * 4, f32x4.splat(1))
    }
    for (let round = 0; round < ROUNDS; round++) {
      stepRow(relief, stride, width, height, nodes, columns, row, round & 1 ? 0.5 : 1)
    }
  }
}

/** Replaces each node's nearness with another relief's value at the point that the node shows. */
export function readRelief(
  relief: usize,
  stride: i32,
  width: i32,
  height: i32,
  nodes: usize,
  columns: i32,
  rows: i32
): void {
  for (let row = 0; row < rows; row++)
    stepRow(relief, stride, width, height, nodes, columns, row, 1)
}

/** Writes one coordinate of each node on a plate, in 64ths of a sample, from `low` to `high`. */
export function placeNodes(
  nearness: usize,
  to: usize,
  columns: i32,
  rows: i32,
  vertical: bool,
  scale: f32,
  offset: f32,
  low: f32,
  high: f32
): void {
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column += 4) {
      const at = (row * columns + column) * 4
      const near = v128.load(nearness + at)
      const point = vertical ? photoY(row, near) : photoX(column, near)
      v128.store(to + at, nearestWhole(scaled(point, scale * 64, offset * 64, low * 64, high * 64)))
    }
  }
}
