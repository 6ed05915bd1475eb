import { readFileSync } from 'node:fs'
import { LIMITS, type Shot } from '@photovideo/domain'
import { expect, it, onTestFinished } from 'vitest'
import { runPhotovideo } from '../testing/runPhotovideo'
import { createTestStorage } from '../testing/startTestServer'
import { TestUser } from '../testing/TestUser'
import { FakeComfy } from './testing/fakeComfy'
import { FakeOpenAi } from './testing/fakeOpenAi'
import type { FakeJob } from './testing/fakeServer'
import { KEY_ENV } from './testing/fixtures'
import { eventually, useFixtures } from './testing/remoteRig'

const WORDS = ['amber', 'birch', 'coral', 'dune', 'ember', 'fern']
const fixtures = useFixtures()

function shotOf({ prompt }: FakeJob) {
  return WORDS.findIndex((word) => prompt.toLowerCase().includes(word)) + 1
}

async function serve(dataDir: string, modelsFile: string) {
  const args = ['serve', '--port', '0', '--data-dir', dataDir, '--models', modelsFile]
  const { url, output, stop } = await runPhotovideo(args, KEY_ENV)
  const kill = async () => void (await stop('SIGKILL'))
  onTestFinished(kill)
  return { url: url || expect.fail(output.stderr), kill }
}

it('finishes six shots on each protocol after kill -9 in shot four, sending none twice', async () => {
  const fakes = [new FakeComfy(fixtures.render), new FakeOpenAi('LiteLLM', fixtures.render)]
  const storage = await createTestStorage()
  onTestFinished(
    async () => void (await Promise.all([storage.remove(), ...fakes.map((fake) => fake.close())]))
  )
  for (const fake of fakes)
    (await fake.listen()).decide = (job) => (shotOf(job) === 4 ? 'hold' : 'succeed')
  const providers = fakes.map((fake, at) =>
    fixtures.entry(fake, { provider: { id: `p${at}` }, model: { id: `m${at}` } })
  )
  const modelsFile = fixtures.write(JSON.stringify({ providers }))

  const first = await serve(storage.dataDir, modelsFile)
  const user = await TestUser.register(first.url)
  const photo = readFileSync((await fixtures.picture('image', 'green', 128, 32)).path)
  const shotPlan = WORDS.map((prompt): Shot => ({
    prompt,
    seconds: 1,
    move: 'pushIn',
    join: 'cut',
    framing: { x: 0.5, y: 0.5, zoom: 1 }
  }))
  const order = { resolution: '480p', seconds: 6, multiShot: true, shots: 6, shotPlan } as const
  const jobs = await Promise.all(
    fakes.map((_, at) => user.orderWithPhoto(photo, { ...order, modelId: `m${at}` }))
  )
  const held = await Promise.all(
    fakes.map((fake) =>
      eventually(() => {
        const job = fake.jobs.find((each) => shotOf(each) === 4) ?? expect.fail('Not sent')
        // A worker polls only once it has noted the id.
        const poll = fake instanceof FakeComfy ? '/queue' : encodeURIComponent(job.id)
        expect(fake.calls.some((call) => call.endsWith(poll))).toBe(true)
        return job
      })
    )
  )
  await first.kill()

  // One shot ends while no worker is alive, and the other under the next worker.
  await fakes[0]!.end(held[0]!)
  const callsAtKill = fakes[1]!.calls.length
  user.url = (await serve(storage.dataDir, modelsFile)).url
  await eventually(() =>
    expect(fakes[1]!.calls.slice(callsAtKill).join()).toContain('GET /v1/videos/')
  )
  await fakes[1]!.end(held[1]!)

  for (const [at, job] of jobs.entries()) {
    expect(await user.finished(job)).toMatchObject({ status: 'succeeded' })
    expect((await user.outputs(job.id))[0]!.durationSec).toBeCloseTo(6, 1)
    expect(fakes[at]!.jobs.map(shotOf).sort()).toEqual([1, 2, 3, 4, 5, 6])
  }
  expect(await user.credits()).toBe(LIMITS.starterCredits - 12)
}, 480_000)
