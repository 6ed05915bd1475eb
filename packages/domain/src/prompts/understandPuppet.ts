import { effectivePrompt, type Order } from '../order'
import { readDirection } from './direction'
import type { Understanding } from './understand'
import { directionLabels } from './understandCamera'

export function understandPuppet(order: Order): Understanding {
  const direction = readDirection(effectivePrompt(order))
  return {
    understood: [
      'Follow the video',
      ...directionLabels({ ...direction, pace: direction.move ? direction.pace : 'normal' })
    ],
    notes: [
      'The moves come from your video; the prompt sets the camera, look and weather.',
      'It bends a flat cut-out, so the character will not turn round or change expression. Arms and legs move when your image shows all of them.'
    ]
  }
}
