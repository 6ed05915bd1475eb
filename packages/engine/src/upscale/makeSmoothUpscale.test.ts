import { makeClip } from '@photovideo/media/testing'
import { expect, it } from 'vitest'
import { centreOf, clipStudio } from '../render/testing/clips'
import { makeSmoothUpscale } from './makeSmoothUpscale'

const { newPath, input, shoot } = clipStudio()

it('moves things between frames, instead of repeating or blending them', async () => {
  const spot = "geq=lum='30+200*exp(-((X-40-N*8)^2+(Y-45)^2)/120)':cb=128:cr=128"
  const clip = await makeClip(newPath('.mp4'), [`color=s=160x90:r=30:d=0.3,${spot}`])
  const inputs = [await input('sourceVideo', clip)]
  const { frames } = await shoot(makeSmoothUpscale, { inputs, fps: 60, frames: 18 })
  expect(frames).toHaveLength(18)
  const brightest = (frame) => frame.data.reduce((most, value) => Math.max(most, value))
  for (let at = 3; at < 13; at++) {
    const step = (centreOf(frames[at], 1).x - centreOf(frames[at - 1], 1).x) * 160
    expect(Math.abs(step - 4)).toBeLessThan(1.5)
    // Two blended spots would each be dimmer.
    expect(brightest(frames[at])).toBeGreaterThan(brightest(frames[0]) - 12)
  }
})
