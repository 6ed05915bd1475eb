// A frame is cut into square cells. Motion and masks are known at their corners (the nodes) and
// blended across them. A cell's row is one vector: 8 luma samples, or 4 pairs of chroma samples.

export const CELL = 8
const ONE = 32768

/** How far across its cell each lane of a row lies, in 32768ths. */
export function lanesAcross(chroma: bool): v128 {
  return chroma
    ? i16x8(2048, 2048, 10240, 10240, 18432, 18432, 26624, 26624)
    : i16x8(0, 4096, 8192, 12288, 16384, 20480, 24576, 28672)
}

/** How far down its cell a row lies. A chroma row lies between two luma rows. */
export function rowDown(row: i32, chroma: bool): v128 {
  return i16x8.splat(<i16>(chroma ? (row * ONE) / 4 + ONE / 16 : (row * ONE) / CELL))
}

export function between(from: v128, to: v128, share: v128): v128 {
  return i16x8.add(from, i16x8.q15mulr_sat_s(i16x8.sub(to, from), share))
}

export function edgeOfCell(left: i32, right: i32, across: v128): v128 {
  return between(i16x8.splat(<i16>left), i16x8.splat(<i16>right), across)
}

export function storeBytes(to: usize, values: v128): void {
  v128.store64_lane(to, i8x16.narrow_i16x8_u(values, values), 0)
}
