import type { ClipRequest } from '@photovideo/domain'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { DOLL_SIZE, doll } from '../people/testing/doll'
import { readPixels, type RgbPixels } from '../planes/pixels'
import { blotches, clipStudio, draw, meanGap, pixelAt } from '../render/testing/clips'
import { develop } from './develop'
import { makeRetouch } from './makeRetouch'
import { sharedPalette } from './palette'
import { treatmentOf } from './treatment'

const { newPath, input } = clipStudio()
const flat = (colour: number[]) => draw({ width: 8, height: 8 }, () => colour)
const spread = (colour: number[]) => Math.max(...colour) - Math.min(...colour)

async function retouch(
  prompt: string,
  base: RgbPixels,
  references: RgbPixels[] = [],
  changes: Partial<ClipRequest> = {}
) {
  const inputs = await Promise.all([
    input('baseImage', base),
    ...references.map((each) => input('reference', each))
  ])
  const request = {
    prompt,
    inputs,
    size: DOLL_SIZE,
    variation: 0,
    outputPath: newPath('.png'),
    ...changes
  }
  await makeRetouch(request as ClipRequest, {
    signal: new AbortController().signal,
    scratchFolder: '',
    onProgress() {}
  })
  return readPixels(sharp(request.outputPath))
}

describe('makeRetouch', () => {
  it('changes only the part that the prompt names', async () => {
    const base = await doll()
    const behind = await retouch('make the background black and white', base)
    expect(pixelAt(behind, 0.5, 0.4)).toEqual(pixelAt(base, 0.5, 0.4))
    expect(spread(pixelAt(behind, 0.1, 0.9))).toBeLessThan(2)
    const before = await retouch('make the subject darker', base)
    expect(pixelAt(before, 0.5, 0.4)[0]).toBeLessThan(pixelAt(base, 0.5, 0.4)[0]! - 30)
    expect(pixelAt(before, 0.1, 0.9)).toEqual(pixelAt(base, 0.1, 0.9))
  })

  it('blurs the background, leaving the face as it was and no halo of the subject', async () => {
    const base = await doll()
    const result = await retouch('blur the background', base)
    expect(pixelAt(result, 151 / 320, 62 / 400)).toEqual([0, 0, 0])
    expect(pixelAt(result, 0.05, 298 / 400)[2]).toBeLessThan(
      pixelAt(base, 0.05, 298 / 400)[2]! - 15
    )
    expect(pixelAt(result, 0.41, 0.15)[2]).toBeGreaterThan(225)
  })

  it("takes on its references' colours, at the ordered size", async () => {
    const size = { width: 160, height: 90 }
    const result = await retouch(
      'match the colours of the reference',
      flat([128, 128, 128]),
      [flat([40, 60, 220])],
      { size }
    )
    const [red, , blue] = pixelAt(result, 0.5, 0.5)
    expect(result).toMatchObject(size)
    expect(blue! - red!).toBeGreaterThan(60)
  })

  it('gives every reference a share of the palette', async () => {
    const paths = await Promise.all(
      [0, 30, 210].map(async (red) => (await input('reference', flat([red, 0, 0]))).path)
    )
    expect((await sharedPalette(paths))!.mean[0]! * 255).toBeCloseTo(80)
  })

  it.each(['mono', 'blur', 'sharpen', 'warm', 'vignette'] as const)(
    'has three different variations of %s',
    async (name) => {
      const base = blotches(1)
      const [a, b, c] = await Promise.all(
        [0, 1, 2].map((variation) =>
          develop(base, treatmentOf([{ name, target: 'picture', amount: 1 }], variation, null))
        )
      )
      expect(Math.min(meanGap(a!, b!), meanGap(a!, c!), meanGap(b!, c!))).toBeGreaterThan(1)
      if (name === 'mono') expect(spread(pixelAt(b!, 0.3, 0.3))).toBeLessThan(2)
    }
  )

  it('refuses a prompt that asks for nothing it can do', async () => {
    await expect(retouch('add a hat', flat([1, 2, 3]))).rejects.toThrow('nothing that it can do')
  })
})
