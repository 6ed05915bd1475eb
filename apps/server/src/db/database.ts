import { fileURLToPath } from 'node:url'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import type { ConstructorOptions } from 'pg-boss'

interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>
}

/** Inside a transaction use only its own handle: the embedded database has one connection. */
export type Db = PgDatabase<Rows>

export interface Database {
  db: Db
  /** No other process can be using it. */
  embedded: boolean
  queueConnection: ConstructorOptions
  close(): Promise<void>
}

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL('../../drizzle', import.meta.url))
}

/** For statements that cannot come back empty, such as an insert's `returning`. */
export function onlyRow<Row>(rows: Row[]): Row {
  if (rows.length !== 1) throw new Error(`Expected one row, not ${rows.length}.`)
  return rows[0]!
}

/** Several reads that see the database at one moment. */
export function inSnapshot<Result>(db: Db, read: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' })
}
