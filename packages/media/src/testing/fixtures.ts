import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Sharp } from 'sharp'
import { afterAll } from 'vitest'
import { readTool, runFfmpeg } from '../ffmpeg/runFfmpeg'
import { decodeFrames } from '../video/decodeFrames'

export type Rgb = [number, number, number]
export const SAMPLE_RATE = 48_000

/** Gives new paths in a folder that is removed after the file's tests. Its name is an awkward one. */
export function temporaryPaths() {
  const folder = mkdtempSync(join(tmpdir(), "photovideo it's 100%-"))
  afterAll(() => rmSync(folder, { recursive: true, force: true }))
  return (extension = '') => join(folder, randomUUID() + extension)
}

/** A clip from ffmpeg's own sources, such as `testsrc2=s=64x48:d=1` and `sine=d=1`. */
export async function makeClip(path: string, sources: string[], args: string[] = []) {
  const inputs = sources.flatMap((source) => ['-f', 'lavfi', '-i', source])
  const maps = sources.flatMap((_, index) => ['-map', String(index)])
  const fast = path.endsWith('.webm') ? [] : ['-preset', 'ultrafast']
  await runFfmpeg([...inputs, ...maps, '-pix_fmt', 'yuv420p', ...fast, ...args, `file:${path}`])
  return path
}

export function meanColour(rgb: Uint8Array): Rgb {
  const sums: Rgb = [0, 0, 0]
  rgb.forEach((value, at) => (sums[at % 3]! += value))
  return sums.map((sum) => (sum * 3) / rgb.length) as Rgb
}

export async function colourAt(picture: Sharp, left: number, top: number, side = 4) {
  const patch = picture.clone().extract({ left, top, width: side, height: side })
  return meanColour(await patch.removeAlpha().raw().toBuffer())
}

/** The largest difference between two colours in any channel. */
export function colourGap(a: readonly number[], b: readonly number[]) {
  return Math.max(...a.map((value, channel) => Math.abs(value - b[channel]!)))
}

/** Each frame's mean colour. */
export async function frameColours(path: string) {
  const colours: Rgb[] = []
  const decoding = { size: { width: 32, height: 32 }, pixelFormat: 'rgb24', strict: true } as const
  for await (const frame of decodeFrames(path, decoding)) colours.push(meanColour(frame))
  return colours
}

/** The first sound track, in mono. */
export async function readSound(path: string) {
  const mono = ['-map', '0:a:0', '-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'f32le', 'pipe:1']
  const bytes = await readTool('ffmpeg', ['-i', `file:${path}`, ...mono])
  return new Float32Array(Uint8Array.from(bytes).buffer)
}

export function loudness(sound: Float32Array, fromSec: number, toSec: number) {
  const stretch = sound.subarray(fromSec * SAMPLE_RATE, toSec * SAMPLE_RATE)
  return Math.sqrt(stretch.reduce((sum, value) => sum + value * value, 0) / stretch.length)
}

/** A click is a step between neighbouring samples far larger than the tone's own. */
export function largestStep(sound: Float32Array, toSec: number) {
  const stretch = sound.subarray(0, toSec * SAMPLE_RATE)
  return stretch.reduce(
    (most, value, at) => Math.max(most, Math.abs(value - (stretch[at - 1] ?? value))),
    0
  )
}

/** A hash of the picture as it is coded. */
export async function pictureHash(path: string) {
  const args = ['-i', `file:${path}`, '-map', '0:v:0', '-c', 'copy', '-f', 'md5', 'pipe:1']
  return (await readTool('ffmpeg', args)).toString()
}

/** Every tag that exiftool finds, timed ones included. */
export function readTags(path: string): Record<string, unknown> {
  return JSON.parse(execFileSync('exiftool', ['-json', '-ee', '-n', path]).toString())[0]
}
