import type { Framing, Shot } from '../api/job'
import { LIMITS } from '../limits'
import { readDirection } from '../prompts/direction'
import type { Join, Move } from '../vocabulary'
import { checkShotCount, sumSeconds } from './checkShotPlan'
import { filmGrammar, freshAim, type ShotSize } from './grammar'
import { nearestBoundary, shareSeconds, shotEdges, snapSeconds, withLengths } from './lengths'

const { minShots, maxShots, minShotSeconds } = LIMITS

/** A change to one shot that leaves its length and its place alone, as a retake does. */
export type ShotChange =
  | { type: 'prompt'; prompt: string }
  | { type: 'move'; move: Move }
  | { type: 'join'; join: Join }
  | { type: 'frame'; framing: Framing }
  | { type: 'aim'; size: ShotSize }

/** Every command keeps the total, and so the price. `index` is the shot that it acts on. */
export type PlanCommand = { index: number } & (
  | ShotChange
  | { type: 'startAt'; seconds: number }
  | { type: 'length'; seconds: number }
  | { type: 'reorder'; to: number }
  | { type: 'add' }
  | { type: 'duplicate' }
  | { type: 'delete' }
)

export function whyNoMoreShots(plan: readonly Shot[]): string | null {
  if (plan.length >= maxShots) return `A video has up to ${maxShots} shots.`
  return checkShotCount(plan.length + 1, sumSeconds(plan))
}

export function whyNoFewerShots(plan: readonly Shot[]): string | null {
  return plan.length > minShots ? null : `Multi-shot needs at least ${minShots} shots.`
}

export function longestShotSeconds(plan: readonly Shot[]): number {
  return sumSeconds(plan) - (plan.length - 1) * minShotSeconds
}

function changeShot(plan: readonly Shot[], index: number, change: ShotChange): Shot {
  const shot = plan[index]!
  switch (change.type) {
    case 'prompt': {
      // Newly typed camera words steer the camera; ones that were there leave a chosen move alone.
      const written = readDirection(change.prompt).move
      const move = written && written !== readDirection(shot.prompt).move ? written : shot.move
      return { ...shot, prompt: change.prompt, move }
    }
    case 'move':
      return { ...shot, move: change.move }
    case 'join':
      return { ...shot, join: change.join }
    case 'frame':
      return { ...shot, framing: change.framing, aim: undefined }
    case 'aim': {
      const others = plan.filter((other) => other !== shot)
      return { ...shot, framing: undefined, aim: freshAim(change.size, others) }
    }
  }
}

/** The time comes from, or goes to, the following shots, nearest first, and then those before. */
function setLength(plan: readonly Shot[], index: number, seconds: number): Shot[] {
  const lengths = plan.map((shot) => shot.seconds)
  const wanted = Math.min(Math.max(snapSeconds(seconds), minShotSeconds), longestShotSeconds(plan))
  const places = [...lengths.keys()]
  for (const at of [...places.slice(index + 1), ...places.slice(0, index).reverse()]) {
    const taken = Math.min(wanted - lengths[index]!, lengths[at]! - minShotSeconds)
    lengths[at]! -= taken
    lengths[index]! += taken
  }
  return withLengths(plan, lengths)
}

function startAt(plan: readonly Shot[], index: number, seconds: number): Shot[] {
  const edges = shotEdges(plan)
  if (index > 0) edges[index] = nearestBoundary(edges, index, seconds)
  const lengths = plan.map((_, at) => edges[at + 1]! - edges[at]!)
  return withLengths(plan, lengths)
}

function replaceShots(plan: readonly Shot[], index: number, ...shots: Shot[]): Shot[] {
  const next = [...plan.slice(0, index), ...shots, ...plan.slice(index + 1)]
  const weights = next.map((shot) => shot.seconds)
  return withLengths(next, shareSeconds(weights, sumSeconds(plan)))
}

/** The same words, from a size and with a move that the plan lacks if there is one. */
function newShot(plan: readonly Shot[], { prompt, seconds }: Shot): Shot {
  const setups = filmGrammar(maxShots)
  const { size } =
    setups.find(({ size }) => plan.every(({ aim }) => aim?.size !== size)) ?? setups[2]!
  const { move } = setups.find(({ move }) => plan.every((shot) => shot.move !== move)) ?? setups[0]!
  return { prompt, seconds, move, join: 'cut', aim: freshAim(size, plan) }
}

/** A valid plan from a valid plan. A command that cannot apply changes nothing. */
export function editPlan(plan: readonly Shot[], command: PlanCommand): readonly Shot[] {
  const { index } = command
  const shot = plan[index]
  if (!shot) return plan
  switch (command.type) {
    case 'startAt':
      return startAt(plan, index, command.seconds)
    case 'length':
      return setLength(plan, index, command.seconds)
    case 'reorder': {
      if (!plan[command.to]) return plan
      const others = plan.filter((_, at) => at !== index)
      return [...others.slice(0, command.to), shot, ...others.slice(command.to)]
    }
    case 'add':
      return whyNoMoreShots(plan) ? plan : replaceShots(plan, index, shot, newShot(plan, shot))
    case 'duplicate':
      return whyNoMoreShots(plan) ? plan : replaceShots(plan, index, shot, { ...shot })
    case 'delete':
      return whyNoFewerShots(plan) ? plan : replaceShots(plan, index)
    default:
      return plan.map((other, at) => (at === index ? changeShot(plan, index, command) : other))
  }
}
