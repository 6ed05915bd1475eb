import { LIMITS, offeredSeconds, type Mode } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Slider } from '@/components/ui/Slider'
import { Text } from '@/components/ui/Text'
import { useHasPlan } from '@/hooks/useHasPlan'
import { useOrder } from '@/hooks/useOrder'
import { formatDuration } from '@/lib/duration'
import { changeDraft } from '@/services/drafts'
import { openStore } from '@/services/storeGate'
import { Field } from './Field'

/** Draws nothing for a mode whose length is not the user's to choose. */
export function DurationField({ mode }: { mode: Mode }): ReactElement | null {
  const hasPlan = useHasPlan()
  const { range, seconds, sourceSeconds } = useOrder(mode, ({ model, order }, { inputs }) => ({
    range: model && offeredSeconds(model, mode),
    seconds: order.seconds,
    sourceSeconds: inputs[0]?.durationSec
  }))
  if (!range || seconds === undefined) return null

  const choose = (chosen: number): void => changeDraft(mode, { seconds: chosen })
  const limits = `${range.min} to ${range.max} s`
  return (
    <Field
      caption={mode === 'extend' ? 'Duration to add' : 'Duration'}
      aside={
        sourceSeconds ? `${limits} · ${formatDuration(sourceSeconds + seconds)} in all` : limits
      }
    >
      <View className="flex-row items-center gap-2">
        <Slider
          label="Duration"
          {...range}
          value={seconds}
          valueText={`${seconds} seconds`}
          onChange={choose}
          className="mr-2 flex-1"
        />
        <IconButton
          icon="minus"
          variant="raised"
          label="Shorter"
          disabled={seconds <= range.min}
          onPress={() => choose(seconds - 1)}
        />
        <Text variant="label" className="min-w-9 text-center tabular-nums">
          {seconds} s
        </Text>
        <IconButton
          icon="plus"
          variant="raised"
          label="Longer"
          disabled={seconds >= range.max}
          onPress={() => choose(seconds + 1)}
        />
      </View>
      {!hasPlan && seconds > LIMITS.freeSeconds && (
        <Button
          compact
          variant="outline"
          icon="lock"
          title={`Over ${LIMITS.freeSeconds} s needs a plan`}
          onPress={openStore}
        />
      )}
    </Field>
  )
}
