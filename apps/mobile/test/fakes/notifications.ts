import { phone } from './phone'

export const AndroidImportance = { HIGH: 6 }

export const getPermissionsAsync = async () => ({ granted: true, canAskAgain: true })
export const requestPermissionsAsync = getPermissionsAsync
export const setNotificationHandler = () => {}
export const setNotificationChannelAsync = async () => {}
export const getLastNotificationResponse = () => null
export const addNotificationResponseReceivedListener = () => ({ remove() {} })
export const dismissAllNotificationsAsync = async () => void phone.notifications.splice(0)

export async function scheduleNotificationAsync(request: {
  content: { title: string; body: string }
}) {
  phone.notifications.push(request.content)
}
