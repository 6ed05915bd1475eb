import { MODE_DESCRIPTORS, type Job } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Row } from '@/components/ui/Row'
import { Sheet } from '@/components/ui/Sheet'
import { formatMoment } from '@/lib/dates'
import { confirmDeleteJob } from '@/services/deleting'
import { openResult } from './LibraryCard'

export function LibraryMenu({ job, onClose }: { job: Job; onClose(): void }): ReactElement {
  function choose(action: (job: Job) => unknown): void {
    onClose()
    action(job)
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={MODE_DESCRIPTORS[job.mode].title}
      subtitle={formatMoment(job.createdAt)}
    >
      <View>
        <Row
          icon="play"
          title="Open"
          detail="Save, share or use it again"
          onPress={() => choose(openResult)}
        />
        <Row
          icon="trash-2"
          title="Delete"
          trailing={null}
          onPress={() => choose(confirmDeleteJob)}
        />
      </View>
    </Sheet>
  )
}
