import type { Tag } from '@photovideo/domain'
import { describe, expect, it } from 'vitest'
import { doll } from '../people/testing/doll'
import type { RgbPixels } from '../planes/pixels'
import { SIZE, clipStudio, draw, meanGap, pixelAt } from '../render/testing/clips'
import { subjectSpots } from './layout'
import { makeCollage } from './makeCollage'

const { input, shoot } = clipStudio()
const flat = (colour: number[]) => draw({ width: 32, height: 18 }, () => colour)
const tagged = async (tag: Tag, pixels: RgbPixels) => ({
  ...(await input('reference', pixels)),
  tag
})

function pixelsLike({ data }: RgbPixels, colour: number[], tolerance = 20) {
  let count = 0
  for (let at = 0; at < data.length; at += 3) {
    if (colour.every((value, channel) => Math.abs(data[at + channel]! - value) < tolerance)) count++
  }
  return count
}

describe('makeCollage', () => {
  it('sets each subject, cut out, over the background, in the style, as the prompt directs', async () => {
    const inputs = await Promise.all([
      tagged('subject', await doll({ shirt: '#cc2222' })),
      tagged('subject', await doll({ shirt: '#22aa44' })),
      tagged('background', flat([90, 60, 160]))
    ])
    const plain = await shoot(makeCollage, { inputs, prompt: 'orbit' })
    expect(pixelsLike(plain.first, [0xcc, 0x22, 0x22])).toBeGreaterThan(400)
    expect(pixelsLike(plain.first, [0x22, 0xaa, 0x44])).toBeGreaterThan(400)
    expect(pixelsLike(plain.first, [90, 60, 160])).toBeGreaterThan(40_000)
    expect(pixelsLike(plain.first, [0xcf, 0xe0, 0xea])).toBeLessThan(100)
    expect(meanGap(plain.first, plain.last)).toBeGreaterThan(1)

    const style = await tagged('style', flat([240, 200, 20]))
    const styled = await shoot(makeCollage, { inputs: [...inputs, style], prompt: 'static shot' })
    const [red, , blue] = pixelAt(styled.first, 0.5, 0.05)
    expect(red).toBeGreaterThan(blue!)
    expect(meanGap(styled.first, styled.last)).toBeLessThan(0.5)
  })

  it('shows every one of 30 backgrounds', async () => {
    const colours = Array.from({ length: 30 }, (_, at) => [
      40 + 90 * (at % 3),
      40 + 90 * (Math.floor(at / 3) % 3),
      20 + 70 * Math.floor(at / 9)
    ])
    const inputs = await Promise.all(colours.map((colour) => tagged('background', flat(colour))))
    const { first } = await shoot(makeCollage, { inputs, prompt: 'push in' })
    expect(colours.filter((colour) => pixelsLike(first, colour, 12) < 100)).toEqual([])
  })

  it('makes a scene of a lone subject, and of a lone style', async () => {
    const lone = await shoot(makeCollage, {
      inputs: [await tagged('subject', await doll({ shirt: '#cc2222' }))]
    })
    expect(pixelsLike(lone.first, [0xcc, 0x22, 0x22])).toBeGreaterThan(400)
    expect(pixelsLike(lone.first, [0xcf, 0xe0, 0xea])).toBeGreaterThan(20_000)
    const { first } = await shoot(makeCollage, {
      inputs: [await tagged('style', flat([90, 60, 160]))]
    })
    expect(pixelsLike(first, [90, 60, 160])).toBe(SIZE.width * SIZE.height)
  })

  it.each([SIZE, { width: 180, height: 320 }])(
    'has a spot in plain view for up to 30 subjects at $width by $height',
    (canvas) => {
      for (let count = 1; count <= 30; count++) {
        const spots = subjectSpots(count, canvas)
        expect(spots).toHaveLength(count)
        for (const spot of spots) {
          expect(Math.min(spot.left, spot.top, 1 - spot.right, 1 - spot.bottom)).toBeGreaterThan(
            0.1
          )
          const [x, y] = [(spot.left + spot.right) / 2, spot.top + 0.7 * (spot.bottom - spot.top)]
          expect(
            spots.filter(
              (other) => x > other.left && x < other.right && y > other.top && y < other.bottom
            )
          ).toEqual([spot])
        }
      }
    }
  )
})
