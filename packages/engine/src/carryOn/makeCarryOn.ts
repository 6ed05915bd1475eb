import { readDirection, type ClipRequest, type RenderContext, type Size } from '@photovideo/domain'
import { frameToPicture, probeVideo, readFrame } from '@photovideo/media'
import type { DepthMap } from '../depth/depthMap'
import { prepareDepth, measureDepth } from '../depth/estimateDepth'
import { readPixels, toSharp, type RgbPixels } from '../planes/pixels'
import { film } from '../render/film'
import { requiredInput } from '../render/inputs'
import { smoothStep } from '../render/numbers'
import { borderFor, storePlate } from '../render/plates'
import { storeRelief } from '../render/relief'
import { meanLuma } from '../render/scene'
import { readFinalMotion } from './finalMotion'
import { onwardViews } from './onwardViews'

const LOOK_FADE_SEC = 1.5
const WHOLE_FRAME = { left: 0, top: 0, right: 1, bottom: 1 }

/** The frame that is shown never passes through RGB, so no number of extensions shifts its colour. */
async function survey(
  frame: Buffer,
  size: Size,
  signal: AbortSignal
): Promise<{ frame: Buffer; pixels: RgbPixels; depth: DepthMap | null }> {
  const pixels = await readPixels(await frameToPicture(frame, size, signal))
  const { ready } = await prepareDepth()
  return { frame, pixels, depth: ready ? (await measureDepth(toSharp(pixels))).grown : null }
}

/** The added part of Extend: the camera carries on over the source's last frame. */
export async function makeCarryOn(request: ClipRequest, context: RenderContext): Promise<void> {
  const { path } = requiredInput(request, 'sourceVideo')
  const { size, frames, fps } = request
  const { signal } = context
  const direction = readDirection(request.prompt)
  await film(request, context, async () => {
    const probe = await probeVideo(path, signal)
    const end = { size, atSec: probe.lastFrameSec, probe, signal }
    const [{ frame, pixels, depth }, motion] = await Promise.all([
      readFrame(path, end).then((last) => survey(last, size, signal)),
      readFinalMotion(path, probe, signal)
    ])
    const views = onwardViews(motion, direction, { frames, fps, parallax: depth !== null })
    return async (bench) => {
      const border = borderFor(views, size)
      const shape = { ...size, region: WHOLE_FRAME, border, halved: true }
      const plate = await storePlate(bench, shape, { frame })
      return {
        take: {
          views,
          plates: views.map(() => plate),
          relief: depth && (await storeRelief(bench, depth, size))
        },
        direction,
        strength: (at) => smoothStep(at / fps / LOOK_FADE_SEC),
        brightness: meanLuma(pixels)
      }
    }
  })
}
