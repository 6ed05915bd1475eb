import { MODE_DESCRIPTORS, type Job } from '@photovideo/domain'
import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { JobThumbnail } from '@/components/activity/JobThumbnail'
import { Badge } from '@/components/ui/Badge'
import { Icon, type IconName } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { formatDay } from '@/lib/dates'
import { detailedControl } from '@/lib/detailedControl'
import { EXPIRED_NOTE, expiryOf } from '@/lib/expiry'
import { resultKind } from '@/lib/library'

export function openResult({ id }: Job): void {
  router.push({ pathname: '/result/[id]', params: { id } })
}

function tagOf(job: Job): { icon: IconName; label: string } {
  const kind = resultKind(job)
  if (kind === 'image') return { icon: 'image', label: job.resolution }
  if (kind === 'audio') return { icon: 'music', label: 'Audio' }
  if (job.shots && job.multiShot) return { icon: 'clapperboard', label: `${job.shots} shots` }
  if (job.mode === 'extend') return { icon: 'play', label: `+${job.seconds} s` }
  return { icon: 'play', label: job.seconds ? `${job.seconds} s` : job.resolution }
}

interface LibraryCardProps {
  job: Job
  now: Date
  onMenu(job: Job): void
}

export const LibraryCard = memo(function LibraryCard({
  job,
  now,
  onMenu
}: LibraryCardProps): ReactElement {
  const modeTitle = MODE_DESCRIPTORS[job.mode].title
  const expiry = expiryOf(job, now)
  const expired = expiry.state === 'expired'
  const title = job.prompt || modeTitle
  const detail = expired ? EXPIRED_NOTE : `${modeTitle} · ${formatDay(job.createdAt)}`
  return (
    <View className="flex-1 p-1.5">
      <Pressable
        role="button"
        {...detailedControl(
          `${title.slice(0, 80)}, ${detail}`,
          expiry.state === 'soon' ? expiry.label : undefined
        )}
        onPress={() => openResult(job)}
        className="grow overflow-hidden rounded-2xl bg-panel active:opacity-80"
      >
        <View className="aspect-video items-center justify-center bg-raised">
          {expired ? (
            <Icon name="hourglass" color="muted" />
          ) : (
            <>
              <JobThumbnail job={job} className="h-full w-full rounded-none" />
              <Badge tone="overlay" className="absolute bottom-1.5 left-1.5" {...tagOf(job)} />
            </>
          )}
        </View>
        <View className="gap-0.5 px-3 pb-3 pt-2.5">
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          {expiry.state === 'soon' ? (
            <Text variant="meta" color="warning">
              {expiry.label}
            </Text>
          ) : (
            <Text variant="meta" numberOfLines={expired ? undefined : 1}>
              {detail}
            </Text>
          )}
        </View>
      </Pressable>
      <IconButton
        variant="overlay"
        icon="ellipsis"
        label="More actions"
        className="absolute right-1.5 top-1.5"
        onPress={() => onMenu(job)}
      />
    </View>
  )
})
