import type { SourceFile } from '@photovideo/domain'
import { decodeFrames, shrinkToFit } from '@photovideo/media'
import { withWorker } from '../threads/workerCalls'
import type { Skeleton } from './skeleton'
import { TRACKING_RATE } from './tracker'
import type { TrackerCalls } from './tracker.worker'

const WORKER = new URL('./tracker.worker.ts', import.meta.url)
const LONG_SIDE = 720

/** A skeleton, or null, for each tracked frame of the video's first `seconds`. */
export function trackVideo(
  video: SourceFile,
  seconds: number,
  signal: AbortSignal,
  onProgress: (fraction: number) => void
): Promise<(Skeleton | null)[]> {
  const size = shrinkToFit(video, LONG_SIDE)
  const frames = Math.ceil(seconds * TRACKING_RATE)
  const decoding = { size, fps: TRACKING_RATE, frames, pixelFormat: 'rgb24', signal } as const
  return withWorker<TrackerCalls, (Skeleton | null)[]>(WORKER, signal, async (worker) => {
    const skeletons = []
    for await (const data of decodeFrames(video.path, decoding)) {
      skeletons.push(await worker.call('follow', { ...size, data }))
      onProgress(skeletons.length / frames)
    }
    return skeletons
  })
}
