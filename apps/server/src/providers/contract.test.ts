import { readFileSync } from 'node:fs'
import { inspect } from 'node:util'
import { BUILT_IN, modelSchema, UserFacingError } from '@photovideo/domain'
import { probeVideo } from '@photovideo/media'
import { describe, expect, it, onTestFinished } from 'vitest'
import { openStudio } from './openStudio'
import { HANDOVER, type Provider } from './provider'
import type { StudioOptions } from './studio'
import { SECRET_KEY } from './testing/fakeServer'
import { SECRET_PROMPT } from './testing/fixtures'
import { connect, eventually, useFixtures } from './testing/remoteRig'
import { REMOTE_SERVERS } from './testing/remoteServers'

const fixtures = useFixtures()
const DELETED = new Error('The job was deleted.')

async function local(options: StudioOptions, modelId: string): Promise<Provider> {
  const studio = await openStudio(options)
  onTestFinished(() => studio.close())
  return studio.find(modelId)!.provider
}

const EVERY_PROVIDER = [
  { name: 'built-in', modelId: BUILT_IN.panZoom, open: () => local({}, BUILT_IN.panZoom) },
  {
    name: 'stand-in',
    modelId: 'stand-in',
    open: () => local({ standIn: { forceFailure: false, stepMs: 1 } }, 'stand-in')
  },
  ...REMOTE_SERVERS.map(({ name, create }) => ({
    name,
    modelId: 'remote',
    open: async () => (await connect(fixtures, create(fixtures))).provider
  }))
]

describe.each(EVERY_PROVIDER)('every provider: $name', ({ modelId, open }) => {
  it('offers valid models, turns a request into one file, and stops when told to', async () => {
    const provider = await open()
    const models = provider.offers().map(({ model }) => modelSchema.parse(model))
    expect(models.find(({ id }) => id === modelId)).toMatchObject({ enabled: true })
    expect(JSON.stringify(models)).not.toMatch(/secret|127\.0\.0\.1/)

    const [request, context] = [await fixtures.request({ modelId }), fixtures.context()]
    await provider.generate(request, context)
    const made = await probeVideo(request.outputPath)
    expect(made).toMatchObject(request.size)
    expect(made.frames).toBeGreaterThanOrEqual(request.frames)
    expect(context.progress.length).toBeGreaterThan(0)
    expect([0, ...context.progress, 1]).toEqual([0, ...context.progress, 1].sort((a, b) => a - b))

    const stopped = fixtures.context()
    stopped.abort(DELETED)
    await expect(provider.generate(await fixtures.request({ modelId }), stopped)).rejects.toThrow()
  })
})

describe.each(REMOTE_SERVERS)('every remote provider: $name', ({ create, can }) => {
  const open = (changes?: Parameters<typeof connect>[2]) =>
    connect(fixtures, create(fixtures), changes)

  async function startHeldClip() {
    const rig = await open()
    rig.server.decide = () => 'hold'
    const [request, context] = [await fixtures.request(), fixtures.context()]
    const outcome = rig.provider.generate(request, context).catch((error: unknown) => error)
    const job = await eventually(() => rig.server.jobs[0] ?? expect.fail('No job'))
    return { ...rig, request, context, outcome, job }
  }

  async function failureOf(provider: Provider) {
    const making = provider.generate(await fixtures.request(), fixtures.context())
    const error = await making.catch((thrown: unknown) => thrown)
    expect(error).toBeInstanceOf(UserFacingError)
    const everything = inspect(error, { depth: null, showHidden: true })
    for (const secret of [SECRET_KEY, SECRET_PROMPT]) expect(everything).not.toContain(secret)
    return (error as UserFacingError).code
  }

  it('sends the prompt and the picture as they are, times the clip, and tidies up', async () => {
    const { server, provider, model } = await open()
    const request = await fixtures.request({ prompt: '"; {{seed}} $& --x 猫 🐈' })
    await provider.generate(request, fixtures.context())
    const files = [readFileSync(request.inputs[0]!.path)]
    expect(server.jobs).toMatchObject([{ prompt: request.prompt, files, ...request.size }])
    expect(model().typicalWaitPerSecond).toBeGreaterThan(0)
    await provider.generate(
      await fixtures.request({ mode: 'textToVideo', inputs: [] }),
      fixtures.context()
    )
    expect(server.jobs[1]!.files).toEqual([])
    await eventually(() => expect(server.holdsUserData()).toBe(!can.erase))
  })

  it('tells a refusal from a failure, and repeats neither prompt nor key', async () => {
    const { server, provider } = await open()
    server.decide = () => 'refuse'
    expect(await failureOf(provider)).toBe('content_blocked')
    server.decide = () => 'fail'
    expect(await failureOf(provider)).toBe('provider_failed')
    server.createFaults = [403]
    expect(await failureOf(provider)).toBe('provider_failed')
  })

  it('backs off after 429, 5xx and a dropped connection, and makes one job', async () => {
    const { server, provider } = await open()
    Object.assign(server, { createFaults: [429], readFaults: [429, 503, 'drop'] })
    await provider.generate(await fixtures.request(), fixtures.context())
    expect([server.jobs.length, server.readFaults]).toEqual([1, []])
  })

  it('leaves its job running at a handover, for the next worker to pick up', async () => {
    const { server, provider, request, context, outcome, job } = await startHeldClip()
    context.abort(HANDOVER)
    expect(await outcome).toBe(HANDOVER)
    await provider.close()
    expect(job.state).toBe('running')

    const resumed = provider.generate(request, fixtures.context(context.memo))
    await server.end(job)
    await resumed
    expect(server.jobs).toHaveLength(1)
    expect(readFileSync(request.outputPath)).toEqual(job.result)
  })

  it('cancels and erases a deleted job, as far as the server lets it', async () => {
    const { server, context, outcome, job } = await startHeldClip()
    context.abort(DELETED)
    expect(await outcome).toBe(DELETED)
    await eventually(() => expect(server.holdsUserData()).toBe(!can.erase))
    expect(job.state).toBe(can.cancel ? 'cancelled' : 'running')
  })

  it('gives up on a job that hangs', async () => {
    const { server, provider } = await open({ provider: { timeoutSeconds: 0.1 } })
    server.decide = () => 'hold'
    expect(await failureOf(provider)).toBe('provider_timeout')
  })

  it('is disabled, with the reason, while its server or weights are away', async () => {
    const { server, model } = await open({ healthIntervalMs: 10 })
    server.isDown = true
    await eventually(() => expect(model().disabledReason).toContain('does not answer. Start it'))
    Object.assign(server, { isDown: false, hasModel: false })
    await eventually(() => expect(model().disabledReason).toContain('tiny'))
    expect(model().enabled).toBe(false)
    server.hasModel = true
    await eventually(() =>
      expect(model()).toMatchObject({ enabled: true, disabledReason: undefined })
    )
  })

  it('says when its key is wrong, and calls nothing without one', async () => {
    const wrong = await open({ env: { TEST_PROVIDER_KEY: 'sk-wrong' } })
    expect(wrong.holdsKey).toBe(true)
    expect(wrong.model().disabledReason).toMatch(/^Its server refused our key/)
    const unset = await open({ env: {} })
    expect(unset.model().disabledReason).toContain('Set TEST_PROVIDER_KEY')
    expect([unset.holdsKey, unset.server.calls]).toEqual([false, []])
  })
})
