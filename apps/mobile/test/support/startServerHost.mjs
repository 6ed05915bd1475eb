import { fork } from 'node:child_process'
import { once } from 'node:events'

const ENTRY = new URL('../../../server/src/testing/serveForTests.ts', import.meta.url)

/** The global set-up of jest and of the browser tests. The host ends with the run's process. */
export default async function startServerHost() {
  const host = fork(ENTRY, { execArgv: ['--import', 'tsx'] })
  const [address] = await Promise.race([once(host, 'message'), once(host, 'exit')])
  if (typeof address !== 'string') throw new Error('The test servers did not start.')
  process.env.TEST_SERVER_HOST = address
  host.unref()
  host.channel.unref()
}
