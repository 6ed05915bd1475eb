import type { Region, SuggestedFraming } from '@photovideo/domain'
import type { SceneReading } from '../cutout/readScene'
import type { Point } from '../people/square'
import { boundsOf, largestBlob } from '../planes/blobs'
import type { RgbPixels } from '../planes/pixels'
import { findDetails } from './findDetails'
import { headOfPerson, headOfSilhouette } from './findHead'

const WHOLE: Region = { left: 0, top: 0, right: 1, bottom: 1 }
const CLOSEST = 3
/** The share of a view that its region fills. */
const FILL = { wide: 0, subject: 0.8, face: 0.55, detail: 0.4 }

function within(value: number, least: number, most: number): number {
  return Math.round(Math.min(Math.max(value, least), most) * 1000) / 1000
}

function around({ x, y }: Point, reach: number): Region {
  return { left: x - reach, top: y - reach, right: x + reach, bottom: y + reach }
}

function union(regions: readonly Region[]): Region {
  const all = (edge: keyof Region): number[] => regions.map((region) => region[edge])
  return {
    left: Math.min(...all('left')),
    top: Math.min(...all('top')),
    right: Math.max(...all('right')),
    bottom: Math.max(...all('bottom'))
  }
}

/** A view on the picture that holds a region. */
function framing(kind: SuggestedFraming['kind'], region: Region): SuggestedFraming {
  const keep = { ...region }
  for (const edge of ['left', 'top', 'right', 'bottom'] as const)
    keep[edge] = within(keep[edge], 0, 1)
  const extent = Math.max(keep.right - keep.left, keep.bottom - keep.top)
  const zoom = within(FILL[kind] / extent, 1, CLOSEST)
  const half = Math.ceil(500 / zoom) / 1000
  const centre = (from: number, to: number): number => within((from + to) / 2, half, 1 - half)
  return { kind, x: centre(keep.left, keep.right), y: centre(keep.top, keep.bottom), zoom, keep }
}

/** The whole picture, its subject, each head and its details, in that order. */
export function suggestFramings(picture: RgbPixels, scene: SceneReading): SuggestedFraming[] {
  const silhouette = scene.subject && largestBlob(scene.subject)
  const heads = scene.people.map((person) => headOfPerson(person, picture, scene.subject))
  const otherHead = heads.length === 0 && silhouette && headOfSilhouette(silhouette, picture)
  if (otherHead) heads.push(otherHead)
  const details = findDetails(picture, heads)
  const parts = silhouette ? [boundsOf(silhouette, picture), ...heads] : heads
  // Scenery has no subject to keep whole; the eye goes to its liveliest part.
  const subject = parts.length > 0 ? union(parts) : details[0] && around(details[0], 0.2)
  return [
    framing('wide', subject ?? WHOLE),
    ...(subject ? [framing('subject', subject)] : []),
    ...heads.map((head) => framing('face', head)),
    ...details.map((point) => framing('detail', around(point, 0.08)))
  ]
}
