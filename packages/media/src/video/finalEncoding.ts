import { availableParallelism } from 'node:os'

/**
 * Every finished picture has these settings, so that any two can be joined without encoding them
 * again: `stitchable` keeps x264 from tuning a file's headers to its content. A fixed pattern of
 * frame types spares it a search that takes a quarter of its time and gains little.
 */
const X264_PARAMS = 'stitchable=1:b-adapt=0:scenecut=0:weightp=0'
const X264 = ['-c:v', 'libx264', '-preset', 'superfast']

const FILMED = ['-crf', '20', '-x264-params', X264_PARAMS]
/**
 * A camera's way over a still picture is alike from frame to frame, so x264 need not weigh each one
 * to choose its quantiser. That saves a third of its time, for a picture at least as faithful.
 */
const PAINTED = ['-qp', '17', '-x264-params', `${X264_PARAMS}:pbratio=1.6:partitions=none`]

/** x264 would take half as many again, but something else is always making its frames. */
const THREADS = ['-threads', String(availableParallelism())]

/** Divisible by every frame rate on offer, so that no frame's time is rounded. */
export const TICKS_PER_SECOND = '90000'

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

export interface FinalCoding {
  fps: number
  keyframes?: readonly number[]
  /** The frames come from the renderer, and hold no moving grain. */
  painted?: boolean
}

/** For frames that are BT.709 already: this only tags them. */
export function finalCodecArgs({ fps, keyframes = [], painted }: FinalCoding): string[] {
  return [
    ...[...X264, ...(painted ? PAINTED : FILMED), ...THREADS],
    ...['-pix_fmt', 'yuv420p', '-r', String(fps)],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ...['-color_range', 'tv', ...keyframeArgs(keyframes)]
  ]
}

/** Output arguments, up to the path. */
export function finalVideoArgs(coding: FinalCoding): string[] {
  return [...finalCodecArgs(coding), ...FINAL_CONTAINER_ARGS]
}

/** Picture codecs that an MP4 can hold as they are. */
export const MP4_VIDEO_CODECS = ['h264', 'hevc', 'av1', 'vp9']

export const FINAL_COLOUR = { matrix: 'bt709', tagged: true, fullRange: false, hdrTransfer: null }
