import { describe, expect, it } from 'vitest'
import { planRequirement, priceOrder } from './pricing'
import { outputSize } from './sizes'

const tariff = { costPerSecond: 2, imageCost: 4, audioSurcharge: true }
const order = (changes) => ({ mode: 'photoToVideo', resolution: '1080p', inputs: [], ...changes })
const source = (durationSec) => [{ role: 'sourceVideo', durationSec }]

describe('priceOrder', () => {
  it.each([
    [{ seconds: 5 }, 20],
    [{ seconds: 5, resolution: '480p' }, 10],
    [{ seconds: 5, resolution: '720p' }, 15],
    [{ seconds: 5, resolution: '4K' }, 40],
    [{ seconds: 5, withAudio: true }, 24],
    [{ seconds: 1, resolution: '720p', withAudio: true }, 4],
    [{ mode: 'extend', seconds: 8, inputs: source(50) }, 32],
    [{ mode: 'videoEdit', inputs: source(2.55) }, 12],
    [{ mode: 'videoEdit', inputs: source(5.02) }, 20],
    [{ mode: 'upscale', fps: 60, inputs: source(5) }, 30],
    [{ mode: 'upscale', fps: 24, inputs: source(3) }, 8],
    [{ mode: 'audio', inputs: source(60) }, 5],
    [{ mode: 'editImage', resolution: '4K' }, 4]
  ])('%j costs %i', (changes, cost) => {
    expect(priceOrder(order(changes), tariff)).toBe(cost)
  })

  it('adds nothing for sound on a model that does not charge for it', () => {
    const free = { ...tariff, audioSurcharge: false }
    expect(priceOrder(order({ seconds: 5, withAudio: true }), free)).toBe(20)
  })
})

it.each([
  [{ seconds: 10 }, false],
  [{ seconds: 11 }, true],
  [{ seconds: 1, resolution: '4K' }, true],
  [{ mode: 'videoEdit', inputs: source(10.4) }, true],
  [{ mode: 'extend', seconds: 4, inputs: source(40) }, false],
  [{ mode: 'audio', resolution: '4K', inputs: source(40) }, false]
])('%j needs a plan: %s', (changes, needed) => {
  expect(planRequirement(order(changes)) !== null).toBe(needed)
})

it.each([
  ['480p', '16:9', undefined, [854, 480]],
  ['1080p', 'original', undefined, [1080, 1920]],
  ['1080p', 'original', { width: 3024, height: 4032 }, [1080, 1440]],
  ['720p', 'original', { width: 1500, height: 703 }, [1280, 600]],
  ['4K', '1:1', { width: 10, height: 90 }, [2160, 2160]]
])('%s at %s of %j is %j', (resolution, aspect, photo, [width, height]) => {
  expect(outputSize(resolution, aspect, photo)).toEqual({ width, height })
})
