import type { ReactElement } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { filmSeconds, type Film } from '../model/film'
import type { PlanEditor } from '../state/usePlanEditor'
import type { Playhead } from '../state/usePlayback'

interface PlayBarProps {
  film: Film
  editor: PlanEditor
  playhead: Playhead
  playing: boolean
  onSelect(index: number): void
}

export function PlayBar({ film, editor, playhead, playing, onSelect }: PlayBarProps): ReactElement {
  const { plan, selected, undo, redo } = editor

  function play(): void {
    const now = playhead.time.get()
    playhead.play(now < filmSeconds(film) ? now : 0, filmSeconds(film))
  }

  return (
    <View className="-mx-2.5 flex-row items-center justify-between">
      <IconButton icon="undo-2" label="Undo shot edit" disabled={!undo} onPress={undo} />
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="skip-back"
          label="Previous shot"
          size={18}
          disabled={selected === 0}
          onPress={() => onSelect(selected - 1)}
        />
        <IconButton
          filled
          variant="raised"
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause preview' : 'Play preview'}
          onPress={playing ? playhead.pause : play}
        />
        <IconButton
          icon="skip-forward"
          label="Next shot"
          size={18}
          disabled={selected === plan.length - 1}
          onPress={() => onSelect(selected + 1)}
        />
      </View>
      <IconButton icon="redo-2" label="Redo shot edit" disabled={!redo} onPress={redo} />
    </View>
  )
}
