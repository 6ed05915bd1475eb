import { expect, test } from 'vitest'
import { editPlan } from './editPlan'
import { planShots } from './planShots'
import { shotPrompt } from './shotPrompt'

test('a later shot is told the subject, the style and its move', () => {
  const prompt = 'A red fox in a forest. Then close-up of its eyes. Style: watercolour'
  expect(shotPrompt(prompt, planShots({ prompt, seconds: 4 }), 1)).toBe(
    'close-up of its eyes. Style: watercolour. The same subject as in: A red fox in a forest. Close-up. The camera pushes in.'
  )
})

test('camera words that the shot’s move contradicts are left out', () => {
  const prompt = 'a dog on a beach, pan left'
  const plan = editPlan(planShots({ prompt, seconds: 4 }), {
    type: 'move',
    index: 0,
    move: 'still'
  })
  expect(shotPrompt(prompt, plan, 0)).toBe('a dog on a beach. Wide shot. The camera stays still.')
})

test('a shot with no words of its own takes the order’s', () => {
  const framing = { x: 0.5, y: 0.5, zoom: 2 }
  const shot = { prompt: '', seconds: 2, move: 'tiltUp' as const, join: 'cut' as const, framing }
  expect(shotPrompt('a tower at dusk', [shot, shot], 1)).toBe(
    'a tower at dusk. The camera tilts up.'
  )
})
