import { CELL, nearestWhole, storeBytes } from './cells'

/** Shares are in 32768ths. */
const WHOLE: f32 = 32767

/** A mask's shares along one edge of a cell, for 8 luma samples or 4 chroma pairs. */
function edge(node: usize, gain: v128, across: v128): v128 {
  const whole = nearestWhole(f32x4.mul(v128.load64_zero(node), gain))
  const shares = i16x8.narrow_i32x4_s(whole, whole)
  const left = v128.shuffle<i16>(shares, shares, 0, 0, 0, 0, 0, 0, 0, 0)
  const right = v128.shuffle<i16>(shares, shares, 1, 1, 1, 1, 1, 1, 1, 1)
  return i16x8.add(left, i16x8.q15mulr_sat_s(i16x8.sub(right, left), across))
}

/**
 * Moves one plane of a canvas toward the same plane of `other`, by `gain` times a mask of nodes.
 * When `other` is 0 it moves toward `level`.
 */
export function blend(
  plane: usize,
  other: usize,
  level: i32,
  mask: usize,
  gain: f32,
  columns: i32,
  rows: i32,
  chroma: bool
): void {
  const across = chroma
    ? i16x8(2048, 2048, 10240, 10240, 18432, 18432, 26624, 26624)
    : i16x8(0, 4096, 8192, 12288, 16384, 20480, 24576, 28672)
  const rowsShift = chroma ? 2 : 3
  const stride = columns * CELL
  const gains = f32x4.splat(gain * WHOLE)
  const plain = i16x8.splat(<i16>level)
  for (let row = 0; row < rows - 1; row++) {
    let column = 0
    do {
      const upper = mask + (row * columns + column) * 4
      const top = edge(upper, gains, across)
      const step = i16x8.shr_s(i16x8.sub(edge(upper + columns * 4, gains, across), top), rowsShift)
      let share = top
      let at = (row << rowsShift) * stride + column * CELL
      const end = at + (stride << rowsShift)
      do {
        const from = v128.load8x8_u(plane + at)
        const toward = other ? v128.load8x8_u(other + at) : plain
        const change = i16x8.q15mulr_sat_s(i16x8.sub(toward, from), share)
        storeBytes(plane + at, i16x8.add(from, change))
        share = i16x8.add(share, step)
        at += stride
      } while (at !== end)
    } while (++column !== columns - 1)
  }
}
