import type { Size } from '@photovideo/domain'
import sharp, { type Sharp } from 'sharp'
import { startTool, type ToolOptions } from '../ffmpeg/startTool'
import { frameBytes, type PixelFormat } from './openEncoder'
import { READ_TIME_LIMIT_MS, probeVideo, type VideoFormat } from './probeVideo'
import { VIDEO_TO_RGB, normaliseVideoFilter, videoInputArgs, type VideoShape } from './videoInput'

interface RawOptions extends ToolOptions {
  /** Provides the memory for each frame. */
  newFrame?(bytes: number): Buffer
}

export interface DecodeOptions extends VideoShape, RawOptions {
  pixelFormat?: PixelFormat
  startSec?: number
  /** Fails on damage that a player would paint over. */
  strict?: boolean
  /** Saves reading the file twice. */
  probe?: VideoFormat
}

const nowhere = new MessageChannel().port1
nowhere.close()

/**
 * Frees a chunk now, by sending its memory to a closed port. Left as garbage, every 64 MB of them
 * sets off a collection of the whole heap, which in all takes longer than decoding does.
 */
function discard({ buffer, byteLength }: Buffer<ArrayBuffer>): void {
  if (byteLength === buffer.byteLength) nowhere.postMessage(null, [buffer])
}

/** The frames that ffmpeg makes from these arguments, each in memory of its own. */
export async function* readRawFrames(
  args: readonly string[],
  bytesPerFrame: number,
  { newFrame = Buffer.allocUnsafeSlow, ...options }: RawOptions
): AsyncGenerator<Buffer> {
  const raw = ['-vsync', 'passthrough', '-f', 'rawvideo', 'pipe:1']
  const ffmpeg = startTool('ffmpeg', ['-nostdin', ...args, ...raw], options)
  try {
    let frame = newFrame(bytesPerFrame)
    let filled = 0
    for await (const chunk of ffmpeg.stdout as AsyncIterable<Buffer<ArrayBuffer>>) {
      for (let taken = 0; taken < chunk.length;) {
        const copied = chunk.copy(frame, filled, taken)
        taken += copied
        filled += copied
        if (filled < bytesPerFrame) continue
        yield frame
        frame = newFrame(bytesPerFrame)
        filled = 0
      }
      discard(chunk)
    }
    await ffmpeg.done
  } finally {
    ffmpeg.stop()
  }
}

/** Any accepted video's frames, normalised. Leaving the loop early ends the decoder. */
export async function* decodeFrames(path: string, options: DecodeOptions): AsyncGenerator<Buffer> {
  const { size, pixelFormat = 'yuv420p', startSec, frames, signal } = options
  const filter = normaliseVideoFilter(options.probe ?? (await probeVideo(path, signal)), options)
  const args = [
    ...(options.strict ? ['-xerror'] : []),
    // Threads decode ahead, which is wasted when only the first frame is wanted.
    ...(frames === 1 && !startSec ? ['-threads', '1'] : []),
    ...(startSec ? ['-ss', startSec.toFixed(6)] : []),
    ...videoInputArgs(path),
    ...['-map', '0:V:0', '-vf', pixelFormat === 'rgb24' ? `${filter},${VIDEO_TO_RGB}` : filter],
    ...(frames ? ['-frames:v', String(frames)] : [])
  ]
  yield* readRawFrames(args, frameBytes(size, pixelFormat), options)
}

export interface FrameOptions {
  size: Size
  /** The first frame from this time on; past the end, the last one. */
  atSec?: number
  probe?: VideoFormat
  signal?: AbortSignal
}

export async function readFrame(
  path: string,
  options: FrameOptions & { pixelFormat?: PixelFormat }
): Promise<Buffer> {
  const probe = options.probe ?? (await probeVideo(path, options.signal))
  // A little early, so that rounding cannot step over the frame that is meant.
  const startSec = Math.max(0, Math.min(options.atSec ?? 0, probe.lastFrameSec) - 0.002)
  const decoding = { ...options, probe, startSec, frames: 1, timeLimitMs: READ_TIME_LIMIT_MS }
  for await (const frame of decodeFrames(path, decoding)) return frame
  throw new Error('The video has no frame that can be decoded.')
}

/** One frame as an upright sRGB picture. */
export async function openFrame(path: string, options: FrameOptions): Promise<Sharp> {
  const pixels = await readFrame(path, { ...options, pixelFormat: 'rgb24' })
  const { width, height } = options.size
  return sharp(pixels, { raw: { width, height, channels: 3 } })
}
