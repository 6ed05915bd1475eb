import { CELL, between, edgeOfCell, lanesAcross, rowDown, storeBytes } from './cells'

function shareAt(node: usize, gain: f32): i32 {
  return min(<i32>(load<f32>(node) * gain * 32767), 32767)
}

/**
 * Moves one plane of a canvas toward the same plane of `other`, by `gain` times a mask of nodes.
 * When `other` is 0 it moves toward `colour`, which holds two neighbouring samples.
 */
export function blend(
  plane: usize,
  other: usize,
  colour: i32,
  mask: usize,
  gain: f32,
  columns: i32,
  rows: i32,
  chroma: bool
): void {
  const across = lanesAcross(chroma)
  const cellRows = chroma ? CELL / 2 : CELL
  const stride = columns * CELL
  const plain = i16x8.extend_low_i8x16_u(i16x8.splat(<i16>colour))
  for (let row = 0; row < rows - 1; row++) {
    for (let column = 0; column < columns - 1; column++) {
      const upper = mask + (row * columns + column) * 4
      const lower = upper + columns * 4
      const top = edgeOfCell(shareAt(upper, gain), shareAt(upper + 4, gain), across)
      const bottom = edgeOfCell(shareAt(lower, gain), shareAt(lower + 4, gain), across)
      let at = row * cellRows * stride + column * CELL
      for (let line = 0; line < cellRows; line++, at += stride) {
        const share = between(top, bottom, rowDown(line, chroma))
        const toward = other ? v128.load8x8_u(other + at) : plain
        storeBytes(plane + at, between(v128.load8x8_u(plane + at), toward, share))
      }
    }
  }
}
