import { expect, it } from 'vitest'
import { understandRecolour } from './recolouring'

it.each([
  ['make the red blue', ['Turn red blue']],
  ['Turn the green jacket into purple, film noir', ['Noir', 'Turn green purple']],
  ['red to blue and blue to red', ['Turn red blue', 'Turn blue red']],
  ['make the reds darker', ['Darker: red']],
  ['black and white', ['Black and white']],
  ['warmer and a bit brighter', ['Warm', 'Brighter']],
  ['a blue tint', ['Blue tint']]
])('reads "%s"', (prompt, understood) => {
  expect(understandRecolour({ prompt })).toMatchObject({ understood })
})

it.each(['add a dragon', 'blur the background', 'make it snow'])('refuses "%s"', (prompt) => {
  expect(understandRecolour({ prompt }).refusal).toContain('make the red blue')
})

it('says what it leaves out', () => {
  const { notes } = understandRecolour({ prompt: 'make the sky darker, add rain' })
  expect(notes.join(' ')).toMatch(/whole scene changes.*weather/)
})
