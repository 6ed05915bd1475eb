import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'

/** Every broken rule about money and the queue, at one moment; empty when all is well. */
export async function auditBooks(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ fault: string }>(sql`
    with unfinished as (select * from jobs where status in ('uploading', 'queued', 'running'))
    select 'balance differs from ledger: ' || id as fault from wallets
      where credits < 0 or credits <> (select sum(amount) from ledger where wallet_id = wallets.id)
    union all select 'hold without an unfinished job: ' || job_id from holds
      where job_id not in (select id from unfinished)
    union all select 'unfinished job without a hold: ' || id from unfinished
      where id not in (select job_id from holds)
    union all select 'wrong charge: ' || id from jobs
      where (case status when 'refunded' then 0 else -cost end) is distinct from
        (select sum(amount) from ledger where job_id = jobs.id and kind in ('hold', 'refund'))
    union all select 'outputs differ from status: ' || id from jobs
      where (status = 'succeeded') <> exists (select from outputs where job_id = jobs.id)
    union all select 'message without a job: ' || id from pgboss.job
      where name like 'jobs-%' and id not in (select id from unfinished)
    union all select 'job without a message: ' || id from unfinished
      where status <> 'uploading' and id not in (select id from pgboss.job where state < 'completed')
  `)
  return rows.map(({ fault }) => fault)
}
