import { setTimeout as pause } from 'node:timers/promises'
import { and, eq, gt, isNotNull } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { jobs, outputs } from '../db/schema'
import { auditBooks } from '../testing/auditBooks'
import { POSTGRES_URL } from '../testing/testDatabases'
import { TestUser, textOrder, until } from '../testing/TestUser'
import { useDeployment } from '../testing/useDeployment'

describe.runIf(POSTGRES_URL)('two APIs and three workers on PostgreSQL', () => {
  it('finish 200 jobs once each while one worker is killed', async (test) => {
    const deployment = await useDeployment('postgres', test)
    const apis = await Promise.all([1, 2].map(() => deployment.serve('--no-worker')))
    const urls = apis.map(({ url }) => url)
    const db = await deployment.openDb()

    const users = await Promise.all(Array.from({ length: 10 }, () => TestUser.register(urls[0]!)))
    const order = textOrder({ modelId: 'stand-in', seconds: 1 })
    await Promise.all(
      users.map(async ({ id, token }) => {
        const viaEach = urls.map((url) => new TestUser(url, id, token))
        for (let count = 0; count < 20; count++) {
          // Both APIs get every order, as they would after a reply was lost.
          const [one, other] = await Promise.all(viaEach.map((via) => via.order(order, `${count}`)))
          expect(one!.id).toBe(other!.id)
        }
      })
    )
    const workers = await Promise.all([1, 2, 3].map(() => deployment.worker()))
    // Each runs four at once, so the doomed one is in the middle of four.
    await until(async () => (await db.$count(jobs, eq(jobs.status, 'running'))) === 12)
    await workers[0]!.stop('SIGKILL')
    while (await db.$count(jobs, isNotNull(jobs.deadline))) await pause(250)

    const succeeded = eq(jobs.status, 'succeeded')
    expect(await Promise.all([db.$count(jobs, succeeded), db.$count(outputs)])).toEqual([200, 200])
    expect(await db.$count(jobs, and(succeeded, gt(jobs.attempt, 1)))).toBeGreaterThan(0)
    expect(await auditBooks(db)).toEqual([])
    expect(await Promise.all(users.map((user) => user.credits()))).toEqual(Array(10).fill(0))

    const [user] = users
    const [output] = await user!.outputs((await user!.feed()).jobs[0]!.id)
    expect((await fetch(urls[1] + output!.url)).status).toBe(200)
  }, 600_000)
})
