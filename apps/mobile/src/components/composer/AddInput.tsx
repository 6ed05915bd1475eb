import type { InputSlot, Mode } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Spinner } from '@/components/ui/Spinner'
import { Text } from '@/components/ui/Text'
import { useStore } from '@/hooks/useStore'
import { cn } from '@/lib/cn'
import { detailedControl } from '@/lib/detailedControl'
import { importing, pickInputs } from '@/services/picker'

interface AddInputProps {
  mode: Mode
  slot: InputSlot
  /** What the slot takes. */
  detail?: string
  className?: string
}

export function useIsImporting(mode: Mode, slot: InputSlot): boolean {
  return useStore(importing, (tasks) =>
    tasks.some((task) => task.mode === mode && task.slot === slot)
  )
}

export function AddInput({ mode, slot, detail, className }: AddInputProps): ReactElement {
  const busy = useIsImporting(mode, slot)
  const label = `Add ${slot.noun}${slot.max > 1 ? 's' : ''}`
  return (
    <Pressable
      role="button"
      {...detailedControl(label, detail)}
      aria-busy={busy}
      disabled={busy}
      onPress={() => void pickInputs(mode, slot)}
      className={cn(
        'items-center justify-center gap-1.5 rounded-xl border border-dashed border-line bg-panel p-2 active:opacity-80',
        className
      )}
    >
      {busy ? (
        <Spinner color="accent" />
      ) : (
        <Icon name={slot.kind === 'video' ? 'video' : 'image-plus'} size={24} color="accent" />
      )}
      <Text variant={detail ? 'label' : 'tiny'} color="bright" className="text-center">
        {busy ? 'Preparing…' : label}
      </Text>
      {!!detail && (
        <Text variant="meta" className="text-center">
          {detail}
        </Text>
      )}
    </Pressable>
  )
}
