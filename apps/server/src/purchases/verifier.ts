import { PRODUCTS, UserFacingError, type Product, type PurchaseRequest } from '@photovideo/domain'
import { z } from 'zod'
import { Refusal } from '../errors'

/** What the store vouches for. Nothing here is taken from the client's word for a real store. */
export interface VerifiedPurchase {
  product: Product
  transactionId: string
  /** Shared by a subscription and its renewals. */
  seriesId: string
  quantity: number
  /** When the store gives none, a plan runs for its period from the end of the current one. */
  expiresAt?: Date
  /** Tells the store that the goods were delivered. Safe to repeat. */
  acknowledge?(): Promise<void>
}

export type Verifier = (request: PurchaseRequest) => Promise<VerifiedPurchase>
export type Verifiers = Partial<Record<PurchaseRequest['store'], Verifier>>

export function invalidReceipt(reason: string): UserFacingError {
  return new UserFacingError('invalid_receipt', `This receipt was refused: ${reason}.`)
}

export function storeUnreachable(): Refusal {
  return new Refusal(503, 'store_unreachable', 'The store cannot confirm this purchase just now.')
}

export function findProduct(productId: string | null | undefined): Product {
  const product = PRODUCTS.find(({ id }) => id === productId)
  if (!product) throw invalidReceipt('it is for no product of this app')
  return product
}

export const verifyTestPurchase: Verifier = async ({ productId, transactionId }) => {
  // Whoever knows a transaction's id can join its wallet, so it must not be guessable.
  if (!z.uuid().safeParse(transactionId).success) {
    throw invalidReceipt('a test transactionId must be a random UUID')
  }
  const id = transactionId.toLowerCase()
  return { product: findProduct(productId), transactionId: id, seriesId: id, quantity: 1 }
}
