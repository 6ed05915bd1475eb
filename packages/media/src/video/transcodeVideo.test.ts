import { expect, it } from 'vitest'
import { fileArg, runFfmpeg } from '../ffmpeg/runFfmpeg'
import { joinPieces } from '../join/joinPieces'
import { frameColours, makeClip, pictureHash, temporaryPaths } from '../testing/fixtures'
import { probeVideo } from './probeVideo'
import { transcodeVideo } from './transcodeVideo'

const newPath = temporaryPaths()
const SHAPE = { size: { width: 96, height: 64 }, fps: 30, frames: 12 }
const SOURCE = 'testsrc2=s=96x64:r=30:d=0.4'

async function transcoded(path: string) {
  const outputPath = newPath('.mp4')
  await transcodeVideo(path, { ...SHAPE, probe: await probeVideo(path), outputPath })
  return outputPath
}

it('copies a picture that is in the final encoding already, so that it still joins', async () => {
  const result = await transcoded(await makeClip(newPath('.mp4'), [SOURCE]))
  const again = await transcoded(result)
  expect(await pictureHash(again)).toBe(await pictureHash(result))

  const outputPath = newPath('.mp4')
  const picture = [again, result].map((path) => ({ path, frames: SHAPE.frames }))
  await joinPieces({ picture, sound: [], fps: SHAPE.fps, outputPath })
  const colours = await frameColours(result)
  expect(await frameColours(outputPath)).toEqual([...colours, ...colours])
  expect((await probeVideo(outputPath)).durationSec).toBe(0.8)
})

it('encodes again one that has other settings, or is turned', async () => {
  const alike = await makeClip(newPath('.mp4'), [SOURCE], ['-x264-params', 'stitchable=1'])
  const result = await transcoded(alike)
  expect(await pictureHash(result)).not.toBe(await pictureHash(alike))

  const turned = newPath('.mp4')
  const turn = ['-c', 'copy', '-metadata:s:v', 'rotate=180']
  await runFfmpeg(['-i', fileArg(result), ...turn, fileArg(turned)])
  expect(await pictureHash(await transcoded(turned))).not.toBe(await pictureHash(result))
})
