import type { Job } from '@photovideo/domain'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ShotProgressStrip } from '@/components/shots/ShotProgressStrip'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { formatCredits } from '@/lib/credits'
import { confirmDeleteJob } from '@/services/deleting'
import { passiveFeedQuery } from '@/services/feed'
import { retryJob } from '@/services/jobActions'
import { openComposer } from '@/services/openComposer'
import { showChargeError } from '@/services/storeGate'
import { JobSummary } from './JobSummary'

export function FailedCard({ job }: { job: Job }): ReactElement {
  const retry = useMutation({
    mutationFn: retryJob,
    onError: (error) => void showChargeError(error)
  })
  const { data: wasRetried } = useQuery({
    ...passiveFeedQuery,
    select: ({ jobs }) => jobs.some(({ parentId }) => parentId === job.id)
  })

  return (
    <View className="gap-2 rounded-xl bg-panel p-4">
      <JobSummary
        job={job}
        trailing={
          <IconButton
            icon="trash-2"
            size={18}
            color="muted"
            label="Delete job"
            className="-mr-2.5 -mt-2.5 self-start"
            onPress={() => void confirmDeleteJob(job)}
          />
        }
      />
      <ShotProgressStrip job={job} />
      <Text variant="meta" color="danger">
        {job.errorMessage ?? 'This job failed.'}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name="coins" size={14} color="success" />
        <Text variant="meta" color="success">
          {formatCredits(job.cost)} returned
        </Text>
        {wasRetried && <Text variant="meta">· Retried</Text>}
      </View>
      {!wasRetried && (
        <View className="mt-1 flex-row flex-wrap gap-2">
          {job.retryCost !== null && (
            <Button
              compact
              icon="rotate-ccw"
              title={`Retry · ${formatCredits(job.retryCost)}`}
              className="grow"
              busy={retry.isPending}
              onPress={() => retry.mutate(job)}
            />
          )}
          <Button
            compact
            variant="outline"
            icon="pencil"
            title="Edit"
            className="grow"
            onPress={() => void openComposer(job.mode, { job })}
          />
        </View>
      )}
    </View>
  )
}
