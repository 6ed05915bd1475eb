import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { useWallet } from '@/hooks/useWallet'
import { formatCount, formatCredits } from '@/lib/credits'
import { Icon } from './Icon'
import { Text } from './Text'

export function CreditChip(): ReactElement {
  const wallet = useWallet()
  return (
    <Pressable
      role="button"
      aria-label={`${wallet ? formatCredits(wallet.credits) : 'Credits'}, open Store`}
      onPress={() => router.push('/store')}
      className="min-h-11 justify-center active:opacity-80"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-xl border border-line bg-panel px-3">
        <Icon name="coins" size={16} color="accent" />
        <Text variant="label" className="tabular-nums">
          {wallet ? formatCount(wallet.credits) : 'Credits'}
        </Text>
      </View>
    </Pressable>
  )
}
