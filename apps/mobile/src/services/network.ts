import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { SERVER_URL } from '@/config/server'

const RECHECK_MS = 3000

// "Online" means that our own server answers. Left alone, NetInfo would ask Google instead.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: async (response) => response.status === 204,
  reachabilityShortTimeout: RECHECK_MS,
  shouldFetchWiFiSSID: false,
  useNativeReachability: false
})

let recheck: ReturnType<typeof setTimeout> | undefined

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null while a check is under way: keeping the last answer stops the banner from blinking.
    if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable)
    // With no connection NetInfo waits to be told of one, and not every system tells it.
    clearTimeout(recheck)
    if (isConnected === false) recheck = setTimeout(() => void NetInfo.refresh(), RECHECK_MS)
  })
)

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (status) =>
    setFocused(status === 'active')
  )
  return () => subscription.remove()
})

/** A request that got no answer is the first sign of an outage, so it brings the check forward. */
export const watchedFetch: typeof fetch = async (input, init) => {
  try {
    return await fetch(input, init)
  } catch (error) {
    if (onlineManager.isOnline()) void NetInfo.refresh()
    throw error
  }
}
