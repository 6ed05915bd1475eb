import { DEFAULT_MOVE, ease, type CameraView, type Direction, type Move } from '@photovideo/domain'
import { MIRRORED } from '../render/recipe'
import { scaleStride, strideOf, viewAfter } from '../render/stride'
import type { FinalMotion } from './finalMotion'
import type { Motion } from './measureMotion'

/** The furthest that the source's own movement coasts, in frames. */
const LONGEST_COAST = 0.06
/** Slower than this, in frames each second, a camera is standing still. */
const STANDSTILL = 0.002
/** A move from a frame's middle has only half the room of one across it. */
const HALF_A_MOVE = 0.6
/** The widest view whose edges are still within the mirrored border. */
const WIDEST = Math.log(1 + 2 * MIRRORED)

/** How fast the frame's edges move. */
function speedOf({ travelX, travelY, widen }: Motion): number {
  return Math.hypot(travelX, travelY, widen / 2)
}

function moveLike(heading: Motion): Move {
  if (speedOf(heading) < STANDSTILL) return DEFAULT_MOVE
  const moves: [Move, number][] = [
    [heading.travelX < 0 ? 'panLeft' : 'panRight', Math.abs(heading.travelX)],
    [heading.travelY < 0 ? 'tiltUp' : 'tiltDown', Math.abs(heading.travelY)],
    [heading.widen < 0 ? 'pushIn' : 'pullOut', Math.abs(heading.widen) / 2]
  ]
  return moves.reduce((best, next) => (next[1] > best[1] ? next : best))[0]
}

/**
 * The camera keeps the source's speed and coasts, while the prompt's move (or else more of the
 * source's) eases in. Nothing is known beyond the last frame, so it closes in as far as it travels.
 */
export function onwardViews(
  { velocity, heading }: FinalMotion,
  direction: Direction,
  clip: { frames: number; fps: number; parallax: boolean }
): CameraView[] {
  const stride = strideOf(direction.move ?? moveLike(heading), direction.pace, clip.parallax)
  const coastSec = Math.min(clip.frames / clip.fps / 2, LONGEST_COAST / speedOf(velocity))
  return Array.from({ length: clip.frames }, (_, frame) => {
    const coasted = coastSec * (1 - Math.exp(-(frame + 1) / clip.fps / coastSec))
    const moved = scaleStride(stride, HALF_A_MOVE * ease((frame + 1) / clip.frames))
    const room = (key: 'travelX' | 'travelY'): number =>
      Math.abs(velocity[key] * coasted) + Math.abs(moved[key])
    const widen = velocity.widen * coasted + moved.widen
    return viewAfter(
      { width: 1, height: 1 },
      {
        ...moved,
        travelX: velocity.travelX * coasted + moved.travelX,
        travelY: velocity.travelY * coasted + moved.travelY,
        widen:
          (widen > 0 ? WIDEST * Math.tanh(widen / WIDEST) : widen) +
          Math.log(1 - 2 * Math.max(room('travelX'), room('travelY')))
      }
    )
  })
}
