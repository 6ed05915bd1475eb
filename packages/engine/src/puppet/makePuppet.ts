import {
  UserFacingError,
  WHOLE_PHOTO,
  cameraPath,
  readDirection,
  viewAlong,
  type CameraView,
  type ClipRequest,
  type Framing,
  type Region,
  type RenderContext,
  type Size
} from '@photovideo/domain'
import { depthIfAny, smallCopy } from '../cutout/sight'
import type { RgbPixels } from '../planes/pixels'
import { film, progressOfFrames } from '../render/film'
import { requiredInput } from '../render/inputs'
import { openPhoto } from '../render/photo'
import { widthNeeded } from '../render/plates'
import { meanLuma } from '../render/scene'
import { withWorker, type WorkerCalls } from '../threads/workerCalls'
import { changingPlates } from './changingPlates'
import type { PuppetCalls } from './puppet.worker'
import { TRACKING_RATE } from './tracker'
import { trackVideo } from './trackVideo'

type Puppeteer = WorkerCalls<PuppetCalls>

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

/** Cuts out the character and teaches it the video's moves. Returns where its head is. */
async function rehearse(
  puppeteer: Puppeteer,
  picture: Promise<RgbPixels>,
  request: ClipRequest,
  context: RenderContext
): Promise<Region> {
  const { path } = requiredInput(request, 'character')
  const tracking = new AbortController()
  const signal = AbortSignal.any([context.signal, tracking.signal])
  const cutOut = async (): Promise<Region> => {
    const head = await puppeteer.call(
      'cutOut',
      ...(await Promise.all([picture, smallCopy(path), depthIfAny(path)]))
    )
    if (head) return head
    throw new UserFacingError(
      'no_person',
      'No person was found in the character image. Use one that shows a face and shoulders.'
    )
  }
  const [head, skeletons] = await Promise.all([
    cutOut(),
    trackVideo(
      requiredInput(request, 'motionVideo'),
      request.frames / request.fps,
      signal,
      (fraction) => context.onProgress(TRACKING * fraction)
    )
  ]).finally(() => tracking.abort())
  if (skeletons.filter(Boolean).length < LEAST_SIGHTINGS) {
    throw new UserFacingError(
      'no_person',
      'No person was found in the motion video. Use one that shows a face and shoulders.'
    )
  }
  await puppeteer.call('rehearse', skeletons)
  return head
}

export async function makePuppet(request: ClipRequest, context: RenderContext): Promise<void> {
  const photo = await openPhoto(requiredInput(request, 'character').path)
  const plainViews = viewsOf(request, photo.size, WHOLE_PHOTO)
  await withWorker<PuppetCalls, void>(WORKER, context.signal, async (puppeteer) => {
    const decoding = photo.decode(widthNeeded(plainViews, request.size))
    const head = await rehearse(puppeteer, decoding, request, context)
    // Where the frame is a crop of the picture, it leaves the head some room above it.
    const y = head.top + 0.32 * plainViews[0]!.height
    const views = viewsOf(request, photo.size, { x: (head.left + head.right) / 2, y, zoom: 1 })
    const picture = await decoding
    const onProgress = (fraction: number): void =>
      context.onProgress(TRACKING + (1 - TRACKING) * fraction)
    await film(request, { ...context, onProgress }, async () => async (bench) => ({
      ...changingPlates(bench, picture, views, (frame, rgb) =>
        puppeteer.call('draw', (frame * TRACKING_RATE) / request.fps, rgb)
      ),
      direction: readDirection(request.prompt),
      brightness: meanLuma(picture)
    }))
  })
}
