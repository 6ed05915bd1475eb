import { z } from 'zod'
import { PLANS } from '../vocabulary'

export const walletSchema = z.object({
  credits: z.int(),
  plan: z.enum(PLANS),
  planExpiresAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime()
})
export type Wallet = z.infer<typeof walletSchema>

export const ledgerEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(['starter', 'purchase', 'grant', 'hold', 'refund', 'transfer']),
  /** Negative when credits leave the wallet. */
  amount: z.int(),
  description: z.string(),
  createdAt: z.iso.datetime()
})
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>

export const walletDetailsSchema = walletSchema.extend({
  /** Newest first. */
  history: z.array(ledgerEntrySchema),
  acceptsTestPurchases: z.boolean()
})
export type WalletDetails = z.infer<typeof walletDetailsSchema>

export const purchaseSchema = z.object({
  store: z.enum(['apple', 'google', 'test']),
  productId: z.string().max(200),
  transactionId: z.string().min(1).max(500),
  receipt: z.string()
})
export type PurchaseRequest = z.infer<typeof purchaseSchema>

export const purchaseResultSchema = z.object({ wallet: walletDetailsSchema })
