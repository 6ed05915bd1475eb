import { copyFileSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { addSoundtrack } from '../join/addSoundtrack'
import { openPicture } from '../picture/openPicture'
import { colourAt, colourGap, pictureHash, readTags, temporaryPaths } from '../testing/fixtures'
import { probeVideo } from '../video/probeVideo'
import { acceptUpload } from './acceptUpload'

const SAMPLES = process.env.SAMPLES_DIR ?? ''
const newPath = temporaryPaths()

/** Under a wrong name, as only its bytes may count. */
async function accept(name: string) {
  const paths = { path: newPath('.jpg'), destination: newPath(), previewPath: newPath() }
  copyFileSync(join(SAMPLES, name), paths.path)
  const kind = /\.(mov|mp4|webm)$/.test(name) ? 'video' : 'image'
  return { ...(await acceptUpload({ ...paths, kind })), ...paths }
}

async function smallPixels(path: string) {
  return (await openPicture(path)).resize(200, 300).raw().toBuffer()
}

function meanError(a: Buffer, b: Buffer) {
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]!), 0) / a.length
}

function locationTags(path: string) {
  return Object.keys(readTags(path)).filter((tag) => /^(GPS|Location|Make$|Model$)/.test(tag))
}

describe.runIf(SAMPLES)('real files', () => {
  it('gives the same upright picture from all eight orientations', async () => {
    const upright = await smallPixels(join(SAMPLES, 'formats/exif-orientation-1.jpg'))
    for (let orientation = 2; orientation <= 8; orientation++) {
      const file = await accept(`formats/exif-orientation-${orientation}.jpg`)
      expect(file).toMatchObject({ width: 1200, height: 1800 })
      expect(meanError(await smallPixels(file.destination), upright)).toBeLessThan(3)
    }
  })

  it("rotates an iPhone's HEIC once", async () => {
    const file = await accept('formats/iphone-arrow.heic')
    expect(file).toMatchObject({ width: 3024, height: 4032, mime: 'image/png' })
    expect(await sharp(file.destination).metadata()).toMatchObject({
      height: 4032,
      hasProfile: false
    })
    expect(locationTags(file.destination)).toEqual([])
  })

  it('converts Display P3 to sRGB', async () => {
    const picture = await openPicture((await accept('formats/display-p3.jpg')).destination)
    expect(colourGap(await colourAt(picture, 150, 80, 20), [122, 180, 242])).toBeLessThan(3)
  })

  it('keeps black handwriting readable', async () => {
    const { channels } = await sharp((await accept('formats/alpha-black.png')).previewPath).stats()
    expect(channels[0]!.mean).toBeGreaterThan(200)
    expect(channels[0]!.min).toBeLessThan(30)
  })

  it.each(['formats/gps-tokyo.jpg', 'formats/cmyk.jpg', 'videos/livephoto-train.mov'])(
    'stores no location from %s',
    async (name) => {
      const file = await accept(name)
      expect(locationTags(file.path)).not.toEqual([])
      expect(locationTags(file.destination)).toEqual([])
      expect(readFileSync(file.destination).includes('iPhone')).toBe(false)
    }
  )

  it.each([
    ['dolbyvision-rot90.mov', 1080, 1920, 2.548, 77, true],
    ['bear-vp9.webm', 320, 240, 2.72, 82, false],
    ['fullbody-baseball.mp4', 640, 360, 5.583, 167, true],
    ['livephoto-train.mov', 1440, 1080, 1.233, 22, true]
  ])(
    'measures %s, and adds sound to it untouched',
    async (name, width, height, seconds, frames, hasAudio) => {
      const file = await accept(`videos/${name}`)
      expect(file).toMatchObject({ width, height, durationSec: expect.closeTo(seconds, 1) })
      const probe = await probeVideo(file.destination)
      expect(probe).toMatchObject({ width, height, frames, hasAudio })

      const [videoPath, outputPath] = [file.destination, newPath('.mp4')]
      const music = [{ path: null, seconds: probe.durationSec }]
      await addSoundtrack({ videoPath, probe, music, level: false, outputPath })
      const durationSec = expect.closeTo(probe.durationSec, 2)
      expect(await probeVideo(outputPath)).toMatchObject({
        width,
        frames,
        durationSec,
        hasAudio: true
      })
      expect(await pictureHash(outputPath)).toBe(await pictureHash(file.path))
    }
  )
})
