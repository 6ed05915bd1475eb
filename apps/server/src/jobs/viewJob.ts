import { LIMITS, type Job, type JobInput } from '@photovideo/domain'
import type { InputRecord } from '../db/schema'
import type { Services } from '../services'
import { after, DAY } from '../time'
import { hasExpired, orderOf, priceJob, type StoredJob } from './storedJob'

/**
 * The feed sends a job only when it changes, so its pictures' links must not lapse in a client's
 * cache: they last from its creation until well after its files are gone.
 */
const PICTURE_LINK_MS = 2 * LIMITS.retentionDays * DAY

function retryCost({ studio }: Services, job: StoredJob): number | null {
  if (job.status !== 'refunded' || hasExpired(job)) return null
  const model = studio.find(job.modelId)?.offer.model
  if (!model || job.inputs.some((input) => !input.complete)) return null
  return priceJob(orderOf(job), model, job.retakenShot)
}

export function viewJob(services: Services, job: StoredJob): Job {
  const until = after(PICTURE_LINK_MS, job.createdAt)
  const picture = (kind: 'preview' | 'thumbnail', id: string): string | null =>
    hasExpired(job) ? null : services.links.sign({ kind, id, name: `${kind}.jpg` }, until)
  const viewInput = (input: InputRecord): JobInput => ({
    ...input,
    previewUrl: input.complete ? picture('preview', input.id) : null
  })
  const inputs = job.inputs.map(viewInput)
  const [output] = job.outputs
  // The route's response schema drops the columns that are not the client's business.
  return {
    ...job,
    inputs,
    multiShot: job.shotPlan !== null,
    shots: job.shotPlan?.length ?? null,
    retryCost: retryCost(services, job),
    thumbnailUrl: output
      ? picture('thumbnail', output.id)
      : (inputs.find((input) => input.previewUrl)?.previewUrl ?? null),
    createdAt: job.createdAt.toISOString(),
    finishedAt: job.finishedAt?.toISOString() ?? null,
    expiresAt: (job.status === 'succeeded' && job.expiresAt?.toISOString()) || null
  }
}
