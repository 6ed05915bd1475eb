import { LIMITS } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Group } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import type { OfferProps } from './offer'

export function Packs({ products, buyingId, disabled, onBuy }: OfferProps): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="caption" role="heading">
        Credit packs
      </Text>
      <Text variant="meta" className="-mt-1">
        Credits only: 4K and over {LIMITS.freeSeconds} seconds need a plan.
      </Text>
      <Group>
        {products
          .filter((product) => !product.subscription)
          .map((pack) => (
            <Row
              key={pack.id}
              icon="coins"
              title={pack.title}
              className="py-2"
              trailing={
                <Button
                  compact
                  variant="outline"
                  title={pack.price}
                  aria-label={`Buy ${pack.title} for ${pack.price}`}
                  className="min-w-[76px]"
                  busy={buyingId === pack.id}
                  disabled={disabled}
                  onPress={() => onBuy(pack)}
                />
              }
            />
          ))}
      </Group>
    </View>
  )
}
