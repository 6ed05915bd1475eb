/**
 * `startTestServer` as a child process, for tests that cannot import the server. Fork it with the
 * options as one JSON argument. It sends `{url, dataDir}`, answers `{id, call, args}` with
 * `{id, error?}`, and stops when the channel closes.
 */
import { startTestServer } from './startTestServer'

interface Call {
  id: unknown
  call: 'grant' | 'sweep'
  args: unknown[]
}

const server = await startTestServer(JSON.parse(process.argv[2] ?? '{}'))

process.on('message', async ({ id, call, args }: Call) => {
  try {
    await Reflect.apply(server[call], server, args)
    process.send!({ id })
  } catch (error) {
    process.send!({ id, error: String(error) })
  }
})

const stop = () => server.close().finally(() => process.exit())
process.once('disconnect', stop).once('SIGTERM', stop)
if (process.connected) process.send!({ url: server.url, dataDir: server.dataDir })
else await stop()
