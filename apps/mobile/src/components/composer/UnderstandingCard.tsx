import { LIMITS, effectivePrompt, shotOrderFields, understand, type Mode } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Banner } from '@/components/ui/Banner'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useOrder } from '@/hooks/useOrder'

/** What a built-in model will and will not do with this order, before any charge. */
export function UnderstandingCard({ mode }: { mode: Mode }): ReactElement | null {
  const reading = useOrder(mode, ({ model, order }, { prompt, shots }) => {
    if (!model || prompt.length > LIMITS.promptCharacters) return null
    const planned = shotOrderFields(shots, { order, model, photo: null })
    const understanding = understand({ ...order, ...planned }, model)
    if (!understanding) return null
    const { label, description } = model
    return effectivePrompt(order) === ''
      ? { label, understood: [], notes: [description] }
      : { label, ...understanding }
  })
  if (!reading) return null

  const { label, understood, notes, refusal } = reading
  if (refusal) return <Banner tone="warning" title={`${label} can't do that`} message={refusal} />
  if (understood.length + notes.length === 0) return null
  return (
    <Card aria-live="polite" className="gap-2 py-3">
      <Text variant="label">{understood.length > 0 ? `${label} understood` : label}</Text>
      {understood.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {[...new Set(understood)].map((part) => (
            <Badge key={part} tone="accent" label={part} className="max-w-full" />
          ))}
        </View>
      )}
      {notes.map((note) => (
        <Text key={note} variant="meta">
          {note}
        </Text>
      ))}
    </Card>
  )
}
