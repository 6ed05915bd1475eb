import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { fileArg } from '../ffmpeg/runFfmpeg'
import { TICKS_PER_SECOND, finalCodecArgs, type FinalCoding } from '../video/finalEncoding'
import { pipeFramesTo, type Encoder, type RawFrames } from '../video/openEncoder'
import { readFinalVideo } from '../video/readFinalVideo'

export interface ReelOptions extends RawFrames, Pick<FinalCoding, 'painted'> {
  /** Each piece's frames. */
  lengths: readonly number[]
  folder: string
  onPiece(piece: number, path: string): Promise<void>
}

/** ffmpeg carries on when the disk has no room for a piece's end, and fails only later. */
function isWhole(path: string): Promise<boolean> {
  return readFinalVideo(path).then(
    () => true,
    () => false
  )
}

/**
 * One encoder for many short pieces, since starting one costs as much as a dozen frames. Each piece
 * is a file in the final encoding, handed over as soon as it is whole.
 */
export function openReel(options: ReelOptions): Encoder {
  const { lengths, folder, onPiece } = options
  let total = 0
  const ends = lengths.map((frames) => (total += frames))
  const encoder = pipeFramesTo(
    [
      ...finalCodecArgs({ ...options, keyframes: ends }),
      ...['-f', 'segment', '-segment_frames', ends.join(), '-segment_format', 'mp4'],
      ...['-segment_format_options', `video_track_timescale=${TICKS_PER_SECOND}`],
      ...['-reset_timestamps', '1', '-avoid_negative_ts', 'disabled'],
      fileArg(join(folder.replaceAll('%', '%%'), 'piece-%d.mp4'))
    ],
    options
  )
  const pathOf = (piece: number): string => join(folder, `piece-${piece}.mp4`)
  let next = 0
  async function handOver(isClosed: () => boolean): Promise<void> {
    while (isClosed() && (await isWhole(pathOf(next)))) await onPiece(next, pathOf(next++))
  }
  return {
    async write(frame) {
      await encoder.write(frame)
      await handOver(() => existsSync(pathOf(next + 1)))
    },
    async finish() {
      await encoder.finish()
      await handOver(() => next < lengths.length)
      if (next < lengths.length) throw new Error(`ffmpeg left piece ${next} unfinished.`)
    },
    stop: encoder.stop
  }
}
