import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { cn } from '@/lib/cn'
import { colors, type ColorName } from '@/theme'

interface ProgressBarProps {
  label: string
  /** 0 to 100. */
  value: number
  color?: ColorName
  className?: string
}

export function ProgressBar({
  label,
  value,
  color = 'accent',
  className
}: ProgressBarProps): ReactElement {
  const fill = useAnimatedStyle(
    () => ({ width: withTiming(`${value}%` as const, { duration: 500 }) }),
    [value]
  )
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value)}
      className={cn('h-2 overflow-hidden rounded-full bg-raised', className)}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 4, backgroundColor: colors[color] }, fill]}
      />
    </View>
  )
}
