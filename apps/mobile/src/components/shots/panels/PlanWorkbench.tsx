import {
  shotIndexAt,
  suggestionsFor,
  type PlanCommand,
  type PlanSource,
  type ShotDraft
} from '@photovideo/domain'
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { filmSeconds, shotShownAt } from '../model/film'
import { useFilm, type FilmSetting } from '../state/useFilm'
import { usePlanEditor } from '../state/usePlanEditor'
import { usePlayback } from '../state/usePlayback'
import { useShotPhoto } from '../state/useShotPhoto'
import { ShotStrip } from '../strip/ShotStrip'
import { PlanNotices } from './PlanNotices'
import { PlayBar } from './PlayBar'
import { PreviewNote } from './PreviewNote'
import { ShotFields } from './ShotFields'
import { ShotPreview } from './ShotPreview'
import { ShotSummary } from './ShotSummary'
import { ShotTools } from './ShotTools'
import { StoryChoices } from './StoryChoices'

interface PlanWorkbenchProps {
  draft: ShotDraft
  setting: FilmSetting
  /** Plays the film once, as soon as there is one to see. */
  showsOff: boolean
  onChange(draft: ShotDraft): void
  onSecondsChange(seconds: number): void
}

export function PlanWorkbench(props: PlanWorkbenchProps): ReactElement {
  const { draft, setting, onChange, onSecondsChange } = props
  const editor = usePlanEditor(draft, setting, onChange)
  const { plan, selected } = editor
  const film = useFilm(plan, setting)
  const photo = useShotPhoto(setting.photo, true)
  const { playhead, playing } = usePlayback()
  const [editing, setEditing] = useState(false)
  const calm = useReducedMotion()
  const playsNext = useRef(props.showsOff)

  const framed = suggestionsFor(draft, setting.photo).length > 0
  const framings = photo.analysis?.framings
  const keepFramings = useEffectEvent(() => {
    if (!setting.photo || !framings?.length) return
    onChange({ ...draft, suggested: { photoId: setting.photo.id, framings } })
  })
  useEffect(() => {
    if (!framed) keepFramings()
  }, [framed, framings])

  const settled =
    photo.status === 'plain' || (photo.status === 'ready' && (framed || !framings?.length))
  const showFilm = useEffectEvent(() => {
    const plays = playsNext.current && settled
    if (plays) playsNext.current = false
    if (plays && !calm) playhead.play(0, filmSeconds(film))
    else playhead.seek(shotShownAt(film, selected))
  })
  useEffect(() => showFilm(), [film, settled])

  function select(index: number): void {
    editor.select(index)
    playhead.seek(shotShownAt(film, index))
  }

  function run(command: PlanCommand): void {
    playsNext.current = false
    editor.run(command)
  }

  function chooseStory(source: PlanSource): void {
    playsNext.current = true
    editor.replan(source)
  }

  return (
    <View className="gap-3">
      <PlanNotices source={draft.source} {...{ setting, editor, onSecondsChange }} />
      <PreviewNote {...{ plan, setting, photo, framed }} />
      <View className="gap-1.5">
        <ShotPreview {...{ plan, film, photo }} time={playhead.time} />
        <PlayBar {...{ film, editor, playhead, playing }} onSelect={select} />
        <ShotStrip
          {...{ plan, film, selected }}
          footage={photo.footage}
          time={playhead.time}
          onSelect={select}
          onCommand={run}
          onScrubStart={playhead.pause}
          onScrubEnd={(seconds) => editor.select(shotIndexAt(film.edges, seconds))}
        />
        <Text variant="meta" className="text-center">
          Drag a handle to retime. Hold a shot to move it.
        </Text>
      </View>
      <Card className="gap-2">
        <ShotSummary
          shot={plan[selected]!}
          index={selected}
          action={{ title: 'Edit shot', icon: 'pencil', onPress: () => setEditing(true) }}
        />
        <ShotTools editor={editor} />
      </Card>
      <StoryChoices source={draft.source} onChoose={chooseStory} />
      <Sheet
        visible={editing}
        onClose={() => setEditing(false)}
        title={`Shot ${selected + 1} of ${plan.length}`}
        footer={<Button variant="accent" title="Done" onPress={() => setEditing(false)} />}
      >
        <ShotFields {...{ plan, film, setting, photo }} index={selected} retimes onCommand={run} />
      </Sheet>
    </View>
  )
}
