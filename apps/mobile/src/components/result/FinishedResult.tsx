import { LIMITS, MODE_DESCRIPTORS, type Job, type Output } from '@photovideo/domain'
import { useVideoPlayer } from 'expo-video'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { ResultShots } from '@/components/shots/ResultShots'
import { Banner } from '@/components/ui/Banner'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Page } from '@/components/ui/Page'
import { Spinner } from '@/components/ui/Spinner'
import { useVisitTime } from '@/hooks/useVisitTime'
import { formatMoment } from '@/lib/dates'
import { EXPIRED_NOTE, expiryOf } from '@/lib/expiry'
import { PictureViewer } from './PictureViewer'
import { Player } from './Player'
import { MoreActions, SaveAndShare } from './ResultActions'
import { ResultDetails } from './ResultDetails'
import { useResultMedia } from './useResultMedia'
import { VariationSwitcher } from './VariationSwitcher'

function describeOutput({ width, height, durationSec, fps }: Output): string {
  return [
    `${width} × ${height}`,
    durationSec && `${Math.round(durationSec * 10) / 10} s`,
    fps && `${fps} fps`
  ]
    .filter(Boolean)
    .join(' · ')
}

function Unavailable({
  expired,
  problem,
  onRetry
}: {
  expired: boolean
  problem?: string
  onRetry(): void
}): ReactElement {
  if (expired) {
    return (
      <EmptyState
        inline
        icon="hourglass"
        title={`Removed after ${LIMITS.retentionDays} days`}
        message={`This result has ${EXPIRED_NOTE}.`}
      />
    )
  }
  if (problem) {
    return (
      <EmptyState
        inline
        icon="circle-alert"
        title="Couldn't open this result"
        message={problem}
        action={{ title: 'Try again', variant: 'outline', onPress: onRetry }}
      />
    )
  }
  return (
    <View className="aspect-square justify-center rounded-xl bg-panel">
      <Spinner label="Loading the result" />
    </View>
  )
}

export function FinishedResult({ job, onDelete }: { job: Job; onDelete(): void }): ReactElement {
  const expiry = expiryOf(job, useVisitTime())
  const expired = expiry.state === 'expired'
  const { outputs, problem, onMediaError, retry } = useResultMedia(job, expired)
  const [variation, setVariation] = useState(0)
  const output = outputs[variation] ?? outputs[0]
  const video = output?.kind === 'image' ? undefined : output
  const player = useVideoPlayer(video?.url ?? null, (created) => {
    created.loop = true
    // A silent video then leaves the user's music playing, and browsers let it start by itself.
    created.muted = !video?.hasAudio
  })

  return (
    <Page
      back
      title={MODE_DESCRIPTORS[job.mode].title}
      subtitle={output ? describeOutput(output) : formatMoment(job.createdAt)}
      right={
        <IconButton
          icon="trash-2"
          size={20}
          label="Delete"
          color="muted"
          className="-mr-3"
          onPress={onDelete}
        />
      }
      footer={output && <SaveAndShare key={output.id} output={output} />}
    >
      {output && <OfflineBanner message="Saving and sharing need the network." />}
      {!output && <Unavailable expired={expired} problem={problem} onRetry={retry} />}
      {video && <Player key={video.url} output={video} player={player} onError={onMediaError} />}
      {output && !video && <PictureViewer output={output} onError={onMediaError} />}
      {output && outputs.length > 1 && (
        <VariationSwitcher outputs={outputs} current={output} onChange={setVariation} />
      )}
      {expiry.state === 'soon' && (
        <Banner
          tone="warning"
          icon="hourglass"
          message={`${expiry.label} on the server. Save it to keep it.`}
        />
      )}
      <ResultShots job={job} player={video ? player : null} />
      {output && <MoreActions key={output.id} output={output} />}
      <ResultDetails job={job} kept={!expired} />
    </Page>
  )
}
