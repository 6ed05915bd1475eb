import { PRODUCTS } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { IconWell } from '@/components/ui/IconWell'
import { Text } from '@/components/ui/Text'
import { useHasPlan } from '@/hooks/useHasPlan'
import { useWallet } from '@/hooks/useWallet'
import { formatCredits } from '@/lib/credits'
import { formatDate } from '@/lib/dates'

export function BalanceCard(): ReactElement {
  const wallet = useWallet()
  const hasPlan = useHasPlan()
  const plan = hasPlan
    ? PRODUCTS.find(({ subscription }) => subscription?.plan === wallet?.plan)
    : undefined
  return (
    <Card className="flex-row items-center gap-3">
      <IconWell icon="coins" size="card" />
      <View className="flex-1">
        <Text variant="title" role="status">
          {wallet ? formatCredits(wallet.credits) : 'Balance unknown'}
        </Text>
        <Text variant="meta">
          {plan && wallet?.planExpiresAt
            ? `${plan.title} plan until ${formatDate(wallet.planExpiresAt)}`
            : wallet
              ? 'No plan: up to 1080p and 10 s'
              : 'It shows once the server answers'}
        </Text>
      </View>
      {plan && <Badge tone="success" label="Active" />}
    </Card>
  )
}
