import type { InputSlot, Mode } from '@photovideo/domain'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { useStore } from '@/hooks/useStore'
import { inputKey } from '@/lib/draft'
import { drafts } from '@/services/drafts'
import { AddInput } from './AddInput'
import { Field } from './Field'
import { ReferenceSheet } from './ReferenceSheet'
import { CELL, ReferenceTile } from './ReferenceTile'

export function ReferenceGrid({ mode, slot }: { mode: Mode; slot: InputSlot }): ReactElement {
  const references = useStore(drafts[mode], ({ inputs }) =>
    inputs.filter(({ role }) => role === slot.role)
  )
  const [openKey, setOpenKey] = useState<string>()
  const caption = slot.min === 0 ? 'References (optional)' : 'References'

  return (
    <Field caption={caption} aside={`${references.length} of ${slot.max}`}>
      {references.length === 0 ? (
        <AddInput
          mode={mode}
          slot={slot}
          detail={
            slot.tagged ? 'Subjects, backgrounds and styles' : 'Characters, objects and styles'
          }
          className={slot.min === 0 ? 'min-h-24' : 'min-h-40'}
        />
      ) : (
        <>
          <View className="-m-1 flex-row flex-wrap">
            {references.map((input, index) => (
              <ReferenceTile
                key={inputKey(input)}
                mode={mode}
                input={input}
                index={index}
                onOpen={setOpenKey}
              />
            ))}
            {references.length < slot.max && (
              <View style={CELL}>
                <AddInput mode={mode} slot={slot} className="flex-1 rounded-lg" />
              </View>
            )}
          </View>
          <Text variant="meta">
            {slot.tagged ? 'Tap one to tag it. ' : ''}Hold and drag to reorder.
          </Text>
        </>
      )}
      <ReferenceSheet
        mode={mode}
        references={references}
        openKey={openKey}
        onClose={() => setOpenKey(undefined)}
      />
    </Field>
  )
}
