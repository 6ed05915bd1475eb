import {
  fitFraming,
  sharpestZoom,
  widestView,
  type Framing,
  type Size,
  type Stage
} from '@photovideo/domain'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { IconName } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { useCanvases } from '../canvas/useCanvases'
import { fitInside } from '../model/film'
import type { Footage } from '../state/useShotPhoto'

const FRAME_MARGIN = 12
const ZOOM_STEP = 1.15
/** In views. */
const NUDGE = 0.1

const BUTTONS: { icon: IconName; label: string; x?: number; y?: number; zoom?: number }[] = [
  { icon: 'zoom-out', label: 'Zoom out', zoom: 1 / ZOOM_STEP },
  { icon: 'zoom-in', label: 'Zoom in', zoom: ZOOM_STEP },
  { icon: 'arrow-left', label: 'Frame further left', x: -NUDGE },
  { icon: 'arrow-right', label: 'Frame further right', x: NUDGE },
  { icon: 'arrow-up', label: 'Frame higher', y: -NUDGE },
  { icon: 'arrow-down', label: 'Frame lower', y: NUDGE }
]

interface FramingPadProps {
  framing: Framing
  stage: Stage
  footage: Footage
  onChange(framing: Framing): void
  /** Drawn over the photo, given the frame's size. */
  overlay(frame: Size): ReactNode
}

function differs(a: Framing, b: Framing): boolean {
  return Math.abs(a.x - b.x) + Math.abs(a.y - b.y) + Math.abs(a.zoom - b.zoom) > 0.001
}

export function FramingPad({
  framing,
  stage,
  footage,
  onChange,
  overlay
}: FramingPadProps): ReactElement {
  const canvases = useCanvases()
  const window = useWindowDimensions()
  const [width, setWidth] = useState(0)
  const box = { width, height: Math.round(Math.min(240, window.height * 0.28)) }
  const frame = fitInside(stage.output.width / stage.output.height, {
    width: Math.max(1, box.width - 2 * FRAME_MARGIN),
    height: box.height - 2 * FRAME_MARGIN
  })
  const widest = widestView(stage.photo, stage.output)
  const photo = { width: frame.width / widest.width, height: frame.height / widest.height }
  const maxZoom = sharpestZoom(stage)

  const live = useSharedValue(framing)
  useEffect(() => live.set(framing), [live, framing])

  function commit(next: Framing): void {
    if (differs(next, framing)) onChange(next)
  }

  const drag = Gesture.Pan()
    .minDistance(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, zoom } = live.get()
      const moved = { x: x - changeX / photo.width / zoom, y: y - changeY / photo.height / zoom }
      live.set(fitFraming({ ...moved, zoom }, stage, maxZoom))
    })
    .onEnd(() => scheduleOnRN(commit, live.get()))
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      live.set(fitFraming({ ...live.get(), zoom: live.get().zoom * scaleChange }, stage, maxZoom))
    })
    .onEnd(() => scheduleOnRN(commit, live.get()))

  return (
    <View className="gap-1">
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="overflow-hidden rounded-lg bg-black"
      >
        <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
          <View
            accessible
            role="img"
            aria-label="Framing"
            collapsable={false}
            style={{ height: box.height }}
          >
            {canvases && width > 0 && (
              <canvases.FramingCanvas {...{ footage, box, frame, photo }} framing={live} />
            )}
          </View>
        </GestureDetector>
        {width > 0 && overlay(frame)}
      </View>
      <View className="flex-row justify-between">
        {BUTTONS.map(({ icon, label, x = 0, y = 0, zoom = 1 }) => {
          const wanted = {
            x: framing.x + (x * widest.width) / framing.zoom,
            y: framing.y + (y * widest.height) / framing.zoom,
            zoom: framing.zoom * zoom
          }
          const next = fitFraming(wanted, stage, maxZoom)
          const press = { disabled: !differs(next, framing), onPress: () => onChange(next) }
          return <IconButton key={label} icon={icon} label={label} size={20} {...press} />
        })}
      </View>
      <Text variant="meta" className="text-center" aria-live="polite">
        {framing.zoom >= maxZoom
          ? `${framing.zoom.toFixed(1)}× is as close as this photo stays sharp.`
          : `Drag and pinch the photo · ${framing.zoom.toFixed(1)}×`}
      </Text>
    </View>
  )
}
