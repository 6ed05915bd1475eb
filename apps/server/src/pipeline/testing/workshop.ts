import { mkdirSync } from 'node:fs'
import type { ClipRequest, Role, Shot, SourceFile, Tag } from '@photovideo/domain'
import { encodeFrames, joinPieces, probeVideo, runFfmpeg } from '@photovideo/media'
import { makeClip, temporaryPaths, type Rgb } from '@photovideo/media/testing'
import sharp from 'sharp'
import { assembleStudio } from '../../providers/assembleStudio'
import type { ClipContext, ClipLimits, Offer, Provider } from '../../providers/provider'
import { CANNED_MODELS } from '../../providers/standin/cannedModels'
import { runWork } from '../runWork'
import type { Work, WorkProgress } from '../work'

export const newPath = temporaryPaths()

/** Like Wan: 16 fps, 4n+1 frames and sides in 16s, but small. */
export const SMALL_MODEL: ClipLimits = {
  fps: 16,
  minFrames: 5,
  maxFrames: 33,
  frameStep: 4,
  maxPixels: 160 * 96,
  sideMultiple: 16,
  maxReferences: 4
}

/** So wide that its 480p video is only 854×86, which keeps encoding cheap. */
export const STRIP = { width: 400, height: 40 }

export function shot(join: Shot['join'], seconds = 1, more: Partial<Shot> = {}): Shot {
  return { prompt: '', seconds, move: 'still', join, framing: { x: 0.5, y: 0.5, zoom: 1 }, ...more }
}

export async function picture(role: Role, [r, g, b]: Rgb, size = STRIP, tag: Tag | null = null) {
  const path = newPath('.png')
  await sharp({ create: { ...size, channels: 3, background: { r, g, b } } }).toFile(path)
  return { role, tag, kind: 'image', path, ...size, durationSec: null } satisfies SourceFile
}

export async function videoAt(role: Role, path: string): Promise<SourceFile> {
  const { width, height, durationSec } = await probeVideo(path)
  return { role, tag: null, kind: 'video', path, width, height, durationSec }
}

export async function video(role: Role, sources: string[], args: string[] = []) {
  return videoAt(role, await makeClip(newPath('.mp4'), sources, args))
}

/** Answers a request with flat frames, and with a tone if it asks for sound. */
export async function paint(request: ClipRequest, colourOf: (frame: number) => readonly number[]) {
  const { size, fps, frames, keyframes, withAudio, outputPath } = request
  const path = withAudio ? newPath('.mp4') : outputPath
  const painted = Array.from({ length: frames }, (_, frame) =>
    Buffer.alloc(16 * 16 * 3, Uint8Array.from(colourOf(frame), Math.round))
  )
  const source = { size: { width: 16, height: 16 }, pixelFormat: 'rgb24' } as const
  await encodeFrames(painted, { ...source, outputSize: size, fps, keyframes, outputPath: path })
  if (!withAudio) return
  // This tone is at its crest after a whole second, the worst place for a cut.
  const sound = [{ path: await tone(newPath('.wav'), 220.25, frames / fps), seconds: frames / fps }]
  await joinPieces({ picture: [{ path, frames }], sound, fps, outputPath })
}

export async function tone(path: string, hertz: number, seconds: number) {
  await runFfmpeg(['-f', 'lavfi', '-i', `sine=f=${hertz}:d=${seconds}`, `file:${path}`])
  return path
}

export function newWork(order: Partial<Work>): Work {
  const [folder, scratchFolder] = [newPath(), newPath()]
  for (const path of [folder, scratchFolder]) mkdirSync(path)
  const usual = { mode: 'photoToVideo', resolution: '480p', aspect: 'original' } as const
  return {
    ...{ ...usual, modelId: 'stand-in', prompt: 'a fox in snow', seconds: 1, fps: null },
    ...{ withAudio: false, shotPlan: null, inputs: [], seed: 1, folder, scratchFolder },
    ...order
  }
}

/** A studio whose one model answers with `generate`, and notes what it is asked. */
export function workshop(clips: Offer['clips'], generate: Provider['generate'], concurrency = 2) {
  const requests: ClipRequest[] = []
  const progress: WorkProgress[] = []
  const provider: Provider = {
    id: 'test',
    concurrency,
    offers: () => [{ model: CANNED_MODELS[0]!, clips }],
    generate(request: ClipRequest, context: ClipContext) {
      requests.push(request)
      return generate(request, context)
    },
    close: async () => {}
  }
  const studio = assembleStudio({
    providers: [provider],
    analysePhoto: async () => ({ framings: [], depth: null })
  })
  const run = (work: Work, signal = new AbortController().signal) =>
    runWork(work, studio, { signal, onProgress: (report) => progress.push(report) })
  const make = async (order: Partial<Work>) => (await run(newWork(order))).files[0]!
  return { requests, progress, run, make }
}
