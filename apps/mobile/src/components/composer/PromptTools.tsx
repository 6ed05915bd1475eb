import type { Mode } from '@photovideo/domain'
import { useMutation } from '@tanstack/react-query'
import { memo, useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { useStore } from '@/hooks/useStore'
import { drafts } from '@/services/drafts'
import { copyPrompt, enhanceDraft, pastePrompt, undoPrompt } from '@/services/promptEditing'

const COPIED_TICK_MS = 1500

export const PromptTools = memo(function PromptTools({ mode }: { mode: Mode }): ReactElement {
  const { isEmpty, isEnhanced, canUndo } = useStore(drafts[mode], (draft) => ({
    isEmpty: draft.prompt.trim() === '',
    isEnhanced: draft.beforeEnhance !== null,
    canUndo: (draft.beforeEnhance ?? draft.beforePreset) !== null
  }))
  const enhance = useMutation({ mutationFn: enhanceDraft })
  const { mutate: copy, data: copied, reset } = useMutation({ mutationFn: copyPrompt })

  useEffect(() => {
    if (!copied) return
    const timer = setTimeout(reset, COPIED_TICK_MS)
    return () => clearTimeout(timer)
  }, [copied, reset])

  return (
    <View className="-mx-3 -my-1.5 flex-row flex-wrap items-center">
      <Button
        compact
        variant="ghost"
        color="sky"
        icon="wand-sparkles"
        title="Enhance"
        busy={enhance.isPending}
        disabled={isEmpty || isEnhanced}
        onPress={() => enhance.mutate(mode)}
      />
      {canUndo && (
        <Button
          compact
          variant="ghost"
          icon="undo-2"
          title="Undo"
          onPress={() => undoPrompt(mode)}
        />
      )}
      <View className="flex-1" />
      <IconButton
        icon="clipboard-paste"
        size={18}
        color="muted"
        label="Paste"
        onPress={() => void pastePrompt(mode)}
      />
      <IconButton
        icon={copied ? 'check' : 'copy'}
        size={18}
        color={copied ? 'success' : 'muted'}
        label={copied ? 'Copied' : 'Copy prompt'}
        disabled={isEmpty}
        onPress={() => copy(mode)}
      />
    </View>
  )
})
