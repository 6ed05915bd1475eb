import type { ReactElement } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import { cn } from '@/lib/cn'
import type { ColorName } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'

const VARIANTS = {
  light: { fill: 'bg-bright', ink: 'ink' },
  accent: { fill: 'bg-accent', ink: 'ink' },
  outline: { fill: 'border border-line bg-raised', ink: 'bright' },
  ghost: { fill: '', ink: 'bright' },
  danger: { fill: 'bg-danger', ink: 'ink' }
} as const satisfies Record<string, { fill: string; ink: ColorName }>
export type ButtonVariant = keyof typeof VARIANTS

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  title: string
  variant?: ButtonVariant
  icon?: IconName
  /** Replaces the variant's colour of text and icon. */
  color?: ColorName
  /** Shows a spinner and ignores presses. */
  busy?: boolean
  /** 44 high with less padding, for toolbars. */
  compact?: boolean
}

export function Button({
  title,
  variant = 'light',
  icon,
  color,
  busy = false,
  compact,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const ink = color ?? VARIANTS[variant].ink
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={busy}
      disabled={!!disabled || busy}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-lg active:opacity-80',
        compact ? 'min-h-11 min-w-11 gap-1.5 px-3 py-2' : 'min-h-12 px-4 py-3',
        VARIANTS[variant].fill,
        disabled && 'opacity-55 active:opacity-55',
        className
      )}
      {...props}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} className="shrink text-center">
        {title}
      </Text>
    </Pressable>
  )
}
