import type { Region } from './api/analysis'
import type { Framing, Shot } from './api/job'
import type { Size } from './sizes'
import type { Move, Pace } from './vocabulary'

/**
 * Where the camera is. The point (u, v) of the output, each from -0.5 to 0.5, shows this point of
 * the photo (in fractions of it) if the surface there has k = nearness - PIVOT_NEARNESS:
 *
 *   photoX = x + width  * (u * (1 - dolly * k) + shiftX * k)
 *   photoY = y + height * (v * (1 - dolly * k) + shiftY * k)
 *
 * Nearness runs from 0 (far) to 1 (near). With no depth, k is 0 and the view is a plain crop.
 */
export interface CameraView {
  x: number
  y: number
  width: number
  height: number
  shiftX: number
  shiftY: number
  dolly: number
}

export interface CameraPath {
  from: CameraView
  to: CameraView
}

export interface Stage {
  photo: Size
  output: Size
  parallax: boolean
}

export const PIVOT_NEARNESS = 0.5
export const WHOLE_PHOTO: Framing = { x: 0.5, y: 0.5, zoom: 1 }

/** One end of a move, before it is fitted to a photo. Travel is in views, from the framing. */
interface Mark {
  widen?: number
  travelX?: number
  travelY?: number
  shiftX?: number
  shiftY?: number
  dolly?: number
}

const MOVE_MARKS: Record<Move, [Mark, Mark]> = {
  still: [{}, {}],
  pushIn: [{ widen: 0.14 }, { dolly: 0.14 }],
  pullOut: [{ dolly: 0.14 }, { widen: 0.14 }],
  panLeft: [
    { travelX: 0.05, shiftX: 0.035 },
    { travelX: -0.05, shiftX: -0.035 }
  ],
  panRight: [
    { travelX: -0.05, shiftX: -0.035 },
    { travelX: 0.05, shiftX: 0.035 }
  ],
  tiltUp: [
    { travelY: 0.05, shiftY: 0.035 },
    { travelY: -0.05, shiftY: -0.035 }
  ],
  tiltDown: [
    { travelY: -0.05, shiftY: -0.035 },
    { travelY: 0.05, shiftY: 0.035 }
  ],
  orbitLeft: [{ shiftX: 0.045 }, { shiftX: -0.045 }],
  orbitRight: [{ shiftX: -0.045 }, { shiftX: 0.045 }],
  dollyZoom: [{}, { widen: 0.1, dolly: 0.2 }]
}

const PACE_REACH: Record<Pace, number> = { slow: 0.65, normal: 1, fast: 1.4 }

/** The largest crop of the output's shape, as fractions of the photo: the view at zoom 1. */
export function widestView(photo: Size, output: Size): Size {
  'worklet'
  const relative = output.width / output.height / (photo.width / photo.height)
  return { width: Math.min(1, relative), height: Math.min(1, 1 / relative) }
}

function scaleMark(mark: Mark, reach: number, parallax: boolean): Required<Mark> {
  const depth = parallax ? reach : 0
  // A flat picture cannot be orbited, so the camera slides across it instead.
  const slide = parallax || mark.travelX ? 0 : (mark.shiftX ?? 0)
  return {
    widen: (mark.widen ?? 0) * reach,
    travelX: ((mark.travelX ?? 0) + slide) * reach,
    travelY: (mark.travelY ?? 0) * reach,
    shiftX: (mark.shiftX ?? 0) * depth,
    shiftY: (mark.shiftY ?? 0) * depth,
    dolly: (mark.dolly ?? 0) * depth
  }
}

/** How far from the framing's centre a mark can see along one axis, in tightest views. */
function reachOf(mark: Required<Mark>, travel: number, shift: number): number {
  const sight = 0.5 + (mark.dolly / 2 + Math.abs(shift)) * PIVOT_NEARNESS
  return Math.abs(travel) + sight * (1 + mark.widen)
}

function clampCentre(centre: number, reach: number): number {
  return Math.min(Math.max(centre, reach), 1 - reach)
}

/** The framing is the move's tightest view, tightened only as far as keeps all edges hidden. */
export function cameraPath(move: Move, pace: Pace, framing: Framing, stage: Stage): CameraPath {
  const [first, last] = MOVE_MARKS[move]
  const start = scaleMark(first, PACE_REACH[pace], stage.parallax)
  const end = scaleMark(last, PACE_REACH[pace], stage.parallax)
  const widest = widestView(stage.photo, stage.output)
  const reachX = Math.max(...[start, end].map((mark) => reachOf(mark, mark.travelX, mark.shiftX)))
  const reachY = Math.max(...[start, end].map((mark) => reachOf(mark, mark.travelY, mark.shiftY)))
  const zoom = Math.max(framing.zoom, 2 * reachX * widest.width, 2 * reachY * widest.height)
  const width = widest.width / zoom
  const height = widest.height / zoom
  // Each end is fitted alone, so a push in can close on a subject near the photo's edge.
  const viewAt = (mark: Required<Mark>): CameraView => ({
    x:
      clampCentre(framing.x, reachOf(mark, mark.travelX, mark.shiftX) * width) +
      mark.travelX * width,
    y:
      clampCentre(framing.y, reachOf(mark, mark.travelY, mark.shiftY) * height) +
      mark.travelY * height,
    width: width * (1 + mark.widen),
    height: height * (1 + mark.widen),
    shiftX: mark.shiftX,
    shiftY: mark.shiftY,
    dolly: mark.dolly
  })
  return { from: viewAt(start), to: viewAt(end) }
}

/** One path for each shot; a shot that continues starts where the one before ended. */
export function planCameraPaths(
  shots: readonly Shot[],
  paceOf: (shot: Shot) => Pace,
  stage: Stage
): CameraPath[] {
  const paths: CameraPath[] = []
  for (const shot of shots) {
    const path = cameraPath(shot.move, paceOf(shot), shot.framing ?? WHOLE_PHOTO, stage)
    const previous = paths.at(-1)
    paths.push(shot.join === 'continue' && previous ? { from: previous.to, to: path.to } : path)
  }
  return paths
}

/** From 0 to 1, starting and ending at rest. */
export function ease(progress: number): number {
  'worklet'
  return (1 - Math.cos(Math.PI * Math.min(Math.max(progress, 0), 1))) / 2
}

/** The eased view at `progress`, from 0 (a shot's first frame) to 1 (its last). */
export function viewAlong({ from, to }: CameraPath, progress: number): CameraView {
  'worklet'
  const eased = ease(progress)
  const between = (start: number, end: number): number => start + (end - start) * eased
  const width = between(from.width, to.width)
  // Weighted by width, every depth's edges move in straight lines, and so stay on the photo.
  const parallax = (key: 'shiftX' | 'shiftY' | 'dolly'): number =>
    between(from[key] * from.width, to[key] * to.width) / width
  return {
    x: between(from.x, to.x),
    y: between(from.y, to.y),
    width,
    height: between(from.height, to.height),
    shiftX: parallax('shiftX'),
    shiftY: parallax('shiftY'),
    dolly: parallax('dolly')
  }
}

/** The part of the photo that fills the output, if all of it lay at this nearness. */
export function regionSeen(view: CameraView, nearness = PIVOT_NEARNESS): Region {
  const k = nearness - PIVOT_NEARNESS
  const half = (1 - view.dolly * k) / 2
  return {
    left: view.x + view.width * (view.shiftX * k - half),
    right: view.x + view.width * (view.shiftX * k + half),
    top: view.y + view.height * (view.shiftY * k - half),
    bottom: view.y + view.height * (view.shiftY * k + half)
  }
}
