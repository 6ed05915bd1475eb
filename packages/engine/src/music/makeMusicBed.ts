import {
  readDirection,
  readMood,
  type ClipRequest,
  type Mood,
  type RenderContext
} from '@photovideo/domain'
import { decodeFrames } from '@photovideo/media'
import { requiredInput } from '../render/inputs'
import { clamp01 } from '../render/numbers'
import { PACE_TEMPO, recordMusic } from './recordMusic'

const GLANCE = { size: { width: 48, height: 48 }, fps: 5, frames: 50 }
/** The mean change of a pixel between glances, in levels, that counts as all-out action. */
const BUSIEST_CHANGE = 16
const MOODS_BY_MOTION: Mood[] = ['calm', 'chill', 'upbeat']

/** From 0 (a still picture) to 1, over the video's first ten seconds. */
async function measureMotion(path: string, seconds: number, signal: AbortSignal): Promise<number> {
  const area = GLANCE.size.width * GLANCE.size.height
  const frames = Math.min(GLANCE.frames, Math.ceil(seconds * GLANCE.fps))
  let previous: Buffer | undefined
  let change = 0
  for await (const frame of decodeFrames(path, { ...GLANCE, frames, signal })) {
    for (let at = 0; previous && at < area; at++) change += Math.abs(frame[at]! - previous[at]!)
    previous = frame
  }
  return clamp01(change / area / Math.max(1, frames - 1) / BUSIEST_CHANGE)
}

let latest: { path: string; motion: Promise<number> } | undefined

/** A job's variations come one after another, and share one decoding. A stored input never changes. */
function motionOf(path: string, seconds: number, signal: AbortSignal): Promise<number> {
  if (latest?.path !== path) {
    latest = { path, motion: measureMotion(path, seconds, signal) }
    latest.motion.catch(() => (latest = undefined))
  }
  return latest.motion
}

export async function makeMusicBed(request: ClipRequest, context: RenderContext): Promise<void> {
  const { prompt, seed, variation, outputPath } = request
  const { signal } = context
  const seconds = request.frames / request.fps
  const asked = readMood(prompt)
  const { path } = requiredInput(request, 'sourceVideo')
  const motion = asked ? 0.5 : await motionOf(path, seconds, signal)
  context.onProgress(0.4)
  const mood = asked ?? MOODS_BY_MOTION[Math.round(motion * (MOODS_BY_MOTION.length - 1))]!
  const tempo = PACE_TEMPO[readDirection(prompt).pace] * (0.9 + 0.2 * motion)
  await recordMusic({ mood, tempo, seconds, seed, variation }, { outputPath, signal })
}
