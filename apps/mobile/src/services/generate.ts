import { router } from 'expo-router'
import type { Draft } from '@/lib/draft'
import { quoteOrder, type Means } from '@/lib/quoteOrder'
import type { ResolvedOrder } from '@/lib/resolveOrder'
import { mayUseModel } from './mediaConsent'
import { offerNotifications } from './notifications'
import { offerStore, showChargeError } from './storeGate'
import { submitOrder } from './submitOrder'

/** From the tap on Generate to Activity, or to whatever explains why not. */
export async function generate(resolved: ResolvedOrder, draft: Draft, means: Means): Promise<void> {
  const { request, obstacle } = quoteOrder(resolved, draft, means)
  if (obstacle?.kind === 'plan') return offerStore('This needs a plan', obstacle.message)
  if (obstacle?.kind === 'credits') return offerStore('Not enough credits', obstacle.message)
  if (obstacle || !resolved.model || !(await mayUseModel(resolved.model))) return
  try {
    await submitOrder(request, draft.inputs)
  } catch (error) {
    return showChargeError(error)
  }
  router.dismissTo('/activity')
  void offerNotifications()
}
