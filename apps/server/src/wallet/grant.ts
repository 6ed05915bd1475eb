import { PRODUCTS, type Plan } from '@photovideo/domain'
import type { Db } from '../db/database'
import { changeInstall } from '../installs/installs'
import { after, DAY } from '../time'
import { extendPlan, lockWallet, record } from './wallets'

export interface Grant {
  credits?: number
  plan?: Plan
}

/** Credits, or one period of a plan, with no purchase behind them. */
export function grant(db: Db, installId: string, { credits, plan }: Grant): Promise<void> {
  return changeInstall(db, installId, async ({ tx, install }) => {
    const wallet = await lockWallet(tx, install.walletId)
    const period = PRODUCTS.find(({ subscription }) => subscription?.plan === plan)?.subscription
    if (period) await extendPlan(tx, wallet, period.plan, after(period.days * DAY))
    if (!credits) return
    await record(tx, wallet.id, { kind: 'grant', amount: credits, description: 'Adjustment' })
  })
}
