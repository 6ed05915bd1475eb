import type { Shot } from '../api/job'
import { sharedWords } from '../shots/readStory'
import type { Move } from '../vocabulary'
import { findAtmospheres, findLooks, findPaces, readDirection, type Direction } from './direction'

/** A shot's own words come first, "no rain" included; then those that hold for the whole film. */
export function shotDirection(orderPrompt: string, shot: Shot): Direction & { move: Move } {
  const own = readDirection(shot.prompt)
  const shared = readDirection(sharedWords(orderPrompt))
  const source = (find: (text: string) => unknown[]): Direction =>
    find(shot.prompt).length > 0 ? own : shared
  return {
    move: shot.move,
    pace: source(findPaces).pace,
    look: source(findLooks).look,
    atmosphere: source(findAtmospheres).atmosphere
  }
}
