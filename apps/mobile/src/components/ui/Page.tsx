import type { ReactElement, ReactNode, Ref } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout } from '@/theme'
import { Footer } from './Footer'
import { Header, type HeaderProps } from './Header'

interface PageProps extends HeaderProps {
  children: ReactNode
  /** Pinned at the bottom, above the keyboard when that is open. */
  footer?: ReactNode
  /** False hands the unpadded space to a list that scrolls by itself. */
  scroll?: boolean
  scrollRef?: Ref<ScrollView>
}

export function Page({
  children,
  footer,
  scroll = true,
  scrollRef,
  ...header
}: PageProps): ReactElement {
  const insets = useSafeAreaInsets()
  // On a tab the tab bar keeps content clear of the home bar.
  const homeBar = header.back && !footer ? insets.bottom : 0
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, width: '100%', maxWidth: layout.maxWidth, alignSelf: 'center' }}
      >
        <Header {...header} />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              gap: layout.blockGap,
              paddingHorizontal: layout.pagePadding,
              paddingTop: 10,
              paddingBottom: 24 + homeBar
            }}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {!!footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  )
}
