import { randomBytes } from 'node:crypto'
import { readFileSync } from 'node:fs'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { FakeOpenAi, type Flavour } from '../testing/fakeOpenAi'
import { connect, eventually, useFixtures } from '../testing/remoteRig'
import { SENDING } from './sendOnce'

const fixtures = useFixtures()

function open(flavour: Flavour, changes?: Parameters<typeof connect>[2]) {
  return connect(fixtures, new FakeOpenAi(flavour, fixtures.render), changes)
}

describe('creating a video', () => {
  it.each([500, 'loseReply'] as const)('is not repeated after %s', async (fault) => {
    const { server, provider } = await open('LiteLLM')
    server.createFaults = [fault]
    const making = provider.generate(await fixtures.request(), fixtures.context())
    await expect(making).rejects.toMatchObject({ code: 'provider_failed' })
    expect(server.calls.filter((call) => call === 'POST /v1/videos')).toHaveLength(1)
  })

  it('is not repeated by a worker that follows one killed while sending', async () => {
    const { server, provider } = await open('LiteLLM')
    const context = fixtures.context()
    await context.memo.write(SENDING)
    await expect(provider.generate(await fixtures.request(), context)).rejects.toThrow('was lost')
    expect(server.jobs).toEqual([])
  })

  it('fails when a restarted server has forgotten the job', async () => {
    const { server, provider } = await open('SGLang')
    server.decide = () => (server.forgetJobs(), 'hold')
    const making = provider.generate(await fixtures.request(), fixtures.context())
    await expect(making).rejects.toThrow("The model's server lost the job.")
  })

  it.each(['SGLang', 'LiteLLM'] as const)('estimates progress for %s', async (flavour) => {
    const { server, provider } = await open(flavour)
    server.decide = () => 'hold'
    const context = fixtures.context()
    const making = provider.generate(await fixtures.request(), context)
    await eventually(() => expect(context.progress.length).toBeGreaterThan(1))
    expect(context.progress.at(-1)).toBeLessThan(1)
    await server.end(server.jobs[0]!)
    await making
  })

  it('sends first and last frame in order, in the 1 MiB that vLLM-Omni reads, and asks for sound', async () => {
    const model = { modes: ['transition'], nativeAudio: true, extraFields: { flow_shift: 5 } }
    const { server, provider } = await open('vLLM-Omni', { model })
    const [first, last] = [
      await fixtures.picture('firstFrame'),
      await fixtures.picture('lastFrame')
    ]
    const raw = { width: 1600, height: 900, channels: 3 } as const
    await sharp(randomBytes(1600 * 900 * 3), { raw }).toFile(last.path)
    const request = await fixtures.request({
      mode: 'transition',
      inputs: [last, first],
      withAudio: true
    })
    await provider.generate(request, fixtures.context())

    const { sent } = server.jobs[0]!
    expect(sent).toMatchObject({ generate_sound: 'true', flow_shift: '5', seconds: '2' })
    const [start, end] = JSON.parse(sent.image_reference as string) as { image_url: string }[]
    const picture = sharp(Buffer.from(start!.image_url.split(',')[1]!, 'base64'))
    expect((await picture.metadata()).width).toBe(128)
    expect(end!.image_url.length).toBeGreaterThan(100_000)
  })

  it('refuses to drop a start picture that a text-only model cannot take', async () => {
    const { provider, model } = await open('SGLang', { model: { modes: ['textToVideo'] } })
    expect(model().limits.textToVideo).toEqual({ maxSeconds: 2, unchained: true })
    const making = provider.generate(
      await fixtures.request({ mode: 'textToVideo' }),
      fixtures.context()
    )
    await expect(making).rejects.toThrow('cannot carry on from a frame')
  })
})

it('edits a picture: the base first, then its references, with a seed for each variation', async () => {
  const model = { modes: ['editImage'], imageCost: 4, maxReferences: 2 }
  const { server, provider } = await open('SGLang', { model })
  const inputs = [await fixtures.picture('reference', 'red'), await fixtures.picture('baseImage')]
  const request = await fixtures.request({ mode: 'editImage', inputs, frames: 1, variation: 2 })
  await provider.generate(request, fixtures.context())
  expect(server.jobs[0]!.files).toEqual(inputs.toReversed().map(({ path }) => readFileSync(path)))
  expect(server.jobs[0]!.sent).toMatchObject({ seed: '9', n: '1', image: 'image/png' })
  expect(await sharp(request.outputPath).metadata()).toMatchObject({ width: 128, height: 96 })
})
