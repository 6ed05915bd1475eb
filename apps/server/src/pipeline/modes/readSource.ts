import { probeVideo, type VideoProbe } from '@photovideo/media'
import { sourceVideoOf, type Production } from '../production'

const COMMON_RATES = [24, 25, 30, 50, 60]

export interface Source {
  path: string
  probe: VideoProbe
  /** The ordered rate; with none ordered, the source's own if it is a common one. */
  fps: number
  /** Its length at that rate. */
  frames: number
}

/** Changing a video's rate makes it judder, so a new version of it keeps its own where it can. */
export async function readSource({ work, fps: usual, signal }: Production): Promise<Source> {
  const { path } = sourceVideoOf(work)
  const probe = await probeVideo(path, signal)
  const isNewVersion = work.mode === 'videoEdit' || work.mode === 'extend'
  const own = COMMON_RATES.find((rate) => Math.abs(probe.fps / rate - 1) < 0.02)
  const fps = work.fps ?? (isNewVersion ? own : undefined) ?? usual
  // A trimmed clip may show its last frame only briefly, and Extend carries on from that frame.
  const throughLastFrame = Math.floor(probe.lastFrameSec * fps) + 1
  const frames = Math.max(throughLastFrame, Math.round(probe.durationSec * fps))
  return { path, probe, fps, frames }
}
