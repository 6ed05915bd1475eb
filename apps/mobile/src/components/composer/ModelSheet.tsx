import { modelsFor, type Model, type PricedOrder } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Icon } from '@/components/ui/Icon'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { useModels } from '@/hooks/useModels'
import { cn } from '@/lib/cn'
import { detailedControl } from '@/lib/detailedControl'
import { modelFacts } from '@/lib/modelFacts'
import { changeDraft } from '@/services/drafts'

interface ModelOptionProps {
  model: Model
  facts: string[]
  chosen: boolean
  onChoose(): void
}

function ModelOption({ model, facts, chosen, onChoose }: ModelOptionProps): ReactElement {
  const unavailable = `Unavailable. ${model.disabledReason ?? ''}`.trim()
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      {...detailedControl(
        model.label,
        model.enabled ? `${model.description} ${facts.join('. ')}` : unavailable
      )}
      disabled={!model.enabled}
      onPress={onChoose}
      className={cn(
        'gap-1.5 rounded-xl border p-4 active:opacity-80',
        chosen ? 'border-accent bg-raised' : 'border-line'
      )}
    >
      <View className="flex-row items-center gap-2">
        <Text
          variant="label"
          color={model.enabled ? 'bright' : 'muted'}
          className="flex-1 text-[16px]"
        >
          {model.label}
        </Text>
        {chosen && <Icon name="check" size={20} color="accent" />}
      </View>
      <Text variant="meta">{model.description}</Text>
      {model.enabled ? (
        <View className="mt-0.5 flex-row flex-wrap gap-1.5">
          {facts.map((fact, index) => (
            <Badge key={fact} label={fact} tone={index === 0 ? 'accent' : 'neutral'} />
          ))}
        </View>
      ) : (
        <Text variant="meta" color="warning">
          {unavailable}
        </Text>
      )}
    </Pressable>
  )
}

interface ModelSheetProps {
  visible: boolean
  order: PricedOrder
  chosenId: string
  onClose(): void
}

export function ModelSheet({ visible, order, chosenId, onClose }: ModelSheetProps): ReactElement {
  const models = modelsFor(useModels(), order.mode)
  return (
    <Sheet visible={visible} onClose={onClose} title="Choose a model">
      <View role="radiogroup" aria-label="Model" className="gap-3">
        {models.map((model) => (
          <ModelOption
            key={model.id}
            model={model}
            facts={modelFacts(model, order)}
            chosen={model.id === chosenId}
            onChoose={() => {
              changeDraft(order.mode, { modelId: model.id })
              onClose()
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}
