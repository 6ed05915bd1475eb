// A frame is cut into square cells. Motion and masks are known at their corners (the nodes) and
// blended across them. A canvas is a plane of luma and one of chroma pairs, with rows of one length.

export const CELL = 8

export function plusTimes(base: v128, count: v128, step: v128): v128 {
  return f32x4.add(base, f32x4.mul(count, step))
}

/** Adding 1.5 × 2^23 leaves the nearest whole number in a float's low bits. */
export function nearestWhole(values: v128): v128 {
  const magic = f32x4.splat(12582912)
  return i32x4.sub(f32x4.add(values, magic), magic)
}

export function storeBytes(to: usize, values: v128): void {
  v128.store64_lane(to, i8x16.narrow_i16x8_u(values, values), 0)
}
