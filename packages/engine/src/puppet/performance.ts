import { distance, type Point } from '../people/square'
import {
  PARTS,
  UPWARD,
  VISIBLE,
  direction,
  facesCamera,
  wrapAngle,
  type Part,
  type Skeleton
} from './skeleton'

/** A value at any moment, counted in tracked frames. */
type Curve = (moment: number) => number

/** What a tracked person does, smoothed and with its gaps bridged. */
export interface Performance {
  /** The direction of each part's two bones; null for one that the video hardly shows. */
  bones: Record<Part, [Curve | null, Curve | null]>
  /** Sways and hops about where they stand, in lengths of their torso. */
  shift(moment: number): Point
  facesCamera: boolean
}

/** Deviations, in tracked frames. The slow one follows a walk or a panning camera. */
const JITTER = 0.9
const DRIFT = 12
/** A bone seen in fewer of the tracked frames than this is not followed. */
const LEAST_SEEN = 0.3

function bridgeGaps(values: readonly (number | null)[]): number[] {
  const known = values.flatMap((value, at) => (value === null ? [] : [at]))
  let next = 0
  return values.map((_, at) => {
    while (next < known.length - 1 && known[next]! < at) next++
    const [before, after] = [known[Math.max(0, next - 1)]!, known[next]!]
    const share = after > before ? Math.min(1, (at - before) / (after - before)) : 0
    return values[before]! + (values[after]! - values[before]!) * share
  })
}

function medianOfThree(values: readonly number[]): number[] {
  return values.map(
    (value, at) =>
      [values[at - 1] ?? value, value, values[at + 1] ?? value].sort((a, b) => a - b)[1]!
  )
}

/** Single wild values are dropped, and the rest averaged about each moment, so it never lags. */
function smooth(values: readonly (number | null)[], deviation: number): Curve {
  const whole = medianOfThree(bridgeGaps(values))
  return (moment) => {
    let [sum, total] = [0, 0]
    for (let at = Math.floor(moment - 3 * deviation); at <= moment + 3 * deviation; at++) {
      const weight = Math.exp(-(((at - moment) / deviation) ** 2) / 2)
      sum += weight * whole[Math.min(Math.max(at, 0), whole.length - 1)]!
      total += weight
    }
    return sum / total
  }
}

/** Each angle is taken the short way round from the one before. */
function unwrap(angles: readonly (number | null)[]): (number | null)[] {
  let previous = UPWARD
  return angles.map((angle) => (angle === null ? null : (previous += wrapAngle(angle - previous))))
}

/** `frames` has null where nobody was seen, and at least one skeleton. */
export function performanceOf(frames: readonly (Skeleton | null)[]): Performance {
  const seen = frames.filter((frame) => frame !== null)
  const bone = (part: Part, index: 0 | 1): Curve | null => {
    const angles = frames.map((frame) => {
      const [from, to] = [frame?.[part][index], frame?.[part][index + 1]]
      return from && to && to.visibility > VISIBLE ? direction(from, to) : null
    })
    const count = angles.filter((angle) => angle !== null).length
    return count > 0 && count >= LEAST_SEEN * seen.length ? smooth(unwrap(angles), JITTER) : null
  }
  const torso = seen.reduce((sum, { body }) => sum + distance(body[0], body[1]), 0) / seen.length
  const sway = (axis: keyof Point): Curve => {
    const places = frames.map((frame) => frame && frame.body[0][axis] / torso)
    const [quick, slow] = [smooth(places, JITTER), smooth(places, DRIFT)]
    return (moment) => quick(moment) - slow(moment)
  }
  const [x, y] = [sway('x'), sway('y')]
  return {
    bones: Object.fromEntries(
      PARTS.map((part) => [part, [bone(part, 0), bone(part, 1)]])
    ) as Performance['bones'],
    shift: (moment) => ({ x: x(moment), y: y(moment) }),
    facesCamera: seen.filter(facesCamera).length >= seen.length / 2
  }
}
