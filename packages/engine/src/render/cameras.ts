import {
  smallestPathOf,
  type ClipRequest,
  type FilmContext,
  type FilmRequest,
  type RenderContext
} from '@photovideo/domain'
import { estimateDepth } from '../depth/estimateDepth'
import { requiredInput } from './inputs'
import { paintFilm } from './paintFilm'
import { directScene, renderScene } from './renderScene'
import type { Scene } from './scene'

type Order = Pick<ClipRequest, 'inputs'>

function flatScene(order: Order): Required<Scene> {
  const photo = requiredInput(order, 'image')
  return { picture: photo.path, smallCopy: smallestPathOf(photo), depth: null }
}

/** It fails without a depth model: flat motion is never passed off as depth. */
function deepScene(order: Order): Scene {
  const scene = flatScene(order)
  const depth = estimateDepth(scene.smallCopy)
  // Something else may fail before the depth is awaited.
  depth.catch(() => {})
  return { ...scene, depth }
}

export async function makeDepthCamera(request: ClipRequest, context: RenderContext): Promise<void> {
  await renderScene(deepScene(request), request, context)
}

export async function makePanZoom(request: ClipRequest, context: RenderContext): Promise<void> {
  await renderScene(flatScene(request), request, context)
}

export async function paintDepthCamera(request: FilmRequest, context: FilmContext): Promise<void> {
  const scene = deepScene(request)
  await paintFilm(request, context, (shot) => directScene(scene, shot))
}

export async function paintPanZoom(request: FilmRequest, context: FilmContext): Promise<void> {
  const scene = flatScene(request)
  await paintFilm(request, context, (shot) => directScene(scene, shot))
}
