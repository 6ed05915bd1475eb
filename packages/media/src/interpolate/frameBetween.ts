import type { Size } from '@photovideo/domain'
import type { GreyPlane, MotionField } from './findMotion'

/** Places are in 256ths of a pixel. */
const ONE = 256

/** The luma and the two colour planes of a yuv420p frame, as views of it. */
export function planesIn(frame: Uint8Array, { width, height }: Size): GreyPlane[] {
  const area = width * height
  const half = { width: width / 2, height: height / 2 }
  return [
    { width, height, data: frame.subarray(0, area) },
    { ...half, data: frame.subarray(area, area * 1.25) },
    { ...half, data: frame.subarray(area * 1.25) }
  ]
}

/** 256 times the value between pixels; beyond an edge, the edge's. */
function sample(data: Uint8Array, width: number, height: number, x: number, y: number): number {
  const mostX = (width - 1) * ONE - 1
  const mostY = (height - 1) * ONE - 1
  const placeX = x < 0 ? 0 : x > mostX ? mostX : x
  const placeY = y < 0 ? 0 : y > mostY ? mostY : y
  const at = (placeY >> 8) * width + (placeX >> 8)
  const across = placeX & 255
  const upper = (data[at]! << 8) + (data[at + 1]! - data[at]!) * across
  const lower = (data[at + width]! << 8) + (data[at + width + 1]! - data[at + width]!) * across
  return upper + (((lower - upper) * (placeY & 255)) >> 8)
}

/** Fills `out` with the travel along one row of pixels, eased from each cell's middle to the next. */
function travelAlong(
  field: MotionField,
  travel: Float32Array,
  y: number,
  shrink: number,
  out: Int32Array
): void {
  const cell = field.cell / shrink
  const down = Math.min(Math.max((y + 0.5) / cell - 0.5, 0), field.rows - 1)
  const upper = Math.floor(down) * field.columns
  const lower = Math.ceil(down) * field.columns
  const atColumn = (column: number): number => {
    const at = Math.min(Math.max(column, 0), field.columns - 1)
    return (
      ((travel[upper + at]! + (travel[lower + at]! - travel[upper + at]!) * (down % 1)) * ONE) /
      shrink
    )
  }
  for (let x = 0, column = 0; x < out.length; column++) {
    const from = atColumn(column - 1)
    const slope = (atColumn(column) - from) / cell
    const start = (column - 0.5) * cell - 0.5
    const end = Math.min(out.length, (column + 0.5) * cell)
    for (; x < end; x++) out[x] = from + slope * (x - start)
  }
}

function paintPlane(
  [before, after, target]: [GreyPlane, GreyPlane, GreyPlane],
  field: MotionField,
  shrink: number,
  progress: number
): void {
  const width = target.width | 0
  const height = target.height | 0
  const [a, b, out] = [before.data, after.data, target.data]
  const weight = Math.round(progress * ONE) | 0
  const [alongX, alongY] = [new Int32Array(width), new Int32Array(width)]
  for (let y = 0, at = 0; y < height; y++) {
    travelAlong(field, field.travelX, y, shrink, alongX)
    travelAlong(field, field.travelY, y, shrink, alongY)
    for (let x = 0; x < width; x++) {
      const fromX = (x << 8) - ((alongX[x]! * weight) >> 8)
      const fromY = (y << 8) - ((alongY[x]! * weight) >> 8)
      const early = sample(a, width, height, fromX, fromY)
      const late = sample(b, width, height, fromX + alongX[x]!, fromY + alongY[x]!)
      out[at++] = (early * (ONE - weight) + late * weight + 0x8000) >> 16
    }
  }
}

/** Moves both yuv420p frames along the motion to `progress`, from 0 to 1, and mixes them there. */
export function frameBetween(
  frames: { before: Uint8Array; after: Uint8Array; size: Size },
  field: MotionField,
  progress: number
): Uint8Array {
  const frame = new Uint8Array(frames.before.length)
  const [before, after] = [frames.before, frames.after].map((each) => planesIn(each, frames.size))
  for (const [index, target] of planesIn(frame, frames.size).entries()) {
    paintPlane([before![index]!, after![index]!, target], field, index === 0 ? 1 : 2, progress)
  }
  return frame
}
