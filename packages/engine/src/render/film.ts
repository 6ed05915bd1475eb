import type { CameraView, ClipRequest, Direction, RenderContext } from '@photovideo/domain'
import { openEncoder } from '@photovideo/media'
import type { Plate, Relief } from './recipe'
import { streamFrames } from './streamFrames'
import { inTurn, unlessAborted } from './turns'
import { withBench, type Bench } from './workshop'

/** One picture and the camera's way through it: a view and a plate for each frame. */
export interface Take {
  views: CameraView[]
  plates: Plate[]
  relief: Relief | null
}

export interface Script {
  take: Take
  /** A second take, and how far it has taken over at each frame, from 0 to 1. */
  entering?: { take: Take; progress(frame: number): number }
  direction: Pick<Direction, 'look' | 'atmosphere'>
  /** How much of the look and weather each frame has; all, if absent. */
  strength?(frame: number): number
  /** Mean luma. */
  brightness: number
  /** When the clip starts in its film. */
  startSec?: number
  /** For a picture that changes: fills the frame's plate. See `framesAhead`. */
  beforeFrame?(frame: number): Promise<void>
}

/** Lays a clip's pictures out in the heap. */
export type LayOut = (bench: Bench) => Promise<Script>

/** The share of a clip's progress that preparing its pictures stands for. */
const PREPARATION = 0.1

/** Paints a clip and encodes it. `prepare` decodes its pictures and finds their depth. */
export function film(
  request: ClipRequest,
  { signal, onProgress }: RenderContext,
  prepare: () => Promise<LayOut>
): Promise<void> {
  const frames = [...Array(request.frames).keys()]
  const shoot = async (bench: Bench): Promise<void> => {
    onProgress(PREPARATION / 5)
    const layOut = await unlessAborted(prepare(), signal)
    // Not sooner: the network keeps every core busy, and laying out keeps only one.
    const encoder = openEncoder({ ...request, painted: true, signal })
    try {
      await streamFrames(bench, await layOut(bench), { ...request, frames }, async (pixels, at) => {
        signal.throwIfAborted()
        await encoder.write(pixels)
        onProgress(PREPARATION + ((1 - PREPARATION) * (at + 1)) / frames.length)
      })
      await encoder.finish()
    } finally {
      encoder.stop()
    }
  }
  return inTurn(request.size, signal, () => withBench(shoot))
}

/** From 0 at a clip's first frame to 1 at its last. */
export function progressOfFrames(frames: number): number[] {
  return Array.from({ length: frames }, (_, frame) => frame / Math.max(1, frames - 1))
}
