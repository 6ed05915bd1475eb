import type { Wallet } from './api/wallet'
import type { Plan } from './vocabulary'

export interface Product {
  id: string
  title: string
  credits: number
  subscription?: { plan: Exclude<Plan, 'none'>; days: number }
}

export const PRODUCTS: readonly Product[] = [
  { id: 'plan.weekly', title: 'Weekly', credits: 300, subscription: { plan: 'weekly', days: 7 } },
  {
    id: 'plan.yearly',
    title: 'Yearly',
    credits: 10_000,
    subscription: { plan: 'yearly', days: 365 }
  },
  { id: 'credits.100', title: '100 credits', credits: 100 },
  { id: 'credits.500', title: '500 credits', credits: 500 },
  { id: 'credits.2000', title: '2,000 credits', credits: 2000 }
]

export function hasActivePlan(wallet: Pick<Wallet, 'plan' | 'planExpiresAt'>, now: Date): boolean {
  return wallet.plan !== 'none' && !!wallet.planExpiresAt && new Date(wallet.planExpiresAt) > now
}
