import { storeBytes } from './cells'

// Travel is in 32nds of a pixel, and values in 32nds of a level, so that both fit 16 bits.
const FRACTION = 5
const ONE = 1 << FRACTION
/** The difference of any two travels must fit too. */
const FURTHEST: f32 = 16000

function partWay(from: v128, to: v128, share: v128): v128 {
  return i16x8.add(from, i16x8.q15mulr_sat_s(i16x8.sub(to, from), share))
}

function shareOf(fraction: f32): v128 {
  return i16x8.splat(<i16>(fraction * 32767))
}

/** The travel at each pixel along one row of cells, eased from each cell's middle to the next. */
function spreadRow(cells: usize, columns: i32, cell: i32, scale: f32, to: usize, width: i32): void {
  let x = 0
  for (let column = 0; x < width; column++) {
    const from = load<f32>(cells + 4 * min(max(column - 1, 0), columns - 1)) * scale
    const slope = (load<f32>(cells + 4 * min(column, columns - 1)) * scale - from) / <f32>cell
    let travel = from + slope * (<f32>(x - column * cell + (cell >> 1)) + 0.5)
    for (const end = min(width, column * cell + (cell >> 1)); x < end; x++, travel += slope) {
      store<i16>(
        to + 2 * x,
        <i16>nearest(abs(travel) > FURTHEST ? copysign(FURTHEST, travel) : travel)
      )
    }
  }
}

function alongRow(left: v128, right: v128, share: v128): v128 {
  return i16x8.add(i16x8.shl(left, FRACTION), i16x8.mul(i16x8.sub(right, left), share))
}

function alongPairs(pairs: v128, share: v128): v128 {
  return alongRow(v128.and(pairs, i16x8.splat(255)), i16x8.shr_u(pairs, 8), share)
}

function gatherPairs(plane: usize, low: v128, high: v128): v128 {
  let pairs = v128.load16_splat(plane + i32x4.extract_lane(low, 0))
  pairs = v128.load16_lane(plane + i32x4.extract_lane(low, 1), pairs, 1)
  pairs = v128.load16_lane(plane + i32x4.extract_lane(low, 2), pairs, 2)
  pairs = v128.load16_lane(plane + i32x4.extract_lane(low, 3), pairs, 3)
  pairs = v128.load16_lane(plane + i32x4.extract_lane(high, 0), pairs, 4)
  pairs = v128.load16_lane(plane + i32x4.extract_lane(high, 1), pairs, 5)
  pairs = v128.load16_lane(plane + i32x4.extract_lane(high, 2), pairs, 6)
  return v128.load16_lane(plane + i32x4.extract_lane(high, 3), pairs, 7)
}

function within(places: v128, length: i32): v128 {
  return i16x8.min_s(i16x8.max_s(places, i16x8.splat(0)), i16x8.splat(<i16>(length - 1)))
}

/** Beyond an edge there is only the edge, and nothing of the pixel after it. */
function fractionOf(offsets: v128, places: v128, length: i32): v128 {
  const inside = i16x8.lt_u(places, i16x8.splat(<i16>(length - 1)))
  return v128.and(v128.and(offsets, i16x8.splat(<i16>(ONE - 1))), inside)
}

/** Eight pixels from (x, y) on, each read from its own offset. */
function gather(plane: usize, width: i32, height: i32, x: i32, y: i32, dx: v128, dy: v128): v128 {
  const lanes = i16x8(0, 1, 2, 3, 4, 5, 6, 7)
  const xs = i16x8.add(i16x8.add(i16x8.splat(<i16>x), lanes), i16x8.shr_s(dx, FRACTION))
  const ys = i16x8.add(i16x8.splat(<i16>y), i16x8.shr_s(dy, FRACTION))
  const across = fractionOf(dx, xs, width)
  const down = i16x8.shl(fractionOf(dy, ys, height), 15 - FRACTION)
  const columns = within(xs, width)
  const rows = within(ys, height)
  const steps = i32x4.splat((width << 16) | 1)
  const low = i32x4.dot_i16x8_s(v128.shuffle<i16>(columns, rows, 0, 8, 1, 9, 2, 10, 3, 11), steps)
  const high = i32x4.dot_i16x8_s(
    v128.shuffle<i16>(columns, rows, 4, 12, 5, 13, 6, 14, 7, 15),
    steps
  )
  const upper = alongPairs(gatherPairs(plane, low, high), across)
  return partWay(upper, alongPairs(gatherPairs(plane + width, low, high), across), down)
}

/** The same, and quicker where the eight lie side by side, as they do wherever things move alike. */
function sample(plane: usize, width: i32, height: i32, x: i32, y: i32, dx: v128, dy: v128): v128 {
  const wholeX = (<i32>i16x8.extract_lane_s(dx, 0)) >> FRACTION
  const wholeY = (<i32>i16x8.extract_lane_s(dy, 0)) >> FRACTION
  const across = i16x8.sub(dx, i16x8.splat(<i16>(wholeX << FRACTION)))
  const down = i16x8.sub(dy, i16x8.splat(<i16>(wholeY << FRACTION)))
  const column = x + wholeX
  const row = y + wholeY
  const outside = column | row | (width - 9 - column) | (height - 2 - row)
  if (0 > outside || v128.any_true(i16x8.shr_u(v128.or(across, down), FRACTION))) {
    return gather(plane, width, height, x, y, dx, dy)
  }
  const at = plane + row * width + column
  const upper = alongRow(v128.load8x8_u(at), v128.load8x8_u(at, 1), across)
  const lower = alongRow(v128.load8x8_u(at + width), v128.load8x8_u(at + width, 1), across)
  return partWay(upper, lower, i16x8.shl(down, 15 - FRACTION))
}

/**
 * Moves one plane of two frames along a field of motion to `progress`, and mixes them there. The
 * field is a float for each cell's travel across, then one for each cell's travel down; it and
 * `cell` are in pixels of a plane `shrink` times as large. It reads one row past the sources' ends
 * and writes a little past the target's. `spare` needs `8 * width + 16` bytes.
 */
export function paintBetween(
  before: usize,
  after: usize,
  target: usize,
  width: i32,
  height: i32,
  field: usize,
  columns: i32,
  rows: i32,
  cell: i32,
  shrink: i32,
  progress: f32,
  spare: usize
): void {
  const side = cell / shrink
  const gone = shareOf(progress)
  const line = 2 * width
  let spread = -1
  for (let y = 0; y < height; y++) {
    const place = min(max((<f32>y + 0.5) / <f32>side - 0.5, 0), <f32>(rows - 1))
    if (<i32>place !== spread) {
      spread = <i32>place
      for (let part = 0; part < 4; part++) {
        const row = (part >> 1) * rows + min(spread + (part & 1), rows - 1)
        const scale = <f32>(ONE / shrink)
        spreadRow(field + 4 * row * columns, columns, side, scale, spare + part * line, width)
      }
    }
    const down = shareOf(place - <f32>spread)
    let x = 0
    do {
      const at = spare + 2 * x
      const travelX = partWay(v128.load(at), v128.load(at + line), down)
      const travelY = partWay(v128.load(at + 2 * line), v128.load(at + 3 * line), down)
      const backX = i16x8.neg(i16x8.q15mulr_sat_s(travelX, gone))
      const backY = i16x8.neg(i16x8.q15mulr_sat_s(travelY, gone))
      const early = sample(before, width, height, x, y, backX, backY)
      const onX = i16x8.add(backX, travelX)
      const late = sample(after, width, height, x, y, onX, i16x8.add(backY, travelY))
      const mixed = i16x8.add(partWay(early, late, gone), i16x8.splat(<i16>(ONE >> 1)))
      storeBytes(target + y * width + x, i16x8.shr_s(mixed, FRACTION))
      x += 8
    } while (width > x)
  }
}
