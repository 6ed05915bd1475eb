// Vectors cannot gather, so a plate is stacked: each sample is stored with those above and below
// it, and one read of 16 bytes brings a pixel's whole 4×4 neighbourhood (for chroma, 8 bytes bring
// 2×2 of both channels). A pixel is then that, times a row of a table of weights for its phase.

/** A pixel's two entries in a list of places: its neighbourhood's address, then its weights'. */
export const WEIGHTS_AFTER = 16
/** Places come in groups of four pixels. */
export const GROUP_BYTES = 32

/** Writes 4 bytes for each of `count` samples, reading one row before and two after. */
export function stackRows(from: usize, stride: i32, count: i32, to: usize, chroma: bool): void {
  const end = to + count * 4
  do {
    const here = v128.load64_zero(from)
    const below = v128.load64_zero(from + stride)
    if (chroma) {
      v128.store(to, zipBytes(here, below))
      to += 16
    } else {
      const upper = zipBytes(v128.load64_zero(from - stride), here)
      const lower = zipBytes(below, v128.load64_zero(from + 2 * stride))
      v128.store(to, v128.shuffle<i16>(upper, lower, 0, 8, 1, 9, 2, 10, 3, 11))
      v128.store(to, v128.shuffle<i16>(upper, lower, 4, 12, 5, 13, 6, 14, 7, 15), 16)
      to += 32
    }
    from += 8
  } while (to < end)
}

function zipBytes(a: v128, b: v128): v128 {
  return v128.shuffle<i8>(a, b, 0, 16, 1, 17, 2, 18, 3, 19, 4, 20, 5, 21, 6, 22, 7, 23)
}

function addHalves(a: v128, b: v128): v128 {
  return i32x4.add(v128.shuffle<i32>(a, b, 0, 1, 4, 5), v128.shuffle<i32>(a, b, 2, 3, 6, 7))
}

function addZipped(a: v128, b: v128): v128 {
  return i32x4.add(v128.shuffle<i32>(a, b, 0, 4, 1, 5), v128.shuffle<i32>(a, b, 2, 6, 3, 7))
}

function lumaTerms(place: usize): v128 {
  const samples = load<u32>(place)
  const weights = load<u32>(place, WEIGHTS_AFTER)
  return i32x4.add(
    i32x4.dot_i16x8_s(v128.load8x8_u(samples), v128.load(weights)),
    i32x4.dot_i16x8_s(v128.load8x8_u(samples, 8), v128.load(weights, 16))
  )
}

function chromaTerms(place: usize): v128 {
  const weights = v128.load(load<u32>(place, WEIGHTS_AFTER))
  return i32x4.dot_i16x8_s(v128.load8x8_u(load<u32>(place)), weights)
}

/** V8 does every read before any sum, and runs out of registers, unless a write comes between. */
function twoLuma(places: usize, spare: usize): v128 {
  const sums = addZipped(lumaTerms(places), lumaTerms(places + 4))
  v128.store(spare, sums)
  return sums
}

function fourLuma(places: usize, spare: usize): v128 {
  return addHalves(twoLuma(places, spare), twoLuma(places + 8, spare))
}

function twoPairs(places: usize): v128 {
  return addHalves(chromaTerms(places), chromaTerms(places + 4))
}

/** Fills `bytes` of a canvas, and spoils the next 16. Weights are in 16384ths. */
export function samplePlaces(places: usize, to: usize, bytes: i32, chroma: bool): void {
  const end = to + bytes
  do {
    const first = chroma ? twoPairs(places) : fourLuma(places, end)
    const second = chroma ? twoPairs(places + 8) : fourLuma(places + GROUP_BYTES, end)
    const halves = i16x8.narrow_i32x4_s(i32x4.shr_s(first, 13), i32x4.shr_s(second, 13))
    const values = i16x8.shr_s(i16x8.add(halves, i16x8.splat(1)), 1)
    v128.store64_lane(to, i8x16.narrow_i16x8_u(values, values), 0)
    places += chroma ? GROUP_BYTES : 2 * GROUP_BYTES
    to += 8
  } while (to < end)
}
