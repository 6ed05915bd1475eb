import { enhancePrompt, planShots } from '@photovideo/domain'
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest'
import { assembleStudio } from '../assembleStudio'
import { openConfiguredProviders } from '../openConfiguredProviders'
import type { Studio } from '../studio'
import { FakeOpenAi } from '../testing/fakeOpenAi'
import { KEY_ENV } from '../testing/fixtures'
import { useFixtures } from '../testing/remoteRig'

const fixtures = useFixtures()
const server = new FakeOpenAi('LiteLLM', fixtures.render)
const order = { prompt: 'cat on beach', mode: 'textToVideo', seconds: 5, shots: 2 } as const
let studio: Studio

function planOf(...lengths: number[]) {
  return lengths.map((seconds) => ({ prompt: 'a cat', seconds, move: 'pushIn', join: 'cut' }))
}

beforeAll(async () => {
  const modelsFile = fixtures.modelsFile(await server.listen(), { provider: { chatModel: 'chat' } })
  const configured = await openConfiguredProviders(modelsFile, { env: KEY_ENV })
  studio = assembleStudio({ ...configured, analysePhoto: vi.fn() })
})

afterAll(async () => {
  await studio.close()
  await server.close()
})

describe('a chat model', () => {
  it("enhances after the user's own words, without its thinking", async () => {
    server.chatAnswer = '<think>Add light.</think>\nLow golden sun.'
    expect(await studio.enhance(order)).toBe('cat on beach. Low golden sun.')
    const messages = [{ role: 'system' }, { role: 'user', content: 'cat on beach' }]
    expect(server.chats.at(-1)).toMatchObject({ model: 'chat', messages })
  })

  it('plans shots, even inside a code fence', async () => {
    server.chatAnswer = `Here:\n\`\`\`json\n${JSON.stringify({ shots: planOf(1.5, 3.5) })}\n\`\`\``
    expect(await studio.planShots(order)).toEqual(planOf(1.5, 3.5))
  })
})

describe('the built-in writer answers', () => {
  it.each([
    ['an error', 'Fine words.', [503]],
    ['nothing', '', []],
    ['too much', 'word '.repeat(500), []]
  ])('when Enhance gets %s', async (_, answer, faults) => {
    Object.assign(server, { chatAnswer: answer, createFaults: faults })
    expect(await studio.enhance(order)).toBe(enhancePrompt(order.prompt, order.mode))
  })

  it.each([
    ['prose', 'I cannot help.'],
    ['lengths that do not add up', JSON.stringify({ shots: planOf(2, 2) })],
    ['another number of shots', JSON.stringify({ shots: planOf(1, 2, 2) })]
  ])('when planning gets %s', async (_, answer) => {
    server.chatAnswer = answer
    expect(await studio.planShots(order)).toEqual(planShots(order))
  })
})
