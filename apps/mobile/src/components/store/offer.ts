import type { StoreProduct } from '@/services/billing/billing'

export interface OfferProps {
  products: StoreProduct[]
  /** The product whose purchase is under way. */
  buyingId?: string
  disabled: boolean
  onBuy(product: StoreProduct): void
}
