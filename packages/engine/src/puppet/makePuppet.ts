import {
  UserFacingError,
  WHOLE_PHOTO,
  cameraPath,
  readDirection,
  smallestPathOf,
  viewAlong,
  type CameraView,
  type ClipRequest,
  type Framing,
  type Region,
  type RenderContext,
  type Size
} from '@photovideo/domain'
import { depthIfAny, sight, smallCopy } from '../cutout/sight'
import type { RgbPixels } from '../planes/pixels'
import { film, progressOfFrames } from '../render/film'
import { requiredInput } from '../render/inputs'
import { openPhoto } from '../render/photo'
import { widthNeeded } from '../render/plates'
import { meanLuma } from '../render/scene'
import { progressPart } from '../threads/progressPart'
import { withWorker, type WorkerCalls } from '../threads/workerCalls'
import { changingPlates } from './changingPlates'
import { performanceOf, type Performance } from './performance'
import type { Puppet, PuppetCalls } from './puppet.worker'
import { stagePuppet } from './stagePuppet'
import { TRACKING_RATE, trackVideo } from './trackVideo'

const WORKER = new URL('./puppet.worker.ts', import.meta.url)
/** Fewer sightings than this are a passing mistake of the detector's. */
const LEAST_SIGHTINGS = 4
/** The share of the work that tracking stands for. */
const TRACKING = 0.45

/** The camera holds still unless the prompt moves it. */
function viewsOf(request: ClipRequest, photo: Size, framing: Framing): CameraView[] {
  const { move = 'still', pace } = readDirection(request.prompt)
  const path = cameraPath(move, pace, framing, { photo, output: request.size, parallax: false })
  return progressOfFrames(request.frames).map((progress) => viewAlong(path, progress))
}

function nobodyIn(input: string): UserFacingError {
  return new UserFacingError(
    'no_person',
    `No person was found in the ${input}. Use one that shows a face and shoulders.`
  )
}

/** The character in movable parts, and where its head is. */
async function cutOutCharacter(
  path: string,
  decoding: Promise<RgbPixels>,
  signal: AbortSignal
): Promise<{ puppet: Puppet; head: Region }> {
  return withWorker(WORKER, signal, async (cutter: WorkerCalls<PuppetCalls>) => {
    const [picture, small, depth] = await Promise.all([decoding, smallCopy(path), depthIfAny(path)])
    const character = await sight().call('findCharacter', small, depth)
    if (!character) throw nobodyIn('character image')
    return { puppet: await cutter.call('cutOut', picture, character), head: character.head }
  })
}

/** Prepares the character and tracks the video side by side. If one fails, the other is stopped. */
async function rehearse(
  request: ClipRequest,
  decoding: Promise<RgbPixels>,
  context: RenderContext
): Promise<{ puppet: Puppet; head: Region; performance: Performance }> {
  const over = new AbortController()
  const signal = AbortSignal.any([context.signal, over.signal])
  const video = requiredInput(request, 'motionVideo')
  const [character, skeletons] = await Promise.all([
    cutOutCharacter(smallestPathOf(requiredInput(request, 'character')), decoding, signal),
    trackVideo(video, request.frames / request.fps, { ...context, signal })
  ]).finally(() => over.abort())
  if (skeletons.filter(Boolean).length < LEAST_SIGHTINGS) throw nobodyIn('motion video')
  return { ...character, performance: performanceOf(skeletons) }
}

export async function makePuppet(request: ClipRequest, context: RenderContext): Promise<void> {
  const photo = await openPhoto(requiredInput(request, 'character').path)
  const plainViews = viewsOf(request, photo.size, WHOLE_PHOTO)
  const decoding = photo.decode(widthNeeded(plainViews, request.size))
  const rehearsal = rehearse(request, decoding, progressPart(context, 0, TRACKING))
  const [picture, { puppet, head, performance }] = await Promise.all([decoding, rehearsal])
  // Where the frame is a crop of the picture, it leaves the head some room above it.
  const y = head.top + 0.32 * plainViews[0]!.height
  const views = viewsOf(request, photo.size, { x: (head.left + head.right) / 2, y, zoom: 1 })
  await film(request, progressPart(context, TRACKING, 1), async () => async (bench) => {
    const draw = stagePuppet(bench, puppet, performance)
    return {
      ...changingPlates(bench, picture, views, (frame, canvas) =>
        draw((frame * TRACKING_RATE) / request.fps, canvas)
      ),
      direction: readDirection(request.prompt),
      brightness: meanLuma(picture)
    }
  })
}
