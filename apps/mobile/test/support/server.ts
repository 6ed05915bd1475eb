import { fork } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

const ENTRY = join(__dirname, '../../../server/src/testing/serveForTests.ts')

export interface ServerOptions {
  /** `false` gives the real built-in models. */
  standIn?: false | { forceFailure?: boolean; stepMs?: number }
  modelsFile?: string
  /** Without one, jobs stay queued. */
  worker?: boolean
  webBuild?: string
}

export type TestServer = Awaited<ReturnType<typeof startServer>>

/** The real server, in a process of its own on loopback. */
export async function startServer(options: ServerOptions) {
  const child = fork(ENTRY, [JSON.stringify(options)], { execArgv: ['--import', 'tsx'] })
  const exited = once(child, 'exit')
  const nextMessage = () =>
    Promise.race([
      once(child, 'message').then(([message]) => message),
      exited.then(() => Promise.reject(new Error('The test server stopped.')))
    ])

  async function call(name: string, args: unknown[]) {
    child.send({ call: name, args })
    const { error } = await nextMessage()
    if (error) throw new Error(error)
  }

  return {
    url: (await nextMessage()).url as string,
    grant: (installId: string, gift: { credits?: number; plan?: 'weekly' | 'yearly' }) =>
      call('grant', [installId, gift]),
    /** Does what the clock would have done by then: deadlines and expiry. */
    sweep: (daysAhead: number) => call('sweep', [daysAhead]),
    async close() {
      if (child.connected) child.disconnect()
      await exited
    }
  }
}

/** Starts a server when a test first asks for it, and stops it after the calling file's tests. */
export function suiteServer(options: ServerOptions): () => Promise<TestServer> {
  let starting: Promise<TestServer> | undefined
  afterAll(async () => (await starting)?.close())
  return () => (starting ??= startServer(options))
}
