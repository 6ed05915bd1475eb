import type { Job, Output } from '@photovideo/domain'
import { useState } from 'react'
import { useOutputs } from '@/hooks/useOutputs'
import { describeError } from '@/lib/errors'

/** A link that fails this soon after it was signed has not expired, so a new one would not help. */
const FRESH_LINK_MS = 30_000

interface ResultMedia {
  outputs: Output[]
  /** Why there is nothing to show, when it is not merely loading. */
  problem?: string
  /** Renews the links if they may have expired, and otherwise reports a problem. */
  onMediaError(): void
  retry(): void
}

export function useResultMedia(job: Job, expired: boolean): ResultMedia {
  const { data, error, isPaused, isFetching, dataUpdatedAt, refetch } = useOutputs(
    expired ? undefined : job.id
  )
  const [failure, setFailure] = useState<{ jobId: string; renewing: boolean }>()
  const failed = failure?.jobId === job.id

  function renew(): void {
    setFailure({ jobId: job.id, renewing: true })
    void refetch().then(() => setFailure(undefined))
  }

  function describeProblem(): string | undefined {
    if (data && !failed) return undefined
    if (isPaused) return "You're offline. It opens when the network returns."
    if (isFetching || (failed && failure.renewing)) return undefined
    if (failed) return 'The file could not be loaded. Check your connection.'
    return error ? describeError(error) : undefined
  }

  return {
    outputs: (!failed && data) || [],
    problem: describeProblem(),
    onMediaError() {
      const mayHaveExpired = !error && Date.now() - dataUpdatedAt > FRESH_LINK_MS
      if (mayHaveExpired) renew()
      else setFailure({ jobId: job.id, renewing: false })
    },
    retry: renew
  }
}
