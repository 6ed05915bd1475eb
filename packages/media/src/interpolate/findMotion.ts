import type { Size } from '@photovideo/domain'

export interface GreyPlane extends Size {
  data: Uint8Array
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

function halve({ width, height, data }: GreyPlane): GreyPlane {
  const half = { width: width >> 1, height: height >> 1 }
  const out = new Uint8Array(half.width * half.height)
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let x = 0, at = 2 * y * width; x < half.width; x++, at += 2) {
      out[to++] = (data[at]! + data[at + 1]! + data[at + width]! + data[at + width + 1]! + 2) >> 2
    }
  }
  return { ...half, data: out }
}

function clamp(value: number, most: number): number {
  return value < 0 ? 0 : value > most ? most : value
}

/** How unlike the two ends of this travel are, for the window whose corner it passes halfway. */
function mismatch(
  before: GreyPlane,
  after: GreyPlane,
  left: number,
  top: number,
  dx: number,
  dy: number
): number {
  const { width, height, data: a } = before
  const b = after.data
  const x = left - (dx >> 1)
  const y = top - (dy >> 1)
  const inside =
    Math.min(x, x + dx, y, y + dy) >= 0 &&
    Math.max(x, x + dx) + WINDOW <= width &&
    Math.max(y, y + dy) + WINDOW <= height
  let sum = 0
  for (let row = 0; row < WINDOW; row++) {
    const rowA = clamp(y + row, height - 1) * width
    const rowB = clamp(y + dy + row, height - 1) * width
    for (let at = x; at < x + WINDOW; at++) {
      const difference = inside
        ? a[rowA + at]! - b[rowB + at + dx]!
        : a[rowA + clamp(at, width - 1)]! - b[rowB + clamp(at + dx, width - 1)]!
      sum += (difference ^ (difference >> 31)) - (difference >> 31)
    }
  }
  return sum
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
  before: GreyPlane,
  after: GreyPlane,
  coarse: MotionField | null
): MotionField & { error: number } {
  const [columns, rows] = [Math.ceil(before.width / CELL), Math.ceil(before.height / CELL)]
  const travelX = new Float32Array(columns * rows)
  const travelY = new Float32Array(columns * rows)
  const field = { columns, rows, cell: CELL, travelX, travelY }
  const tried: number[] = []
  let total = 0
  let [left, top, usualX, usualY, bestX, bestY, least] = [0, 0, 0, 0, 0, 0, 0]
  const at = (dx: number, dy: number): number => mismatch(before, after, left, top, dx, dy)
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

function coarseToFine(before: GreyPlane, after: GreyPlane): MotionField & { error: number } {
  const canHalve = Math.min(before.width, before.height) >= COARSEST_SIDE * 2
  return matchCells(before, after, canHalve ? coarseToFine(halve(before), halve(after)) : null)
}

/** Block matching, from a small copy of the frames up. Null across a cut. */
export function findMotion(before: GreyPlane, after: GreyPlane): MotionField | null {
  const { width, height } = before
  if (Math.max(width, height) <= FINEST_SIDE || Math.min(width, height) < COARSEST_SIDE * 2) {
    const field = coarseToFine(before, after)
    return field.error > CUT_ERROR ? null : field
  }
  const field = findMotion(halve(before), halve(after))
  if (!field) return null
  const [travelX, travelY] = [field.travelX, field.travelY].map((each) => each.map((v) => v * 2))
  return { ...field, cell: field.cell * 2, travelX: travelX!, travelY: travelY! }
}
