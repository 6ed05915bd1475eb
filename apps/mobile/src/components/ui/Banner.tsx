import type { ReactElement } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import type { ColorName } from '@/theme'
import { Button, type ButtonProps } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const TONES = {
  info: { fill: 'bg-accent/10', ink: 'sky', icon: 'info' },
  success: { fill: 'bg-success/10', ink: 'success', icon: 'circle-check' },
  warning: { fill: 'bg-warning/10', ink: 'warning', icon: 'triangle-alert' },
  danger: { fill: 'bg-danger/10', ink: 'danger', icon: 'circle-alert' }
} as const satisfies Record<string, { fill: string; ink: ColorName; icon: IconName }>

interface BannerProps {
  tone?: keyof typeof TONES
  icon?: IconName
  title?: string
  message?: string
  action?: ButtonProps
  className?: string
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  className
}: BannerProps): ReactElement {
  const { fill, ink } = TONES[tone]
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={cn('flex-row gap-2.5 rounded-lg px-3.5 py-3', fill, className)}
    >
      <View className="h-5 justify-center">
        <Icon name={icon ?? TONES[tone].icon} size={18} color={ink} />
      </View>
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text color={title ? 'muted' : 'bright'} className="text-[13px] leading-[19px]">
            {message}
          </Text>
        )}
        {action && (
          <Button
            compact
            variant="ghost"
            color={ink}
            className="-mb-2.5 -ml-3 self-start"
            {...action}
          />
        )}
      </View>
    </View>
  )
}
