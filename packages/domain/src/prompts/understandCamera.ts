import { effectivePrompt, isMultiShot, type Order } from '../order'
import { MOVE_LABELS, type Move, type Pace } from '../vocabulary'
import {
  DEFAULT_MOVE,
  askedFor,
  askedLooks,
  findAtmospheres,
  findMoves,
  mentionFinder,
  readDirection,
  type Direction
} from './direction'
import { ACTION_PHRASES } from './directionWords'
import { ATMOSPHERES, LOOKS } from './looks'
import { shotDirection } from './shotDirection'
import type { Understanding } from './understand'

const PACE_LABELS: Record<Pace, string | undefined> = {
  slow: 'Slow',
  normal: undefined,
  fast: 'Fast'
}

const FLAT_SUBSTITUTES: Partial<Record<Move, string>> = {
  orbitLeft: 'With no depth, an orbit becomes a slide.',
  orbitRight: 'With no depth, an orbit becomes a slide.',
  dollyZoom: 'With no depth, a dolly zoom becomes a plain zoom out.'
}

const findActions = mentionFinder(ACTION_PHRASES)

export function directionLabels({ move, pace, look, atmosphere }: Direction): string[] {
  return [
    move && MOVE_LABELS[move],
    PACE_LABELS[pace],
    look && LOOKS[look].label,
    atmosphere && ATMOSPHERES[atmosphere].label
  ].filter((label) => label !== undefined)
}

function leftOutNotes(prompt: string): string[] {
  const kinds = {
    move: askedFor(findMoves(prompt)).map((move) => MOVE_LABELS[move]),
    look: askedLooks(prompt).map((look) => LOOKS[look].label),
    'kind of weather': askedFor(findAtmospheres(prompt)).map((name) => ATMOSPHERES[name].label)
  }
  return Object.entries(kinds)
    .filter(([, labels]) => labels.length > 1)
    .map(
      ([kind, labels]) => `A shot has one ${kind}, so it leaves out ${labels.slice(1).join(', ')}.`
    )
}

function subjectNote(prompt: string): string {
  const action = findActions(prompt).find(({ negated }) => !negated)
  const cannot = action ? `, so “${prompt.slice(action.start, action.end)}” will not happen` : ''
  return `It moves the camera, not the subject${cannot}.`
}

/** The moves, pace, look and weather of any model that moves a camera over a still scene. */
export function understandCamera(order: Order, { parallax = true } = {}): Understanding {
  const prompt = effectivePrompt(order)
  const asked = readDirection(prompt)
  const plan = isMultiShot(order) ? order.shotPlan : undefined
  const directions = plan?.map((shot) => shotDirection(prompt, shot)) ?? [
    { ...asked, move: asked.move ?? DEFAULT_MOVE }
  ]
  const notes = [
    subjectNote(prompt),
    ...(plan || asked.move ? [] : ['Your prompt names no camera move, so it pushes in.']),
    ...(plan ? [] : leftOutNotes(prompt)),
    ...(parallax ? [] : directions.flatMap(({ move }) => FLAT_SUBSTITUTES[move] ?? []))
  ]
  return {
    understood: [...new Set(directions.flatMap(directionLabels))],
    notes: [...new Set(notes)]
  }
}

export function understandPassage(order: Order, { parallax = true } = {}): Understanding {
  const { understood, notes } = understandCamera(order, { parallax })
  const { look, atmosphere } = readDirection(effectivePrompt(order))
  const middle = 'The look and weather show in the middle, so that both ends match your frames.'
  return { understood, notes: look || atmosphere ? [...notes, middle] : notes }
}

export function understandCarryOn(order: Order): Understanding {
  const prompt = effectivePrompt(order)
  const direction = readDirection(prompt)
  return {
    understood: ['Carry on', ...directionLabels(direction)],
    notes: [
      subjectNote(prompt),
      ...(direction.move
        ? ["It starts in your video's direction, then eases into your move."]
        : []),
      ...(direction.look || direction.atmosphere ? ['The look and weather fade in.'] : []),
      ...leftOutNotes(prompt)
    ]
  }
}
