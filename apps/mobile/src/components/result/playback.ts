import type { VideoPlayer } from 'expo-video'

export function togglePlaying(player: VideoPlayer): void {
  if (player.playing) player.pause()
  else player.play()
}

export function toggleMuted(player: VideoPlayer): void {
  player.muted = !player.muted
}

/** Stops just short of the end, where a looping player would jump back to the start. */
export function seekTo(player: VideoPlayer, seconds: number, duration: number): void {
  player.currentTime = Math.max(0, Math.min(seconds, duration - 0.05))
}

export interface Scrubber {
  /** Holds the picture at this time; the first call pauses. */
  moveTo(seconds: number): void
  /** Moves by a share of the whole video from where the scrub began. */
  moveBy(share: number): void
  /** Plays on, if it was playing before. */
  release(): void
}

export function createScrubber(player: VideoPlayer, duration: number): Scrubber {
  let start: { time: number; playing: boolean } | undefined

  function hold(): number {
    if (!start) {
      start = { time: player.currentTime, playing: player.playing }
      player.pause()
    }
    return start.time
  }

  return {
    moveTo(seconds) {
      hold()
      seekTo(player, seconds, duration)
    },
    moveBy: (share) => seekTo(player, hold() + share * duration, duration),
    release() {
      if (start?.playing) player.play()
      start = undefined
    }
  }
}
