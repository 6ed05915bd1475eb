import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient, type Query } from '@tanstack/react-query'
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistedClient
} from '@tanstack/react-query-persist-client'
import { AppState } from 'react-native'
import { isRefusal } from '@/lib/errors'
import type { FeedState } from '@/lib/feedState'

/** Raise it when a cached shape changes: the cache is then dropped and fetched again. */
const CACHE_VERSION = '1'

/** Android reads no stored value over 2 MB, so only the newest jobs are kept for offline use. */
const OFFLINE_JOBS = 300

const KEPT_OFFLINE: unknown[] = ['feed', 'models', 'wallet']

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 2 && !isRefusal(error) },
    // A tap made offline fails at once, instead of waiting unseen and running later.
    mutations: { networkMode: 'always' }
  }
})

/** With no cursor the next launch fetches everything, which also renews the signed links. */
function trimFeed({ jobs, wallet }: FeedState): FeedState {
  return { jobs: jobs.slice(0, OFFLINE_JOBS), wallet }
}

function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => {
    const { data } = query.state
    const kept = query.queryKey[0] === 'feed' ? trimFeed(data as FeedState) : data
    const state = { ...query.state, data: kept, status: 'success', error: null }
    return { ...query, state: { ...state, fetchFailureReason: null } }
  })
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

function isKeptOffline({ queryKey, state }: Query): boolean {
  return KEPT_OFFLINE.includes(queryKey[0]) && state.data !== undefined
}

const STORAGE = { storage: AsyncStorage, key: 'queries', serialize }
const saving = {
  queryClient,
  buster: CACHE_VERSION,
  dehydrateOptions: { shouldDehydrateQuery: isKeptOffline }
}

const [, restoring] = persistQueryClient({
  ...saving,
  persister: createAsyncStoragePersister(STORAGE),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } }
})

/** An unreadable cache is discarded, and the app starts as it does on its first launch. */
export const cacheRestored: Promise<void> = restoring.catch(() => undefined)

// Writes are a second apart, and an app that is left may be closed before the next one.
AppState.addEventListener('change', (status) => {
  if (status === 'active') return
  const persister = createAsyncStoragePersister(STORAGE)
  void cacheRestored.then(() => persistQueryClientSave({ ...saving, persister }))
})
