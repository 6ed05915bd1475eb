import type { ReactElement, ReactNode } from 'react'
import { Pressable, View, type PressableProps } from 'react-native'
import { cn } from '@/lib/cn'
import { detailedControl } from '@/lib/detailedControl'
import { Icon, type IconName } from './Icon'
import { IconWell } from './IconWell'
import { Text } from './Text'

export interface RowProps extends Omit<PressableProps, 'children'> {
  title: string
  detail?: string
  icon?: IconName
  value?: string
  /** Given, the row is one of a set of choices, ticked when chosen. */
  selected?: boolean
  /** Replaces the chevron or the tick; null leaves nothing there. */
  trailing?: ReactNode
}

export function Row({
  title,
  detail,
  icon,
  value,
  selected,
  trailing,
  className,
  'aria-label': name = value ? `${title}, ${value}` : title,
  ...props
}: RowProps): ReactElement {
  const isChoice = selected !== undefined
  const mark = isChoice
    ? selected && <Icon name="check" size={20} color="accent" />
    : props.onPress && <Icon name="chevron-right" size={18} color="muted" />
  const frame = cn('min-h-[60px] flex-row items-center gap-3 py-[11px]', className)
  const content = (
    <>
      {icon && <IconWell icon={icon} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {!!detail && <Text variant="meta">{detail}</Text>}
      </View>
      {!!value && (
        <Text color="muted" numberOfLines={1} className="max-w-[40%]">
          {value}
        </Text>
      )}
      {trailing === undefined ? mark : trailing}
    </>
  )
  if (!props.onPress) return <View className={frame}>{content}</View>
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      {...detailedControl(name, detail)}
      className={cn(
        '-mx-2 rounded-md px-2 active:bg-white/5',
        props.disabled && 'opacity-55',
        frame
      )}
      {...props}
    >
      {content}
    </Pressable>
  )
}
