import { ApiError } from '@photovideo/client'
import { isUnfinished, type Feed, type Job } from '@photovideo/domain'
import { queryOptions } from '@tanstack/react-query'
import { EMPTY_FEED, applyPages, mergeJobs, type FeedState } from '@/lib/feedState'
import { api, replaceInstall } from './api'
import { cacheRestored, queryClient } from './queryClient'

const FEED_KEY = ['feed']

const finishListeners = new Set<(job: Job) => void>()

export function readFeed(): FeedState {
  return queryClient.getQueryData<FeedState>(FEED_KEY) ?? EMPTY_FEED
}

async function fetchPages(since: string | undefined): Promise<Feed[]> {
  const page = await api.jobs.feed(since)
  return page.hasMore ? [page, ...(await fetchPages(page.cursor))] : [page]
}

function announceFinished(before: Job[], after: Job[]): void {
  if (before === after) return
  const awaited = new Set(before.filter((job) => isUnfinished(job.status)).map((job) => job.id))
  for (const job of after) {
    if (awaited.has(job.id) && !isUnfinished(job.status)) {
      finishListeners.forEach((listener) => listener(job))
    }
  }
}

async function poll({ signal }: { signal: AbortSignal }): Promise<FeedState> {
  let since = readFeed().cursor
  const pages = await fetchPages(since).catch(async (error: unknown) => {
    // By its code, since a proxy's 401 is no reason to give up the install and its wallet.
    if (!(error instanceof ApiError) || error.code !== 'unauthorized') throw error
    await replaceInstall()
    since = undefined
    return fetchPages(since)
  })
  const before = readFeed()
  // A cancelled poll's answer is discarded, so what it saw is left for the next one to announce.
  if (signal.aborted) return before
  const after = applyPages(before, pages, since === undefined)
  announceFinished(before.jobs, after.jobs)
  return after
}

export const feedQuery = queryOptions({
  queryKey: FEED_KEY,
  queryFn: poll,
  gcTime: Infinity,
  // The next poll is the retry, and `applyPages` shares structure by id rather than by position.
  retry: false,
  structuralSharing: false
})

/** For components that read the feed and leave its polling to `useFeedPolling`. */
export const passiveFeedQuery = { ...feedQuery, enabled: false }

function changeJobs(change: (jobs: Job[]) => Job[]): void {
  const feed = readFeed()
  queryClient.setQueryData(FEED_KEY, { ...feed, jobs: change(feed.jobs) })
}

/** Polls now, dropping a poll under way, which may predate the change that prompted this. */
export async function refreshFeed(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: FEED_KEY })
  await queryClient.prefetchQuery({ ...feedQuery, networkMode: 'always' })
}

/** One poll with no screen mounted, as in a background task. */
export async function syncFeed(): Promise<Job[]> {
  await cacheRestored
  await refreshFeed()
  return readFeed().jobs
}

/** Shows a job that this device has just created, and fetches the balance that it left. */
export function addJob(job: Job): void {
  changeJobs((jobs) => (jobs.some(({ id }) => id === job.id) ? jobs : mergeJobs(jobs, [job])))
  void refreshFeed()
}

export function removeJobs(ids: string[]): void {
  changeJobs((jobs) => mergeJobs(jobs, [], ids))
  void refreshFeed()
}

/** Renews a job's signed links. If that fails they stay as they are. */
export async function refreshJob(id: string): Promise<void> {
  const known = readFeed().jobs.find((job) => job.id === id)
  const fresh = await api.jobs.get(id).catch(() => null)
  if (!known || !fresh || fresh.status !== known.status) return
  changeJobs((jobs) => (jobs.includes(known) ? mergeJobs(jobs, [fresh]) : jobs))
}

/** Calls back once for each job that was last seen unfinished and has now ended. */
export function onJobFinished(listener: (job: Job) => void): () => void {
  finishListeners.add(listener)
  return () => finishListeners.delete(listener)
}
