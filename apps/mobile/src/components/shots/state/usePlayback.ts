import { useEffect, useMemo, useState } from 'react'
import {
  Easing,
  ReduceMotion,
  cancelAnimation,
  useSharedValue,
  withTiming,
  type SharedValue
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

export interface Playhead {
  /** Seconds into the film. It runs on the UI thread; React hears only of a start or a stop. */
  time: SharedValue<number>
  play(from: number, until: number): void
  pause(): void
  seek(seconds: number): void
}

export function usePlayback(): { playhead: Playhead; playing: boolean } {
  const time = useSharedValue(0)
  const [playing, setPlaying] = useState(false)
  useEffect(() => () => cancelAnimation(time), [time])

  const playhead = useMemo((): Playhead => {
    function pause(): void {
      cancelAnimation(time)
      setPlaying(false)
    }
    return {
      time,
      pause,
      seek(seconds) {
        pause()
        time.set(seconds)
      },
      play(from, until) {
        const timing = {
          duration: (until - from) * 1000,
          easing: Easing.linear,
          // The user asked to see this motion; skipping to its end would show them nothing.
          reduceMotion: ReduceMotion.Never
        }
        time.set(from)
        time.set(
          withTiming(until, timing, (finished) => {
            if (finished) scheduleOnRN(setPlaying, false)
          })
        )
        setPlaying(true)
      }
    }
  }, [time])
  return { playhead, playing }
}
