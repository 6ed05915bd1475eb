import {
  purchaseResultSchema,
  purchaseSchema,
  walletDetailsSchema,
  type WalletDetails
} from '@photovideo/domain'
import { perMinute, type Api } from '../http/api'
import { redeem } from '../purchases/redeem'
import type { Verifiers } from '../purchases/verifier'
import type { Services } from '../services'
import { readWalletWithHistory } from './wallets'

export function walletRoutes(api: Api, services: Services, verifiers: Verifiers): void {
  async function details(walletId: string): Promise<WalletDetails> {
    const wallet = await readWalletWithHistory(services.db, walletId)
    return { ...wallet, acceptsTestPurchases: verifiers.test !== undefined }
  }

  api.get(
    '/wallet',
    { schema: { summary: 'Credits, plan and history', response: { 200: walletDetailsSchema } } },
    ({ install }) => details(install.walletId)
  )

  api.post(
    '/purchases',
    {
      config: perMinute(services.limits.purchasesPerMinute),
      schema: {
        summary: 'Redeem or restore a receipt',
        body: purchaseSchema,
        response: { 200: purchaseResultSchema }
      }
    },
    async ({ install, body }) => {
      await redeem(services.db, verifiers, install, body)
      return { wallet: await details(install.walletId) }
    }
  )
}
