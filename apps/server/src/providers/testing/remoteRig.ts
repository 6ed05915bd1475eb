import { afterAll, onTestFinished, vi } from 'vitest'
import { openConfiguredProviders } from '../openConfiguredProviders'
import type { FakeServer } from './fakeServer'
import { Fixtures, KEY_ENV, type EntryChanges } from './fixtures'

export function useFixtures() {
  const fixtures = new Fixtures()
  afterAll(() => fixtures.remove())
  return fixtures
}

/** Waits as long as a loaded machine may need. */
export function eventually<Value>(check: () => Value | Promise<Value>) {
  return vi.waitFor(check, { timeout: 60_000, interval: 20 })
}

/** Starts the server and opens a provider on it, both for the length of one test. */
export async function connect<Server extends FakeServer>(
  fixtures: Fixtures,
  server: Server,
  changes: EntryChanges & { env?: NodeJS.ProcessEnv; healthIntervalMs?: number } = {}
) {
  await server.listen()
  const { env = KEY_ENV, healthIntervalMs } = changes
  const modelsFile = fixtures.modelsFile(server, changes)
  const configured = await openConfiguredProviders(modelsFile, { env, healthIntervalMs })
  const provider = configured.providers[0]!
  onTestFinished(async () => {
    await provider.close()
    await server.close()
  })
  return { ...configured, server, provider, model: () => provider.offers()[0]!.model }
}
