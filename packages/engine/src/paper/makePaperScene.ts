import {
  frameShots,
  namedFigures,
  readDirection,
  readTime,
  readWorld,
  shotDirection,
  type ClipRequest,
  type RenderContext,
  type Shot,
  type Size,
  type World
} from '@photovideo/domain'
import sharp, { type Sharp } from 'sharp'
import { dilate } from '../planes/filters'
import { readPixels, readPlane, sizeWithArea } from '../planes/pixels'
import { renderScene } from '../render/renderScene'
import { drawWorld, pageOf } from './drawWorld'
import { loadIcons } from './icons'
import { framingsOf, placeCast } from './placeCast'
import { PAGE_HEIGHT } from './sheet'

const DEPTH_AREA = 350_000
const LARGEST_AREA = 20_000_000
/** The drawing is larger than the video by the closest zoom that it is likely to meet. */
const ZOOM_ROOM = { single: 1.25, multiShot: 2.4 }

function rasterise(markup: string, pageWidth: number, { width, height }: Size): Sharp {
  const frame = `width="${width}" height="${height}" viewBox="0 0 ${pageWidth} ${PAGE_HEIGHT}" preserveAspectRatio="none"`
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${markup}</svg>`))
}

/** Each shot takes the figure that it names for its subject. */
function framePlan(plan: Shot[], world: World, request: ClipRequest, photo: Size): Shot[] {
  const page = pageOf(request)
  const placed = placeCast(page, world)
  return plan.map((shot, index) => {
    const subject = namedFigures(shot.prompt)[0] ?? world.cast[0]?.icon
    const first = placed.toSorted(
      (a, b) => Number(b.figure.icon === subject) - Number(a.figure.icon === subject)
    )
    return frameShots(plan, framingsOf(page, first), { photo, output: request.size })[index]!
  })
}

export async function makePaperScene(
  request: ClipRequest,
  context: RenderContext,
  { parallax = true } = {}
): Promise<void> {
  const { prompt, shot, size, seed } = request
  const own = shot?.plan[shot.index]
  const shared = readWorld(prompt, shot?.plan)
  const world = { ...shared, time: (own && readTime(own.prompt)) ?? shared.time }
  const weather = (own ? shotDirection(prompt, own) : readDirection(prompt)).atmosphere
  const drawing = drawWorld({ world, weather, size, seed }, await loadIcons())

  const room = shot ? ZOOM_ROOM.multiShot : ZOOM_ROOM.single
  const photo = sizeWithArea(size, Math.min(LARGEST_AREA, size.width * size.height * room ** 2))
  const { width } = pageOf(request)
  const [picture, depth] = await Promise.all([
    readPixels(rasterise(drawing.picture, width, photo)),
    parallax ? readPlane(rasterise(drawing.depth, width, sizeWithArea(size, DEPTH_AREA))) : null
  ])
  const framed = shot && { ...shot, plan: framePlan(shot.plan, world, request, photo) }
  await renderScene(
    { picture, depth: depth && dilate(depth, 2) },
    { ...request, shot: framed },
    context
  )
}
