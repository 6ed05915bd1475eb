import { CELL, between, edgeOfCell, lanesAcross, rowDown, storeBytes } from './cells'

// Positions are in 64ths of a sample, and are rounded to the 16ths that the filters have.
const SUB = 6
const ROUNDING = 2
/** The furthest that a cell's corners may lie from its first: what 16-bit lanes can blend. */
const SPAN = 16000

/** Clears the high byte of each lane that a swizzle fills. */
function byteIndex(index: v128): v128 {
  return v128.or(index, i16x8.splat(<i16>0x8000))
}

function phaseOf(position: v128): v128 {
  return v128.and(i16x8.shr_u(position, 2), i16x8.splat(15))
}

// Catmull-Rom weights in 64ths, for each phase. The first and last taps are negative.
function firstTap(phase: v128): v128 {
  return i8x16.swizzle(i8x16(0, 2, 3, 4, 4, 5, 5, 4, 4, 3, 3, 2, 2, 1, 0, 0), phase)
}

function thirdTap(phase: v128): v128 {
  return i8x16.swizzle(i8x16(0, 2, 5, 10, 16, 20, 25, 30, 36, 42, 47, 52, 54, 59, 61, 62), phase)
}

function lastTap(phase: v128): v128 {
  return i8x16.swizzle(i8x16(0, 0, 0, 1, 2, 2, 3, 3, 4, 4, 5, 5, 4, 4, 3, 2), phase)
}

function secondTap(first: v128, third: v128, last: v128): v128 {
  return i16x8.add(i16x8.sub(i16x8.splat(64), third), i16x8.add(first, last))
}

function tap(at: usize, index: v128, weight: v128): v128 {
  return i16x8.mul(i8x16.swizzle(v128.load(at), index), weight)
}

function cubicRow(at: usize, index: v128, w0: v128, w1: v128, w2: v128, w3: v128): v128 {
  return i16x8.sub(
    i16x8.add(tap(at, index, w1), tap(at + 1, index, w2)),
    i16x8.add(tap(at - 1, index, w0), tap(at + 2, index, w3))
  )
}

function weigh(row: v128, weight: v128): v128 {
  return i16x8.q15mulr_sat_s(row, i16x8.shl(weight, 8))
}

function cubic(at: usize, stride: usize, columns: v128, xs: v128, ys: v128): v128 {
  const index = byteIndex(columns)
  const across = byteIndex(phaseOf(xs))
  const x0 = firstTap(across)
  const x2 = thirdTap(across)
  const x3 = lastTap(across)
  const x1 = secondTap(x0, x2, x3)
  const down = byteIndex(phaseOf(ys))
  const y0 = firstTap(down)
  const y2 = thirdTap(down)
  const y3 = lastTap(down)
  let sum = i16x8.splat(16)
  sum = i16x8.add(sum, weigh(cubicRow(at, index, x0, x1, x2, x3), secondTap(y0, y2, y3)))
  sum = i16x8.sub(sum, weigh(cubicRow(at - stride, index, x0, x1, x2, x3), y0))
  sum = i16x8.add(sum, weigh(cubicRow(at + stride, index, x0, x1, x2, x3), y2))
  sum = i16x8.sub(sum, weigh(cubicRow(at + 2 * stride, index, x0, x1, x2, x3), y3))
  return i16x8.shr_s(sum, 5)
}

function linearPairs(at: usize, stride: usize, columns: v128, xs: v128, ys: v128): v128 {
  const index = byteIndex(i16x8.add(i16x8.shl(columns, 1), i16x8(0, 1, 0, 1, 0, 1, 0, 1)))
  const right = phaseOf(xs)
  const left = i16x8.sub(i16x8.splat(16), right)
  const upper = i16x8.add(tap(at, index, left), tap(at + 2, index, right))
  const lower = i16x8.add(tap(at + stride, index, left), tap(at + stride + 2, index, right))
  const value = between(upper, lower, i16x8.shl(phaseOf(ys), 11))
  return i16x8.shr_u(i16x8.add(value, i16x8.splat(8)), 4)
}

/**
 * Eight samples. Vectors cannot gather, but neighbours nearly always read from the same 16 bytes
 * of the same rows, which a swizzle can deal out. Lanes that do not are served by another round.
 */
function sampleRow(origin: usize, stride: i32, xs: v128, ys: v128, chroma: bool): v128 {
  const columns = i16x8.shr_s(xs, SUB)
  const rows = i16x8.shr_s(ys, SUB)
  let samples = i16x8.splat(0)
  let pending = 0xff
  do {
    const leader = i16x8.splat(<i16>(ctz(pending) * 0x202 + 0x100))
    const column = i8x16.swizzle(columns, leader)
    const row = i8x16.swizzle(rows, leader)
    const offsets = i16x8.sub(columns, column)
    const inWindow = i16x8.eq(i16x8.shr_u(offsets, chroma ? 3 : 4), i16x8.splat(0))
    const served = v128.and(inWindow, i16x8.eq(rows, row))
    const at =
      origin +
      <i32>i16x8.extract_lane_s(row, 0) * stride +
      <i32>i16x8.extract_lane_s(column, 0) * (chroma ? 2 : 1)
    const found = chroma
      ? linearPairs(at, stride, offsets, xs, ys)
      : cubic(at, stride, offsets, xs, ys)
    samples = v128.bitselect(found, samples, served)
    pending &= ~i16x8.bitmask(served)
  } while (pending)
  return samples
}

/** `halved` planes have a sample for each two of luma, lying between them. */
function nodeAt(node: usize, halved: i32): i32 {
  return ((load<i32>(node) - (halved << (SUB - 1))) >> halved) + ROUNDING
}

function edgeFrom(node: usize, whole: i32, halved: i32, across: v128): v128 {
  const left = nodeAt(node, halved) - (whole << SUB)
  const right = nodeAt(node + 4, halved) - (whole << SUB)
  return edgeOfCell(max(-SPAN, min(left, SPAN)), max(-SPAN, min(right, SPAN)), across)
}

function warp(
  source: usize,
  sourceStride: i32,
  target: usize,
  nodesX: usize,
  nodesY: usize,
  columns: i32,
  rows: i32,
  halved: i32,
  chroma: bool
): void {
  const across = lanesAcross(chroma)
  const cellRows = chroma ? CELL / 2 : CELL
  const stride = columns * CELL
  for (let row = 0; row < rows - 1; row++) {
    for (let column = 0; column < columns - 1; column++) {
      const upper = (row * columns + column) * 4
      const lower = upper + columns * 4
      const wholeX = nodeAt(nodesX + upper, halved) >> SUB
      const wholeY = nodeAt(nodesY + upper, halved) >> SUB
      const topX = edgeFrom(nodesX + upper, wholeX, halved, across)
      const topY = edgeFrom(nodesY + upper, wholeY, halved, across)
      const bottomX = edgeFrom(nodesX + lower, wholeX, halved, across)
      const bottomY = edgeFrom(nodesY + lower, wholeY, halved, across)
      const origin = source + wholeY * sourceStride + wholeX * (chroma ? 2 : 1)
      const corner = target + row * cellRows * stride + column * CELL
      for (let line = 0; line < cellRows; line++) {
        const down = rowDown(line, chroma)
        const xs = between(topX, bottomX, down)
        const ys = between(topY, bottomY, down)
        storeBytes(corner + line * stride, sampleRow(origin, sourceStride, xs, ys, chroma))
      }
    }
  }
}

export function warpLuma(
  source: usize,
  stride: i32,
  target: usize,
  nodesX: usize,
  nodesY: usize,
  columns: i32,
  rows: i32
): void {
  warp(source, stride, target, nodesX, nodesY, columns, rows, 0, false)
}

export function warpChroma(
  source: usize,
  stride: i32,
  target: usize,
  nodesX: usize,
  nodesY: usize,
  columns: i32,
  rows: i32,
  halved: i32
): void {
  warp(source, stride, target, nodesX, nodesY, columns, rows, halved, true)
}
