import { FIGURES, planShots, SETTINGS } from '@photovideo/domain'
import { expect, it } from 'vitest'
import { clipStudio, meanGap, pixelAt } from '../render/testing/clips'
import { loadIcons } from './icons'
import { LANDSCAPES } from './landscapes'
import { makePaperScene } from './makePaperScene'

const { shoot } = clipStudio()
const draw = (prompt, changes = {}) =>
  shoot(makePaperScene, { mode: 'textToVideo', prompt, ...changes })

it('has a drawing for every figure and prop', async () => {
  const icon = await loadIcons()
  const props = SETTINGS.flatMap((setting) => LANDSCAPES[setting].props)
  for (const name of [...Object.keys(FIGURES), ...props]) {
    expect(icon(name, { left: 0, top: 0, side: 1 })).toMatch(/<(path|circle|rect)/)
  }
})

it('shows the subject, the setting and the time of day, and moves', async () => {
  const { first, last } = await draw('a cat on a beach at sunset')
  const [red, , blue] = pixelAt(first, 0.35, 0.48)
  expect(red).toBeGreaterThan(blue + 80)
  expect(meanGap(first, last)).toBeGreaterThan(2)
  for (const other of [
    'an elephant on a beach at sunset',
    'a cat in a city at sunset',
    'a cat on a beach at night'
  ]) {
    expect(meanGap(first, (await draw(other)).first), other).toBeGreaterThan(2)
  }
})

it('keeps one world across shots, and frames each its own way', async () => {
  const prompt = 'A cat on a beach. Then a close-up of a crab.'
  const plan = planShots({ prompt, mode: 'textToVideo', seconds: 4 })
  const held = plan.map((shot) => ({
    ...shot,
    move: 'still',
    framing: { x: 0.5, y: 0.5, zoom: 1 }
  }))
  const gapBetweenShots = async (plan) =>
    meanGap(
      (await draw(prompt, { shot: { plan, index: 0 } })).first,
      (await draw(prompt, { shot: { plan, index: 1 } })).first
    )
  expect(await gapBetweenShots(held)).toBe(0)
  expect(await gapBetweenShots(plan)).toBeGreaterThan(10)
})
