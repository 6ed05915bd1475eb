import { fileArg, runFfmpeg, type FfmpegOptions } from '../ffmpeg/runFfmpeg'
import { finalVideoArgs } from './finalEncoding'
import type { VideoProbe } from './probeVideo'
import { normaliseVideoFilter, videoInputArgs, type VideoShape } from './videoInput'

export interface TranscodeOptions extends Required<VideoShape>, FfmpegOptions {
  probe: VideoProbe
  outputPath: string
  startSec?: number
  /** Makes in-between frames from the motion, instead of repeating frames. */
  interpolate?: boolean
  /** Runs last. */
  filter?: string
}

/** Any accepted video's picture, or a stretch of it, in the final encoding. */
export async function transcodeVideo(path: string, options: TranscodeOptions): Promise<void> {
  const { probe, size, fps, frames, startSec, outputPath } = options
  const interpolate = options.interpolate && fps > probe.fps * 1.1
  const filters = interpolate
    ? ['tpad=stop=-1:stop_mode=clone', normaliseVideoFilter(probe, { size }), `minterpolate=${fps}`]
    : [normaliseVideoFilter(probe, options)]
  await runFfmpeg(
    [
      ...(startSec ? ['-ss', startSec.toFixed(6)] : []),
      ...[...videoInputArgs(path), '-map', '0:V:0', '-frames:v', String(frames)],
      ...['-vf', [...filters, options.filter ?? 'null'].join(',')],
      ...[...finalVideoArgs({ fps }), fileArg(outputPath)]
    ],
    options
  )
}
