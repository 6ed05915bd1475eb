// A relief is a depth map of 16-bit values. Rows are `stride` bytes, a multiple of 16, with a
// vector of margin at each side; one spare row lies above the first and one below the last.

function lowered(at: usize, drop: v128): v128 {
  return i16x8.sub(v128.load(at), drop)
}

function spreadAlongRow(from: usize, to: usize, stride: i32, step: i32, dropEach: i32): void {
  const drop = i16x8.splat(<i16>(dropEach * step))
  v128.store(to, v128.load(from))
  v128.store(to + stride - 16, v128.load(from + stride - 16))
  for (let at = 16; at < stride - 16; at += 16) {
    const beside = i16x8.max_s(v128.load(from + at - step * 2), v128.load(from + at + step * 2))
    v128.store(to + at, i16x8.max_s(v128.load(from + at), i16x8.sub(beside, drop)))
  }
}

function carryAlongRow(first: usize, vectors: i32, direction: i32, dropEach: i32): void {
  const drop = i16x8.splat(<i16>(dropEach * 8))
  let carried = v128.load(first)
  for (let at = first; vectors > 0; vectors--, at += direction) {
    carried = i16x8.max_s(v128.load(at), i16x8.sub(carried, drop))
    v128.store(at, carried)
  }
}

function spreadFromRow(from: usize, to: usize, stride: i32, straight: v128, slanted: v128): void {
  for (let at = 16; at < stride - 16; at += 16) {
    const beside = i16x8.max_s(lowered(from + at - 2, slanted), lowered(from + at + 2, slanted))
    const reached = i16x8.max_s(beside, lowered(from + at, straight))
    v128.store(to + at, i16x8.max_s(v128.load(to + at), reached))
  }
}

/**
 * Gives near things a skirt: nothing in `to` falls faster than the given drop for each texel.
 * `spare` needs room for one row.
 */
export function skirtRelief(
  from: usize,
  to: usize,
  spare: usize,
  stride: i32,
  height: i32,
  dropX: i32,
  dropY: i32
): void {
  const straight = i16x8.splat(<i16>dropY)
  const slanted = i16x8.splat(<i16>sqrt<f32>(<f32>(dropX * dropX + dropY * dropY)))
  for (let y = 0; y < height; y++) {
    const row = to + y * stride
    spreadAlongRow(from + y * stride, row, stride, 1, dropX)
    spreadAlongRow(row, spare, stride, 2, dropX)
    spreadAlongRow(spare, row, stride, 4, dropX)
    carryAlongRow(row, stride >> 4, 16, dropX)
    carryAlongRow(row + stride - 16, stride >> 4, -16, dropX)
    if (y > 0) spreadFromRow(row - stride, row, stride, straight, slanted)
  }
  for (let y = height - 2; y >= 0; y--) {
    spreadFromRow(to + (y + 1) * stride, to + y * stride, stride, straight, slanted)
  }
}

function smoothed(before: usize, at: usize, after: usize): v128 {
  return i16x8.avgr_u(i16x8.avgr_u(v128.load(before), v128.load(after)), v128.load(at))
}

/** Weights 1, 2, 1 each way, in place. `spare` is a second relief. */
export function blurRelief(relief: usize, spare: usize, stride: i32, height: i32): void {
  const bytes = stride * height
  for (let at = 0; at < bytes; at += 16) {
    v128.store(spare + at, smoothed(relief + at - 2, relief + at, relief + at + 2))
  }
  memory.copy(spare - stride, spare, stride)
  memory.copy(spare + bytes, spare + bytes - stride, stride)
  for (let at = 0; at < bytes; at += 16) {
    v128.store(relief + at, smoothed(spare + at - stride, spare + at, spare + at + stride))
  }
}
