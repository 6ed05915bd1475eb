import { storeBytes } from './cells'

/** One row of a colour matrix on bytes, in 16384ths: the weights of red and green, then of blue. */
function weightsOf(matrix: usize, row: i32, blue: bool): v128 {
  const at = matrix + row * 16
  const first = (<i32>nearest<f32>(load<f32>(at + (blue ? 8 : 0)) * 16384)) & 0xffff
  return i32x4.splat(blue ? first : first | ((<i32>nearest<f32>(load<f32>(at + 4) * 16384)) << 16))
}

function offsetOf(matrix: usize, row: i32, shift: i32): v128 {
  return i32x4.splat(<i32>((load<f32>(matrix + row * 16 + 12) + 0.5) * <f32>(1 << shift)))
}

function redGreen(pixels: v128): v128 {
  return i8x16.swizzle(pixels, i8x16(0, -1, 1, -1, 3, -1, 4, -1, 6, -1, 7, -1, 9, -1, 10, -1))
}

function blues(pixels: v128): v128 {
  return i8x16.swizzle(pixels, i8x16(2, -1, -1, -1, 5, -1, -1, -1, 8, -1, -1, -1, 11, -1, -1, -1))
}

function weighed(pixels: v128, redGreenWeights: v128, blueWeight: v128): v128 {
  return i32x4.add(
    i32x4.dot_i16x8_s(redGreen(pixels), redGreenWeights),
    i32x4.dot_i16x8_s(blues(pixels), blueWeight)
  )
}

function lowBytes(values: v128): v128 {
  const words = i16x8.narrow_i32x4_s(values, values)
  return i8x16.narrow_i16x8_u(words, words)
}

function sumPairs(values: v128): v128 {
  return i32x4.add(values, v128.shuffle<i32>(values, values, 1, 0, 3, 2))
}

/**
 * RGB to a luma plane and a plane of chroma pairs, through a matrix of three rows of four floats.
 * It writes a little past each row's end.
 */
export function rgbToPlate(
  rgb: usize,
  width: i32,
  height: i32,
  matrix: usize,
  luma: usize,
  lumaStride: i32,
  chroma: usize,
  chromaStride: i32,
  halved: i32
): void {
  const yRedGreen = weightsOf(matrix, 0, false)
  const yBlue = weightsOf(matrix, 0, true)
  const yOffset = offsetOf(matrix, 0, 14)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += 4) {
      const sum = weighed(v128.load(rgb + (y * width + x) * 3), yRedGreen, yBlue)
      const values = i32x4.shr_s(i32x4.add(sum, yOffset), 14)
      v128.store32_lane(luma + y * lumaStride + x, lowBytes(values), 0)
    }
  }
  const uRedGreen = weightsOf(matrix, 1, false)
  const uBlue = weightsOf(matrix, 1, true)
  const vRedGreen = weightsOf(matrix, 2, false)
  const vBlue = weightsOf(matrix, 2, true)
  const shift = 14 + 2 * halved
  const offset = offsetOf(matrix, 1, shift)
  for (let y = 0; y < height >> halved; y++) {
    for (let x = 0; x < width; x += 4) {
      const at = rgb + ((y << halved) * width + x) * 3
      let u = weighed(v128.load(at), uRedGreen, uBlue)
      let v = weighed(v128.load(at), vRedGreen, vBlue)
      if (halved) {
        const below = v128.load(at + width * 3)
        u = sumPairs(i32x4.add(u, weighed(below, uRedGreen, uBlue)))
        v = sumPairs(i32x4.add(v, weighed(below, vRedGreen, vBlue)))
      }
      const pairs = v128.or(
        i32x4.shr_u(i32x4.add(u, offset), shift),
        i32x4.shl(i32x4.shr_u(i32x4.add(v, offset), shift), 16)
      )
      const kept = halved ? v128.shuffle<i32>(pairs, pairs, 0, 2, 0, 2) : pairs
      storeBytes(chroma + y * chromaStride + ((x * 2) >> halved), kept)
    }
  }
}
