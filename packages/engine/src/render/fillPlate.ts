import type { Address, Easel } from './kernels'
import type { Plate } from './recipe'

export interface PlateOrder {
  plate: Plate
  pixels: Address
  /** Room for the plate unstacked: three bytes for each sample, and three rows more. */
  work: Address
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

/** Where a plate's planes lie, at one byte for each value, before they are stacked. */
function flatPlanes({ plate, work }: PlateOrder): { luma: Address; chroma: Address } {
  const { stride, height, border } = plate
  const scale = plate.halved ? 0.5 : 1
  return {
    luma: work + (border + 1) * stride + border,
    chroma: work + (height + 2 * border + 1) * stride + border * scale * 2 * (stride * scale + 1)
  }
}

function unpackFrame(bytes: Uint8Array, order: PlateOrder): void {
  const { width, height, stride } = order.plate
  const { luma, chroma } = flatPlanes(order)
  let from = order.pixels
  for (let y = 0; y < height; y++, from += width)
    bytes.copyWithin(luma + y * stride, from, from + width)
  const quarter = (width * height) / 4
  for (let row = chroma; row < chroma + (height / 2) * stride; row += stride) {
    for (let at = row; at < row + width; at += 2, from++) {
      bytes[at] = bytes[from]!
      bytes[at + 1] = bytes[from + quarter]!
    }
  }
}

export function fillPlate({ kernels, buffer }: Easel, order: PlateOrder): void {
  const { plate, pixels, matrix } = order
  const { width, height, border, stride, halved } = plate
  const { luma, chroma } = flatPlanes(order)
  const bytes = new Uint8Array(buffer)
  const scale = halved ? 0.5 : 1
  const pairsInRow = stride * scale
  if (matrix) {
    kernels.rgbToPlate(pixels, width, height, matrix, luma, stride, chroma, pairsInRow * 2, halved)
  } else unpackFrame(bytes, order)

  mirrorEdges(bytes, luma, stride, [width, height, border])
  const lumaLead = border * (stride + 1)
  const count = stride * (height + 2 * border)
  kernels.stackRows(luma - lumaLead, stride, count, plate.luma - lumaLead * 4, false)

  const halvedSize = [Math.floor(width * scale), Math.floor(height * scale)] as const
  mirrorEdges(new Uint16Array(buffer), chroma / 2, pairsInRow, [...halvedSize, border * scale])
  const lead = border * scale * (pairsInRow + 1)
  kernels.stackRows(
    chroma - lead * 2,
    pairsInRow * 2,
    count * scale ** 2,
    plate.chroma - lead * 4,
    true
  )
}
