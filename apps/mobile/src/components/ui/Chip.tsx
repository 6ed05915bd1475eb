import type { ReactElement } from 'react'
import { Pressable, ScrollView, type PressableProps, type ViewProps } from 'react-native'
import { cn } from '@/lib/cn'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string
  /** Given, the chip is one of a set of choices; absent, it is a button. */
  selected?: boolean
  icon?: IconName
  /** Draws a line, for chips that would otherwise read as plain text. */
  outlined?: boolean
}

export function Chip({
  label,
  selected,
  icon,
  outlined,
  className,
  ...props
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      className={cn(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl px-3 py-2 active:opacity-80',
        outlined && 'border border-line',
        selected && 'bg-raised',
        selected && outlined && 'border-accent',
        props.disabled && 'opacity-55 active:opacity-55',
        className
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={selected ? 'accent' : 'muted'} />}
      <Text variant="label" color={selected ? 'bright' : 'muted'} className="font-medium">
        {label}
      </Text>
    </Pressable>
  )
}

/** A row of chips that scrolls out to the edges of a padded page. */
export function ChipRow({ className, ...props }: ViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={cn('-mx-5 shrink-0 grow-0', className)}
      contentContainerClassName="gap-2 px-5"
      {...props}
    />
  )
}
