import { LUMA_WEIGHTS, type ColourMatrix, type ColourRow } from '@photovideo/domain'

const [RED, GREEN, BLUE] = LUMA_WEIGHTS
const [LUMA_RANGE, CHROMA_RANGE] = [219, 224]
const TO_U = CHROMA_RANGE / (2 * (1 - BLUE))
const TO_V = CHROMA_RANGE / (2 * (1 - RED))

/** From RGB (0 to 1) to BT.709 limited-range Y, U and V (bytes). */
const RGB_TO_YUV: ColourMatrix = [
  [RED * LUMA_RANGE, GREEN * LUMA_RANGE, BLUE * LUMA_RANGE, 16],
  [-RED * TO_U, -GREEN * TO_U, (1 - BLUE) * TO_U, 128],
  [(1 - RED) * TO_V, -GREEN * TO_V, -BLUE * TO_V, 128]
]

/** The way back, from Y, U and V that are each measured from 128. */
const CENTRED_YUV_TO_RGB: ColourMatrix = [
  [1 / LUMA_RANGE, 0, 1 / TO_V, 112 / LUMA_RANGE],
  [1 / LUMA_RANGE, -BLUE / GREEN / TO_U, -RED / GREEN / TO_V, 112 / LUMA_RANGE],
  [1 / LUMA_RANGE, 1 / TO_U, 0, 112 / LUMA_RANGE]
]

export function compose(outer: ColourMatrix, inner: ColourMatrix): ColourMatrix {
  const row = ([a, b, c, offset]: ColourRow): ColourRow => {
    const column = (at: 0 | 1 | 2 | 3): number =>
      a * inner[0][at] + b * inner[1][at] + c * inner[2][at]
    return [column(0), column(1), column(2), column(3) + offset]
  }
  return [row(outer[0]), row(outer[1]), row(outer[2])]
}

/** From bytes of RGB to bytes of video. */
export const RGB_BYTES_TO_YUV = compose(RGB_TO_YUV, [
  [1 / 255, 0, 0, 0],
  [0, 1 / 255, 0, 0],
  [0, 0, 1 / 255, 0]
])

/** A matrix on RGB as the same change to video, taking Y, U and V measured from 128. */
export function onVideo(matrix: ColourMatrix): ColourMatrix {
  return compose(RGB_TO_YUV, compose(matrix, CENTRED_YUV_TO_RGB))
}
