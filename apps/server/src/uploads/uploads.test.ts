import { existsSync, statSync } from 'node:fs'
import { symlink } from 'node:fs/promises'
import { join } from 'node:path'
import { BUILT_IN, type Job, type NewJob } from '@photovideo/domain'
import { describe, expect, it } from 'vitest'
import { makeParent } from '../storage/jobFiles'
import { filesIn, makeClip, makePhoto } from '../testing/fixtures'
import { DATABASES } from '../testing/testDatabases'
import { photoOrder, until } from '../testing/TestUser'
import { useScriptedServer } from '../testing/useScriptedServer'

const [photo, clip, shortClip] = await Promise.all([makePhoto('640x480'), makeClip(4), makeClip(1)])
const AS_SOURCE = { role: 'sourceVideo' }

function upscale(bytes: number, durationSec: number): NewJob {
  const inputs = [{ role: 'sourceVideo', bytes, durationSec } as const]
  return { mode: 'upscale', modelId: BUILT_IN.smoothUpscale, resolution: '720p', inputs }
}

describe.each(DATABASES)('uploads on the %s database', (database) => {
  const suite = useScriptedServer({ database })
  const { newUser } = suite
  const partsOf = (job: Job) => suite.server.services.files.parts(job.id)

  it('takes chunks in order, and answers a wrong offset with the right one', async () => {
    const user = await newUser()
    const job = await user.order(photoOrder(photo.length))
    const first = await user.upload(job.id, photo.subarray(0, 1000))
    expect(first.body).toEqual({ received: 1000, complete: false })
    for (const offset of [0, 2000]) {
      const answer = await user.upload(job.id, photo.subarray(offset), { offset })
      expect(answer).toMatchObject({ status: 409, body: { received: 1000 } })
    }
    const last = await user.upload(job.id, photo.subarray(1000), { offset: 1000 })
    expect(last.body).toEqual({ received: photo.length, complete: true })

    const repeat = await user.upload(job.id, photo.subarray(1000), { offset: 1000 })
    expect(repeat).toMatchObject({ status: 409, body: { received: photo.length } })
    const { inputs, thumbnailUrl } = await user.job(job.id)
    expect(inputs).toMatchObject([{ mime: 'image/jpeg', width: 640, height: 480 }])
    expect((await fetch(user.url + thumbnailUrl)).headers.get('content-type')).toBe('image/jpeg')
    expect(await filesIn(partsOf(job))).toEqual([])
  })

  it('resumes an upload that was cut at 95%', async () => {
    const user = await newUser()
    const job = await user.order(photoOrder(photo.length))
    const sent = Math.floor(photo.length * 0.95)
    const hangUp = await user.beginUpload(job.id, photo.subarray(0, sent))
    const part = join(partsOf(job), job.inputs[0]!.id)
    await until(() => (statSync(part, { throwIfNoEntry: false })?.size ?? 0) > sent - 100)
    hangUp()

    const { inputs } = await user.waitFor(job.id, ({ inputs }) => inputs[0]!.received > 0)
    const offset = inputs[0]!.received
    expect(offset).toBeGreaterThan(sent - 100)
    expect((await user.upload(job.id, photo.subarray(offset), { offset })).body.complete).toBe(true)
  })

  it('queues the job once when the same bytes arrive several times at once', async () => {
    const user = await newUser()
    const job = await user.order(photoOrder(photo.length))
    const answers = await Promise.all([1, 2, 3, 4].map(() => user.upload(job.id, photo)))
    expect(answers.map(({ body }) => body.received)).toEqual(Array(4).fill(photo.length))
    expect((await suite.succeed(user, job)).status).toBe('succeeded')
    expect(await filesIn(partsOf(job))).toEqual([])
  })

  it('waits for every input, and hands them over in order', async () => {
    const user = await newUser()
    const tags = ['style', 'subject'] as const
    const inputs = tags.map((tag) => ({ role: 'reference', tag, bytes: photo.length }) as const)
    const job = await user.order(
      photoOrder(0, { mode: 'fusion', modelId: BUILT_IN.collage, inputs })
    )
    await user.upload(job.id, photo, { role: 'reference', index: 1 })
    expect((await user.job(job.id)).status).toBe('uploading')
    expect((await user.upload(job.id, photo, { role: 'reference', index: 2 })).status).toBe(404)
    await user.upload(job.id, photo, { role: 'reference', index: 0 })
    expect((await suite.models.started(job)).work.inputs.map(({ tag }) => tag)).toEqual(tags)
  })

  it('changes nothing for more bytes than announced, or a body that is no file part', async () => {
    const user = await newUser()
    const job = await user.order(photoOrder(photo.length))
    expect((await user.upload(job.id, Buffer.alloc(3_000_000))).status).toBe(413)
    for (const body of [{ file: 'text' }, new FormData()]) {
      const answer = await user.call('PUT', `/jobs/${job.id}/inputs/image`, body)
      expect(answer.body.message).toMatch(/part named "file"/)
    }
    expect((await user.upload(job.id, photo)).body.complete).toBe(true)
  })

  it.each([
    ['no picture', Buffer.from('Dear diary'), /picture/],
    ['cut short', photo.subarray(0, photo.length / 2), /cut short/]
  ])('refunds a file that is %s, and says so', async (_, bytes, cause) => {
    const user = await newUser()
    const job = await user.order(photoOrder(bytes.length))
    const { status, body } = await user.upload(job.id, bytes)
    expect([status, body.message]).toEqual([422, expect.stringMatching(cause)])
    expect(await user.job(job.id)).toMatchObject({
      status: 'refunded',
      errorMessage: body.message,
      retryCost: null
    })
    expect(await user.credits()).toBe(40)
    expect(await filesIn(suite.server.services.files.folder(job.id))).toEqual([])
    expect((await user.upload(job.id, bytes)).body).toEqual({ ...body, code: 'job_ended' })
    expect((await user.call('POST', `/jobs/${job.id}/retry`)).status).toBe(409)
  })

  it('refuses a JPEG of over 30 MB at its first chunk', async () => {
    const user = await newUser()
    const job = await user.order(photoOrder(31 * 2 ** 20))
    expect((await user.upload(job.id, photo)).body.message).toMatch(/31 MB; the limit is 30 MB/)
    expect(await user.credits()).toBe(40)
  })

  it.runIf(existsSync('/dev/full'))('refunds when the disk fills up', async () => {
    const user = await newUser()
    const job = await user.order(photoOrder(photo.length))
    await symlink('/dev/full', await makeParent(join(partsOf(job), job.inputs[0]!.id)))
    expect((await user.upload(job.id, photo)).status).toBe(507)
    expect(await user.job(job.id)).toMatchObject({ status: 'refunded', errorCode: 'disk_full' })
    expect(await user.credits()).toBe(40)
  })

  it('never lets a false length lower a price, and Retry charges the right one', async () => {
    const user = await newUser()
    const job = await user.order(upscale(clip.length, 1))
    const { status, body } = await user.upload(job.id, clip, AS_SOURCE)
    expect([status, body.message]).toEqual([
      422,
      'The video is 4 s long, so this costs 12 credits, not 3.'
    ])
    expect(await user.job(job.id)).toMatchObject({ status: 'refunded', retryCost: 12 })
    expect(await user.credits()).toBe(40)
    expect((await user.call<Job>('POST', `/jobs/${job.id}/retry`)).body.cost).toBe(12)
  })

  it('stores the measured length when the price stands', async () => {
    const user = await newUser()
    const job = await user.order(upscale(clip.length, 3.2))
    await user.upload(job.id, clip, AS_SOURCE)
    expect((await suite.models.started(job)).work.inputs[0]!.durationSec).toBeCloseTo(4, 1)
  })

  it('refunds a motion video that is shorter than it was said to be', async () => {
    const user = await newUser()
    const inputs: NewJob['inputs'] = [
      { role: 'character', bytes: photo.length },
      { role: 'motionVideo', bytes: shortClip.length, durationSec: 3 }
    ]
    const order = { mode: 'motionControl', modelId: BUILT_IN.puppet, seconds: undefined } as const
    const job = await user.order(photoOrder(0, { ...order, inputs }))
    const { body } = await user.upload(job.id, shortClip, { role: 'motionVideo' })
    expect(body.message).toMatch(/at least 2 s/)
    expect(await user.credits()).toBe(40)
  })
})
