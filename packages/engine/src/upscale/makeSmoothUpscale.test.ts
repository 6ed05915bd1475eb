import { makeClip } from '@photovideo/media/testing'
import { expect, it } from 'vitest'
import { centreOf, clipStudio, draw, meanGap } from '../render/testing/clips'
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

it('keeps the colour of a picture narrower than a vector, right to its edges', async () => {
  const size = { width: 6, height: 10 }
  const source = ['color=c=0x3070b0:s=6x10:r=30:d=0.1']
  const clip = await makeClip(newPath('.mp4'), source, ['-colorspace', 'smpte170m'])
  const inputs = [await input('sourceVideo', clip)]
  const { frames } = await shoot(makeSmoothUpscale, { inputs, size, fps: 60, frames: 6 })
  const flat = draw(size, () => [0x30, 0x70, 0xb0])
  for (const frame of frames) expect(meanGap(frame, flat)).toBeLessThan(2)
})

it('stops when it is cancelled part-way', async () => {
  const clip = await makeClip(newPath('.mp4'), ['testsrc2=s=160x90:r=30:d=1'])
  const request = { inputs: [await input('sourceVideo', clip)], fps: 60, frames: 60 }
  const cancel = new AbortController()
  const context = { signal: cancel.signal, onProgress: () => cancel.abort('cancelled') }
  await expect(shoot(makeSmoothUpscale, request, context)).rejects.toBe('cancelled')
})
