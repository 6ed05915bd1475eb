import type { Role, SourceFile } from '@photovideo/domain'
import { frameToPicture, probeVideo } from '@photovideo/media'
import { inputFor, sourceVideoOf, type Production, type Take } from '../production'
import type { ClipLimits } from '../../providers/provider'
import { cutStretch, fitPicture, openFramed } from './fitInputs'
import type { ModelCanvas } from './modelCanvas'
import { packReferences } from './packReferences'

export interface Chain extends Production {
  limits: ClipLimits
  canvas: ModelCanvas
  /** The model's rate. */
  clipFps: number
}

export interface ClipPlace {
  /** In the take, in the model's frames. */
  firstFrame: number
  frames: number
  isLast: boolean
  /** The frame that it carries on from: yuv420p, the size of the canvas's window. */
  startFrame: Buffer | null
}

/** Clips of these modes each follow their own stretch of a video, not the clip before. */
export function followsSourceVideo({ work: { mode } }: Production): boolean {
  return mode === 'videoEdit' || mode === 'upscale' || mode === 'motionControl'
}

/** Prepares what all of a take's clips share, and gives each clip's inputs. */
export async function prepareInputs(
  chain: Chain,
  { shot }: Take
): Promise<(place: ClipPlace) => Promise<SourceFile[]>> {
  const { work, canvas, signal } = chain
  const framing = shot?.plan[shot.index]?.framing
  const fitted = async (role: Role): Promise<SourceFile> =>
    fitPicture(work, await openFramed(inputFor(work, role), framing, chain.size), role, canvas)

  if (followsSourceVideo(chain)) {
    const probe = await probeVideo(sourceVideoOf(work).path, signal)
    const character = work.mode === 'motionControl' ? [await fitted('character')] : []
    return async (place) => [
      ...character,
      await cutStretch(chain, probe, { ...place, canvas, fps: chain.clipFps })
    ]
  }

  const references = await packReferences(work, chain.limits.maxReferences)
  const startRole = work.mode === 'transition' ? 'firstFrame' : 'image'
  const start = async (frame: Buffer | null): Promise<SourceFile[]> => {
    if (!frame)
      return work.inputs.some(({ role }) => role === startRole) ? [await fitted(startRole)] : []
    const picture = await frameToPicture(frame, canvas.window, signal)
    return [await fitPicture(work, picture, startRole, canvas)]
  }
  return async ({ startFrame, isLast }) => [
    ...(await start(startFrame)),
    ...(work.mode === 'transition' && isLast ? [await fitted('lastFrame')] : []),
    ...references
  ]
}
