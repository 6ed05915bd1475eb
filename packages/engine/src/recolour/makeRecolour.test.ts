import { colourGap, makeClip } from '@photovideo/media/testing'
import { expect, it } from 'vitest'
import { clipStudio, pixelAt } from '../render/testing/clips'
import { makeRecolour } from './makeRecolour'

const { newPath, input, shoot } = clipStudio()
const STRIPES = { red: [200, 30, 30], green: [30, 160, 60], skin: [224, 172, 140] }

async function recolour(prompt: string) {
  const boxes = Object.values(STRIPES).map(
    (rgb, at) => `drawbox=x=${at * 108}:w=108:t=fill:c=0x${Buffer.from(rgb).toString('hex')}`
  )
  const clip = await makeClip(
    newPath('.mp4'),
    [`color=s=320x180:d=0.2,${boxes.join(',')}`],
    ['-colorspace', 'smpte170m']
  )
  const inputs = [await input('sourceVideo', clip)]
  const { first } = await shoot(makeRecolour, { prompt, inputs })
  return [0.2, 0.5, 0.8].map((x) => pixelAt(first, x, 0.5))
}

it('changes a named colour, and neither other colours nor skin', async () => {
  const [wasRed, green, skin] = await recolour('make the red blue')
  expect(wasRed[2]).toBeGreaterThan(wasRed[0] + 120)
  expect(colourGap(green, STRIPES.green)).toBeLessThan(6)
  expect(colourGap(skin, STRIPES.skin)).toBeLessThan(6)
})

it('gives the whole scene a look', async () => {
  const stripes = await recolour('film noir')
  for (const rgb of stripes) expect(Math.max(...rgb) - Math.min(...rgb)).toBeLessThan(4)
  expect(stripes[2][0]).toBeGreaterThan(stripes[0][0] + 60)
})

it("darkens the corners for a look's vignette, and leaves black and white with no tint", async () => {
  const clip = await makeClip(newPath('.mp4'), ['color=c=0xb09070:s=90x50:d=0.2'])
  const request = { inputs: [await input('sourceVideo', clip)], size: { width: 90, height: 50 } }
  const { first } = await shoot(makeRecolour, { ...request, prompt: 'film noir' })
  const [middle, corner] = [pixelAt(first, 0.5, 0.5), pixelAt(first, 0.99, 0.99)]
  expect(corner[0]).toBeLessThan(0.65 * middle[0])
  for (const rgb of [middle, corner]) expect(new Set(rgb).size).toBe(1)
})
