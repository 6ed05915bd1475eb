import { open } from 'node:fs/promises'
import { childrenOf, findBox, readRange } from './quickTime'

const EDIT_BYTES = 12

/** A box's version is its ninth byte; ffmpeg uses the wide form only for movies that last days. */
function capDuration(box: Buffer | undefined, at: number, ticks: number): void {
  if (box?.[8] === 0) box.writeUInt32BE(Math.min(box.readUInt32BE(at), ticks), at)
}

/**
 * A clip trimmed on a phone keeps frames past its end, hidden by its edit list. ffmpeg copies the
 * frames but writes an edit list that shows them, so the end is put back, in place.
 */
export async function endMovieAt(path: string, seconds: number): Promise<void> {
  const file = await open(path, 'r+')
  try {
    const { start, end } = await findBox(file, 'moov')
    const movie = await readRange(file, start, end)
    const [header] = childrenOf(movie, 'mvhd')
    const ticks = Math.round(seconds * header!.readUInt32BE(20))
    capDuration(header, 24, ticks)
    for (const track of childrenOf(movie, 'trak')) {
      capDuration(childrenOf(track, 'tkhd')[0], 28, ticks)
      for (const edits of childrenOf(track, 'edts').flatMap((box) => childrenOf(box, 'elst'))) {
        let left = ticks
        for (let at = 16; at < edits.length; at += EDIT_BYTES) {
          capDuration(edits, at, left)
          left = Math.max(0, left - edits.readUInt32BE(at))
        }
      }
    }
    await file.write(movie, 0, movie.length, start)
  } finally {
    await file.close()
  }
}
