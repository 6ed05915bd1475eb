import { useQuery } from '@tanstack/react-query'
import { feedQuery } from '@/services/feed'

export const POLL_MS = { watching: 3000, elsewhere: 15_000 }

/** Each poll restarts every caller's timer, so the shortest interval in use sets the pace. */
export function useFeedPolling(intervalMs: number, enabled = true): void {
  useQuery({ ...feedQuery, enabled, refetchInterval: intervalMs, notifyOnChangeProps: [] })
}
