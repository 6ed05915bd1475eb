import { Linking } from 'react-native'
import type { ButtonVariant } from '@/components/ui/Button'
import { createStore } from '@/lib/createStore'
import { describeError } from '@/lib/errors'

export interface DialogAction<Value = unknown> {
  label: string
  value?: Value
  variant?: ButtonVariant
}

export interface DialogRequest<Value = unknown> {
  title: string
  message?: string
  /** The main one last. Without any, the dialog has an OK button. */
  actions?: DialogAction<Value>[]
}

export interface OpenDialog extends DialogRequest {
  close(value?: unknown): void
}

/** Shown one at a time, oldest first. */
export const openDialogs = createStore<OpenDialog[]>([])

/** Resolves with the chosen action's value, or undefined when the dialog is dismissed. */
export function showDialog<Value = never>(
  request: DialogRequest<Value>
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...request,
      close(value) {
        openDialogs.set(openDialogs.get().filter((other) => other !== dialog))
        resolve(value as Value | undefined)
      }
    }
    openDialogs.set([...openDialogs.get(), dialog])
  })
}

interface Confirmation {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
}

export async function confirmAction({
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  ...text
}: Confirmation): Promise<boolean> {
  const answer = await showDialog({
    ...text,
    actions: [
      { label: cancelLabel },
      { label: confirmLabel, value: true, variant: danger ? 'danger' : 'accent' }
    ]
  })
  return answer === true
}

export async function showError(title: string, error: unknown): Promise<void> {
  await showDialog({ title, message: describeError(error) })
}

/** Says how to grant a permission that was refused, with a link to the system's settings. */
export async function showPermissionGuidance(title: string, message: string): Promise<void> {
  if (
    await confirmAction({ title, message, confirmLabel: 'Open Settings', cancelLabel: 'Not now' })
  ) {
    await Linking.openSettings()
  }
}
