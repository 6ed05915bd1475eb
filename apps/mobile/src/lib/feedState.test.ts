import type { Feed, Job } from '@photovideo/domain'
import { EMPTY_FEED, applyPages } from './feedState'

const job = (number: number, progress = 0) =>
  ({
    id: `job-${number}`,
    createdAt: new Date(number * 1000).toISOString(),
    progress,
    inputs: []
  }) as unknown as Job

const page = (jobs: Job[], deletedIds: string[] = []) =>
  ({ jobs, deletedIds, cursor: 'next', hasMore: false, wallet: { credits: 40 } }) as Feed

const thousand = applyPages(
  EMPTY_FEED,
  [page(Array.from({ length: 1000 }, (_, number) => job(number)))],
  true
)

test('a poll that changes one job of a thousand replaces only that one', () => {
  const { jobs } = applyPages(thousand, [page([job(500, 60), job(501)])], false)
  expect(jobs.filter((each, index) => each !== thousand.jobs[index])).toEqual([job(500, 60)])
})

test('a poll with no news keeps the list and the wallet themselves', () => {
  const after = applyPages(thousand, [page([job(3)])], false)
  expect(after.jobs).toBe(thousand.jobs)
  expect(after.wallet).toBe(thousand.wallet)
})

test('a new job goes first, and the rest keep their identity though they move', () => {
  const { jobs } = applyPages(thousand, [page([job(1000)], ['job-0'])], false)
  expect(jobs[0]!.id).toBe('job-1000')
  expect(jobs).toHaveLength(1000)
  expect(jobs[1]).toBe(thousand.jobs[0])
})

test('a full fetch drops cached jobs that the server no longer lists', () => {
  const { jobs } = applyPages(thousand, [page([job(7)]), page([job(9)])], true)
  expect(jobs.map(({ id }) => id)).toEqual(['job-9', 'job-7'])
})
