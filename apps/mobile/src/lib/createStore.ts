export interface Store<State> {
  get(): State
  set(update: State | ((current: State) => State)): void
  subscribe(listener: () => void): () => void
}

/** State that lives outside React; components read it with `useStore`. */
export function createStore<State>(initial: State): Store<State> {
  let state = initial
  const listeners = new Set<() => void>()
  return {
    get: () => state,
    set(update) {
      const next =
        typeof update === 'function' ? (update as (current: State) => State)(state) : update
      if (Object.is(next, state)) return
      state = next
      listeners.forEach((listener) => listener())
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
