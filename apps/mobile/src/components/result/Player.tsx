import type { Output } from '@photovideo/domain'
import { useEventListener } from 'expo'
import { Image } from 'expo-image'
import { useIsFocused } from 'expo-router'
import { VideoView, type VideoPlayer } from 'expo-video'
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Spinner } from '@/components/ui/Spinner'
import { createScrubber, toggleMuted, togglePlaying } from './playback'
import { SeekControl } from './SeekControl'
import { Stage, useStageSize } from './Stage'

interface PlayerProps {
  output: Output
  player: VideoPlayer
  onError(): void
}

/** Tap the picture to pause or play, and drag across it to scrub. Key it by the output's link. */
export function Player({ output, player, onError }: PlayerProps): ReactElement {
  const size = useStageSize(output)
  const view = useRef<VideoView>(null)
  const focused = useIsFocused()
  const [playing, setPlaying] = useState(player.playing)
  const [muted, setMuted] = useState(player.muted)
  const [ready, setReady] = useState(player.status === 'readyToPlay')
  const duration = output.durationSec ?? 1
  const scrubber = useMemo(() => createScrubber(player, duration), [player, duration])

  useEventListener(player, 'playingChange', ({ isPlaying }) => setPlaying(isPlaying))
  useEventListener(player, 'mutedChange', (event) => setMuted(event.muted))
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setReady(true)
    if (status === 'error') onError()
  })

  useEffect(() => {
    if (focused && ready) player.play()
    if (!focused) player.pause()
  }, [player, focused, ready])

  const gestures = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-10, 10])
      .failOffsetY([-12, 12])
      .onUpdate(({ translationX }) => scrubber.moveBy(translationX / size.width))
      .onEnd(scrubber.release),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onEnd(() => togglePlaying(player))
  )

  return (
    <View className="gap-1">
      <Stage size={size}>
        <VideoView
          ref={view}
          player={player}
          playsInline
          nativeControls={false}
          contentFit="contain"
          surfaceType="textureView"
          style={size}
        />
        {!ready && (
          <Image
            source={output.thumbnailUrl}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
        <GestureDetector gesture={gestures} touchAction="pan-y">
          <View collapsable={false} className="absolute inset-0 items-center justify-center">
            {!playing && (
              <View className="h-14 w-14 items-center justify-center rounded-full bg-black/60">
                {ready ? (
                  <Icon name="play" size={24} filled />
                ) : (
                  <Spinner label="Loading the video" color="bright" />
                )}
              </View>
            )}
          </View>
        </GestureDetector>
        <IconButton
          variant="overlay"
          icon="maximize-2"
          label="Full screen"
          className="absolute right-0.5 top-0.5"
          onPress={() => view.current?.enterFullscreen()}
        />
      </Stage>
      <View className="-mb-2 -ml-3 flex-row items-center">
        <IconButton
          filled
          size={20}
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          onPress={() => togglePlaying(player)}
        />
        <SeekControl player={player} scrubber={scrubber} duration={duration} />
        {output.hasAudio && (
          <IconButton
            size={20}
            className="-mr-3"
            icon={muted ? 'volume-x' : 'volume-2'}
            label={muted ? 'Unmute' : 'Mute'}
            onPress={() => toggleMuted(player)}
          />
        )}
      </View>
    </View>
  )
}
