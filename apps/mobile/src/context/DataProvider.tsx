import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { POLL_MS, useFeedPolling } from '@/hooks/useFeedPolling'
import { useModels } from '@/hooks/useModels'
import { draftsLoaded } from '@/services/drafts'
import { cacheRestored, queryClient } from '@/services/queryClient'
import { submissions } from '@/services/submissions'
import { watchUploads } from '@/services/uploads'

function ServerSync(): null {
  useFeedPolling(POLL_MS.elsewhere)
  useModels()
  useEffect(() => watchUploads(), [])
  return null
}

/** Shows its children once everything stored on the device is read, so no screen starts empty. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const [restored, setRestored] = useState(false)
  useEffect(() => {
    void Promise.all([cacheRestored, draftsLoaded, submissions.loaded]).then(() =>
      setRestored(true)
    )
  }, [])

  if (!restored) return null
  return (
    <QueryClientProvider client={queryClient}>
      <ServerSync />
      {children}
    </QueryClientProvider>
  )
}
