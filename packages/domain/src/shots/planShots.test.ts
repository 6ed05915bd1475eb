import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import type { Shot } from '../api/job'
import { shotSchema } from '../api/job'
import { enhancePrompt } from '../prompts/enhance'
import { PRESETS } from '../prompts/presets'
import { checkShotPlan } from './checkShotPlan'
import { planShots, promptedSeconds } from './planShots'
import { sharedWords } from './readStory'
import { planFromTemplate, STORY_TEMPLATE_IDS } from './templates'
import { PLANNED_PROMPTS } from './testing/plannedPrompts'

const SEEDED = { seed: 4, numRuns: 200 }

function written({ seconds, aim, move, join, prompt }: Shot, whole: string) {
  return `${seconds}s ${aim?.size} ${move} ${join} | ${prompt === whole ? '…' : prompt}`
}

describe('prompts as people type them', () => {
  test('the table holds at least 40', () => {
    expect(PLANNED_PROMPTS.length).toBeGreaterThanOrEqual(40)
  })

  test.each(PLANNED_PROMPTS)('%j in %d s', (prompt, seconds, expected) => {
    const plan = planShots({ prompt, seconds })
    expect(plan.map((shot) => written(shot, prompt))).toEqual(expected)
    expect(checkShotPlan(plan, seconds)).toBeNull()
  })
})

const nouns = fc.constantFrom(
  'otter',
  'kayak',
  'über',
  'собака',
  'قطة',
  '東京',
  'नदी',
  '🐶',
  'O’Neil'
)
const glue = fc.constantFrom(
  ...[' ', ', ', '. ', '! ', '; ', '\n', '。', ' then ', ', and then ', ' fade to ', ' -> '],
  ...[' Shot 2: ', '\n1. ', '\n2. ', '\n- ', ' for 3 seconds ', ' 0-2s ', ' zoom out ', ', noir, '],
  ...['. Style: ', ' close-up ', ' "', '. Fade to black. ']
)
const typed = fc.array(fc.tuple(nouns, glue), { minLength: 1, maxLength: 14 }).map((parts) => ({
  words: parts.map(([noun], at) => `${noun}${'x'.repeat(at)}z`),
  prompt: parts.map(([noun, after], at) => `${noun}${'x'.repeat(at)}z${after}`).join('')
}))
const lengths = fc.integer({ min: 2, max: 30 })

test('no word is lost or cut in two, whatever surrounds it', () => {
  fc.assert(
    fc.property(
      typed,
      lengths,
      fc.constantFrom(null, ...STORY_TEMPLATE_IDS),
      (text, seconds, id) => {
        const request = { prompt: text.prompt, seconds }
        const plan = id ? planFromTemplate(id, request) : planShots(request)
        const all = plan.map((shot) => shot.prompt).join('\n')
        expect(text.words.filter((word) => !all.includes(word))).toEqual([])
        expect(checkShotPlan(plan, seconds)).toBeNull()
      }
    ),
    { ...SEEDED, numRuns: 500 }
  )
})

test('any text gives a valid plan with the number of shots asked for', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    typed.map(({ prompt }) => prompt)
  )
  fc.assert(
    fc.property(anyText, lengths, fc.integer({ min: 2, max: 6 }), (prompt, seconds, shots) => {
      fc.pre(shots <= seconds)
      const plan = planShots({ prompt, seconds, shots })
      expect(plan).toHaveLength(shots)
      expect(checkShotPlan(plan, seconds)).toBeNull()
      expect(new Set(plan.map(({ aim }) => JSON.stringify(aim))).size).toBe(shots)
    }),
    SEEDED
  )
})

test('the longest prompt gives shots that the API accepts', () => {
  const prompt = `b\nc\n${'noir\n'.repeat(399)}`.slice(0, 2000)
  for (const shot of planShots({ prompt, seconds: 2 })) shotSchema.parse(shot)
})

test('more shots than scenes cover each scene again, in order', () => {
  const plan = planShots({ prompt: 'a pier, then a gull', seconds: 10, shots: 5 })
  expect(plan.map((shot) => shot.prompt)).toEqual([
    'a pier',
    'a pier',
    'a pier',
    'a gull',
    'a gull'
  ])
})

test('Enhance and the presets add no scenes of their own', () => {
  for (const prompt of [
    'cat on beach',
    'A cat on a beach.',
    'A pier. Then a gull.',
    'rain, then sun'
  ]) {
    const scenes = (words: string) =>
      new Set(planShots({ prompt: words, seconds: 8 }).map((shot) => shot.prompt)).size
    expect(scenes(enhancePrompt(prompt, 'photoToVideo')), prompt).toBe(scenes(prompt))
  }
  for (const { prompt } of PRESETS.photoToVideo) {
    expect(planShots({ prompt, seconds: 5 }).map((shot) => shot.prompt)).toEqual(
      Array(3).fill(prompt)
    )
  }
})

test.each([
  [{ seconds: 5, shots: 1 }, 'Shot 2 is missing'],
  [{ seconds: 10, shots: 7 }, 'Shot 7 is too many'],
  [{ seconds: 3, shots: 4 }, 'Shot 4 does not fit: 4 shots need at least 4 s'],
  [{ seconds: 1 }, 'Shot 2 does not fit'],
  [{ seconds: 4.2 }, 'half seconds']
])('refuses %j', (request, message) => {
  expect(() => planShots({ prompt: 'a dog', ...request })).toThrow(message)
})

test('adds up the lengths of a prompt that gives them all', () => {
  expect(promptedSeconds('0-2s a pier, 2-8s a gull')).toBe(8)
  expect(promptedSeconds('a pier for 2 seconds, then a gull')).toBeNull()
})

test('a mood carries on from the opening, but never spreads from one numbered shot', () => {
  expect(sharedWords('A dog in the rain. Then its paws.')).toContain('rain')
  expect(sharedWords('Shot 1: a street. Shot 2: a door, noir. Shot 3: a cat')).toBe('')
})

test('a template brings its camera work to the user’s words, however short the video', () => {
  const plan = planFromTemplate('reveal', { prompt: 'my dog', seconds: 2 })
  expect(plan.map((shot) => written(shot, 'my dog'))).toEqual([
    '1s detail panRight cut | …',
    '1s wide pullOut continue | …'
  ])
})
