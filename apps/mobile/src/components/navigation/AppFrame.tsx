import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { DialogHost } from '@/components/ui/DialogHost'
import { DataProvider } from '@/context/DataProvider'
import { useJobAlerts } from '@/hooks/useJobAlerts'
import { watchPendingPurchases } from '@/services/billing/purchases'
import { colors } from '@/theme'

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    card: colors.page,
    primary: colors.accent
  }
}

/** Work that goes on whichever screen is open. It draws nothing, so its updates cost nothing. */
function Watchers(): null {
  useJobAlerts()
  useEffect(() => watchPendingPurchases(), [])
  return null
}

export function AppFrame(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <ThemeProvider value={THEME}>
        <DataProvider>
          <StatusBar style="light" />
          <Stack screenOptions={{ headerShown: false }} />
          <DialogHost />
          <Watchers />
        </DataProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  )
}
