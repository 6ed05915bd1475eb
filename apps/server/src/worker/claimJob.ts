import { eq } from 'drizzle-orm'
import { inputs, type InputRecord, type JobRecord } from '../db/schema'
import { findJobRecord } from '../jobs/storedJob'
import { changeUnfinishedJob, refund, updateJob } from '../jobs/transitions'
import type { Services } from '../services'
import { after, MINUTE } from '../time'

export type ClaimedJob = JobRecord & { inputs: InputRecord[] }

/** So that a job which itself kills workers cannot do it for ever. */
const MAX_CRASHES = 5

const CRASHED = { code: 'worker_crashed', message: 'The server kept stopping during this job.' }

function renderDeadline({ limits, studio }: Services, job: ClaimedJob): Date {
  const model = studio.find(job.modelId)?.offer.model
  if (model?.kind === 'generative') return after(limits.generativeMinutes * MINUTE)
  const seconds = job.inputs.reduce(
    (sum, input) => sum + (input.durationSec ?? 0),
    job.seconds ?? 0
  )
  return after((limits.renderMinutes + limits.renderMinutesPerSecond * seconds) * MINUTE)
}

/** Takes a job over from whoever had it. Undefined if it has ended. */
export async function claimJob(services: Services, jobId: string): Promise<ClaimedJob | undefined> {
  const key = await findJobRecord(services.db, jobId)
  if (!key) return undefined
  return changeUnfinishedJob(services, key, async (change, row) => {
    if (row.attempt - row.handovers >= MAX_CRASHES) {
      await refund(services, change, row, CRASHED)
      return undefined
    }
    const ofJob = change.tx.select().from(inputs).where(eq(inputs.jobId, jobId))
    const job = { ...row, inputs: await ofJob.orderBy(inputs.position) }
    const claim = {
      status: 'running',
      attempt: row.attempt + 1,
      // Set once, so that restarts cannot keep a hung job alive.
      deadline: row.status === 'running' ? row.deadline : renderDeadline(services, job)
    } as const
    await updateJob(change, jobId, claim)
    return { ...job, ...claim }
  })
}
