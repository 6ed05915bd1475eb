import { LIMITS } from '@photovideo/domain'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { IconWell } from '@/components/ui/IconWell'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { useHasPlan } from '@/hooks/useHasPlan'
import { useWallet } from '@/hooks/useWallet'
import { formatCredits } from '@/lib/credits'
import type { OfferProps } from './offer'

const PERIODS = { weekly: 'week', yearly: 'year' }

export function Plans({ products, buyingId, disabled, onBuy }: OfferProps): ReactElement | null {
  const wallet = useWallet()
  const currentPlan = useHasPlan() ? wallet?.plan : undefined
  const [chosenId, setChosenId] = useState<string>()
  const plans = products.filter((product) => product.subscription)
  const plan =
    plans.find(({ id, subscription }) =>
      chosenId ? id === chosenId : subscription?.plan === currentPlan
    ) ?? plans[0]
  if (!plan?.subscription) return null

  const period = PERIODS[plan.subscription.plan]
  const isCurrent = plan.subscription.plan === currentPlan
  const benefits = [
    `${formatCredits(plan.credits)} each ${period}`,
    '4K videos and pictures',
    `Videos longer than ${LIMITS.freeSeconds} seconds`
  ]
  return (
    <View className="gap-3">
      <SegmentedControl
        label="Plan period"
        options={plans.map(({ id, title }) => ({ value: id, label: title }))}
        value={plan.id}
        onChange={setChosenId}
      />
      <View className="gap-3 rounded-xl border border-line bg-panel p-4">
        <View className="flex-row items-center gap-3">
          <IconWell icon="crown" size="card" />
          <View className="flex-1">
            <Text variant="section">{plan.title} plan</Text>
            <Text variant="meta">
              {plan.price} a {period}
            </Text>
          </View>
          {isCurrent && <Badge tone="success" label="Current" />}
        </View>
        <View className="gap-1.5">
          {benefits.map((benefit) => (
            <View key={benefit} className="flex-row items-center gap-2.5">
              <Icon name="check" size={16} color="success" />
              <Text className="flex-1">{benefit}</Text>
            </View>
          ))}
        </View>
        <Button
          variant={isCurrent ? 'outline' : 'accent'}
          title={`${isCurrent ? 'Renew' : 'Buy'} ${plan.title}`}
          busy={buyingId === plan.id}
          disabled={disabled}
          onPress={() => onBuy(plan)}
        />
      </View>
    </View>
  )
}
