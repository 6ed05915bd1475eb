import { readDirection, type ClipRequest, type RenderContext } from '@photovideo/domain'
import { openFrame, probeVideo, readFrame } from '@photovideo/media'
import { prepareDepth, measureDepth } from '../depth/estimateDepth'
import { readPixels, toSharp } from '../planes/pixels'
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

/** The added part of Extend: the camera carries on over the source's last frame. */
export async function makeCarryOn(request: ClipRequest, context: RenderContext): Promise<void> {
  const { path } = requiredInput(request, 'sourceVideo')
  const { size, frames, fps } = request
  const { signal } = context
  const direction = readDirection(request.prompt)
  await film(request, context, async () => {
    const probe = await probeVideo(path, signal)
    const end = { size, atSec: probe.lastFrameSec, probe, signal }
    const [frame, motion, pixels, { ready }] = await Promise.all([
      // The frame that is shown never passes through RGB, so no number of extensions shifts its colour.
      readFrame(path, end),
      readFinalMotion(path, probe, signal),
      openFrame(path, end).then(readPixels),
      prepareDepth()
    ])
    const depth = ready ? (await measureDepth(toSharp(pixels))).grown : null
    const views = onwardViews(motion, direction, { frames, fps, parallax: ready })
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
