import type { Region, Size } from '@photovideo/domain'
import type { Plane } from './pixels'

/** The indexes of each connected group of pixels that pass a test. */
export function findBlobs({ width, height }: Size, belongs: (at: number) => boolean): Int32Array[] {
  const count = width * height
  const seen = new Uint8Array(count)
  const queue = new Int32Array(count)
  const blobs: Int32Array[] = []
  let end = 0
  const visit = (at: number): void => {
    if (seen[at]) return
    seen[at] = 1
    if (belongs(at)) queue[end++] = at
  }
  for (let seed = 0; seed < count; seed++) {
    const start = end
    visit(seed)
    for (let next = start; next < end; next++) {
      const at = queue[next]!
      if (at % width > 0) visit(at - 1)
      if (at % width < width - 1) visit(at + 1)
      if (at >= width) visit(at - width)
      if (at < count - width) visit(at + width)
    }
    if (end > start) blobs.push(queue.subarray(start, end))
  }
  return blobs
}

/** The largest connected part of a mask, which may be empty. */
export function largestBlob(mask: Plane): Int32Array {
  const blobs = findBlobs(mask, (at) => mask.data[at]! > 127)
  return blobs.reduce((a, b) => (b.length > a.length ? b : a), new Int32Array())
}

/** The box around some pixels, in fractions of the picture. */
export function boundsOf(pixels: Int32Array, { width, height }: Size): Region {
  let [left, top, right, bottom] = [width, height, 0, 0]
  for (const at of pixels) {
    const x = at % width
    const y = (at - x) / width
    left = Math.min(left, x)
    right = Math.max(right, x + 1)
    top = Math.min(top, y)
    bottom = Math.max(bottom, y + 1)
  }
  return { left: left / width, top: top / height, right: right / width, bottom: bottom / height }
}
