import type { Size } from '@photovideo/domain'
import sharp, { type Sharp } from 'sharp'
import { readTool } from '../ffmpeg/runFfmpeg'
import { VIDEO_TO_RGB } from './videoInput'

/** A yuv420p frame's mean brightness above black, and its mean colour from grey. */
export interface Tone {
  luma: number
  blue: number
  red: number
}

/** Light is scaled, so that black stays black, and then colour is shifted. */
export interface ToneChange {
  gain: number
  blue: number
  red: number
}

export const NO_TONE_CHANGE: ToneChange = { gain: 1, blue: 0, red: 0 }

const BLACK = 16
const GREY = 128
/** Beyond these, a difference is the scene's own and not a model's drift. */
const LARGEST_DRIFT = { gain: 1.3, colour: 12 }

function planesOf(frame: Buffer): [Buffer, Buffer, Buffer] {
  const sixth = frame.length / 6
  return [
    frame.subarray(0, sixth * 4),
    frame.subarray(sixth * 4, sixth * 5),
    frame.subarray(sixth * 5)
  ]
}

function mean(plane: Buffer): number {
  let sum = 0
  for (let at = 0; at < plane.length; at++) sum += plane[at]!
  return sum / plane.length
}

export function measureTone(frame: Buffer): Tone {
  const [luma, blue, red] = planesOf(frame)
  return { luma: Math.max(1, mean(luma) - BLACK), blue: mean(blue) - GREY, red: mean(red) - GREY }
}

/** What takes one tone to the other; null if they are too far apart for it to be drift. */
export function undoDrift(from: Tone, to: Tone): ToneChange | null {
  const gain = to.luma / from.luma
  const change = { gain, blue: to.blue - from.blue * gain, red: to.red - from.red * gain }
  const small =
    Math.max(gain, 1 / gain) <= LARGEST_DRIFT.gain &&
    Math.hypot(change.blue, change.red) <= LARGEST_DRIFT.colour
  return small ? change : null
}

export function changeBetween(from: ToneChange, to: ToneChange, progress: number): ToneChange {
  const between = (key: keyof ToneChange): number => from[key] + (to[key] - from[key]) * progress
  return { gain: between('gain'), blue: between('blue'), red: between('red') }
}

function remap(plane: Buffer, level: (value: number) => number): void {
  const table = Uint8ClampedArray.from({ length: 256 }, (_, value) => level(value))
  if (table.every((mapped, value) => mapped === value)) return
  for (let at = 0; at < plane.length; at++) plane[at] = table[plane[at]!]!
}

/** In place. */
export function changeTone(frame: Buffer, change: ToneChange): Buffer {
  const [luma, blue, red] = planesOf(frame)
  remap(luma, (value) => BLACK + (value - BLACK) * change.gain)
  remap(blue, (value) => GREY + (value - GREY) * change.gain + change.blue)
  remap(red, (value) => GREY + (value - GREY) * change.gain + change.red)
  return frame
}

/** A yuv420p frame as an sRGB picture. */
export async function frameToPicture(
  frame: Buffer,
  { width, height }: Size,
  signal?: AbortSignal
): Promise<Sharp> {
  const input = ['-f', 'rawvideo', '-pix_fmt', 'yuv420p', '-video_size', `${width}x${height}`]
  const output = ['-vf', VIDEO_TO_RGB, '-f', 'rawvideo', 'pipe:1']
  const rgb = await readTool('ffmpeg', [...input, '-i', 'pipe:0', ...output], {
    input: frame,
    signal
  })
  return sharp(rgb, { raw: { width, height, channels: 3 } })
}
