import { CHROMA_WEIGHTS_OFFSET } from './filterWeights'
import type { Address, Easel } from './kernels'
import {
  CELL,
  RELIEF_MARGIN,
  RELIEF_RANGE,
  type FrameOrder,
  type Grid,
  type Layer,
  type Relief
} from './recipe'

/**
 * A near thing's skirt is this many times narrower than the distance that it moves. So what it
 * uncovers is filled by a band of background stretched about twofold, not by a smear of one pixel.
 */
const SKIRT_STEEPNESS = 1.2
/** Skirts also spread across the movement, or the background would shear at a thing's ends. */
const SKIRT_ACROSS = 0.6
const STEEPEST_DROP = 2000
/** Samples that the filters read beyond a point, with room for halved chroma. */
const FILTER_REACH = 5

type Axis = { from: 'left' | 'top'; to: 'right' | 'bottom'; length: 'width' | 'height' }
export const ACROSS: Axis = { from: 'left', to: 'right', length: 'width' }
export const DOWN: Axis = { from: 'top', to: 'bottom', length: 'height' }

/** Where the first node looks, and how far the next is. Nodes sit on pixel centres. */
export function lineOfNodes(region: Layer['far'], axis: Axis, grid: Grid): [number, number] {
  const pixel = (region[axis.to] - region[axis.from]) / grid.size[axis.length]
  return [region[axis.from] + pixel / 2, pixel * CELL]
}

function skirtDrops({ far, near }: Layer, relief: Relief): [number, number] {
  const [x, y] = [ACROSS, DOWN].map(({ from, to, length }) => {
    const [start, end] = [near[from] - far[from], near[to] - far[to]]
    // The root mean square of a line from `start` to `end`.
    return Math.sqrt((start * start + start * end + end * end) / 3) * relief[length]
  }) as [number, number]
  const drop = (along: number, across: number): number =>
    Math.min(
      STEEPEST_DROP,
      (SKIRT_STEEPNESS * RELIEF_RANGE) / Math.hypot(along, across * SKIRT_ACROSS)
    )
  return [Math.round(drop(x, y)), Math.round(drop(y, x))]
}

function texels(rows: Address, relief: Relief): [Address, number, number, number] {
  return [rows + RELIEF_MARGIN * 2, relief.stride, relief.width, relief.height]
}

/** Paints a layer on canvas `index`, and leaves how near each node is in the mask of that index. */
export function paintLayer(easel: Easel, order: FrameOrder, layer: Layer, index: number): void {
  const { kernels, buffer } = easel
  const { grid, scratch } = order
  const { columns, rows } = grid
  const { plate, relief, far, near } = layer
  const nearness = scratch.nearness[index]!
  kernels.setSight(
    ...lineOfNodes(far, ACROSS, grid),
    ...lineOfNodes(near, ACROSS, grid),
    ...lineOfNodes(far, DOWN, grid),
    ...lineOfNodes(near, DOWN, grid)
  )
  if (relief) {
    const [skirted, spare] = scratch.reliefs
    const { stride, height } = relief
    kernels.skirtRelief(relief.grown, skirted, spare, stride, height, ...skirtDrops(layer, relief))
    kernels.blurRelief(skirted, spare, stride, height)
    kernels.solveNearness(...texels(skirted, relief), nearness, columns, rows)
  } else {
    // The view is the same at any nearness. For weather, the ground is taken to slope away.
    const values = new Float32Array(buffer, nearness, columns * rows)
    for (let row = 0; row < rows; row++) {
      values.fill(0.15 + (0.3 * row) / rows, row * columns, (row + 1) * columns)
    }
  }

  const place = (nodes: Address, axis: Axis): void => {
    const length = plate[axis.length]
    const scale = length / (plate.region[axis.to] - plate.region[axis.from])
    const offset = -plate.region[axis.from] * scale - 0.5
    const room = plate.border - FILTER_REACH
    const limits = [-room, length - 1 + room] as const
    kernels.placeNodes(nearness, nodes, columns, rows, axis === DOWN, scale, offset, ...limits)
  }
  place(scratch.nodesX, ACROSS)
  place(scratch.nodesY, DOWN)
  const canvas = scratch.canvases[index]!
  const { stride, halved } = plate
  const nodes = [scratch.nodesX, scratch.nodesY, scratch.places, columns, rows] as const
  kernels.warp(plate.luma, stride, order.weights, canvas.luma, ...nodes, false, false)
  const pairs = [plate.chroma, halved ? stride / 2 : stride] as const
  kernels.warp(
    ...pairs,
    order.weights + CHROMA_WEIGHTS_OFFSET,
    canvas.chroma,
    ...nodes,
    true,
    halved
  )

  if (relief && (order.weather || order.entering)) {
    kernels.readRelief(...texels(relief.soft, relief), nearness, columns, rows)
  }
}
