import type { Shot } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button, type ButtonProps } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { describeShot } from '../model/describe'

interface ShotSummaryProps {
  shot: Shot
  index: number
  action: ButtonProps
}

/** The selected shot in words, beside the one main thing to do with it. */
export function ShotSummary({ shot, index, action }: ShotSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1" aria-live="polite">
        <Text variant="label">{`Shot ${index + 1} · ${shot.seconds} s`}</Text>
        <Text variant="meta">{describeShot(shot, index)}</Text>
      </View>
      <Button compact variant="outline" {...action} />
    </View>
  )
}
