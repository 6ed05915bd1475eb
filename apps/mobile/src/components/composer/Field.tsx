import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { Text } from '@/components/ui/Text'
import type { ColorName } from '@/theme'

interface FieldProps extends ViewProps {
  caption: string
  /** A count or the current value, opposite the caption. */
  aside?: string
  asideColor?: ColorName
}

export function Field({
  caption,
  aside,
  asideColor,
  children,
  ...props
}: FieldProps): ReactElement {
  return (
    <View className="gap-2" {...props}>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" className="shrink">
          {caption}
        </Text>
        {!!aside && (
          <Text variant="meta" color={asideColor} className="tabular-nums">
            {aside}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}
