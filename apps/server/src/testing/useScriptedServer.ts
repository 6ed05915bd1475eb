import type { Job, NewJob } from '@photovideo/domain'
import { afterAll, afterEach, beforeAll, expect } from 'vitest'
import { jobs } from '../db/schema'
import { deleteJob } from '../jobs/deleteJob'
import { openLog } from '../log'
import { auditBooks } from './auditBooks'
import { ScriptedModels } from './ScriptedModels'
import { startTestServer, type TestServer, type TestServerOptions } from './startTestServer'
import { TestUser, textOrder } from './TestUser'

/** One server for a suite. After each test the books must balance, and running jobs are ended. */
export function useScriptedServer(options: TestServerOptions = {}, concurrency?: number) {
  const models = new ScriptedModels(concurrency)
  const suite = {
    models,
    server: undefined as unknown as TestServer,
    async newUser(gift?: Parameters<TestServer['grant']>[1]) {
      const user = await TestUser.register(suite.server.url)
      if (gift) await suite.server.grant(user.id, gift)
      return user
    },
    async succeed(user: TestUser, job: Job) {
      ;(await models.started(job)).succeed()
      return user.finished(job)
    },
    async fail(user: TestUser, job: Job, error: unknown) {
      ;(await models.started(job)).fail(error)
      return user.finished(job)
    },
    async finishedVideo(user: TestUser, changes: Partial<NewJob> = {}) {
      return suite.succeed(user, await user.order(textOrder(changes)))
    }
  }

  beforeAll(async () => {
    const { studio, render } = models
    suite.server = await startTestServer({ studio, render, log: openLog('silent'), ...options })
  })
  afterEach(async () => {
    const { services } = suite.server
    for (const job of await services.db.select().from(jobs)) await deleteJob(services, job)
    for (const run of models.runs.values()) run.succeed()
    models.runs.clear()
    expect(await auditBooks(services.db)).toEqual([])
  })
  afterAll(() => suite.server?.close())
  return suite
}
