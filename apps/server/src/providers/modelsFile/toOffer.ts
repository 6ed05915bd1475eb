import {
  exceedsResolution,
  LIMITS,
  MODE_DESCRIPTORS,
  outputSize,
  RESOLUTIONS,
  type Mode,
  type Model,
  type Resolution,
  type Size
} from '@photovideo/domain'
import type { ClipLimits, Offer } from '../provider'
import type { ModelSettings } from './schema'

/** What a model's protocol or workflows can be given. */
export interface Abilities {
  maxReferences: number
  /** Whether a clip in this mode can start from the last one's final frame. */
  continues(mode: Mode): boolean
}

const LONGEST_CHOICE_SECONDS = 30
/** 1280×704 is 720p to anyone watching. */
const NEAR_ENOUGH = 0.9

function pixels({ width, height }: Size): number {
  return width * height
}

function resolutionOf(maxPixels: number): Resolution {
  const isReached = (resolution: Resolution): boolean =>
    maxPixels >= pixels(outputSize(resolution, '16:9')) * NEAR_ENOUGH
  return RESOLUTIONS.findLast(isReached) ?? '480p'
}

function clipLimits({ clip }: ModelSettings, maxReferences: number): ClipLimits {
  const { fps = 1, minFrames = 1, maxFrames = 1, frameStep, sideMultiple, sizes, maxSize } = clip
  const maxPixels = Math.max(...(sizes ?? [maxSize]).map(pixels))
  return { fps, minFrames, maxFrames, frameStep, maxPixels, sideMultiple, sizes, maxReferences }
}

export function toOffer(settings: ModelSettings, abilities: Abilities): Offer {
  const { id, label, description, modes, maxResolution, nativeAudio, audioSurcharge } = settings
  const clips = clipLimits(settings, abilities.maxReferences)
  const takesWholeVideos = modes.some((mode) => MODE_DESCRIPTORS[mode].length.from === 'source')
  const maxSeconds =
    settings.maxSeconds ??
    (takesWholeVideos || modes.includes('audio') ? LIMITS.videoSeconds : LONGEST_CHOICE_SECONDS)
  const clipSeconds = Math.min(maxSeconds, Math.floor(clips.maxFrames / clips.fps))

  const limits: Model['limits'] = {}
  for (const mode of modes) {
    const { inputs, length } = MODE_DESCRIPTORS[mode]
    const isOneClip = length.from === 'choice' && !abilities.continues(mode)
    const takesReferences = inputs.some(({ role }) => role === 'reference')
    if (!isOneClip && !takesReferences) continue
    limits[mode] = {
      ...(isOneClip && { maxSeconds: clipSeconds, unchained: true }),
      ...(takesReferences && { directReferences: clips.maxReferences })
    }
  }

  const native = resolutionOf(clips.maxPixels)
  const isUpscaled = !modes.includes('audio') && exceedsResolution(maxResolution, native)
  const model: Model = {
    ...{ id, label, description, modes, maxResolution, maxSeconds, limits },
    ...{ nativeAudio, audioSurcharge, kind: 'generative', enabled: true },
    costPerSecond: settings.costPerSecond ?? 0,
    imageCost: settings.imageCost ?? 0,
    nativeResolution: isUpscaled ? native : undefined,
    typicalWaitPerSecond: settings.typicalWaitPerSecond,
    sendsMediaElsewhere: true
  }
  return { model, clips }
}
