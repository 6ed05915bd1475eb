import { MODE_DESCRIPTORS, type Mode, type Output } from '@photovideo/domain'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Group } from '@/components/ui/Card'
import type { IconName } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Sheet } from '@/components/ui/Sheet'
import { Spinner } from '@/components/ui/Spinner'
import { MODE_ICONS } from '@/config/modeIcons'
import { useStore } from '@/hooks/useStore'
import { localSaves, type SaveFormat } from '@/services/localSaves'
import { modesAccepting, openComposer } from '@/services/openComposer'
import { saveOutput, shareOutput } from '@/services/saving'

interface ActionProps {
  output: Output
}

function useSaving(
  output: Output,
  format: SaveFormat
): { save(): void; busy: boolean; saved: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: () => saveOutput(output, format) })
  const saved = useStore(localSaves, ({ saves }) =>
    saves.some((save) => save.outputId === output.id && save.format === format)
  )
  return { save: () => mutate(), busy: isPending, saved }
}

export function SaveAndShare({ output }: ActionProps): ReactElement {
  const isPicture = output.kind === 'image'
  const { save, busy, saved } = useSaving(output, isPicture ? 'image' : 'video')
  const sharing = useMutation({ mutationFn: () => shareOutput(output) })
  return (
    <View aria-live="polite" className="flex-row gap-2">
      <Button
        variant={saved ? 'outline' : 'accent'}
        color={saved ? 'success' : undefined}
        icon={saved ? 'circle-check' : 'download'}
        title={saved ? 'Saved' : isPicture ? 'Save picture' : 'Save video'}
        accessibilityHint={saved ? 'Saves another copy' : undefined}
        className="flex-[3]"
        busy={busy}
        onPress={save}
      />
      <Button
        variant="outline"
        icon="share"
        title="Share"
        className="flex-[2] px-2"
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </View>
  )
}

interface ExportRowProps extends ActionProps {
  format: SaveFormat
  name: string
  icon: IconName
}

function ExportRow({ output, format, name, icon }: ExportRowProps): ReactElement {
  const { save, busy, saved } = useSaving(output, format)
  return (
    <Row
      icon={icon}
      title={`Save as ${name}`}
      detail={busy ? `Making your ${name}` : undefined}
      disabled={busy}
      trailing={
        busy ? <Spinner /> : saved ? <Badge tone="success" icon="check" label="Saved" /> : null
      }
      onPress={save}
    />
  )
}

export function MoreActions({ output }: ActionProps): ReactElement {
  const [choosing, setChoosing] = useState(false)
  const moves = output.kind !== 'image'

  function reuseIn(mode: Mode): void {
    setChoosing(false)
    void openComposer(mode, { output })
  }

  return (
    <>
      <Group>
        {moves && <ExportRow output={output} format="gif" name="GIF" icon="film" />}
        {moves && Platform.OS === 'ios' && (
          <ExportRow output={output} format="livePhoto" name="Live Photo" icon="circle-dot" />
        )}
        <Row icon="sparkles" title="Use as input" onPress={() => setChoosing(true)} />
      </Group>
      <Sheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title="Use as input"
        subtitle="Nothing is uploaded again."
      >
        <View>
          {modesAccepting(output).map((mode) => (
            <Row
              key={mode}
              icon={MODE_ICONS[mode]}
              title={MODE_DESCRIPTORS[mode].title}
              detail={MODE_DESCRIPTORS[mode].summary}
              onPress={() => reuseIn(mode)}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}
