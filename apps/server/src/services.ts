import { mkdir } from 'node:fs/promises'
import type { Database, Db } from './db/database'
import type { Log } from './log'
import { openLinks, type Links } from './outputs/links'
import type { Studio } from './providers/studio'
import { openQueue, type Queue } from './queue/openQueue'
import type { ServerLimits } from './serverLimits'
import { openScratch, type Scratch } from './storage/scratch'
import { jobFiles, type JobFiles } from './storage/jobFiles'

/** What the API and the worker both stand on. */
export interface Services {
  db: Db
  embedded: boolean
  queue: Queue
  files: JobFiles
  scratch: Scratch
  links: Links
  studio: Studio
  limits: ServerLimits
  log: Log
}

export interface ServiceOptions extends Pick<Services, 'studio' | 'limits' | 'log'> {
  dataDir: string
  databaseUrl?: string
}

/** Takes what has been opened, so that it is closed in reverse order even if the rest fails. */
export type OnClose = (close: () => Promise<unknown>) => void

async function openDatabase({ dataDir, databaseUrl, log }: ServiceOptions): Promise<Database> {
  return databaseUrl
    ? (await import('./db/openPostgres')).openPostgres(databaseUrl, log)
    : (await import('./db/openEmbedded')).openEmbedded(dataDir, log)
}

export async function openServices(options: ServiceOptions, onClose: OnClose): Promise<Services> {
  const { dataDir, studio, limits, log } = options
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
  const database = await openDatabase(options)
  onClose(database.close)
  const { db, embedded } = database
  const scratch = await openScratch(dataDir, { alone: embedded, limits, log })
  onClose(scratch.close)
  const queue = await openQueue(database, studio, log)
  onClose(queue.close)
  const links = await openLinks(db)
  return { db, embedded, queue, files: jobFiles(dataDir), scratch, links, studio, limits, log }
}
