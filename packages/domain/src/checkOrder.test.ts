import { expect, it } from 'vitest'
import { BUILT_IN_MODELS } from './builtInModels'
import { checkOrder } from './checkOrder'
import { MODES } from './vocabulary'

const model = {
  ...BUILT_IN_MODELS[0],
  kind: 'generative',
  modes: [...MODES],
  maxResolution: '1080p'
}
const base = { mode: 'photoToVideo', prompt: 'a walk', resolution: '720p', seconds: 5 }
const check = (changes) =>
  checkOrder({ ...base, inputs: [{ role: 'image', bytes: 9 }], ...changes }, model)?.message
const shot = (seconds, framing?) => ({ prompt: '', seconds, move: 'still', join: 'cut', framing })
const references = (count) => Array(count).fill({ role: 'reference', tag: 'style' })
const motion = (durationSec) => [{ role: 'character' }, { role: 'motionVideo', durationSec }]

it.each([
  {},
  { mode: 'fusion', inputs: references(30) },
  { mode: 'motionControl', seconds: undefined, inputs: motion(2) },
  { shotPlan: [shot(1.5), shot(3.5)] }
])('accepts %#', (changes) => {
  expect(check(changes)).toBeUndefined()
})

it.each([
  ['Add the photo', { inputs: [] }],
  ['Add the last frame', { mode: 'transition', inputs: [{ role: 'firstFrame' }] }],
  ['Up to 30 references', { mode: 'fusion', inputs: references(31) }],
  ['at least 2 s', { mode: 'motionControl', inputs: motion(1.5) }],
  ['the limit is 60 s', { mode: 'motionControl', inputs: motion(61) }],
  ['the limit is 30 MB', { inputs: [{ role: 'image', bytes: 300e6 }] }],
  ['Write a prompt', { prompt: '  ' }],
  ['goes up to 1080p', { resolution: '4K' }],
  ['from 1 to 30', { seconds: 31 }],
  ['from 4 to 12', { mode: 'extend', seconds: 3, inputs: [{ role: 'sourceVideo' }] }],
  ['makes no sound', { withAudio: true }],
  ['Shot 2 is missing', { shotPlan: [shot(5)] }],
  ['Shot 7 is too many', { seconds: 7, shotPlan: Array(7).fill(shot(1)) }],
  ['Shot 2 ends at 4 s', { shotPlan: [shot(2), shot(2)] }],
  ['Shot 2 is framed off', { shotPlan: [shot(2), shot(3, { x: 1.2, y: 0.5, zoom: 2 })] }],
  ['6 shots need at least 6 s', { multiShot: true, shots: 6 }]
])('says "%s"', (message, changes) => {
  expect(check(changes)).toContain(message)
})

it('refuses to continue a shot on a model that cannot start from a frame', () => {
  const shotPlan = [shot(2), { ...shot(3), join: 'continue' }]
  const order = { ...base, mode: 'textToVideo', inputs: [], shotPlan }
  const unchained = { ...model, limits: { textToVideo: { unchained: true } } }
  expect(checkOrder(order, model)).toBeNull()
  expect(checkOrder(order, unchained).message).toContain('Shot 2 needs another join')
})
