import { dirname } from 'node:path'
import { probeVideo } from '@photovideo/media'
import { loudness, readSound } from '@photovideo/media/testing'
import { expect, it } from 'vitest'
import { blotches, clipStudio } from '../render/testing/clips'
import { makeQuickSound } from './makeQuickSound'

const { newPath, input, shoot } = clipStudio()

it.each([
  ['photoToVideo', ['image']],
  ['textToVideo', []],
  ['transition', ['firstFrame', 'lastFrame']]
])('makes %s with sound, and without when it is off', async (mode, roles) => {
  const inputs = await Promise.all(roles.map((role, at) => input(role, blotches(at))))
  const request = { mode, inputs, prompt: 'a cat in the rain', frames: 30 }
  const context = { scratchFolder: dirname(newPath()) }
  const { path, frames } = await shoot(makeQuickSound, { ...request, withAudio: true }, context)
  expect(frames).toHaveLength(30)
  expect(loudness(await readSound(path), 0.1, 0.8)).toBeGreaterThan(0.03)
  const silent = await shoot(makeQuickSound, { ...request, frames: 2 }, context)
  expect((await probeVideo(silent.path)).hasAudio).toBe(false)
})
