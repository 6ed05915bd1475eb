import { replaceEqualDeep } from '@tanstack/react-query'
import { useRef, useSyncExternalStore } from 'react'
import type { Store } from '@/lib/createStore'

/** Renders again only when the selected value changes, comparing plain objects by content. */
export function useStore<State, Selected = State>(
  store: Pick<Store<State>, 'get' | 'subscribe'>,
  select: (state: State) => Selected = (state) => state as unknown as Selected
): Selected {
  const last = useRef<Selected>(undefined)
  return useSyncExternalStore(store.subscribe, () => {
    last.current = replaceEqualDeep(last.current, select(store.get()))
    return last.current as Selected
  })
}
