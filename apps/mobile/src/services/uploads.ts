import { uploadInput } from '@photovideo/client'
import { MODE_DESCRIPTORS, type Job } from '@photovideo/domain'
import { onlineManager } from '@tanstack/react-query'
import { showDialog } from './dialogs'
import { isRefusal } from '@/lib/errors'
import { createStore } from '@/lib/createStore'
import { api } from './api'
import { releaseFiles } from './drafts'
import { feedQuery, readFeed, refreshFeed, removeJobs } from './feed'
import { openKeptFile } from './keptFiles'
import { queryClient } from './queryClient'
import { submissions, type Submission } from './submissions'

/** The server has refunded an upload by then. */
const ABANDONED_AFTER_MS = 25 * 60 * 60_000

/** The share of each uploading job's bytes that the server has, from 0 to 1. */
export const uploadProgress = createStore<Record<string, number>>({})

const running = new Map<string, AbortController>()

export async function forgetSubmissions(isDone: (each: Submission) => boolean): Promise<void> {
  const done = submissions.get().filter(isDone)
  if (done.length === 0) return
  submissions.set((all) => all.filter((each) => !done.includes(each)))
  for (const { jobId } of done) if (jobId) running.get(jobId)?.abort()
  await submissions.flush()
  await releaseFiles(done.flatMap(({ files }) => files.map((file) => file.fileId)))
}

/** Recognises the job behind an order whose reply was lost, so that its upload still happens. */
function couldBeAnswerTo({ jobId, order }: Submission, job: Job): boolean {
  return (
    jobId === null &&
    order.mode === job.mode &&
    order.inputs.length === job.inputs.length &&
    order.inputs.every(
      (sent) =>
        !('bytes' in sent) ||
        job.inputs.some(({ role, bytes }) => role === sent.role && bytes === sent.bytes)
    )
  )
}

async function cancelForLostFile(job: Job): Promise<void> {
  await api.jobs.remove(job.id)
  removeJobs([job.id])
  void showDialog({
    title: `${MODE_DESCRIPTORS[job.mode].title} was cancelled`,
    message: `Its file is no longer on this device. Your ${job.cost} credits were returned.`
  })
}

async function sendFiles(job: Job, { files }: Submission, signal: AbortSignal): Promise<void> {
  const total = job.inputs.reduce((sum, input) => sum + input.bytes, 0)
  let sent = job.inputs.reduce((sum, input) => sum + (input.complete ? input.bytes : 0), 0)
  for (const { role, index, fileId } of files) {
    const input = job.inputs.find((each) => each.role === role && each.index === index)
    if (!input || input.complete) continue
    const file = await openKeptFile(fileId)
    if (file?.size !== input.bytes) return cancelForLostFile(job)
    await uploadInput(api.jobs, {
      jobId: job.id,
      role,
      index,
      bytes: file.size,
      received: input.received,
      readChunk: file.read,
      signal,
      onProgress: (received) =>
        uploadProgress.set((all) => ({ ...all, [job.id]: (sent + received) / total }))
    })
    sent += input.bytes
  }
}

async function upload(job: Job, submission: Submission): Promise<void> {
  const controller = new AbortController()
  running.set(job.id, controller)
  try {
    await sendFiles(job, submission, controller.signal)
    await refreshFeed()
  } catch (error) {
    // A refused file has refunded its job, and the feed says why. Anything else waits for a poll.
    if (isRefusal(error)) await refreshFeed()
  } finally {
    running.delete(job.id)
  }
}

function resumeUploads(): void {
  const all = submissions.get()
  if (all.length === 0) return
  const { jobs } = readFeed()
  for (const job of jobs) {
    if (job.status !== 'uploading' || running.has(job.id) || !onlineManager.isOnline()) continue
    const submission =
      all.find(({ jobId }) => jobId === job.id) ??
      all.findLast((each) => couldBeAnswerTo(each, job))
    if (submission) void upload(job, submission)
  }
  void forgetSubmissions(
    ({ jobId, sentAt }) =>
      Date.now() - sentAt > ABANDONED_AFTER_MS ||
      jobs.some((job) => job.id === jobId && job.status !== 'uploading')
  )
}

/** Every poll carries on whatever is unfinished: after a launch, a reconnection or a failed chunk. */
export function watchUploads(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const isFeed = event.query.queryKey[0] === feedQuery.queryKey[0]
    if (isFeed && event.type === 'updated' && event.action.type === 'success') resumeUploads()
  })
}
