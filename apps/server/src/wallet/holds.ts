import { MODE_DESCRIPTORS } from '@photovideo/domain'
import { eq } from 'drizzle-orm'
import type { Db } from '../db/database'
import { holds, wallets, type JobRecord, type WalletRecord } from '../db/schema'
import { Refusal } from '../errors'
import { lockWallet, record } from './wallets'

type PaidJob = Pick<JobRecord, 'id' | 'mode' | 'cost' | 'retakenShot'>

export const STARTER_LEFT_BEHIND = 'Starter credits are given once'

function describe({ mode, retakenShot }: PaidJob): string {
  return retakenShot === null ? MODE_DESCRIPTORS[mode].title : `Retake of shot ${retakenShot + 1}`
}

/** The wallet must be locked. */
export async function holdCredits(tx: Db, wallet: WalletRecord, job: PaidJob): Promise<void> {
  const { id: jobId, cost } = job
  if (wallet.credits < cost) {
    const message = `This costs ${cost} credits, and you have ${wallet.credits}.`
    throw new Refusal(402, 'insufficient_credits', message)
  }
  await tx.insert(holds).values({ jobId, walletId: wallet.id, amount: cost })
  await record(tx, wallet.id, { kind: 'hold', amount: -cost, description: describe(job), jobId })
}

export async function settleHold(
  tx: Db,
  walletId: string,
  job: PaidJob,
  outcome: 'keep' | 'refund'
): Promise<void> {
  const jobId = job.id
  const wallet = await lockWallet(tx, walletId)
  const [hold] = await tx.delete(holds).where(eq(holds.jobId, jobId)).returning()
  if (!hold) throw new Error(`The hold of job ${jobId} is settled already.`)
  const { amount, leftBehind } = hold
  if (outcome === 'keep') {
    const starterLeft = Math.max(0, wallet.starterLeft - (amount - leftBehind))
    await tx.update(wallets).set({ starterLeft }).where(eq(wallets.id, wallet.id))
    return
  }
  const description = `Refund: ${describe(job)}`
  await record(tx, wallet.id, { kind: 'refund', amount, description, jobId })
  if (leftBehind > 0) {
    const entry = { amount: -leftBehind, description: STARTER_LEFT_BEHIND, jobId }
    await record(tx, wallet.id, { kind: 'transfer', ...entry })
  }
}
