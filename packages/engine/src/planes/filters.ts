import type { Size } from '@photovideo/domain'
import type { Plane } from './pixels'

type AnyPlane = Plane<Uint8Array | Float32Array>

/** Bilinear, with pixel centres aligned. Meant for enlarging. */
export function resamplePlane(source: AnyPlane, { width, height }: Size): Plane<Float32Array> {
  const taps = (length: number, from: number): { index: Int32Array; share: Float32Array } => {
    const at = (i: number): number =>
      Math.min(Math.max(((i + 0.5) * from) / length - 0.5, 0), from - 1)
    return {
      index: Int32Array.from({ length }, (_, i) => Math.floor(at(i))),
      share: Float32Array.from({ length }, (_, i) => at(i) % 1)
    }
  }
  const columns = taps(width, source.width)
  const rows = taps(height, source.height)
  const data = new Float32Array(width * height)
  const line = new Float32Array(source.width + 1)
  for (let y = 0; y < height; y++) {
    const upper = rows.index[y]! * source.width
    const lower = Math.min(rows.index[y]! + 1, source.height - 1) * source.width
    const down = rows.share[y]!
    for (let x = 0; x < source.width; x++) {
      line[x] = source.data[upper + x]! * (1 - down) + source.data[lower + x]! * down
    }
    for (let x = 0; x < width; x++) {
      const left = line[columns.index[x]!]!
      data[y * width + x] = left + (line[columns.index[x]! + 1]! - left) * columns.share[x]!
    }
  }
  return { width, height, data }
}

/** Rounds and clamps to 0..255. */
export function toBytes({ width, height, data }: AnyPlane): Plane {
  return { width, height, data: new Uint8Array(new Uint8ClampedArray(data).buffer) }
}

export function invertPlane({ width, height, data }: Plane): Plane {
  const inverted = new Uint8Array(data.length)
  for (let i = 0; i < data.length; i++) inverted[i] = 255 - data[i]!
  return { width, height, data: inverted }
}

/** Each pixel becomes the largest within a box. The reach doubles with each sweep. */
export function dilate(plane: Plane, radiusX: number, radiusY = radiusX): Plane {
  const { width, height } = plane
  let data = new Uint8Array(plane.data)
  let spare = new Uint8Array(data.length)
  const sweep = (stepX: number, stepY: number): void => {
    for (let y = 0; y < height; y++) {
      const row = y * width
      const above = Math.max(y - stepY, 0) * width
      const below = Math.min(y + stepY, height - 1) * width
      for (let x = 0; x < width; x++) {
        const before = data[above + Math.max(x - stepX, 0)]!
        const after = data[below + Math.min(x + stepX, width - 1)]!
        spare[row + x] = Math.max(data[row + x]!, before, after)
      }
    }
    ;[data, spare] = [spare, data]
  }
  for (let done = 0; done < radiusX; done = 2 * done + 1)
    sweep(Math.min(done + 1, radiusX - done), 0)
  for (let done = 0; done < radiusY; done = 2 * done + 1)
    sweep(0, Math.min(done + 1, radiusY - done))
  return { width, height, data }
}

/** Each pixel becomes the smallest within a box. */
export function erode(plane: Plane, radiusX: number, radiusY = radiusX): Plane {
  return invertPlane(dilate(invertPlane(plane), radiusX, radiusY))
}

/** The mean within a square, in time that does not grow with the radius. */
export function boxBlur({ width, height, data }: AnyPlane, radius: number): Plane<Float32Array> {
  const blurred = new Float32Array(data.length)
  const columnSums = new Float64Array(width)
  const addRow = (y: number, sign: number): void => {
    if (y < 0 || y >= height) return
    for (let x = 0; x < width; x++) columnSums[x]! += sign * data[y * width + x]!
  }
  const span = (at: number, length: number): number =>
    Math.min(at + radius, length - 1) - Math.max(at - radius, 0) + 1
  for (let y = 0; y < radius; y++) addRow(y, 1)
  for (let y = 0; y < height; y++) {
    addRow(y + radius, 1)
    addRow(y - radius - 1, -1)
    const rows = span(y, height)
    let sum = 0
    for (let x = 0; x < Math.min(radius, width); x++) sum += columnSums[x]!
    for (let x = 0; x < width; x++) {
      if (x + radius < width) sum += columnSums[x + radius]!
      if (x > radius) sum -= columnSums[x - radius - 1]!
      blurred[y * width + x] = sum / (rows * span(x, width))
    }
  }
  return { width, height, data: blurred }
}
