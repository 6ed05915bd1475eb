import Constants from 'expo-constants'
import { Platform } from 'react-native'

const DEFAULT_PORT = 8787

/** The server serves the web build itself, and sits beside Metro for a development build. */
function nearestServer(): string {
  if (Platform.OS === 'web') return window.location.origin
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')
  return `http://${metroHost ?? '127.0.0.1'}:${DEFAULT_PORT}`
}

export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL || nearestServer()).replace(/\/+$/, '')
