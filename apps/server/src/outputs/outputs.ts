import { extname } from 'node:path'
import type { Output } from '@photovideo/domain'
import { eq } from 'drizzle-orm'
import type { Db } from '../db/database'
import { jobs, outputs, type JobRecord, type OutputRecord } from '../db/schema'
import { notFound } from '../errors'
import { requireFiles, type StoredJob } from '../jobs/storedJob'
import type { Links } from './links'

export async function findOutput(
  db: Db,
  id: string
): Promise<{ jobs: JobRecord; outputs: OutputRecord } | undefined> {
  const joined = db.select().from(outputs).innerJoin(jobs, eq(jobs.id, outputs.jobId))
  return (await joined.where(eq(outputs.id, id)))[0]
}

export async function readOwnOutput(db: Db, installId: string, id: string): Promise<OutputRecord> {
  const found = await findOutput(db, id)
  if (found?.jobs.installId !== installId) throw notFound('result')
  requireFiles(found.jobs)
  return found.outputs
}

/** Made of nothing that a user typed. */
export function savedName(output: OutputRecord, extension: string): string {
  return `photovideo-${output.id.slice(0, 8)}${extension}`
}

export function viewOutputs(links: Links, job: StoredJob): Output[] {
  requireFiles(job)
  return job.outputs.map((output) => {
    const { id, storagePath } = output
    return {
      ...output,
      expiresAt: job.expiresAt!.toISOString(),
      url: links.sign({ kind: 'output', id, name: savedName(output, extname(storagePath)) }),
      thumbnailUrl: links.sign({ kind: 'thumbnail', id, name: 'thumbnail.jpg' })
    }
  })
}
