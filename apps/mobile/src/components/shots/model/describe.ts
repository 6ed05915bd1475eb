import {
  JOIN_LABELS,
  MOVE_LABELS,
  SIZE_LABELS,
  type Job,
  type Join,
  type Move,
  type Shot
} from '@photovideo/domain'
import type { IconName } from '@/components/ui/Icon'

export const MOVE_ICONS: Record<Move, IconName> = {
  still: 'circle-dot',
  pushIn: 'zoom-in',
  pullOut: 'zoom-out',
  panLeft: 'arrow-left',
  panRight: 'arrow-right',
  tiltUp: 'arrow-up',
  tiltDown: 'arrow-down',
  orbitLeft: 'rotate-ccw',
  orbitRight: 'rotate-cw',
  dollyZoom: 'aperture'
}

export const JOIN_ICONS: Record<Join, IconName> = {
  cut: 'scissors',
  dissolve: 'blend',
  fade: 'contrast',
  continue: 'link'
}

export const JOIN_HINTS: Record<Join, string> = {
  cut: 'Switches to this shot at once.',
  dissolve: 'The shot before melts into this one.',
  fade: 'Goes through black.',
  continue: 'Starts from the last frame of the shot before, with no jump.'
}

/** "Close-up · Push in · Dissolve". A plain cut goes without saying. */
export function describeShot({ aim, framing, move, join }: Shot, index: number): string {
  const entrance = index > 0 && join !== 'cut' && JOIN_LABELS[join]
  const size = aim ? SIZE_LABELS[aim.size] : framing && 'Your framing'
  return [size, MOVE_LABELS[move], entrance].filter(Boolean).join(' · ')
}

/** "shot 2", "shots 2, 3 and 4". */
export function nameShots(indexes: readonly number[]): string {
  const numbers = indexes.map((index) => index + 1)
  const last = numbers.pop()
  return numbers.length === 0 ? `shot ${last}` : `shots ${numbers.join(', ')} and ${last}`
}

type Progressing = Pick<Job, 'status' | 'shotProgress'>

/** The line over a job's small strip. */
export function describeProgress({ status, shotProgress }: Progressing): string {
  const count = shotProgress.length
  const finished = shotProgress.filter((progress) => progress >= 100).length
  if (status === 'running') {
    // A count, since shots are made side by side and may finish in any order.
    return finished === count ? `Joining ${count} shots` : `Shot ${finished + 1} of ${count}`
  }
  if ((status === 'failed' || status === 'refunded') && finished > 0) {
    return `${finished} of ${count} shots finished. Retry reuses ${finished > 1 ? 'them' : 'it'}.`
  }
  return `${count} shots`
}
