/**
 * `startTestServer` for tests that cannot import the server. One process holds all of a run's
 * servers, so the database engine and the networks load once. Fork it: it sends its address, takes
 * `POST /CALL` with a JSON list of arguments, and stops when the channel closes.
 */
import Fastify from 'fastify'
import type { Grant } from '../wallet/grant'
import { startTestServer, type TestServer, type TestServerOptions } from './startTestServer'

const servers = new Map<string, TestServer>()

const calls = {
  async start(options: TestServerOptions) {
    const server = await startTestServer(options)
    servers.set(server.url, server)
    return server.url
  },
  grant: (url: string, installId: string, gift: Grant) => servers.get(url)!.grant(installId, gift),
  sweep: (url: string, daysAhead: number) => servers.get(url)!.sweep(daysAhead),
  async close(url: string) {
    const server = servers.get(url)!
    servers.delete(url)
    await server.close()
  }
}

// A busy caller would not notice in time that an idle connection had been closed.
const host = Fastify()
host.server.keepAliveTimeout = 0
for (const [name, call] of Object.entries(calls)) {
  host.post<{ Body: unknown[] }>(`/${name}`, async ({ body }) => ({
    result: await Reflect.apply(call, undefined, body)
  }))
}

const stop = () => Promise.all([...servers.keys()].map(calls.close)).finally(() => process.exit())
process.once('disconnect', stop).once('SIGTERM', stop)
process.send!(await host.listen({ host: '127.0.0.1', port: 0 }))
