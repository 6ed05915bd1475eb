import { effectivePrompt, type Model, type ShotDraft, type ShotSetting } from '@photovideo/domain'
import { useMemo, useRef, useState, type ReactElement } from 'react'
import { Dimensions, View, type LayoutChangeEvent } from 'react-native'
import { Group } from '@/components/ui/Card'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { useCanvases } from './canvas/useCanvases'
import { PlanWorkbench } from './panels/PlanWorkbench'
import { useSettled } from './state/useSettled'
import type { LocatedPhoto } from './state/useShotPhoto'

/** Under this height, the switch scrolls away to leave room for both the preview and the strip. */
const SHORT_SCREEN = 700
const SWITCH_HEIGHT = 66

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
  onChange,
  onSecondsChange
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

  // Not `memo`: inside one, React 19.2's effect events keep the values of the first render.
  const workbench = useMemo(
    () => (
      <PlanWorkbench {...{ draft, setting, onChange, onSecondsChange }} showsOff={switchedOn} />
    ),
    [draft, setting, onChange, onSecondsChange, switchedOn]
  )

  // The page can scroll to the plan only once that has made it long enough.
  const opening = useRef(false)
  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    const short = Dimensions.get('window').height < SHORT_SCREEN
    if (opening.current) scrollTo(nativeEvent.layout.y + (short ? SWITCH_HEIGHT : -8))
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
            onChange({ ...draft, on })
          }}
        />
      </Group>
      {draft.on && workbench}
    </View>
  )
}
