import type { TestContext } from 'vitest'
import { openEmbedded } from '../db/openEmbedded'
import { openPostgres } from '../db/openPostgres'
import { openLog } from '../log'
import { runPhotovideo, type Photovideo } from './runPhotovideo'
import { createTestStorage } from './startTestServer'
import type { DatabaseKind } from './testDatabases'

const QUICK = { PHOTOVIDEO_STAND_IN_STEP_MS: '100', PHOTOVIDEO_LITTER_SECONDS: '15' }

/** Real stand-in processes on one data folder and database, all gone when the test ends. */
export async function useDeployment(database: DatabaseKind, { onTestFinished }: TestContext) {
  const { dataDir, databaseUrl, remove } = await createTestStorage(database)
  const processes: Promise<Photovideo>[] = []
  const closers: (() => Promise<void>)[] = []
  onTestFinished(async () => {
    for (const running of processes) await (await running).stop('SIGKILL')
    for (const close of closers) await close()
    await remove()
  })

  function start(...args: string[]) {
    const all = [...args, '--stand-in', '--data-dir', dataDir]
    processes.push(runPhotovideo(all, { ...QUICK, DATABASE_URL: databaseUrl }))
    return processes.at(-1)!
  }

  return {
    dataDir,
    serve: (...flags: string[]) => start('serve', '--port', '0', ...flags),
    worker: () => start('worker'),
    /** The embedded one opens only while no server runs. */
    async openDb() {
      const { db, close } = await (databaseUrl
        ? openPostgres(databaseUrl, openLog('silent'))
        : openEmbedded(dataDir, openLog('silent')))
      closers.push(close)
      return db
    }
  }
}
