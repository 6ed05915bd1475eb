import type { Job } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useModels } from '@/hooks/useModels'
import { formatCredits } from '@/lib/credits'
import { formatDay } from '@/lib/dates'

export function ResultDetails({ job, kept }: { job: Job; kept: boolean }): ReactElement {
  const model = useModels().find(({ id }) => id === job.modelId)
  const prompt = job.enhancedPrompt ?? job.prompt
  const facts = [
    model?.label,
    formatCredits(job.cost),
    kept && job.expiresAt && `kept until ${formatDay(job.expiresAt)}`
  ]
  return (
    <Card className="gap-1.5">
      {!!prompt && <Text selectable>{prompt}</Text>}
      <Text variant="meta">{facts.filter(Boolean).join(' · ')}</Text>
    </Card>
  )
}
