import AsyncStorage from '@react-native-async-storage/async-storage'
import { AppState } from 'react-native'
import { z } from 'zod'
import { createStore, type Store } from '@/lib/createStore'

const SAVE_DELAY_MS = 200

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() })

interface Options<State> {
  key: string
  version: number
  schema: z.ZodType<State>
  initial: State
  /** `migrations[n]` turns what version n stored into version n + 1. */
  migrations?: Record<number, (stored: unknown) => unknown>
}

export interface PersistedStore<State> extends Store<State> {
  /** Settles once what was stored has been read. */
  loaded: Promise<void>
  /** Writes now, for a change that must outlive a crash. */
  flush(): Promise<void>
}

function decode<State>(text: string, { version, schema, migrations }: Options<State>): State {
  const envelope = envelopeSchema.parse(JSON.parse(text))
  let { state } = envelope
  for (let from = envelope.version; from < version; from++) {
    state = migrations?.[from]?.(state) ?? state
  }
  return schema.parse(state)
}

/** A store that is saved shortly after each change, and at once when the app leaves the screen. */
export function createPersistedStore<State>(options: Options<State>): PersistedStore<State> {
  const { key, version, initial } = options
  const store = createStore(initial)
  let saved = initial
  let timer: ReturnType<typeof setTimeout> | undefined

  const loaded = AsyncStorage.getItem(key)
    .then((text) => {
      if (text === null || store.get() !== initial) return
      saved = decode(text, options)
      store.set(saved)
    })
    .catch(() => console.warn(`What was stored as "${key}" is unreadable, so it starts afresh.`))

  async function flush(): Promise<void> {
    clearTimeout(timer)
    timer = undefined
    const state = store.get()
    if (state === saved) return
    await AsyncStorage.setItem(key, JSON.stringify({ version, state }))
    saved = state
  }

  function flushUnawaited(): void {
    flush().catch(() => console.warn(`"${key}" could not be saved; the next change tries again.`))
  }

  store.subscribe(() => {
    if (store.get() !== saved) timer ??= setTimeout(flushUnawaited, SAVE_DELAY_MS)
  })
  AppState.addEventListener('change', (status) => status !== 'active' && flushUnawaited())

  return { ...store, loaded, flush }
}
