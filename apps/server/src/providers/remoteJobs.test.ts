import { readFileSync } from 'node:fs'
import { LIMITS, type NewJob } from '@photovideo/domain'
import { probeVideo } from '@photovideo/media'
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest'
import { openLog } from '../log'
import { startTestServer, type TestServer } from '../testing/startTestServer'
import { TestUser, textOrder } from '../testing/TestUser'
import { SECRET_KEY, type Outcome } from './testing/fakeServer'
import { SECRET_PROMPT } from './testing/fixtures'
import { eventually, useFixtures } from './testing/remoteRig'
import { REMOTE_SERVERS } from './testing/remoteServers'

const fixtures = useFixtures()
// One server of each protocol: their differences end at the contract.
const remotes = REMOTE_SERVERS.filter(({ can }) => can.cancel).map((remote) => ({
  ...remote,
  fake: remote.create(fixtures)
}))
const logged: string[] = []
let server: TestServer

beforeAll(async () => {
  vi.stubEnv('TEST_PROVIDER_KEY', SECRET_KEY)
  await Promise.all(remotes.map(({ fake }) => fake.listen()))
  const providers = remotes.map(({ name: id, fake }) =>
    fixtures.entry(fake, { provider: { id }, model: { id } })
  )
  const log = openLog('trace', { write: (line) => void logged.push(line) })
  server = await startTestServer({ modelsFile: fixtures.write(JSON.stringify({ providers })), log })
})

afterAll(async () => {
  await server.close()
  await Promise.all(remotes.map(({ fake }) => fake.close()))
})

describe.each(remotes)('a job on $name', ({ name, fake }) => {
  const order: Partial<NewJob> = { modelId: name, prompt: SECRET_PROMPT, seconds: 1 }

  async function place(outcome: Outcome) {
    fake.decide = () => outcome
    const user = await TestUser.register(server.url)
    return { user, job: await user.order(textOrder(order)) }
  }

  it("ends in the ordered video, without the model's metadata", async () => {
    fake.decide = () => 'succeed'
    const user = await TestUser.register(server.url)
    const photo = readFileSync((await fixtures.picture('image', 'green', 96, 128)).path)
    const job = await user.orderWithPhoto(photo, { ...order, resolution: '480p' })
    expect(await user.finished(job)).toMatchObject({ status: 'succeeded' })
    const video = await user.download((await user.outputs(job.id))[0]!.url)
    expect(fake.jobs.at(-1)!.result!.includes(SECRET_PROMPT)).toBe(true)
    expect(video.includes(SECRET_PROMPT)).toBe(false)
    const made = await probeVideo(fixtures.write(video, '.mp4'))
    expect(made).toMatchObject({ width: 480, height: 640, frames: 30, fps: 30 })
  })

  it.each([
    ['refuse', 'refused this prompt'],
    ['empty', 'an empty file'],
    ['corrupt', 'a damaged file'],
    ['short', 'only 0.2 s']
  ] as const)('is refunded when the model does this: %s', async (outcome, reason) => {
    const { user, job } = await place(outcome)
    const ended = await user.finished(job)
    expect(ended).toMatchObject({
      status: 'refunded',
      errorMessage: expect.stringContaining(reason)
    })
    expect(ended.errorCode === 'content_blocked').toBe(outcome === 'refuse')
    expect(await user.credits()).toBe(LIMITS.starterCredits)
  })

  it('is cancelled there and refunded when it is deleted', async () => {
    const before = fake.jobs.length
    const { user, job } = await place('hold')
    const remote = await eventually(() => fake.jobs[before] ?? expect.fail('No job'))
    await user.call('DELETE', `/jobs/${job.id}`)
    await eventually(() => expect(remote.state).toBe('cancelled'))
    expect(await user.credits()).toBe(LIMITS.starterCredits)
  })

  it('is refunded when the model hangs past the deadline, and nothing has leaked', async () => {
    const before = fake.jobs.length
    const { user, job } = await place('hold')
    await eventually(() => expect(fake.jobs.length).toBe(before + 1))
    await server.sweep(1)
    const ended = await user.finished(job)
    expect([ended.status, await user.credits()]).toEqual(['refunded', LIMITS.starterCredits])

    const models = await user.call('GET', '/models')
    expect(JSON.stringify([ended, models, logged])).not.toContain(SECRET_KEY)
    expect(logged.join('')).not.toContain(SECRET_PROMPT)
  })
})
