import { STORY_TEMPLATES, STORY_TEMPLATE_IDS, type PlanSource } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { Text } from '@/components/ui/Text'

interface StoryChoicesProps {
  source: PlanSource
  onChoose(source: PlanSource): void
}

function summaryOf(source: PlanSource): string {
  if (source.from === 'template') return STORY_TEMPLATES[source.id].summary
  return source.from === 'prompt'
    ? 'Follows your prompt. Try “wide shot, then close-up, then zoom out”.'
    : 'Your own plan. Choosing a story replaces it; Undo brings it back.'
}

export function StoryChoices({ source, onChoose }: StoryChoicesProps): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="caption">Story</Text>
      <ChipRow role="radiogroup" aria-label="Story">
        <Chip
          outlined
          icon="wand-sparkles"
          label="From prompt"
          selected={source.from === 'prompt'}
          onPress={() => onChoose({ from: 'prompt' })}
        />
        {STORY_TEMPLATE_IDS.map((id) => (
          <Chip
            key={id}
            outlined
            label={STORY_TEMPLATES[id].label}
            selected={source.from === 'template' && source.id === id}
            onPress={() => onChoose({ from: 'template', id })}
          />
        ))}
      </ChipRow>
      <Text variant="meta">{summaryOf(source)}</Text>
    </View>
  )
}
