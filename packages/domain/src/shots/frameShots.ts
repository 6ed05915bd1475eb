import type { Region, SuggestedFraming } from '../api/analysis'
import type { Aim, Framing, Shot } from '../api/job'
import { widestView, type Stage } from '../camera'
import { MAX_ZOOM } from './checkShotPlan'
import { filmGrammar, SHOT_SIZES, withAims, type ShotSize } from './grammar'

const ALWAYS_ALLOWED_ZOOM = 1.5
/** Closer than this, a view of one photo loses its context however sharp it is. */
const CLOSEST_AUTOMATIC_ZOOM = 3
/** The share of a view that stays in sight as the camera travels. */
const USABLE = 0.84
/** Two views that share more than this look like the same shot. */
const MOST_SHARED = 0.62

type Point = Pick<Framing, 'x' | 'y'>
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

/** The closest zoom at which a region fits the view with room to move. */
function zoomToHold(keep: Region, { photo, output }: Sizes): number {
  const widest = widestView(photo, output)
  return (
    USABLE *
    Math.min(widest.width / (keep.right - keep.left), widest.height / (keep.bottom - keep.top))
  )
}

/** Each head, with whatever of the subject sits just on top of it: hair, ears, leaves. */
function headsOf(suggestions: readonly SuggestedFraming[]): Region[] {
  const crown = suggestions.find(({ kind }) => kind === 'subject')?.keep.top ?? 1
  return suggestions
    .filter(({ kind }) => kind === 'face')
    .map(({ keep }) => {
      const wearsIt = crown < keep.top && keep.top - crown < (keep.bottom - keep.top) * 0.6
      return wearsIt ? { ...keep, top: crown } : keep
    })
}

/** The eyes, nose and mouth. */
function featuresOf({ left, top, right, bottom }: Region): Region {
  const [side, height] = [(right - left) * 0.2, bottom - top]
  return {
    left: left + side,
    right: right - side,
    top: top + height * 0.12,
    bottom: bottom - height * 0.22
  }
}

/** Moves, and widens if it must, just enough to see all of `keep`; its top when it cannot. */
function bringIntoView(framing: Framing, keep: Region, sizes: Sizes): Framing {
  const widest = widestView(sizes.photo, sizes.output)
  const zoom = Math.max(1, Math.min(framing.zoom, zoomToHold(keep, sizes)))
  const reachX = (USABLE * widest.width) / zoom / 2
  const reachY = (USABLE * widest.height) / zoom / 2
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
    if (!touches) return spared
    // A small head alone on the bottom edge looks as severed as a body without one.
    const height = head.bottom - head.top
    const shoulders = Math.min(head.bottom + 2 * height, head.top + (view.bottom - view.top) / 2, 1)
    return bringIntoView(spared, { ...head, bottom: Math.max(head.bottom, shoulders) }, sizes)
  }, framing)
}

/** Where to look when the photo has not been read: a little above the middle, where heads are. */
const PLAIN_SUBJECT: Point = { x: 0.5, y: 0.4 }
const PLAIN_HEAD: Region = { left: 0.42, top: 0.25, right: 0.58, bottom: 0.55 }
const CLOSEST_PLAIN_ZOOM = 1.9
const THIRDS = [
  { x: 0.3, y: 0.35 },
  { x: 0.7, y: 0.35 },
  { x: 0.7, y: 0.7 },
  { x: 0.3, y: 0.7 }
]

/** In views: the subject in the middle, then toward either side, then low in the frame. */
const OFFSETS = [
  [0, 0],
  [-0.25, 0],
  [0.25, 0],
  [0, -0.25]
] as const

/** Every view worth trying for each size, best first. */
function candidatesFor(
  suggestions: readonly SuggestedFraming[],
  sizes: Sizes
): Record<ShotSize, Framing[]> {
  const plain = suggestions.length === 0
  const closest = Math.min(plain ? CLOSEST_PLAIN_ZOOM : CLOSEST_AUTOMATIC_ZOOM, sharpestZoom(sizes))
  const closeZoom = Math.min(closest, 2.2)
  const mediumZoom = closest >= 2 ? 1.55 : Math.min(closest, 1.5)
  const widest = widestView(sizes.photo, sizes.output)
  const ofKind = (wanted: SuggestedFraming['kind']): SuggestedFraming[] =>
    suggestions.filter(({ kind }) => kind === wanted)
  const [found] = ofKind('subject')
  const subject = found ?? PLAIN_SUBJECT

  // Where a whole head would keep the camera back, closer shots look at its features.
  const heads = plain ? [PLAIN_HEAD] : headsOf(suggestions)
  const headsWithin = (zoom: number): Region[] =>
    heads.map((head) => (zoomToHold(head, sizes) < zoom ? featuresOf(head) : head))
  const view = ({ x, y }: Point, zoom: number, guarded: Region[], keep?: Region): Framing => {
    const fitted = fitFraming({ x, y, zoom }, sizes, closest)
    return spareHeads(keep ? bringIntoView(fitted, keep, sizes) : fitted, guarded, sizes)
  }
  /** Views of the subject, with its top in sight. */
  const compositions = (zoom: number, guarded: Region[]): Framing[] => {
    const whole = found && zoomToHold(found.keep, sizes) >= zoom ? found.keep : undefined
    const y = Math.min(subject.y, (found?.keep.top ?? 1) + (USABLE * widest.height) / zoom / 2)
    return OFFSETS.map(([right, down]) => {
      const x = subject.x + (right * widest.width) / zoom
      return view({ x, y: y + (down * widest.height) / zoom }, zoom, guarded, whole ?? guarded[0])
    })
  }

  const nearHeads = headsWithin(1.3)
  const faces = ofKind('face').map((face) => view(face, Math.max(face.zoom, closeZoom), nearHeads))
  const tip = found ? [{ x: found.x, y: found.keep.top }] : []
  const details = [...ofKind('detail'), ...ofKind('face'), ...tip, ...THIRDS].map((spot) =>
    view(spot, closest, headsWithin(closeZoom))
  )
  return {
    wide: [compositions(1, heads)[0]!, ...compositions(1.25, heads)],
    medium: compositions(mediumZoom, nearHeads),
    close: [...faces, ...compositions(closeZoom, nearHeads), ...details],
    detail: details
  }
}

/** The first choice goes to the aims that plans use most. */
function choosingOrder(take: number): ShotSize[] {
  return take === 0 ? ['wide', 'close', 'medium', 'detail'] : ['wide', 'detail', 'close', 'medium']
}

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
    const order = choosingOrder(Math.floor(chosen.length / SHOT_SIZES.length))
    const options = candidates[order[chosen.length % order.length]!]
    const likeness = options.map((option) =>
      Math.max(MOST_SHARED, ...chosen.map((other) => framingLikeness(option, other, sizes)))
    )
    // The first wide shot and close-up are what their names promise, however alike they look.
    const promised = chosen.length < choosingOrder(0).indexOf('medium')
    chosen.push(options[promised ? 0 : likeness.indexOf(Math.min(...likeness))]!)
  }
  return ({ size, take }) => {
    const place = take * SHOT_SIZES.length + choosingOrder(take).indexOf(size)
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
