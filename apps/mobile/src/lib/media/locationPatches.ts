import { readAscii, viewOf, type ByteSource, type Patch } from '../bytes'
import { listMovieBoxes } from './movieBoxes'

// Location is blanked in place: no pixel is encoded again, and orientation and colour profile stay.

const GPS_DIRECTORY_TAG = 0x8825
const TIFF_TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8]
const ENTRY_BYTES = 12

/** Metadata comes first and in few parts; a file made of millions is left to the server. */
const MOST_PARTS = 512

function blankGpsDirectory(tiff: Uint8Array): void {
  const view = viewOf(tiff)
  const little = readAscii(tiff, 0, 2) === 'II'
  const entriesAt = (directory: number): number[] =>
    Array.from(
      { length: view.getUint16(directory, little) },
      (_, index) => directory + 2 + index * ENTRY_BYTES
    )

  const pointer = entriesAt(view.getUint32(4, little)).find(
    (entry) => view.getUint16(entry, little) === GPS_DIRECTORY_TAG
  )
  if (pointer === undefined) return
  const directory = view.getUint32(pointer + 8, little)
  const entries = entriesAt(directory)
  for (const entry of entries) {
    const unit = TIFF_TYPE_BYTES[view.getUint16(entry + 2, little)] ?? 0
    const length = unit * view.getUint32(entry + 4, little)
    const valueAt = view.getUint32(entry + 8, little)
    if (length > 4) tiff.fill(0, valueAt, valueAt + length)
  }
  tiff.fill(0, directory, directory + 2 + entries.length * ENTRY_BYTES)
}

function blankGps(tiff: Uint8Array): void {
  try {
    blankGpsDirectory(tiff)
  } catch {
    // An offset points outside the block. The server drops all metadata in any case.
  }
}

const JPEG = { exifOrXmp: 0xe1, iptc: 0xed, comment: 0xfe, startOfScan: 0xda }

export async function jpegLocationPatches(file: ByteSource): Promise<Patch[]> {
  const patches: Patch[] = []
  for (let offset = 2, part = 0; offset + 4 <= file.size && part < MOST_PARTS; part++) {
    const header = await file.read(offset, 4)
    if (header[0] !== 0xff || header[1] === JPEG.startOfScan) break
    const length = 2 + viewOf(header).getUint16(2)
    if (header[1] === JPEG.exifOrXmp || header[1] === JPEG.iptc) {
      const bytes = await file.read(offset, length)
      if (readAscii(bytes, 4, 5) === 'Exif\0') blankGps(bytes.subarray(10))
      else bytes.fill(0, 4).set([JPEG.comment], 1)
      patches.push({ offset, bytes })
    }
    offset += length
  }
  return patches
}

function crc32(bytes: Uint8Array): number {
  let crc = ~0
  for (const byte of bytes) {
    crc ^= byte
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0)
  }
  return ~crc >>> 0
}

const PNG_METADATA = ['eXIf', 'iTXt', 'tEXt', 'zTXt']
const PNG_PADDING_TYPE = Array.from('voId', (letter) => letter.charCodeAt(0))

export async function pngLocationPatches(file: ByteSource): Promise<Patch[]> {
  const patches: Patch[] = []
  for (let offset = 8, part = 0; offset + 12 <= file.size && part < MOST_PARTS; part++) {
    const header = await file.read(offset, 8)
    const type = readAscii(header, 4, 4)
    const length = 12 + viewOf(header).getUint32(0)
    if (type === 'IDAT' || offset + length > file.size) break
    if (PNG_METADATA.includes(type)) {
      const bytes = await file.read(offset, length)
      if (type === 'eXIf') blankGps(bytes.subarray(8, -4))
      else bytes.fill(0, 8).set(PNG_PADDING_TYPE, 4)
      viewOf(bytes).setUint32(length - 4, crc32(bytes.subarray(4, -4)))
      patches.push({ offset, bytes })
    }
    offset += length
  }
  return patches
}

const FREE_SPACE_TYPE = Array.from('free', (letter) => letter.charCodeAt(0))

/** Android writes location into the movie's `udta`, and iOS into its `meta`. */
export async function movieLocationPatches(file: ByteSource): Promise<Patch[]> {
  return (await listMovieBoxes(file))
    .filter(({ type }) => type === 'udta' || type === 'meta')
    .flatMap(({ typeOffset, start, end }) => [
      { offset: typeOffset, bytes: Uint8Array.from(FREE_SPACE_TYPE) },
      { offset: start, bytes: new Uint8Array(end - start) }
    ])
}
