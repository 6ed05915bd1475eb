import type { RgbPixels } from '../planes/pixels'
import { closerLooks, findPeople, wholePicture } from './findPeople'
import { glanceAtPose, type Sighting } from './readPose'
import type { Square } from './square'

/** The person who was in `last`; failing that, if it may search, the largest person in the frame. */
export async function followPerson(
  frame: RgbPixels,
  last: Square | null,
  maySearch: boolean
): Promise<Pick<Sighting, 'landmarks' | 'body'> | null> {
  let pose = last ? await glanceAtPose(frame, last) : null
  for (const looks of maySearch ? [[wholePicture(frame)], closerLooks(frame)] : []) {
    pose ??= (await findPeople(frame, looks, 1))[0] ?? null
  }
  return pose && { landmarks: pose.landmarks, body: pose.body }
}
