import { isUnfinished, type Job } from '@photovideo/domain'
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { router, useIsFocused } from 'expo-router'
import { useEffect, useRef, type ReactElement } from 'react'
import { CreditChip } from '@/components/ui/CreditChip'
import { EmptyState } from '@/components/ui/EmptyState'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Page } from '@/components/ui/Page'
import { POLL_MS, useFeedPolling } from '@/hooks/useFeedPolling'
import { useHasJobs, useJobs } from '@/hooks/useJobs'
import { layout } from '@/theme'
import { EmptyFeed } from './EmptyFeed'
import { JobCard } from './JobCard'

const LIST_PADDING = { paddingHorizontal: layout.pagePadding, paddingTop: 10, paddingBottom: 12 }
/** A new job belongs in view, not above a list that holds its place. */
const FOLLOW_NEW_JOBS = { disabled: true }

const renderJob = ({ item }: ListRenderItemInfo<Job>): ReactElement => <JobCard job={item} />
const jobKey = (job: Job): string => job.id
const cardType = (job: Job): string => (isUnfinished(job.status) ? 'unfinished' : job.status)

function NoJobs(): ReactElement {
  return (
    <EmptyFeed screen="Activity">
      <EmptyState
        icon="activity"
        title="No jobs yet"
        message="What you generate shows here with its progress. If it fails, your credits come back."
        action={{ title: 'Create a video', onPress: () => router.navigate('/') }}
      />
    </EmptyFeed>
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
      maintainVisibleContentPosition={FOLLOW_NEW_JOBS}
      contentContainerStyle={LIST_PADDING}
    />
  )
}

export function ActivityScreen(): ReactElement {
  useFeedPolling(POLL_MS.watching, useIsFocused())
  const hasJobs = useHasJobs()
  return (
    <Page title="Activity" right={<CreditChip />} scroll={!hasJobs}>
      {hasJobs ? (
        <>
          <OfflineBanner
            message="This is the last state seen. Uploads carry on when you're back."
            className="mx-5 mb-1"
          />
          <JobList />
        </>
      ) : (
        <NoJobs />
      )}
    </Page>
  )
}
