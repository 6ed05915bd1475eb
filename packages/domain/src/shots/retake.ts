import type { Shot } from '../api/job'
import type { Model } from '../api/model'
import { priceOrder, type PricedOrder } from '../pricing'
import { sumSeconds } from './checkShotPlan'

/** The retaken shot, then each one that starts from the last frame of a redone one. */
export function shotsToRedo(plan: readonly Shot[], index: number): number[] {
  const indexes = [index]
  for (let next = index + 1; plan[next]?.join === 'continue'; next++) indexes.push(next)
  return indexes
}

export function priceRetake(
  order: PricedOrder,
  model: Model,
  plan: readonly Shot[],
  index: number
): number {
  const redone = shotsToRedo(plan, index)
  return priceOrder(order, model, sumSeconds(plan.filter((_, at) => redone.includes(at))))
}
