import { extname, join } from 'node:path'
import { eq } from 'drizzle-orm'
import { inputs, jobs } from '../db/schema'
import { notFound } from '../errors'
import { requireFiles } from '../jobs/storedJob'
import type { Services } from '../services'
import type { FileAddress } from './links'
import { findOutput } from './outputs'

const MIMES: Record<string, string> = {
  '.mp4': 'video/mp4',
  '.mov': 'video/quicktime',
  '.gif': 'image/gif',
  '.jpg': 'image/jpeg',
  '.png': 'image/png'
}

/** For files that this server made and named. */
export function mimeOf(path: string): string {
  return MIMES[extname(path)] ?? 'application/octet-stream'
}

/** Where each exported file lies, inside its output's exports folder. */
export const EXPORT_PATHS = {
  gif: 'gif/animation.gif',
  still: 'livePhoto/still.jpg',
  movie: 'livePhoto/movie.mov'
} as const

export async function locateFile(
  { db, files }: Services,
  { kind, id }: FileAddress
): Promise<string> {
  if (kind === 'preview') {
    const joined = db.select().from(inputs).innerJoin(jobs, eq(jobs.id, inputs.jobId))
    const [found] = await joined.where(eq(inputs.id, id))
    if (!found) throw notFound('file')
    requireFiles(found.jobs)
    return files.preview(found.jobs.id, id)
  }
  const found = await findOutput(db, id)
  if (!found) throw notFound('file')
  requireFiles(found.jobs)
  const { jobId, storagePath, thumbnailPath } = found.outputs
  if (kind === 'output') return join(files.folder(jobId), storagePath)
  if (kind === 'thumbnail') return join(files.folder(jobId), thumbnailPath)
  return join(files.exports(jobId, id), EXPORT_PATHS[kind])
}
