import type { Shot } from '../api/job'
import { findMoves } from '../prompts/direction'
import type { Move } from '../vocabulary'
import type { ShotSize } from './grammar'
import { joinWords, readStory } from './readStory'
import { tidy } from './splitPrompt'

const MOVE_SENTENCES: Record<Move, string> = {
  still: 'The camera stays still.',
  pushIn: 'The camera pushes in.',
  pullOut: 'The camera pulls out.',
  panLeft: 'The camera pans left.',
  panRight: 'The camera pans right.',
  tiltUp: 'The camera tilts up.',
  tiltDown: 'The camera tilts down.',
  orbitLeft: 'The camera orbits left around the subject.',
  orbitRight: 'The camera orbits right around the subject.',
  dollyZoom: 'The camera does a dolly zoom.'
}

const SIZE_SENTENCES: Record<ShotSize, string> = {
  wide: 'Wide shot.',
  medium: 'Medium shot.',
  close: 'Close-up.',
  detail: 'Close-up of a detail.'
}

/** The shot's move is the one that the user last chose, so words for another must not argue. */
function agreeingWith(move: Move, words: string): string {
  const others = findMoves(words).filter(({ name, negated }) => name !== move && !negated)
  const cut = others.reduceRight(
    (rest, { start, end }) => rest.slice(0, start).replace(/[ ,]+$/, '') + rest.slice(end),
    words
  )
  return tidy(cut)
}

/** All that a model needs to make one shot, since it never sees the others. */
export function shotPrompt(orderPrompt: string, plan: readonly Shot[], index: number): string {
  const { prompt, move, aim, framing } = plan[index]!
  const { beats, style } = readStory(orderPrompt)
  const unsaid = (words: string): string => (prompt.includes(words) ? '' : words)
  const subject = agreeingWith(move, unsaid(beats[0]!.words))
  return joinWords(
    agreeingWith(move, prompt.trim()),
    subject && prompt.trim() ? `The same subject as in: ${subject}` : subject,
    agreeingWith(move, unsaid(style)),
    // A framing crops the start frame, which says the size better than words do.
    aim && !framing ? SIZE_SENTENCES[aim.size] : '',
    MOVE_SENTENCES[move]
  )
}
