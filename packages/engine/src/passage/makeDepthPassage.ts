import {
  DEFAULT_MOVE,
  ease,
  readDirection,
  smallestPathOf,
  widestView,
  type CameraView,
  type ClipRequest,
  type Pace,
  type RenderContext,
  type Role
} from '@photovideo/domain'
import { estimateDepth } from '../depth/estimateDepth'
import { film, progressOfFrames } from '../render/film'
import { requiredInput } from '../render/inputs'
import { clamp01, smoothStep } from '../render/numbers'
import { openPhoto } from '../render/photo'
import { widthNeeded } from '../render/plates'
import { meanLuma, takeOf, type LoadedScene } from '../render/scene'
import { scaleStride, strideOf, viewAfter } from '../render/stride'

/** A passage goes further than a shot does, since it has a whole picture to leave. */
const FURTHER = 3
/** The share of the clip, about its middle, in which one picture gives way to the other. */
const HANDOVER: Record<Pace, number> = { slow: 0.8, normal: 0.6, fast: 0.35 }
/** The share of the clip that the look and weather take to come, and to go. */
const LOOK_FADE = 0.3

async function makePassage(
  request: ClipRequest,
  context: RenderContext,
  parallax: boolean
): Promise<void> {
  const direction = readDirection(request.prompt)
  const shot = strideOf(direction.move ?? DEFAULT_MOVE, direction.pace, parallax)
  const { travelX, travelY, widen } = scaleStride(shot, FURTHER)
  const stride = { ...shot, travelX, travelY, widen }
  const times = progressOfFrames(request.frames)

  // One camera move carries both pictures, and each is at rest, just as it was given, at its own end.
  const load = async (role: Role, restsAt: number): Promise<[LoadedScene, CameraView[]]> => {
    const input = requiredInput(request, role)
    const photo = await openPhoto(input.path)
    const rest = widestView(photo.size, request.size)
    const views = times.map((time) => viewAfter(rest, scaleStride(stride, ease(time) - restsAt)))
    const [pixels, depth] = await Promise.all([
      photo.decode(widthNeeded(views, request.size)),
      parallax ? estimateDepth(smallestPathOf(input)) : null
    ])
    return [{ pixels, depth }, views]
  }

  await film(request, context, async () => {
    const [first, last] = await Promise.all([load('firstFrame', 0), load('lastFrame', 1)])
    return async (bench) => ({
      take: await takeOf(bench, ...first, request.size),
      entering: {
        take: await takeOf(bench, ...last, request.size),
        progress: (frame) => clamp01((times[frame]! - 0.5) / HANDOVER[direction.pace] + 0.5)
      },
      direction,
      strength: (frame) => smoothStep(Math.min(times[frame]!, 1 - times[frame]!) / LOOK_FADE),
      brightness: (meanLuma(first[0].pixels) + meanLuma(last[0].pixels)) / 2
    })
  })
}

/** Travels through the first frame's depth into the last's. */
export function makeDepthPassage(request: ClipRequest, context: RenderContext): Promise<void> {
  return makePassage(request, context, true)
}

/** The same move with no depth, and so no wait for it. */
export function makeFlatPassage(request: ClipRequest, context: RenderContext): Promise<void> {
  return makePassage(request, context, false)
}
