import { RESOLUTIONS, TAGS, outputSize } from '@photovideo/domain'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { SMALL_MODEL } from '../testing/workshop'
import { allowedFrames, planClipLengths } from './clipLengths'
import { modelCanvas } from './modelCanvas'
import { groupReferences } from './packReferences'

const SEEDED = { seed: 5, numRuns: 300 }
const between = (min: number, max: number) => fc.integer({ min, max })

it('covers any length with as few clips as the model allows', () => {
  const numbers = [between(1, 900), between(2, 40), between(0, 120), between(1, 24)] as const
  const property = fc.property(
    ...numbers,
    between(0, 1),
    (total, minFrames, more, frameStep, first) => {
      const limits = { minFrames, maxFrames: minFrames + more, frameStep }
      const clips = planClipLengths(total, limits, { first, later: 1 })
      expect(clips.reduce((sum, { keep }) => sum + keep, 0)).toBe(total)
      for (const { frames, skip, keep } of clips) {
        expect(allowedFrames(frames, limits)).toBe(frames)
        expect(skip + keep).toBeLessThanOrEqual(frames)
      }
      const longest = allowedFrames(Infinity, limits)
      expect(clips).toHaveLength(Math.max(1, Math.ceil((total + first - 1) / (longest - 1))))
    }
  )
  fc.assert(property, SEEDED)
})

it("gives any shape a canvas within the model's limits, with a window of that shape", () => {
  const shape = fc.record({ width: between(500, 4000), height: between(500, 4000) })
  const choices = [fc.constantFrom(...RESOLUTIONS), fc.constantFrom(1, 16, 32)] as const
  const property = fc.property(shape, ...choices, (source, resolution, sideMultiple) => {
    const wanted = outputSize(resolution, 'original', source)
    const maxPixels = 1280 * 720
    const { size, window } = modelCanvas(wanted, { ...SMALL_MODEL, maxPixels, sideMultiple })
    expect(size.width * size.height).toBeLessThanOrEqual(maxPixels)
    expect([size.width % sideMultiple, size.height % sideMultiple]).toEqual([0, 0])
    expect(Math.min(size.width - window.width, size.height - window.height)).toBe(0)
    expect(window.width / window.height / (wanted.width / wanted.height)).toBeCloseTo(1, 1)
  })
  fc.assert(property, SEEDED)
})

it('picks the smallest listed size that has the shape and the detail', () => {
  const sizes = [1920, 1280, 640].flatMap((long) => [
    { width: long, height: (long * 9) / 16 },
    { width: (long * 9) / 16, height: long }
  ])
  const { size } = modelCanvas({ width: 480, height: 640 }, { ...SMALL_MODEL, sizes })
  expect(size).toEqual({ width: 720, height: 1280 })
})

it('packs every reference once, and mixes tags only when it must', () => {
  const tags = fc.array(fc.constantFrom(...TAGS), { minLength: 1, maxLength: 30, size: 'max' })
  const property = fc.property(tags, between(1, 8), (tagged, limit) => {
    const sheets = groupReferences(
      tagged.map((tag) => ({ tag })),
      limit
    )
    expect(sheets).toHaveLength(Math.min(limit, tagged.length))
    expect(new Set(sheets.flat()).size).toBe(tagged.length)
    const tagCounts = sheets.map((sheet) => new Set(sheet.map(({ tag }) => tag)).size)
    expect(Math.min(...tagCounts)).toBeGreaterThan(0)
    if (limit >= TAGS.length) expect(Math.max(...tagCounts)).toBe(1)
  })
  fc.assert(property, SEEDED)
})
