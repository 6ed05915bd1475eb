import {
  WHOLE_PHOTO,
  framedRegion,
  regionSeen,
  type CameraView,
  type Framing,
  type Region,
  type Stage
} from '@photovideo/domain'
import { prominenceOf } from '../cutout/findSubject'
import { sight, smallCopy } from '../cutout/sight'
import type { DepthMap } from '../depth/depthMap'

import { resamplePlane, toBytes } from '../planes/filters'
import { sizeWithArea } from '../planes/pixels'
import { clamp01 } from './numbers'

/** With no subject known: heads are more often above the middle than below it. */
const UNKNOWN_SUBJECT = { x: 0.5, y: 0.4 }
const SCENERY = { x: 0.5, y: 0.47 }
/** Above the subject, in views. */
const HEADROOM = 0.08
const SURVEYED_CELLS = 16_000
/** A cell starts to count once it stands out by this, of 255, and counts fully at twice this. */
const PROMINENT = 40
/** The share of those cells that may lie above the subject's top. */
const STRAYS = 0.02
/** As a share of the photo. */
const SMALLEST_SURE_SUBJECT = 0.02
/** A crop that keeps more of the photo than this is not worth looking for faces in. */
const NEARLY_WHOLE = 0.9

/** A centre that keeps `low` to `high` within `reach`, moved as little as it can be; `low` first. */
function covering(centre: number, reach: number, low: number, high: number): number {
  return Math.min(Math.max(centre, high - reach), low + reach)
}

/** The middle of the photo, as the Composer shows it, moved only if it would cut the main face. */
export async function cropToFaces(picture: string | undefined, stage: Stage): Promise<Region> {
  const middle = framedRegion(WHOLE_PHOTO, stage)
  const [width, height] = [middle.right - middle.left, middle.bottom - middle.top]
  if (!picture || width * height > NEARLY_WHOLE) return middle
  const framings = await sight().call('suggestFramings', await smallCopy(picture), null)
  const face = framings.find(({ kind }) => kind === 'face')?.keep
  if (!face) return middle
  const x = covering(0.5, width * (0.5 - HEADROOM), face.left, face.right)
  const y = covering(0.5, height * (0.5 - HEADROOM), face.top, face.bottom)
  return framedRegion({ x, y, zoom: 1 }, stage)
}

/** Every cell has a say, by how far it stands out, so that two near-equal photos get one framing. */
function subjectCentre(depth: DepthMap | null, viewHeight: number): { x: number; y: number } {
  if (!depth) return UNKNOWN_SUBJECT
  const small = toBytes(resamplePlane(depth, sizeWithArea(depth, SURVEYED_CELLS)))
  const { width, height, data } = prominenceOf(small)
  const say = (at: number): number => clamp01(data[at]! / PROMINENT - 1)
  let [total, x, y] = [0, 0, 0]
  for (let at = 0; at < data.length; at++) {
    total += say(at)
    x += (say(at) * ((at % width) + 0.5)) / width
    y += (say(at) * at) / data.length
  }
  if (total === 0) return SCENERY
  let first = 0
  for (let above = 0; above < total * STRAYS; first++) above += say(first)
  const top = Math.floor(first / width) / height
  const sure = clamp01(total / data.length / SMALLEST_SURE_SUBJECT)
  const toward = (from: number, to: number): number => from + (to - from) * sure
  return {
    x: toward(SCENERY.x, x / total),
    y: toward(SCENERY.y, Math.min(y / total, top + viewHeight * (0.5 - HEADROOM)))
  }
}

/** The widest framing within a crop that closes on the subject, and keeps its top in a move's `ends`. */
export function aimAtSubject(
  depth: DepthMap | null,
  crop: Region,
  ends: readonly CameraView[]
): Framing {
  const nearest = ends.map((view) => regionSeen(view, 1))
  const { x, y } = subjectCentre(depth, Math.min(...nearest.map(({ top, bottom }) => bottom - top)))
  const within = (centre: number, low: number, high: number, side: 'width' | 'height'): number => {
    const half = Math.min(...ends.map((view) => view[side])) / 2
    return Math.min(Math.max(centre, low + half), high - half)
  }
  return {
    x: within(x, crop.left, crop.right, 'width'),
    y: within(y, crop.top, crop.bottom, 'height'),
    zoom: 1
  }
}
