import { joinMix, type Join, type JoinMix, type Size } from '@photovideo/domain'
import { readRawFrames } from '../video/decodeFrames'
import { encodeFrames, frameBytes } from '../video/openEncoder'
import { videoInputArgs } from '../video/videoInput'

const BLACK_LUMA = 16
const BLACK_CHROMA = 128
const WHOLE = 256

/** How many of the entering shot's first frames a join changes. */
export function joinFrames(join: Join, fps: number): number {
  let frames = 0
  while (joinMix(join, frames / fps).incoming < 1) frames++
  return frames
}

/** Mixes `held` into `frame`, in place, two bytes to each multiplication. */
function mixFrame(frame: Buffer, held: Buffer, mix: JoinMix, lumaBytes: number): void {
  const heldWeight = Math.round(mix.outgoing * WHOLE)
  const weight = Math.min(Math.round(mix.incoming * WHOLE), WHOLE - heldWeight)
  const blackAndRounding = (black: number): number =>
    black * (WHOLE - weight - heldWeight) + WHOLE / 2
  const wordCount = frame.length >> 2
  const target = new Int32Array(frame.buffer, frame.byteOffset, wordCount)
  const other = new Int32Array(held.buffer, held.byteOffset, wordCount)
  const lumaRest = blackAndRounding(BLACK_LUMA) * 0x10001
  const chromaRest = blackAndRounding(BLACK_CHROMA) * 0x10001
  const mixed = (a: number, b: number, rest: number): number =>
    (Math.imul(a & 0xff00ff, weight) + Math.imul(b & 0xff00ff, heldWeight) + rest) & 0xff00ff00
  for (let at = 0; at < wordCount; at++) {
    const rest = (at < lumaBytes >> 2 ? lumaRest : chromaRest) | 0
    const a = target[at]!
    const b = other[at]!
    target[at] = (mixed(a, b, rest) >>> 8) | mixed(a >>> 8, b >>> 8, rest)
  }
  for (let at = wordCount * 4; at < frame.length; at++) {
    frame[at] = mixed(frame[at]!, held[at]!, chromaRest | 0) >>> 8
  }
}

/** Encodes only the frames that a join changes. Both shots are in the final encoding. */
export async function renderJoinWindow(options: {
  join: Join
  outgoing: { path: string; frames: number }
  incomingPath: string
  size: Size
  fps: number
  outputPath: string
  signal?: AbortSignal
}): Promise<void> {
  const { join, outgoing, incomingPath, size, fps, outputPath, signal } = options
  const count = joinFrames(join, fps)
  const decoded = readRawFrames(
    [
      ...['-ss', ((outgoing.frames - 1) / fps).toFixed(6), ...videoInputArgs(outgoing.path)],
      ...videoInputArgs(incomingPath),
      ...['-filter_complex', '[0:v][1:v]concat,setpts=N', '-frames:v', String(count + 1)]
    ],
    frameBytes(size, 'yuv420p'),
    { signal }
  )
  async function* mixedFrames(): AsyncGenerator<Buffer> {
    let held: Buffer | undefined
    let index = 0
    for await (const frame of decoded) {
      if (held) {
        mixFrame(frame, held, joinMix(join, index++ / fps), size.width * size.height)
        yield frame
      }
      held ??= frame
    }
  }
  await encodeFrames(mixedFrames(), { outputPath, size, fps, signal })
}
