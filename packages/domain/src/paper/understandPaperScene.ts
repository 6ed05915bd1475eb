import { effectivePrompt, isMultiShot, type Order } from '../order'
import type { Understanding } from '../prompts/understand'
import { understandCamera } from '../prompts/understandCamera'
import { readWorld, SETTINGS } from './readWorld'

const MOST_WORDS_LISTED = 12

const REFUSAL =
  'This model found nothing that it can draw in your prompt. It reads English, and draws a ' +
  `setting (${SETTINGS.join(', ')}), a time of day, and animals, people, vehicles, buildings and food.`

function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1)
}

export function understandPaperScene(order: Order, { parallax = true } = {}): Understanding {
  const plan = isMultiShot(order) ? order.shotPlan : undefined
  const { setting, time, cast, named, undrawn } = readWorld(effectivePrompt(order), plan)
  if (cast.length === 0 && !named.setting && !named.time) {
    return { understood: [], notes: [], refusal: REFUSAL }
  }
  const camera = understandCamera(order, { parallax })
  const figures = [...new Set(cast)].map((figure) => {
    const count = cast.filter((other) => other === figure).length
    return count > 1 ? `${figure.label} ×${count}` : figure.label
  })
  const more = undrawn.length - MOST_WORDS_LISTED
  const listed =
    undrawn.slice(0, MOST_WORDS_LISTED).join(', ') + (more > 0 ? ` and ${more} more` : '')
  return {
    understood: [
      ...figures,
      capitalised(setting),
      ...(named.time ? [capitalised(time)] : []),
      ...camera.understood
    ],
    notes: [
      'It draws an illustration, not a photo.',
      ...(listed ? [`Not drawn: ${listed}.`] : []),
      ...camera.notes
    ]
  }
}
