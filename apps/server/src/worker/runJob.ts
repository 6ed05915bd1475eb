import { mkdir } from 'node:fs/promises'
import { relative } from 'node:path'
import { billedSeconds, effectivePrompt, UserFacingError } from '@photovideo/domain'
import { outputs, type JobRecord } from '../db/schema'
import { asDiskFull } from '../errors'
import { orderOf } from '../jobs/storedJob'
import { changeUnfinishedJob, endJob, failJob, updateJob, type Failure } from '../jobs/transitions'
import { describeError } from '../log'
import type { Work, WorkHooks, WorkResult } from '../pipeline/work'
import { HANDOVER, isHandover } from '../providers/provider'
import type { Studio } from '../providers/studio'
import type { Services } from '../services'
import { tidyJobFolder } from '../storage/cleanups'
import { flushToDisk } from '../storage/jobFiles'
import { SECOND } from '../time'
import { claimJob, type ClaimedJob } from './claimJob'
import { followJob } from './followJob'

export type Render = (work: Work, studio: Studio, hooks: WorkHooks) => Promise<WorkResult>

function workOf({ files }: Services, job: ClaimedJob, scratchFolder: string): Work {
  const { id, mode, modelId, resolution, aspect, seconds, fps, withAudio, shotPlan, seed } = job
  return {
    ...{ mode, modelId, resolution, aspect, seconds, fps, withAudio, shotPlan, seed },
    prompt: effectivePrompt(job),
    take: job.retakenShot === null ? 0 : parseInt(id.slice(0, 6), 16) + 1,
    inputs: job.inputs.map(({ id: inputId, role, tag, kind, width, height, durationSec }) => {
      const paths = { path: files.input(id, inputId), previewPath: files.preview(id, inputId) }
      return { role, tag, kind, ...paths, width: width!, height: height!, durationSec }
    }),
    folder: files.work(id),
    scratchFolder
  }
}

async function succeed(
  services: Services,
  job: ClaimedJob,
  result: WorkResult,
  tookSeconds: number
): Promise<void> {
  const folder = services.files.folder(job.id)
  const rows = result.files.map((file, variationIndex) => ({
    ...file,
    jobId: job.id,
    variationIndex,
    fps: file.fps && Math.round(file.fps),
    storagePath: relative(folder, file.path),
    thumbnailPath: relative(folder, file.thumbnailPath)
  }))
  await Promise.all(result.files.map(({ path }) => flushToDisk(path)))
  // Reused shots would make a model look faster than it is.
  const madeWhole = job.parentId === null && job.attempt === 1
  await changeUnfinishedJob(services, job, async (change, row) => {
    if (row.attempt !== job.attempt) return
    await change.tx.insert(outputs).values(rows)
    await endJob(services, change, row, {
      status: 'succeeded',
      progress: 100,
      shotProgress: row.shotProgress.map(() => 100),
      shotPlan: row.shotPlan && (result.shotPlan ?? row.shotPlan),
      waitPerSecond: madeWhole ? tookSeconds / (billedSeconds(orderOf(job)) || 1) : null
    })
  })
}

function explain({ log }: Services, job: JobRecord, error: unknown): Failure {
  const known = asDiskFull(error) ?? (error instanceof UserFacingError ? error : null)
  const prompts = [job.prompt, job.enhancedPrompt, ...(job.shotPlan ?? []).map((s) => s.prompt)]
  const cause = prompts.reduce<string>(
    (text, prompt) => (prompt?.trim() ? text.replaceAll(prompt.trim(), '[prompt]') : text),
    describeError(error)
  )
  // A provider's own words may quote a prompt in any form, so only their code is logged.
  log.warn({ jobId: job.id, code: known?.code, cause: known ? undefined : cause }, 'A job failed.')
  return known ?? { code: 'render_failed', message: 'The server could not make this. Try again.' }
}

/** One attempt at a job. It throws when the job should be offered again. */
export async function runJob(
  services: Services,
  render: Render,
  jobId: string,
  stopping: AbortSignal
): Promise<void> {
  const job = await claimJob(services, jobId)
  if (!job) return
  const isMine = (row: JobRecord): boolean => row.attempt === job.attempt
  const hooks = followJob(services, job, stopping)
  const startedAt = performance.now()
  try {
    const result = await services.scratch.use(async (scratchFolder) => {
      const work = workOf(services, job, scratchFolder)
      await mkdir(work.folder, { recursive: true })
      return render(work, services.studio, hooks)
    })
    await succeed(services, job, result, (performance.now() - startedAt) / SECOND)
  } catch (error) {
    if (isHandover(hooks.signal)) {
      await changeUnfinishedJob(services, job, async (change, row) => {
        if (isMine(row)) await updateJob(change, job.id, { handovers: row.handovers + 1 })
      })
      throw HANDOVER
    }
    if (hooks.signal.aborted) return
    await hooks.stop()
    await failJob(services, job, explain(services, job, error), isMine)
  } finally {
    await hooks.stop()
    await tidyJobFolder(services, job.id)
  }
}
