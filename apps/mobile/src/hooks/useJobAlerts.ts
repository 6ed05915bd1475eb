import { isUnfinished } from '@photovideo/domain'
import { router, usePathname } from 'expo-router'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { onAlertOpened } from '@/services/alerts'
import { setBackgroundPolling } from '@/services/backgroundPolling'
import { onJobFinished } from '@/services/feed'
import { notifyFinished } from '@/services/notifications'
import { useSettings } from '@/services/settings'
import { useJobs } from './useJobs'

function openAlert(id: string | undefined): void {
  router.navigate(id ? { pathname: '/result/[id]', params: { id } } : '/activity')
}

/** Alerts are a courtesy: where the system refuses one, Activity still shows the result. */
function ignoreRefusal(): void {}

export function useJobAlerts(): void {
  const onActivity = usePathname() === '/activity'
  const waiting = useJobs().some((job) => isUnfinished(job.status))
  const { notifications } = useSettings()

  useEffect(() => onAlertOpened(openAlert), [])

  useEffect(
    () =>
      onJobFinished((job) => {
        const watching = onActivity && AppState.currentState === 'active'
        if (!watching) notifyFinished(job).catch(ignoreRefusal)
      }),
    [onActivity]
  )

  useEffect(() => {
    setBackgroundPolling(waiting && notifications).catch(ignoreRefusal)
  }, [waiting, notifications])
}
