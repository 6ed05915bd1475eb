import '../global.css'

export { AppFrame as default } from '@/components/navigation/AppFrame'
export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen'

// A screen opened from a link or a notification still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' }
