import type { Shot } from '@photovideo/domain'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import type { SharedValue } from 'react-native-reanimated'
import { Text } from '@/components/ui/Text'
import { useCanvases } from '../canvas/useCanvases'
import { filmSeconds, type Film } from '../model/film'
import { STRIP_HEIGHT, STRIP_INSET, rulerLabels, xAt } from '../model/stripLayout'
import type { Footage } from '../state/useShotPhoto'
import { JoinMarker } from './JoinMarker'
import { ShotTile } from './ShotTile'
import { useStripGestures, type StripHandlers } from './useStripGestures'

/** Until the strip has been laid out: a small phone's. */
const FIRST_WIDTH = 280
const LABEL_WIDTH = 32

interface ShotStripProps extends StripHandlers {
  plan: readonly Shot[]
  film: Film
  footage: Footage
  time: SharedValue<number>
  selected: number
  onSelect(index: number): void
}

/** Skia draws the pictures, ruler and playhead; words and controls are views laid over them. */
export function ShotStrip({
  plan,
  film,
  footage,
  time,
  selected,
  onSelect,
  ...handlers
}: ShotStripProps): ReactElement {
  const canvases = useCanvases()
  const [width, setWidth] = useState(FIRST_WIDTH)
  const total = filmSeconds(film)
  const scale = (width - 2 * STRIP_INSET) / total
  const { motion, gesture, touchIsTap } = useStripGestures(film, scale, time, handlers)
  const editable = handlers.onCommand !== undefined

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        role="radiogroup"
        aria-label="Shots"
        collapsable={false}
        // A screen under another one is laid out with no width.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        style={{ height: STRIP_HEIGHT, marginHorizontal: -STRIP_INSET }}
      >
        {canvases && (
          <canvases.StripCanvas
            {...{ film, footage, motion, time, selected, editable, width, scale }}
          />
        )}
        {rulerLabels(total, scale).map((seconds) => (
          <Text
            key={seconds}
            aria-hidden
            variant="tiny"
            selectable={false}
            maxFontSizeMultiplier={1.2}
            className="absolute top-0 text-center"
            style={{ left: xAt(seconds, scale) - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
          >
            {seconds}s
          </Text>
        ))}
        {plan.map((shot, index) => (
          <ShotTile
            key={index}
            {...{ shot, index, motion, scale }}
            selected={index === selected}
            pictured={footage.picture !== undefined}
            onPress={() => touchIsTap() && onSelect(index)}
            onCommand={handlers.onCommand}
          />
        ))}
        {plan.map(
          ({ join }, index) =>
            index > 0 && <JoinMarker key={index} {...{ join, index, motion, scale }} />
        )}
      </View>
    </GestureDetector>
  )
}
