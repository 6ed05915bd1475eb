import { eq, isNull, max, sql } from 'drizzle-orm'
import type { Services } from '../services'
import type { Db } from './database'
import { cleanups, jobs } from './schema'

/** The embedded database has no autovacuum. */
export async function vacuum(db: Db): Promise<void> {
  await db.execute(sql`vacuum (analyze)`)
}

/** A deleted row's prompt lingers in the table's file and in the log until both are rewritten. */
export async function shredDeletedJobs({ db, files }: Services): Promise<boolean> {
  // A new log file that cannot be made would stop the database.
  if (!(await files.hasRoom())) return false
  await db.execute(sql`vacuum full ${jobs}`)
  await db.execute(sql`select pg_switch_wal()`)
  await db.execute(sql`checkpoint`)
  return true
}

/** Returns a task that shreds if jobs have been deleted since its last run, or before a crash. */
export function watchForDeletions(services: Services): () => Promise<void> {
  let shreddedUpTo = new Date(0)
  return async () => {
    const [deletions] = await services.db
      .select({ latest: max(cleanups.dueAt) })
      .from(cleanups)
      .leftJoin(jobs, eq(jobs.id, cleanups.jobId))
      .where(isNull(jobs.id))
    if (!deletions?.latest || deletions.latest <= shreddedUpTo) return
    if (await shredDeletedJobs(services)) shreddedUpTo = deletions.latest
  }
}
