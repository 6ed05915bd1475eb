import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native'
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView
} from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout } from '@/theme'
import { Footer } from './Footer'
import { IconButton } from './IconButton'
import { Text } from './Text'

interface SheetProps {
  visible: boolean
  onClose(): void
  title: string
  subtitle?: string
  children: ReactNode
  /** Pinned buttons, stacked, the accent one first. */
  footer?: ReactNode
}

export function Sheet({
  visible,
  onClose,
  title,
  subtitle,
  children,
  footer
}: SheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const swipeDown = Gesture.Fling().runOnJS(true).direction(Directions.DOWN).onStart(onClose)
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
    >
      {/* A modal is a native root of its own, so gestures need their root again. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'flex-end' }}>
          {/* The scrim reaches far above the screen, so that its edge is not seen sliding in. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute -top-full bottom-0 left-0 right-0 bg-black/70"
          />
          <View
            className="max-h-[85%] w-full self-center rounded-t-3xl bg-panel"
            style={{ maxWidth: layout.maxWidth }}
          >
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false}>
                <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-line" />
                <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-2">
                  <View className="flex-1">
                    <Text variant="sheetTitle">{title}</Text>
                    {!!subtitle && <Text variant="meta">{subtitle}</Text>}
                  </View>
                  <IconButton icon="x" label="Close" color="muted" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                gap: 12,
                paddingHorizontal: layout.pagePadding,
                paddingTop: 4,
                paddingBottom: footer ? 16 : Math.max(bottom, 16)
              }}
            >
              {children}
            </ScrollView>
            {!!footer && <Footer>{footer}</Footer>}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}
