import { FakeComfy } from './fakeComfy'
import { FakeOpenAi } from './fakeOpenAi'
import type { FakeServer } from './fakeServer'
import type { Fixtures } from './fixtures'

interface RemoteServer {
  name: string
  create(fixtures: Fixtures): FakeServer
  /** What the protocol lets us do to a job there. */
  can: { cancel: boolean; erase: boolean }
}

export const REMOTE_SERVERS: RemoteServer[] = [
  {
    name: 'ComfyUI',
    create: ({ render }) => new FakeComfy(render),
    can: { cancel: true, erase: true }
  },
  ...(['vLLM-Omni', 'SGLang', 'LiteLLM'] as const).map((name) => ({
    name,
    create: ({ render }: Fixtures) => new FakeOpenAi(name, render),
    can: { cancel: name === 'vLLM-Omni', erase: name !== 'LiteLLM' }
  }))
]
