import type { Output } from '@photovideo/domain'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { cn } from '@/lib/cn'

interface VariationSwitcherProps {
  outputs: Output[]
  current: Output
  onChange(index: number): void
}

export function VariationSwitcher({
  outputs,
  current,
  onChange
}: VariationSwitcherProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Variation" className="flex-row justify-center gap-2">
      {outputs.map((output, index) => {
        const chosen = output.id === current.id
        return (
          <Pressable
            key={output.id}
            role="radio"
            aria-label={`Variation ${index + 1}`}
            aria-checked={chosen}
            onPress={() => onChange(index)}
            className={cn(
              'max-w-[88px] flex-1 rounded-lg border-2 p-0.5 active:opacity-80',
              chosen ? 'border-accent' : 'border-transparent'
            )}
          >
            <View className="h-[54px] items-center justify-center overflow-hidden rounded-md bg-panel">
              {output.kind === 'image' ? (
                <Image
                  source={output.thumbnailUrl}
                  accessibilityLabel=""
                  style={{ width: '100%', height: '100%' }}
                />
              ) : (
                // Soundtracks share one picture, so a thumbnail would not tell them apart.
                <>
                  <Icon name="music" size={18} color={chosen ? 'accent' : 'muted'} />
                  <Text variant="meta" color={chosen ? 'bright' : 'muted'}>
                    Track {index + 1}
                  </Text>
                </>
              )}
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
