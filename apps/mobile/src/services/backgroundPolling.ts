import { isUnfinished, type Job } from '@photovideo/domain'
import * as BackgroundTask from 'expo-background-task'
import * as TaskManager from 'expo-task-manager'
import { onJobFinished, syncFeed } from './feed'
import { notifyFinished } from './notifications'

const TASK = 'poll-jobs'

/** The least that the systems allow; they choose the real moment. */
const INTERVAL_MINUTES = 15

export async function setBackgroundPolling(wanted: boolean): Promise<void> {
  if (wanted) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
  else await BackgroundTask.unregisterTaskAsync(TASK)
}

async function pollOnce(): Promise<BackgroundTask.BackgroundTaskResult> {
  const finished: Job[] = []
  const stopListening = onJobFinished((job) => finished.push(job))
  const jobs = await syncFeed().finally(stopListening)
  await Promise.all(finished.map(notifyFinished))
  await setBackgroundPolling(jobs.some((job) => isUnfinished(job.status)))
  return BackgroundTask.BackgroundTaskResult.Success
}

// The system may start the app with no screen just to run this, so the entry point imports it.
TaskManager.defineTask(TASK, pollOnce)
