const START_OF_SCAN = 0xda
const END_OF_IMAGE = 0xd9
const COMMENT = 0xfe
const APP0 = 0xe0
const APP1 = 0xe1
const APP15 = 0xef

/** The application segments that say how to read the colours. */
const COLOUR_SEGMENTS: Record<number, string> = {
  0xe0: 'JFIF\0',
  0xe2: 'ICC_PROFILE\0',
  0xee: 'Adobe'
}

/** Inside coded data, 0xFF is followed by a stuffed zero or by a restart marker. */
function nextMarker(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at >= 0; at = jpeg.indexOf(0xff, at + 1)) {
    const code = jpeg[at + 1]
    if (code && code !== 0xff && (code < 0xd0 || code > 0xd7)) return at
  }
  return jpeg.length
}

function isMetadata(code: number, segment: Buffer): boolean {
  if (code < APP0 || code > APP15) return code === COMMENT
  const name = COLOUR_SEGMENTS[code]
  return !name || segment.toString('latin1', 4, 4 + name.length) !== name
}

function exifSegment(exif: Buffer): Buffer {
  const header = Buffer.from([0xff, APP1, 0, 0, ...Buffer.from('Exif\0\0')])
  header.writeUInt16BE(header.length - 2 + exif.length, 2)
  return Buffer.concat([header, exif])
}

/**
 * The same coded picture, as pieces to write in order, with `exif` as its only metadata. Whatever
 * trails the picture goes too: phones put gain maps and whole videos there, with their own Exif.
 */
export function replaceJpegMetadata(jpeg: Buffer, exif: Buffer | null): Buffer[] {
  const pieces = [jpeg.subarray(0, 2)]
  let at = nextMarker(jpeg, 2)
  while (at + 4 <= jpeg.length && jpeg[at + 1] !== END_OF_IMAGE) {
    const code = jpeg[at + 1]!
    const headerEnd = at + 2 + jpeg.readUInt16BE(at + 2)
    const next = nextMarker(jpeg, headerEnd)
    const segment = jpeg.subarray(at, code === START_OF_SCAN ? next : headerEnd)
    if (!isMetadata(code, segment)) pieces.push(segment)
    at = next
  }
  if (exif) pieces.splice(pieces[1]?.[1] === APP0 ? 2 : 1, 0, exifSegment(exif))
  return [...pieces, Buffer.from([0xff, END_OF_IMAGE])]
}
