// Places in the picture are in 16384ths of a pixel, and weights along each axis in 128ths.
const FRACTION = 14
/** Neighbouring triangles overlap by this much of themselves, so that rounding leaves no crack. */
const OVERLAP = 1e-6

function mix(from: i32, to: i32, share: i32): i32 {
  return (from << 7) + (to - from) * share
}

/** Red, green and blue between four pixels, in 16384ths of a level. */
function colourAt(at: usize, width: i32, across: i32, down: i32): v128 {
  const upper = v128.load8x8_u(at)
  const drop = i16x8.sub(v128.load8x8_u(at + 3 * width), upper)
  const left = i16x8.add(i16x8.shl(upper, 7), i16x8.mul(drop, i16x8.splat(<i16>down)))
  const right = v128.shuffle<i16>(left, left, 3, 4, 5, 6, 7, 0, 1, 2)
  const sides = v128.shuffle<i16>(left, right, 0, 8, 1, 9, 2, 10, 3, 11)
  return i32x4.dot_i16x8_s(sides, i32x4.splat((across << 16) | (128 - across)))
}

function drawPixel(to: usize, colours: usize, opacity: usize, width: i32, u: i32, v: i32): void {
  const at = (v >> FRACTION) * width + (u >> FRACTION)
  const upper = <i32>load<u16>(opacity + at)
  const lower = <i32>load<u16>(opacity + at + width)
  if (!(upper | lower)) return
  const across = (u >> 7) & 127
  const down = (v >> 7) & 127
  let colour = colourAt(colours + 3 * at, width, across, down)
  if ((upper & lower) !== 0xffff) {
    const above = mix(upper & 255, upper >> 8, across)
    const cover = mix(above, mix(lower & 255, lower >> 8, across), down) / (255 * 64)
    const under = i32x4.shl(i32x4.extend_low_i16x8_u(v128.load8x8_u(to)), FRACTION)
    colour = i32x4.add(
      under,
      i32x4.shr_s(i32x4.mul(i32x4.sub(colour, under), i32x4.splat(cover)), 8)
    )
  }
  const doubled = i32x4.shr_s(colour, FRACTION - 1)
  const words = i16x8.avgr_u(i16x8.narrow_i32x4_s(doubled, doubled), i16x8.splat(0))
  const bytes = i32x4.extract_lane(i8x16.narrow_i16x8_u(words, words), 0)
  store<u16>(to, bytes)
  store<u8>(to, bytes >> 16, 2)
}

function xOf(points: usize, corner: usize): f64 {
  return load<f32>(points + 8 * load<u32>(corner))
}

function yOf(points: usize, corner: usize): f64 {
  return load<f32>(points + 8 * load<u32>(corner), 4)
}

/** The first x at which `start + x * step` is not negative, and the last. */
function firstInside(start: f64, step: f64): f64 {
  if (step === 0) return start + OVERLAP >= 0 ? -Infinity : Infinity
  return step > 0 ? -(start + OVERLAP) / step : -Infinity
}

function lastInside(start: f64, step: f64): f64 {
  return 0 > step ? -(start + OVERLAP) / step : Infinity
}

function fixed(pixels: f64): i32 {
  return <i32>nearest(pixels * <f64>(1 << FRACTION))
}

function drawTriangle(
  canvas: usize,
  colours: usize,
  opacity: usize,
  width: i32,
  height: i32,
  rest: usize,
  placed: usize,
  corners: usize
): void {
  const x0 = xOf(placed, corners)
  const y0 = yOf(placed, corners)
  const bx = xOf(placed, corners + 4) - x0
  const by = yOf(placed, corners + 4) - y0
  const cx = xOf(placed, corners + 8) - x0
  const cy = yOf(placed, corners + 8) - y0
  const area = bx * cy - cx * by
  // The inside of a sharp bend folds over itself, and is hidden.
  if (!(area > 0)) return
  const u0 = xOf(rest, corners)
  const v0 = yOf(rest, corners)
  const bu = xOf(rest, corners + 4) - u0
  const bv = yOf(rest, corners + 4) - v0
  const cu = xOf(rest, corners + 8) - u0
  const cv = yOf(rest, corners + 8) - v0
  const stepB = cy / area
  const stepC = -by / area
  const stepU = fixed(stepB * bu + stepC * cu)
  const stepV = fixed(stepB * bv + stepC * cv)
  const mostU = ((width - 1) << FRACTION) - 1
  const mostV = ((height - 1) << FRACTION) - 1
  const bottom = min<f64>(height - 1, y0 + max(0.0, max(by, cy)))
  for (let y = max(0.0, ceil(y0 + min(0.0, min(by, cy)))); y <= bottom; y++) {
    // The second and third corners' shares of the row's first pixel.
    const ofB = -x0 * stepB - ((y - y0) * cx) / area
    const ofC = -x0 * stepC + ((y - y0) * bx) / area
    const first = max(firstInside(ofB, stepB), firstInside(ofC, stepC))
    const last = min(lastInside(ofB, stepB), lastInside(ofC, stepC))
    const left = ceil(max(max(first, firstInside(1 - ofB - ofC, -stepB - stepC)), 0))
    const right = floor(min(min(last, lastInside(1 - ofB - ofC, -stepB - stepC)), <f64>(width - 1)))
    if (left > right) continue
    let u = fixed(u0 + (ofB + left * stepB) * bu + (ofC + left * stepC) * cu)
    let v = fixed(v0 + (ofB + left * stepB) * bv + (ofC + left * stepC) * cv)
    let to = canvas + 3 * (<i32>y * width + <i32>left)
    const end = to + 3 * <i32>(right - left + 1)
    do {
      drawPixel(to, colours, opacity, width, min(max(u, 0), mostU), min(max(v, 0), mostV))
      u += stepU
      v += stepV
      to += 3
    } while (to !== end)
  }
}

/**
 * Draws triangles of an RGB picture, through its opacity, over a canvas of its size. Each is three
 * indexes into `rest` and `placed`, which hold each vertex's x and y on the picture and the canvas.
 */
export function drawMesh(
  canvas: usize,
  colours: usize,
  opacity: usize,
  width: i32,
  height: i32,
  rest: usize,
  placed: usize,
  triangles: usize,
  count: i32
): void {
  for (let index = 0; index < count; index++) {
    drawTriangle(canvas, colours, opacity, width, height, rest, placed, triangles + 12 * index)
  }
}
