import type { Shot } from '../api/job'
import { LIMITS } from '../limits'
import { shotsThatFit } from './checkShotPlan'
import { setup, type Setup } from './grammar'
import { fitBeats, shotsFromBeats, type PlanRequest } from './planShots'
import { readStory } from './readStory'

export const STORY_TEMPLATE_IDS = ['reveal', 'product', 'portrait', 'travel', 'drama'] as const
export type StoryTemplateId = (typeof STORY_TEMPLATE_IDS)[number]

export const STORY_TEMPLATES: Record<
  StoryTemplateId,
  { label: string; summary: string; setups: Setup[] }
> = {
  reveal: {
    label: 'Reveal',
    summary: 'Starts on a detail, then opens out to the whole scene.',
    setups: [
      setup('detail', 'panRight'),
      setup('close', 'tiltUp'),
      setup('wide', 'pullOut', 'continue', 1.6)
    ]
  },
  product: {
    label: 'Product',
    summary: 'Circles the subject, shows its details, ends on a hero shot.',
    setups: [
      setup('medium', 'orbitRight', 'cut', 1.3),
      setup('detail', 'panLeft'),
      setup('close', 'tiltUp'),
      setup('wide', 'pushIn', 'dissolve', 1.3)
    ]
  },
  portrait: {
    label: 'Portrait',
    summary: 'Drifts closer and closer, and rests on the face.',
    setups: [
      setup('wide', 'pushIn'),
      setup('medium', 'orbitLeft', 'dissolve'),
      setup('close', 'pushIn', 'dissolve', 1.3)
    ]
  },
  travel: {
    label: 'Travel',
    summary: 'Sweeps across the place, stops at its sights, then pulls away.',
    setups: [
      setup('wide', 'panRight', 'cut', 1.3),
      setup('detail', 'tiltUp'),
      setup('detail', 'panLeft'),
      setup('wide', 'pullOut', 'dissolve', 1.3)
    ]
  },
  drama: {
    label: 'Drama',
    summary: 'A quiet opening, a fade through black, then a dolly zoom.',
    setups: [
      setup('wide', 'tiltDown'),
      setup('close', 'pushIn', 'fade'),
      setup('medium', 'dollyZoom', 'cut', 1.3)
    ]
  }
}

/** The template's camera work with the user's words. A short video keeps its opening and ending. */
export function planFromTemplate(id: StoryTemplateId, request: PlanRequest): Shot[] {
  const all = STORY_TEMPLATES[id].setups
  const count = Math.max(LIMITS.minShots, Math.min(all.length, shotsThatFit(request.seconds)))
  const setups = [...all.slice(0, count - 1), all.at(-1)!]
  const story = readStory(request.prompt)
  const beats = fitBeats(story.beats, count).map(({ words }, at) => ({ ...setups[at]!, words }))
  return shotsFromBeats(beats, setups, story, request)
}
