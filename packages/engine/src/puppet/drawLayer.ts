import { distance, type Point } from '../people/square'
import type { RgbPixels } from '../planes/pixels'
import { smoothStep } from '../render/numbers'
import type { Layer } from './cutParts'
import { placePoint, type PartPose } from './retarget'
import type { Chain } from './skeleton'

interface Vertex extends Point {
  /** Its share of the second bone's turn. */
  bent: number
}

/** A layer on a net of triangles. */
export interface Mesh extends Layer {
  chain: Chain
  vertices: Vertex[]
  triangles: [number, number, number][]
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
  data.forEach((alpha, at) => {
    if (alpha)
      covered[Math.floor(at / width / cell) * columns + Math.floor((at % width) / cell)] = 1
  })
  const overhang = layer.part === 'body' ? Math.ceil((OVERHANG * bone) / cell) : 0
  const shareAt = bendShare(chain, layer.part)
  const mesh: Mesh = { ...layer, chain, vertices: [], triangles: [] }
  const indexes = new Map<string, number>()
  const vertex = (column: number, row: number): number => {
    const key = `${column},${row}`
    const point = { x: column * cell, y: row * cell }
    if (!indexes.has(key))
      indexes.set(key, mesh.vertices.push({ ...point, bent: shareAt(point) }) - 1)
    return indexes.get(key)!
  }
  for (let row = -overhang; row < rows + overhang; row++) {
    for (let column = -overhang; column < columns + overhang; column++) {
      const nearest =
        Math.min(Math.max(row, 0), rows - 1) * columns + Math.min(Math.max(column, 0), columns - 1)
      if (!covered[nearest]) continue
      const [right, below] = [vertex(column + 1, row), vertex(column, row + 1)]
      mesh.triangles.push(
        [vertex(column, row), right, below],
        [right, vertex(column + 1, row + 1), below]
      )
    }
  }
  return mesh
}

function drawTriangle(
  canvas: RgbPixels,
  { pixels, alpha }: Layer,
  from: Point[],
  to: Point[]
): void {
  const [a, b, c] = to as [Point, Point, Point]
  const [origin, second, third] = from as [Point, Point, Point]
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y)
  // The inside of a sharp bend folds over itself, and is hidden.
  if (area <= 0) return
  const { width, height } = pixels
  const [colours, opacity, target] = [pixels.data, alpha.data, canvas.data]
  const left = Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x)))
  const right = Math.min(canvas.width - 1, Math.max(a.x, b.x, c.x))
  const bottom = Math.min(canvas.height - 1, Math.max(a.y, b.y, c.y))
  const [stepB, stepC] = [(c.y - a.y) / area, (a.y - b.y) / area]
  for (let y = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y))); y <= bottom; y++) {
    let ofB = (left - a.x) * stepB - ((y - a.y) * (c.x - a.x)) / area
    let ofC = (left - a.x) * stepC + ((y - a.y) * (b.x - a.x)) / area
    for (let x = left; x <= right; x++, ofB += stepB, ofC += stepC) {
      if (ofB < -1e-6 || ofC < -1e-6 || ofB + ofC > 1 + 1e-6) continue
      const u = Math.min(
        Math.max(origin.x + ofB * (second.x - origin.x) + ofC * (third.x - origin.x), 0),
        width - 1.001
      )
      const v = Math.min(
        Math.max(origin.y + ofB * (second.y - origin.y) + ofC * (third.y - origin.y), 0),
        height - 1.001
      )
      const at = (v | 0) * width + (u | 0)
      const across = u - (u | 0)
      const down = v - (v | 0)
      const both = across * down
      const own = 1 - across - down + both
      const beside = across - both
      const under = down - both
      const share =
        (opacity[at]! * own +
          opacity[at + 1]! * beside +
          opacity[at + width]! * under +
          opacity[at + width + 1]! * both) /
        255
      if (share === 0) continue
      for (let i = 3 * at, out = 3 * (y * canvas.width + x); i < 3 * at + 3; i++, out++) {
        const colour =
          colours[i]! * own +
          colours[i + 3]! * beside +
          colours[i + 3 * width]! * under +
          colours[i + 3 * width + 3]! * both
        target[out]! += (colour - target[out]!) * share + 0.5
      }
    }
  }
}

export function drawLayer(canvas: RgbPixels, mesh: Mesh, pose: PartPose): void {
  const placed = mesh.vertices.map((vertex) => placePoint(mesh.chain, pose, vertex, vertex.bent))
  for (const corners of mesh.triangles) {
    drawTriangle(
      canvas,
      mesh,
      corners.map((index) => mesh.vertices[index]!),
      corners.map((index) => placed[index]!)
    )
  }
}
