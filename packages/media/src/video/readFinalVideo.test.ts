import { statSync, truncateSync, writeFileSync } from 'node:fs'
import { expect, it } from 'vitest'
import { makeClip, temporaryPaths } from '../testing/fixtures'
import { finalVideoArgs } from './finalEncoding'
import { probeVideo } from './probeVideo'
import { readFinalVideo } from './readFinalVideo'

const newPath = temporaryPaths()

function finalClip(fps: number, ...sound: string[]) {
  const picture = `testsrc2=s=96x64:r=${fps}:d=1.5`
  return makeClip(newPath('.mp4'), [picture, ...sound], finalVideoArgs({ fps }))
}

it.each([[24], [30, 'sine=d=2'], [60]])('agrees with ffprobe at %i fps', async (fps, ...sound) => {
  const path = await finalClip(fps, ...sound)
  const facts = await readFinalVideo(path)
  expect(facts).toMatchObject({ width: 96, durationSec: 1.5, fps, hasAudio: sound.length > 0 })
  expect(await probeVideo(path)).toMatchObject(facts)
})

it('refuses a video that is cut short, and a file that is none', async () => {
  const path = await finalClip(30)
  truncateSync(path, statSync(path).size - 1)
  await expect(readFinalVideo(path)).rejects.toThrow('cut short')
  writeFileSync(path, 'This is no video at all.')
  await expect(readFinalVideo(path)).rejects.toThrow()
})
