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
import type { PuppetCalls } from './puppet.worker'
import { TRACKING_RATE, trackVideo } from './trackVideo'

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

function nobodyIn(input: string): UserFacingError {
  return new UserFacingError(
    'no_person',
    `No person was found in the ${input}. Use one that shows a face and shoulders.`
  )
}

/** Cuts out the character and teaches it the video's moves. Returns where its head is. */
async function rehearse(
  puppeteer: Puppeteer,
  picture: RgbPixels,
  request: ClipRequest,
  context: RenderContext
): Promise<Region> {
  const { path } = requiredInput(request, 'character')
  const eyes = sight()
  const character = await eyes.call(
    'findCharacter',
    ...(await Promise.all([smallCopy(path), depthIfAny(path)]))
  )
  if (!character) throw nobodyIn('character image')
  const [skeletons] = await Promise.all([
    trackVideo(requiredInput(request, 'motionVideo'), request.frames / request.fps, context),
    puppeteer.call('cutOut', picture, character)
  ])
  if (skeletons.filter(Boolean).length < LEAST_SIGHTINGS) throw nobodyIn('motion video')
  await puppeteer.call('rehearse', skeletons)
  return character.head
}

export async function makePuppet(request: ClipRequest, context: RenderContext): Promise<void> {
  const photo = await openPhoto(requiredInput(request, 'character').path)
  const plainViews = viewsOf(request, photo.size, WHOLE_PHOTO)
  await withWorker<PuppetCalls, void>(WORKER, context.signal, async (puppeteer) => {
    const picture = await photo.decode(widthNeeded(plainViews, request.size))
    const head = await rehearse(puppeteer, picture, request, progressPart(context, 0, TRACKING))
    // Where the frame is a crop of the picture, it leaves the head some room above it.
    const y = head.top + 0.32 * plainViews[0]!.height
    const views = viewsOf(request, photo.size, { x: (head.left + head.right) / 2, y, zoom: 1 })
    await film(request, progressPart(context, TRACKING, 1), async () => async (bench) => ({
      ...changingPlates(bench, picture, views, (frame, rgb) =>
        puppeteer.call('draw', (frame * TRACKING_RATE) / request.fps, rgb)
      ),
      direction: readDirection(request.prompt),
      brightness: meanLuma(picture)
    }))
  })
}
