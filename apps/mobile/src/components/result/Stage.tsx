import type { Size } from '@photovideo/domain'
import { type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { layout } from '@/theme'

/** The share of the window's height that a tall result may take, leaving its controls in view. */
const TALLEST = 0.5

/** The size at which a result fits the page. */
export function useStageSize({ width, height }: Size): Size {
  const window = useWindowDimensions()
  const room = Math.min(window.width, layout.maxWidth) - 2 * layout.pagePadding
  const scale = Math.min(room / width, (window.height * TALLEST) / height)
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}

export function Stage({ size, children }: { size: Size; children: ReactNode }): ReactElement {
  return (
    <View className="self-center overflow-hidden rounded-xl bg-panel" style={size}>
      {children}
    </View>
  )
}
