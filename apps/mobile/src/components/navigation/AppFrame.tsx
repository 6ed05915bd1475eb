import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { DialogHost } from '@/components/ui/DialogHost'
import { DataProvider } from '@/context/DataProvider'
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

export function AppFrame(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <ThemeProvider value={THEME}>
        <DataProvider>
          <StatusBar style="light" />
          <Stack screenOptions={{ headerShown: false }} />
          <DialogHost />
        </DataProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  )
}
