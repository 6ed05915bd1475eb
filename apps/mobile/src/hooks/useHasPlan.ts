import { hasActivePlan } from '@photovideo/domain'
import { useQuery } from '@tanstack/react-query'
import { passiveFeedQuery } from '@/services/feed'

export function useHasPlan(): boolean {
  const { data } = useQuery({
    ...passiveFeedQuery,
    select: ({ wallet }) => wallet !== undefined && hasActivePlan(wallet, new Date())
  })
  return data ?? false
}
