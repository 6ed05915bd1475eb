import fc from 'fast-check'
import { expect, test } from 'vitest'
import type { Region, SuggestedFraming } from '../api/analysis'
import { planCameraPaths, regionSeen, type Stage } from '../camera'
import { outputSize } from '../sizes'
import { ASPECTS, RESOLUTIONS } from '../vocabulary'
import { checkShotPlan } from './checkShotPlan'
import { frameShots, framingLikeness, sharpestZoom } from './frameShots'
import { planShots } from './planShots'
import { between } from './testing/arbitraries'

const SEEDED = { seed: 4, numRuns: 300 }
const SIX = planShots({ prompt: 'a portrait', seconds: 12, shots: 6 })
const TWELVE_MEGAPIXELS = { width: 4000, height: 3000 }

function suggest(kind: SuggestedFraming['kind'], keep: Region, zoom = 2): SuggestedFraming {
  return { kind, keep, zoom, x: (keep.left + keep.right) / 2, y: (keep.top + keep.bottom) / 2 }
}

function square(x: number, y: number, reach: number): Region {
  return { left: x - reach, right: x + reach, top: y - reach, bottom: y + reach }
}

const side = fc.integer({ min: 600, max: 1500 })
const anyStage = fc
  .tuple(
    side,
    side,
    fc.constantFrom(0.5, 1, 4),
    fc.constantFrom(...RESOLUTIONS),
    fc.constantFrom(...ASPECTS)
  )
  .map(([width, height, scale, resolution, aspect]): Stage => {
    const photo = { width: width * scale, height: height * scale }
    return { photo, output: outputSize(resolution, aspect, photo), parallax: true }
  })
const inside = between(0.25, 0.75)
const anyPerson = fc
  .tuple(
    inside,
    inside,
    between(0.02, 0.07),
    fc.array(fc.tuple(between(0.1, 0.9), between(0.1, 0.9)))
  )
  .map(([x, y, reach, details]) => {
    const head = square(x, y, reach)
    const body = { ...square(x, y, 2 * reach), top: head.top, bottom: 1 }
    const spots = details.map((point) => suggest('detail', square(...point, 0.08)))
    return { head, suggestions: [suggest('subject', body), suggest('face', head), ...spots] }
  })

test('no view shows a body without its face, or zooms past the photo’s pixels', () => {
  fc.assert(
    fc.property(anyStage, anyPerson, (stage, { head, suggestions }) => {
      const plan = frameShots(SIX, suggestions, stage)
      expect(checkShotPlan(plan, 12)).toBeNull()
      const face = square((head.left + head.right) / 2, (head.top + head.bottom) / 2, 0)
      for (const [index, path] of planCameraPaths(plan, () => 'normal', stage).entries()) {
        expect(plan[index]!.framing!.zoom).toBeLessThanOrEqual(sharpestZoom(stage))
        for (const seen of [regionSeen(path.from), regionSeen(path.to)]) {
          const showsBody =
            seen.left < face.left && seen.right > face.right && seen.bottom > head.bottom
          if (showsBody)
            expect(seen.top).toBeLessThanOrEqual(head.top + 0.25 * (head.bottom - head.top))
        }
      }
    }),
    SEEDED
  )
})

test.each([
  [
    'a person',
    [
      suggest('subject', { left: 0.3, right: 0.6, top: 0.2, bottom: 1 }),
      suggest('face', square(0.45, 0.27, 0.07))
    ]
  ],
  ['a photo that has not been read', []]
])('six shots of %s all differ', (_, suggestions) => {
  const sizes = {
    photo: TWELVE_MEGAPIXELS,
    output: outputSize('1080p', 'original', TWELVE_MEGAPIXELS)
  }
  const framings = frameShots(SIX, suggestions, sizes).map((shot) => shot.framing!)
  const pairs = framings.flatMap((a, at) =>
    framings.slice(at + 1).map((b) => framingLikeness(a, b, sizes))
  )
  expect(Math.max(...pairs)).toBeLessThan(0.7)
})

test('1.5× is allowed however small the photo, and more only where it has the pixels', () => {
  const output = { width: 1440, height: 1080 }
  expect(sharpestZoom({ photo: { width: 320, height: 240 }, output })).toBe(1.5)
  expect(sharpestZoom({ photo: TWELVE_MEGAPIXELS, output })).toBe(2.77)
})

test('a given framing is left alone, and shots with no aim get film grammar', () => {
  const framing = { x: 0.1, y: 0.9, zoom: 7 }
  const bare = SIX.slice(0, 3).map((shot, at) => ({
    ...shot,
    aim: undefined,
    framing: at === 2 ? framing : undefined
  }))
  const plan = frameShots(bare, [], {
    photo: TWELVE_MEGAPIXELS,
    output: { width: 640, height: 480 }
  })
  expect(plan.map((shot) => shot.framing!.zoom)).toEqual([1, 1.9, 7])
  expect(plan[2]).toEqual(bare[2])
})
