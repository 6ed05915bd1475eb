import { isDeepStrictEqual } from 'node:util'
import type { JobRecord } from '../db/schema'
import { findJobRecord } from '../jobs/storedJob'
import { changeUnfinishedJob, updateJob } from '../jobs/transitions'
import type { WorkHooks, WorkProgress } from '../pipeline/work'
import { HANDOVER } from '../providers/provider'
import type { Services } from '../services'
import { repeat } from '../time'

type Shown = Pick<JobRecord, 'progress' | 'shotProgress'>

const SYNC_MS = 400

export const ENDED_ELSEWHERE = new Error('The job was deleted or passed its deadline.')

/** Never backwards, and 100 is kept for what is really done. */
function advance(shown: Shown, { overall, shots }: WorkProgress): Shown {
  const percent = (fraction = 0): number =>
    fraction >= 1 ? 100 : Math.min(99, Math.ceil(fraction * 100) || 0)
  return {
    progress: Math.max(shown.progress, Math.min(99, percent(overall))),
    shotProgress: shown.shotProgress.map((old, index) => Math.max(old, percent(shots[index])))
  }
}

/** Keeps a running job and its row in step: progress goes to the row, and its ending comes back. */
export function followJob(
  services: Services,
  job: JobRecord,
  stopping: AbortSignal
): WorkHooks & { stop(): Promise<void> } {
  const controller = new AbortController()
  const handOver = (): void => controller.abort(HANDOVER)
  stopping.addEventListener('abort', handOver)
  if (stopping.aborted) handOver()
  const warn = (err: unknown): void => services.log.warn({ err }, 'Progress was not saved.')

  let latest: Shown = { progress: job.progress, shotProgress: job.shotProgress }
  let saved = latest
  let firstSave: Promise<void> | undefined

  function save(): Promise<JobRecord | undefined> {
    return changeUnfinishedJob(services, job, async (change, row) => {
      saved = latest
      if (row.attempt === job.attempt) await updateJob(change, job.id, saved)
      return row
    })
  }

  async function sync(): Promise<void> {
    const row = await (isDeepStrictEqual(saved, latest)
      ? findJobRecord(services.db, job.id)
      : save())
    if (row?.status !== 'running') controller.abort(ENDED_ELSEWHERE)
    else if (row.attempt !== job.attempt) handOver()
  }

  const stopSyncing = repeat(SYNC_MS, sync, warn)
  return {
    signal: controller.signal,
    onProgress(progress) {
      latest = advance(latest, progress)
      if (latest.progress > 0) firstSave ??= sync().catch(warn)
    },
    async stop() {
      stopping.removeEventListener('abort', handOver)
      await (firstSave ??= Promise.resolve())
      await stopSyncing()
    }
  }
}
