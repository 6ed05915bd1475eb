import type { Job } from '@photovideo/domain'
import { useQuery } from '@tanstack/react-query'
import { EMPTY_FEED, type FeedState } from '@/lib/feedState'
import { passiveFeedQuery } from '@/services/feed'

const selectJobs = (feed: FeedState): Job[] => feed.jobs
const selectHasJobs = (feed: FeedState): boolean => feed.jobs.length > 0
const selectLoaded = (): true => true

/** Newest first. A job that has not changed keeps its identity. */
export function useJobs(): Job[] {
  return useQuery({ ...passiveFeedQuery, select: selectJobs }).data ?? EMPTY_FEED.jobs
}

export function useHasJobs(): boolean {
  return useQuery({ ...passiveFeedQuery, select: selectHasJobs }).data ?? false
}

/** Ready once there is anything to show, even from the cache. Offline, it stays loading. */
export function useFeedStatus(): 'loading' | 'failed' | 'ready' {
  const { data, errorUpdateCount } = useQuery({ ...passiveFeedQuery, select: selectLoaded })
  if (data) return 'ready'
  return errorUpdateCount > 0 ? 'failed' : 'loading'
}
