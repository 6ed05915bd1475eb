import { useIsFocused } from 'expo-router'
import type { VideoPlayer } from 'expo-video'
import { useEffect, useRef } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { createScrubber, seekTo, type Scrubber } from '@/components/result/playback'

const TICK_MS = 40

interface PlayerTime {
  time: SharedValue<number>
  seek(seconds: number): void
  startScrub(): void
  endScrub(seconds: number): void
}

/** The playhead follows the player; while it is dragged, the player follows it. */
export function usePlayerTime(player: VideoPlayer | null, duration: number): PlayerTime {
  const time = useSharedValue(0)
  const scrubber = useRef<Scrubber | null>(null)
  const focused = useIsFocused()

  useEffect(() => {
    if (!player || !focused) return
    const timer = setInterval(() => {
      if (scrubber.current) scrubber.current.moveTo(time.get())
      else time.set(player.currentTime)
    }, TICK_MS)
    return () => clearInterval(timer)
  }, [player, focused, time])

  return {
    time,
    seek(seconds) {
      time.set(seconds)
      if (player) seekTo(player, seconds, duration)
    },
    startScrub() {
      scrubber.current = player && createScrubber(player, duration)
    },
    endScrub(seconds) {
      scrubber.current?.moveTo(seconds)
      scrubber.current?.release()
      scrubber.current = null
    }
  }
}
