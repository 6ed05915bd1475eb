import { MODES, UserFacingError, type Job } from '@photovideo/domain'
import { EMPTY_DRAFT } from '@/lib/draft'
import { api, ensureInstall } from './api'
import { changeDraft, drafts } from './drafts'
import { addJob, readFeed, refreshFeed, removeJobs } from './feed'
import { deleteAllKeptFiles } from './keptFiles'
import { queryClient } from './queryClient'
import { forgetSubmissions } from './uploads'

export async function retryJob(job: Job): Promise<Job> {
  // Keyed by the retries already seen, so a second tap after a lost reply finds the first's job.
  const latest = readFeed().jobs.find(({ parentId }) => parentId === job.id)
  const key = `retry-${job.id}-${latest?.id ?? 'first'}`
  const retried = await api.jobs.retry(job.id, { expectedCost: job.retryCost ?? undefined }, key)
  addJob(retried)
  return retried
}

/** Deleting an unfinished job cancels and refunds it. */
export async function deleteJob(id: string): Promise<void> {
  await api.jobs.remove(id)
  removeJobs([id])
  queryClient.removeQueries({ queryKey: ['outputs', id] })
  for (const mode of MODES) {
    const { inputs } = drafts[mode].get()
    const left = inputs.filter(({ source }) => source.kind === 'file' || source.jobId !== id)
    if (left.length < inputs.length) changeDraft(mode, { inputs: left })
  }
  await forgetSubmissions(({ jobId }) => jobId === id)
}

/** Spares a job that finished while the user was deciding: it is paid for, and would be lost. */
export async function cancelJob(id: string): Promise<void> {
  if ((await api.jobs.get(id)).status !== 'succeeded') return deleteJob(id)
  void refreshFeed()
  throw new UserFacingError('already_finished', 'It has just finished, and is ready to open.')
}

/** Forgets what can be fetched again. Drafts and unfinished uploads stay. */
export async function clearCachedData(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' })
  await refreshFeed()
}

/** Wipes jobs and outputs on the server, and every prompt and picked file here. The wallet stays. */
export async function deleteAllData(): Promise<void> {
  await api.installs.eraseData((await ensureInstall()).installId)
  await forgetSubmissions(() => true)
  for (const mode of MODES) changeDraft(mode, EMPTY_DRAFT)
  await deleteAllKeptFiles()
  removeJobs(readFeed().jobs.map((job) => job.id))
  await clearCachedData()
}
