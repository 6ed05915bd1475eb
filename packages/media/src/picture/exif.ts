const SHORT = 3
const LONG = 4
const UNDEFINED = 7
const ORIENTATION_TAG = 0x0112
const EXIF_DIRECTORY_TAG = 0x8769
const MAKER_NOTE_TAG = 0x927c
const TIFF_HEADER = Buffer.from('MM\0*\0\0\0\x08', 'latin1')
const DIRECTORY_BYTES = 18

/** A big-endian TIFF directory with one entry, and no directory after it. */
export function oneEntryDirectory(tag: number, type: number, count: number, value: number): Buffer {
  const directory = Buffer.alloc(DIRECTORY_BYTES)
  directory.writeUInt16BE(1, 0)
  directory.writeUInt16BE(tag, 2)
  directory.writeUInt16BE(type, 4)
  directory.writeUInt32BE(count, 6)
  if (type === SHORT) directory.writeUInt16BE(value, 10)
  else directory.writeUInt32BE(value, 10)
  return directory
}

/** Exif that says which way is up, and nothing else. */
export function orientationExif(orientation: number): Buffer {
  return Buffer.concat([TIFF_HEADER, oneEntryDirectory(ORIENTATION_TAG, SHORT, 1, orientation)])
}

export function makerNoteExif(note: Buffer): Buffer {
  const exifDirectoryAt = TIFF_HEADER.length + DIRECTORY_BYTES
  return Buffer.concat([
    TIFF_HEADER,
    oneEntryDirectory(EXIF_DIRECTORY_TAG, LONG, 1, exifDirectoryAt),
    oneEntryDirectory(MAKER_NOTE_TAG, UNDEFINED, note.length, exifDirectoryAt + DIRECTORY_BYTES),
    note
  ])
}
