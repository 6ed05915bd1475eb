import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Actions pinned under a page or a sheet, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      className="gap-2 border-t border-line px-5 pt-3"
      style={{ paddingBottom: Math.max(bottom, 16) }}
    >
      {children}
    </View>
  )
}
