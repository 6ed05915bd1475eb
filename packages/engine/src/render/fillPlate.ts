import type { Address, Easel } from './kernels'
import type { Plate } from './recipe'

export interface PlateOrder {
  plate: Plate
  pixels: Address
  /** The matrix that turns RGB pixels into video; absent if they are a packed 4:2:0 frame. */
  matrix?: Address
}

/** Which of `length` samples shows at `index`, on a line of mirrored copies. */
function mirrored(index: number, length: number): number {
  const turn = ((index % (2 * length)) + 2 * length) % (2 * length)
  return turn < length ? turn : 2 * length - 1 - turn
}

function mirrorEdges(
  samples: Uint8Array | Uint16Array,
  first: number,
  stride: number,
  [width, height, border]: [number, number, number]
): void {
  for (let out = 1; out <= border; out++) {
    const [left, right] = [mirrored(-out, width), mirrored(width - 1 + out, width)]
    for (let row = first; row < first + height * stride; row += stride) {
      samples[row - out] = samples[row + left]!
      samples[row + width - 1 + out] = samples[row + right]!
    }
  }
  const rowStart = (y: number): number => first - border + y * stride
  for (let out = 1; out <= border; out++) {
    for (const y of [-out, height - 1 + out]) {
      const from = rowStart(mirrored(y, height))
      samples.copyWithin(rowStart(y), from, from + width + 2 * border)
    }
  }
}

function unpackFrame(bytes: Uint8Array, plate: Plate, pixels: Address): void {
  const { width, height } = plate
  for (let y = 0; y < height; y++) {
    bytes.copyWithin(
      plate.luma + y * plate.lumaStride,
      pixels + y * width,
      pixels + (y + 1) * width
    )
  }
  const quarter = (width * height) / 4
  let from = pixels + width * height
  for (let y = 0; y < height / 2; y++) {
    const row = plate.chroma + y * plate.chromaStride
    for (let at = row; at < row + width; at += 2, from++) {
      bytes[at] = bytes[from]!
      bytes[at + 1] = bytes[from + quarter]!
    }
  }
}

export function fillPlate({ kernels, buffer }: Easel, { plate, pixels, matrix }: PlateOrder): void {
  const { width, height, border, luma, lumaStride, chroma, chromaStride, halved } = plate
  const bytes = new Uint8Array(buffer)
  if (matrix) {
    kernels.rgbToPlate(
      pixels,
      width,
      height,
      matrix,
      luma,
      lumaStride,
      chroma,
      chromaStride,
      halved
    )
  } else unpackFrame(bytes, plate, pixels)
  mirrorEdges(bytes, luma, lumaStride, [width, height, border])
  const scale = halved ? 0.5 : 1
  mirrorEdges(new Uint16Array(buffer), chroma / 2, chromaStride / 2, [
    Math.floor(width * scale),
    Math.floor(height * scale),
    border * scale
  ])
}
