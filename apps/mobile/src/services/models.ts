import { queryOptions } from '@tanstack/react-query'
import { api } from './api'

const RECHECK_MS = 30_000

export const modelsQuery = queryOptions({
  queryKey: ['models'],
  queryFn: () => api.models.list(),
  gcTime: Infinity,
  staleTime: RECHECK_MS,
  // A disabled model comes back by itself, such as once its weights have downloaded.
  refetchInterval: ({ state }) => (state.data?.every((model) => model.enabled) ? false : RECHECK_MS)
})
