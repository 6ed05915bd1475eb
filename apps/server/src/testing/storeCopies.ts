import type { Job } from '@photovideo/domain'
import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '../db/database'

/**
 * Fills an install's history quickly: copies of a job's rows, with no files or money behind them,
 * and deletions, first between the copies and then after them. Returns the feed's cursor.
 */
export async function storeCopies(db: Db, job: Job, counts: { jobs: number; deletions: number }) {
  const last = sql`(select last_change from installs where id = ${job.installId})`
  const copy = (changes: SQL) =>
    sql`json_populate_record(source, json_build_object(${changes})) copy`
  // The thirteenth and seventeenth digits make it a valid UUID.
  const idOfCopy = sql`overlay(overlay(md5(${job.id}::text || n) placing '4' from 13) placing '8' from 17)`
  const numbers = sql`generate_series(1, ${counts.jobs}::int) n`
  return db.transaction(async (tx) => {
    await tx.execute(sql`select from installs where id = ${job.installId} for update`)
    await tx.execute(sql`
      insert into jobs select copy.* from jobs source, ${numbers},
        ${copy(sql`'id', ${idOfCopy}, 'change', ${last} + 2 * n, 'idempotency_key', null`)}
      where source.id = ${job.id}`)
    for (const table of ['inputs', 'outputs'].map(sql.raw)) {
      await tx.execute(sql`
        insert into ${table} select copy.* from ${table} source, ${numbers},
          ${copy(sql`'id', gen_random_uuid(), 'job_id', ${idOfCopy}`)}
        where source.job_id = ${job.id}`)
    }
    await tx.execute(sql`
      insert into deleted_jobs (install_id, change, job_id)
      select ${job.installId}::uuid, ${last} + 2 * n - 1, gen_random_uuid()
      from generate_series(1, ${counts.deletions}::int) n`)
    const added = 2 * Math.max(counts.jobs, counts.deletions)
    const { rows } = await tx.execute<{ cursor: string }>(sql`
      update installs set last_change = last_change + ${added} where id = ${job.installId}
      returning last_change::text as cursor`)
    return rows[0]!.cursor
  })
}
