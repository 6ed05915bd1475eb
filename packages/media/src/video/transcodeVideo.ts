import { fileArg, runFfmpeg, type FfmpegOptions } from '../ffmpeg/runFfmpeg'
import { FINAL_CONTAINER_ARGS, finalVideoArgs } from './finalEncoding'
import { isFinalAlready } from './isFinalAlready'
import type { VideoProbe } from './probeVideo'
import { normaliseVideoFilter, videoInputArgs, type VideoShape } from './videoInput'

export interface TranscodeOptions extends Required<VideoShape>, FfmpegOptions {
  probe: VideoProbe
  outputPath: string
  startSec?: number
  /** Runs last. */
  filter?: string
}

/** Any accepted video's picture, or a stretch of it, in the final encoding. */
export async function transcodeVideo(path: string, options: TranscodeOptions): Promise<void> {
  const { probe, fps, frames, startSec, outputPath, filter } = options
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
