import type { Output } from '@photovideo/domain'
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { api } from '@/services/api'

/** Each answer carries new signed links, which would restart a player, so it is asked for rarely. */
export function useOutputs(jobId: string | undefined): UseQueryResult<Output[]> {
  return useQuery({
    queryKey: ['outputs', jobId],
    queryFn: jobId ? () => api.outputs.list(jobId) : skipToken,
    staleTime: 10 * 60_000,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false
  })
}
