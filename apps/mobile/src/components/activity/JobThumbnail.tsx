import type { Job } from '@photovideo/domain'
import { Image } from 'expo-image'
import { useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { MODE_ICONS } from '@/config/modeIcons'
import { cn } from '@/lib/cn'
import { refreshJob } from '@/services/feed'

/** A picture that is gone for good must not be asked for again and again. */
const RENEW_EVERY_MS = 60_000

interface JobThumbnailProps {
  job: Job
  /** Shown while the server has no thumbnail. */
  localUri?: string
  blurRadius?: number
  className?: string
}

/** The job's picture over its mode's icon, which shows while there is none. */
export function JobThumbnail({
  job,
  localUri,
  blurRadius,
  className
}: JobThumbnailProps): ReactElement {
  const lastRenewal = useRef({ jobId: '', at: 0 })

  function renewLink(): void {
    const { jobId, at } = lastRenewal.current
    if (jobId === job.id && Date.now() - at < RENEW_EVERY_MS) return
    lastRenewal.current = { jobId: job.id, at: Date.now() }
    void refreshJob(job.id)
  }

  return (
    <View
      aria-hidden
      className={cn('items-center justify-center overflow-hidden bg-raised', className)}
    >
      <Icon name={MODE_ICONS[job.mode]} color="muted" />
      {!job.thumbnailUrl && !!localUri && (
        <Image
          accessibilityLabel=""
          source={localUri}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!!job.thumbnailUrl && (
        <Image
          accessibilityLabel=""
          // Keyed without the signature, so that a renewed link still finds the cached picture.
          source={{ uri: job.thumbnailUrl, cacheKey: job.thumbnailUrl.split('?')[0] }}
          recyclingKey={job.id}
          contentFit="cover"
          blurRadius={blurRadius}
          onError={renewLink}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}
