import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui/EmptyState'

/** The error is neither shown nor sent anywhere: its text could hold a prompt or a signed link. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View role="main" className="flex-1 bg-page px-5">
      <EmptyState
        icon="triangle-alert"
        title="Something went wrong"
        message="Your drafts, jobs and credits are safe. Nothing about this was reported anywhere."
        action={{ title: 'Try again', onPress: retry }}
      />
    </View>
  )
}
