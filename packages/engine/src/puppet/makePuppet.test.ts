import { encodeFrames } from '@photovideo/media'
import { describe, expect, it } from 'vitest'
import { DOLL_SIZE, doll } from '../people/testing/doll'
import type { RgbPixels } from '../planes/pixels'
import { blotches, clipStudio, pixelAt } from '../render/testing/clips'
import { makePuppet } from './makePuppet'

const { newPath, input, shoot } = clipStudio()
const CLIP = { size: DOLL_SIZE, fps: 12, frames: 10 }

async function inputsOf(
  character: RgbPixels,
  frameAt: (progress: number) => Promise<RgbPixels> | RgbPixels
) {
  const frames = await Promise.all(
    Array.from(
      { length: CLIP.frames },
      async (_, at) => (await frameAt(at / (CLIP.frames - 1))).data
    )
  )
  const outputPath = newPath('.mp4')
  await encodeFrames(frames, { ...CLIP, outputPath, pixelFormat: 'rgb24' })
  return [
    await input('character', character),
    { ...(await input('motionVideo', outputPath)), ...DOLL_SIZE }
  ]
}

const raising = (side: 0 | 1) => (progress: number) => {
  const arms: [number, number] = [0.4, 0.4]
  arms[side] += Math.min(1, 1.4 * progress) * (Math.PI / 2 - 0.4)
  return doll({ arms })
}

/** The least green in a strip where a level arm on that side of the frame would be. */
function greenAtArm(frame: RgbPixels, side: 0 | 1) {
  return Math.min(...[0.25, 0.27, 0.29, 0.31].map((y) => pixelAt(frame, side ? 0.82 : 0.18, y)[1]!))
}

describe('makePuppet', () => {
  it("raises the character's arm when the performer does, and fills in behind it", async () => {
    const inputs = await inputsOf(await doll({ shirt: '#2233cc' }), raising(0))
    const { frames, first, last } = await shoot(makePuppet, {
      ...CLIP,
      inputs,
      prompt: 'follow the video'
    })
    expect(frames).toHaveLength(CLIP.frames)
    expect(greenAtArm(first, 0)).toBeGreaterThan(190)
    expect(greenAtArm(last, 0)).toBeLessThan(90)
    expect(greenAtArm(last, 1)).toBeGreaterThan(190)
    expect(pixelAt(last, 0.5, 0.4)[2]).toBeGreaterThan(180)
    expect(pixelAt(last, 97 / 320, 182 / 400)[1]).toBeGreaterThan(190)
  })

  it("follows another video, with another character, in the prompt's look", async () => {
    const inputs = await inputsOf(await doll({ shirt: '#111111' }), raising(1))
    const { last } = await shoot(makePuppet, { ...CLIP, inputs, prompt: 'black and white' })
    expect(greenAtArm(last, 0)).toBeGreaterThan(190)
    expect(greenAtArm(last, 1)).toBeLessThan(60)
    const [red, green] = pixelAt(last, 0.1, 0.9)
    expect(Math.abs(red! - green!)).toBeLessThan(4)
  })

  it('says which input has no person', async () => {
    const nobody = blotches(1, DOLL_SIZE)
    const refusal = (which: string) => ({
      name: 'UserFacingError',
      message: expect.stringContaining(which)
    })
    const noCharacter = shoot(makePuppet, { ...CLIP, inputs: await inputsOf(nobody, raising(0)) })
    await expect(noCharacter).rejects.toMatchObject(refusal('character image'))
    const noPerformer = shoot(makePuppet, {
      ...CLIP,
      frames: 5,
      inputs: await inputsOf(await doll(), () => nobody)
    })
    await expect(noPerformer).rejects.toMatchObject(refusal('motion video'))
  })
})
