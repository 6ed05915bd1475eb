import { smoothStep } from '../render/numbers'
import { ACROSS, DOWN, lineOfNodes } from '../render/paintLayer'
import { MIRRORED, type Grid, type Layer } from '../render/recipe'

interface Side {
  layer: Layer
  nearness: Float32Array
}

/** The share of the whole change that any one point takes to make. */
const SOFTNESS = 0.45
const WIDEST_FEATHER = 0.2

/** How wide a picture fades at its start and its end along an axis; 0 or less where it has not run out. */
function feathers({ far, near }: Layer, axis: typeof ACROSS): [number, number] {
  const feather = (overshoot: number): number =>
    Math.min(WIDEST_FEATHER, 4 * (overshoot - MIRRORED))
  return [
    feather(-Math.min(far[axis.from], near[axis.from])),
    feather(Math.max(far[axis.to], near[axis.to]) - 1)
  ]
}

/** The one picture that shows, before the handover or after it, unless that one has run out. */
export function soleLayer(leaving: Layer, arriving: Layer, progress: number): Layer | null {
  const layer = progress === 0 ? leaving : progress === 1 ? arriving : null
  const widths = layer && [ACROSS, DOWN].flatMap((axis) => feathers(layer, axis))
  return widths?.every((width) => width <= 0) ? layer : null
}

/** For each node along an axis: 1 well inside the picture, fading to 0 at an edge that is in view. */
function cover(layer: Layer, axis: typeof ACROSS, grid: Grid): Float32Array {
  const { far, near } = layer
  const [before, after] = feathers(layer, axis)
  const [farStart, farStep] = lineOfNodes(far, axis, grid)
  const [nearStart, nearStep] = lineOfNodes(near, axis, grid)
  return Float32Array.from({ length: axis === ACROSS ? grid.columns : grid.rows }, (_, node) => {
    const points = [farStart + node * farStep, nearStart + node * nearStep]
    return (
      (before > 0 ? smoothStep((MIRRORED + Math.min(...points)) / before) : 1) *
      (after > 0 ? smoothStep((MIRRORED + 1 - Math.max(...points)) / after) : 1)
    )
  })
}

/**
 * How much of the arriving picture each node shows. It opens in the leaving picture's distance,
 * whose near things go last; and either picture stands in where the other has run out.
 * The leaving side's nearness becomes that of the mixture.
 */
export function fillReveal(
  mask: Float32Array,
  grid: Grid,
  leaving: Side,
  arriving: Side,
  progress: number
): void {
  const [leavingAcross, leavingDown, arrivingAcross, arrivingDown] = [leaving, arriving].flatMap(
    ({ layer }) => [cover(layer, ACROSS, grid), cover(layer, DOWN, grid)]
  )
  for (let row = 0, node = 0; row < grid.rows; row++) {
    for (let column = 0; column < grid.columns; column++, node++) {
      const [was, willBe] = [leaving.nearness[node]!, arriving.nearness[node]!]
      const turn = 0.75 * was + 0.25 * (1 - willBe)
      const wanted = smoothStep((progress - turn * (1 - SOFTNESS)) / SOFTNESS)
      const held = leavingAcross![column]! * leavingDown![row]!
      const offered = arrivingAcross![column]! * arrivingDown![row]!
      const share = offered * (1 - (1 - wanted) * held)
      mask[node] = share
      leaving.nearness[node] = was + (willBe - was) * share
    }
  }
}
