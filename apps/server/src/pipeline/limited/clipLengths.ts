import type { ClipLimits } from '../../providers/provider'

type FrameLimits = Pick<ClipLimits, 'minFrames' | 'maxFrames' | 'frameStep'>

/** One call's share of a take, in the model's frames. */
export interface ClipLength {
  /** What the model is asked for. */
  frames: number
  /** Frames dropped from its start: one, if that repeats the frame before. */
  skip: number
  /** Frames used after those; the rest are trimmed. */
  keep: number
}

/** The shortest clip that the model makes with at least this many frames, or else its longest. */
export function allowedFrames(wanted: number, limits: FrameLimits): number {
  const { minFrames, maxFrames, frameStep } = limits
  const steps = Math.min(
    Math.ceil(Math.max(0, wanted - minFrames) / frameStep),
    Math.floor((maxFrames - minFrames) / frameStep)
  )
  return minFrames + steps * frameStep
}

/** As few clips as cover `total` frames, of about equal length. */
export function planClipLengths(
  total: number,
  limits: FrameLimits,
  overlap: { first: number; later: number }
): ClipLength[] {
  const longest = allowedFrames(Infinity, limits)
  if (longest <= overlap.later) throw new Error('A clip of one frame cannot be chained.')
  const clips: ClipLength[] = []
  for (let left = total; left > 0; left -= clips.at(-1)!.keep) {
    const skip = clips.length === 0 ? overlap.first : overlap.later
    const count = 1 + Math.ceil(Math.max(0, left + skip - longest) / (longest - overlap.later))
    const share = Math.ceil((left + skip + (count - 1) * overlap.later) / count)
    const frames = allowedFrames(share, limits)
    clips.push({ frames, skip, keep: Math.min(frames - skip, left) })
  }
  return clips
}
