import { describe, expect, it } from 'vitest'
import type { RgbPixels } from '../planes/pixels'
import { blotches, clipStudio, meanGap } from '../render/testing/clips'
import { makeDepthPassage, makeFlatPassage } from './makeDepthPassage'

const { input, shoot } = clipStudio()
const [A, B, C] = [blotches(1), blotches(2), blotches(3)]

async function pass(from: RgbPixels, to: RgbPixels, prompt: string, make = makeDepthPassage) {
  const inputs = [await input('firstFrame', from), await input('lastFrame', to)]
  const clip = await shoot(make, { inputs, prompt, frames: 31 })
  return { ...clip, middle: clip.frames[15]! }
}

describe('a Transition', () => {
  it.each([
    ['push in, noir, snow', makeDepthPassage],
    ['fast pull out', makeDepthPassage],
    ['pan left through fog', makeDepthPassage],
    ['orbit right', makeFlatPassage]
  ])('starts and ends on its frames, with no jump between: %s', async (prompt, make) => {
    const { first, last, frames } = await pass(A, B, prompt, make)
    expect(meanGap(first, A)).toBeLessThan(4)
    expect(meanGap(last, B)).toBeLessThan(4)
    const steps = frames.slice(1).map((frame, at) => meanGap(frame, frames[at]!))
    expect(Math.max(...steps)).toBeLessThan(meanGap(A, B) / 2)
  })

  it('moves, and matches at both ends, with one photo as both frames', async () => {
    const { first, middle, last } = await pass(A, A, 'push in')
    expect(Math.max(meanGap(first, A), meanGap(last, A))).toBeLessThan(4)
    expect(meanGap(middle, A)).toBeGreaterThan(12)
  })

  it('depends on each frame, on the prompt and on depth', async () => {
    const [usual, ...others] = await Promise.all([
      pass(A, B, 'push in'),
      pass(C, B, 'push in'),
      pass(A, C, 'push in'),
      pass(A, B, 'tilt up'),
      pass(A, B, 'push in, noir'),
      pass(A, B, 'push in', makeFlatPassage)
    ])
    for (const { middle } of others) expect(meanGap(middle, usual.middle)).toBeGreaterThan(8)
  })
})
