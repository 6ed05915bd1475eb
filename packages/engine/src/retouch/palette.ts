import { LUMA_WEIGHTS, type ColourMatrix, type ColourRow } from '@photovideo/domain'
import { openPicture } from '@photovideo/media'
import { readPixels, type RgbPixels } from '../planes/pixels'

/** A picture's colours in brief. Values run from 0 to 1. */
export interface Palette {
  mean: number[]
  /** The deviations of brightness and of colour about that mean. */
  contrast: number
  colourfulness: number
}

const SAMPLES = 10_000
/** Brightness is followed less than colour, so that a night reference leaves a picture readable. */
const BRIGHTNESS_SHARE = 0.45
const CHANNELS = [0, 1, 2] as const

const luma = (colour: readonly number[]): number =>
  LUMA_WEIGHTS.reduce((sum, weight, channel) => sum + weight * colour[channel]!, 0)

function average<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0) / items.length
}

export function paletteOf({ width, height, data }: RgbPixels): Palette {
  const count = Math.min(SAMPLES, width * height)
  const colours = Array.from({ length: count }, (_, index) => {
    const at = 3 * Math.floor((index * width * height) / count)
    return CHANNELS.map((channel) => data[at + channel]! / 255)
  })
  const mean = CHANNELS.map((channel) => average(colours, (colour) => colour[channel]!))
  const offsets = colours.map((colour) => colour.map((value, channel) => value - mean[channel]!))
  const hueSquared = (offset: number[]): number =>
    average(offset, (value) => (value - luma(offset)) ** 2)
  return {
    mean,
    contrast: Math.sqrt(average(offsets, (offset) => luma(offset) ** 2)),
    colourfulness: Math.sqrt(average(offsets, hueSquared))
  }
}

/** One palette to which each picture gives an equal share; null for no pictures. */
export async function sharedPalette(paths: readonly string[]): Promise<Palette | null> {
  const palettes: Palette[] = []
  for (const path of paths) {
    const picture = (await openPicture(path)).resize(64, 64, { fit: 'fill' })
    palettes.push(paletteOf(await readPixels(picture)))
  }
  if (palettes.length === 0) return null
  return {
    mean: CHANNELS.map((channel) => average(palettes, ({ mean }) => mean[channel]!)),
    contrast: average(palettes, ({ contrast }) => contrast),
    colourfulness: average(palettes, ({ colourfulness }) => colourfulness)
  }
}

/** Moves one palette toward another: all the way in colour at `strength` 1. */
export function paletteMatrix(from: Palette, to: Palette, strength: number): ColourMatrix {
  const gain = (key: 'contrast' | 'colourfulness', least: number, most: number): number =>
    Math.min(Math.max((to[key] + 0.01) / (from[key] + 0.01), least), most) ** strength
  const contrast = gain('contrast', 0.85, 1.2)
  const colour = gain('colourfulness', 0.35, 1.6)
  const shift = to.mean.map((value, channel) => (value - from.mean[channel]!) * strength)
  const row = (channel: number): ColourRow => {
    const weights = LUMA_WEIGHTS.map(
      (weight, other) => weight * (contrast - colour) + (other === channel ? colour : 0)
    ) as [number, number, number]
    const wanted = from.mean[channel]! + shift[channel]! - luma(shift) * (1 - BRIGHTNESS_SHARE)
    const reached = weights.reduce((sum, weight, other) => sum + weight * from.mean[other]!, 0)
    return [...weights, wanted - reached]
  }
  return [row(0), row(1), row(2)]
}
