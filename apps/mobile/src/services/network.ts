import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { SERVER_URL } from '@/config/server'

// "Online" means that our own server answers. Left alone, NetInfo would ask Google instead.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: async (response) => response.status === 204,
  reachabilityShortTimeout: 3000,
  shouldFetchWiFiSSID: false,
  useNativeReachability: false
})

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null while a check is under way: keeping the last answer stops the banner from blinking.
    if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable)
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
