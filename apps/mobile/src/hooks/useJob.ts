import type { Job } from '@photovideo/domain'
import { useQuery } from '@tanstack/react-query'
import { passiveFeedQuery } from '@/services/feed'

export function useJob(id: string | undefined): Job | undefined {
  return useQuery({ ...passiveFeedQuery, select: ({ jobs }) => jobs.find((job) => job.id === id) })
    .data
}
