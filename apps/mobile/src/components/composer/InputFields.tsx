import { MODE_DESCRIPTORS, type Mode } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ReferenceGrid } from './ReferenceGrid'
import { SingleInput } from './SingleInput'

export function InputFields({ mode }: { mode: Mode }): ReactElement {
  const { inputs } = MODE_DESCRIPTORS[mode]
  const singles = inputs.filter((slot) => slot.max === 1)
  return (
    <>
      {singles.length > 0 && (
        <View className="flex-row gap-3">
          {singles.map((slot) => (
            <SingleInput key={slot.role} mode={mode} slot={slot} paired={singles.length > 1} />
          ))}
        </View>
      )}
      {inputs
        .filter((slot) => slot.max > 1)
        .map((slot) => (
          <ReferenceGrid key={slot.role} mode={mode} slot={slot} />
        ))}
    </>
  )
}
