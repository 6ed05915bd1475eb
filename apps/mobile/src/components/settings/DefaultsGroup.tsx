import { MODE_DESCRIPTORS, RESOLUTIONS, type Resolution } from '@photovideo/domain'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Group } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Sheet } from '@/components/ui/Sheet'
import { useHasPlan } from '@/hooks/useHasPlan'
import { useModels } from '@/hooks/useModels'
import { updateSettings, useSettings, type Settings } from '@/services/settings'
import { openStore } from '@/services/storeGate'

const RESOLUTION_NOTES: Record<Resolution, string> = {
  '480p': 'Cheapest, for trying ideas',
  '720p': 'Good for messages',
  '1080p': 'Sharp on any phone',
  '4K': 'The most detail'
}

export function DefaultsGroup(): ReactElement {
  const { defaultModelId, defaultResolution } = useSettings()
  const models = useModels().filter((model) => model.enabled)
  const hasPlan = useHasPlan()
  const [open, setOpen] = useState<'model' | 'resolution'>()
  const chosenModel = models.find(({ id }) => id === defaultModelId)
  const close = (): void => setOpen(undefined)

  function choose(change: Partial<Settings>): void {
    updateSettings(change)
    close()
  }

  function unlock(): void {
    close()
    openStore()
  }

  return (
    <>
      <Group caption="New drafts">
        <Row
          icon="cpu"
          title="Default model"
          value={chosenModel?.label ?? 'Automatic'}
          onPress={() => setOpen('model')}
        />
        <Row
          icon="monitor"
          title="Default resolution"
          value={defaultResolution}
          onPress={() => setOpen('resolution')}
        />
      </Group>
      <Sheet
        visible={open === 'model'}
        onClose={close}
        title="Default model"
        subtitle="Used in the modes that it supports."
      >
        <View role="radiogroup" aria-label="Default model">
          <Row
            title="Automatic"
            detail="The recommended model for each mode"
            selected={!chosenModel}
            onPress={() => choose({ defaultModelId: null })}
          />
          {models.map((model) => (
            <Row
              key={model.id}
              title={model.label}
              detail={model.modes.map((mode) => MODE_DESCRIPTORS[mode].title).join(', ')}
              selected={model === chosenModel}
              onPress={() => choose({ defaultModelId: model.id })}
            />
          ))}
        </View>
      </Sheet>
      <Sheet
        visible={open === 'resolution'}
        onClose={close}
        title="Default resolution"
        subtitle="A larger video costs more credits."
      >
        <View role="radiogroup" aria-label="Default resolution">
          {RESOLUTIONS.map((resolution) => {
            const locked = resolution === '4K' && !hasPlan
            return (
              <Row
                key={resolution}
                title={resolution}
                detail={locked ? 'Needs a plan' : RESOLUTION_NOTES[resolution]}
                selected={resolution === defaultResolution}
                trailing={locked ? <Icon name="lock" size={18} color="muted" /> : undefined}
                onPress={locked ? unlock : () => choose({ defaultResolution: resolution })}
              />
            )
          })}
        </View>
      </Sheet>
    </>
  )
}
