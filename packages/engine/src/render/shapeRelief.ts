import type { Size } from '@photovideo/domain'
import { boxBlur, dilate, erode, resamplePlane, toBytes } from '../planes/filters'
import type { Plane } from '../planes/pixels'
import { RELIEF_MARGIN, RELIEF_RANGE } from './recipe'

/** Texels. Blurring, and blending across a cell, would each bend an outline that had no more room. */
const GROWTH = 2
/** The share of a map's diagonal by which its near things come grown. */
const GIVEN_GROWTH = 0.003
/** A bump's deviation, of 255, and its reach, as a share of the map's diagonal. */
const LARGEST_BUMP = 36
const BUMP_REACH = 0.035

/** A relief that is not yet in the heap. Its rows have their margins, and a spare one follows. */
export interface ReliefMaps extends Size {
  stride: number
  grown: Int16Array
  soft: Int16Array
}

function withMargins(plane: Plane<Uint8Array | Float32Array>, rowLength: number): Int16Array {
  const { width, height, data } = plane
  const values = new Int16Array(rowLength * (height + 1))
  for (let y = 0; y < height; y++) {
    const first = y * rowLength + RELIEF_MARGIN
    for (let x = 0; x < width; x++) values[first + x] = data[y * width + x]! * (RELIEF_RANGE / 255)
    values.fill(values[first]!, y * rowLength, first)
    values.fill(values[first + width - 1]!, first + width, (y + 1) * rowLength)
  }
  return values
}

/**
 * Irons out bumps and keeps steps (a guided filter). A bump is mostly the network's doubt, and
 * would bend the straight edges of whatever lies under it.
 */
function ironed(plane: Plane<Float32Array>, radius: number): Plane<Float32Array> {
  const { data } = plane
  const blurred = (values: Float32Array): Float32Array =>
    boxBlur({ ...plane, data: values }, radius).data
  const work = new Float32Array(data.length)
  for (let at = 0; at < data.length; at++) work[at] = data[at]! ** 2
  const [mean, squares] = [blurred(data), blurred(work)]
  for (let at = 0; at < data.length; at++) {
    const spread = (squares[at]! - mean[at]! ** 2) ** 2
    work[at] = spread / (spread + LARGEST_BUMP ** 4)
    mean[at]! *= 1 - work[at]!
  }
  const [kept, level] = [blurred(work), blurred(mean)]
  for (let at = 0; at < data.length; at++) work[at] = kept[at]! * data[at]! + level[at]!
  return { ...plane, data: work }
}

export function shapeRelief(depth: Plane, size: Size): ReliefMaps {
  const plane = toBytes(resamplePlane(depth, size))
  const rowLength = Math.ceil(size.width / 8) * 8 + 2 * RELIEF_MARGIN
  const diagonal = Math.hypot(size.width, size.height)
  const grown = ironed(boxBlur(dilate(plane, GROWTH), 1), Math.ceil(diagonal * BUMP_REACH))
  const soft = boxBlur(erode(plane, Math.round(diagonal * GIVEN_GROWTH) + 1), 2)
  return {
    ...size,
    stride: rowLength * 2,
    grown: withMargins(grown, rowLength),
    soft: withMargins(soft, rowLength)
  }
}
