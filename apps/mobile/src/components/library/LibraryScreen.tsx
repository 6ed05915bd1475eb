import type { Job } from '@photovideo/domain'
import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyFeed } from '@/components/activity/EmptyFeed'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { CreditChip } from '@/components/ui/CreditChip'
import { EmptyState } from '@/components/ui/EmptyState'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Page } from '@/components/ui/Page'
import { useJobs } from '@/hooks/useJobs'
import { useVisitTime } from '@/hooks/useVisitTime'
import { libraryItems, type LibraryFilter } from '@/lib/library'
import { LibraryCard } from './LibraryCard'
import { LibraryMenu } from './LibraryMenu'

const FILTERS: Record<LibraryFilter, string> = {
  all: 'All',
  video: 'Videos',
  image: 'Pictures',
  audio: 'Audio'
}

const GRID_PADDING = { paddingHorizontal: 14, paddingBottom: 18 }

function jobKey(job: Job): string {
  return job.id
}

function EmptyLibrary(): ReactElement {
  return (
    <EmptyFeed screen="Library">
      <EmptyState
        icon="layout-grid"
        title="Nothing yet — create your first video"
        message="Everything you make collects here."
        action={{ title: 'Go to Home', onPress: () => router.navigate('/') }}
      />
    </EmptyFeed>
  )
}

export function LibraryScreen(): ReactElement {
  const jobs = useJobs()
  const now = useVisitTime()
  const [filter, setFilter] = useState<LibraryFilter>('all')
  const [menuJob, setMenuJob] = useState<Job>()
  const items = useMemo(() => libraryItems(jobs, filter), [jobs, filter])
  const isEmpty = !jobs.some((job) => job.status === 'succeeded')
  const renderCard = useCallback(
    ({ item }: { item: Job }) => <LibraryCard job={item} now={now} onMenu={setMenuJob} />,
    [now]
  )

  return (
    <Page title="Library" right={<CreditChip />} scroll={isEmpty}>
      {isEmpty ? (
        <EmptyLibrary />
      ) : (
        <>
          <View className="gap-3 px-5 pb-2">
            <OfflineBanner message="Results play and save again once you are back online." />
            <ChipRow role="radiogroup" aria-label="Type">
              {(Object.keys(FILTERS) as LibraryFilter[]).map((value) => (
                <Chip
                  key={value}
                  label={FILTERS[value]}
                  selected={value === filter}
                  onPress={() => setFilter(value)}
                />
              ))}
            </ChipRow>
          </View>
          <FlashList
            key={filter}
            data={items}
            numColumns={2}
            keyExtractor={jobKey}
            renderItem={renderCard}
            contentContainerStyle={GRID_PADDING}
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <View className="p-1.5">
                <EmptyState
                  inline
                  icon="layout-grid"
                  title={`No ${FILTERS[filter].toLowerCase()} yet`}
                  action={{
                    title: 'Show all',
                    variant: 'outline',
                    onPress: () => setFilter('all')
                  }}
                />
              </View>
            }
          />
        </>
      )}
      {menuJob && <LibraryMenu job={menuJob} onClose={() => setMenuJob(undefined)} />}
    </Page>
  )
}
