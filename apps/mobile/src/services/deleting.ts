import { isUnfinished, type Job } from '@photovideo/domain'
import { Image } from 'expo-image'
import { dismissAlerts } from './alerts'
import { confirmAction, showError } from './dialogs'
import { deleteDownloads } from './gallery'
import { cancelJob, clearCachedData, deleteAllData, deleteJob } from './jobActions'
import { changeSaves } from './localSaves'

/** The image cache cannot drop single entries, so it all goes; what remains is fetched again. */
async function clearMediaCaches(): Promise<void> {
  deleteDownloads()
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
}

/** False if the work failed, in which case the user has been told why. */
async function attempt(failureTitle: string, work: () => Promise<void>): Promise<boolean> {
  try {
    await work()
    return true
  } catch (error) {
    void showError(failureTitle, error)
    return false
  }
}

export function clearCache(): Promise<boolean> {
  return attempt("Couldn't clear the cache", async () => {
    await clearMediaCaches()
    await clearCachedData()
  })
}

/** True once the job is gone. */
export async function confirmDeleteJob(job: Job): Promise<boolean> {
  const confirmed = await confirmAction(
    isUnfinished(job.status)
      ? {
          title: 'Cancel this job?',
          message: 'It stops, and all its credits come back.',
          confirmLabel: 'Cancel job',
          cancelLabel: 'Keep going',
          danger: true
        }
      : {
          title: 'Delete for good?',
          message:
            'Its files and prompt are removed from the server. Copies that you saved stay on your device.',
          confirmLabel: 'Delete',
          danger: true
        }
  )
  if (!confirmed) return false
  return attempt("Couldn't delete", async () => {
    await (isUnfinished(job.status) ? cancelJob : deleteJob)(job.id)
    await changeSaves((saves) => saves.filter(({ jobId }) => jobId !== job.id))
    await clearMediaCaches()
  })
}

export async function confirmDeleteEverything(): Promise<boolean> {
  const confirmed = await confirmAction({
    title: 'Delete all your data?',
    message:
      'Every result, upload, prompt and draft is removed for good. Your credits, your plan and the copies that you saved are kept.',
    confirmLabel: 'Delete all',
    danger: true
  })
  if (!confirmed) return false
  return attempt("Couldn't delete your data", async () => {
    await deleteAllData()
    await changeSaves(() => [])
    await clearMediaCaches()
    await dismissAlerts()
  })
}
