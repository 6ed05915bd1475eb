import { UserFacingError } from '@photovideo/domain'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Log } from '../log'
import { MIGRATIONS, type Database } from './database'

/** Processes that start together take turns; ending the session frees the lock. */
async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 30_000 })
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code
    throw new UserFacingError('no_database', `Cannot open the database at DATABASE_URL: ${cause}`)
  })
  try {
    await client.query(`select pg_advisory_lock(hashtext('photovideo migrations'))`)
    await migrate(drizzle({ client }), MIGRATIONS)
  } finally {
    await client.end()
  }
}

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  await migrateAlone(connectionString)
  const pool = new pg.Pool({ connectionString, max: 8 })
  // Without listeners, a connection that drops while idle or checked out would end the process.
  pool.on('connect', (client) => {
    client.on('error', (err) => log.warn({ err }, 'A database connection dropped.'))
  })
  pool.on('error', () => {})
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    embedded: false,
    queueConnection: { connectionString, max: 4 },
    close: () => pool.end()
  }
}
