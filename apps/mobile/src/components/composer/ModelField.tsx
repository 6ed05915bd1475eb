import type { Mode } from '@photovideo/domain'
import { useState, type ReactElement } from 'react'
import { Banner } from '@/components/ui/Banner'
import { Group } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { useOrder } from '@/hooks/useOrder'
import { modelFacts } from '@/lib/modelFacts'
import { changeDraft } from '@/services/drafts'
import { ModelSheet } from './ModelSheet'

export function ModelField({ mode }: { mode: Mode }): ReactElement | null {
  const [choosing, setChoosing] = useState(false)
  const { model, priced, adjustments } = useOrder(mode, ({ model, order, adjustments }) => {
    const { resolution, seconds, fps, withAudio, inputs } = order
    return { model, adjustments, priced: { mode, resolution, seconds, fps, withAudio, inputs } }
  })
  if (!model) return null

  return (
    <>
      <Group caption="Model">
        <Row
          icon="cpu"
          title={model.label}
          aria-label={`Model: ${model.label}`}
          detail={modelFacts(model, priced).slice(0, 2).join(' · ')}
          onPress={() => setChoosing(true)}
        />
        {model.nativeAudio && (
          <SwitchRow
            icon="volume-2"
            title="Audio"
            detail={model.audioSurcharge ? 'Adds 20% to the price' : 'At no extra cost'}
            value={priced.withAudio ?? false}
            onChange={(withAudio) => changeDraft(mode, { withAudio })}
          />
        )}
      </Group>
      {adjustments.length > 0 && <Banner message={adjustments.join(' ')} />}
      <ModelSheet
        visible={choosing}
        order={priced}
        chosenId={model.id}
        onClose={() => setChoosing(false)}
      />
    </>
  )
}
