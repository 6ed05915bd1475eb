import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { cn } from '@/lib/cn'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export interface Segment<Value> {
  value: Value
  label: string
  icon?: IconName
  /** Read out in place of the label. */
  spokenLabel?: string
  disabled?: boolean
}

interface SegmentedControlProps<Value> {
  label: string
  options: readonly Segment<Value>[]
  value: Value | undefined
  onChange(value: NoInfer<Value>): void
  /** The smaller, wrapping form used on a panel or in a sheet. */
  wrap?: boolean
  className?: string
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
  className
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn(
        'flex-row',
        wrap ? 'flex-wrap gap-[5px] rounded-lg bg-page p-[5px]' : 'rounded-xl bg-panel p-1',
        className
      )}
    >
      {options.map((option) => {
        const active = option.value === value
        const ink = active ? 'bright' : 'muted'
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={active}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-11 min-w-11 flex-row items-center justify-center gap-1 active:opacity-80',
              wrap ? 'grow rounded-md px-3' : 'flex-1 rounded-lg',
              active && 'bg-raised',
              option.disabled && 'opacity-55 active:opacity-55'
            )}
          >
            {option.icon && <Icon name={option.icon} size={14} color={ink} />}
            <Text
              variant="label"
              color={ink}
              className={cn('shrink text-center', wrap && 'text-[12px]')}
            >
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
