import { MODE_DESCRIPTORS, type Job, type Output } from '@photovideo/domain'

export type LibraryFilter = Output['kind'] | 'all'

export function resultKind({ mode }: Pick<Job, 'mode'>): Output['kind'] {
  return mode === 'audio' ? 'audio' : MODE_DESCRIPTORS[mode].output
}

export function libraryItems(jobs: readonly Job[], filter: LibraryFilter): Job[] {
  return jobs.filter(
    (job) => job.status === 'succeeded' && (filter === 'all' || resultKind(job) === filter)
  )
}
