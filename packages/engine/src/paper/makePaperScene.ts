import {
  frameShots,
  namedFigures,
  readDirection,
  readTime,
  readWorld,
  shotDirection,
  type ClipRequest,
  type FilmContext,
  type FilmRequest,
  type RenderContext,
  type Shot,
  type Size,
  type World
} from '@photovideo/domain'
import sharp, { type Sharp } from 'sharp'
import { dilate } from '../planes/filters'
import { readPixels, readPlane, sizeWithArea } from '../planes/pixels'
import { film, type LayOut } from '../render/film'
import { paintFilm } from '../render/paintFilm'
import { directScene, type SceneOrder } from '../render/renderScene'
import type { Scene } from '../render/scene'
import { drawWorld, pageOf, type Commission } from './drawWorld'
import { loadIcons } from './icons'
import { framingsOf, placeCast } from './placeCast'
import { PAGE_HEIGHT } from './sheet'

type Paper = Pick<Commission, 'size' | 'seed'>

const DEPTH_AREA = 350_000
const LARGEST_AREA = 20_000_000
/** The drawing is larger than the video by the closest zoom that it is likely to meet. */
const ZOOM_ROOM = { single: 1.25, multiShot: 2.4 }

function rasterise(markup: string, pageWidth: number, { width, height }: Size): Sharp {
  const frame = `width="${width}" height="${height}" viewBox="0 0 ${pageWidth} ${PAGE_HEIGHT}" preserveAspectRatio="none"`
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${markup}</svg>`))
}

/** Each shot takes the figure that it names for its subject. */
function framePlan(plan: Shot[], world: World, paper: Paper, photo: Size): Shot[] {
  const page = pageOf(paper)
  const placed = placeCast(page, world)
  return plan.map((shot, index) => {
    const subject = namedFigures(shot.prompt)[0] ?? world.cast[0]?.icon
    const first = placed.toSorted(
      (a, b) => Number(b.figure.icon === subject) - Number(a.figure.icon === subject)
    )
    return frameShots(plan, framingsOf(page, first), { photo, output: paper.size })[index]!
  })
}

async function draw(commission: Commission, photo: Size, parallax: boolean): Promise<Scene> {
  const drawing = drawWorld(commission, await loadIcons())
  const { width } = pageOf(commission)
  const depthSize = sizeWithArea(commission.size, DEPTH_AREA)
  const [picture, depth] = await Promise.all([
    readPixels(rasterise(drawing.picture, width, photo)),
    parallax ? readPlane(rasterise(drawing.depth, width, depthSize)) : null
  ])
  return { picture, depth: depth && dilate(depth, 2) }
}

/** A shot shares the drawing of the one before, unless its light or weather differs. */
function director(paper: Paper, parallax: boolean): (order: SceneOrder) => Promise<LayOut> {
  const { size, seed } = paper
  let last: { key: string; scene: Promise<Scene> } | undefined
  return async (order) => {
    const { prompt, shot } = order
    const own = shot?.plan[shot.index]
    const shared = readWorld(prompt, shot?.plan)
    const world = { ...shared, time: (own && readTime(own.prompt)) ?? shared.time }
    const weather = (own ? shotDirection(prompt, own) : readDirection(prompt)).atmosphere
    const room = shot ? ZOOM_ROOM.multiShot : ZOOM_ROOM.single
    const photo = sizeWithArea(size, Math.min(LARGEST_AREA, size.width * size.height * room ** 2))
    const key = [world.time, weather].join()
    if (last?.key !== key)
      last = { key, scene: draw({ world, weather, size, seed }, photo, parallax) }
    const framed = shot && { ...shot, plan: framePlan(shot.plan, world, paper, photo) }
    return directScene(await last.scene, { ...order, shot: framed })
  }
}

export function makePaperScene(
  request: ClipRequest,
  context: RenderContext,
  { parallax = true } = {}
): Promise<void> {
  return film(request, context, () => director(request, parallax)(request))
}

export function paintPaperScene(request: FilmRequest, context: FilmContext): Promise<void> {
  return paintFilm(request, context, director(request, true))
}
