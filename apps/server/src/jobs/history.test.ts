import { spawnSync } from 'node:child_process'
import { UserFacingError, type Job } from '@photovideo/domain'
import { sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { changeInstall } from '../installs/installs'
import { filesIn, makePhoto } from '../testing/fixtures'
import { storeCopies } from '../testing/storeCopies'
import { DATABASES } from '../testing/testDatabases'
import { Mirror, photoOrder, textOrder, until } from '../testing/TestUser'
import { useScriptedServer } from '../testing/useScriptedServer'
import { updateJob } from './transitions'

const BLOCKED = new UserFacingError('content_blocked', 'The model refused this.')
const photo = await makePhoto()

describe.each(DATABASES)("an install's history on the %s database", (database) => {
  const suite = useScriptedServer({ database })
  const { models, newUser } = suite
  const filesHolding = (text: string) =>
    spawnSync('grep', ['-rlF', text, suite.server.dataDir], { encoding: 'utf8' }).stdout

  describe('retention', () => {
    it('removes inputs and outputs after 30 days, and tells the feed', async () => {
      const user = await newUser()
      const job = await suite.succeed(user, await user.orderWithPhoto(photo))
      const [output] = await user.outputs(job.id)
      const { cursor } = await user.feed()
      await suite.server.sweep(29)
      expect(String(await user.download(output!.url))).toBe(job.id)

      await suite.server.sweep(30.1)
      expect(await filesIn(suite.server.services.files.folder(job.id))).toEqual([])
      expect((await user.feed(cursor)).jobs).toMatchObject([{ id: job.id, thumbnailUrl: null }])
      expect((await user.call('GET', `/jobs/${job.id}/outputs`)).body.code).toBe('expired')
      expect((await user.call('GET', output!.url)).status).toBe(410)
      const reuse = photoOrder(0, { inputs: [{ role: 'image', inputId: job.inputs[0]!.id }] })
      expect((await user.tryOrder(reuse)).status).toBe(410)
    })

    it('deletes all data, leaving no file, prompt or message, and keeps the wallet', async () => {
      const [user, other] = [await newUser({ credits: 100 }), await newUser()]
      const kept = await suite.finishedVideo(other)
      const prompt = 'push in on my secret garden'
      await suite.succeed(user, await user.orderWithPhoto(photo, { prompt }))
      await suite.fail(user, await user.orderWithPhoto(photo, { prompt }), BLOCKED)
      await models.started(await user.orderWithPhoto(photo, { prompt }))
      await user.upload((await user.order(photoOrder(999, { prompt }))).id, photo.subarray(0, 9))

      expect((await user.call('DELETE', `/installs/${user.id}/data`)).status).toBe(204)
      expect(await user.feed()).toMatchObject({ jobs: [], wallet: { credits: 120 } })
      const left = await filesIn(`${suite.server.dataDir}/jobs`)
      expect(left.filter((path) => !path.startsWith(kept.id))).toEqual([])
      const { db } = suite.server.services
      const tables = await db.execute<{ name: string }>(
        sql`select schemaname || '.' || tablename as name from pg_tables
            where schemaname in ('public', 'pgboss')`
      )
      for (const { name } of tables.rows) {
        const { rows } = await db.execute(sql.raw(`select t::text from ${name} t`))
        expect(JSON.stringify(rows)).not.toContain('secret garden')
      }
      expect(filesHolding('secret garden')).toBe('')
      expect(await other.outputs(kept.id)).toHaveLength(1)
    })

    it("leaves one deleted job's prompt in no file of the data folder", async () => {
      const user = await newUser()
      const job = await suite.finishedVideo(user, { prompt: 'a beach where I proposed' })
      await suite.server.services.db.execute(sql`analyze jobs`)
      expect(filesHolding('I proposed') !== '').toBe(database === 'embedded')
      await user.call('DELETE', `/jobs/${job.id}`)
      await until(() => filesHolding('I proposed') === '')
    })
  })

  describe('polling', () => {
    it('matches a full fetch while jobs change and are deleted at once', async () => {
      const user = await newUser({ credits: 1000 })
      const mirror = new Mirror(user)
      let busy = true
      const polling = (async () => {
        while (busy) await mirror.poll()
      })()
      await Promise.all(
        Array.from({ length: 16 }, async (_, index) => {
          const job = await user.order(textOrder())
          if (index % 3 === 0) await user.call('DELETE', `/jobs/${job.id}`)
          else await (index % 2 ? suite.succeed(user, job) : suite.fail(user, job, BLOCKED))
        })
      )
      busy = false
      await polling
      expect(await mirror.poll()).toEqual(await new Mirror(user).poll())
      expect(mirror.jobs.size).toBe(10)
    })

    it('pages through jobs and deletions that share one timestamp', async () => {
      const user = await newUser()
      const job = await suite.finishedVideo(user)
      const { db } = suite.server.services
      await storeCopies(db, job, { jobs: 230, deletions: 2300 })
      const seen = { jobs: new Set<string>(), deleted: new Set<string>(), pages: 0 }
      let page = { cursor: '', hasMore: true }
      for (; page.hasMore; seen.pages++) {
        const feed = (page = await user.feed(page.cursor))
        feed.jobs.forEach(({ id }) => seen.jobs.add(id))
        feed.deletedIds.forEach((id) => seen.deleted.add(id))
      }
      expect([seen.jobs.size, seen.deleted.size, seen.pages > 3]).toEqual([231, 2300, true])
      expect(await user.feed(page.cursor)).toMatchObject({
        jobs: [],
        deletedIds: [],
        cursor: page.cursor
      })
      await db.execute(sql`delete from jobs where install_id = ${user.id} and id <> ${job.id}`)
    })

    it('starts over for a cursor from the future, and refuses one that is no cursor', async () => {
      const user = await newUser()
      await user.order(photoOrder(1))
      expect((await user.feed('999999')).jobs).toHaveLength(1)
      expect((await user.call('GET', '/jobs?since=2027-01-01')).status).toBe(422)
    })

    // One connection cannot commit out of order.
    if (database === 'embedded') return

    it('does not step over a late commit', async () => {
      const user = await newUser()
      const late = await user.order(photoOrder(1))
      const mirror = new Mirror(user)
      let next: Promise<Job> | undefined
      await changeInstall(suite.server.services.db, user.id, async (change) => {
        await updateJob(change, late.id, { progress: 7 })
        next = user.order(photoOrder(1))
        const waiting = sql`select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`
        await until(async () => (await suite.server.services.db.execute(waiting)).rows.length)
        expect((await mirror.poll()).get(late.id)!.progress).toBe(0)
      })
      await next
      expect([...(await mirror.poll()).values()].map(({ progress }) => progress)).toEqual([7, 0])
    })
  })
})
