import { effectivePrompt, type Mode, type ShotDraft } from '@photovideo/domain'
import { useMemo, type ReactElement } from 'react'
import { ShotPlanner } from '@/components/shots/ShotPlanner'
import { useSettled } from '@/components/shots/state/useSettled'
import { useInputUri } from '@/hooks/useInputUri'
import { useOrder } from '@/hooks/useOrder'
import { plannedPhoto } from '@/lib/quoteOrder'
import { changeDraft } from '@/services/drafts'

interface ShotsFieldProps {
  mode: Mode
  scrollTo(y: number): void
}

/** The planner's props keep their identity while a prompt is typed, so it waits for a pause. */
export function ShotsField({ mode, scrollTo }: ShotsFieldProps): ReactElement | null {
  const { typed, format, model, shots, input, planned } = useOrder(mode, (resolved, draft) => {
    const { seconds, resolution, aspect } = resolved.order
    return {
      typed: effectivePrompt(resolved.order),
      format: { mode, seconds, resolution, aspect },
      model: resolved.model,
      shots: draft.shots,
      input: draft.inputs[0],
      planned: plannedPhoto(draft)
    }
  })
  const prompt = useSettled(typed)
  const uri = useInputUri(input) ?? ''
  const setting = useMemo(
    () => model && { order: { ...format, prompt }, model, photo: planned && { ...planned, uri } },
    [format, prompt, model, planned, uri]
  )
  const handlers = useMemo(
    () => ({
      onChange: (changed: ShotDraft) => changeDraft(mode, { shots: changed }),
      onSecondsChange: (seconds: number) => changeDraft(mode, { seconds })
    }),
    [mode]
  )

  if (!setting) return null
  return <ShotPlanner setting={setting} draft={shots} scrollTo={scrollTo} {...handlers} />
}
