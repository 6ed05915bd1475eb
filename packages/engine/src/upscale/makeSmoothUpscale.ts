import type { ClipRequest, RenderContext } from '@photovideo/domain'
import { probeVideo, shrinkToFit, transcodeVideo } from '@photovideo/media'
import { requiredInput } from '../render/inputs'

/** Finds the in-between frames and sharpens at the source's size, where both cost least. */
export async function makeSmoothUpscale(
  request: ClipRequest,
  context: RenderContext
): Promise<void> {
  const { path } = requiredInput(request, 'sourceVideo')
  const { width, height } = request.size
  const probe = await probeVideo(path, context.signal)
  await transcodeVideo(path, {
    ...request,
    probe,
    size: shrinkToFit(probe, Math.max(width, height)),
    interpolate: true,
    filter: `unsharp=3:3:0.4,scale=${width}:${height}:flags=lanczos,setsar=1`,
    signal: context.signal,
    onProgress: (seconds) => context.onProgress((seconds * request.fps) / request.frames)
  })
}
