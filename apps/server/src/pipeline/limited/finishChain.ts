import {
  changeBetween,
  changeTone,
  decodeFrames,
  encodeFrames,
  joinPieces,
  type ToneChange,
  type VideoProbe
} from '@photovideo/media'
import { scratchPath } from '../keptFiles'
import type { Take } from '../production'
import type { Chain } from './chainInputs'
import type { ClipLength } from './clipLengths'

export interface MadeClip extends ClipLength {
  path: string
  probe: VideoProbe
  /** What undoes its drift at its first frame and at its last. */
  tone: { start: ToneChange; end: ToneChange }
}

async function* keptFrames(chain: Chain, clips: readonly MadeClip[]): AsyncGenerator<Buffer> {
  const { canvas, clipFps: fps, signal } = chain
  for (const { path, probe, skip, keep, tone } of clips) {
    const frames = skip + keep
    let index = 0
    const decoding = { size: canvas.window, fps, frames, probe, signal, strict: true }
    for await (const frame of decodeFrames(path, decoding)) {
      const change = changeBetween(tone.start, tone.end, index / Math.max(1, frames - 1))
      if (index++ >= skip) yield changeTone(frame, change)
    }
    if (index < frames) throw new Error(`Only ${index} of ${frames} frames could be decoded.`)
  }
}

/** Repeats or drops frames evenly, so that the first and the last both stay. */
async function* resample(
  frames: AsyncIterable<Buffer>,
  from: number,
  to: number
): AsyncGenerator<Buffer> {
  const sourceOf = (index: number): number =>
    to > from
      ? Math.floor((index * from) / to)
      : Math.round((index * (from - 1)) / Math.max(1, to - 1))
  let read = 0
  let written = 0
  for await (const frame of frames) {
    for (; written < to && sourceOf(written) <= read; written++) yield frame
    read++
  }
}

/** Encodes a take's clips as one picture of the ordered size, rate and length. */
export async function finishChain(
  chain: Chain,
  clips: readonly MadeClip[],
  take: Take
): Promise<void> {
  const { work, canvas, clipFps, size, fps, signal } = chain
  const { frames, keyframes, outputPath } = take
  const kept = clips.reduce((sum, { keep }) => sum + keep, 0)
  const picturePath = work.withAudio ? scratchPath(work, '.mp4') : outputPath
  await encodeFrames(resample(keptFrames(chain, clips), kept, frames), {
    ...{ size: canvas.window, outputSize: size, fps, keyframes, signal },
    outputPath: picturePath
  })
  if (!work.withAudio) return
  const speed = kept / clipFps / (frames / fps)
  const sound = clips.map(({ path, skip, keep }) => ({
    path,
    startSec: skip / clipFps,
    seconds: keep / clipFps / speed,
    tempo: Math.abs(speed - 1) > 0.02 ? speed : 1
  }))
  await joinPieces({ picture: [{ path: picturePath, frames }], sound, fps, outputPath, signal })
}
