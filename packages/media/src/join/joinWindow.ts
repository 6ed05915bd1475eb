import { joinMix, type Join, type Size } from '@photovideo/domain'
import { readRawFrames } from '../video/decodeFrames'
import { encodeFrames, frameBytes } from '../video/openEncoder'
import { videoInputArgs } from '../video/videoInput'
import { mixFrame } from './mixFrame'

/** Encodes only the frames that a join changes. Both shots are in the final encoding. */
export async function renderJoinWindow(options: {
  join: Join
  frames: number
  outgoing: { path: string; frames: number }
  incomingPath: string
  size: Size
  fps: number
  outputPath: string
  signal?: AbortSignal
}): Promise<void> {
  const { join, frames, outgoing, incomingPath, size, fps, outputPath, signal } = options
  const decoded = readRawFrames(
    [
      ...['-ss', ((outgoing.frames - 1) / fps).toFixed(6), ...videoInputArgs(outgoing.path)],
      ...videoInputArgs(incomingPath),
      ...['-filter_complex', '[0:v][1:v]concat,setpts=N', '-frames:v', String(frames + 1)]
    ],
    frameBytes(size, 'yuv420p'),
    { signal }
  )
  async function* mixedFrames(): AsyncGenerator<Buffer> {
    let held: Buffer | undefined
    let index = 0
    for await (const frame of decoded) {
      if (held) {
        mixFrame(frame, held, joinMix(join, index++ / fps))
        yield frame
      }
      held ??= frame
    }
  }
  await encodeFrames(mixedFrames(), { outputPath, size, fps, signal })
}
