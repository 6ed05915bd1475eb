import { aimSchema, type Aim, type Shot } from '../api/job'
import type { Join, Move } from '../vocabulary'

export const SHOT_SIZES = aimSchema.shape.size.options
export type ShotSize = Aim['size']

export const SIZE_LABELS: Record<ShotSize, string> = {
  wide: 'Wide',
  medium: 'Medium',
  close: 'Close-up',
  detail: 'Detail'
}

export const JOIN_LABELS: Record<Join, string> = {
  cut: 'Cut',
  dissolve: 'Dissolve',
  fade: 'Fade',
  continue: 'Continue'
}

/** A shot's part in a film, before it has words or a length. */
export interface Setup {
  size: ShotSize
  move: Move
  join: Join
  /** Its share of the time, against the other shots'. */
  weight: number
}

export function setup(size: ShotSize, move: Move, join: Join = 'cut', weight = 1): Setup {
  return { size, move, join, weight }
}

const ESTABLISH = setup('wide', 'panRight', 'cut', 1.25)
const APPROACH = setup('medium', 'pushIn')
const FACE = setup('close', 'orbitLeft')
const DETAIL = setup('detail', 'panLeft')
const SECOND_DETAIL = setup('detail', 'tiltUp')
const REVEAL = setup('wide', 'pullOut', 'dissolve', 1.25)

const GRAMMAR: Setup[][] = [
  [ESTABLISH, { ...APPROACH, size: 'close' }],
  [ESTABLISH, { ...APPROACH, size: 'close' }, REVEAL],
  [ESTABLISH, APPROACH, DETAIL, REVEAL],
  [ESTABLISH, APPROACH, DETAIL, FACE, REVEAL],
  [ESTABLISH, APPROACH, DETAIL, FACE, SECOND_DETAIL, REVEAL]
]

/** Establish, move closer, detail, reveal: the classic cover of one idea in `count` shots. */
export function filmGrammar(count: number): Setup[] {
  return GRAMMAR.find((setups) => setups.length === count) ?? GRAMMAR.at(-1)!
}

/** An aim of this size that none of these shots has yet. */
export function freshAim(size: ShotSize, plan: readonly Pick<Shot, 'aim'>[]): Aim {
  let take = 0
  while (plan.some(({ aim }) => aim?.size === size && aim.take === take)) take++
  return { size, take }
}

/** Gives each shot that has no aim a different one, of the size asked for at its place. */
export function withAims(plan: readonly Shot[], sizes: readonly ShotSize[]): Shot[] {
  const aimed = [...plan]
  for (const [at, shot] of plan.entries()) {
    if (!shot.aim) aimed[at] = { ...shot, aim: freshAim(sizes[at] ?? 'detail', aimed) }
  }
  return aimed
}
