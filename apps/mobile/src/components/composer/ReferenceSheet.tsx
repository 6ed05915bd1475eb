import { TAGS, type Mode, type Tag } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Sheet } from '@/components/ui/Sheet'
import { inputKey, withInputChanged, withInputMoved, type DraftInput } from '@/lib/draft'
import { changeDraft } from '@/services/drafts'
import { InputPreview } from './InputPreview'
import { TAG_LABELS } from './tagLabels'

const TAG_OPTIONS = TAGS.map((tag) => ({ value: tag, label: TAG_LABELS[tag] }))

interface ReferenceSheetProps {
  mode: Mode
  references: DraftInput[]
  openKey: string | undefined
  onClose(): void
}

export function ReferenceSheet({
  mode,
  references,
  openKey,
  onClose
}: ReferenceSheetProps): ReactElement | null {
  const index = references.findIndex((each) => inputKey(each) === openKey)
  const input = references[index]
  if (!input) return null

  const key = inputKey(input)
  const retag = (tag: Tag): void =>
    changeDraft(mode, (draft) => withInputChanged(draft, key, { tag }))
  const moveTo = (position: number): void =>
    changeDraft(mode, (draft) => withInputMoved(draft, key, position))
  return (
    <Sheet
      visible
      onClose={onClose}
      title={`Reference ${index + 1} of ${references.length}`}
      footer={<Button title="Done" variant="accent" onPress={onClose} />}
    >
      <View className="h-36 w-36 self-center overflow-hidden rounded-lg">
        <InputPreview input={input} kind="image" />
      </View>
      {input.tag && (
        <SegmentedControl
          wrap
          label="Use as"
          options={TAG_OPTIONS}
          value={input.tag}
          onChange={retag}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          title="Earlier"
          aria-label="Move earlier"
          icon="arrow-left"
          variant="outline"
          className="flex-1"
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <Button
          title="Later"
          aria-label="Move later"
          icon="arrow-right"
          variant="outline"
          className="flex-1"
          disabled={index === references.length - 1}
          onPress={() => moveTo(index + 1)}
        />
      </View>
    </Sheet>
  )
}
