import { MODE_DESCRIPTORS, type Job } from '@photovideo/domain'
import { formatCredits } from './credits'
import { resultKind } from './library'

export interface JobAlert {
  id: string
  title: string
  body: string
  /** The result that a tap opens; absent, it opens Activity. */
  resultId?: string
}

const READY = {
  video: 'Your video is ready',
  image: 'Your pictures are ready',
  audio: 'Your soundtracks are ready'
}

/** It shows on the lock screen, so it never quotes the prompt. */
export function alertFor(job: Pick<Job, 'id' | 'mode' | 'status' | 'cost'>): JobAlert {
  const { title } = MODE_DESCRIPTORS[job.mode]
  return job.status === 'succeeded'
    ? {
        id: job.id,
        title: READY[resultKind(job)],
        body: `${title} has finished. Tap to open it.`,
        resultId: job.id
      }
    : {
        id: job.id,
        title: `${title} didn't finish`,
        body: `${formatCredits(job.cost)} returned. Tap to see why.`
      }
}
