import { createHash, randomBytes } from 'node:crypto'
import type { Install, NewInstall } from '@photovideo/domain'
import { eq, sql } from 'drizzle-orm'
import { onlyRow, type Db } from '../db/database'
import { installs, type InstallRecord } from '../db/schema'
import { openWallet } from '../wallet/wallets'

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}

export async function registerInstall(db: Db, request: NewInstall): Promise<Install> {
  const token = randomBytes(32).toString('base64url')
  return db.transaction(async (tx) => {
    const values = { ...request, walletId: await openWallet(tx), tokenHash: hashToken(token) }
    const { id } = onlyRow(await tx.insert(installs).values(values).returning())
    return { installId: id, token }
  })
}

export async function findInstall(db: Db, token: string): Promise<InstallRecord | undefined> {
  const [install] = await db
    .select()
    .from(installs)
    .where(eq(installs.tokenHash, hashToken(token)))
  return install
}

/** A transaction that holds one install's lock, and the feed position of what it changes. */
export interface Change {
  tx: Db
  install: InstallRecord
  position: number
}

/**
 * Every write to a job goes through here. The counter rises under the install's row lock, so its
 * order is the order of commits and a poll can never step over a late one. Locks are always taken
 * in this order: the install, then its wallet.
 */
export function changeInstall<Result>(
  db: Db,
  installId: string,
  write: (change: Change) => Promise<Result>
): Promise<Result> {
  return db.transaction(async (tx) => write(await nextChange(tx, installId)))
}

/** For a transaction that changes several jobs: each needs a position of its own. */
export async function nextChange(tx: Db, installId: string): Promise<Change> {
  const install = onlyRow(
    await tx
      .update(installs)
      .set({ lastChange: sql`${installs.lastChange} + 1` })
      .where(eq(installs.id, installId))
      .returning()
  )
  return { tx, install, position: install.lastChange }
}
