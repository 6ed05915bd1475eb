import type { Move, Pace } from '../vocabulary'
import {
  ATMOSPHERE_PHRASES,
  LOOK_PHRASES,
  MOVE_PHRASES,
  PACE_PHRASES,
  type Phrases
} from './directionWords'
import type { Atmosphere, Look } from './looks'

/** What every built-in video model takes from a prompt. */
export interface Direction {
  move?: Move
  pace: Pace
  look?: Look
  atmosphere?: Atmosphere
}

export interface Mention<Name extends string> {
  name: Name
  start: number
  end: number
  /** As in "no rain". */
  negated: boolean
}

/** The move of a prompt that names none. */
export const DEFAULT_MOVE: Move = 'pushIn'

const NEGATION =
  /\b(?:no|not|never|without|don['’]?t|stop|remove|avoid)\s+(?:(?:any|the|too|so|very|add|use|more|make it|\w+ n?or)\s+)*$/i
const NEGATION_REACH = 40

/** Makes a reader of a vocabulary: it lists mentions in order, and the longest phrase wins. */
export function mentionFinder<Name extends string>(
  phrases: Phrases<Name>
): (text: string) => Mention<Name>[] {
  const patterns = (Object.keys(phrases) as Name[]).flatMap((name) =>
    phrases[name].map((phrase) => {
      const spaced = phrase.replaceAll(' ?', '[\\s-]?').replaceAll(' ', '[\\s-]{1,3}')
      return { name, pattern: new RegExp(`\\b(?:${spaced})\\b`, 'gi') }
    })
  )
  return (text) => {
    const matches = patterns
      .flatMap(({ name, pattern }) =>
        [...text.matchAll(pattern)].map(({ index, 0: words }) => ({
          name,
          start: index,
          end: index + words.length,
          negated: NEGATION.test(text.slice(Math.max(0, index - NEGATION_REACH), index))
        }))
      )
      .sort((a, b) => a.start - b.start || b.end - a.end)
    const mentions: Mention<Name>[] = []
    for (const match of matches) {
      if (match.start >= (mentions.at(-1)?.end ?? 0)) mentions.push(match)
    }
    return mentions
  }
}

export const findMoves = mentionFinder(MOVE_PHRASES)
export const findPaces = mentionFinder(PACE_PHRASES)
export const findLooks = mentionFinder(LOOK_PHRASES)
export const findAtmospheres = mentionFinder(ATMOSPHERE_PHRASES)

/** Each name that is asked for, once, in the order written. */
export function askedFor<Name extends string>(mentions: Mention<Name>[]): Name[] {
  return [...new Set(mentions.filter(({ negated }) => !negated).map(({ name }) => name))]
}

/** People add "cinematic" to anything, so any other look says more. */
export function askedLooks(text: string): Look[] {
  const looks = askedFor(findLooks(text))
  return looks.length > 1 ? looks.filter((look) => look !== 'cinematic') : looks
}

export function readDirection(prompt: string): Direction {
  return {
    move: askedFor(findMoves(prompt))[0],
    pace: askedFor(findPaces(prompt))[0] ?? 'normal',
    look: askedLooks(prompt)[0],
    atmosphere: askedFor(findAtmospheres(prompt))[0]
  }
}

/** The prompt with its moves, paces, looks and atmospheres blanked, for reading what is left. */
export function withoutDirection(prompt: string): string {
  return [findMoves, findPaces, findLooks, findAtmospheres]
    .flatMap((find): Mention<string>[] => find(prompt))
    .reduce(
      (text, { start, end }) => text.slice(0, start) + ' '.repeat(end - start) + text.slice(end),
      prompt
    )
}
