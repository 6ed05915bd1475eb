import type { Mode } from '@photovideo/domain'
import { useRef, useState, type ReactElement } from 'react'
import { Button } from '@/components/ui/Button'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Text } from '@/components/ui/Text'
import { useOnline } from '@/hooks/useOnline'
import { useDefaults, useOrder } from '@/hooks/useOrder'
import { useStore } from '@/hooks/useStore'
import { useWallet } from '@/hooks/useWallet'
import { formatCredits } from '@/lib/credits'
import { quoteOrder } from '@/lib/quoteOrder'
import { describeOrder } from '@/lib/modelFacts'
import { resolveOrder } from '@/lib/resolveOrder'
import { drafts } from '@/services/drafts'
import { generate } from '@/services/generate'
import { importing } from '@/services/picker'

export function GenerateBar({ mode }: { mode: Mode }): ReactElement {
  const online = useOnline()
  const defaults = useDefaults()
  const means = { credits: useWallet()?.credits, hasPlan: defaults.hasPlan }
  const preparing = useStore(importing, (tasks) => tasks.some((task) => task.mode === mode))
  const { cost, obstacle, summary } = useOrder(mode, (resolved, draft) => {
    const quote = quoteOrder(resolved, draft, means)
    return { cost: quote.cost, obstacle: quote.obstacle, summary: describeOrder(resolved) }
  })
  const [busy, setBusy] = useState(false)
  // A second tap can land before the button has rendered as busy.
  const sending = useRef(false)

  async function send(): Promise<void> {
    if (sending.current) return
    sending.current = true
    setBusy(true)
    const draft = drafts[mode].get()
    await generate(resolveOrder(mode, draft, defaults), draft, means).finally(() => {
      sending.current = false
      setBusy(false)
    })
  }

  const hint = preparing ? 'Preparing your files…' : (obstacle?.message ?? summary)
  return (
    <>
      <OfflineBanner className="py-2" />
      {online && (
        <Text
          variant="meta"
          aria-live="polite"
          numberOfLines={3}
          color={obstacle && obstacle.kind !== 'draft' ? 'warning' : 'muted'}
          className="text-center"
        >
          {hint}
        </Text>
      )}
      <Button
        variant="accent"
        icon="sparkles"
        title={cost === null ? 'Generate' : `Generate · ${formatCredits(cost)}`}
        accessibilityHint={hint}
        busy={busy}
        disabled={!online || preparing || obstacle?.kind === 'draft'}
        onPress={() => void send()}
      />
    </>
  )
}
