import {
  MODE_DESCRIPTORS,
  billedSeconds,
  checkOrder,
  planRequirement,
  priceOrder,
  promptSchema,
  shotOrderFields,
  type NewJob,
  type Size
} from '@photovideo/domain'
import { formatCredits } from './credits'
import { sourceId, type Draft } from './draft'
import type { ResolvedOrder } from './resolveOrder'

/** What stands between a draft and a job. The Store solves `plan` and `credits`. */
export interface Obstacle {
  kind: 'draft' | 'plan' | 'credits'
  message: string
}

export interface Quote {
  request: NewJob
  /** Null until what the price depends on is known. */
  cost: number | null
  obstacle: Obstacle | null
}

export interface Means {
  credits: number | undefined
  hasPlan: boolean
}

/** The photo that a Multi-shot plan is framed on. */
export function plannedPhoto({ inputs: [photo] }: Draft): (Size & { id: string }) | null {
  return photo?.size ? { id: sourceId(photo), ...photo.size } : null
}

function findObstacle(request: NewJob, fault: string | undefined, means: Means): Obstacle | null {
  if (fault) return { kind: 'draft', message: fault }
  const needsPlan = means.hasPlan ? null : planRequirement(request)
  if (needsPlan) return { kind: 'plan', message: needsPlan }
  const { expectedCost = 0 } = request
  if (means.credits === undefined || means.credits >= expectedCost) return null
  const message = `This costs ${formatCredits(expectedCost)} and you have ${means.credits}.`
  return { kind: 'credits', message }
}

/** The request that Generate would send, priced and checked by the rules that the server applies. */
export function quoteOrder({ order, model }: ResolvedOrder, draft: Draft, means: Means): Quote {
  const { title, length } = MODE_DESCRIPTORS[order.mode]
  if (!model) {
    const message = `This server has no model for ${title}.`
    return { request: order, cost: null, obstacle: { kind: 'draft', message } }
  }
  const promptFault = promptSchema.safeParse(draft.prompt).error?.issues[0]?.message
  const shots = promptFault
    ? {}
    : shotOrderFields(draft.shots, { order, model, photo: plannedPhoto(draft) })
  const expectedCost = priceOrder(order, model)
  const request = { ...order, ...shots, expectedCost }
  return {
    request,
    cost: length.from === 'source' && billedSeconds(order) === 0 ? null : expectedCost,
    obstacle: findObstacle(request, promptFault ?? checkOrder(request, model)?.message, means)
  }
}
