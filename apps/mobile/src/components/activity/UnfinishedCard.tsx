import type { Job } from '@photovideo/domain'
import { BlurView } from 'expo-blur'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ShotProgressStrip } from '@/components/shots/ShotProgressStrip'
import { IconButton } from '@/components/ui/IconButton'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { useOnline } from '@/hooks/useOnline'
import { useStore } from '@/hooks/useStore'
import { confirmDeleteJob } from '@/services/deleting'
import { uploadProgress } from '@/services/uploads'
import { JobSummary } from './JobSummary'
import { JobThumbnail } from './JobThumbnail'
import { useUploadingPhoto } from './useUploadingPhoto'

function uploadedShare({ inputs }: Job): number {
  const total = inputs.reduce((sum, input) => sum + input.bytes, 0)
  return inputs.reduce((sum, input) => sum + input.received, 0) / Math.max(1, total)
}

export function UnfinishedCard({ job }: { job: Job }): ReactElement {
  const online = useOnline()
  const localUri = useUploadingPhoto(job)
  const isUploading = job.status === 'uploading'
  const percent = useStore(uploadProgress, (shares) =>
    isUploading ? Math.floor(100 * (shares[job.id] ?? uploadedShare(job))) : job.progress
  )
  const stage = isUploading
    ? online
      ? 'Sending your files'
      : 'Paused until you are online'
    : job.status === 'queued'
      ? 'Waiting for its turn'
      : 'Generating'

  return (
    <View className="gap-2 overflow-hidden rounded-xl bg-panel p-4">
      {!!job.thumbnailUrl && (
        <>
          {/* The picture is blurred too, since on Android this overlay only tints. */}
          <JobThumbnail job={job} blurRadius={24} className="absolute inset-0 opacity-30" />
          <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />
        </>
      )}
      <JobSummary
        job={job}
        localUri={localUri}
        trailing={
          <IconButton
            icon="x"
            color="muted"
            label="Cancel job"
            className="-mr-2.5 -mt-2.5 self-start"
            onPress={() => void confirmDeleteJob(job)}
          />
        }
      />
      <View className="mt-1 flex-row justify-between gap-2">
        <Text variant="meta" color="bright" className="shrink">
          {stage}
        </Text>
        <Text variant="meta" color="bright" className="tabular-nums">
          {percent}%
        </Text>
      </View>
      <ProgressBar label={stage} value={percent} />
      <ShotProgressStrip job={job} />
    </View>
  )
}
