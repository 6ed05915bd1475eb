import { DEFAULT_FPS } from '@photovideo/domain'
import { fileArg, runFfmpeg } from '../ffmpeg/runFfmpeg'
import { shrinkToFit } from '../preview'
import {
  FINAL_AUDIO_ARGS,
  FINAL_CONTAINER_ARGS,
  MP4_VIDEO_CODECS,
  finalVideoArgs
} from '../video/finalEncoding'
import type { VideoProbe } from '../video/probeVideo'
import { endMovieAt } from '../video/endMovieAt'
import { normaliseVideoFilter, videoInputArgs } from '../video/videoInput'
import { STANDARD_SOUND, soundGraph, type SoundPiece } from './soundGraph'

/** The picture as it is coded, where `codecs` allows; otherwise in the final encoding. */
export function keepPictureArgs(probe: VideoProbe, codecs: readonly string[]): string[] {
  // Apple's players take HEVC only under this tag.
  const tag = probe.codec === 'hevc' ? ['-tag:v', 'hvc1'] : []
  if (codecs.includes(probe.codec)) return ['-c:v', 'copy', ...tag]
  const shape = { size: shrinkToFit(probe, Infinity), fps: DEFAULT_FPS }
  return ['-vf', normaliseVideoFilter(probe, shape), ...finalVideoArgs(shape)]
}

function levelling(seconds: number): string {
  const ending = Math.min(1, seconds / 4)
  const fade = `afade=t=out:st=${seconds - ending}:d=${ending}`
  return `loudnorm=I=-16:TP=-1.5,${STANDARD_SOUND},asetpts=N/SR/TB,${fade}`
}

/** Mixes music with a video's own sound, if it has any, and leaves its picture untouched. */
export async function addSoundtrack(options: {
  videoPath: string
  probe: VideoProbe
  /** As long as the video, in all. */
  music: readonly SoundPiece[]
  /** For music that was not made to this length: evens its loudness and fades its end. */
  level: boolean
  outputPath: string
  signal?: AbortSignal
}): Promise<void> {
  const { videoPath, probe, level, outputPath, signal } = options
  const seconds = probe.durationSec
  const music = soundGraph(options.music, 1, 'music')
  const own = soundGraph([{ path: videoPath, seconds }], 0, 'own')
  const limit = 'alimiter=limit=0.9:level=0:attack=1'
  const graph = [
    music.filter,
    `[music]${level ? levelling(seconds) : 'anull'}[${probe.hasAudio ? 'bed' : 'mix'}]`,
    ...(probe.hasAudio ? [own.filter, `[own][bed]amix=normalize=0,${limit}[mix]`] : [])
  ]
  await runFfmpeg(
    [
      ...[...videoInputArgs(videoPath), ...music.inputArgs, '-filter_complex', graph.join(';')],
      ...['-map', '0:V:0', '-map', '[mix]', ...FINAL_AUDIO_ARGS],
      ...[...keepPictureArgs(probe, MP4_VIDEO_CODECS), ...FINAL_CONTAINER_ARGS, fileArg(outputPath)]
    ],
    { signal }
  )
  await endMovieAt(outputPath, seconds)
}
