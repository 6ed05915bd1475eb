import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui/EmptyState'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Spinner } from '@/components/ui/Spinner'
import { useFeedStatus } from '@/hooks/useJobs'
import { useOnline } from '@/hooks/useOnline'
import { refreshFeed } from '@/services/feed'

interface EmptyFeedProps {
  screen: string
  /** Shown when the list is really empty, rather than loading or failed. */
  children: ReactNode
}

export function EmptyFeed({ screen, children }: EmptyFeedProps): ReactElement {
  const status = useFeedStatus()
  const online = useOnline()
  if (online && status === 'loading') {
    return (
      <View className="grow justify-center">
        <Spinner label={`Loading ${screen}`} />
      </View>
    )
  }
  if (online && status === 'failed') {
    return (
      <EmptyState
        icon="circle-alert"
        title={`${screen} didn't load`}
        message="The server is having trouble. Your jobs and credits are safe."
        action={{ title: 'Try again', onPress: () => void refreshFeed() }}
      />
    )
  }
  return (
    <>
      <OfflineBanner />
      {children}
    </>
  )
}
