import {
  LIMITS,
  aspectRatio,
  formatMegabytes,
  shapingInput,
  type InputSlot,
  type Mode
} from '@photovideo/domain'
import { useState, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { IconButton } from '@/components/ui/IconButton'
import { useStore } from '@/hooks/useStore'
import { inputKey, withoutInput, type Draft, type DraftInput } from '@/lib/draft'
import { formatDuration } from '@/lib/duration'
import { changeDraft, drafts } from '@/services/drafts'
import { pickInputs } from '@/services/picker'
import { AddInput, useIsImporting } from './AddInput'
import { InputPreview } from './InputPreview'

const HEIGHT = { alone: 184, paired: 148 }

interface SingleInputProps {
  mode: Mode
  slot: InputSlot
  /** It shares its row with another. */
  paired: boolean
}

function describeLimits({ kind, minSeconds }: InputSlot): string {
  if (kind === 'image') return `Up to ${formatMegabytes(LIMITS.imageBytes)}`
  const length = `${minSeconds ?? 'Up'} to ${LIMITS.videoSeconds} s`
  return `${length}, ${formatMegabytes(LIMITS.videoBytes)}`
}

/** Pictures take the result's shape, so any crop is seen before it is paid for. */
function shownRatio(mode: Mode, draft: Draft, input: DraftInput, slot: InputSlot): number {
  const isVideo = slot.kind === 'video'
  const size = isVideo ? input.size : (shapingInput(mode, draft.inputs) ?? input).size
  return aspectRatio(isVideo ? 'original' : draft.aspect, size ?? { width: 4, height: 3 })
}

export function SingleInput({ mode, slot, paired }: SingleInputProps): ReactElement {
  const [width, setWidth] = useState(Infinity)
  const busy = useIsImporting(mode, slot)
  const shown = useStore(drafts[mode], (draft) => {
    const input = draft.inputs.find(({ role }) => role === slot.role)
    return input && { input, ratio: shownRatio(mode, draft, input, slot) }
  })
  const height = paired ? HEIGHT.paired : HEIGHT.alone

  if (!shown || busy) {
    return (
      <View className="flex-1" style={{ minHeight: height }}>
        <AddInput mode={mode} slot={slot} detail={describeLimits(slot)} className="grow" />
      </View>
    )
  }
  const { input, ratio } = shown
  const pictureHeight = Math.min(height, width / ratio)
  const name = slot.noun.replace(/^./, (initial) => initial.toUpperCase())
  return (
    <View
      className="flex-1 overflow-hidden rounded-xl bg-panel"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <Pressable
        role="button"
        aria-label={`Change ${slot.noun}`}
        onPress={() => void pickInputs(mode, slot)}
        className="flex-1 items-center justify-center active:opacity-80"
      >
        <View style={{ width: pictureHeight * ratio, height: pictureHeight }}>
          <InputPreview input={input} kind={slot.kind} />
        </View>
        <Badge
          tone="overlay"
          icon="refresh-cw"
          label={[paired ? name : 'Change', input.durationSec && formatDuration(input.durationSec)]
            .filter(Boolean)
            .join(' · ')}
          className="absolute bottom-2 left-2"
        />
      </Pressable>
      <IconButton
        icon="x"
        variant="overlay"
        label={`Remove ${slot.noun}`}
        onPress={() => changeDraft(mode, (draft) => withoutInput(draft, inputKey(input)))}
        className="absolute right-0 top-0"
      />
    </View>
  )
}
