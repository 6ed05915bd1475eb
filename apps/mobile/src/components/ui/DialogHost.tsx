import { useSyncExternalStore, type ReactElement } from 'react'
import { Modal, Platform, ScrollView, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { cn } from '@/lib/cn'
import { openDialogs, type DialogAction, type OpenDialog } from '@/services/dialogs'
import { Button } from './Button'
import { Text } from './Text'

const JUST_OK: DialogAction[] = [{ label: 'OK' }]

function DialogCard({ title, message, actions = JUST_OK, close }: OpenDialog): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-black/75 p-5">
      <View
        onAccessibilityEscape={() => close()}
        className="max-h-[85%] w-full max-w-sm overflow-hidden rounded-xl border border-line bg-panel"
      >
        <View className="h-[3px] bg-accent" />
        <ScrollView contentContainerClassName="gap-2 p-5">
          <Text variant="sheetTitle" className="font-semibold">
            {title}
          </Text>
          {!!message && <Text color="muted">{message}</Text>}
          <View
            className={cn(
              'mt-3 gap-2',
              actions.length > 2 ? 'flex-col-reverse' : 'flex-row flex-wrap justify-end'
            )}
          >
            {actions.map((action, index) => (
              <Button
                key={action.label}
                title={action.label}
                variant={action.variant ?? (index === actions.length - 1 ? 'accent' : 'outline')}
                className="min-w-[88px]"
                onPress={() => close(action.value)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  )
}

export function DialogHost(): ReactElement | null {
  const [dialog] = useSyncExternalStore(openDialogs.subscribe, openDialogs.get)
  if (!dialog) return null
  // iOS drops a modal that is asked for while a sheet is up or closing; an overlay always shows.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <DialogCard {...dialog} />
      </FullWindowOverlay>
    )
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={dialog.title}
      onRequestClose={() => dialog.close()}
    >
      <DialogCard {...dialog} />
    </Modal>
  )
}
