import type { Feed, Job, Wallet } from '@photovideo/domain'
import { replaceEqualDeep } from '@tanstack/react-query'

export interface FeedState {
  /** Newest first. */
  jobs: Job[]
  wallet?: Wallet
  /** Absent until a full fetch has been made since launch. */
  cursor?: string
}

export const EMPTY_FEED: FeedState = { jobs: [] }

function newestFirst(a: Job, b: Job): number {
  const [first, second] = a.createdAt === b.createdAt ? [a.id, b.id] : [a.createdAt, b.createdAt]
  return first < second ? 1 : -1
}

/** An unchanged job keeps its identity, and so does an unchanged list, so neither renders again. */
export function mergeJobs(jobs: Job[], changed: Job[], deletedIds: string[] = []): Job[] {
  if (changed.length === 0 && deletedIds.length === 0) return jobs
  const byId = new Map(jobs.map((job) => [job.id, job]))
  for (const job of changed) byId.set(job.id, replaceEqualDeep(byId.get(job.id), job))
  for (const id of deletedIds) byId.delete(id)
  const merged = [...byId.values()].sort(newestFirst)
  const same = merged.length === jobs.length && merged.every((job, index) => job === jobs[index])
  return same ? jobs : merged
}

/** Applies the pages of one poll. A full fetch also drops whatever it does not list. */
export function applyPages(state: FeedState, pages: Feed[], isFullFetch: boolean): FeedState {
  const changed = pages.flatMap((page) => page.jobs)
  const deletedIds = pages.flatMap((page) => page.deletedIds)
  if (isFullFetch) {
    const listed = new Set(changed.map((job) => job.id))
    for (const job of state.jobs) if (!listed.has(job.id)) deletedIds.push(job.id)
  }
  const last = pages.at(-1)
  return {
    jobs: mergeJobs(state.jobs, changed, deletedIds),
    wallet: replaceEqualDeep(state.wallet, last?.wallet),
    cursor: last?.cursor
  }
}
