import { CELL } from './cells'
import { GROUP_BYTES, WEIGHTS_AFTER, samplePlaces } from './sample'

// Nodes are in 64ths of a luma sample. Blending them across a cell, in 16ths of it each way, adds
// 8 bits. Positions are then rounded to the 16 phases that the weights are tabled for.
const FRACTION = 14
const HALF_A_PHASE = 1 << (FRACTION - 5)

/** One coordinate along an edge of a cell, at the given 16ths of it. */
function edge(left: usize, right: usize, across: v128): v128 {
  const start = v128.load32_splat(left)
  return i32x4.add(
    i32x4.shl(start, 4),
    i32x4.mul(i32x4.sub(v128.load32_splat(right), start), across)
  )
}

function writePlaces(
  to: usize,
  xs: v128,
  ys: v128,
  plate: v128,
  stride: v128,
  weights: v128
): void {
  const index = i32x4.add(i32x4.mul(i32x4.shr_s(ys, FRACTION), stride), i32x4.shr_s(xs, FRACTION))
  v128.store(to, i32x4.add(plate, i32x4.shl(index, 2)))
  // A row of weights is 32 bytes, and the table has 16 of them for each phase of y.
  const phase = v128.or(
    v128.and(i32x4.shr_u(ys, FRACTION - 4 - 9), i32x4.splat(15 << 9)),
    v128.and(i32x4.shr_u(xs, FRACTION - 4 - 5), i32x4.splat(15 << 5))
  )
  v128.store(to, i32x4.add(weights, phase), WEIGHTS_AFTER)
}

function warpPlane(
  plate: usize,
  stride: i32,
  weights: usize,
  target: usize,
  nodesX: usize,
  nodesY: usize,
  places: usize,
  columns: i32,
  rows: i32,
  halved: i32,
  chroma: bool
): void {
  const cellRows = chroma ? CELL / 2 : CELL
  const groups = chroma ? 1 : 2
  const placesInRow = columns * groups * GROUP_BYTES
  const below = columns * 4
  // A halved plane has a sample for each two of luma, lying between them.
  const bias = i32x4.splat((HALF_A_PHASE << halved) - (halved << (FRACTION - 1)))
  for (let row = 0; row < rows - 1; row++) {
    let group = 0
    do {
      const column = group / groups
      const left = (row * columns + column) * 4
      const right = column < columns - 1 ? left + 4 : left
      const across = chroma
        ? i32x4(1, 5, 9, 13)
        : i32x4.add(i32x4(0, 2, 4, 6), i32x4.splat((group & 1) * 8))
      const topX = edge(nodesX + left, nodesX + right, across)
      const topY = edge(nodesY + left, nodesY + right, across)
      const dropX = i32x4.sub(edge(nodesX + left + below, nodesX + right + below, across), topX)
      const dropY = i32x4.sub(edge(nodesY + left + below, nodesY + right + below, across), topY)
      let xs = i32x4.add(i32x4.shl(topX, 4), chroma ? i32x4.add(bias, dropX) : bias)
      let ys = i32x4.add(i32x4.shl(topY, 4), chroma ? i32x4.add(bias, dropY) : bias)
      xs = i32x4.shr_s(xs, halved)
      ys = i32x4.shr_s(ys, halved)
      const stepX = i32x4.shl(dropX, (chroma ? 2 : 1) - halved)
      const stepY = i32x4.shl(dropY, (chroma ? 2 : 1) - halved)
      let to = places + group * GROUP_BYTES
      let line = 0
      do {
        writePlaces(
          to,
          xs,
          ys,
          i32x4.splat(<i32>plate),
          i32x4.splat(stride),
          i32x4.splat(<i32>weights)
        )
        xs = i32x4.add(xs, stepX)
        ys = i32x4.add(ys, stepY)
        to += placesInRow
      } while (++line !== cellRows)
    } while (++group !== columns * groups)
    const bytes = cellRows * columns * CELL
    samplePlaces(places, target + row * bytes, bytes, chroma)
  }
}

/**
 * Paints one plane of a canvas from one of a stacked plate, whose rows are `stride` samples.
 * `places` needs 8 bytes for each pixel of a row of cells.
 */
export function warp(
  plate: usize,
  stride: i32,
  weights: usize,
  target: usize,
  nodesX: usize,
  nodesY: usize,
  places: usize,
  columns: i32,
  rows: i32,
  chroma: bool,
  halved: i32
): void {
  // Two calls, so that each is compiled for its own kind of plane. Luma starts a sample early.
  if (chroma)
    warpPlane(plate, stride, weights, target, nodesX, nodesY, places, columns, rows, halved, true)
  else
    warpPlane(plate - 4, stride, weights, target, nodesX, nodesY, places, columns, rows, 0, false)
}
