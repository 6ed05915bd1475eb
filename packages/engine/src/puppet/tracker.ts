import { closerLooks, findPeople, wholePicture } from '../people/findPeople'
import { readPose, type Pose } from '../people/readPose'
import type { RgbPixels } from '../planes/pixels'
import { skeletonOf, type Skeleton } from './skeleton'

/** Poses read for each second of video; frames between them are interpolated. */
export const TRACKING_RATE = 12

/** Searching costs ten times what following does, so it thins out while nobody is found. */
function isTimeToSearch(framesLost: number): boolean {
  return framesLost % (framesLost < TRACKING_RATE ? 3 : TRACKING_RATE) === 0
}

/** Follows the largest person through a video's frames, and finds another when they are lost. */
export function openTracker(): (frame: RgbPixels) => Promise<Skeleton | null> {
  let last: Pose | null = null
  let framesLost = 0
  async function search(frame: RgbPixels): Promise<Pose | null> {
    const [large] = await findPeople(frame, [wholePicture(frame)])
    return large ?? (await findPeople(frame, closerLooks(frame)))[0] ?? null
  }
  return async (frame) => {
    last &&= await readPose(frame, last.body, 'quick')
    if (!last && isTimeToSearch(framesLost)) last = await search(frame)
    framesLost = last ? 0 : framesLost + 1
    return last && skeletonOf(last.landmarks)
  }
}
