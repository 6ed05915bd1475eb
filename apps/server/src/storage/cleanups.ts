import { and, eq, lte } from 'drizzle-orm'
import type { Db } from '../db/database'
import { cleanups, jobs } from '../db/schema'
import { partsFolder } from '../pipeline/keptFiles'
import type { Services } from '../services'
import { after, SECOND } from '../time'
import { removePath } from './jobFiles'

/** Books a later `tidyJobFolder`, in case this process dies first or another is still writing. */
export async function bookCleanup(services: Services, db: Db, jobId: string): Promise<void> {
  const dueAt = after(services.limits.litterSeconds * SECOND)
  await db
    .insert(cleanups)
    .values({ jobId, dueAt })
    .onConflictDoUpdate({ target: cleanups.jobId, set: { dueAt } })
}

/** Removes whatever the job's row no longer accounts for. */
export async function tidyJobFolder({ db, files }: Services, jobId: string): Promise<void> {
  const [job] = await db
    .select({ status: jobs.status, filesRemoved: jobs.filesRemoved })
    .from(jobs)
    .where(eq(jobs.id, jobId))
  if (!job || job.filesRemoved) return removePath(files.folder(jobId))
  if (job.status !== 'uploading') await removePath(files.parts(jobId))
  // What a killed worker was writing, if no other took the job up.
  if (job.status === 'refunded') await removePath(partsFolder({ folder: files.work(jobId) }))
}

export async function runDueCleanups(services: Services, now: Date): Promise<void> {
  const isDue = lte(cleanups.dueAt, now)
  for (const { jobId } of await services.db.select().from(cleanups).where(isDue)) {
    await tidyJobFolder(services, jobId)
    await services.db.delete(cleanups).where(and(eq(cleanups.jobId, jobId), isDue))
  }
}
