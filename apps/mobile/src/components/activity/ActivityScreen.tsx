import { isUnfinished, type Job } from '@photovideo/domain'
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { router, useIsFocused } from 'expo-router'
import { useEffect, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { CreditChip } from '@/components/ui/CreditChip'
import { EmptyState } from '@/components/ui/EmptyState'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Page } from '@/components/ui/Page'
import { Spinner } from '@/components/ui/Spinner'
import { POLL_MS, useFeedPolling } from '@/hooks/useFeedPolling'
import { useFeedStatus, useJobs } from '@/hooks/useJobs'
import { useOnline } from '@/hooks/useOnline'
import { refreshFeed } from '@/services/feed'
import { layout } from '@/theme'
import { JobCard } from './JobCard'

const LIST_PADDING = { paddingHorizontal: layout.pagePadding, paddingTop: 10, paddingBottom: 12 }
/** A new job belongs in view, not above a list that holds its place. */
const FOLLOW_NEW_JOBS = { disabled: true }

const renderJob = ({ item }: ListRenderItemInfo<Job>): ReactElement => <JobCard job={item} />
const jobKey = (job: Job): string => job.id
const cardType = (job: Job): string => (isUnfinished(job.status) ? 'unfinished' : job.status)

function NoJobs(): ReactElement {
  const status = useFeedStatus()
  const online = useOnline()
  if (online && status === 'loading') {
    return (
      <View className="py-12">
        <Spinner color="accent" />
      </View>
    )
  }
  return online && status === 'failed' ? (
    <EmptyState
      icon="circle-alert"
      title="Activity didn't load"
      message="The server is having trouble. Your jobs and credits are safe."
      action={{ title: 'Try again', onPress: () => void refreshFeed() }}
    />
  ) : (
    <EmptyState
      icon="activity"
      title="No jobs yet"
      message="What you generate shows here with its progress. If it fails, your credits come back."
      action={{ title: 'Create a video', onPress: () => router.navigate('/') }}
    />
  )
}

function JobList(): ReactElement {
  const jobs = useJobs()
  const list = useRef<FlashListRef<Job>>(null)
  const newest = jobs[0]?.createdAt ?? ''
  const newestSeen = useRef(newest)

  useEffect(() => {
    if (newest <= newestSeen.current) return
    newestSeen.current = newest
    list.current?.scrollToOffset({ offset: 0 })
  }, [newest])

  return (
    <FlashList
      ref={list}
      data={jobs}
      renderItem={renderJob}
      keyExtractor={jobKey}
      getItemType={cardType}
      ListEmptyComponent={NoJobs}
      maintainVisibleContentPosition={FOLLOW_NEW_JOBS}
      contentContainerStyle={LIST_PADDING}
    />
  )
}

export function ActivityScreen(): ReactElement {
  useFeedPolling(POLL_MS.watching, useIsFocused())
  return (
    <Page title="Activity" right={<CreditChip />} scroll={false}>
      <OfflineBanner
        message="This is the last state seen. Uploads carry on when you're back."
        className="mx-5 mb-1"
      />
      <JobList />
    </Page>
  )
}
