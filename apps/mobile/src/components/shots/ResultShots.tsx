import {
  BUILT_IN_MODELS,
  effectivePrompt,
  shotIndexAt,
  type Job,
  type Model,
  type Shot
} from '@photovideo/domain'
import type { VideoPlayer } from 'expo-video'
import { useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { useModels } from '@/hooks/useModels'
import { openComposer } from '@/services/openComposer'
import { filmSeconds, shotShownAt } from './model/film'
import { RetakeSheet } from './panels/RetakeSheet'
import { ShotSummary } from './panels/ShotSummary'
import { Versions } from './panels/Versions'
import { useFilm, type FilmSetting } from './state/useFilm'
import { usePlayerTime } from './state/usePlayerTime'
import { useShotPhoto } from './state/useShotPhoto'
import { ShotStrip } from './strip/ShotStrip'

interface ResultShotsProps {
  job: Job
  /** Null while the video is loading, and once it has expired. */
  player: VideoPlayer | null
}

/** A result outlives its model: the strip still shows, but nothing can be retaken. */
function withdrawnModel(id: string): Model {
  return { ...BUILT_IN_MODELS[0]!, id, label: 'This model', kind: 'generative', enabled: false }
}

function settingOf(job: Job, model: Model = withdrawnModel(job.modelId)): FilmSetting {
  // Every version has the same photo, so flipping between them opens it only once.
  const { mode, resolution, aspect, inputs, familyId: id } = job
  const { width, height, previewUrl } = inputs[0] ?? {}
  return {
    order: { mode, resolution, aspect, prompt: effectivePrompt(job) },
    model,
    photo: width && height && previewUrl ? { id, width, height, uri: previewUrl } : null
  }
}

function PlannedResult({ job, player, plan }: ResultShotsProps & { plan: Shot[] }): ReactElement {
  const model = useModels().find(({ id }) => id === job.modelId)
  const setting = useMemo(() => settingOf(job, model), [job, model])
  const film = useFilm(plan, setting)
  const { footage } = useShotPhoto(setting.photo, false)
  const { time, seek, startScrub, endScrub } = usePlayerTime(player, filmSeconds(film))
  const [selected, setSelected] = useState(job.retakenShot ?? 0)
  const [retaking, setRetaking] = useState(false)
  const [awaitedId, setAwaitedId] = useState<string | null>(null)

  return (
    <View className="gap-3">
      <ShotStrip
        {...{ plan, film, footage, time, selected }}
        onSelect={(index) => {
          setSelected(index)
          seek(shotShownAt(film, index))
        }}
        onScrubStart={startScrub}
        onScrubEnd={(seconds) => {
          setSelected(shotIndexAt(film.edges, seconds))
          endScrub(seconds)
        }}
      />
      <Versions job={job} awaitedId={awaitedId} onArrival={() => setAwaitedId(null)} />
      <Card className="gap-1 pb-1.5">
        <ShotSummary
          shot={plan[selected]!}
          index={selected}
          action={{
            title: 'Retake',
            'aria-label': `Retake shot ${selected + 1}`,
            icon: 'refresh-cw',
            disabled: !player || !model,
            onPress() {
              player?.pause()
              setRetaking(true)
            }
          }}
        />
        <Button
          compact
          variant="ghost"
          color="sky"
          icon="sliders-horizontal"
          title="Edit plan"
          accessibilityHint="Reopens every shot in the Composer, where you can also change the size."
          className="-ml-3 self-start"
          onPress={() => void openComposer(job.mode, { job })}
        />
      </Card>
      {retaking && (
        <RetakeSheet
          job={job}
          original={plan}
          index={selected}
          setting={setting}
          onClose={() => setRetaking(false)}
          onStarted={({ id }) => {
            setRetaking(false)
            setAwaitedId(id)
          }}
        />
      )}
    </View>
  )
}

/** Under a Multi-shot result's player: its strip, its versions, Retake and Edit plan. */
export function ResultShots({ job, player }: ResultShotsProps): ReactElement | null {
  return job.shotPlan && <PlannedResult job={job} player={player} plan={job.shotPlan} />
}
