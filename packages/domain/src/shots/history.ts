/** The states on either side of the present one, which its owner keeps. Nearest last. */
export interface History<State> {
  past: readonly State[]
  future: readonly State[]
  /** Changes in a row with the same key, such as keystrokes in one field, undo as one. */
  runKey?: string
}

const MOST_STEPS = 100

export const NO_HISTORY: History<never> = { past: [], future: [] }

/** Call with the state that is about to be replaced. */
export function remember<State>(
  history: History<State>,
  present: State,
  runKey?: string
): History<State> {
  if (runKey !== undefined && runKey === history.runKey) return history
  return { past: [...history.past, present].slice(-MOST_STEPS), future: [], runKey }
}

export function travel<State>(
  { past, future }: History<State>,
  present: State,
  direction: 'undo' | 'redo'
): { history: History<State>; present: State } {
  const [from, to] = direction === 'undo' ? [past, future] : [future, past]
  if (from.length === 0) return { history: { past, future }, present }
  const [left, grown] = [from.slice(0, -1), [...to, present]]
  return {
    history: direction === 'undo' ? { past: left, future: grown } : { past: grown, future: left },
    present: from.at(-1)!
  }
}
