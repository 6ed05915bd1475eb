import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

/** When the screen last came into view: recent enough for dates, and it needs no timer. */
export function useVisitTime(): Date {
  const [time, setTime] = useState(() => new Date())
  useFocusEffect(useCallback(() => setTime(new Date()), []))
  return time
}
