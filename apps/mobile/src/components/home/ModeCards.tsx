import type { ModeDescriptor } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { MODE_ICONS } from '@/config/modeIcons'
import { cn } from '@/lib/cn'
import { detailedControl } from '@/lib/detailedControl'
import { openComposer } from '@/services/openComposer'
import { ParallaxScene } from './ParallaxScene'

interface ModeCardProps {
  descriptor: ModeDescriptor
}

function ModeButton({
  descriptor,
  className,
  children
}: ModeCardProps & { className: string; children: ReactElement[] }): ReactElement {
  return (
    <Pressable
      role="button"
      {...detailedControl(descriptor.title, descriptor.summary)}
      onPress={() => openComposer(descriptor.mode)}
      className={cn('border border-line bg-panel active:opacity-80', className)}
    >
      {children}
    </Pressable>
  )
}

export function LeadModeCard({ descriptor }: ModeCardProps): ReactElement {
  return (
    <ModeButton descriptor={descriptor} className="overflow-hidden rounded-xl">
      <ParallaxScene />
      <View className="flex-row items-center gap-3 px-4 py-3">
        <Icon name={MODE_ICONS[descriptor.mode]} size={24} color="accent" />
        <View className="flex-1">
          <Text variant="label">{descriptor.title}</Text>
          <Text variant="meta">{descriptor.summary}, in one shot or six</Text>
        </View>
        <Icon name="chevron-right" size={20} color="muted" />
      </View>
    </ModeButton>
  )
}

export function ModeTile({ descriptor }: ModeCardProps): ReactElement {
  return (
    <ModeButton
      descriptor={descriptor}
      className="min-h-[82px] flex-1 items-center justify-center gap-2 rounded-lg p-1"
    >
      <Icon name={MODE_ICONS[descriptor.mode]} size={24} color="accent" />
      <Text variant="tiny" color="bright" className="text-center">
        {descriptor.title}
      </Text>
    </ModeButton>
  )
}
