import type { ReactElement } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import type { ColorName } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const TONES = {
  neutral: { fill: 'bg-muted/15', ink: 'muted' },
  accent: { fill: 'bg-accent/15', ink: 'sky' },
  success: { fill: 'bg-success/15', ink: 'success' },
  warning: { fill: 'bg-warning/15', ink: 'warning' },
  danger: { fill: 'bg-danger/15', ink: 'danger' },
  /** To sit on a picture. */
  overlay: { fill: 'bg-black/70', ink: 'bright' }
} as const satisfies Record<string, { fill: string; ink: ColorName }>
export type BadgeTone = keyof typeof TONES

interface BadgeProps {
  label: string
  tone?: BadgeTone
  icon?: IconName
  className?: string
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { fill, ink } = TONES[tone]
  return (
    <View className={cn('flex-row items-center gap-1 rounded-full px-2 py-1', fill, className)}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="tiny" color={ink} className="font-semibold">
        {label}
      </Text>
    </View>
  )
}
