import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button, type ButtonProps } from './Button'
import type { IconName } from './Icon'
import { IconWell } from './IconWell'
import { Text } from './Text'

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  action?: ButtonProps
  /** A dashed box within a page, in place of the whole page. */
  inline?: boolean
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  inline
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={
        inline
          ? 'items-center gap-3 rounded-xl border border-dashed border-line px-5 py-7'
          : 'grow items-center justify-center gap-[18px] px-2 py-6'
      }
    >
      <IconWell icon={icon} size={inline ? 'card' : 'hero'} />
      <View className="max-w-xs gap-2">
        <Text variant={inline ? 'section' : 'hero'} className="text-center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="accent" className="px-6" {...action} />}
    </View>
  )
}
