import {
  DEFAULT_MOVE,
  WHOLE_PHOTO,
  cameraPath,
  planCameraPaths,
  readDirection,
  shotDirection,
  viewAlong,
  type CameraPath,
  type ClipRequest,
  type Framing,
  type RenderContext,
  type Stage
} from '@photovideo/domain'
import { aimAtSubject, cropToFaces } from './aim'
import { film, progressOfFrames } from './film'
import { openPhoto } from './photo'
import { widthNeeded } from './plates'
import { meanLuma, takeOf, type Scene } from './scene'

/** The paths of the whole film that the request is part of. `framing` is for one with no plan. */
function filmPaths({ prompt, shot }: ClipRequest, stage: Stage, framing: Framing): CameraPath[] {
  if (shot) return planCameraPaths(shot.plan, (each) => shotDirection(prompt, each).pace, stage)
  const { move = DEFAULT_MOVE, pace } = readDirection(prompt)
  return [cameraPath(move, pace, framing, stage)]
}

/** Moves a camera through a picture, as the request's prompt or shot directs. */
export function renderScene(
  scene: Scene,
  request: ClipRequest,
  context: RenderContext
): Promise<void> {
  const { prompt, shot, size } = request
  const depthFound = Promise.resolve(scene.depth)
  // Something else may fail before the depth is awaited.
  depthFound.catch(() => {})
  return film(request, context, async () => {
    const photo = await openPhoto(scene.picture)
    const stage = { photo: photo.size, output: size, parallax: scene.depth !== null }
    // Fine enough for the film's closest view, so that all of its shots share one decoding.
    const ends = filmPaths(request, stage, WHOLE_PHOTO).flatMap(({ from, to }) => [from, to])
    const [pixels, depth, crop] = await Promise.all([
      photo.decode(widthNeeded(ends, size)),
      depthFound,
      shot ? null : cropToFaces(scene.picture, stage)
    ])
    const framing = crop ? aimAtSubject(depth, crop, ends) : WHOLE_PHOTO
    const path = filmPaths(request, stage, framing)[shot?.index ?? 0]!
    const views = progressOfFrames(request.frames).map((progress) => viewAlong(path, progress))
    return async (bench) => ({
      take: await takeOf(bench, { pixels, depth }, views, size),
      direction: shot ? shotDirection(prompt, shot.plan[shot.index]!) : readDirection(prompt),
      brightness: meanLuma(pixels),
      startSec: shot?.plan.slice(0, shot.index).reduce((sum, { seconds }) => sum + seconds, 0)
    })
  })
}
