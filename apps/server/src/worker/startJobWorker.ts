import { setMaxListeners } from 'node:events'
import { and, isNotNull, ne } from 'drizzle-orm'
import { jobs } from '../db/schema'
import { HANDOVER } from '../providers/provider'
import type { Services } from '../services'
import { runJob, type Render } from './runJob'

/** The result stops the worker; its jobs go back to the queue, and remote work runs on. */
export async function startJobWorker(
  services: Services,
  render: Render
): Promise<() => Promise<void>> {
  const { db, queue, log } = services
  if (services.embedded) {
    // The only process that could have been running these is gone: no need to wait for a heartbeat.
    const wasQueued = and(isNotNull(jobs.deadline), ne(jobs.status, 'uploading'))
    for (const job of await db.select().from(jobs).where(wasQueued)) await queue.release(job)
  }

  const stopping = new AbortController()
  setMaxListeners(Infinity, stopping.signal)
  const stopTaking = await queue.work(async (jobId) => {
    await runJob(services, render, jobId, stopping.signal).catch((err) => {
      if (err !== HANDOVER) log.error({ err, jobId }, 'A job could not be settled; it will rerun.')
      // The queue stores what is thrown, and the cause may quote a prompt.
      throw new Error('Interrupted')
    })
  })
  return async () => {
    const stopped = stopTaking()
    stopping.abort(HANDOVER)
    await stopped
  }
}
