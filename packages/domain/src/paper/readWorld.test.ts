import { expect, it } from 'vitest'
import { readWorld } from './readWorld'
import { understandPaperScene } from './understandPaperScene'

it.each([
  ['a cat on a beach at sunset', 'beach', 'sunset', ['Cat'], []],
  ['Three puppies in the woods, slow push in', 'forest', 'day', ['Dog', 'Dog', 'Dog'], []],
  [
    'a red car drifting in Tokyo at night',
    'meadow',
    'night',
    ['Car'],
    ['red', 'drifting', 'tokyo']
  ],
  ['a whale, no boats', 'sea', 'day', ['Whale'], []],
  ['a hot dog in the city', 'city', 'day', ['Hot dog'], []],
  ['a bus in a desert near a lake', 'desert', 'day', ['Bus'], ['lake']]
])('reads "%s"', (prompt, setting, time, labels, undrawn) => {
  const world = readWorld(prompt)
  expect(world).toMatchObject({ setting, time, undrawn })
  expect(world.cast.map(({ label }) => label)).toEqual(labels)
})

it('names the figures that do not fit', () => {
  expect(readWorld('cat dog pig cow goat duck horse').undrawn).toEqual(['horse'])
})

it.each(['quarterly earnings explained', '海辺の猫'])(
  'refuses "%s" and lists what it draws',
  (prompt) => {
    expect(understandPaperScene({ prompt, inputs: [] }).refusal).toContain('beach')
  }
)
