import { distance, type Point } from '../people/square'
import { smoothStep } from '../render/numbers'
import type { Layer } from './cutParts'
import type { Chain } from './skeleton'

/** A layer on a net of triangles. */
export interface Mesh extends Layer {
  chain: Chain
  /** Each vertex's x and y in the picture. */
  rest: Float32Array
  /** Each vertex's share of the second bone's turn. */
  bent: Float32Array
  /** Three vertices' indexes for each triangle. */
  corners: Int32Array
}

const CELLS_PER_BONE = 8
/** The net runs this far past the picture, in first bones, so that a cut-off figure shows no cut. */
const OVERHANG = 0.6

/** Rises across the middle joint, along the line that halves the bones' directions. */
function bendShare([root, middle, tip]: Chain, part: Layer['part']): (point: Point) => number {
  const [first, second] = [distance(root, middle) || 1, distance(middle, tip) || 1]
  const across = (middle.x - root.x) / first + (tip.x - middle.x) / second
  const down = (middle.y - root.y) / first + (tip.y - middle.y) / second
  const length = Math.hypot(across, down) || 1
  // A head must not be sheared, so the neck takes all of its bend.
  const [start, span] = part === 'body' ? [0, 0.55 * second] : [-0.2 * first, 0.4 * first]
  return ({ x, y }) =>
    smoothStep((((x - middle.x) * across + (y - middle.y) * down) / length - start) / span)
}

export function meshOf(layer: Layer, chain: Chain): Mesh {
  const { width, height, data } = layer.alpha
  const bone = distance(chain[0], chain[1])
  const cell = Math.max(
    4,
    Math.round(Math.min(bone, 1.2 * distance(chain[1], chain[2])) / CELLS_PER_BONE)
  )
  const [columns, rows] = [Math.ceil(width / cell), Math.ceil(height / cell)]
  const covered = new Uint8Array(columns * rows)
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor(y / cell) * columns
    for (let x = 0; x < width; x++) if (data[at++]) covered[row + Math.floor(x / cell)] = 1
  }
  const overhang = layer.part === 'body' ? Math.ceil((OVERHANG * bone) / cell) : 0
  const vertices: Point[] = []
  const corners: number[] = []
  const indexes = new Map<string, number>()
  const vertex = (column: number, row: number): number => {
    const key = `${column},${row}`
    if (!indexes.has(key)) indexes.set(key, vertices.push({ x: column * cell, y: row * cell }) - 1)
    return indexes.get(key)!
  }
  for (let row = -overhang; row < rows + overhang; row++) {
    for (let column = -overhang; column < columns + overhang; column++) {
      const nearest =
        Math.min(Math.max(row, 0), rows - 1) * columns + Math.min(Math.max(column, 0), columns - 1)
      if (!covered[nearest]) continue
      const [right, below] = [vertex(column + 1, row), vertex(column, row + 1)]
      corners.push(vertex(column, row), right, below, right, vertex(column + 1, row + 1), below)
    }
  }
  return {
    ...layer,
    chain,
    rest: Float32Array.from(vertices.flatMap(({ x, y }) => [x, y])),
    bent: Float32Array.from(vertices, bendShare(chain, layer.part)),
    corners: Int32Array.from(corners)
  }
}
