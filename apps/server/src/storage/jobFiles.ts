import { link, mkdir, open, rm, statfs } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'

/** Refunds and deletions need room too: this is two of the embedded database's log files. */
const RESERVE_BYTES = 32 * 1024 * 1024

/** Everything of a job lies in its own folder, so that deleting it touches no other job. */
export interface JobFiles {
  folder(jobId: string): string
  /** Unfinished uploads, which still hold their metadata. */
  parts(jobId: string): string
  input(jobId: string, inputId: string): string
  preview(jobId: string, inputId: string): string
  /** The pipeline's: shots and results. */
  work(jobId: string): string
  exports(jobId: string, outputId: string): string
  /** False when only the reserve is left. */
  hasRoom(): Promise<boolean>
}

export function jobFiles(dataDir: string): JobFiles {
  const folder = (jobId: string): string => resolve(dataDir, 'jobs', jobId)
  return {
    folder,
    parts: (jobId) => join(folder(jobId), 'parts'),
    input: (jobId, inputId) => join(folder(jobId), 'inputs', inputId),
    preview: (jobId, inputId) => join(folder(jobId), 'inputs', `${inputId}.preview.jpg`),
    work: (jobId) => join(folder(jobId), 'work'),
    exports: (jobId, outputId) => join(folder(jobId), 'exports', outputId),
    async hasRoom() {
      const { bavail, bsize } = await statfs(dataDir)
      return bavail * bsize > RESERVE_BYTES
    }
  }
}

export async function makeParent(path: string): Promise<string> {
  await mkdir(dirname(path), { recursive: true })
  return path
}

/** A second name for the same bytes: free, and it outlives the first. */
export async function shareFile(from: string, to: string): Promise<void> {
  await link(from, await makeParent(to))
}

/** Retries, because a process that is still writing can refill a folder while it is emptied. */
export function removePath(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true, maxRetries: 3 })
}

/** So that a row never promises a file that a power cut would take back. */
export async function flushToDisk(path: string): Promise<void> {
  const file = await open(path, 'r+')
  await file.datasync().finally(() => file.close())
}
