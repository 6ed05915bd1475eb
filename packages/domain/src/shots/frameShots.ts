import type { Region, SuggestedFraming } from '../api/analysis'
import type { Aim, Framing, Shot } from '../api/job'
import { widestView, type Stage } from '../camera'
import { MAX_ZOOM } from './checkShotPlan'
import { filmGrammar, withAims, type ShotSize } from './grammar'

const ALWAYS_ALLOWED_ZOOM = 1.5
/** Closer than this, a view of one photo loses its context however sharp it is. */
const CLOSEST_AUTOMATIC_ZOOM = 3
/** Room for a move's travel, in views, between what must be seen and the view's edge. */
const TRAVEL_ROOM = 0.08
/** Two views that share more than this look like the same shot. */
const MOST_SHARED = 0.62

type Sizes = Pick<Stage, 'photo' | 'output'>

/** The closest framing whose every output pixel still has a pixel of the photo behind it. */
export function sharpestZoom({ photo, output }: Sizes): number {
  const sharp = (photo.width * widestView(photo, output).width) / output.width
  return Math.min(MAX_ZOOM, Math.max(ALWAYS_ALLOWED_ZOOM, Math.floor(sharp * 100) / 100))
}

/** The nearest framing that is sharp and wholly on the photo. */
export function fitFraming(framing: Framing, sizes: Sizes, maxZoom: number): Framing {
  'worklet'
  const zoom = Math.min(Math.max(framing.zoom, 1), maxZoom)
  const widest = widestView(sizes.photo, sizes.output)
  const halfWidth = widest.width / zoom / 2
  const halfHeight = widest.height / zoom / 2
  return {
    x: Math.min(Math.max(framing.x, halfWidth), 1 - halfWidth),
    y: Math.min(Math.max(framing.y, halfHeight), 1 - halfHeight),
    zoom
  }
}

export function framedRegion({ x, y, zoom }: Framing, sizes: Sizes): Region {
  'worklet'
  const widest = widestView(sizes.photo, sizes.output)
  const halfWidth = widest.width / zoom / 2
  const halfHeight = widest.height / zoom / 2
  return { left: x - halfWidth, right: x + halfWidth, top: y - halfHeight, bottom: y + halfHeight }
}

function area({ left, top, right, bottom }: Region): number {
  return Math.max(0, right - left) * Math.max(0, bottom - top)
}

function overlapArea(a: Region, b: Region): number {
  return area({
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom)
  })
}

/** From 0, for views with nothing in common, to 1, for the same view. */
export function framingLikeness(a: Framing, b: Framing, sizes: Sizes): number {
  const [first, second] = [framedRegion(a, sizes), framedRegion(b, sizes)]
  const shared = overlapArea(first, second)
  return shared / (area(first) + area(second) - shared)
}

/** Each face; with none, the top of the subject, where an animal's head or a tower's tip is. */
function headsOf(suggestions: readonly SuggestedFraming[]): Region[] {
  const faces = suggestions.filter(({ kind }) => kind === 'face').map(({ keep }) => keep)
  const subject = suggestions.find(({ kind }) => kind === 'subject')?.keep
  if (faces.length > 0 || !subject) return faces
  const inset = (subject.right - subject.left) / 4
  const bottom = subject.top + (subject.bottom - subject.top) / 4
  return [{ left: subject.left + inset, right: subject.right - inset, top: subject.top, bottom }]
}

/** Moves, and widens if it must, just enough to see all of `keep`; its top when it cannot. */
function bringIntoView(framing: Framing, keep: Region, sizes: Sizes): Framing {
  const widest = widestView(sizes.photo, sizes.output)
  const usable = 1 - 2 * TRAVEL_ROOM
  const fitting = Math.min(
    (usable * widest.width) / (keep.right - keep.left),
    (usable * widest.height) / (keep.bottom - keep.top)
  )
  const zoom = Math.max(1, Math.min(framing.zoom, fitting))
  const reachX = (usable * widest.width) / zoom / 2
  const reachY = (usable * widest.height) / zoom / 2
  const x =
    keep.right - keep.left > 2 * reachX
      ? (keep.left + keep.right) / 2
      : Math.min(Math.max(framing.x, keep.right - reachX), keep.left + reachX)
  const y = Math.min(Math.max(framing.y, keep.bottom - reachY), keep.top + reachY)
  return fitFraming({ x, y, zoom }, sizes, zoom)
}

/** A view that shows the body under a head, or part of the head, is moved to show all of it. */
function spareHeads(framing: Framing, heads: readonly Region[], sizes: Sizes): Framing {
  return heads.reduceRight((spared, head) => {
    const view = framedRegion(spared, sizes)
    const touches = view.left < head.right && view.right > head.left && view.bottom > head.top
    return touches ? bringIntoView(spared, head, sizes) : spared
  }, framing)
}

/** Where to look when the photo has not been read: a little above the middle. */
const PLAIN_SUBJECT: Framing = { x: 0.5, y: 0.44, zoom: 1.4 }
const THIRDS = [
  { x: 0.3, y: 0.35 },
  { x: 0.7, y: 0.35 },
  { x: 0.7, y: 0.7 },
  { x: 0.3, y: 0.7 }
]

/** Every view worth trying for each size, best first. */
function candidatesFor(
  suggestions: readonly SuggestedFraming[],
  sizes: Sizes
): Record<ShotSize, Framing[]> {
  const closest = Math.min(CLOSEST_AUTOMATIC_ZOOM, sharpestZoom(sizes))
  const heads = headsOf(suggestions)
  const ofKind = (wanted: SuggestedFraming['kind']): SuggestedFraming[] =>
    suggestions.filter(({ kind }) => kind === wanted)
  const view = ({ x, y }: Pick<Framing, 'x' | 'y'>, zoom: number, keep?: Region): Framing => {
    const fitted = fitFraming({ x, y, zoom }, sizes, closest)
    return spareHeads(keep ? bringIntoView(fitted, keep, sizes) : fitted, heads, sizes)
  }
  const [found] = ofKind('subject')
  const subject = found ?? PLAIN_SUBJECT
  const mediumZoom = Math.min(Math.max(subject.zoom, 1.45), 1.8, 1 + (closest - 1) * 0.75)
  const closeZoom = Math.min(closest, 2.2)
  const details = ofKind('detail').map((spot) => view(spot, Math.max(spot.zoom, 2), spot.keep))
  const around = (zoom: number): Framing[] => THIRDS.map((point) => view(point, zoom))
  return {
    wide: [view(subject, 1, found?.keep), view(subject, 1.25), ...around(1.25)],
    medium: [view(subject, mediumZoom), ...around(mediumZoom)],
    close: [
      ...ofKind('face').map((face) => view(face, Math.max(face.zoom, closeZoom), face.keep)),
      view(subject, Math.max(subject.zoom, closeZoom)),
      ...details,
      ...around(closeZoom)
    ],
    detail: [...details, ...around(closeZoom)]
  }
}

/** The first choice goes to the aims that plans use most. */
const CHOOSING_ORDER: ShotSize[] = ['wide', 'close', 'medium', 'detail']

/**
 * The framing for an aim. It depends on the photo alone, never on the rest of the plan, so that
 * reordering, adding or deleting a shot leaves the other shots' pictures as they were.
 */
export function automaticFramings(
  suggestions: readonly SuggestedFraming[],
  sizes: Sizes
): (aim: Aim) => Framing {
  const candidates = candidatesFor(suggestions, sizes)
  const chosen: Framing[] = []
  const chooseNext = (): void => {
    const options = candidates[CHOOSING_ORDER[chosen.length % CHOOSING_ORDER.length]!]
    const likeness = options.map((option) =>
      Math.max(MOST_SHARED, ...chosen.map((other) => framingLikeness(option, other, sizes)))
    )
    // The first take of a size is what its name promises, even where another view is alike.
    const promised = chosen.length < CHOOSING_ORDER.indexOf('detail')
    chosen.push(options[promised ? 0 : likeness.indexOf(Math.min(...likeness))]!)
  }
  return ({ size, take }) => {
    const place = take * CHOOSING_ORDER.length + CHOOSING_ORDER.indexOf(size)
    while (chosen.length <= place) chooseNext()
    return chosen[place]!
  }
}

/** Fills in each absent framing. With no suggestions, they are plain ones about the middle. */
export function frameShots(
  plan: readonly Shot[],
  suggestions: readonly SuggestedFraming[],
  sizes: Sizes
): Shot[] {
  const framingFor = automaticFramings(suggestions, sizes)
  const usualSizes = filmGrammar(plan.length).map(({ size }) => size)
  return withAims(plan, usualSizes).map((shot, at) =>
    shot.framing ? plan[at]! : { ...shot, framing: framingFor(shot.aim!) }
  )
}
