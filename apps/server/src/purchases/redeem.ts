import { UserFacingError, type PurchaseRequest } from '@photovideo/domain'
import { and, eq, or, sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { purchases, type InstallRecord, type WalletRecord } from '../db/schema'
import { after, DAY } from '../time'
import { mergeWallets } from '../wallet/mergeWallets'
import { extendPlan, lockWallet, readWallet, record } from '../wallet/wallets'
import { invalidReceipt, type VerifiedPurchase, type Verifiers } from './verifier'

type Store = PurchaseRequest['store']

function storeNotAccepted(store: Store): UserFacingError {
  return store === 'test'
    ? new UserFacingError('test_purchases_off', 'This server does not accept test purchases.')
    : new UserFacingError(
        'store_not_configured',
        `This server is not set up for ${store} receipts.`
      )
}

/** Returns the locked wallet that both are from now on. */
async function joinWallet(tx: Db, ownId: string, receiptsId: string): Promise<WalletRecord> {
  // Merged wallets are looked through unlocked: a job may hold one while it waits for a live one.
  const own = await lockWallet(tx, (await readWallet(tx, ownId)).id)
  const { id } = await readWallet(tx, receiptsId)
  if (id === own.id) return own
  await mergeWallets(tx, own, await lockWallet(tx, id))
  return readWallet(tx, id)
}

async function extendSubscription(
  tx: Db,
  wallet: WalletRecord,
  { product: { subscription }, expiresAt }: VerifiedPurchase
): Promise<void> {
  if (!subscription) return
  const paidUntil = new Date(Math.max(Date.now(), wallet.planExpiresAt?.getTime() ?? 0))
  const until = expiresAt ?? after(subscription.days * DAY, paidUntil)
  await extendPlan(tx, wallet, subscription.plan, until)
}

async function apply(
  tx: Db,
  install: InstallRecord,
  store: Store,
  purchase: VerifiedPurchase
): Promise<void> {
  const { product, transactionId, seriesId } = purchase
  // Only a purchase locks two wallets or merges any, so one at a time they cannot deadlock.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('photovideo purchases'))`)
  const isRelated = or(eq(purchases.seriesId, seriesId), eq(purchases.transactionId, transactionId))
  const related = await tx
    .select()
    .from(purchases)
    .where(and(eq(purchases.store, store), isRelated))
  const redeemed = related.find((row) => row.transactionId === transactionId)
  if (redeemed && redeemed.productId !== product.id) {
    throw invalidReceipt('its transaction was for another product')
  }
  const wallet = await joinWallet(tx, install.walletId, related[0]?.walletId ?? install.walletId)
  // A store may move a redeemed period's end, as it does for a grace period.
  if (!redeemed || purchase.expiresAt) await extendSubscription(tx, wallet, purchase)
  if (redeemed) return

  const amount = product.credits * purchase.quantity
  await tx.insert(purchases).values({
    installId: install.id,
    walletId: wallet.id,
    store,
    productId: product.id,
    transactionId,
    seriesId,
    creditsGranted: amount
  })
  const description = product.subscription ? `${product.title} plan` : product.title
  await record(tx, wallet.id, { kind: 'purchase', amount, description })
}

/** Grants once for each transaction. A receipt seen before joins this install to its wallet. */
export async function redeem(
  db: Db,
  verifiers: Verifiers,
  install: InstallRecord,
  request: PurchaseRequest
): Promise<void> {
  const verify = verifiers[request.store]
  if (!verify) throw storeNotAccepted(request.store)
  const purchase = await verify(request)
  await db.transaction((tx) => apply(tx, install, request.store, purchase))
  await purchase.acknowledge?.()
}
