import type { Size } from '@photovideo/domain'
import type { RgbPixels } from '../planes/pixels'
import { detectBodies, distinctDetections, type Detection } from './detectBodies'
import { NOSE } from './joints'
import { readPose, type Pose } from './readPose'
import { distance, type Square } from './square'

const MOST_PEOPLE = 6
/** Following a person takes less than finding one: a tower has scored 0.6. */
const SURE_PRESENCE = 0.7

export function wholePicture({ width, height }: Size): Square {
  return { x: width / 2, y: height / 2, side: Math.max(width, height), angle: 0 }
}

/** Overlapping squares that cover the picture: the detector sees only faces that are large in one. */
export function closerLooks({ width, height }: Size): Square[] {
  const side = Math.max(width, height) * 0.4
  const centres = (length: number): number[] => {
    const count = Math.max(1, Math.ceil((length - side) / (0.75 * side) - 0.01) + 1)
    if (count === 1) return [length / 2]
    return Array.from({ length: count }, (_, i) => side / 2 + (i * (length - side)) / (count - 1))
  }
  return centres(height).flatMap((y) => centres(width).map((x) => ({ x, y, side, angle: 0 })))
}

/**
 * The people within some squares, largest first. The detector and the landmark model must agree on
 * each: either alone finds people in dogs and plants. Only for worker threads.
 */
export async function findPeople(
  picture: RgbPixels,
  looks: readonly Square[],
  most = MOST_PEOPLE
): Promise<Pose[]> {
  const detections: Detection[] = []
  for (const look of looks) detections.push(...(await detectBodies(picture, look)))
  const people: Pose[] = []
  const likeliest = distinctDetections(detections).slice(0, MOST_PEOPLE)
  for (const { face, body } of likeliest.sort((a, b) => b.body.side - a.body.side)) {
    if (people.length === most) break
    const pose = await readPose(picture, body)
    if (!pose || pose.presence < SURE_PRESENCE) continue
    if (distance(pose.landmarks[NOSE]!, face) < face.side) people.push(pose)
  }
  return people.sort((a, b) => b.body.side - a.body.side)
}
