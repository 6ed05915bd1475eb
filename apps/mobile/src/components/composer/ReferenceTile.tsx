import type { Mode } from '@photovideo/domain'
import { memo, type ReactElement } from 'react'
import { Pressable } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { Badge } from '@/components/ui/Badge'
import { IconButton } from '@/components/ui/IconButton'
import { inputKey, withInputMoved, withoutInput, type DraftInput } from '@/lib/draft'
import { changeDraft } from '@/services/drafts'
import { InputPreview } from './InputPreview'
import { TAG_LABELS } from './tagLabels'

const COLUMNS = 3
const HOLD_MS = 250

export const CELL = { width: '33.33%', aspectRatio: 1, padding: 4 } as const

interface ReferenceTileProps {
  mode: Mode
  input: DraftInput
  index: number
  onOpen(key: string): void
}

export const ReferenceTile = memo(function ReferenceTile({
  mode,
  input,
  index,
  onOpen
}: ReferenceTileProps): ReactElement {
  const key = inputKey(input)
  const cellSize = useSharedValue(1)
  const lift = useSharedValue<{ x: number; y: number } | null>(null)

  function drop(columns: number, rows: number): void {
    const column = Math.min(COLUMNS - 1, Math.max(0, (index % COLUMNS) + columns))
    const row = Math.max(0, Math.floor(index / COLUMNS) + rows)
    changeDraft(mode, (draft) => withInputMoved(draft, key, row * COLUMNS + column))
  }

  const drag = Gesture.Pan()
    .activateAfterLongPress(HOLD_MS)
    .onStart(() => lift.set({ x: 0, y: 0 }))
    .onUpdate((event) => lift.set({ x: event.translationX, y: event.translationY }))
    .onEnd(({ translationX, translationY }, completed) => {
      const size = cellSize.get()
      if (completed)
        scheduleOnRN(drop, Math.round(translationX / size), Math.round(translationY / size))
    })
    .onFinalize(() => lift.set(null))

  const lifted = useAnimatedStyle(() => {
    const at = lift.get()
    return {
      zIndex: at ? 1 : 0,
      transform: [{ translateX: at?.x ?? 0 }, { translateY: at?.y ?? 0 }, { scale: at ? 1.06 : 1 }]
    }
  })

  const tag = input.tag && TAG_LABELS[input.tag]
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View
        style={[CELL, lifted]}
        onLayout={({ nativeEvent }) => cellSize.set(nativeEvent.layout.width)}
      >
        <Pressable
          role="button"
          aria-label={`Reference ${index + 1}${tag ? `, ${tag}` : ''}`}
          onPress={() => onOpen(key)}
          // Claims a hold, so that letting go of a drag is not also a tap.
          onLongPress={() => undefined}
          delayLongPress={HOLD_MS}
          className="flex-1 overflow-hidden rounded-lg bg-panel active:opacity-80"
        >
          <InputPreview input={input} kind="image" />
          {!!tag && <Badge tone="overlay" label={tag} className="absolute bottom-1 left-1" />}
        </Pressable>
        <IconButton
          icon="x"
          variant="overlay"
          label={`Remove reference ${index + 1}`}
          onPress={() => changeDraft(mode, (draft) => withoutInput(draft, key))}
          className="absolute right-0.5 top-0.5"
        />
      </Animated.View>
    </GestureDetector>
  )
})
