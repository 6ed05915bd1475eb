import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { colors, type ColorName } from '@/theme'

interface SpinnerProps {
  label?: string
  color?: ColorName
}

export function Spinner({ label = 'Loading', color = 'accent' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label={label} color={colors[color]} />
}
