import type { Size } from '@photovideo/domain'
import type { Address, Easel, Kernels } from '../render/kernels'

interface GreyPlane extends Size {
  address: Address
}

type Rung = [before: GreyPlane, after: GreyPlane]

/** Two packed 4:2:0 frames. */
export interface FramePair {
  before: Address
  after: Address
  size: Size
  /** Working memory, of `spareBytes`. */
  spare: Address
}

/** For each cell of the picture halfway between two frames: how far what lies there travels. */
export interface MotionField {
  columns: number
  rows: number
  /** A cell's side and the travel are in the frames' own pixels. */
  cell: number
  travelX: Float32Array
  travelY: Float32Array
}

const CELL = 8
/** Matching a little beyond each cell steadies it. */
const WINDOW = 12
const FINEST_SIDE = 720
const COARSEST_SIDE = 24
const FIRST_REACH = 4
const SEARCH_STEPS = 4
/** What it costs, in summed grey levels, to differ from the neighbours by a pixel. */
const STIFFNESS = 24
/** A mean difference in grey levels that no movement explains: the video cuts here. */
const CUT_ERROR = 18

/** Two ladders of halved pictures come to two thirds of one, and a field of motion to far less. */
export function spareBytes({ width, height }: Size): number {
  return width * (height + 16) + 256
}

function clamp(value: number, most: number): number {
  return value < 0 ? 0 : value > most ? most : value
}

/** Where between -0.5 and 0.5 the bottom of a V through three mismatches lies. */
function betweenPixels(lower: number, middle: number, upper: number): number {
  const slope = Math.max(lower, upper) - middle
  return slope > STIFFNESS ? Math.max(-0.5, Math.min(0.5, (lower - upper) / (2 * slope))) : 0
}

function cellAt({ columns, rows }: MotionField, column: number, row: number): number {
  return clamp(row, rows - 1) * columns + clamp(column, columns - 1)
}

function medianOfNeighbours(field: MotionField, values: Float32Array): Float32Array {
  const near = new Float32Array(9)
  return values.map((_, at) => {
    const column = at % field.columns
    const row = (at - column) / field.columns
    for (let n = 0; n < 9; n++) {
      near[n] = values[cellAt(field, column + (n % 3) - 1, row + ((n / 3) | 0) - 1)]!
    }
    return near.sort()[4]!
  })
}

/** Starts each cell from the coarser field and from its neighbours, then walks downhill. */
function matchCells(
  kernels: Kernels,
  [before, after]: Rung,
  coarse: MotionField | null
): MotionField & { error: number } {
  const { width, height } = before
  const [columns, rows] = [Math.ceil(width / CELL), Math.ceil(height / CELL)]
  const travelX = new Float32Array(columns * rows)
  const travelY = new Float32Array(columns * rows)
  const field = { columns, rows, cell: CELL, travelX, travelY }
  const tried: number[] = []
  let total = 0
  let [left, top, usualX, usualY, bestX, bestY, least] = [0, 0, 0, 0, 0, 0, 0]
  const at = (dx: number, dy: number): number =>
    kernels.mismatch(before.address, after.address, width, height, left, top, dx, dy)
  const consider = (x: number, y: number): void => {
    const dx = Math.round(x) | 0
    const dy = Math.round(y) | 0
    if (tried.includes(dx * 4096 + dy)) return
    tried.push(dx * 4096 + dy)
    const cost = at(dx, dy) + STIFFNESS * (Math.abs(dx - usualX) + Math.abs(dy - usualY))
    if (cost >= least) return
    least = cost
    bestX = dx
    bestY = dy
  }

  for (let cell = 0; cell < columns * rows; cell++) {
    const column = cell % columns
    const row = (cell - column) / columns
    left = column * CELL - (WINDOW - CELL) / 2
    top = row * CELL - (WINDOW - CELL) / 2
    least = Infinity
    tried.length = 0
    // Its own parent first, then the three others that it is nearest to.
    for (let n = 0; coarse && n < 4; n++) {
      const across = n & 1 ? (column & 1) * 2 - 1 : 0
      const down = n & 2 ? (row & 1) * 2 - 1 : 0
      const parent = cellAt(coarse, (column >> 1) + across, (row >> 1) + down)
      if (n === 0) {
        usualX = Math.round(2 * coarse.travelX[parent]!) | 0
        usualY = Math.round(2 * coarse.travelY[parent]!) | 0
      }
      consider(2 * coarse.travelX[parent]!, 2 * coarse.travelY[parent]!)
    }
    // With no field to start from, everything near is tried: a repeating pattern has many dips.
    const reach = coarse ? 0 : FIRST_REACH
    for (let y = -reach; y <= reach; y++) for (let x = -reach; x <= reach; x++) consider(x, y)
    if (column > 0) consider(travelX[cell - 1]!, travelY[cell - 1]!)
    if (row > 0) consider(travelX[cell - columns]!, travelY[cell - columns]!)
    for (let step = 0; step < SEARCH_STEPS; step++) {
      const x = bestX
      const y = bestY
      for (let n = 0; n < 4; n++)
        consider(x + (n === 0 ? -1 : n === 1 ? 1 : 0), y + (n === 2 ? -1 : n === 3 ? 1 : 0))
      if (x === bestX && y === bestY) break
    }
    const error = at(bestX, bestY)
    total += error
    travelX[cell] =
      bestX + (error && betweenPixels(at(bestX - 1, bestY), error, at(bestX + 1, bestY)))
    travelY[cell] =
      bestY + (error && betweenPixels(at(bestX, bestY - 1), error, at(bestX, bestY + 1)))
  }
  return {
    ...field,
    travelX: medianOfNeighbours(field, travelX),
    travelY: medianOfNeighbours(field, travelY),
    error: total / (columns * rows * WINDOW * WINDOW)
  }
}

/** The frames' luma, then each half the size of the one before. */
function ladderOf(kernels: Kernels, { before, after, size, spare }: FramePair): Rung[] {
  let free = spare
  const halve = ({ address, width, height }: GreyPlane): GreyPlane => {
    const half = { address: free, width: width >> 1, height: height >> 1 }
    kernels.halvePlane(address, width, height, half.address)
    free += half.width * half.height
    return half
  }
  let rung = [before, after].map((address) => ({ ...size, address })) as Rung
  const ladder = [rung]
  while (Math.min(rung[0].width, rung[0].height) >= COARSEST_SIDE * 2) {
    rung = rung.map(halve) as Rung
    ladder.push(rung)
  }
  return ladder
}

/** Block matching, from a small copy of the frames up. Null across a cut. */
export function findMotion({ kernels }: Easel, pair: FramePair): MotionField | null {
  const ladder = ladderOf(kernels, pair)
  const tooFine = ladder.filter(([{ width, height }]) => Math.max(width, height) > FINEST_SIDE)
  const finest = Math.min(tooFine.length, ladder.length - 1)
  let field = matchCells(kernels, ladder.pop()!, null)
  while (ladder.length > finest) field = matchCells(kernels, ladder.pop()!, field)
  if (field.error > CUT_ERROR) return null
  const enlarge = (travel: number): number => travel * 2 ** finest
  return {
    ...field,
    cell: enlarge(field.cell),
    travelX: field.travelX.map(enlarge),
    travelY: field.travelY.map(enlarge)
  }
}
