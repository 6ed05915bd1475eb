import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus
} from '@apple/app-store-server-library'
import { findProduct, invalidReceipt, storeUnreachable, type Verifier } from './verifier'

export interface AppleSettings {
  bundleId: string
  rootCertificates: Buffer[]
  /** Apple's other two environments skip the signature check. */
  environment: 'Production' | 'Sandbox'
  appId?: number
}

/** The receipt is StoreKit 2's signed transaction, which is checked without calling Apple. */
export function appleVerifier(settings: AppleSettings): Verifier {
  const { rootCertificates, bundleId, appId } = settings
  const environment =
    settings.environment === 'Sandbox' ? Environment.SANDBOX : Environment.PRODUCTION
  const verifier = new SignedDataVerifier(rootCertificates, false, environment, bundleId, appId)

  function refuse(error: unknown): never {
    const status = error instanceof VerificationException ? error.status : undefined
    if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw storeUnreachable()
    if (status === VerificationStatus.INVALID_APP_IDENTIFIER) {
      throw invalidReceipt('it is for another app')
    }
    if (status === VerificationStatus.INVALID_ENVIRONMENT) {
      throw invalidReceipt(`it is not from Apple's ${environment} environment`)
    }
    throw invalidReceipt('Apple did not sign it')
  }

  return async ({ receipt }) => {
    const signed = await verifier.verifyAndDecodeTransaction(receipt).catch(refuse)
    const { transactionId, originalTransactionId, expiresDate } = signed
    const product = findProduct(signed.productId)
    if (signed.revocationDate) throw invalidReceipt('the purchase was refunded')
    if (!transactionId || (product.subscription && !expiresDate)) {
      throw invalidReceipt('it is incomplete')
    }
    return {
      product,
      transactionId,
      seriesId: originalTransactionId ?? transactionId,
      quantity: signed.quantity ?? 1,
      expiresAt: expiresDate ? new Date(expiresDate) : undefined
    }
  }
}
