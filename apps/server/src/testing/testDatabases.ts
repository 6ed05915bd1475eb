import { createHash, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { cp, mkdir, mkdtemp, readdir, readFile, rename } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import pg from 'pg'
import { PgBoss } from 'pg-boss'
import { MIGRATIONS } from '../db/database'
import { openEmbedded } from '../db/openEmbedded'
import { openLog } from '../log'
import { removePath } from '../storage/jobFiles'

export type DatabaseKind = 'embedded' | 'postgres'

export const POSTGRES_URL = process.env.TEST_DATABASE_URL

/** For `describe.each`: PostgreSQL joins in when `TEST_DATABASE_URL` is set. */
export const DATABASES: DatabaseKind[] = POSTGRES_URL ? ['embedded', 'postgres'] : ['embedded']

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

export async function createPostgresDatabase() {
  const name = `photovideo_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name}`)
  const url = new URL(POSTGRES_URL!)
  url.pathname = name
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) }
}

const CACHE = fileURLToPath(new URL('../../../../.cache/', import.meta.url))

async function templatePath() {
  const hash = createHash('sha256').update(
    await readFile(new URL('../../package.json', import.meta.url))
  )
  for (const name of await readdir(MIGRATIONS.migrationsFolder)) {
    if (name.endsWith('.sql')) hash.update(await readFile(join(MIGRATIONS.migrationsFolder, name)))
  }
  return join(CACHE, `empty-database-${hash.digest('hex').slice(0, 12)}`)
}

/** Initialising the embedded database takes seconds, so tests copy one that is made once. */
export async function copyEmptyDatabase(dataDir: string) {
  const template = await templatePath()
  if (!existsSync(template)) {
    await mkdir(CACHE, { recursive: true })
    const folder = await mkdtemp(`${template}-`)
    const database = await openEmbedded(folder, openLog('silent'))
    await (await new PgBoss({ ...database.queueConnection, schedule: false }).start()).stop()
    await database.close()
    // Another test file may have been quicker.
    await rename(folder, template).catch(() => removePath(folder))
  }
  await cp(template, dataDir, { recursive: true })
}
