import type { ShotDraft } from '@photovideo/domain'
import { memo, useRef, useState, type ReactElement } from 'react'
import { Dimensions, View, type LayoutChangeEvent } from 'react-native'
import { Group } from '@/components/ui/Card'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { useCanvases } from './canvas/useCanvases'
import { PlanWorkbench } from './panels/PlanWorkbench'
import type { FilmSetting } from './state/useFilm'

/** Under this height, the switch scrolls away to leave room for both the preview and the strip. */
const SHORT_SCREEN = 700
const SWITCH_HEIGHT = 66

interface ShotPlannerProps {
  setting: FilmSetting
  draft: ShotDraft
  onChange(draft: ShotDraft): void
  onSecondsChange(seconds: number): void
  /** Scrolls the page, to bring the preview into sight when it appears. */
  scrollTo(y: number): void
}

/** The Composer's Multi-shot switch and, while that is on, the plan with its preview and strip. */
export const ShotPlanner = memo(function ShotPlanner({
  setting,
  draft,
  scrollTo,
  onChange,
  onSecondsChange
}: ShotPlannerProps): ReactElement {
  // Fetched before it is needed, so that the web build's preview also works once offline.
  useCanvases()
  const [switchedOn, setSwitchedOn] = useState(false)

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
      {draft.on && (
        <PlanWorkbench {...{ draft, setting, onChange, onSecondsChange }} showsOff={switchedOn} />
      )}
    </View>
  )
})
