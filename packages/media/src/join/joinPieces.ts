import { resolve } from 'node:path'
import { fileArg, readTool } from '../ffmpeg/runFfmpeg'
import { FINAL_AUDIO_ARGS, FINAL_CONTAINER_ARGS } from '../video/finalEncoding'
import { soundGraph, type SoundPiece } from './soundGraph'

/** A file in the final encoding, from one of its keyframes to its end. */
export interface PicturePiece {
  path: string
  frames: number
  firstFrame?: number
}

function listEntry({ path, frames, firstFrame = 0 }: PicturePiece, fps: number): string {
  const quoted = fileArg(resolve(path)).replaceAll("'", "'\\''")
  const inpoint = firstFrame > 0 ? `inpoint ${(firstFrame / fps).toFixed(6)}\n` : ''
  return `file '${quoted}'\n${inpoint}duration ${(frames / fps).toFixed(6)}\n`
}

/** Copies the pictures end to end without decoding them, under one newly encoded sound. */
export async function joinPieces(options: {
  picture: readonly PicturePiece[]
  sound: readonly SoundPiece[]
  fps: number
  outputPath: string
  signal?: AbortSignal
}): Promise<void> {
  const { picture, sound, fps, outputPath, signal } = options
  const graph = sound.some(({ path }) => path) ? soundGraph(sound, 1, 'sound') : null
  // Allowed a decoder, ffmpeg would try it on each piece, which takes longer than the copying.
  const list = ['-f', 'concat', '-safe', '0', '-auto_convert', '0', '-codec_whitelist', 'none']
  await readTool(
    'ffmpeg',
    [
      ...['-y', ...list, '-protocol_whitelist', 'file,pipe', '-i', 'pipe:0'],
      ...(graph ? [...graph.inputArgs, '-filter_complex', graph.filter] : []),
      ...['-map', '0:v:0', '-c:v', 'copy'],
      ...(graph ? ['-map', '[sound]', ...FINAL_AUDIO_ARGS] : []),
      ...[...FINAL_CONTAINER_ARGS, fileArg(outputPath)]
    ],
    { signal, input: Buffer.from(picture.map((piece) => listEntry(piece, fps)).join('')) }
  )
}
