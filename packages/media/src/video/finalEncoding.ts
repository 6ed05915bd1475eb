import { availableParallelism } from 'node:os'

/**
 * Every finished picture has these settings, so that any two can be joined without encoding them
 * again: `stitchable` keeps x264 from tuning a file's headers to its content. A fixed pattern of
 * frame types spares it a search that takes a quarter of its time and gains little.
 */
const X264_PARAMS = 'stitchable=1:b-adapt=0:scenecut=0:weightp=0'
const X264 = ['-preset', 'superfast', '-crf', '20', '-x264-params', X264_PARAMS]

/** x264 would take half as many again, but something else is always making its frames. */
const THREADS = ['-threads', String(availableParallelism())]

/** Divisible by every frame rate on offer, so that no frame's time is rounded. */
const TICKS_PER_SECOND = '90000'

export const FINAL_AUDIO_ARGS = ['-c:a', 'aac', '-b:a', '192k', '-ar', '48000', '-ac', '2']

export const NO_METADATA_ARGS = ['-map_metadata', '-1', '-map_chapters', '-1']

/** An MP4 that starts playing before it has loaded, with nothing of its sources' metadata. */
export const FINAL_CONTAINER_ARGS = [
  ...NO_METADATA_ARGS,
  ...['-video_track_timescale', TICKS_PER_SECOND, '-movflags', '+faststart', '-f', 'mp4']
]

function keyframeArgs(keyframes: readonly number[]): string[] {
  if (keyframes.length === 0) return []
  const isKeyframe = keyframes.map((frame) => `eq(n,${frame})`).join('+')
  return ['-force_key_frames', `expr:${isKeyframe}`, '-forced-idr', '1']
}

/** Output arguments, up to the path, for frames that are BT.709 already: this only tags them. */
export function finalVideoArgs(options: { fps: number; keyframes?: readonly number[] }): string[] {
  return [
    ...['-c:v', 'libx264', ...X264, ...THREADS, '-pix_fmt', 'yuv420p', '-r', String(options.fps)],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ...['-color_range', 'tv', ...keyframeArgs(options.keyframes ?? [])],
    ...FINAL_CONTAINER_ARGS
  ]
}

/** Picture codecs that an MP4 can hold as they are. */
export const MP4_VIDEO_CODECS = ['h264', 'hevc', 'av1', 'vp9']

export const FINAL_COLOUR = { matrix: 'bt709', tagged: true, fullRange: false, hdrTransfer: null }
