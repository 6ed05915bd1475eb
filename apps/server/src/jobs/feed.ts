import type { Feed } from '@photovideo/domain'
import { and, eq, gt, lte } from 'drizzle-orm'
import { inSnapshot, type Db } from '../db/database'
import { deletedJobs, jobs, type InstallRecord } from '../db/schema'
import type { Services } from '../services'
import { readWallet, viewWallet } from '../wallet/wallets'
import { withFiles } from './storedJob'
import { viewJob } from './viewJob'

const PAGE_JOBS = 100
const PAGE_DELETIONS = 1000

function readDeletions(
  tx: Db,
  installId: string,
  after: number,
  upTo: number | undefined
): Promise<{ jobId: string; change: number }[]> {
  const { jobId, change } = deletedJobs
  const inRange = and(gt(change, after), upTo === undefined ? undefined : lte(change, upTo))
  return tx
    .select({ jobId, change })
    .from(deletedJobs)
    .where(and(eq(deletedJobs.installId, installId), inRange))
    .orderBy(change)
    .limit(PAGE_DELETIONS + 1)
}

/** One page of what changed after `since`, oldest change first, with the wallet as it then was. */
export async function readFeed(
  services: Services,
  install: InstallRecord,
  since: number
): Promise<Feed> {
  if (since === install.lastChange) {
    const wallet = viewWallet(await readWallet(services.db, install.walletId))
    return { jobs: [], deletedIds: [], cursor: String(since), hasMore: false, wallet }
  }
  // A cursor from the future means that the database was restored from a backup.
  const after = since < install.lastChange ? since : 0
  return inSnapshot(services.db, async (tx) => {
    const changed = await tx
      .select()
      .from(jobs)
      .where(and(eq(jobs.installId, install.id), gt(jobs.change, after)))
      .orderBy(jobs.change)
      .limit(PAGE_JOBS + 1)
    const jobsEnd = changed.length > PAGE_JOBS ? changed[PAGE_JOBS - 1]!.change : undefined
    const deletions = await readDeletions(tx, install.id, after, jobsEnd)
    const deletionsEnd =
      deletions.length > PAGE_DELETIONS ? deletions[PAGE_DELETIONS - 1]!.change : undefined
    const pageEnd = deletionsEnd ?? jobsEnd
    const onPage = ({ change }: { change: number }): boolean => change <= (pageEnd ?? Infinity)
    const page = await withFiles(tx, changed.filter(onPage))
    const lastSeen = Math.max(
      install.lastChange,
      changed.at(-1)?.change ?? 0,
      deletions.at(-1)?.change ?? 0
    )
    return {
      jobs: page.map((job) => viewJob(services, job)),
      deletedIds: deletions.filter(onPage).map(({ jobId }) => jobId),
      cursor: String(pageEnd ?? lastSeen),
      hasMore: pageEnd !== undefined,
      wallet: viewWallet(await readWallet(tx, install.walletId))
    }
  })
}
