import { storeBytes } from './cells'

/** The side of the squares that are compared, as in `src/upscale/findMotion.ts`. */
const WINDOW = 12

/** The mean of each four pixels. It writes a little past the end. */
export function halvePlane(from: usize, width: i32, height: i32, to: usize): void {
  const half = width >> 1
  for (let y = 0; y < height >> 1; y++) {
    for (let x = 0; x < half; x += 8) {
      const at = from + 2 * (y * width + x)
      const sums = i16x8.add(
        i16x8.extadd_pairwise_i8x16_u(v128.load(at)),
        i16x8.extadd_pairwise_i8x16_u(v128.load(at + width))
      )
      storeBytes(to + y * half + x, i16x8.shr_u(i16x8.add(sums, i16x8.splat(2)), 2))
    }
  }
}

/** Sixteen pixels from (x, y) on; beyond an edge, the edge's. */
function pixelsFrom(plane: usize, width: i32, height: i32, x: i32, y: i32): v128 {
  const start = min(max(x, 0), width - 1)
  const pixels = v128.load(plane + min(max(y, 0), height - 1) * width + start)
  if (x >= 0 && width >= x + WINDOW) return pixels
  const lanes = i8x16.add(
    i8x16(0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15),
    i8x16.splat(<i8>min(max(x, -16), 0))
  )
  const last = i8x16.splat(<i8>min(width - 1 - start, 15))
  return i8x16.swizzle(pixels, i8x16.min_s(i8x16.max_s(lanes, i8x16.splat(0)), last))
}

/** How unlike the two ends of this travel are, for the window whose corner it passes halfway. */
export function mismatch(
  before: usize,
  after: usize,
  width: i32,
  height: i32,
  left: i32,
  top: i32,
  dx: i32,
  dy: i32
): i32 {
  const x = left - (dx >> 1)
  let y = top - (dy >> 1)
  const end = y + WINDOW
  let sums = i16x8.splat(0)
  do {
    const a = pixelsFrom(before, width, height, x, y)
    const b = pixelsFrom(after, width, height, x + dx, y + dy)
    const gaps = v128.or(i8x16.sub_sat_u(a, b), i8x16.sub_sat_u(b, a))
    sums = i16x8.add(sums, i16x8.extadd_pairwise_i8x16_u(gaps))
  } while (++y !== end)
  const fours = i32x4.extadd_pairwise_i16x8_u(sums)
  return i32x4.extract_lane(fours, 0) + i32x4.extract_lane(fours, 1) + i32x4.extract_lane(fours, 2)
}
