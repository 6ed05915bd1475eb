import { decodeFrames, type VideoProbe } from '@photovideo/media'
import { sizeWithArea, type Plane } from '../planes/pixels'
import { measureMotion, type Motion } from './measureMotion'

/** How a video's camera is moving as it ends, for each second. */
export interface FinalMotion {
  /** In its last moments. */
  velocity: Motion
  /** Over its last second: a move that eases to a stop still has a direction. */
  heading: Motion
}

const SURVEY = { seconds: 1, fps: 15, pixels: 20_000 }
const LAST_MOMENTS = 3

function perSecond(steps: readonly Motion[]): Motion {
  const mean = (key: keyof Motion): number =>
    (steps.reduce((sum, step) => sum + step[key], 0) / Math.max(1, steps.length)) * SURVEY.fps
  return { travelX: mean('travelX'), travelY: mean('travelY'), widen: mean('widen') }
}

export async function readFinalMotion(
  path: string,
  probe: VideoProbe,
  signal: AbortSignal
): Promise<FinalMotion> {
  const half = sizeWithArea(probe, SURVEY.pixels / 4)
  const size = { width: half.width * 2, height: half.height * 2 }
  const startSec = Math.max(0, probe.lastFrameSec - SURVEY.seconds)
  let steps: Motion[] = []
  let previous: Plane | undefined
  for await (const frame of decodeFrames(path, {
    size,
    fps: SURVEY.fps,
    startSec,
    probe,
    signal
  })) {
    const luma = { ...size, data: frame.subarray(0, size.width * size.height) }
    const step = previous && measureMotion(previous, luma)
    // What came before a cut says nothing of the last shot.
    steps = step ? [...steps, step] : []
    previous = luma
  }
  return { velocity: perSecond(steps.slice(-LAST_MOMENTS)), heading: perSecond(steps) }
}
