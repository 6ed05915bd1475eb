export const RULER_HEIGHT = 28
export const TILE_HEIGHT = 64
export const TILE_GAP = 3
export const MARKER_SIZE = 22
/** The join markers hang from the tiles' lower edge, clear of the pictures. */
export const STRIP_HEIGHT = RULER_HEIGHT + TILE_HEIGHT + MARKER_SIZE / 2 + 2
/** Leaves room for the playhead's dot at either end. */
export const STRIP_INSET = 6

const BOUNDARY_REACH = 22
const TIGHTEST_LABELS = 34

/** The seconds that get a label on the ruler. */
export function rulerLabels(totalSeconds: number, scale: number): number[] {
  const every = [1, 2, 5].find((seconds) => seconds * scale >= TIGHTEST_LABELS) ?? 10
  return Array.from({ length: Math.floor(totalSeconds / every) + 1 }, (_, at) => at * every)
}

export function secondsAt(x: number, scale: number): number {
  'worklet'
  return (x - STRIP_INSET) / scale
}

export function xAt(seconds: number, scale: number): number {
  'worklet'
  return STRIP_INSET + seconds * scale
}

/** The shot whose start is under a thumb at `x`, or 0 for none: the first shot's cannot move. */
export function boundaryNear(edges: readonly number[], x: number, scale: number): number {
  'worklet'
  let nearest = 0
  let least = BOUNDARY_REACH
  for (let index = 1; index < edges.length - 1; index++) {
    const distance = Math.abs(xAt(edges[index]!, scale) - x)
    if (distance <= least) {
      nearest = index
      least = distance
    }
  }
  return nearest
}

/** Where a lifted shot would land: past each neighbour whose middle its leading edge has crossed. */
export function dropPlace(edges: readonly number[], lifted: number, movedSeconds: number): number {
  'worklet'
  const middleOf = (index: number): number => (edges[index]! + edges[index + 1]!) / 2
  let place = lifted
  while (place < edges.length - 2 && edges[lifted + 1]! + movedSeconds > middleOf(place + 1))
    place++
  if (place > lifted) return place
  while (place > 0 && edges[lifted]! + movedSeconds < middleOf(place - 1)) place--
  return place
}

/** How many seconds each shot steps aside to make room for the lifted one. */
export function stepsAside(edges: readonly number[], lifted: number, place: number): number[] {
  'worklet'
  const length = edges[lifted + 1]! - edges[lifted]!
  return edges.slice(1).map((_, index) => {
    if (index > lifted && index <= place) return -length
    return index < lifted && index >= place ? length : 0
  })
}
