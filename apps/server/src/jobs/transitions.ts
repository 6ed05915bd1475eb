import { isUnfinished, LIMITS, type UserFacingError } from '@photovideo/domain'
import { and, eq, isNotNull, ne } from 'drizzle-orm'
import { jobs, type JobRecord } from '../db/schema'
import { changeInstall, type Change } from '../installs/installs'
import type { Services } from '../services'
import { bookCleanup, tidyJobFolder } from '../storage/cleanups'
import { after, DAY, MINUTE } from '../time'
import { settleHold } from '../wallet/holds'
import { findJobRecord } from './storedJob'

export type JobKey = Pick<JobRecord, 'id' | 'installId'>
export type Failure = Pick<UserFacingError, 'code' | 'message'>

/** An upload may pause this long. */
export const UPLOAD_PAUSE_MS = DAY

/** Runs `write` on the job as it now is, under its install's lock; not at all if it has ended. */
export function changeUnfinishedJob<Result>(
  { db }: Services,
  { id, installId }: JobKey,
  write: (change: Change, job: JobRecord) => Promise<Result>
): Promise<Result | undefined> {
  return changeInstall(db, installId, async (change) => {
    const job = await findJobRecord(change.tx, id)
    return job && isUnfinished(job.status) ? write(change, job) : undefined
  })
}

export async function updateJob(
  { tx, position }: Change,
  jobId: string,
  values: Partial<JobRecord>
): Promise<void> {
  await tx
    .update(jobs)
    .set({ ...values, change: position })
    .where(eq(jobs.id, jobId))
}

/** Each job ranks below its install's earlier ones, so a newcomer goes before anyone's backlog. */
export async function enqueue(services: Services, change: Change, job: JobRecord): Promise<void> {
  const ahead = await change.tx.$count(
    jobs,
    and(
      eq(jobs.installId, job.installId),
      isNotNull(jobs.deadline),
      ne(jobs.status, 'uploading'),
      eq(jobs.queue, job.queue)
    )
  )
  const deadline = after(services.limits.queueMinutes * MINUTE)
  await updateJob(change, job.id, { status: 'queued', deadline })
  await services.queue.add(change.tx, job, -ahead)
}

/** The one way out of the unfinished states: status, money and queue change together. */
export async function endJob(
  services: Services,
  change: Change,
  job: JobRecord,
  ending: Partial<JobRecord> & { status: 'succeeded' | 'refunded' }
): Promise<void> {
  const { tx, install } = change
  const finishedAt = new Date()
  const expiresAt = after(LIMITS.retentionDays * DAY, finishedAt)
  await updateJob(change, job.id, { ...ending, finishedAt, expiresAt, deadline: null })
  await settleHold(tx, install.walletId, job, ending.status === 'succeeded' ? 'keep' : 'refund')
  if (job.status === 'uploading') await bookCleanup(services, tx, job.id)
  else await services.queue.remove(tx, job)
}

export function refund(
  services: Services,
  change: Change,
  job: JobRecord,
  { code, message }: Failure
): Promise<void> {
  const ending = { status: 'refunded', errorCode: code, errorMessage: message } as const
  return endJob(services, change, job, ending)
}

/** Fails and refunds a job, unless it has ended or `stillApplies` says that things have moved on. */
export async function failJob(
  services: Services,
  key: JobKey,
  failure: Failure,
  stillApplies: (job: JobRecord, change: Change) => boolean | Promise<boolean>
): Promise<void> {
  await changeUnfinishedJob(services, key, async (change, job) => {
    if (await stillApplies(job, change)) await refund(services, change, job, failure)
  })
  await tidyJobFolder(services, key.id)
}
