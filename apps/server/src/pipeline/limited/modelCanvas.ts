import type { Size } from '@photovideo/domain'
import type { ClipLimits } from '../../providers/provider'

/**
 * A size that the model accepts, and the window in its middle that has the ordered shape. Inputs
 * are padded out from the window and results cropped back to it, so nothing is stretched or lost.
 */
export interface ModelCanvas {
  size: Size
  window: Size
}

function pixels({ width, height }: Size): number {
  return width * height
}

export function windowIn(canvas: Size, shape: Size): Size {
  const scale = Math.min(canvas.width / shape.width, canvas.height / shape.height)
  const even = (length: number, most: number): number =>
    Math.max(2, Math.min(Math.round((length * scale) / 2), Math.floor(most / 2)) * 2)
  return { width: even(shape.width, canvas.width), height: even(shape.height, canvas.height) }
}

/** The least padded shape; of those, the smallest that needs no enlarging, or else the largest. */
function chooseListed(wanted: Size, sizes: readonly Size[]): Size {
  const used = (size: Size): number => pixels(windowIn(size, wanted)) / pixels(size)
  const best = Math.max(...sizes.map(used))
  const fitting = sizes.filter((size) => used(size) > best - 0.05)
  fitting.sort((a, b) => pixels(a) - pixels(b))
  return fitting.find((size) => pixels(windowIn(size, wanted)) >= pixels(wanted)) ?? fitting.at(-1)!
}

/** The size that keeps the most detail for the least padding. */
function chooseFree(wanted: Size, { maxPixels, sideMultiple }: ClipLimits): Size {
  const step = sideMultiple % 2 === 0 ? sideMultiple : sideMultiple * 2
  const merit = (size: Size): number =>
    Math.min(pixels(windowIn(size, wanted)), pixels(wanted)) ** 2 / pixels(size)
  let best = { width: step, height: step }
  for (let height = step; height < wanted.height + step; height += step) {
    const steps = (height * wanted.width) / wanted.height / step
    const most = Math.floor(maxPixels / height / step)
    for (const across of [Math.floor(steps), Math.ceil(steps), Math.ceil(wanted.width / step)]) {
      const size = { width: Math.max(1, Math.min(across, most)) * step, height }
      if (pixels(size) > maxPixels) continue
      if (merit(size) > merit(best)) best = size
    }
  }
  return best
}

export function modelCanvas(wanted: Size, limits: ClipLimits): ModelCanvas {
  const size = limits.sizes?.length
    ? chooseListed(wanted, limits.sizes)
    : chooseFree(wanted, limits)
  return { size, window: windowIn(size, wanted) }
}
