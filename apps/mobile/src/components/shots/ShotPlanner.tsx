import { effectivePrompt, type Model, type ShotDraft, type ShotSetting } from '@photovideo/domain'
import { useMemo, useRef, useState, type ReactElement } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'
import { Group } from '@/components/ui/Card'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { useCanvases } from './canvas/useCanvases'
import { PlanWorkbench } from './panels/PlanWorkbench'
import { useSettled } from './state/useSettled'
import type { LocatedPhoto } from './state/useShotPhoto'

interface ShotPlannerProps {
  order: ShotSetting['order']
  model: Model
  photo: LocatedPhoto | null
  draft: ShotDraft
  /** Both should keep their identity, so that typing a prompt does not draw the plan again. */
  onChange(draft: ShotDraft): void
  onSecondsChange(seconds: number): void
  /** Scrolls the page, to bring the preview into sight when it appears. */
  scrollTo(y: number): void
}

/** The Composer's Multi-shot switch and, while that is on, the plan with its preview and strip. */
export function ShotPlanner({
  order,
  model,
  photo,
  draft,
  scrollTo,
  ...handlers
}: ShotPlannerProps): ReactElement {
  // Fetched before it is needed, so that the web build's preview also works once offline.
  useCanvases()
  const [switchedOn, setSwitchedOn] = useState(false)
  const { mode, seconds, resolution, aspect } = order
  const prompt = useSettled(effectivePrompt(order))
  const { id, uri = '', width = 0, height = 0 } = photo ?? {}
  const setting = useMemo(
    () => ({
      order: { mode, prompt, seconds, resolution, aspect },
      model,
      photo: id ? { id, uri, width, height } : null
    }),
    [mode, prompt, seconds, resolution, aspect, model, id, uri, width, height]
  )

  // The page can scroll to the plan only once that has made it long enough.
  const opening = useRef(false)
  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    if (opening.current) scrollTo(nativeEvent.layout.y)
    opening.current = false
  }

  return (
    <View className="gap-3" onLayout={reveal}>
      <Group>
        <SwitchRow
          icon="clapperboard"
          title="Multi-shot"
          detail="More shots, same price"
          value={draft.on}
          onChange={(on) => {
            setSwitchedOn(on)
            opening.current = on
            handlers.onChange({ ...draft, on })
          }}
        />
      </Group>
      {draft.on && (
        <PlanWorkbench {...handlers} draft={draft} setting={setting} showsOff={switchedOn} />
      )}
    </View>
  )
}
