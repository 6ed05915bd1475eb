import {
  effectivePrompt,
  isMultiShot,
  shotsToRedo,
  UserFacingError,
  type NewJob,
  type Order,
  type RetakeRequest,
  type RetryRequest
} from '@photovideo/domain'
import { notFound, Refusal } from '../errors'
import type { Services } from '../services'
import { requireValid, type Placement } from './placeOrder'
import { resolveInputs, reuseInput } from './resolveInputs'
import { orderOf, readOwnJob, requireFiles } from './storedJob'
import type { JobKey } from './transitions'

export async function planNewJob(
  services: Services,
  installId: string,
  { expectedCost, ...request }: NewJob
): Promise<Placement> {
  const inputs = await resolveInputs(services, installId, request.mode, request.inputs)
  const order: Order = {
    ...request,
    // The limits on size are for uploads; a file that is here already has none.
    inputs: inputs.map((input) => ({ ...input, bytes: input.source ? undefined : input.bytes }))
  }
  if (isMultiShot(order) && !order.shotPlan) {
    requireValid(services.studio, order)
    const { mode, seconds = 0, shots } = order
    const prompt = effectivePrompt(order)
    order.shotPlan = await services.studio.planShots({ prompt, mode, seconds, shots })
  }
  return { order, inputs, expectedCost }
}

export async function planRetry(
  services: Services,
  { id, installId }: JobKey,
  { expectedCost }: RetryRequest
): Promise<Placement> {
  const job = await readOwnJob(services.db, installId, id)
  if (job.status !== 'refunded') {
    throw new Refusal(409, 'not_failed', 'Only a failed job can be retried.')
  }
  requireFiles(job)
  if (job.inputs.some((input) => !input.complete)) {
    throw new Refusal(409, 'inputs_missing', 'This job has no usable files. Start it again.')
  }
  return {
    order: orderOf(job),
    inputs: job.inputs.map((input) => reuseInput(services, input)),
    expectedCost,
    parent: { job, retakenShot: job.retakenShot, discardedShots: [] }
  }
}

export async function planRetake(
  services: Services,
  { id, installId }: JobKey,
  index: number,
  { shot, expectedCost }: RetakeRequest
): Promise<Placement> {
  const job = await readOwnJob(services.db, installId, id)
  const original = job.shotPlan?.[index]
  if (!job.shotPlan || !original) throw notFound('shot')
  if (job.status !== 'succeeded') {
    throw new Refusal(409, 'not_finished', 'Only a finished video can have a shot retaken.')
  }
  requireFiles(job)
  if (shot && shot.seconds !== original.seconds) {
    const message = `Shot ${index + 1} must stay ${original.seconds} s long in a retake.`
    throw new UserFacingError('invalid_shot_plan', message)
  }
  const shotPlan = job.shotPlan.with(index, shot ?? original)
  return {
    order: { ...orderOf(job), shotPlan },
    inputs: job.inputs.map((input) => reuseInput(services, input)),
    expectedCost,
    parent: { job, retakenShot: index, discardedShots: shotsToRedo(shotPlan, index) }
  }
}
