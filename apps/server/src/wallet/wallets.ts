import { hasActivePlan, LIMITS, type LedgerEntry, type Plan, type Wallet } from '@photovideo/domain'
import { desc, eq, sql } from 'drizzle-orm'
import { inSnapshot, onlyRow, type Db } from '../db/database'
import { ledger, wallets, type WalletRecord } from '../db/schema'

const HISTORY_LENGTH = 200

export async function openWallet(tx: Db): Promise<string> {
  const amount = LIMITS.starterCredits
  const { id } = onlyRow(await tx.insert(wallets).values({ starterLeft: amount }).returning())
  await record(tx, id, { kind: 'starter', amount, description: 'Starter credits' })
  return id
}

/** The wallet that this one has become, through any number of Restores. */
export async function readWallet(db: Db, id: string): Promise<WalletRecord> {
  const wallet = onlyRow(await db.select().from(wallets).where(eq(wallets.id, id)))
  return wallet.mergedInto ? readWallet(db, wallet.mergedInto) : wallet
}

/** As `readWallet`, and nobody else changes it or its holds until the transaction ends. */
export async function lockWallet(tx: Db, id: string): Promise<WalletRecord> {
  const wallet = onlyRow(
    await tx.select().from(wallets).where(eq(wallets.id, id)).for('no key update')
  )
  return wallet.mergedInto ? lockWallet(tx, wallet.mergedInto) : wallet
}

/** The only way that a balance changes. */
export async function record(
  tx: Db,
  walletId: string,
  entry: Pick<LedgerEntry, 'kind' | 'amount' | 'description'> & { jobId?: string }
): Promise<void> {
  await tx.insert(ledger).values({ walletId, ...entry })
  await tx
    .update(wallets)
    .set({ credits: sql`${wallets.credits} + ${entry.amount}`, updatedAt: new Date() })
    .where(eq(wallets.id, walletId))
}

/** Never shortens a plan that lasts longer already. */
export async function extendPlan(
  tx: Db,
  wallet: WalletRecord,
  plan: Plan,
  until: Date
): Promise<void> {
  if (wallet.planExpiresAt && wallet.planExpiresAt >= until) return
  await tx
    .update(wallets)
    .set({ plan, planExpiresAt: until, updatedAt: new Date() })
    .where(eq(wallets.id, wallet.id))
}

export function viewWallet(wallet: WalletRecord): Wallet {
  const stored = { plan: wallet.plan, planExpiresAt: wallet.planExpiresAt?.toISOString() ?? null }
  return {
    ...(hasActivePlan(stored, new Date()) ? stored : { plan: 'none', planExpiresAt: null }),
    credits: wallet.credits,
    updatedAt: wallet.updatedAt.toISOString()
  }
}

export function readWalletWithHistory(
  db: Db,
  id: string
): Promise<Wallet & { history: LedgerEntry[] }> {
  return inSnapshot(db, async (tx) => {
    const wallet = await readWallet(tx, id)
    const entries = await tx
      .select()
      .from(ledger)
      .where(eq(ledger.walletId, wallet.id))
      .orderBy(desc(ledger.id))
      .limit(HISTORY_LENGTH)
    const history = entries.map(({ id, kind, amount, description, createdAt }) => {
      return { id: String(id), kind, amount, description, createdAt: createdAt.toISOString() }
    })
    return { ...viewWallet(wallet), history }
  })
}
