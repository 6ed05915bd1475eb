import { rename } from 'node:fs/promises'
import { join } from 'node:path'
import {
  billedSeconds,
  checkOrder,
  checkVideoLength,
  planRequirement,
  priceOrder,
  UserFacingError
} from '@photovideo/domain'
import { acceptUpload } from '@photovideo/media'
import { and, eq } from 'drizzle-orm'
import type { Db } from '../db/database'
import { inputs, type InputRecord } from '../db/schema'
import type { Change } from '../installs/installs'
import { slotOf } from '../jobs/resolveInputs'
import { orderOf, type StoredJob } from '../jobs/storedJob'
import { changeUnfinishedJob, enqueue, refund, updateJob } from '../jobs/transitions'
import type { Services } from '../services'
import { bookCleanup } from '../storage/cleanups'
import { makeParent, removePath } from '../storage/jobFiles'
import { readWallet, viewWallet } from '../wallet/wallets'

export async function isComplete(db: Db, inputId: string): Promise<boolean> {
  return (await db.$count(inputs, and(eq(inputs.id, inputId), eq(inputs.complete, true)))) > 0
}

/** Why the order, priced on the client's word, does not stand at the length that was measured. */
async function recheckOrder(
  { studio }: Services,
  { tx, install }: Change,
  claimed: StoredJob,
  measuredInputs: InputRecord[]
): Promise<UserFacingError | null> {
  const order = orderOf({ ...claimed, inputs: measuredInputs })
  const seconds = billedSeconds(order)
  if (seconds === billedSeconds(orderOf(claimed))) return null
  const model = studio.find(order.modelId)?.offer.model
  if (!model) return new UserFacingError('invalid_model', 'This server has no such model.')
  const problem = checkOrder(order, { ...model, enabled: true })
  if (problem) return new UserFacingError(problem.code, problem.message)

  const cost = priceOrder(order, model)
  const length = `The video is ${seconds} s long`
  const hasPlan = viewWallet(await readWallet(tx, install.walletId)).plan !== 'none'
  const planReason = hasPlan ? null : planRequirement(order)
  if (cost !== claimed.cost) {
    const message = `${length}, so this costs ${cost} credits, not ${claimed.cost}.`
    return new UserFacingError('price_changed', [message, planReason].join(' ').trim())
  }
  return planReason ? new UserFacingError('plan_required', `${length}. ${planReason}`) : null
}

/**
 * Checks a fully received file, stores it without its metadata, and queues the job if it was the
 * last. It throws for an unusable file. A good file that changes the price is kept for Retry: the
 * job is refunded here and the reason is returned.
 */
export function completeInput(
  services: Services,
  job: StoredJob,
  input: InputRecord,
  partPath: string
): Promise<UserFacingError | null> {
  const { files, scratch } = services
  return scratch.use(async (folder) => {
    const destination = join(folder, 'input')
    const previewPath = join(folder, 'preview.jpg')
    const { mime, width, height, durationSec } = await acceptUpload({
      path: partPath,
      kind: input.kind,
      destination,
      previewPath
    })
    const fault = durationSec && checkVideoLength(slotOf(job.mode, input.role)!, durationSec)
    if (fault) throw new UserFacingError('invalid_input', fault)

    const refusal = await changeUnfinishedJob(services, job, async (change, current) => {
      const { tx } = change
      if (await isComplete(tx, input.id)) return null
      await rename(destination, await makeParent(files.input(job.id, input.id)))
      await rename(previewPath, files.preview(job.id, input.id))
      await tx
        .update(inputs)
        .set({ mime, width, height, durationSec, received: input.bytes, complete: true })
        .where(eq(inputs.id, input.id))
      await bookCleanup(services, tx, job.id)

      const all = await tx.select().from(inputs).where(eq(inputs.jobId, job.id))
      const reason = await recheckOrder(services, change, job, all)
      if (reason) await refund(services, change, current, reason)
      else if (all.every((one) => one.complete)) await enqueue(services, change, current)
      else await updateJob(change, job.id, {})
      return reason
    })
    await removePath(partPath)
    return refusal ?? null
  })
}
