import { ApiError, NetworkError } from '@photovideo/client'
import { router } from 'expo-router'
import { confirmAction, showDialog, showError } from './dialogs'
import { refreshFeed } from './feed'
import { modelsQuery } from './models'
import { queryClient } from './queryClient'

const SOLVED_IN_STORE: Record<string, string> = {
  insufficient_credits: 'Not enough credits',
  plan_required: 'This needs a plan'
}

/** The Store opens over the current screen, so going back finds it untouched. */
export function openStore(): void {
  router.push('/store')
}

export async function offerStore(title: string, message: string): Promise<void> {
  if (await confirmAction({ title, message, confirmLabel: 'Open Store' })) openStore()
}

/** Explains a charge that failed, and fetches the balance and prices that were out of date. */
export async function showChargeError(error: unknown): Promise<void> {
  void refreshFeed()
  void queryClient.invalidateQueries({ queryKey: modelsQuery.queryKey })
  if (error instanceof NetworkError) {
    return void (await showDialog({
      title: 'No answer from the server',
      message:
        'If the order got through, it shows in Activity. Sending it again never charges twice.'
    }))
  }
  const title = error instanceof ApiError && SOLVED_IN_STORE[error.code]
  return title ? offerStore(title, error.message) : showError("That didn't start", error)
}
