import { useState, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { cn } from '@/lib/cn'

const THUMB = 16
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1
}

interface SliderProps {
  label: string
  value: number
  min: number
  max: number
  step?: number
  onChange(value: number): void
  /** Called when a drag or a tap ends. */
  onRelease?(): void
  /** How the value is read out, such as "5 seconds". */
  valueText?: string
  className?: string
}

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  onRelease,
  valueText,
  className
}: SliderProps): ReactElement {
  const [width, setWidth] = useState(0)
  const share = max > min ? Math.min(1, Math.max(0, (value - min) / (max - min))) : 0

  function choose(wanted: number): void {
    const next = Math.min(max, Math.max(min, min + Math.round((wanted - min) / step) * step))
    if (next !== value) onChange(next)
  }

  function follow({ x }: { x: number }): void {
    choose(min + ((x - THUMB / 2) / Math.max(1, width - THUMB)) * (max - min))
  }

  function nudge(steps: number): void {
    choose(value + steps * step)
    onRelease?.()
  }

  // A vertical swipe that starts on the track scrolls the page and leaves the value alone.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(() => onRelease?.())
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onEnd((event) => {
      follow(event)
      onRelease?.()
    })

  // Only the web build has key events, so React Native's types leave them out.
  const keyboard = {
    onKeyDown(event: KeyboardEvent) {
      const steps = KEY_STEPS[event.key]
      if (!steps) return
      event.preventDefault()
      nudge(steps)
    }
  } as ViewProps

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={Math.round(min)}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nudge(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className={cn('h-11 justify-center', className)}
        {...keyboard}
      >
        <View className="h-2 overflow-hidden rounded-full bg-raised">
          <View
            className="h-2 bg-accent"
            style={{ width: THUMB / 2 + share * Math.max(0, width - THUMB) }}
          />
        </View>
        <View
          className="absolute rounded-full bg-bright"
          style={{ width: THUMB, height: THUMB, left: share * Math.max(0, width - THUMB) }}
        />
      </View>
    </GestureDetector>
  )
}
