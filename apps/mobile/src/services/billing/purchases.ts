import { onlineManager } from '@tanstack/react-query'
import { isRefusal } from '@/lib/errors'
import { createStore } from '@/lib/createStore'
import { api } from '../api'
import { showError } from '../dialogs'
import { refreshFeed } from '../feed'
import { queryClient } from '../queryClient'
import { billing } from '.'
import type { Receipt } from './billing'

const RETRY_MS = 15_000

export const pendingPurchases = createStore<Receipt[]>([])

/** Throws the server's refusal. Sending a receipt twice is safe, as the server grants it once. */
async function deliver(receipt: Receipt): Promise<'granted' | 'pending'> {
  try {
    await api.purchases.submit(receipt)
  } catch (error) {
    // An install that the server has forgotten says nothing about the receipt.
    if (!isRefusal(error) || error.status === 401) return 'pending'
    await billing.finish(receipt, false)
    throw error
  }
  await billing.finish(receipt, true)
  return 'granted'
}

async function showOutcome(): Promise<void> {
  pendingPurchases.set(await billing.getUnfinished())
  void queryClient.invalidateQueries({ queryKey: ['entitlement'] })
  void queryClient.invalidateQueries({ queryKey: ['wallet'] })
  await refreshFeed()
}

export async function buy(productId: string): Promise<'granted' | 'pending' | 'cancelled'> {
  const receipt = await billing.purchase(productId)
  return receipt ? deliver(receipt).finally(showOutcome) : 'cancelled'
}

/** Replays every receipt, and says how many there were. One that is refused does not stop the rest. */
export async function restorePurchases(): Promise<number> {
  const receipts = await billing.restore()
  const refusals: unknown[] = []
  try {
    for (const receipt of receipts) {
      await api.purchases.submit(receipt).then(
        () => billing.finish(receipt, true),
        (error: unknown) => (isRefusal(error) ? refusals.push(error) : Promise.reject(error))
      )
    }
  } finally {
    await showOutcome()
  }
  if (refusals.length > 0 && refusals.length === receipts.length) throw refusals[0]
  return receipts.length - refusals.length
}

async function retryPending(): Promise<void> {
  const receipts = pendingPurchases.get()
  if (receipts.length === 0 || !onlineManager.isOnline()) return
  for (const receipt of receipts) {
    await deliver(receipt).catch(
      (error: unknown) => void showError('A pending purchase was refused', error)
    )
  }
  await showOutcome()
}

/** Retries at launch, when the network returns, and on a timer for a server that was busy. */
export function watchPendingPurchases(): () => void {
  void billing.getUnfinished().then(pendingPurchases.set).then(retryPending)
  const timer = setInterval(retryPending, RETRY_MS)
  const stopWatchingNetwork = onlineManager.subscribe(retryPending)
  return () => {
    clearInterval(timer)
    stopWatchingNetwork()
  }
}
