import { RESOLUTIONS, type Aspect, type Resolution } from './vocabulary'

export interface Size {
  width: number
  height: number
}

const BOXES: Record<Resolution, { long: number; short: number }> = {
  '480p': { long: 854, short: 480 },
  '720p': { long: 1280, short: 720 },
  '1080p': { long: 1920, short: 1080 },
  '4K': { long: 3840, short: 2160 }
}

const RATIOS: Record<Exclude<Aspect, 'original'>, number> = {
  '16:9': 16 / 9,
  '9:16': 9 / 16,
  '1:1': 1,
  '4:3': 4 / 3,
  '3:4': 3 / 4
}

/** Width over height. With no source to follow, "original" is an upright phone screen. */
export function aspectRatio(aspect: Aspect, source?: Size): number {
  if (aspect !== 'original') return RATIOS[aspect]
  return source ? source.width / source.height : RATIOS['9:16']
}

function nearestEven(length: number): number {
  return Math.max(2, Math.round(length / 2) * 2)
}

/** The largest even-sided picture of this shape in the resolution's box, either way up. */
export function outputSize(resolution: Resolution, aspect: Aspect, source?: Size): Size {
  const ratio = aspectRatio(aspect, source)
  const { long, short } = BOXES[resolution]
  const [boxWidth, boxHeight] = ratio >= 1 ? [long, short] : [short, long]
  const height = Math.min(boxHeight, boxWidth / ratio)
  return { width: nearestEven(height * ratio), height: nearestEven(height) }
}

export function exceedsResolution(resolution: Resolution, limit: Resolution): boolean {
  return RESOLUTIONS.indexOf(resolution) > RESOLUTIONS.indexOf(limit)
}
