import { useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

/**
 * Brings a number from the UI thread to React, rendering only when it changes. `read` is a worklet,
 * and should round: then a drag costs one small render for each step, not one for each frame.
 */
export function useLiveNumber(initial: number, read: () => number): number {
  const [value, setValue] = useState(initial)
  useAnimatedReaction(read, (now, before) => {
    if (now !== before) scheduleOnRN(setValue, now)
  })
  return value
}
