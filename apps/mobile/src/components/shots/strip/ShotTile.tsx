import { LIMITS, snapSeconds, type PlanCommand, type Shot } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { MOVE_ICONS, describeShot } from '../model/describe'
import { RULER_HEIGHT, TILE_HEIGHT } from '../model/stripLayout'
import { useLiveNumber } from '../state/useLiveNumber'
import { useTileBox } from './tileBox'
import type { StripMotion } from './useStripGestures'

const NARROWEST_FOR_NUMBER = 24
const NARROWEST_FOR_LENGTH = 56
const EDIT_ACTIONS = [
  { name: 'longer', label: 'Make longer' },
  { name: 'shorter', label: 'Make shorter' },
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' }
] as const

interface ShotTileProps {
  shot: Shot
  index: number
  selected: boolean
  /** With no picture under it, the tile shows its move. */
  pictured: boolean
  motion: StripMotion
  scale: number
  onPress(): void
  onCommand?(command: PlanCommand): void
}

function commandFor(action: string, index: number, { seconds }: Shot): PlanCommand {
  const step = action === 'longer' || action === 'later' ? 1 : -1
  return action === 'longer' || action === 'shorter'
    ? { type: 'length', index, seconds: seconds + step * LIMITS.shotSecondsStep }
    : { type: 'reorder', index, to: index + step }
}

/** The control over a shot's picture: its words, its tap and its screen-reader actions. */
export function ShotTile({
  shot,
  index,
  selected,
  pictured,
  motion,
  scale,
  onPress,
  onCommand
}: ShotTileProps): ReactElement {
  const box = useTileBox(motion, index, scale)
  const place = useAnimatedStyle(() => ({
    width: box.get().width,
    zIndex: box.get().raise,
    transform: [{ translateX: box.get().left }, { translateY: -box.get().raise }]
  }))
  const { edges } = motion
  const seconds = useLiveNumber(shot.seconds, () => {
    'worklet'
    return snapSeconds((edges.get()[index + 1] ?? 0) - (edges.get()[index] ?? 0))
  })

  return (
    <Animated.View
      style={[{ position: 'absolute', left: 0, top: RULER_HEIGHT, height: TILE_HEIGHT }, place]}
    >
      <Pressable
        role="radio"
        aria-checked={selected}
        aria-label={`Shot ${index + 1}, ${shot.seconds} s, ${describeShot(shot, index)}`}
        accessibilityActions={onCommand && EDIT_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommand?.(commandFor(nativeEvent.actionName, index, shot))
        }
        onPress={onPress}
        className="flex-1 items-center justify-end overflow-hidden rounded-md pb-3.5 active:bg-white/10"
      >
        {!pictured && <Icon name={MOVE_ICONS[shot.move]} size={18} color="muted" />}
      </Pressable>
      <View
        aria-hidden
        className={`absolute left-1 top-1 rounded-sm px-1.5 py-px ${selected ? 'bg-accent' : 'bg-black/70'}`}
        style={{ pointerEvents: 'none', opacity: seconds * scale < NARROWEST_FOR_NUMBER ? 0 : 1 }}
      >
        <Text
          variant="tiny"
          color={selected ? 'ink' : 'bright'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          selectable={false}
          className="font-semibold"
        >
          {seconds * scale < NARROWEST_FOR_LENGTH ? index + 1 : `${index + 1} · ${seconds}s`}
        </Text>
      </View>
    </Animated.View>
  )
}
