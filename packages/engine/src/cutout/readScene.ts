import { snapToEdges } from '../depth/snapToEdges'
import { findPeople, wholePicture } from '../people/findPeople'
import { drawMattes, type Pose } from '../people/readPose'
import { boundsOf, largestBlob } from '../planes/blobs'
import { resamplePlane, toBytes } from '../planes/filters'
import type { Plane, RgbPixels } from '../planes/pixels'
import { outlinePeople, outlineProminentThing } from './findSubject'

export interface SceneReading {
  people: Pose[]
  /** 255 on the people, or else on the most prominent thing; null for scenery. */
  subject: Plane | null
}

/** People who cover less of the picture than this share of its prominent thing are passers-by. */
const LEAST_SHARE = 0.25

function areaOf({ data }: Plane): number {
  return data.reduce((sum, value) => sum + value / 255, 0)
}

/** A figure too small for the detector to see in the whole picture is seen in a closer look. */
async function peopleIn(picture: RgbPixels, thing: Plane | null): Promise<Pose[]> {
  const people = await findPeople(picture, [wholePicture(picture)])
  if (people.length > 0 || !thing) return people
  const { left, top, right, bottom } = boundsOf(largestBlob(thing), thing)
  const side = 1.3 * Math.max((right - left) * picture.width, (bottom - top) * picture.height)
  if (side > 0.75 * wholePicture(picture).side) return []
  const centre = {
    x: ((left + right) / 2) * picture.width,
    y: ((top + bottom) / 2) * picture.height
  }
  return findPeople(picture, [{ ...centre, side, angle: 0 }])
}

function tidyOutline(mask: Plane, picture: RgbPixels): Plane {
  return snapToEdges(mask, picture, { radius: 4, votes: 32, colourTolerance: 80, leastStep: 128 })
}

/** The map may be of any size. */
export function maskOfPeople(
  picture: RgbPixels,
  map: Plane | null,
  people: readonly Pose[]
): Plane {
  const matte = drawMattes(people, picture)
  return tidyOutline(
    map ? outlinePeople(picture, toBytes(resamplePlane(map, picture)), matte) : matte,
    picture
  )
}

/** Who and what a small picture is of. Without depth, only people are found. For worker threads. */
export async function readScene(picture: RgbPixels, map: Plane | null): Promise<SceneReading> {
  const depth = map && toBytes(resamplePlane(map, picture))
  const thing = depth && outlineProminentThing(picture, depth)
  const people = await peopleIn(picture, thing)
  const ofPeople = areaOf(drawMattes(people, picture)) > (thing ? LEAST_SHARE * areaOf(thing) : 0)
  const subject = ofPeople
    ? maskOfPeople(picture, depth, people)
    : thing && tidyOutline(thing, picture)
  return { people, subject: subject?.data.some((value) => value > 127) ? subject : null }
}
