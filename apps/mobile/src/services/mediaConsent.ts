import type { Model } from '@photovideo/domain'
import { z } from 'zod'
import { confirmAction } from './dialogs'
import { createPersistedStore } from './persistedStore'

const agreedModelIds = createPersistedStore<string[]>({
  key: 'mediaConsent',
  version: 1,
  schema: z.array(z.string()),
  initial: []
})

/** Asks once for each model that passes inputs on to another server. */
export async function mayUseModel({ id, label, sendsMediaElsewhere }: Model): Promise<boolean> {
  await agreedModelIds.loaded
  if (!sendsMediaElsewhere || agreedModelIds.get().includes(id)) return true
  const agreed = await confirmAction({
    title: `${label} runs on another server`,
    message:
      'Your prompt, photos and videos are sent there to make the result, without location or camera details. How long it keeps them is up to that server.',
    confirmLabel: 'Send and generate'
  })
  if (agreed) agreedModelIds.set((ids) => [...ids, id])
  return agreed
}
