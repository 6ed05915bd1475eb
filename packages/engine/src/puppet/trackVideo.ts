import type { RenderContext, SourceFile } from '@photovideo/domain'
import { decodeFrames, shrinkToFit } from '@photovideo/media'
import { sight } from '../cutout/sight'
import type { Square } from '../people/square'
import { skeletonOf, type Skeleton } from './skeleton'

/** Poses read for each second of video; frames between them are interpolated. */
export const TRACKING_RATE = 12
const LONG_SIDE = 720

/** Searching costs ten times what following does, so it thins out while nobody is found. */
function isTimeToSearch(framesLost: number): boolean {
  return framesLost % (framesLost < TRACKING_RATE ? 3 : TRACKING_RATE) === 0
}

/** A skeleton, or null, for each tracked frame of the video's first `seconds`. */
export async function trackVideo(
  video: SourceFile,
  seconds: number,
  { signal, onProgress }: RenderContext
): Promise<(Skeleton | null)[]> {
  const size = shrinkToFit(video, LONG_SIDE)
  const frames = Math.ceil(seconds * TRACKING_RATE)
  const decoding = { size, fps: TRACKING_RATE, frames, pixelFormat: 'rgb24', signal } as const
  const skeletons: (Skeleton | null)[] = []
  let last = null as Square | null
  let framesLost = 0
  const follow = async (data: Buffer): Promise<void> => {
    const pose = await sight().call(
      'followPerson',
      { ...size, data },
      last,
      isTimeToSearch(framesLost)
    )
    last = pose?.body ?? null
    framesLost = pose ? 0 : framesLost + 1
    skeletons.push(pose && skeletonOf(pose.landmarks))
    onProgress(skeletons.length / frames)
  }
  // Each frame is decoded while the one before is read.
  let following: Promise<void> | undefined
  for await (const data of decodeFrames(video.path, decoding)) {
    await following
    signal.throwIfAborted()
    following = follow(data)
    // It is awaited in its turn; until then a failure is not an unhandled one.
    following.catch(() => {})
  }
  await following
  return skeletons
}
