import { isUnfinished, type Job } from '@photovideo/domain'

export interface Version {
  job: Job
  label: string
}

/** A video and its finished retakes, oldest first. `jobs` come newest first. */
export function versionsOf(familyId: string, jobs: readonly Job[]): Version[] {
  let retakes = 0
  return jobs
    .filter((job) => job.familyId === familyId && job.status === 'succeeded')
    .reverse()
    .map((job) => ({
      job,
      label:
        job.retakenShot === null ? 'Original' : `Retake ${++retakes} · shot ${job.retakenShot + 1}`
    }))
}

export function retakesUnderWay(familyId: string, jobs: readonly Job[]): Job[] {
  return jobs.filter((job) => job.familyId === familyId && isUnfinished(job.status))
}
