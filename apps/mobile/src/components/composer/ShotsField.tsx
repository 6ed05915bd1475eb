import type { Mode, ShotDraft } from '@photovideo/domain'
import { useMemo, type ReactElement } from 'react'
import { ShotPlanner } from '@/components/shots/ShotPlanner'
import { useInputUri } from '@/hooks/useInputUri'
import { useOrder } from '@/hooks/useOrder'
import { plannedPhoto } from '@/lib/quoteOrder'
import { changeDraft } from '@/services/drafts'

const NO_WORDS = { prompt: '', enhancedPrompt: undefined }

interface ShotsFieldProps {
  mode: Mode
  scrollTo(y: number): void
}

export function ShotsField({ mode, scrollTo }: ShotsFieldProps): ReactElement | null {
  const { order, model, shots, input, planned } = useOrder(mode, (resolved, draft) => ({
    // The switch alone has no use for the prompt, so typing leaves it be.
    order: draft.shots.on ? resolved.order : { ...resolved.order, ...NO_WORDS },
    model: resolved.model,
    shots: draft.shots,
    input: draft.inputs[0],
    planned: plannedPhoto(draft)
  }))
  const uri = useInputUri(input)
  const photo = useMemo(() => planned && { ...planned, uri: uri ?? '' }, [planned, uri])
  const handlers = useMemo(
    () => ({
      onChange: (changed: ShotDraft) => changeDraft(mode, { shots: changed }),
      onSecondsChange: (seconds: number) => changeDraft(mode, { seconds })
    }),
    [mode]
  )

  if (!model) return null
  return (
    <ShotPlanner
      order={order}
      model={model}
      photo={photo}
      draft={shots}
      scrollTo={scrollTo}
      {...handlers}
    />
  )
}
