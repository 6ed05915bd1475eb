import { eq } from 'drizzle-orm'
import type { Db } from '../db/database'
import { holds, wallets, type WalletRecord } from '../db/schema'
import { STARTER_LEFT_BEHIND } from './holds'
import { extendPlan, record } from './wallets'

async function moveHolds(tx: Db, fromId: string, intoId: string, uncovered: number): Promise<void> {
  for (const hold of await tx.select().from(holds).where(eq(holds.walletId, fromId))) {
    const share = Math.min(uncovered, hold.amount - hold.leftBehind)
    uncovered -= share
    await tx
      .update(holds)
      .set({ walletId: intoId, leftBehind: hold.leftBehind + share })
      .where(eq(holds.jobId, hold.jobId))
  }
}

/**
 * A Restore: bought credits, the plan and open holds move over, and unspent starter credits do not.
 * Holds that starter credits paid for are paid by the joined wallet instead, as far as it can.
 * Both wallets must be locked.
 */
export async function mergeWallets(tx: Db, from: WalletRecord, into: WalletRecord): Promise<void> {
  const brought = from.credits - from.starterLeft
  const amount = Math.max(brought, -into.credits)
  const description = amount > 0 ? 'Brought along by Restore' : STARTER_LEFT_BEHIND
  await record(tx, from.id, { kind: 'transfer', amount: -from.credits, description: 'Restore' })
  if (amount !== 0) await record(tx, into.id, { kind: 'transfer', amount, description })
  await moveHolds(tx, from.id, into.id, amount - brought)
  if (from.planExpiresAt) await extendPlan(tx, into, from.plan, from.planExpiresAt)
  await tx.update(wallets).set({ mergedInto: into.id }).where(eq(wallets.id, from.id))
}
