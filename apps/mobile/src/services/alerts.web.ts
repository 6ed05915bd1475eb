import type { JobAlert } from '@/lib/jobAlert'
import type { AlertPermission } from './alerts'

const shown = new Set<Notification>()
let openListener: ((resultId: string | undefined) => void) | undefined

export async function alertPermission(): Promise<AlertPermission> {
  if (typeof Notification === 'undefined') return 'denied'
  return Notification.permission === 'default' ? 'unasked' : Notification.permission
}

export async function requestAlerts(): Promise<boolean> {
  return (
    typeof Notification !== 'undefined' && (await Notification.requestPermission()) === 'granted'
  )
}

export async function showAlert({ title, body, resultId }: JobAlert): Promise<void> {
  const alert = new Notification(title, { body })
  shown.add(alert)
  alert.onclose = () => shown.delete(alert)
  alert.onclick = () => {
    window.focus()
    openListener?.(resultId)
  }
}

export function onAlertOpened(listener: typeof openListener): () => void {
  openListener = listener
  return () => (openListener = undefined)
}

export async function dismissAlerts(): Promise<void> {
  shown.forEach((alert) => alert.close())
}
