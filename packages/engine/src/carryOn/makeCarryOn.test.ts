import type { Shot } from '@photovideo/domain'
import { encodeFrames } from '@photovideo/media'
import { describe, expect, it } from 'vitest'
import { colourGap, meanColour } from '../../../media/src/testing/fixtures'
import { readPixels, toSharp, type RgbPixels } from '../planes/pixels'
import { renderScene } from '../render/renderScene'
import { SIZE, blotches, clipStudio, draw, greyOf, meanGap } from '../render/testing/clips'
import { makeCarryOn } from './makeCarryOn'
import { measureMotion } from './measureMotion'

const { input, shoot, newPath } = clipStudio()
const WORLD = blotches(4, { width: 480, height: 270 })

async function videoOf(frames: RgbPixels[]) {
  const outputPath = newPath('.mp4')
  await encodeFrames(
    frames.map(({ data }) => data),
    { outputPath, size: SIZE, fps: 30, pixelFormat: 'rgb24' }
  )
  return outputPath
}

/** A camera that crosses the world at a steady pixel or so a frame. */
function slide(stepX: number, stepY: number) {
  const crop = (at: number) => ({ ...SIZE, left: 80 + stepX * at, top: 45 + stepY * at })
  return Promise.all(
    Array.from({ length: 20 }, (_, at) => readPixels(toSharp(WORLD).extract(crop(at))))
  )
}

async function extend(path: string, prompt = 'carry on', frames = 60) {
  return shoot(makeCarryOn, { inputs: [await input('sourceVideo', path)], prompt, frames })
}

const motion = (before: RgbPixels, after: RgbPixels) =>
  measureMotion(greyOf(before), greyOf(after))!

describe('Carry On', () => {
  it.each([
    [1, 0],
    [0, -1]
  ])('keeps the speed and direction of a camera moving (%i, %i)', async (stepX, stepY) => {
    const source = await slide(stepX, stepY)
    const { first, frames } = await extend(await videoOf(source))
    const seam = motion(source.at(-1)!, first)
    expect(seam.travelX * SIZE.width).toBeCloseTo(stepX, 0)
    expect(seam.travelY * SIZE.height).toBeCloseTo(stepY, 0)
    const later = motion(frames[30]!, frames[34]!)
    expect(later.travelX * stepX + later.travelY * stepY).toBeGreaterThan(0.002)
  })

  it.each([
    ['pushIn', -1],
    ['pullOut', 1]
  ] as const)('goes on with a %s that had eased to a stop', async (move, sign) => {
    const plan: Shot[] = [{ prompt: '', seconds: 1, move, join: 'cut' }]
    const source = await shoot((...args) => renderScene({ picture: WORLD, depth: null }, ...args), {
      shot: { plan, index: 0 },
      frames: 60
    })
    const { first, frames } = await extend(source.path)
    expect(meanGap(source.last, first)).toBeLessThan(4)
    expect(sign * motion(frames[20]!, frames[28]!).widen).toBeGreaterThan(0.004)
  })

  it('ignores the movement before a cut', async () => {
    const still = blotches(7)
    const path = await videoOf([...(await slide(2, 0)), ...Array(6).fill(still)])
    expect(meanGap((await extend(path, 'hold still', 20)).last, still)).toBeLessThan(4)
  })

  it("eases into the prompt's move and look", async () => {
    const still = blotches(7)
    const { first, last, frames } = await extend(
      await videoOf([still]),
      'pan left, black and white'
    )
    expect(meanGap(first, still)).toBeLessThan(4)
    expect(motion(frames[46]!, frames[50]!).travelX).toBeLessThan(-0.001)
    const grey = last.data.map((_, at) => last.data[at - (at % 3)]!)
    expect(meanGap(last, { ...SIZE, data: grey })).toBeLessThan(1.5)
  })

  it('keeps its colour over four extensions', async () => {
    let clip = { path: await videoOf([draw(SIZE, () => [180, 90, 60])]), last: WORLD }
    for (let round = 0; round < 4; round++) clip = await extend(clip.path, 'carry on', 4)
    expect(colourGap(meanColour(clip.last.data), [180, 90, 60])).toBeLessThan(2.5)
  })
})
