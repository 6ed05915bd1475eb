import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import {
  BUILT_IN,
  UserFacingError,
  type Job,
  type Model,
  type NewJob,
  type Shot
} from '@photovideo/domain'
import { sql } from 'drizzle-orm'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { filesIn, makePhoto } from '../testing/fixtures'
import { DATABASES } from '../testing/testDatabases'
import { photoOrder, textOrder, until, type TestUser } from '../testing/TestUser'
import { useScriptedServer } from '../testing/useScriptedServer'
import { ENDED_ELSEWHERE } from '../worker/followJob'

const BLOCKED = new UserFacingError('content_blocked', 'The model refused this.')

const shot = (seconds: number, changes: Partial<Shot> = {}): Shot => {
  return { prompt: 'a beach', seconds, move: 'pushIn', join: 'cut', ...changes }
}
const PLAN = [shot(1), shot(1.5), shot(2.5, { join: 'continue' })]

const retry = (user: TestUser, job: Job, body?: object, key?: string) =>
  user.call<Job>('POST', `/jobs/${job.id}/retry`, body, key)
const retake = (user: TestUser, job: Job, index: number, body?: object) =>
  user.call<Job>('POST', `/jobs/${job.id}/shots/${index}/retake`, body, randomUUID())

const photo = await makePhoto()

describe.each(DATABASES)('jobs on the %s database', (database) => {
  const suite = useScriptedServer({ database })
  const { models, newUser } = suite

  describe('ordering', () => {
    it('holds the price, reports progress and delivers', async () => {
      const user = await newUser()
      const job = await user.orderWithPhoto(photo, { enhancedPrompt: 'slow push in, warm' })
      expect([job.cost, await user.credits()]).toEqual([20, 20])

      const run = await models.started(job)
      expect(run.work.prompt).toBe('slow push in, warm')
      run.hooks.onProgress({ overall: 0.4, shots: [] })
      run.hooks.onProgress({ overall: 0.1, shots: [] })
      expect(await user.waitFor(job.id, ({ progress }) => progress > 0)).toMatchObject({
        status: 'running',
        progress: 40
      })

      const done = await suite.succeed(user, job)
      expect(done).toMatchObject({ status: 'succeeded', progress: 100, prompt: 'slow push in' })
      expect(done).not.toHaveProperty('seed')
      expect((await user.wallet()).history.map(({ amount }) => amount)).toEqual([-20, 40])
      const offered = (await user.call<Model[]>('GET', '/models')).body
      expect(offered.find(({ id }) => id === job.modelId)!.typicalWaitPerSecond).toBeGreaterThan(0)
    })

    it('accepts exactly two of fifty simultaneous 20-credit jobs on 40 credits', async () => {
      const user = await newUser()
      const answers = await Promise.all(
        Array.from({ length: 50 }, () => user.tryOrder(photoOrder(photo.length)))
      )
      const refused = answers.filter(({ status }) => status !== 201)
      expect(refused.map(({ status, body }) => `${status} ${body.code}`)).toEqual(
        Array(48).fill('402 insufficient_credits')
      )
      expect(await user.credits()).toBe(0)
    })

    it('charges once for one key, however often and in whatever order it comes', async () => {
      const user = await newUser()
      const order = photoOrder(photo.length)
      const reordered = Object.fromEntries(Object.entries(order).reverse()) as NewJob
      const jobs = await Promise.all([order, reordered, order].map((one) => user.order(one, 'k')))
      expect(new Set(jobs.map(({ id }) => id)).size).toBe(1)
      expect(await user.credits()).toBe(20)
      expect((await user.tryOrder({ ...order, seconds: 4 }, 'k')).status).toBe(409)
      expect((await (await newUser()).order(order, 'k')).id).not.toBe(jobs[0]!.id)

      await user.call('DELETE', `/jobs/${jobs[0]!.id}`)
      expect((await user.tryOrder(order, 'k')).body.code).toBe('job_deleted')
      expect(await user.credits()).toBe(40)
    })

    it.each<[object, number, RegExp]>([
      [{ expectedCost: 19 }, 409, /20 credits, not 19/],
      [{ resolution: '4K', seconds: 1 }, 403, /4K needs/],
      [{ resolution: '480p', seconds: 11 }, 403, /over 10 s/],
      [{ seconds: 31 }, 422, /1 to 30/],
      [{ modelId: 'nothing' }, 422, /no such model/],
      [{ prompt: ' ' }, 422, /Write a prompt/],
      [{ prompt: 'x'.repeat(2001) }, 422, /^A prompt can be up to 2,000/],
      [{ resolution: '8K' }, 422, /^resolution/],
      [{ inputs: [] }, 422, /Add the photo/],
      [{ inputs: [{ role: 'lastFrame', bytes: 1 }] }, 422, /takes no "lastFrame"/],
      [{ inputs: [{ role: 'image', bytes: 2 ** 40 }] }, 422, /limit is 30 MB/],
      [{ shotPlan: [shot(5)] }, 422, /Shot 2 is missing/],
      [{ shots: 7 }, 422, /Shot 7/],
      [{ shotPlan: [shot(2), shot(2)] }, 422, /Shot 2 ends at 4 s/],
      [{ shotPlan: [shot(2), shot(3, { framing: { x: 2, y: 0, zoom: 1 } })] }, 422, /Shot 2/],
      [{ shotPlan: [shot(2), { ...shot(3), move: 'spin' }] }, 422, /^Shot 2, move/]
    ])('refuses %j for nothing', async (changes, status, message) => {
      const user = await newUser()
      const answer = await user.tryOrder({ ...photoOrder(1), ...changes })
      expect(answer).toMatchObject({ status, body: { message: expect.stringMatching(message) } })
      expect((await user.wallet()).history).toHaveLength(1)
    })

    it('keeps any text as text', async () => {
      const user = await newUser()
      const prompt = `a beach'); drop table jobs; -- "$(x)" \\ 猫 😀`
      const shotPlan = [shot(2, { prompt }), shot(3, { prompt: 'half an emoji \ud83d' })]
      expect(await user.order(textOrder({ prompt, shotPlan }))).toMatchObject({ prompt, shotPlan })
    })

    it('lets an accepted job outlive its plan', async () => {
      const user = await newUser({ plan: 'weekly' })
      const job = await user.order(textOrder({ resolution: '4K' }))
      await suite.server.services.db.execute(sql`update wallets set plan_expires_at = now()`)
      expect((await user.wallet()).plan).toBe('none')
      expect((await user.tryOrder(textOrder({ resolution: '4K' }))).status).toBe(403)
      expect((await suite.succeed(user, job)).status).toBe('succeeded')
    })

    it('takes an earlier result as an input, which outlives it', async () => {
      const user = await newUser()
      const source = await suite.finishedVideo(user)
      const outputId = (await user.outputs(source.id))[0]!.id
      const asPhoto = await user.tryOrder(photoOrder(0, { inputs: [{ role: 'image', outputId }] }))
      expect(asPhoto.body.message).toMatch(/a picture, not a video/)

      const inputs = [{ role: 'sourceVideo', outputId } as const]
      const upscale = { mode: 'upscale', modelId: BUILT_IN.smoothUpscale, inputs } as const
      const job = await user.order({ ...upscale, resolution: '720p', fps: 60 })
      expect(job.cost).toBe(30)
      await user.call('DELETE', `/jobs/${source.id}`)
      const { work } = await models.started(job)
      expect(await readFile(work.inputs[0]!.path, 'utf8')).toBe(source.id)
    })
  })

  describe('failure', () => {
    it('refunds, and Retry charges the full price once with no new upload', async () => {
      const user = await newUser()
      const first = await user.orderWithPhoto(photo)
      expect((await retry(user, first)).status).toBe(409)
      const failed = await suite.fail(user, first, BLOCKED)
      expect(failed).toMatchObject({
        status: 'refunded',
        errorCode: 'content_blocked',
        errorMessage: BLOCKED.message,
        retryCost: 20
      })
      expect(await user.credits()).toBe(40)

      expect((await retry(user, failed, { expectedCost: 1 })).status).toBe(409)
      const [again, repeat] = await Promise.all(
        [1, 2].map(() => retry(user, failed, undefined, 'k'))
      )
      expect(again!.body).toMatchObject({ id: repeat!.body.id, parentId: first.id, cost: 20 })
      await user.call('DELETE', `/jobs/${first.id}`)
      expect(existsSync((await models.started(again!.body)).work.inputs[0]!.path)).toBe(true)
      expect(await user.credits()).toBe(20)
    })

    it.runIf(existsSync('/dev/full'))('says so when the disk is full, and refunds', async () => {
      const user = await newUser()
      const job = await user.order(textOrder())
      const error = await writeFile('/dev/full', 'frame').catch((cause) => cause)
      expect((await suite.fail(user, job, error)).errorCode).toBe('disk_full')
      expect(await user.credits()).toBe(40)
    })

    it('takes no order while the disk is nearly full', async () => {
      const user = await newUser()
      vi.spyOn(suite.server.services.files, 'hasRoom').mockResolvedValue(false)
      onTestFinished(() => void vi.restoreAllMocks())
      expect([(await user.tryOrder(textOrder())).status, await user.credits()]).toEqual([507, 40])
    })

    it('refunds and stops a job that is deleted', async () => {
      const user = await newUser()
      const job = await user.orderWithPhoto(photo)
      const { hooks, work } = await models.started(job)
      expect((await user.call('DELETE', `/jobs/${job.id}`)).status).toBe(204)
      expect(await user.credits()).toBe(40)
      expect(await until(() => hooks.signal.reason)).toBe(ENDED_ELSEWHERE)
      await until(() => !existsSync(work.scratchFolder))
      expect(await filesIn(suite.server.services.files.folder(job.id))).toEqual([])
      expect((await user.call('DELETE', `/jobs/${job.id}`)).status).toBe(404)
    })

    it('refunds a hung job at its deadline, and an abandoned upload after a day', async () => {
      const user = await newUser()
      const hung = await user.order(textOrder())
      const { hooks } = await models.started(hung)
      const abandoned = await user.order(photoOrder(photo.length))
      await user.upload(abandoned.id, photo.subarray(0, 100))

      await suite.server.sweep(0.9)
      expect((await user.job(hung.id)).errorCode).toBe('timed_out')
      expect((await user.job(abandoned.id)).status).toBe('uploading')
      await suite.server.sweep(1.1)
      expect(await user.job(abandoned.id)).toMatchObject({ status: 'refunded', retryCost: null })
      expect(await filesIn(suite.server.services.files.folder(abandoned.id))).toEqual([])
      expect(await user.credits()).toBe(40)
      await until(() => hooks.signal.aborted)
    })

    it('settles once when time-out, delete and success come together', async () => {
      const user = await newUser()
      for (let round = 0; round < 6; round++) {
        const job = await user.order(textOrder({ seconds: 2 }))
        const run = await models.started(job)
        const before = await user.credits()
        setTimeout(run.succeed, round)
        await Promise.all([user.call('DELETE', `/jobs/${job.id}`), suite.server.sweep(0.5)])
        expect([before, before + 2]).toContain(await user.credits())
      }
    })
  })

  describe('Multi-shot', () => {
    it("plans the shots when none are sent, and reports each one's progress", async () => {
      const user = await newUser()
      const job = await user.order(textOrder({ multiShot: true, shots: 3 }))
      expect(job).toMatchObject({ multiShot: true, shots: 3, shotProgress: [0, 0, 0], cost: 5 })
      ;(await models.started(job)).hooks.onProgress({ overall: 0.5, shots: [1, 0.999, 0] })
      const running = await user.waitFor(job.id, ({ progress }) => progress > 0)
      expect(running.shotProgress).toEqual([100, 99, 0])
    })

    it('charges a retake for its shot and those that continue from it', async () => {
      const user = await newUser()
      const first = await suite.finishedVideo(user, { shotPlan: PLAN })
      const { seed } = models.runs.get(first.id)!.work
      const edited = shot(1.5, { move: 'panLeft' })
      const second = (await retake(user, first, 1, { shot: edited, expectedCost: 4 })).body
      expect(second).toMatchObject({
        cost: 4,
        parentId: first.id,
        familyId: first.id,
        retakenShot: 1,
        shotPlan: PLAN.with(1, edited)
      })
      expect((await models.started(second)).work.seed).toBe(seed)
      expect(await user.job(first.id)).toEqual(first)

      expect((await suite.fail(user, second, BLOCKED)).retryCost).toBe(4)
      const third = (await retry(user, second)).body
      expect(third).toMatchObject({ cost: 4, familyId: first.id, retakenShot: 1 })
      expect((await retake(user, first, 0)).body.cost).toBe(1)
      expect(await user.credits()).toBe(40 - 5 - 4 - 1)
    })

    it('refuses a retake that cannot be made', async () => {
      const user = await newUser()
      const running = await user.order(textOrder({ shotPlan: PLAN }))
      expect((await retake(user, running, 0)).status).toBe(409)
      const job = await suite.succeed(user, running)
      expect((await retake(user, job, 3)).status).toBe(404)
      expect((await retake(user, job, 0, { shot: shot(2) })).body.message).toMatch(/stay 1 s/)
      const offPicture = shot(1, { framing: { x: 0, y: -1, zoom: 1 } })
      expect((await retake(user, job, 0, { shot: offPicture })).body.message).toMatch(/^Shot 1/)
      await suite.server.sweep(31)
      expect((await retake(user, job, 0)).status).toBe(410)
      expect(await user.credits()).toBe(35)
    })
  })
})
