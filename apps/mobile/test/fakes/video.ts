import { useMemo } from 'react'

export const VideoView = 'VideoView'

class Player {
  status = 'readyToPlay'
  playing = false
  muted = false
  currentTime = 0

  constructor(readonly source: unknown) {}

  play() {
    this.playing = true
  }

  pause() {
    this.playing = false
  }

  addListener() {
    return { remove() {} }
  }
}

export function useVideoPlayer(source: unknown) {
  const key = JSON.stringify(source)
  return useMemo(() => new Player(key), [key])
}
