import { setImmediate } from 'node:timers/promises'
import { isUnfinished } from '@photovideo/domain'
import { eq } from 'drizzle-orm'
import { shredDeletedJobs } from '../db/embeddedUpkeep'
import { deletedJobs, jobs } from '../db/schema'
import { changeInstall } from '../installs/installs'
import type { Services } from '../services'
import { bookCleanup } from '../storage/cleanups'
import { removePath } from '../storage/jobFiles'
import { findJobRecord } from './storedJob'
import { refund, type JobKey } from './transitions'

const CANCELLED = { code: 'cancelled', message: 'The job was deleted.' }

/** An unfinished job is refunded, and its worker stops when it finds the row gone. */
export async function deleteJob(services: Services, { id, installId }: JobKey): Promise<boolean> {
  const deleted = await changeInstall(services.db, installId, async (change) => {
    const { tx, position } = change
    const job = await findJobRecord(tx, id)
    if (job?.installId !== installId) return false
    if (isUnfinished(job.status)) await refund(services, change, job, CANCELLED)
    const { idempotencyKey } = job
    await tx.delete(jobs).where(eq(jobs.id, id))
    await tx.insert(deletedJobs).values({ installId, change: position, jobId: id, idempotencyKey })
    await bookCleanup(services, tx, id)
    return true
  })
  if (deleted) await removePath(services.files.folder(id))
  return deleted
}

export async function deleteAllJobs(services: Services, installId: string): Promise<void> {
  const owned = await services.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(eq(jobs.installId, installId))
  for (const { id } of owned) {
    await deleteJob(services, { id, installId })
    // The embedded database answers without yielding, and other requests are waiting.
    await setImmediate()
  }
  if (services.embedded && owned.length > 0) await shredDeletedJobs(services)
}
