import { createHash } from 'node:crypto'
import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher'
import type { Product } from '@photovideo/domain'
import { Refusal } from '../errors'
import { SECOND } from '../time'
import {
  findProduct,
  invalidReceipt,
  storeUnreachable,
  type VerifiedPurchase,
  type Verifier
} from './verifier'

export interface GoogleSettings {
  packageName: string
  /** Always explicit, so that the client never looks for credentials by itself. */
  auth: NonNullable<androidpublisher_v3.Options['auth']>
  rootUrl?: string
}

const PRODUCT_STATE = { purchased: 0, pending: 2 }
const PAID_SUBSCRIPTION =
  /^SUBSCRIPTION_STATE_(ACTIVE|CANCELED|IN_GRACE_PERIOD|ON_HOLD|PAUSED|EXPIRED)$/

function pending(): Refusal {
  return new Refusal(503, 'purchase_pending', 'Google Play is still waiting for this payment.')
}

interface CallFailure {
  status?: number
  code?: string | number
  config?: { url?: unknown }
}

/** The client's own error names the URL, and so the purchase token: only its status is kept. */
function unreachable({ status, code }: CallFailure): never {
  const cause = `Calling Google Play failed with ${status ?? code}.`
  throw Object.assign(storeUnreachable(), { cause })
}

/** Only the Play API's own "no" refuses a receipt; a bad key or an outage leaves it pending. */
function refuse(error: CallFailure): never {
  const fromPlay = String(error.config?.url).includes('/androidpublisher/')
  if (!fromPlay || ![400, 404, 410].includes(error.status ?? 0)) unreachable(error)
  throw invalidReceipt('Google Play does not know it')
}

/** The receipt is the purchase token. Google refunds a purchase that is not acknowledged. */
export function googleVerifier({ packageName, auth, rootUrl }: GoogleSettings): Verifier {
  const { purchases } = androidpublisher({ version: 'v3', auth, rootUrl, retry: false })
  const options = { timeout: 15 * SECOND, ...(rootUrl && { rootUrl }) }
  const seriesOf = (token: string): string => createHash('sha256').update(token).digest('hex')

  async function verifyPack(product: Product, token: string): Promise<VerifiedPurchase> {
    const address = { packageName, productId: product.id, token }
    const { data } = await purchases.products.get(address, options).catch(refuse)
    if (data.purchaseState === PRODUCT_STATE.pending) throw pending()
    if (data.purchaseState !== PRODUCT_STATE.purchased) throw invalidReceipt('it was cancelled')
    return {
      product: findProduct(data.productId ?? product.id),
      // A promotional code has no order.
      transactionId: data.orderId ?? seriesOf(token),
      seriesId: seriesOf(token),
      quantity: data.quantity ?? 1,
      async acknowledge() {
        if (data.consumptionState === 1) return
        await purchases.products.consume(address, options).catch(unreachable)
      }
    }
  }

  async function verifyPlan(token: string): Promise<VerifiedPurchase> {
    const address = { packageName, token }
    const { data } = await purchases.subscriptionsv2.get(address, options).catch(refuse)
    if (data.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') throw pending()
    const item = data.lineItems?.find((line) => line.latestSuccessfulOrderId && line.expiryTime)
    if (!item || !PAID_SUBSCRIPTION.test(data.subscriptionState ?? '')) {
      throw invalidReceipt('it was never paid')
    }
    const product = findProduct(item.productId)
    return {
      product,
      transactionId: item.latestSuccessfulOrderId!,
      seriesId: seriesOf(token),
      quantity: 1,
      expiresAt: new Date(item.expiryTime!),
      async acknowledge() {
        if (data.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return
        await purchases.subscriptions
          .acknowledge({ ...address, subscriptionId: product.id, requestBody: {} }, options)
          .catch(unreachable)
      }
    }
  }

  return async ({ productId, receipt }) => {
    // The token becomes part of a URL's path.
    if (!/^\w[\w.-]{0,2000}$/.test(receipt)) throw invalidReceipt('it is no purchase token')
    const product = findProduct(productId)
    return product.subscription ? verifyPlan(receipt) : verifyPack(product, receipt)
  }
}
