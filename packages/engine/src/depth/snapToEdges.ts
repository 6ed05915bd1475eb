import type { Plane, RgbPixels } from '../planes/pixels'

export interface Snap {
  radius: number
  /** How many neighbours vote. */
  votes: number
  /** A neighbour this far away in colour (summed over the channels) counts about a third. */
  colourTolerance: number
  /** Where opposite sides of the disc differ by less than this, there is no edge to snap. */
  leastStep: number
  /** How much each pixel's vote counts; evenly when absent. */
  trust?: Float32Array
}

const BIN_SHIFT = 2
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5))

/**
 * Moves a plane's edges onto the picture's: each pixel near one takes the median of its
 * neighbours, weighted by how alike they are in colour. The neighbours lie on a sunflower spiral,
 * which covers a wide disc evenly with few of them.
 */
export function snapToEdges(plane: Plane, picture: RgbPixels, snap: Snap): Plane {
  const { width, height, data } = plane
  const { radius, votes, leastStep, trust } = snap
  const colours = picture.data
  const spiral = (axis: (angle: number) => number): Int32Array =>
    Int32Array.from({ length: votes }, (_, i) =>
      Math.round(radius * Math.sqrt(i / (votes - 1)) * axis(i * GOLDEN_ANGLE))
    )
  const [offsetsX, offsetsY] = [spiral(Math.cos), spiral(Math.sin)]
  const offsets = offsetsX.map((x, i) => offsetsY[i]! * width + x)
  const likeness = Float32Array.from(
    { length: 3 * 255 + 1 },
    (_, distance) => Math.exp(-distance / snap.colourTolerance) + 1e-5
  )
  const reach = Math.ceil(radius * 0.7)
  const histogram = new Float32Array(256 >> BIN_SHIFT)
  const snapped = new Uint8Array(data)

  for (let y = 0; y < height; y++) {
    const row = y * width
    const above = Math.max(y - reach, 0) * width
    const below = Math.min(y + reach, height - 1) * width
    for (let x = 0; x < width; x++) {
      const at = row + x
      const across =
        data[row + Math.min(x + reach, width - 1)]! - data[row + Math.max(x - reach, 0)]!
      if (Math.abs(across) + Math.abs(data[below + x]! - data[above + x]!) < leastStep) continue
      const inside = x >= radius && y >= radius && x < width - radius && y < height - radius
      const red = colours[3 * at]!
      const green = colours[3 * at + 1]!
      const blue = colours[3 * at + 2]!
      let total = 0
      let bin = histogram.length
      let lastBin = 0
      for (let i = 0; i < votes; i++) {
        const other = inside
          ? at + offsets[i]!
          : Math.min(Math.max(y + offsetsY[i]!, 0), height - 1) * width +
            Math.min(Math.max(x + offsetsX[i]!, 0), width - 1)
        const distance =
          Math.abs(colours[3 * other]! - red) +
          Math.abs(colours[3 * other + 1]! - green) +
          Math.abs(colours[3 * other + 2]! - blue)
        const weight = trust ? likeness[distance]! * trust[other]! : likeness[distance]!
        const vote = data[other]! >> BIN_SHIFT
        histogram[vote]! += weight
        if (vote < bin) bin = vote
        if (vote > lastBin) lastBin = vote
        total += weight
      }
      const firstBin = bin
      let remaining = total / 2
      while (bin < lastBin && remaining > histogram[bin]!) remaining -= histogram[bin++]!
      snapped[at] = Math.min(255, (bin + remaining / histogram[bin]!) * (1 << BIN_SHIFT))
      for (let used = firstBin; used <= lastBin; used++) histogram[used] = 0
    }
  }
  return { width, height, data: snapped }
}
