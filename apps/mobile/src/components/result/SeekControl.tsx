import { useIsFocused } from 'expo-router'
import type { VideoPlayer } from 'expo-video'
import { useEffect, useState, type ReactElement } from 'react'
import { Slider } from '@/components/ui/Slider'
import { Text } from '@/components/ui/Text'
import { formatClock } from '@/lib/duration'
import type { Scrubber } from './playback'

const TICK_MS = 50

interface SeekControlProps {
  player: VideoPlayer
  scrubber: Scrubber
  duration: number
}

/** The only part of the screen that renders as the video plays. */
export function SeekControl({ player, scrubber, duration }: SeekControlProps): ReactElement {
  const [time, setTime] = useState(0)
  const focused = useIsFocused()

  // Read on a timer: the player's own time events miss seeks made while it is paused.
  useEffect(() => {
    if (!focused) return
    const timer = setInterval(() => setTime(player.currentTime), TICK_MS)
    return () => clearInterval(timer)
  }, [player, focused])

  const position = `${formatClock(time)} / ${formatClock(Math.round(duration))}`
  return (
    <>
      <Slider
        label="Position"
        className="flex-1"
        value={(time / duration) * 100}
        min={0}
        max={100}
        valueText={position}
        onChange={(percent) => scrubber.moveTo((percent / 100) * duration)}
        onRelease={scrubber.release}
      />
      <Text variant="meta" className="ml-2 tabular-nums">
        {position}
      </Text>
    </>
  )
}
