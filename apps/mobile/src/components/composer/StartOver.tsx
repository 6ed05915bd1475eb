import type { Mode } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/Button'
import { useStore } from '@/hooks/useStore'
import { EMPTY_DRAFT, holdsWork } from '@/lib/draft'
import { confirmAction } from '@/services/dialogs'
import { changeDraft, drafts } from '@/services/drafts'

async function clearDraft(mode: Mode): Promise<void> {
  const confirmed = await confirmAction({
    title: 'Clear this draft?',
    message: 'Its prompt, inputs and options are removed. Your own photos and videos stay.',
    confirmLabel: 'Clear',
    danger: true
  })
  if (confirmed) changeDraft(mode, EMPTY_DRAFT)
}

export function StartOver({ mode }: { mode: Mode }): ReactElement | null {
  if (!useStore(drafts[mode], holdsWork)) return null
  return (
    <Button
      compact
      variant="ghost"
      color="muted"
      icon="eraser"
      title="Start over"
      onPress={() => void clearDraft(mode)}
    />
  )
}
