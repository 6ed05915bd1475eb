import { createHash } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import type { Db } from '../db/database'
import { deletedJobs, jobs } from '../db/schema'
import { Refusal } from '../errors'

/** Who is ordering, and how to know the same order when it comes again. */
export interface Caller {
  installId: string
  idempotencyKey: string | null
  requestHash: string
}

/** Pass the parsed request: its schema has put the keys in one order. */
export function identify(installId: string, key: string | undefined, request: unknown): Caller {
  const requestHash = createHash('sha256').update(JSON.stringify(request)).digest('hex')
  return { installId, idempotencyKey: key ?? null, requestHash }
}

/** The id of the job that this very call has made before, if it has. */
export async function findEarlierJob(db: Db, caller: Caller): Promise<string | undefined> {
  const { installId, idempotencyKey: key } = caller
  if (key === null) return undefined
  const [job] = await db
    .select({ id: jobs.id, requestHash: jobs.requestHash })
    .from(jobs)
    .where(and(eq(jobs.installId, installId), eq(jobs.idempotencyKey, key)))
  if (job?.requestHash === caller.requestHash) return job.id
  if (job) {
    throw new Refusal(409, 'key_reused', 'This Idempotency-Key was used for another request.')
  }
  const isThisKey = and(eq(deletedJobs.installId, installId), eq(deletedJobs.idempotencyKey, key))
  if (await db.$count(deletedJobs, isThisKey)) {
    throw new Refusal(409, 'job_deleted', 'This request made a job that has since been deleted.')
  }
  return undefined
}
