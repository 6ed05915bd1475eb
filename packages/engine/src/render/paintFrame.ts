import { fillFog, fogLuma } from '../looks/fog'
import { drawPrecipitation } from '../looks/precipitation'
import { fillReveal, soleLayer } from '../passage/reveal'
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

/** Applies the look and packs the frame. A vignette's black or white is graded like the rest. */
function develop({ kernels }: Easel, order: FrameOrder): void {
  const { grid, scratch, grade, vignette = { shape: 0, amount: 0 } } = order
  const { luma, chroma } = scratch.canvases[0]!
  const corner = (vignette.amount > 0 ? BLACK : WHITE) - NO_CHROMA
  let target = order.target
  for (const [plane, row] of grade.entries()) {
    const scale = plane === 0 ? 1 : 0.5
    const size = [grid.size.width * scale, grid.size.height * scale] as const
    kernels.setVignette(vignette.shape, Math.abs(vignette.amount), row[0] * corner + row[3])
    kernels.developPlane(luma, chroma, grid.columns * CELL, target, ...size, plane, ...row)
    target += size[0] * size[1]
  }
}

export function paintFrame(easel: Easel, order: FrameOrder): void {
  const { grid, scratch, layer, entering, weather } = order
  const nodes = (address: Address): Float32Array =>
    new Float32Array(easel.buffer, address, grid.columns * grid.rows)
  const nearness = nodes(scratch.nearness[0]!)
  const alone = entering && soleLayer(layer, entering.layer, entering.progress)
  paintLayer(easel, order, alone ?? layer, 0)
  if (entering && !alone) {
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
  develop(easel, order)
}
