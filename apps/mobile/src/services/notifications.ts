import type { Job } from '@photovideo/domain'
import { alertFor } from '@/lib/jobAlert'
import { alertPermission, requestAlerts, showAlert } from './alerts'
import { showPermissionGuidance } from './dialogs'
import { settingsStore, updateSettings } from './settings'

/** Asks the system once, when the first job makes an alert useful. A refusal turns the setting off. */
export async function offerNotifications(): Promise<void> {
  if (!settingsStore.get().notifications) return
  if ((await alertPermission()) !== 'granted' && !(await requestAlerts()))
    updateSettings({ notifications: false })
}

export async function setNotifications(wanted: boolean): Promise<void> {
  const allowed = wanted && (await requestAlerts())
  updateSettings({ notifications: allowed })
  if (wanted && !allowed) {
    await showPermissionGuidance(
      'Notifications are blocked',
      'In Settings, allow notifications for Photo Video, then turn this on again. Activity always shows when a job is done.'
    )
  }
}

export async function notifyFinished(job: Job): Promise<void> {
  await settingsStore.loaded
  if (settingsStore.get().notifications && (await alertPermission()) === 'granted')
    await showAlert(alertFor(job))
}
