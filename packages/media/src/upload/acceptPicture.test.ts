import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs'
import { LIMITS } from '@photovideo/domain'
import sharp, { type Sharp } from 'sharp'
import { describe, expect, it } from 'vitest'
import { readTool } from '../ffmpeg/runFfmpeg'
import { openPicture } from '../picture/openPicture'
import { pngChunk } from '../picture/pngChunks'
import { colourAt, colourGap, readTags, temporaryPaths } from '../testing/fixtures'
import { acceptUpload } from './acceptUpload'

const newPath = temporaryPaths()

async function accept(bytes: Buffer | string) {
  const paths = { path: newPath(), destination: newPath(), previewPath: newPath() }
  if (typeof bytes === 'string') paths.path = bytes
  else writeFileSync(paths.path, bytes)
  const file = await acceptUpload({ ...paths, kind: 'image' }).catch((error: unknown) => {
    expect([paths.destination, paths.previewPath].filter(existsSync)).toEqual([])
    throw error
  })
  return { ...file, ...paths, picture: await openPicture(paths.destination) }
}

function flat(background: string, width = 40, height = 60, channels: 3 | 4 = 3) {
  return sharp({ create: { width, height, channels, background } })
}

/** 40×60 and blue, with a red top left corner. */
async function marked() {
  const corner = { input: await flat('#c80000', 16, 16).png().toBuffer(), left: 0, top: 0 }
  return sharp(await flat('#0000c8').composite([corner]).removeAlpha().png().toBuffer())
}

function noisy() {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const
  return sharp({ create: { width: 900, height: 700, channels: 3, background: 'grey', noise } })
}

async function toBmp(picture: Sharp) {
  const input = await picture.png().toBuffer()
  return readTool('ffmpeg', ['-i', 'pipe:0', '-c:v', 'bmp', '-f', 'image2pipe', 'pipe:1'], {
    input
  })
}

async function expectMarked(picture: Sharp) {
  expect(colourGap(await colourAt(picture, 4, 4), [200, 0, 0])).toBeLessThan(12)
  expect(colourGap(await colourAt(picture, 30, 50), [0, 0, 200])).toBeLessThan(12)
}

describe('a picture', () => {
  const STORED_AS: [flop: boolean, degrees: number][] = [
    [false, 0],
    [true, 0],
    [false, 180],
    [true, 180],
    [true, 270],
    [false, 270],
    [true, 90],
    [false, 90]
  ]
  it.each(['jpeg', 'png', 'webp'] as const)(
    'is upright in all eight orientations of %s',
    async (format) => {
      for (const [index, [flop, degrees]] of STORED_AS.entries()) {
        const mirrored = sharp(await (await marked()).flop(flop).toBuffer())
        const stored = mirrored.rotate(degrees).withMetadata({ orientation: index + 1 })
        const file = await accept(await stored.toFormat(format).toBuffer())
        expect(file).toMatchObject({ width: 40, height: 60 })
        await expectMarked(file.picture)
        await expectMarked(sharp(file.previewPath))
      }
    }
  )

  it('is read by its content in every other format', async () => {
    const picture = await marked()
    const formats = (['gif', 'tiff', 'avif'] as const).map((format) =>
      picture.clone().toFormat(format).toBuffer()
    )
    for (const bytes of await Promise.all([...formats, toBmp(picture)])) {
      const file = await accept(bytes)
      expect(file).toMatchObject({ mime: 'image/png', width: 40, height: 60, durationSec: null })
      await expectMarked(file.picture)
    }
  })

  it.each([
    ['a Display P3 JPEG', (p: Sharp) => p.withIccProfile('p3').jpeg({ quality: 98 })],
    ['a Display P3 WebP', (p: Sharp) => p.withIccProfile('p3').webp({ lossless: true })],
    ['a 16-bit PNG', (p: Sharp) => p.toColourspace('rgb16').withIccProfile('p3').png()],
    ['a CMYK JPEG', (p: Sharp) => p.withIccProfile('cmyk').toColourspace('cmyk').jpeg()]
  ])('comes out in sRGB from %s', async (name, save) => {
    // A trip through printer's inks is not exact.
    const tolerance = name.includes('CMYK') ? 16 : 4
    const file = await accept(await save(flat('#b4643c')).toBuffer())
    expect(colourGap(await colourAt(file.picture, 9, 9), [180, 100, 60])).toBeLessThan(tolerance)
  })

  it('has three channels even if it is grey', async () => {
    const { picture } = await accept(await flat('grey').toColourspace('b-w').jpeg().toBuffer())
    expect((await picture.raw().toBuffer({ resolveWithObject: true })).info.channels).toBe(3)
  })

  it.each(['black', 'white'])('keeps %s ink on transparency readable', async (ink) => {
    const stroke = { input: await flat(ink, 10, 60).png().toBuffer(), left: 0, top: 0 }
    const file = await accept(await flat('#0000', 40, 60, 4).composite([stroke]).png().toBuffer())
    for (const picture of [file.picture, sharp(file.previewPath)]) {
      expect(
        colourGap(await colourAt(picture, 2, 9), await colourAt(picture, 30, 9))
      ).toBeGreaterThan(150)
    }
  })

  it.each([
    ['jpg', (p: Sharp) => p.jpeg({ progressive: true })],
    ['png', (p: Sharp) => p.png()],
    ['tiff', (p: Sharp) => p.tiff({ compression: 'lzw' })]
  ])('loses its location and camera, and no pixel, as a %s', async (extension, save) => {
    const path = newPath(`.${extension}`)
    await save(noisy()).toFile(path)
    const tags = [
      '-GPSLatitude=35.6',
      '-Model=SecretCam',
      '-XMP:City=SecretTown',
      '-Comment=Secret'
    ]
    execFileSync('exiftool', ['-q', '-overwrite_original', ...tags, path])
    expect(readTags(path)).toMatchObject({ GPSLatitude: 35.6 })
    const file = await accept(Buffer.concat([readFileSync(path), Buffer.from('Secret trailer')]))
    expect(Object.keys(readTags(file.destination)).join()).not.toMatch(/GPS|Model|City|Warning/)
    for (const stored of [file.destination, file.previewPath]) {
      expect(readFileSync(stored).includes('Secret')).toBe(false)
    }
    const [before, after] = await Promise.all(
      [sharp(path), file.picture].map((p) => p.raw().toBuffer())
    )
    expect(after!.equals(before!)).toBe(true)
  })

  it('may be a 48 MP photo converted to a PNG of over 30 MB', async () => {
    const path = newPath('.png')
    const large = flat('#406080', 8000, 6000).toColourspace('b-w')
    expect((await large.png({ compressionLevel: 0 }).toFile(path)).size).toBeGreaterThan(
      LIMITS.imageBytes
    )
    expect(await accept(path)).toMatchObject({ width: 8000, height: 6000 })
  })
})

describe('an unusable picture is refused, with the cause', () => {
  it.each([
    ['text', 'BMW drivers, and other words that are not a picture', /not a picture/],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', /not a picture/],
    ['nothing', '', /empty/]
  ])('%s', async (_, text, message) => {
    await expect(accept(Buffer.from(text))).rejects.toThrow(message)
  })

  it.each(['jpeg', 'png', 'webp', 'gif', 'tiff', 'bmp'] as const)(
    'a %s cut short',
    async (format) => {
      const picture = noisy().resize(300)
      const whole = await (format === 'bmp' ? toBmp(picture) : picture.toFormat(format).toBuffer())
      await expect(accept(whole.subarray(0, whole.length * 0.8))).rejects.toMatchObject({
        code: 'invalid_input',
        message: expect.stringContaining('cut short')
      })
    }
  )

  it.runIf(existsSync('/dev/full')).each(['jpeg', 'png', 'webp'] as const)(
    'a %s with no room on the disk, which is not its fault',
    async (format) => {
      const paths = { path: newPath(), destination: newPath(), previewPath: newPath() }
      await noisy().resize(300).toFormat(format).toFile(paths.path)
      symlinkSync('/dev/full', paths.destination)
      const accepting = acceptUpload({ ...paths, kind: 'image' })
      await expect(accepting).rejects.toMatchObject({ code: 'disk_full' })
    }
  )

  it('over 30 MB', async () => {
    const path = newPath('.jpg')
    await flat('red').toFile(path)
    truncateSync(path, LIMITS.imageBytes + 1)
    await expect(accept(path)).rejects.toThrow('30.1 MB; the limit is 30 MB')
  })

  it('over 200 megapixels, from its header alone', async () => {
    const png = await flat('red').png().toBuffer()
    const header = Buffer.from(png.subarray(16, 29))
    header.writeUInt32BE(20_000, 0)
    header.writeUInt32BE(15_000, 4)
    pngChunk('IHDR', header).copy(png, 8)
    await expect(accept(png)).rejects.toThrow('300 megapixels; the limit is 200')
  })
})
