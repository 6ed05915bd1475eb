import type { Job } from '@photovideo/domain'
import { router, useIsFocused } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { Banner } from '@/components/ui/Banner'
import { Card } from '@/components/ui/Card'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { POLL_MS, useFeedPolling } from '@/hooks/useFeedPolling'
import { useJobs } from '@/hooks/useJobs'
import { formatCredits } from '@/lib/credits'
import { retakesUnderWay, versionsOf } from '../model/versions'
import { ShotProgressStrip } from '../ShotProgressStrip'

interface VersionsProps {
  job: Job
  /** The retake that was just ordered here, to be shown as soon as it is ready. */
  awaitedId: string | null
  onArrival(): void
}

/** Flips between a video's versions, and follows the retakes that are still being made. */
export function Versions({ job, awaitedId, onArrival }: VersionsProps): ReactElement {
  const jobs = useJobs()
  const focused = useIsFocused()
  const versions = versionsOf(job.familyId, jobs)
  const underWay = retakesUnderWay(job.familyId, jobs)
  const awaited = jobs.find(({ id }) => id === awaitedId)
  useFeedPolling(POLL_MS.watching, focused && underWay.length > 0)

  const arrivedId = focused && awaited?.status === 'succeeded' ? awaited.id : null
  useEffect(() => {
    if (!arrivedId) return
    onArrival()
    router.setParams({ id: arrivedId })
  }, [arrivedId, onArrival])

  return (
    <>
      {versions.length > 1 && (
        <ChipRow role="radiogroup" aria-label="Versions">
          {versions.map(({ job: { id }, label }) => (
            <Chip
              key={id}
              outlined
              label={label}
              selected={id === job.id}
              onPress={() => router.setParams({ id })}
            />
          ))}
        </ChipRow>
      )}
      {underWay.map((retake) => (
        <Card key={retake.id}>
          <ShotProgressStrip job={retake} />
        </Card>
      ))}
      {awaited?.status === 'refunded' && (
        <Banner
          tone="danger"
          title={`The retake failed; ${formatCredits(awaited.cost)} returned`}
          message={awaited.errorMessage ?? undefined}
          action={{ title: 'Retry in Activity', onPress: () => router.dismissTo('/activity') }}
        />
      )}
    </>
  )
}
