// Under jest the global one is the app's, which loses its network with the phone.
export const directFetch: typeof fetch =
  (globalThis as { nodeWeb?: { fetch: typeof fetch } }).nodeWeb?.fetch ?? fetch

export interface ServerOptions {
  /** `false` gives the real built-in models. */
  standIn?: false | { forceFailure?: boolean; stepMs?: number }
  modelsFile?: string
  /** Without one, jobs stay queued. */
  worker?: boolean
  webBuild?: string
}

export type TestServer = Awaited<ReturnType<typeof startServer>>

async function callHost(call: string, ...args: unknown[]) {
  const response = await directFetch(`${process.env.TEST_SERVER_HOST}/${call}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(args)
  })
  const { result, message } = await response.json()
  if (!response.ok) throw new Error(message)
  return result
}

/** The real server on loopback, with a database of its own. */
async function startServer(options: ServerOptions) {
  const url: string = await callHost('start', options)
  return {
    url,
    grant: (installId: string, gift: { credits?: number; plan?: 'weekly' | 'yearly' }) =>
      callHost('grant', url, installId, gift),
    /** Does what the clock would have done by then: deadlines and expiry. */
    sweep: (daysAhead: number) => callHost('sweep', url, daysAhead),
    close: () => callHost('close', url)
  }
}

/** Starts a server when a test first asks for it, and stops it after the calling file's tests. */
export function suiteServer(options: ServerOptions): () => Promise<TestServer> {
  let starting: Promise<TestServer> | undefined
  afterAll(async () => (await starting)?.close())
  return () => (starting ??= startServer(options))
}
