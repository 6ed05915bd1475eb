import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { jobs } from '../db/schema'
import { findJobRecord } from '../jobs/storedJob'
import { HANDOVER } from '../providers/provider'
import { ScriptedModels } from '../testing/ScriptedModels'
import { DATABASES } from '../testing/testDatabases'
import { textOrder } from '../testing/TestUser'
import { useScriptedServer } from '../testing/useScriptedServer'
import { runJob } from './runJob'
import { startJobWorker } from './startJobWorker'

const NEVER = new AbortController().signal

describe.each(DATABASES)('workers on the %s database', (database) => {
  const suite = useScriptedServer({ database, worker: false })

  it('hand a job over when stopped, with its folder, progress and deadline', async () => {
    const { services } = suite.server
    const [first, second] = [new ScriptedModels(), new ScriptedModels()]
    const user = await suite.newUser()
    const job = await user.order(textOrder())
    const stopFirst = await startJobWorker(services, first.render)
    const before = await first.started(job)
    before.hooks.onProgress({ overall: 0.6, shots: [] })
    await user.waitFor(job.id, ({ progress }) => progress === 60)
    const { deadline } = (await findJobRecord(services.db, job.id))!
    await stopFirst()
    expect(before.hooks.signal.reason).toBe(HANDOVER)

    const stopSecond = await startJobWorker(services, second.render)
    const later = await second.started(job)
    expect(later.work).toEqual({ ...before.work, scratchFolder: later.work.scratchFolder })
    expect(await findJobRecord(services.db, job.id)).toMatchObject({
      progress: 60,
      deadline,
      handovers: 1
    })
    later.succeed()
    expect((await user.finished(job)).status).toBe('succeeded')
    await stopSecond()
  })

  it('ignore a worker that was given up for dead and comes back', async () => {
    const { services } = suite.server
    const [stalled, successor] = [new ScriptedModels(), new ScriptedModels()]
    const user = await suite.newUser()
    const job = await user.order(textOrder())
    const stale = runJob(services, stalled.render, job.id, NEVER).catch((error) => error)
    const staleRun = await stalled.started(job)
    const current = runJob(services, successor.render, job.id, NEVER)
    const currentRun = await successor.started(job)

    staleRun.fail(new Error('Too late.'))
    await stale
    expect((await user.job(job.id)).status).toBe('running')
    currentRun.succeed()
    await current
    expect([(await user.job(job.id)).status, await user.credits()]).toEqual(['succeeded', 35])
  })

  it('refund a job that has crashed five of them', async () => {
    const { services } = suite.server
    const user = await suite.newUser()
    const job = await user.order(textOrder())
    await services.db.update(jobs).set({ status: 'running', attempt: 5 }).where(eq(jobs.id, job.id))
    await runJob(services, suite.models.render, job.id, NEVER)
    expect([(await user.job(job.id)).errorCode, await user.credits()]).toEqual([
      'worker_crashed',
      40
    ])
  })
})
