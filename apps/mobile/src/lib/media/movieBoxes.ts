import { readAscii, viewOf, type ByteSource } from '../bytes'

/** A part of an MP4 or QuickTime file; `start` is where its content begins. */
export interface Box {
  type: string
  typeOffset: number
  start: number
  end: number
}

/** Real files have a handful at each level; fragmented ones put `moov` before their thousands. */
const MOST_BOXES = 64

export async function listBoxes(file: ByteSource, start: number, end: number): Promise<Box[]> {
  const boxes: Box[] = []
  for (let offset = start; offset + 8 <= end && boxes.length < MOST_BOXES;) {
    const header = await file.read(offset, 16)
    const view = viewOf(header)
    const isLarge = view.getUint32(0) === 1 && header.length === 16
    const size = isLarge ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0)
    const headerSize = isLarge ? 16 : 8
    if (size < headerSize || offset + size > end) break
    const type = readAscii(header, 4, 4)
    boxes.push({ type, typeOffset: offset + 4, start: offset + headerSize, end: offset + size })
    offset += size
  }
  return boxes
}

/** What `moov` holds; empty for any other kind of file. */
export async function listMovieBoxes(file: ByteSource): Promise<Box[]> {
  const movie = (await listBoxes(file, 0, file.size)).find(({ type }) => type === 'moov')
  return movie ? listBoxes(file, movie.start, movie.end) : []
}

/** The length in the movie's header, for a codec that the device cannot play. */
export async function readMovieSeconds(file: ByteSource): Promise<number | undefined> {
  const header = (await listMovieBoxes(file)).find(({ type }) => type === 'mvhd')
  if (!header || header.end - header.start < 32) return undefined
  const view = viewOf(await file.read(header.start, 32))
  const isWide = view.getUint8(0) === 1
  const seconds = view.getUint32(isWide ? 28 : 16) / view.getUint32(isWide ? 20 : 12)
  return Number.isFinite(seconds) && seconds > 0 ? seconds : undefined
}
