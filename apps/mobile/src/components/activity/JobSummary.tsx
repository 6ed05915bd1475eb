import { MODE_DESCRIPTORS, type Job, type JobStatus } from '@photovideo/domain'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { Badge, type BadgeTone } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { formatDuration } from '@/lib/duration'
import { JobThumbnail } from './JobThumbnail'

const STATUSES: Record<JobStatus, { label: string; tone: BadgeTone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  uploading: { label: 'Uploading', tone: 'neutral' },
  queued: { label: 'Queued', tone: 'neutral' },
  running: { label: 'Running', tone: 'accent' },
  succeeded: { label: 'Ready', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'danger' }
}

function titleOf({ mode, retakenShot }: Job): string {
  return retakenShot === null ? MODE_DESCRIPTORS[mode].title : `Retake of shot ${retakenShot + 1}`
}

export function describeJob(job: Job): string {
  return [titleOf(job), job.prompt.slice(0, 80)].filter(Boolean).join(', ')
}

function Elapsed({ job: { createdAt, finishedAt } }: { job: Job }): ReactElement {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    if (finishedAt) return
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [finishedAt])

  const elapsed = formatDuration(
    ((finishedAt ? Date.parse(finishedAt) : now) - Date.parse(createdAt)) / 1000
  )
  return (
    <Text variant="meta" className="tabular-nums">
      {finishedAt ? `Took ${elapsed}` : elapsed}
    </Text>
  )
}

interface JobSummaryProps {
  job: Job
  localUri?: string
  trailing?: ReactNode
}

export function JobSummary({ job, localUri, trailing }: JobSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <JobThumbnail job={job} localUri={localUri} className="h-16 w-16 rounded-md" />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={1}>
          {titleOf(job)}
        </Text>
        {!!job.prompt && (
          <Text variant="meta" numberOfLines={1}>
            {job.prompt}
          </Text>
        )}
        <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">
          <Badge {...STATUSES[job.status]} />
          <Elapsed job={job} />
        </View>
      </View>
      {trailing}
    </View>
  )
}
