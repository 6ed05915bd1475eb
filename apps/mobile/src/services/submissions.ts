import { ROLES, newJobSchema } from '@photovideo/domain'
import { z } from 'zod'
import { createPersistedStore } from './persistedStore'

const submissionSchema = z.object({
  idempotencyKey: z.string(),
  order: newJobSchema,
  files: z.array(z.object({ role: z.enum(ROLES), index: z.int(), fileId: z.string() })),
  /** Null until the server's reply arrives; the job may exist all the same. */
  jobId: z.string().nullable(),
  sentAt: z.number()
})
export type Submission = z.infer<typeof submissionSchema>

/** Orders from the tap on Generate until their last byte is uploaded. */
export const submissions = createPersistedStore<Submission[]>({
  key: 'submissions',
  version: 1,
  schema: z.array(submissionSchema),
  initial: []
})
