import { describe, expect, it } from 'vitest'
import type { Order } from '../order'
import { readEdit, understandRetouch } from './edits'
import { enhancePrompt } from './enhance'

function understanding(prompt: string, references = 0) {
  const inputs = [
    { role: 'baseImage' },
    ...Array.from({ length: references }, () => ({ role: 'reference' }))
  ]
  return understandRetouch({ mode: 'editImage', prompt, inputs } as unknown as Order)
}

describe('understandRetouch', () => {
  it.each<[string, string[]]>([
    ['Blur the background', ['Blur: background']],
    ['portrait mode', ['Blur: background']],
    ['blur it', ['Blur']],
    ['blur the background and make it warmer', ['Blur: background', 'Warm']],
    ['blur the background, warm light', ['Blur: background', 'Warm']],
    ['make the background darker and cooler', ['Darker: background', 'Cool: background']],
    ['darker and cooler background', ['Darker: background', 'Cool: background']],
    ['brighter and blur the background', ['Brighter', 'Blur: background']],
    ['Make the background black and white', ['Black and white: background']],
    ['everything except the dog in b&w', ['Black and white: background']],
    ['brighten her face but darken everything else', ['Brighter: subject', 'Darker: background']],
    ['make the dog brighter than the background', ['Brighter: subject']],
    ['give me a vintage look', ['Vintage']],
    ["it's too dark", ['Brighter']],
    ['less warm, more contrast', ['Blue tint', 'More contrast']],
    ['bright and airy', ['Bright']],
    ['reduce the saturation and darken the corners', ['Less colour', 'Vignette']],
    ['vivid, no blur', ['Vivid']],
    ['sharpen, sharper, SHARPER', ['Sharpen']]
  ])('reads "%s"', (prompt, understood) => {
    expect(understanding(prompt)).toEqual({ understood, notes: [] })
    expect(understanding(enhancePrompt(prompt, 'editImage'))).toEqual({ understood, notes: [] })
  })

  it.each([
    'add a hat',
    'remove the background',
    'make it snow',
    'put her in a dark forest',
    'give him a bright red hat',
    '猫を追加',
    'no blur'
  ])('refuses "%s" and lists what it can do, with references or without', (prompt) => {
    expect(understanding(prompt).refusal).toMatch(/brighter.*noir.*references/)
    expect(understanding(prompt, 2).refusal).toBeDefined()
  })

  it('says what it leaves out and what it cannot pick out', () => {
    expect(understanding('add a hat and make the sky darker')).toEqual({
      understood: ['Darker'],
      notes: [expect.stringContaining('“add a hat”'), expect.stringContaining('“the sky”')]
    })
  })

  it('uses references whenever there are some, and asks for one that is missing', () => {
    expect(understanding('warmer', 2).understood).toEqual(['Reference colours', 'Warm'])
    expect(
      understanding('use the colors of the reference on the background', 1).understood
    ).toEqual(['Reference colours: background'])
    expect(understanding('match the reference').refusal).toMatch(/^Add a reference/)
  })

  it('reads how much', () => {
    const { edits } = readEdit('a little warmer, much darker, vivid')
    expect(edits.map(({ amount }) => amount)).toEqual([0.55, 1.5, 1])
  })
})
