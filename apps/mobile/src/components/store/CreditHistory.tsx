import type { LedgerEntry } from '@photovideo/domain'
import { useState, type ReactElement } from 'react'
import { Button } from '@/components/ui/Button'
import { Group } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { Spinner } from '@/components/ui/Spinner'
import { Text } from '@/components/ui/Text'
import { formatCount } from '@/lib/credits'
import { formatMoment } from '@/lib/dates'

const FIRST_ROWS = 5
const MORE_ROWS = 25

interface CreditHistoryProps {
  /** Undefined until it has been fetched. */
  history?: LedgerEntry[]
  failed: boolean
  onRetry(): void
}

export function CreditHistory({ history, failed, onRetry }: CreditHistoryProps): ReactElement {
  const [shown, setShown] = useState(FIRST_ROWS)
  return (
    <Group caption="Credit history">
      {!history && failed && (
        <Row
          title="History couldn't be loaded"
          trailing={<Button compact variant="outline" title="Try again" onPress={onRetry} />}
        />
      )}
      {!history && !failed && <Row title="Loading" trailing={<Spinner />} />}
      {history?.slice(0, shown).map(({ id, description, amount, createdAt }) => (
        <Row
          key={id}
          title={description}
          detail={formatMoment(createdAt)}
          trailing={
            <Text variant="label" color={amount > 0 ? 'success' : 'muted'} className="tabular-nums">
              {`${amount < 0 ? '−' : '+'}${formatCount(Math.abs(amount))}`}
            </Text>
          }
        />
      ))}
      {history && history.length > shown && (
        <Button
          variant="ghost"
          color="sky"
          title="Show more"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Group>
  )
}
