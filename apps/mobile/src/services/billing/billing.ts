import type { Product, PurchaseRequest, Wallet } from '@photovideo/domain'

export interface StoreProduct extends Product {
  /** As the store words it, in the user's currency. */
  price: string
}

export type Receipt = PurchaseRequest
export type Entitlement = Pick<Wallet, 'plan' | 'planExpiresAt'>

/** A store that takes payments. It issues receipts; only the server turns them into credits. */
export interface Billing {
  /** No money changes hands. */
  readonly simulated: boolean
  getProducts(): Promise<StoreProduct[]>
  /** Null if the user cancels or the payment is refused. */
  purchase(productId: string): Promise<Receipt | null>
  /** Every receipt that the store holds for this user, oldest first. */
  restore(): Promise<Receipt[]>
  /** The plan that the store has sold this user, whether or not the server knows of it yet. */
  getEntitlement(): Promise<Entitlement>
  /** Paid for, but not yet answered by the server. They outlive a restart. */
  getUnfinished(): Promise<Receipt[]>
  /** Tells the store the server's answer. A purchase that is not accepted is voided. */
  finish(receipt: Receipt, accepted: boolean): Promise<void>
}
