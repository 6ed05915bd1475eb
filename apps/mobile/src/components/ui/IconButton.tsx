import type { ReactElement } from 'react'
import { Pressable, View, type PressableProps } from 'react-native'
import { cn } from '@/lib/cn'
import type { ColorName } from '@/theme'
import { Icon, type IconName } from './Icon'

const VARIANTS = {
  plain: { face: '', size: 22 },
  raised: { face: 'h-11 w-11 rounded-lg bg-raised', size: 20 },
  /** A small dark disc, to sit on a picture. */
  overlay: { face: 'h-8 w-8 rounded-full bg-black/60', size: 16 }
} as const

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName
  label: string
  variant?: keyof typeof VARIANTS
  color?: ColorName
  size?: number
  filled?: boolean
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = VARIANTS[variant].size,
  filled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-lg active:opacity-60',
        props.disabled && 'opacity-40 active:opacity-40',
        className
      )}
      {...props}
    >
      <View className={cn('items-center justify-center', VARIANTS[variant].face)}>
        <Icon name={icon} size={size} color={color} filled={filled} />
      </View>
    </Pressable>
  )
}
