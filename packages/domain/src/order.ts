import type { NewJob } from './api/job'
import type { Role, Tag } from './vocabulary'

export interface OrderInput {
  role: Role
  tag?: Tag | null
  bytes?: number
  durationSec?: number | null
}

/** What a user asks for, whether it is a Composer draft, a request or a stored job. */
export type Order = Omit<NewJob, 'inputs' | 'expectedCost'> & { inputs: readonly OrderInput[] }

/** The words that a model acts on. */
export function effectivePrompt(order: {
  prompt?: string | null
  enhancedPrompt?: string | null
}): string {
  return order.enhancedPrompt?.trim() || order.prompt?.trim() || ''
}

export function isMultiShot(order: Pick<Order, 'multiShot' | 'shots' | 'shotPlan'>): boolean {
  return order.multiShot ?? (order.shotPlan !== undefined || order.shots !== undefined)
}
