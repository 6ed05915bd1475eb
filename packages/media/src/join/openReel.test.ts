import { mkdirSync } from 'node:fs'
import { expect, it } from 'vitest'
import { colourGap, frameColours, temporaryPaths } from '../testing/fixtures'
import { encodeFrames } from '../video/openEncoder'
import { probeVideo } from '../video/probeVideo'
import { joinPieces } from './joinPieces'
import { openReel } from './openReel'

const newPath = temporaryPaths()
const FORMAT = { size: { width: 64, height: 48 }, fps: 30, pixelFormat: 'rgb24' } as const

const greyOf = (frame: number) => 30 + ((frame * 23) % 190)
const frameAt = (frame: number) => Buffer.alloc(64 * 48 * 3, greyOf(frame))

it('hands over each piece while later ones are written, fit to be joined to filmed video', async () => {
  const lengths = [1, 12, 33, 200]
  const folder = newPath(' %d')
  mkdirSync(folder)
  const picture: { path: string; frames: number }[] = []
  const reel = openReel({
    ...{ ...FORMAT, lengths, folder, painted: true },
    onPiece: async (piece, path) => void (picture[piece] = { path, frames: lengths[piece]! })
  })
  for (let frame = 0; frame < 246; frame++) await reel.write(frameAt(frame))
  expect(picture.length).toBeGreaterThan(0)
  await reel.finish()
  const probes = await Promise.all(picture.map(({ path }) => probeVideo(path)))
  expect(probes.map(({ frames, frameTimes }) => [frames, frameTimes[0]])).toEqual(
    lengths.map((frames) => [frames, 0])
  )

  const filmed = { path: newPath('.mp4'), frames: 4 }
  await encodeFrames([246, 247, 248, 249].map(frameAt), { ...FORMAT, outputPath: filmed.path })
  const outputPath = newPath('.mp4')
  await joinPieces({ picture: [...picture, filmed], sound: [], fps: 30, outputPath })
  const gaps = (await frameColours(outputPath)).map((colour, frame) =>
    colourGap(colour, Array(3).fill(greyOf(frame)))
  )
  expect(gaps).toHaveLength(250)
  expect(Math.max(...gaps)).toBeLessThanOrEqual(2)
})

it('fails if a piece is never written', async () => {
  const folder = newPath()
  mkdirSync(folder)
  const reel = openReel({ ...FORMAT, lengths: [2, 2], folder, onPiece: async () => {} })
  for (const frame of [0, 1]) await reel.write(frameAt(frame))
  await expect(reel.finish()).rejects.toThrow('piece 1')
})
