import { storeBytes } from './cells'

/** A weight of up to ±4 times a sample about its middle, in 32nds. */
function term(samples: v128, weight: v128): v128 {
  return i16x8.q15mulr_sat_s(i16x8.shl(i16x8.sub(samples, i16x8.splat(128)), 7), weight)
}

function chromaTerms(at: usize, uWeight: v128, vWeight: v128, offset: v128): v128 {
  const pairs = v128.load(at)
  const fromU = term(v128.and(pairs, i16x8.splat(255)), uWeight)
  return i16x8.add(i16x8.add(fromU, term(i16x8.shr_u(pairs, 8), vWeight)), offset)
}

function lumaOfPairs(luma: usize, stride: i32): v128 {
  const means = i8x16.avgr_u(v128.load(luma), v128.load(luma + stride))
  return i16x8.shr_u(i16x8.extadd_pairwise_i8x16_u(means), 1)
}

// The vignette of the plane that is being written. Shares are in 32768ths.
let shape: usize, amount: f32, level: f32

/**
 * The next plane goes toward `toLevel`, by `byAmount` times a table of shares: one for each chroma
 * sample, in rows as long as the frame's. A table at 0 is no vignette.
 */
export function setVignette(table: usize, byAmount: f32, toLevel: f32): void {
  shape = table
  amount = byAmount
  level = toLevel
}

function shaded(values: v128, target: v128, shares: v128): v128 {
  return i16x8.add(values, i16x8.q15mulr_sat_s(i16x8.sub(target, values), shares))
}

function firstHalf(values: v128): v128 {
  return v128.shuffle<i16>(values, values, 0, 0, 1, 1, 2, 2, 3, 3)
}

function secondHalf(values: v128): v128 {
  return v128.shuffle<i16>(values, values, 4, 4, 5, 5, 6, 6, 7, 7)
}

/**
 * Writes one plane (0 to 2) of a packed 4:2:0 frame from a canvas, as a weighted sum of Y, U and V
 * about 128, plus `middle`. It writes a little past each row's end, so planes go in order.
 */
export function developPlane(
  luma: usize,
  chroma: usize,
  stride: i32,
  to: usize,
  width: i32,
  height: i32,
  plane: i32,
  ofY: f32,
  ofU: f32,
  ofV: f32,
  middle: f32
): void {
  const yWeight = i16x8.splat(<i16>nearest<f32>(ofY * 8192))
  const uWeight = i16x8.splat(<i16>nearest<f32>(ofU * 8192))
  const vWeight = i16x8.splat(<i16>nearest<f32>(ofV * 8192))
  const offset = i16x8.splat(<i16>nearest<f32>(middle * 32 + 16))
  const table = shape
  const gain = i16x8.splat(<i16>(amount * 32767))
  const target = i16x8.splat(<i16>nearest<f32>(level * 32 + 16))
  const unchanged = !table && 0.001 > abs(middle - 128) + abs(ofY - 1) + abs(ofU) + abs(ofV)
  for (let y = 0; y < height; y++) {
    const row = to + y * width
    let x = 0
    if (plane) {
      do {
        const fromLuma = term(lumaOfPairs(luma + 2 * (y * stride + x), stride), yWeight)
        const fromChroma = chromaTerms(chroma + y * stride + 2 * x, uWeight, vWeight, offset)
        let values = i16x8.add(fromLuma, fromChroma)
        if (table) {
          const shares = i16x8.q15mulr_sat_s(v128.load(table + 2 * (y * width + x)), gain)
          values = shaded(values, target, shares)
        }
        storeBytes(row + x, i16x8.shr_s(values, 5))
        x += 8
      } while (width > x)
    } else if (unchanged) {
      do {
        v128.store(row + x, v128.load(luma + y * stride + x))
        x += 16
      } while (width > x)
    } else {
      do {
        const from = luma + y * stride + x
        const rest = chromaTerms(chroma + (y >> 1) * stride + x, uWeight, vWeight, offset)
        let left = i16x8.add(term(v128.load8x8_u(from), yWeight), firstHalf(rest))
        let right = i16x8.add(term(v128.load8x8_u(from, 8), yWeight), secondHalf(rest))
        if (table) {
          const shares = i16x8.q15mulr_sat_s(v128.load(table + (y >> 1) * width + x), gain)
          left = shaded(left, target, firstHalf(shares))
          right = shaded(right, target, secondHalf(shares))
        }
        v128.store(row + x, i8x16.narrow_i16x8_u(i16x8.shr_s(left, 5), i16x8.shr_s(right, 5)))
        x += 16
      } while (width > x)
    }
  }
}
