import { open } from 'node:fs/promises'
import { box, childBoxes, findBox, readRange, words } from '../video/quickTime'

const IDENTIFIER_KEY = 'com.apple.quicktime.content.identifier'
const STILL_TIME_KEY = 'com.apple.quicktime.still-image-time'
const INT8_TYPE = 65
const UTF8_TYPE = 1
const VIDEO_TRACK_ID = 1
const IDENTITY_MATRIX = words(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000)
const UNDETERMINED_LANGUAGE = 0x55c4_0000
const NORMAL_RATE = 0x10000

/** Local key 1 with the value -1. The sample's position in time is what marks the still. */
const STILL_TIME_SAMPLE = box(words(1), Buffer.from([0xff]))

function identifierBox(identifier: string): Buffer {
  return box(
    'meta',
    box('hdlr', words(0, 0), 'mdta', words(0, 0, 0), '\0\0'),
    box('keys', words(0, 1), box('mdta', IDENTIFIER_KEY)),
    box('ilst', box(words(1), box('data', words(UTF8_TYPE, 0), identifier)))
  )
}

function handler(component: string, subtype: string, name: string): Buffer {
  return box(
    'hdlr',
    words(0),
    component,
    subtype,
    'appl',
    words(1, 0),
    Buffer.of(name.length),
    name
  )
}

function sampleTable(sampleAt: number): Buffer {
  const key = box(words(1), box('keyd', 'mdta', STILL_TIME_KEY), box('dtyp', words(0, INT8_TYPE)))
  return box(
    'stbl',
    box('stsd', words(0, 1), box('mebx', words(0, 1), box('keys', key))),
    box('stts', words(0, 1, 1, 1)),
    box('stsc', words(0, 1, 1, 1, 1)),
    box('stsz', words(0, STILL_TIME_SAMPLE.length, 1)),
    box('stco', words(0, 1, sampleAt))
  )
}

function stillTimeTrack(
  id: number,
  timescale: number,
  stillTick: number,
  sampleAt: number
): Buffer {
  const emptyEdit = words(stillTick, -1, NORMAL_RATE)
  const information = box(
    'minf',
    box('gmhd', box('gmin', words(0, 0x0040_8000, 0x8000_8000, 0))),
    handler('dhlr', 'alis', 'Core Media Data Handler'),
    box('dinf', box('dref', words(0, 1), box('alis', words(1)))),
    sampleTable(sampleAt)
  )
  return box(
    'trak',
    box('tkhd', words(0xf, 0, 0, id, 0, stillTick + 1, 0, 0, 0, 0), IDENTITY_MATRIX, words(0, 0)),
    box('edts', box('elst', words(0, 2), emptyEdit, words(1, 0, NORMAL_RATE))),
    box('tref', box('cdsc', words(VIDEO_TRACK_ID))),
    box(
      'mdia',
      box('mdhd', words(0, 0, 0, timescale, 1, UNDETERMINED_LANGUAGE)),
      handler('mhlr', 'meta', 'Core Media Metadata'),
      information
    )
  )
}

/**
 * Makes a QuickTime movie the moving half of a Live Photo, in place. Its `moov` must come last,
 * straight after `mdat`: then one more sample fits between them, and no other sample moves.
 */
export async function pairMovie(path: string, identifier: string, stillSec: number): Promise<void> {
  const file = await open(path, 'r+')
  try {
    const media = await findBox(file, 'mdat')
    const movie = await findBox(file, 'moov')
    const children = childBoxes(await readRange(file, movie.start, movie.end))
    const header = children.find(({ type }) => type === 'mvhd')!.bytes
    const timescale = header.readUInt32BE(20)
    const trackId = header.readUInt32BE(header.length - 4)
    header.writeUInt32BE(trackId + 1, header.length - 4)

    const paired = box(
      'moov',
      ...children.filter(({ type }) => type !== 'udta').map(({ bytes }) => bytes),
      stillTimeTrack(trackId, timescale, Math.round(stillSec * timescale), media.end),
      identifierBox(identifier)
    )
    await file.truncate(media.end)
    await file.write(words(media.end - media.start + STILL_TIME_SAMPLE.length), 0, 4, media.start)
    await file.writev([STILL_TIME_SAMPLE, paired], media.end)
  } finally {
    await file.close()
  }
}
