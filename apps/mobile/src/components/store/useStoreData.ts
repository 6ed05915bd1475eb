import type { WalletDetails } from '@photovideo/domain'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useWallet } from '@/hooks/useWallet'
import { api } from '@/services/api'
import { billing } from '@/services/billing'
import type { Entitlement, StoreProduct } from '@/services/billing/billing'

interface StoreData {
  products: StoreProduct[]
  entitlement?: Entitlement
  details?: WalletDetails
  detailsFailed: boolean
  reloadDetails(): void
}

export function useStoreData(): StoreData {
  const products = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    networkMode: 'always'
  })
  const entitlement = useQuery({
    queryKey: ['entitlement'],
    queryFn: () => billing.getEntitlement(),
    networkMode: 'always'
  })
  const { data, isError, isPaused, refetch } = useQuery({
    queryKey: ['wallet'],
    queryFn: () => api.wallet.get()
  })

  // The feed brings the balance but not its history, so a change in one fetches the other.
  const changedAt = useWallet()?.updatedAt
  useEffect(() => void refetch({ cancelRefetch: false }), [changedAt, refetch])

  return {
    products: products.data ?? [],
    entitlement: entitlement.data,
    details: data,
    detailsFailed: isError || isPaused,
    reloadDetails: () => void refetch()
  }
}
