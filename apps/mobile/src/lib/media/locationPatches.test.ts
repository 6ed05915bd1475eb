import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { suiteFixtures } from '../../../test/support/media'
import type { ByteSource, Patch } from '../bytes'
import { jpegLocationPatches, movieLocationPatches, pngLocationPatches } from './locationPatches'
import { readMovieSeconds } from './movieBoxes'

const fixtures = suiteFixtures()

const sourceOf = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length))
})

const exiftool = (...args: string[]) => String(execFileSync('exiftool', ['-q', ...args]))
const frameHashes = (path: string) =>
  String(
    execFileSync('ffmpeg', [
      '-v',
      'error',
      '-err_detect',
      'crccheck+explode',
      '-i',
      path,
      '-f',
      'framemd5',
      '-'
    ])
  )

async function patched(path: string, findPatches: (file: ByteSource) => Promise<Patch[]>) {
  const bytes = readFileSync(path)
  for (const patch of await findPatches(sourceOf(bytes))) bytes.set(patch.bytes, patch.offset)
  return fixtures.file(`patched${path.slice(-4)}`, bytes)
}

test.each([
  ['photo.jpg', 'II', jpegLocationPatches],
  ['photo.jpg', 'MM', jpegLocationPatches],
  ['photo.png', 'MM', pngLocationPatches]
])(
  '%s (%s) loses its location, and keeps its pixels and orientation',
  async (name, order, findPatches) => {
    const path = fixtures.picture(name)
    const tags = [
      '-EXIF:GPSLatitude=35.6',
      '-EXIF:GPSAreaInformation=Shibuya',
      '-XMP:GPSLongitude=139.7',
      '-EXIF:Orientation#=6'
    ]
    exiftool('-overwrite_original', `-ExifByteOrder=${order}`, ...tags, path)
    expect(exiftool('-gps*', path)).toMatch(/Latitude/)

    const result = await patched(path, findPatches)
    expect(exiftool('-gps*', result)).toBe('')
    expect(readFileSync(result).includes('Shibuya')).toBe(false)
    expect(exiftool('-s3', '-Orientation#', result).trim()).toBe('6')
    expect(frameHashes(result)).toBe(frameHashes(path))
  }
)

test('a video loses its location, and keeps its frames and length', async () => {
  const path = fixtures.video(1, '64x64', ['-metadata', 'location=+35.6000+139.7000/'])
  expect(exiftool('-gps*', path)).toMatch(/Latitude/)

  const result = await patched(path, movieLocationPatches)
  expect(exiftool('-gps*', result)).toBe('')
  expect(frameHashes(result)).toBe(frameHashes(path))
  expect(await readMovieSeconds(sourceOf(readFileSync(result)))).toBe(1)
})

test('a file cut short anywhere gives only patches that lie inside it', async () => {
  const path = fixtures.picture('small.jpg', '16x16')
  exiftool('-overwrite_original', '-GPSLatitude=35.6', path)
  const whole = readFileSync(path)
  for (let length = 0; length < whole.length; length++) {
    for (const findPatches of [jpegLocationPatches, pngLocationPatches, movieLocationPatches]) {
      const patches = await findPatches(sourceOf(whole.subarray(0, length)))
      expect(patches.every(({ offset, bytes }) => offset + bytes.length <= length)).toBe(true)
    }
  }
})
