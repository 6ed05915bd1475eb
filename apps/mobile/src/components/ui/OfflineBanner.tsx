import type { ReactElement } from 'react'
import { useOnline } from '@/hooks/useOnline'
import { Banner } from './Banner'

interface OfflineBannerProps {
  /** What that means on this screen. */
  message?: string
  className?: string
}

/** Draws nothing while the server can be reached. */
export function OfflineBanner(props: OfflineBannerProps): ReactElement | null {
  if (useOnline()) return null
  return <Banner tone="warning" icon="wifi-off" title="You're offline" {...props} />
}
