import { fileArg, runFfmpeg, type FfmpegOptions } from '../ffmpeg/runFfmpeg'
import { smoothFrames } from '../interpolate/smoothFrames'
import { FINAL_CONTAINER_ARGS, finalVideoArgs } from './finalEncoding'
import { isFinalAlready } from './isFinalAlready'
import { encodeFrames } from './openEncoder'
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

/** ffmpeg's `minterpolate` would do, but it takes several times as long, and gigabytes at 4K. */
async function* reportedSmoothFrames(
  path: string,
  options: TranscodeOptions
): AsyncGenerator<Uint8Array> {
  let written = 0
  for await (const frame of smoothFrames(path, options)) {
    yield frame
    options.onProgress?.(++written / options.fps)
  }
}

/** Any accepted video's picture, or a stretch of it, in the final encoding. */
export async function transcodeVideo(path: string, options: TranscodeOptions): Promise<void> {
  const { probe, fps, frames, startSec, outputPath, filter } = options
  if (options.interpolate && fps > probe.fps * 1.1) {
    return encodeFrames(reportedSmoothFrames(path, options), options)
  }
  // Copying an earlier result takes no time, and costs it no quality however often it is extended.
  const mayCopy =
    !startSec && !filter && (await isFinalAlready(path, { ...options, trialPath: outputPath }))
  const encoding = [
    ...['-vf', `${normaliseVideoFilter(probe, options)},${filter ?? 'null'}`],
    ...finalVideoArgs({ fps })
  ]
  await runFfmpeg(
    [
      ...(startSec ? ['-ss', startSec.toFixed(6)] : []),
      ...[...videoInputArgs(path), '-map', '0:V:0', '-frames:v', String(frames)],
      ...(mayCopy ? ['-c:v', 'copy', ...FINAL_CONTAINER_ARGS] : encoding),
      fileArg(outputPath)
    ],
    options
  )
}
