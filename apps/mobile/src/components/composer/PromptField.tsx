import { LIMITS, MODE_DESCRIPTORS, PRESETS, type Mode } from '@photovideo/domain'
import { memo, useEffect, useRef, type ReactElement } from 'react'
import { Keyboard, type TextInput } from 'react-native'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { Input } from '@/components/ui/Input'
import { useStore } from '@/hooks/useStore'
import { formatCount } from '@/lib/credits'
import { drafts } from '@/services/drafts'
import { applyPreset, writePrompt } from '@/services/promptEditing'
import { Field } from './Field'
import { PromptTools } from './PromptTools'

interface PromptFieldProps {
  mode: Mode
  /** Scrolls the page, to keep the field above the keyboard. */
  scrollTo(y: number): void
}

const Presets = memo(function Presets({ mode }: { mode: Mode }): ReactElement {
  const chosen = useStore(drafts[mode], (draft) =>
    PRESETS[mode].findIndex(({ prompt }) => prompt === (draft.beforeEnhance ?? draft.prompt))
  )
  return (
    <ChipRow role="radiogroup" aria-label="Presets">
      {PRESETS[mode].map(({ label, prompt }, index) => (
        <Chip
          key={label}
          outlined
          label={label}
          selected={index === chosen}
          onPress={() => applyPreset(mode, prompt)}
        />
      ))}
    </ChipRow>
  )
})

export function PromptField({ mode, scrollTo }: PromptFieldProps): ReactElement {
  const prompt = useStore(drafts[mode], (draft) => draft.prompt)
  const input = useRef<TextInput>(null)
  const top = useRef(0)

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (input.current?.isFocused()) scrollTo(top.current)
    })
    return () => subscription.remove()
  }, [scrollTo])

  // No `maxLength`: it would cut a pasted prompt short without a word.
  return (
    <Field
      caption={MODE_DESCRIPTORS[mode].prompt === 'optional' ? 'Prompt (optional)' : 'Prompt'}
      aside={`${formatCount(prompt.length)} / ${formatCount(LIMITS.promptCharacters)}`}
      asideColor={prompt.length > LIMITS.promptCharacters ? 'danger' : undefined}
      onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}
    >
      <Presets mode={mode} />
      <Input
        ref={input}
        multiline
        label="Prompt"
        placeholder="Tap a preset, or describe what you want"
        value={prompt}
        onChangeText={(text) => writePrompt(mode, text)}
        className="max-h-32"
      />
      <PromptTools mode={mode} />
    </Field>
  )
}
