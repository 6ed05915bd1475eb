import type { ClipRequest, RenderContext, Role, Size } from '@photovideo/domain'
import { decodeFrames } from '@photovideo/media'
import { temporaryPaths } from '../../../../media/src/testing/fixtures'
import { toSharp, type Plane, type RgbPixels } from '../../planes/pixels'
import { scatter } from '../numbers'

export const SIZE = { width: 320, height: 180 }

type Maker = (request: ClipRequest, context: RenderContext) => Promise<void>

/** Paints each pixel from where its centre lies, in fractions of the picture. */
export function draw({ width, height }: Size, paint: (x: number, y: number) => number[]): Plane {
  const channels = paint(0, 0).length
  const data = new Uint8ClampedArray(width * height * channels)
  for (let at = 0; at < width * height; at++) {
    data.set(
      paint(((at % width) + 0.5) / width, (Math.floor(at / width) + 0.5) / height),
      at * channels
    )
  }
  return { width, height, data: new Uint8Array(data.buffer) }
}

/** Soft blotches that differ with the seed, so that any shift or swap of it shows. */
export function blotches(seed: number, size: Size = SIZE): RgbPixels {
  const wave = (x: number, y: number, at: number) =>
    Math.sin(
      x * (8 + 40 * scatter(seed, at)) + 3 * Math.sin(y * (6 + 20 * scatter(seed, at + 9)) + at)
    )
  return draw(size, (x, y) =>
    [0, 1, 2].map((channel) => 125 + 45 * wave(x, y, channel) + 40 * wave(y, x, 5))
  )
}

export function meanGap(a: Plane, b: Plane) {
  return a.data.reduce((sum, value, at) => sum + Math.abs(value - b.data[at]!), 0) / a.data.length
}

export function pixelAt({ width, height, data }: RgbPixels, x: number, y: number) {
  const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 3
  return [...data.subarray(at, at + 3)]
}

/** Where a channel's brightness above `floor` is centred, in fractions of the frame. */
export function centreOf({ width, height, data }: RgbPixels, channel: number, floor = 100) {
  let [x, y, total] = [0, 0, 0]
  for (let at = 0; at < width * height; at++) {
    const weight = Math.max(0, data[at * 3 + channel]! - floor)
    x += weight * ((at % width) + 0.5)
    y += weight * (Math.floor(at / width) + 0.5)
    total += weight
  }
  return { x: x / total / width, y: y / total / height }
}

export function greyOf({ width, height, data }: RgbPixels): Plane {
  return { width, height, data: data.filter((_, at) => at % 3 === 1) }
}

/** For one test file: its temporary files are removed after it. */
export function clipStudio() {
  const newPath = temporaryPaths()

  async function input(role: Role, source: RgbPixels | string) {
    const path = typeof source === 'string' ? source : newPath('.png')
    if (typeof source !== 'string') await toSharp(source).png().toFile(path)
    const kind = role === 'sourceVideo' ? 'video' : 'image'
    return { role, path, kind, tag: null, durationSec: null, ...SIZE } as const
  }

  async function shoot(
    make: Maker,
    changes: Partial<ClipRequest>,
    context: Partial<RenderContext> = {}
  ) {
    const request: ClipRequest = {
      ...{ modelId: '', mode: 'photoToVideo', prompt: '', inputs: [], size: SIZE, fps: 30 },
      ...{ frames: 3, keyframes: [], withAudio: false, seed: 1, variation: 0 },
      outputPath: newPath('.mp4'),
      ...changes
    }
    const { size, outputPath: path } = request
    const signal = new AbortController().signal
    await make(request, { signal, scratchFolder: '', onProgress() {}, ...context })
    const frames: RgbPixels[] = []
    for await (const data of decodeFrames(path, { size, pixelFormat: 'rgb24' })) {
      frames.push({ ...size, data })
    }
    return { path, frames, first: frames[0]!, last: frames.at(-1)! }
  }

  return { newPath, input, shoot }
}
