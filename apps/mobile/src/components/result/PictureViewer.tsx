import type { Output } from '@photovideo/domain'
import { Image } from 'expo-image'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { IconButton } from '@/components/ui/IconButton'
import { Stage, useStageSize } from './Stage'

const MAX_ZOOM = 8
const TAP_ZOOM = 2.5

/** Pinch or double-tap to zoom, and drag to look around. The zoom is kept between variations, to compare them. */
export function PictureViewer({
  output,
  onError
}: {
  output: Output
  onError(): void
}): ReactElement {
  const size = useStageSize(output)
  const { width, height } = size
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 })
  const [zoomed, setZoomed] = useState(false)

  /** The view after zooming about a point of the stage and moving, with no edge of the picture showing. */
  function changed(
    factor: number,
    atX: number,
    atY: number,
    moveX = 0,
    moveY = 0
  ): { zoom: number; x: number; y: number } {
    'worklet'
    const before = view.get()
    const zoom = clamp(before.zoom * factor, 1, MAX_ZOOM)
    const shift = (offset: number, at: number, move: number, side: number): number => {
      const fromCentre = at - side / 2
      const slack = (side * (zoom - 1)) / 2
      return clamp(fromCentre + ((offset - fromCentre) * zoom) / before.zoom + move, -slack, slack)
    }
    return { zoom, x: shift(before.x, atX, moveX, width), y: shift(before.y, atY, moveY, height) }
  }

  function toggleZoom(x: number, y: number): void {
    view.set(withTiming(changed(zoomed ? 0 : TAP_ZOOM, x, y)))
    setZoomed(!zoomed)
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => view.set(changed(scaleChange, focalX, focalY)))
      .onEnd(() => scheduleOnRN(setZoomed, view.get().zoom > 1)),
    // Unzoomed, a drag is left to scroll the page.
    Gesture.Pan()
      .enabled(zoomed)
      .onChange(({ changeX, changeY }) => view.set(changed(1, 0, 0, changeX, changeY))),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(({ x, y }) => toggleZoom(x, y))
  )

  const transform = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] }
  })

  return (
    <Stage size={size}>
      <GestureDetector gesture={gestures} touchAction={zoomed ? 'none' : 'pan-y'}>
        <View collapsable={false}>
          <Animated.View style={[{ pointerEvents: 'none' }, transform]}>
            <Image
              accessible
              accessibilityLabel={`Variation ${output.variationIndex + 1}`}
              source={output.url}
              placeholder={output.thumbnailUrl}
              placeholderContentFit="cover"
              allowDownscaling={false}
              onError={onError}
              style={size}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        variant="overlay"
        icon={zoomed ? 'zoom-out' : 'zoom-in'}
        label={zoomed ? 'Zoom out' : 'Zoom in'}
        className="absolute right-0.5 top-0.5"
        onPress={() => toggleZoom(width / 2, height / 2)}
      />
    </Stage>
  )
}
