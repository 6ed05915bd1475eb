import type { ReactElement } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import type { ColorName } from '@/theme'
import { Icon, type IconName } from './Icon'

const SIZES = {
  row: { well: 'h-[38px] w-[38px] rounded-xl', icon: 18 },
  card: { well: 'h-11 w-11 rounded-lg', icon: 22 },
  hero: { well: 'h-[70px] w-[70px] rounded-[23px]', icon: 30 }
} as const

interface IconWellProps {
  icon: IconName
  size?: keyof typeof SIZES
  color?: ColorName
}

export function IconWell({ icon, size = 'row', color = 'accent' }: IconWellProps): ReactElement {
  return (
    <View className={cn('items-center justify-center bg-raised', SIZES[size].well)}>
      <Icon name={icon} size={SIZES[size].icon} color={color} />
    </View>
  )
}
