import type { Wallet } from '@photovideo/domain'
import { useQuery } from '@tanstack/react-query'
import { passiveFeedQuery } from '@/services/feed'

/** Undefined until the server has been reached once. */
export function useWallet(): Wallet | undefined {
  return useQuery({ ...passiveFeedQuery, select: (feed) => feed.wallet }).data
}
