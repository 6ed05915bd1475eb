import { and, lte, not } from 'drizzle-orm'
import { vacuum, watchForDeletions } from '../db/embeddedUpkeep'
import { jobs, type JobRecord } from '../db/schema'
import { changeInstall } from '../installs/installs'
import { failJob, updateJob, type Failure } from '../jobs/transitions'
import type { Services } from '../services'
import { bookCleanup, runDueCleanups, tidyJobFolder } from '../storage/cleanups'
import { MINUTE, repeat, SECOND } from '../time'

const EXPIRIES_AT_ONCE = 200

function lateness({ status }: JobRecord): Failure {
  if (status === 'uploading') {
    return { code: 'upload_abandoned', message: 'The upload was not finished within 24 hours.' }
  }
  const message =
    status === 'queued' ? 'The job waited too long for its turn.' : 'The model took too long.'
  return { code: 'timed_out', message }
}

async function refundOverdue(services: Services, now: Date): Promise<void> {
  for (const job of await services.db.select().from(jobs).where(lte(jobs.deadline, now))) {
    await failJob(services, job, lateness(job), ({ deadline }) => deadline! <= now)
  }
}

/** The row stays, so that the Library can say that it expired. */
async function removeExpired(services: Services, now: Date): Promise<void> {
  const expired = await services.db
    .select({ id: jobs.id, installId: jobs.installId })
    .from(jobs)
    .where(and(not(jobs.filesRemoved), lte(jobs.expiresAt, now)))
    .limit(EXPIRIES_AT_ONCE)
  for (const { id, installId } of expired) {
    await changeInstall(services.db, installId, async (change) => {
      await updateJob(change, id, { filesRemoved: true })
      await bookCleanup(services, change.tx, id)
    })
    await tidyJobFolder(services, id)
  }
}

/** Everything that happens by the clock. Any number of processes may run it at once. */
export async function sweep(services: Services, now: Date): Promise<void> {
  await refundOverdue(services, now)
  await removeExpired(services, now)
  await runDueCleanups(services, now)
  await services.scratch.removeAbandoned()
}

export function startSweeper(services: Services): () => Promise<void> {
  const { db, embedded, log } = services
  const onError = (err: unknown): void => log.error({ err }, 'A sweep failed.')
  const shredIfNeeded = watchForDeletions(services)
  async function round(): Promise<void> {
    if (embedded) await shredIfNeeded().catch(onError)
    await sweep(services, new Date())
  }
  const stops = [repeat(2 * SECOND, round, onError)]
  if (embedded) stops.push(repeat(10 * MINUTE, () => vacuum(db), onError))
  return async () => {
    await Promise.all(stops.map((stop) => stop()))
  }
}
