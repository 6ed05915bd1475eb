import sharp from 'sharp'
import { expect, it } from 'vitest'
import { readTool } from '../ffmpeg/runFfmpeg'
import {
  colourAt,
  colourGap,
  frameColours,
  makeClip,
  pictureHash,
  readTags,
  temporaryPaths
} from '../testing/fixtures'
import { openFrame } from '../video/decodeFrames'
import { makeGif } from './makeGif'
import { makeLivePhoto } from './makeLivePhoto'

const newPath = temporaryPaths()

/** A dim gradient, which a stock palette would turn into a few bands, that brightens with time. */
const DUSK = 'color=s=160x90:r=30:d=1.5,geq=40+X/2+20*T:140-Y/8:120+Y/6'

it("makes a looping GIF of the video's length, in the video's own colours", async () => {
  const [videoPath, outputPath] = [await makeClip(newPath('.mp4'), [DUSK]), newPath()]
  await makeGif({ videoPath, outputPath })
  const { format, loop, delay, width } = await sharp(outputPath).metadata()
  expect({ format, loop, width }).toEqual({ format: 'gif', loop: 0, width: 160 })
  expect(delay).toEqual(Array(30).fill(50))
  for (const page of [0, 28]) {
    const size = { width: 160, height: 90 }
    const frame = await openFrame(videoPath, { size, atSec: page / 20 })
    for (const left of [10, 70, 130]) {
      const inGif = await colourAt(sharp(outputPath, { page }), left, 40, 8)
      expect(colourGap(inGif, await colourAt(frame, left, 40, 8))).toBeLessThan(5)
    }
  }
})

it('makes a Live Photo whose two files share an identifier, with the still time in the movie', async () => {
  const videoPath = await makeClip(newPath('.mp4'), [DUSK, 'sine=d=1.5'])
  const [stillPath, moviePath] = [newPath('.jpg'), newPath('.mov')]
  const { identifier, stillSec } = await makeLivePhoto({ videoPath, stillPath, moviePath })
  expect(identifier).toMatch(/^[0-9A-F-]{36}$/)

  const [still, movie] = [readTags(stillPath), readTags(moviePath)]
  // exiftool renamed this tag after 12.57.
  expect(still.ContentIdentifier ?? still.MediaGroupUUID).toBe(identifier)
  expect(movie).toMatchObject({
    ContentIdentifier: identifier,
    StillImageTime: -1,
    MajorBrand: 'qt  '
  })
  expect([still.Warning, movie.Warning]).toEqual([undefined, undefined])

  const query = ['-select_streams', 'd', '-show_entries', 'stream=start_time', '-of', 'csv=p=0']
  const start = await readTool('ffprobe', [...query, `file:${moviePath}`])
  expect(Number(start.toString())).toBeCloseTo(stillSec, 2)
  expect(await pictureHash(moviePath)).toBe(await pictureHash(videoPath))
  const { channels } = await sharp(stillPath).stats()
  const shown = (await frameColours(moviePath))[Math.round(stillSec * 30)]!
  expect(
    colourGap(
      channels.map(({ mean }) => mean),
      shown
    )
  ).toBeLessThan(3)
})
