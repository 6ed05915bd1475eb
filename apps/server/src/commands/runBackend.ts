import { once } from 'node:events'
import { BlockList, isIPv6 } from 'node:net'
import { fileURLToPath } from 'node:url'
import { UserFacingError } from '@photovideo/domain'
import { checkFfmpeg } from '@photovideo/media'
import { hasErrorCode } from '../errors'
import { openLog } from '../log'
import { runWork } from '../pipeline/runWork'
import { openStudio } from '../providers/openStudio'
import { openVerifiers } from '../purchases/openVerifiers'
import type { ServiceOptions } from '../services'
import { startServer, type RunningServer } from '../startServer'
import { readEnvironment } from './environment'

export interface BackendFlags {
  dataDir: string
  models?: string
  standIn?: boolean
  forceFailure?: boolean
}

export interface ServeFlags extends BackendFlags {
  port: number
  host: string
  testPurchases?: boolean
  worker: boolean
}

const CLOSING_LIMIT_MS = 30_000
const WEB_BUILD = fileURLToPath(new URL('../../../mobile/dist', import.meta.url))

function refuse(message: string): never {
  throw new UserFacingError('invalid_setting', message)
}

function isLoopback(host: string): boolean {
  const loopback = new BlockList()
  loopback.addSubnet('127.0.0.0', 8)
  loopback.addAddress('::1', 'ipv6')
  return host === 'localhost' || loopback.check(host, isIPv6(host) ? 'ipv6' : 'ipv4')
}

async function openBackend(flags: BackendFlags): Promise<ServiceOptions> {
  const { dataDir, models, standIn, forceFailure = false } = flags
  if (forceFailure && !standIn) refuse('--force-failure needs --stand-in.')
  if (standIn && models) refuse('--stand-in is never mixed with real models: leave out --models.')
  const environment = readEnvironment(process.env)
  const { DATABASE_URL, PHOTOVIDEO_LOG_LEVEL, limits } = environment
  const stepMs = environment.PHOTOVIDEO_STAND_IN_STEP_MS
  await checkFfmpeg()
  const studio = await openStudio(
    standIn ? { standIn: { forceFailure, stepMs } } : { modelsFile: models }
  )
  return { dataDir, databaseUrl: DATABASE_URL, studio, limits, log: openLog(PHOTOVIDEO_LOG_LEVEL) }
}

async function runUntilStopped(server: RunningServer, announcement: string): Promise<void> {
  const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
  console.log(announcement)
  await stopped
  // A terminal signals the whole group and npm passes it on again; that must not cut closing short.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {})
  setTimeout(() => process.exit(1), CLOSING_LIMIT_MS).unref()
  await server.close()
}

export async function serve(flags: ServeFlags): Promise<void> {
  const { host, port, worker, testPurchases = false } = flags
  const { PHOTOVIDEO_TRUSTED_PROXIES: trustedProxies, PHOTOVIDEO_CORS_ORIGINS: corsOrigins } =
    readEnvironment(process.env)
  const verifiers = await openVerifiers(process.env, { testPurchases })
  const backend = await openBackend(flags)
  if (testPurchases && backend.studio.holdsProviderKey && (trustedProxies || !isLoopback(host))) {
    await backend.studio.close()
    refuse(
      "--test-purchases gives away credits, and this server holds a provider's key and can be reached from other machines. Leave out one of the three."
    )
  }
  const server = await startServer({
    ...backend,
    api: { host, port, verifiers, trustedProxies, corsOrigins, webBuild: WEB_BUILD },
    render: worker ? runWork : undefined
  }).catch((error) => {
    if (!hasErrorCode(error, 'EADDRINUSE')) throw error
    return refuse(`Port ${port} is in use. Choose another with --port.`)
  })
  const address = `http://${isIPv6(host) ? `[${host}]` : host}:${server.port}`
  await runUntilStopped(server, `Listening on ${address}`)
}

export async function work(flags: BackendFlags): Promise<void> {
  if (!process.env.DATABASE_URL) {
    refuse('A separate worker needs DATABASE_URL: the embedded database serves one process.')
  }
  const server = await startServer({ ...(await openBackend(flags)), render: runWork })
  await runUntilStopped(server, 'Waiting for jobs')
}
