import { fillFog, fogLuma } from '../looks/fog'
import { drawPrecipitation } from '../looks/precipitation'
import { fillReveal } from '../passage/reveal'
import type { Address, Easel } from './kernels'
import { paintLayer } from './paintLayer'
import { CELL, NO_CHROMA, type Canvas, type FrameOrder } from './recipe'

const BLACK = 16
const WHITE = 235
/** Moves the first canvas toward another, or toward a grey of the given luma. */
function blend(
  { kernels }: Easel,
  { grid, scratch }: FrameOrder,
  toward: Canvas | number,
  mask: Address,
  gain: number
): void {
  const { luma, chroma } = scratch.canvases[0]!
  const [other, grey] = typeof toward === 'number' ? [{ luma: 0, chroma: 0 }, toward] : [toward, 0]
  const shares = [mask, gain, grid.columns, grid.rows] as const
  kernels.blend(luma, other.luma, grey, ...shares, false)
  kernels.blend(chroma, other.chroma, NO_CHROMA, ...shares, true)
}

function develop({ kernels }: Easel, { grid, scratch, grade, target }: FrameOrder): void {
  const { luma, chroma } = scratch.canvases[0]!
  const { width, height } = grid.size
  const canvas = [luma, chroma, grid.columns * CELL] as const
  const area = width * height
  kernels.developPlane(...canvas, target, width, height, 0, ...grade[0])
  kernels.developPlane(...canvas, target + area, width / 2, height / 2, 1, ...grade[1])
  kernels.developPlane(...canvas, target + area * 1.25, width / 2, height / 2, 2, ...grade[2])
}

export function paintFrame(easel: Easel, order: FrameOrder): void {
  const { grid, scratch, layer, entering, weather, vignette } = order
  const nodes = (address: Address): Float32Array =>
    new Float32Array(easel.buffer, address, grid.columns * grid.rows)
  const nearness = nodes(scratch.nearness[0]!)
  paintLayer(easel, order, layer, 0)
  if (entering) {
    paintLayer(easel, order, entering.layer, 1)
    const leaving = { layer, nearness }
    const arriving = { layer: entering.layer, nearness: nodes(scratch.nearness[1]!) }
    fillReveal(nodes(scratch.mask), grid, leaving, arriving, entering.progress)
    blend(easel, order, scratch.canvases[1]!, scratch.mask, 1)
  }
  if (weather?.kind === 'fog') {
    fillFog(nodes(scratch.mask), nearness, grid, weather)
    blend(easel, order, fogLuma(weather), scratch.mask, weather.strength)
  } else if (weather) {
    const { luma, chroma } = scratch.canvases[0]!
    const planes = {
      luma: new Uint8Array(easel.buffer, luma, chroma - luma),
      chroma: new Uint8Array(easel.buffer, chroma, (chroma - luma) / 2)
    }
    drawPrecipitation({ ...planes, nearness, grid }, weather)
  }
  if (vignette) {
    const { shape, amount } = vignette
    blend(easel, order, amount > 0 ? BLACK : WHITE, shape, Math.abs(amount))
  }
  develop(easel, order)
}
