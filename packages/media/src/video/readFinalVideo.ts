import { open } from 'node:fs/promises'
import type { VideoProbe } from './probeVideo'
import { childrenOf, findBox, readRange } from './quickTime'

export type VideoFacts = Pick<VideoProbe, 'width' | 'height' | 'durationSec' | 'fps' | 'hasAudio'>

function boxAt(parent: Buffer, path: string): Buffer {
  return path.split('/').reduce((box, type) => {
    const [child] = childrenOf(box, type)
    if (!child) throw new Error(`The video's index has no ${type} box.`)
    return child
  }, parent)
}

function tracksOf(index: Buffer, kind: 'vide' | 'soun'): Buffer[] {
  const isOfKind = (track: Buffer): boolean =>
    boxAt(track, 'mdia/hdlr').toString('latin1', 16, 20) === kind
  return childrenOf(index, 'trak').filter(isOfKind)
}

function factsOf(index: Buffer): VideoFacts {
  const [picture] = tracksOf(index, 'vide')
  if (!picture) throw new Error('The file has no video track.')
  const header = boxAt(picture, 'tkhd')
  const runs = boxAt(picture, 'mdia/minf/stbl/stts')
  let [frames, ticks] = [0, 0]
  for (let at = 16; at < runs.length; at += 8) {
    frames += runs.readUInt32BE(at)
    ticks += runs.readUInt32BE(at) * runs.readUInt32BE(at + 4)
  }
  const durationSec = ticks / boxAt(picture, 'mdia/mdhd').readUInt32BE(20)
  return {
    width: header.readUInt16BE(header.length - 8),
    height: header.readUInt16BE(header.length - 4),
    durationSec: Number(durationSec.toFixed(4)),
    fps: frames / durationSec,
    hasAudio: tracksOf(index, 'soun').length > 0
  }
}

/**
 * Reads a video in the final encoding from its index, which hides and turns nothing. Starting
 * ffprobe would take a twentieth of a short job's time. It throws for a file that is cut short.
 */
export async function readFinalVideo(path: string): Promise<VideoFacts> {
  const file = await open(path)
  try {
    const [index, frames] = [await findBox(file, 'moov'), await findBox(file, 'mdat')]
    if (Math.max(index.end, frames.end) > (await file.stat()).size) {
      throw new Error('The video is cut short.')
    }
    return factsOf(await readRange(file, index.start, index.end))
  } finally {
    await file.close()
  }
}
