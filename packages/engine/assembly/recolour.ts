import { storeBytes } from './cells'

// A video has few colours for its pixels, so each is worked out once and then remembered. A colour
// is packed as Y, U and V in ten bits each, which leaves room to sum four of them.

/** Nodes along each edge of the cube, as in `src/recolour/colourCube.ts`. */
const SIDE = 33
/** The memo's steps, as in `src/recolour/makeRecolour.ts`. Powers of two would crowd the cache. */
const V_STEP = 272
const U_STEP = 261 * V_STEP
const BLACK: f32 = 16
const WHITE: f32 = 235

function placeInCube(toRgb: usize, channel: i32, y: i32, u: i32, v: i32): f32 {
  const row = toRgb + channel * 16
  const fromChroma = load<f32>(row, 4) * <f32>(u - 128) + load<f32>(row, 8) * <f32>(v - 128)
  const value = load<f32>(row) * <f32>(y - 128) + fromChroma + load<f32>(row, 12)
  return min<f32>(max<f32>((value - BLACK) / (WHITE - BLACK), 0), 0.99999) * <f32>(SIDE - 1)
}

function weighed(node: usize, weight: f32): v128 {
  return f32x4.mul(v128.load(node), f32x4.splat(weight))
}

/** From the four nodes of the tetrahedron that it is in, so that greys depend on greys alone. */
function workOut(cube: usize, toRgb: usize, y: i32, u: i32, v: i32): u32 {
  const red = placeInCube(toRgb, 0, y, u, v)
  const green = placeInCube(toRgb, 1, y, u, v)
  const blue = placeInCube(toRgb, 2, y, u, v)
  const r = red - floor(red)
  const g = green - floor(green)
  const b = blue - floor(blue)
  const most = max(r, max(g, b))
  const least = min(r, min(g, b))
  const middle = r + g + b - most - least
  const first = cube + 16 * (<i32>red + SIDE * (<i32>green + SIDE * <i32>blue))
  const last = first + 16 * (1 + SIDE + SIDE * SIDE)
  const mostStep = r === most ? 1 : g === most ? SIDE : SIDE * SIDE
  const second = first + 16 * mostStep
  const leastStep = b === least ? SIDE * SIDE : g === least ? SIDE : 1
  const third = last - 16 * leastStep
  const sum = f32x4.add(
    f32x4.add(weighed(first, 1 - most), weighed(second, most - middle)),
    f32x4.add(weighed(third, middle - least), weighed(last, least))
  )
  const whole = i32x4.trunc_sat_f32x4_s(f32x4.nearest(sum))
  const chroma = i32x4.extract_lane(whole, 1) | (i32x4.extract_lane(whole, 2) << 10)
  return i32x4.extract_lane(whole, 0) | (chroma << 10)
}

function wordsAt(bytes: usize): v128 {
  return i32x4.extend_low_i16x8_u(v128.load8x8_u(bytes))
}

/** Writes the changed colour of each pixel of a row, four at a time. No colour packs as 0. */
function lookUpRow(
  ys: usize,
  us: usize,
  vs: usize,
  width: i32,
  to: usize,
  memo: usize,
  cube: usize,
  toRgb: usize
): void {
  let x = 0
  do {
    const byU = i32x4.mul(wordsAt(us + x), i32x4.splat(U_STEP))
    const byV = i32x4.mul(wordsAt(vs + x), i32x4.splat(V_STEP))
    const entries = i32x4.shl(i32x4.add(i32x4.add(byU, byV), wordsAt(ys + x)), 2)
    let colours = v128.load32_zero(memo + i32x4.extract_lane(entries, 0))
    colours = v128.load32_lane(memo + i32x4.extract_lane(entries, 1), colours, 1)
    colours = v128.load32_lane(memo + i32x4.extract_lane(entries, 2), colours, 2)
    colours = v128.load32_lane(memo + i32x4.extract_lane(entries, 3), colours, 3)
    v128.store(to + 4 * x, colours)
    x += 4
  } while (width > x)
  // A loop of its own, so that the one above has no branch and keeps its values in registers.
  for (x = 0; x < width; x++) {
    while (width > x && i32x4.all_true(v128.load(to + 4 * x))) x += 4
    if (x >= width || load<u32>(to + 4 * x)) continue
    const y = <i32>load<u8>(ys + x)
    const u = <i32>load<u8>(us + x)
    const v = <i32>load<u8>(vs + x)
    const entry = memo + 4 * (y + v * V_STEP + u * U_STEP)
    if (!load<u32>(entry)) store<u32>(entry, workOut(cube, toRgb, y, u, v))
    store<u32>(to + 4 * x, load<u32>(entry))
  }
}

function storeWidened(to: usize, middle: v128, slope: v128): void {
  const sides = i8x16.narrow_i16x8_u(i16x8.sub(middle, slope), i16x8.add(middle, slope))
  v128.store(to, i8x16.swizzle(sides, i8x16(0, 8, 1, 9, 2, 10, 3, 11, 4, 12, 5, 13, 6, 14, 7, 15)))
}

function slopeBetween(before: usize, after: usize): v128 {
  const rise = i16x8.sub(v128.load8x8_u(after), v128.load8x8_u(before))
  return i16x8.shr_s(i16x8.add(rise, i16x8.splat(4)), 3)
}

/**
 * One row of chroma as two at full size. Each sample's four pixels follow its slope and have it
 * for their mean, so a colour that is not changed is not blurred. It spoils a third row.
 */
function widenRow(plane: usize, width: i32, height: i32, y: i32, to: usize, stride: i32): void {
  const row = plane + y * width
  const above = y > 0 ? row - width : row
  const below = y < height - 1 ? row + width : row
  const padded = to + 2 * stride + 1
  memory.copy(padded, row, width)
  store<u8>(padded - 1, load<u8>(row))
  store<u8>(padded + width, load<u8>(row + width - 1))
  for (let x = 0; x < width; x += 8) {
    const middle = v128.load8x8_u(row + x)
    const across = slopeBetween(padded + x - 1, padded + x + 1)
    const down = slopeBetween(above + x, below + x)
    storeWidened(to + 2 * x, i16x8.sub(middle, down), across)
    storeWidened(to + 2 * x + stride, i16x8.add(middle, down), across)
  }
}

/** Shares are in 256ths. */
function shaded(values: v128, toward: i32, shares: v128): v128 {
  const change = i16x8.q15mulr_sat_s(
    i16x8.sub(i16x8.splat(<i16>toward), values),
    i16x8.shl(shares, 7)
  )
  return i16x8.add(values, change)
}

function lumaOf(colours: usize): v128 {
  const low = i32x4.splat(255)
  return i16x8.narrow_i32x4_s(
    v128.and(v128.load(colours), low),
    v128.and(v128.load(colours, 16), low)
  )
}

/** The means of four squares of four pixels: their Us, then their Vs. */
function chromaOf(upper: usize, lower: usize): v128 {
  const left = i32x4.add(v128.load(upper), v128.load(lower))
  const right = i32x4.add(v128.load(upper, 16), v128.load(lower, 16))
  const sums = i32x4.add(
    v128.shuffle<i32>(left, right, 0, 2, 4, 6),
    v128.shuffle<i32>(left, right, 1, 3, 5, 7)
  )
  const both = i16x8.narrow_i32x4_s(i32x4.shr_u(i32x4.shl(sums, 12), 22), i32x4.shr_u(sums, 20))
  return i16x8.shr_u(i16x8.add(both, i16x8.splat(2)), 2)
}

/**
 * Changes a packed 4:2:0 frame by a cube of RGB colours, whose nodes are Y, U and V in four floats.
 * `shade`, unless 0, has a byte for each chroma sample: how far it goes toward the luma `corner`.
 * `spare` needs twelve rows of `width + 16`, and `memo` starts as zeros.
 */
export function recolourFrame(
  from: usize,
  to: usize,
  width: i32,
  height: i32,
  cube: usize,
  toRgb: usize,
  memo: usize,
  shade: usize,
  corner: i32,
  spare: usize
): void {
  const area = width * height
  const half = width >> 1
  const stride = width + 16
  const us = spare
  const vs = us + 2 * stride
  const upper = vs + 2 * stride
  const lower = upper + 4 * stride
  for (let y = 0; y < height >> 1; y++) {
    const row = 2 * y * width
    widenRow(from + area, half, height >> 1, y, us, stride)
    widenRow(from + area + (area >> 2), half, height >> 1, y, vs, stride)
    for (let line = 0; line < 2; line++) {
      const at = line * stride
      lookUpRow(
        from + row + line * width,
        us + at,
        vs + at,
        width,
        upper + 4 * at,
        memo,
        cube,
        toRgb
      )
    }
    // Rows are finished in spare memory, since vectors run past their ends.
    let x = 0
    do {
      const shares = shade ? v128.load8x8_u(shade + y * half + (x >> 1)) : i16x8.splat(0)
      const ofLuma = v128.shuffle<i16>(shares, shares, 0, 0, 1, 1, 2, 2, 3, 3)
      storeBytes(us + x, shaded(lumaOf(upper + 4 * x), corner, ofLuma))
      storeBytes(us + stride + x, shaded(lumaOf(lower + 4 * x), corner, ofLuma))
      const ofChroma = v128.shuffle<i64>(shares, shares, 0, 0)
      const chroma = shaded(chromaOf(upper + 4 * x, lower + 4 * x), 128, ofChroma)
      const bytes = i8x16.narrow_i16x8_u(chroma, chroma)
      v128.store32_lane(vs + (x >> 1), bytes, 0)
      v128.store32_lane(vs + stride + (x >> 1), bytes, 1)
      x += 8
    } while (width > x)
    memory.copy(to + row, us, width)
    memory.copy(to + row + width, us + stride, width)
    memory.copy(to + area + y * half, vs, half)
    memory.copy(to + area + (area >> 2) + y * half, vs + stride, half)
  }
}
