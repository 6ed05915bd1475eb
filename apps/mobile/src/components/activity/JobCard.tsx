import { isUnfinished, type Job } from '@photovideo/domain'
import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { detailedControl } from '@/lib/detailedControl'
import { FailedCard } from './FailedCard'
import { JobSummary, describeJob } from './JobSummary'
import { UnfinishedCard } from './UnfinishedCard'

function SucceededCard({ job }: { job: Job }): ReactElement {
  return (
    <Pressable
      role="button"
      {...detailedControl(`Open result: ${describeJob(job)}`)}
      onPress={() => router.push({ pathname: '/result/[id]', params: { id: job.id } })}
      className="rounded-xl bg-panel p-4 active:opacity-80"
    >
      <JobSummary job={job} trailing={<Icon name="chevron-right" size={20} color="muted" />} />
    </Pressable>
  )
}

/** The feed keeps an unchanged job's identity, so a poll renders only the cards that it changed. */
export const JobCard = memo(function JobCard({ job }: { job: Job }): ReactElement {
  return (
    <View className="pb-3">
      {job.status === 'succeeded' ? (
        <SucceededCard job={job} />
      ) : isUnfinished(job.status) ? (
        <UnfinishedCard key={job.id} job={job} />
      ) : (
        <FailedCard key={job.id} job={job} />
      )}
    </View>
  )
})
