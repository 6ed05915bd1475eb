import { execFile } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import { utimes } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as pause } from 'node:timers/promises'
import { promisify } from 'node:util'
import { sql } from 'drizzle-orm'
import { describe, it } from 'vitest'
import { jobFiles } from '../storage/jobFiles'
import { auditBooks } from '../testing/auditBooks'
import { filesIn, makePhoto } from '../testing/fixtures'
import { DATABASES, POSTGRES_URL } from '../testing/testDatabases'
import { photoOrder, TestUser, until } from '../testing/TestUser'
import { useDeployment } from '../testing/useDeployment'

/** Each job is interrupted three times, which makes 21 kills in all. */
const JOBS = POSTGRES_URL ? { embedded: 3, postgres: 4 } : { embedded: 7, postgres: 0 }

const photo = await makePhoto('640x480')

async function ffmpegsIn(dataDir: string) {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-ww', '-o', 'args'], {
    maxBuffer: 1e8
  })
  return stdout.split('\n').filter((line) => line.includes('ffmpeg') && line.includes(dataDir))
}

describe.concurrent.each(DATABASES)('kill -9 on the %s database', (database) => {
  it('loses nothing and leaves nothing, during upload, render and settlement', async (test) => {
    const { expect } = test
    const deployment = await useDeployment(database, test)
    const { dataDir } = deployment
    const files = jobFiles(dataDir)
    const shared = database === 'postgres' ? await deployment.openDb() : null
    const serve = () => deployment.serve('--test-purchases', ...(shared ? ['--no-worker'] : []))
    let [api, worker] = await Promise.all([serve(), shared && deployment.worker()])
    const user = await TestUser.register(api.url)
    await user.redeem('credits.100')

    // Both stand in for the ten seconds after which a dead holder's claim lapses by itself.
    const ageLock = () => utimes(join(dataDir, 'database.lock'), 0, 0)
    const ageHeartbeats = sql`update pgboss.job set heartbeat_on = now() - interval '1 minute'`

    async function restartApi() {
      await api.stop('SIGKILL')
      if (!shared) await ageLock()
      api = await serve()
      user.url = api.url
    }

    async function restartWorker() {
      if (!shared) return restartApi()
      await worker!.stop('SIGKILL')
      await shared.execute(ageHeartbeats)
      worker = await deployment.worker()
    }

    /** On a busy machine a moment can be missed; the kill then comes just after it. */
    const untilMoment = (jobId: string, hasCome: () => Promise<unknown>) =>
      until(async () => (await hasCome()) || (await user.job(jobId)).finishedAt, 20)

    async function killDuringSettlement(jobId: string, round: number) {
      if (!shared) {
        // The thumbnail is the last file written before the settling transaction.
        const isWritten = () => readdirSync(files.work(jobId)).some((name) => name.endsWith('.jpg'))
        while (!isWritten()) await pause(1)
        await pause(4 * round)
        return restartWorker()
      }
      // With the wallet held here, the settlement stops half-way through its writes.
      await shared.transaction(async (tx) => {
        await tx.execute(sql`select from wallets for no key update`)
        const stuck = sql`select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock' and query like '%wallets%'`
        await untilMoment(jobId, async () => (await shared.execute(stuck)).rows.length)
        await worker!.stop('SIGKILL')
      })
      return restartWorker()
    }

    const delivered = new Map<string, Buffer>()
    for (let round = 0; round < JOBS[database]; round++) {
      // Each has a length of its own, so that the stand-in has to run ffmpeg for it.
      const changes = { modelId: 'stand-in', resolution: '480p', seconds: 3 + round } as const
      const job = await user.order(photoOrder(photo.length, changes))
      await user.upload(job.id, photo.subarray(0, 1000))
      await user.beginUpload(job.id, photo.subarray(1000, -1000), 1000)
      await restartApi()
      const offset = (await user.job(job.id)).inputs[0]!.received
      expect(offset).toBeGreaterThanOrEqual(1000)
      expect((await user.upload(job.id, photo.subarray(offset), { offset })).status).toBe(200)

      await untilMoment(job.id, async () => (await ffmpegsIn(dataDir)).length)
      await restartWorker()
      await killDuringSettlement(job.id, round)

      expect((await user.finished(job)).status).toBe('succeeded')
      const outputs = await user.outputs(job.id)
      expect(outputs).toMatchObject([{ durationSec: expect.closeTo(changes.seconds, 1) }])
      delivered.set(outputs[0]!.url, await user.download(outputs[0]!.url))
      expect(existsSync(files.parts(job.id))).toBe(false)
    }

    const { jobs, wallet } = await user.feed()
    expect(jobs).toHaveLength(JOBS[database])
    expect(wallet.credits).toBe(jobs.reduce((left, { cost }) => left - cost, 140))
    for (const [url, bytes] of delivered)
      expect((await user.download(url)).equals(bytes)).toBe(true)
    await until(async () => (await filesIn(join(dataDir, 'scratch'))).length === 0)
    expect(await ffmpegsIn(dataDir)).toEqual([])
    const kept = await Promise.all(
      jobs.map(async ({ id }) => (await filesIn(files.folder(id))).length)
    )
    expect(kept).toEqual(jobs.map(() => 4)) // The photo, its preview, the video and its thumbnail.

    expect(await api.stop()).toBe(0)
    expect(await auditBooks(shared ?? (await deployment.openDb()))).toEqual([])
  }, 600_000)
})
