import * as Notifications from 'expo-notifications'
import type { JobAlert } from '@/lib/jobAlert'

export type AlertPermission = 'granted' | 'denied' | 'unasked'

const CHANNEL = 'results'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false
  })
})

export async function alertPermission(): Promise<AlertPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (granted) return 'granted'
  return canAskAgain ? 'unasked' : 'denied'
}

export async function requestAlerts(): Promise<boolean> {
  return (await Notifications.requestPermissionsAsync()).granted
}

export async function showAlert({ id, title, body, resultId }: JobAlert): Promise<void> {
  // Android files every notification under a channel; on iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Finished jobs',
    importance: Notifications.AndroidImportance.HIGH
  })
  await Notifications.scheduleNotificationAsync({
    // The same id replaces, so the app and its background task never show one job twice.
    identifier: id,
    content: { title, body, data: resultId ? { resultId } : {} },
    trigger: { channelId: CHANNEL }
  })
}

/** Also reports the tap that launched the app, if one did. */
export function onAlertOpened(listener: (resultId: string | undefined) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return
    Notifications.clearLastNotificationResponse()
    listener(response.notification.request.content.data?.resultId as string | undefined)
  }
  report(Notifications.getLastNotificationResponse())
  const subscription = Notifications.addNotificationResponseReceivedListener(report)
  return () => subscription.remove()
}

export const dismissAlerts = Notifications.dismissAllNotificationsAsync
