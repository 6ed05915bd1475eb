import {
  DEFAULT_MOVE,
  WHOLE_PHOTO,
  cameraPath,
  planCameraPaths,
  readDirection,
  shotDirection,
  sumSeconds,
  viewAlong,
  type CameraPath,
  type ClipRequest,
  type Framing,
  type RenderContext,
  type Stage
} from '@photovideo/domain'
import { aimAtSubject, cropToFaces } from './aim'
import { film, progressOfFrames, type LayOut } from './film'
import { openPhoto } from './photo'
import { widthNeeded } from './plates'
import { meanLuma, takeOf, type Scene } from './scene'

export type SceneOrder = Pick<ClipRequest, 'prompt' | 'shot' | 'size' | 'frames'>

/** The paths of the whole film that the request is part of. `framing` is for one with no plan. */
function filmPaths({ prompt, shot }: SceneOrder, stage: Stage, framing: Framing): CameraPath[] {
  if (shot) return planCameraPaths(shot.plan, (each) => shotDirection(prompt, each).pace, stage)
  const { move = DEFAULT_MOVE, pace } = readDirection(prompt)
  return [cameraPath(move, pace, framing, stage)]
}

/** Decodes the picture, and plans the camera's way through it as the prompt or shot directs. */
export async function directScene(scene: Scene, order: SceneOrder): Promise<LayOut> {
  const { prompt, shot, size } = order
  const photo = await openPhoto(scene.picture)
  const stage = { photo: photo.size, output: size, parallax: scene.depth !== null }
  // Fine enough for the film's closest view, so that all of its shots share one decoding.
  const ends = filmPaths(order, stage, WHOLE_PHOTO).flatMap(({ from, to }) => [from, to])
  const [pixels, depth, crop] = await Promise.all([
    photo.decode(widthNeeded(ends, size)),
    scene.depth,
    shot ? null : cropToFaces(scene.smallCopy, stage)
  ])
  const framing = crop ? aimAtSubject(depth, crop, ends) : WHOLE_PHOTO
  const path = filmPaths(order, stage, framing)[shot?.index ?? 0]!
  const views = progressOfFrames(order.frames).map((progress) => viewAlong(path, progress))
  return async (bench) => ({
    take: await takeOf(bench, { pixels, depth }, views, size),
    direction: shot ? shotDirection(prompt, shot.plan[shot.index]!) : readDirection(prompt),
    brightness: meanLuma(pixels),
    startSec: shot && sumSeconds(shot.plan.slice(0, shot.index))
  })
}

/** Moves a camera through a picture. */
export function renderScene(
  scene: Scene,
  request: ClipRequest,
  context: RenderContext
): Promise<void> {
  return film(request, context, () => directScene(scene, request))
}
