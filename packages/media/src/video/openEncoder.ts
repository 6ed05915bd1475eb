import { buffer } from 'node:stream/consumers'
import type { Size } from '@photovideo/domain'
import sharp from 'sharp'
import { fileArg } from '../ffmpeg/runFfmpeg'
import { startTool } from '../ffmpeg/startTool'
import { previewSize, writePreview } from '../preview'
import { finalVideoArgs, type FinalCoding } from './finalEncoding'
import { EXACT_SCALING, RGB_TO_VIDEO, TAG_BT709, VIDEO_TO_RGB } from './videoInput'

/** `yuv420p` is planar, BT.709 and limited range; `rgb24` is sRGB. */
export type PixelFormat = 'yuv420p' | 'rgb24'

export interface RawFrames {
  /** Of the frames that are written. */
  size: Size
  fps: number
  pixelFormat?: PixelFormat
  /** Scales the frames to this size on the way. */
  outputSize?: Size
  /** Runs last. */
  filter?: string
  /** Gets a preview of the first frame. */
  thumbnailPath?: string
  signal?: AbortSignal
}

export interface EncoderOptions extends RawFrames, FinalCoding {
  outputPath: string
}

export interface Encoder {
  /** Resolves once the frame's memory may be reused. */
  write(frame: Uint8Array): Promise<void>
  finish(): Promise<void>
  /** Ends the process without finishing the file. Harmless after `finish`, so it suits `finally`. */
  stop(): void
}

export function frameBytes({ width, height }: Size, pixelFormat: PixelFormat): number {
  return width * height * (pixelFormat === 'rgb24' ? 3 : 1.5)
}

function firstFrameArgs(filters: string[], { width, height }: Size): string[] {
  const shrunk = [...filters, `scale=${width}:${height}:${EXACT_SCALING}`, VIDEO_TO_RGB]
  return ['-vf', `trim=end_frame=1,${shrunk.join(',')}`, '-f', 'rawvideo', 'pipe:1']
}

export function pipeFramesTo(outputArgs: readonly string[], options: RawFrames): Encoder {
  const { size, fps, pixelFormat = 'yuv420p', outputSize, thumbnailPath, signal } = options
  const small = previewSize(outputSize ?? size)
  const filters = [
    ...(pixelFormat === 'rgb24' ? [RGB_TO_VIDEO] : []),
    TAG_BT709,
    ...(outputSize ? [`scale=${outputSize.width}:${outputSize.height}:${EXACT_SCALING}`] : []),
    'setsar=1',
    options.filter ?? 'null'
  ]
  const ffmpeg = startTool(
    'ffmpeg',
    [
      ...['-y', '-f', 'rawvideo', '-pix_fmt', pixelFormat, '-framerate', String(fps)],
      ...['-video_size', `${size.width}x${size.height}`, '-i', 'pipe:0', '-vf', filters.join(',')],
      ...outputArgs,
      ...(thumbnailPath ? firstFrameArgs(filters, small) : [])
    ],
    { signal }
  )
  const firstFrame = buffer(ffmpeg.stdout)
  return {
    async write(frame) {
      const failed = await new Promise((resolve) => ffmpeg.stdin.write(frame, resolve))
      // The pipe breaks when ffmpeg has failed, and its own report says why.
      if (failed) await ffmpeg.done
    },
    async finish() {
      ffmpeg.stdin.end()
      await ffmpeg.done
      if (!thumbnailPath) return
      await writePreview(sharp(await firstFrame, { raw: { ...small, channels: 3 } }), thumbnailPath)
    },
    stop: ffmpeg.stop
  }
}

/** Streams raw frames into the final encoding. */
export function openEncoder(options: EncoderOptions): Encoder {
  return pipeFramesTo([...finalVideoArgs(options), fileArg(options.outputPath)], options)
}

export async function encodeFrames(
  frames: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  options: EncoderOptions
): Promise<void> {
  const encoder = openEncoder(options)
  try {
    for await (const frame of frames) await encoder.write(frame)
    await encoder.finish()
  } finally {
    encoder.stop()
  }
}
