import type { ClipRequest, RenderContext } from '@photovideo/domain'
import { probeVideo, shrinkToFit } from '@photovideo/media'
import { requiredInput } from '../render/inputs'
import { inTurn } from '../render/turns'
import { encodeSteps } from '../rework/encodeSteps'
import { repainted } from '../rework/steps'
import { smoothSteps } from './smoothSteps'

const SHARPENING = 0.4

/** Finds the in-between frames and sharpens at the source's size, where both cost least. */
export async function makeSmoothUpscale(
  request: ClipRequest,
  { signal, onProgress }: RenderContext
): Promise<void> {
  const { path } = requiredInput(request, 'sourceVideo')
  const { outputPath, fps, frames } = request
  const { width, height } = request.size
  const probe = await probeVideo(path, signal)
  const size = shrinkToFit(probe, Math.max(width, height))
  const encoding = {
    ...{ outputPath, size, fps, signal },
    filter: `scale=${width}:${height}:flags=lanczos,setsar=1`,
    onFrame: (count: number) => onProgress(count / frames)
  }
  await inTurn(request.size, signal, () =>
    encodeSteps(encoding, (bench) => {
      const smooth = smoothSteps(bench, path, { probe, size, fps, frames, signal })
      return repainted(bench, smooth, size, (from, to) =>
        bench.ask('sharpenFrame', () => [from, to, size.width, size.height, SHARPENING])
      )
    })
  )
}
