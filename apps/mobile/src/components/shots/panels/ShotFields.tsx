import {
  JOINS,
  JOIN_LABELS,
  LIMITS,
  MOVES,
  MOVE_LABELS,
  SHOT_SIZES,
  SIZE_LABELS,
  longestShotSeconds,
  shotStage,
  type PlanCommand,
  type Shot,
  type ShotSetting,
  type Size
} from '@photovideo/domain'
import { useRef, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { IconButton } from '@/components/ui/IconButton'
import { Input } from '@/components/ui/Input'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { useCanvases } from '../canvas/useCanvases'
import { JOIN_HINTS, MOVE_ICONS } from '../model/describe'
import type { Film } from '../model/film'
import { usePlayback } from '../state/usePlayback'
import type { ShotPhotoState } from '../state/useShotPhoto'
import { FramingPad } from './FramingPad'

const SIZE_OPTIONS = SHOT_SIZES.map((value) => ({ value, label: SIZE_LABELS[value] }))
const JOIN_OPTIONS = JOINS.map((value) => ({ value, label: JOIN_LABELS[value] }))
const MOVE_OPTIONS = MOVES.map((value) => ({
  value,
  label: MOVE_LABELS[value],
  icon: MOVE_ICONS[value]
}))
/** Stops short of the next shot's first frame. */
const LAST_MOMENT = 0.01

interface ShotFieldsProps {
  plan: readonly Shot[]
  index: number
  film: Film
  setting: ShotSetting
  photo: ShotPhotoState
  /** False for a retake, which keeps its shot's length. */
  retimes: boolean
  onCommand(command: PlanCommand): void
}

function Field({
  name,
  hint,
  children
}: {
  name: string
  hint?: string
  children: ReactNode
}): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="caption">{name}</Text>
      {children}
      {!!hint && <Text variant="meta">{hint}</Text>}
    </View>
  )
}

function LengthField({ plan, index, onCommand }: ShotFieldsProps): ReactElement {
  const { seconds } = plan[index]!
  const change = (steps: number): void =>
    onCommand({ type: 'length', index, seconds: seconds + steps * LIMITS.shotSecondsStep })
  return (
    <Field name="Length" hint="Other shots give or take the time. Same price.">
      <View className="flex-row items-center justify-between rounded-lg bg-page p-[5px]">
        <IconButton
          variant="raised"
          icon="minus"
          label="Make shorter"
          disabled={seconds <= LIMITS.minShotSeconds}
          onPress={() => change(-1)}
        />
        <Text variant="label" aria-live="polite">{`${seconds} s`}</Text>
        <IconButton
          variant="raised"
          icon="plus"
          label="Make longer"
          disabled={seconds >= longestShotSeconds(plan)}
          onPress={() => change(1)}
        />
      </View>
    </Field>
  )
}

/** The framing pad, where the shot also plays: on request, and whenever its move or join changes. */
function ShotStage({ plan, index, film, setting, photo, onCommand }: ShotFieldsProps): ReactNode {
  const canvases = useCanvases()
  const { playhead, playing } = usePlayback()
  const calm = useReducedMotion()
  const { framing, move, join } = plan[index]!
  const play = (): void => playhead.play(film.edges[index]!, film.edges[index + 1]! - LAST_MOMENT)

  const motion = `${move} ${join}`
  const shown = useRef(motion)
  const showMotion = useEffectEvent(() => {
    if (shown.current !== motion && !calm) play()
    shown.current = motion
  })
  useEffect(() => showMotion(), [motion])

  const { footage } = photo
  if (!framing || !footage.picture) return null
  const overlay = (frame: Size): ReactElement => (
    <>
      <View
        aria-hidden
        className="absolute inset-0 items-center justify-center bg-black"
        style={{ opacity: playing ? 1 : 0, pointerEvents: playing ? 'auto' : 'none' }}
      >
        {canvases && (
          <canvases.PreviewCanvas {...{ film, footage, ...frame }} time={playhead.time} />
        )}
      </View>
      <IconButton
        filled
        variant="overlay"
        icon={playing ? 'pause' : 'play'}
        label={playing ? 'Stop this shot' : 'Play this shot'}
        onPress={playing ? playhead.pause : play}
        className="absolute bottom-0 right-0"
      />
    </>
  )
  return (
    <FramingPad
      {...{ framing, footage, overlay }}
      stage={shotStage(setting)}
      onChange={(next) => onCommand({ type: 'frame', index, framing: next })}
    />
  )
}

/** Everything about one shot, for the Composer's editor and for a retake. */
export function ShotFields(props: ShotFieldsProps): ReactElement {
  const { plan, index, retimes, onCommand } = props
  const shot = plan[index]!
  return (
    <>
      <ShotStage {...props} />
      <SegmentedControl
        wrap
        label="Shot size"
        options={SIZE_OPTIONS}
        value={shot.aim?.size}
        onChange={(size) => onCommand({ type: 'aim', index, size })}
      />
      <Field name="Camera move">
        <SegmentedControl
          wrap
          label="Camera move"
          options={MOVE_OPTIONS}
          value={shot.move}
          onChange={(move) => onCommand({ type: 'move', index, move })}
        />
      </Field>
      {index > 0 && (
        <Field name="Enters with" hint={JOIN_HINTS[shot.join]}>
          <SegmentedControl
            wrap
            label="Join"
            options={JOIN_OPTIONS}
            value={shot.join}
            onChange={(join) => onCommand({ type: 'join', index, join })}
          />
        </Field>
      )}
      {retimes && <LengthField {...props} />}
      <Field name="Shot prompt">
        <Input
          multiline
          label="Shot prompt"
          placeholder="What this shot shows"
          maxLength={LIMITS.promptCharacters}
          value={shot.prompt}
          onChangeText={(prompt) => onCommand({ type: 'prompt', index, prompt })}
          className="min-h-20 bg-page"
        />
      </Field>
    </>
  )
}
