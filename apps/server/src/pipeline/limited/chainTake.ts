import { shotPrompt } from '@photovideo/domain'
import {
  NO_TONE_CHANGE,
  changeTone,
  measureTone,
  probeVideo,
  readFrame,
  undoDrift,
  type Tone,
  type VideoProbe
} from '@photovideo/media'
import type { ClipLimits } from '../../providers/provider'
import { badResult, type Production, type Take } from '../production'
import { followsSourceVideo, prepareInputs, type Chain } from './chainInputs'
import { planClipLengths, type ClipLength } from './clipLengths'
import { finishChain, type MadeClip } from './finishChain'
import { callOnce, checkLength, readResult } from './modelCalls'
import { modelCanvas } from './modelCanvas'
import { withTags } from './packReferences'

/** What is left of a take's progress is its encoding. */
const MODEL_SHARE = 0.95

/** Where a chain stands: the frame to carry on from, and the tone that every clip returns to. */
interface Thread {
  frame: Buffer
  anchor: Tone
}

function lengthsFor(chain: Chain, take: Take): ClipLength[] {
  const total = Math.max(1, Math.round((take.frames / chain.fps) * chain.clipFps))
  const overlap = { first: take.follows ? 1 : 0, later: followsSourceVideo(chain) ? 0 : 1 }
  const lengths = planClipLengths(total, chain.limits, overlap)
  // A Transition must reach its last frame, so it is played faster instead of being trimmed.
  return chain.work.mode === 'transition'
    ? lengths.map((length) => ({ ...length, keep: length.frames - length.skip }))
    : lengths
}

async function checkClip(chain: Chain, path: string, length: ClipLength): Promise<VideoProbe> {
  const probe = await readResult(chain, () => probeVideo(path, chain.signal))
  checkLength(probe.durationSec, length.frames / chain.clipFps)
  if (chain.work.withAudio && !probe.hasAudio) throw badResult('a video with no sound')
  // A model's untagged video came from ffmpeg's libraries, whose default is BT.601 at any size.
  return probe.colour.tagged ? probe : { ...probe, colour: { ...probe.colour, matrix: 'bt601' } }
}

/**
 * Matches a clip's start to the frame that it was given, so that the seam does not show, and its
 * end to the chain's anchor and not to the clip before, so that errors do not add up.
 */
async function carryThread(
  chain: Chain,
  clip: MadeClip,
  thread: Thread | null,
  isLast: boolean
): Promise<{ tone: MadeClip['tone']; thread: Thread }> {
  const { path, probe, skip, keep } = clip
  const reading = { size: chain.canvas.window, probe, signal: chain.signal }
  const last = await readFrame(path, { ...reading, atSec: (skip + keep - 1) / chain.clipFps })
  if (!thread) return { tone: clip.tone, thread: { frame: last, anchor: measureTone(last) } }
  const first = await readFrame(path, reading)
  const start = undoDrift(measureTone(first), measureTone(thread.frame)) ?? NO_TONE_CHANGE
  const endsOnInput = isLast && chain.work.mode === 'transition'
  const end = endsOnInput ? NO_TONE_CHANGE : (undoDrift(measureTone(last), thread.anchor) ?? start)
  return { tone: { start, end }, thread: { ...thread, frame: changeTone(last, end) } }
}

async function openingThread({ canvas, signal }: Chain, { follows }: Take): Promise<Thread | null> {
  if (!follows) return null
  const frame = await readFrame(follows, { size: canvas.window, atSec: Infinity, signal })
  return { frame, anchor: measureTone(frame) }
}

/** Makes a take with a model of limited sizes, rate and lengths, one clip after another. */
export async function chainTake(
  production: Production & { limits: ClipLimits },
  take: Take
): Promise<void> {
  const { work, limits } = production
  const { shot } = take
  // An upscaler returns a frame for each frame, so it is given the ordered rate.
  const clipFps = work.mode === 'upscale' ? production.fps : limits.fps
  const chain = { ...production, canvas: modelCanvas(production.size, limits), clipFps }
  const prompt = shot ? shotPrompt(work.prompt, shot.plan, shot.index) : work.prompt
  const lengths = lengthsFor(chain, take)
  const inputsFor = await prepareInputs(chain, take)
  let thread = await openingThread(chain, take)
  let firstFrame = 0
  const clips: MadeClip[] = []

  for (const [index, length] of lengths.entries()) {
    const { frames } = length
    const isLast = index === lengths.length - 1
    const onProgress = (fraction: number): void =>
      take.onProgress((MODEL_SHARE * (index + fraction)) / lengths.length)
    const inputs = await inputsFor({
      firstFrame,
      frames,
      isLast,
      startFrame: thread?.frame ?? null
    })
    const request = {
      prompt: withTags(prompt, inputs),
      shot,
      inputs,
      frames,
      size: chain.canvas.size,
      fps: clipFps
    }
    const name = `${take.name}-clip-${index}`
    const path = await callOnce(chain, { ...request, name, onProgress }, '.mp4')
    const probe = await checkClip(chain, path, length)
    const clip = { ...length, path, probe, tone: { start: NO_TONE_CHANGE, end: NO_TONE_CHANGE } }
    if (!followsSourceVideo(chain) && (thread || !isLast)) {
      const carried = await readResult(chain, () => carryThread(chain, clip, thread, isLast))
      clip.tone = carried.tone
      thread = carried.thread
    }
    clips.push(clip)
    firstFrame += length.keep
    onProgress(1)
  }
  await readResult(chain, () => finishChain(chain, clips, take))
}
