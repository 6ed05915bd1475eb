import { isUnfinished, type Job } from '@photovideo/domain'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyFeed } from '@/components/activity/EmptyFeed'
import { EmptyState } from '@/components/ui/EmptyState'
import { goBack } from '@/components/ui/Header'
import { Page } from '@/components/ui/Page'
import { Spinner } from '@/components/ui/Spinner'
import { useJob } from '@/hooks/useJob'
import { useOnline } from '@/hooks/useOnline'
import { useMutation } from '@tanstack/react-query'
import { confirmDeleteJob } from '@/services/deleting'
import { FinishedResult } from './FinishedResult'

function NoResult({ job }: { job?: Job }): ReactElement {
  const online = useOnline()
  const action = { title: 'Open Activity', onPress: () => router.dismissTo('/activity') }
  if (job && isUnfinished(job.status)) {
    return (
      <EmptyState
        icon="clock"
        title="Still being made"
        message="It opens here when it is ready."
        action={action}
      />
    )
  }
  if (job) {
    return (
      <EmptyState
        icon="circle-alert"
        title="This job didn't finish"
        message={job.errorMessage ?? undefined}
        action={action}
      />
    )
  }
  if (!online) {
    return (
      <EmptyState
        icon="wifi-off"
        title="You're offline"
        message="This result opens when the network returns."
        action={action}
      />
    )
  }
  return (
    <EmptyFeed screen="Result">
      <EmptyState
        icon="film"
        title="Result not found"
        message="It was deleted, or made on another device."
        action={action}
      />
    </EmptyFeed>
  )
}

export function ResultScreen(): ReactElement {
  const job = useJob(useLocalSearchParams<{ id: string }>().id)
  const deleting = useMutation({
    mutationFn: confirmDeleteJob,
    onSuccess: (deleted) => deleted && goBack()
  })

  if (job?.status === 'succeeded')
    return <FinishedResult job={job} onDelete={() => deleting.mutate(job)} />
  return (
    <Page back title="Result">
      {deleting.isPending || deleting.data ? (
        <View className="grow justify-center">
          <Spinner />
        </View>
      ) : (
        <NoResult job={job} />
      )}
    </Page>
  )
}
