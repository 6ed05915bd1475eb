import { readDirection, type ClipRequest, type RenderContext } from '@photovideo/domain'
import { openFrame, probeVideo, readFrame } from '@photovideo/media'
import { prepareDepth, measureDepth } from '../depth/estimateDepth'
import { readPixels, toSharp } from '../planes/pixels'
import { film } from '../render/film'
import { requiredInput } from '../render/inputs'
import { smoothStep } from '../render/numbers'
import { allocatePlate, borderFor } from '../render/plates'
import { shapeRelief, storeRelief } from '../render/relief'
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
    const maps = ready ? await shapeRelief((await measureDepth(toSharp(pixels))).grown, size) : null
    const views = onwardViews(motion, direction, { frames, fps, parallax: ready })
    return async (bench) => {
      const border = borderFor(views, size)
      const plate = allocatePlate(bench, { ...size, region: WHOLE_FRAME, border, halved: true })
      const order = { plate, pixels: bench.store(frame) }
      await bench.ask('fillPlate', () => order)
      return {
        take: { views, plates: views.map(() => plate), relief: maps && storeRelief(bench, maps) },
        direction,
        strength: (at) => smoothStep(at / fps / LOOK_FADE_SEC),
        brightness: meanLuma(pixels)
      }
    }
  })
}
