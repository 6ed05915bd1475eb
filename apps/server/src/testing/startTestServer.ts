import { mkdtemp } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openLog, type Log } from '../log'
import { runWork } from '../pipeline/runWork'
import { openStudio } from '../providers/openStudio'
import type { Studio } from '../providers/studio'
import { verifyTestPurchase, type Verifiers } from '../purchases/verifier'
import { serverLimitsSchema, type ServerLimits } from '../serverLimits'
import { startServer } from '../startServer'
import { removePath } from '../storage/jobFiles'
import { after, DAY } from '../time'
import { grant, type Grant } from '../wallet/grant'
import type { Render } from '../worker/runJob'
import { sweep } from '../worker/sweep'
import { copyEmptyDatabase, createPostgresDatabase, type DatabaseKind } from './testDatabases'

export interface TestServerOptions {
  /** `false` gives the real built-in models. */
  standIn?: false | { forceFailure?: boolean; stepMs?: number }
  modelsFile?: string
  worker?: boolean
  testPurchases?: boolean
  webBuild?: string
  port?: number
  database?: DatabaseKind
  limits?: Partial<ServerLimits>
  verifiers?: Verifiers
  studio?: Studio
  render?: Render
  log?: Log
}

const NO_RATE_LIMITS = { installsPerHour: 1e9, requestsPerMinute: 1e9, purchasesPerMinute: 1e9 }

export async function createTestStorage(database: DatabaseKind = 'embedded') {
  const dataDir = await mkdtemp(join(tmpdir(), 'photovideo-'))
  const postgres = database === 'postgres' ? await createPostgresDatabase() : undefined
  if (!postgres) await copyEmptyDatabase(dataDir)
  return {
    dataDir,
    databaseUrl: postgres?.url,
    async remove() {
      await postgres?.drop()
      await removePath(dataDir)
    }
  }
}

function openTestStudio({ standIn, modelsFile }: TestServerOptions) {
  if (standIn === false || modelsFile) return openStudio({ modelsFile })
  return openStudio({ standIn: { forceFailure: false, ...standIn } })
}

/** The real server on loopback, with a data folder and a database of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { worker = true, testPurchases = true, webBuild, port = 0 } = options
  const storage = await createTestStorage(options.database)
  const verifiers = { test: testPurchases ? verifyTestPurchase : undefined, ...options.verifiers }
  const server = await startServer({
    ...storage,
    studio: options.studio ?? (await openTestStudio(options)),
    limits: serverLimitsSchema.parse({ ...NO_RATE_LIMITS, ...options.limits }),
    log: options.log ?? openLog(process.env.PHOTOVIDEO_LOG_LEVEL ?? 'error'),
    api: { host: '127.0.0.1', port, verifiers, webBuild },
    render: worker ? (options.render ?? runWork) : undefined
  })
  const { services } = server
  return {
    url: `http://127.0.0.1:${server.port}`,
    dataDir: storage.dataDir,
    services,
    grant: (installId: string, gift: Grant) => grant(services.db, installId, gift),
    /** Does what the clock would have done by then: deadlines, expiry and cleaning. */
    sweep: (daysAhead: number) => sweep(services, after(daysAhead * DAY)),
    async close() {
      await server.close()
      await storage.remove()
    }
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
