import { modelSchema, type Model } from '@photovideo/domain'
import { and, desc, eq, isNotNull } from 'drizzle-orm'
import { z } from 'zod'
import type { Db } from '../db/database'
import { jobs } from '../db/schema'
import { OPEN, type Api } from '../http/api'
import type { Services } from '../services'

const RECENT_JOBS = 21

/** The median of the model's latest jobs. */
async function withTypicalWait(db: Db, model: Model): Promise<Model> {
  const recent = await db
    .select({ wait: jobs.waitPerSecond })
    .from(jobs)
    .where(and(eq(jobs.modelId, model.id), isNotNull(jobs.waitPerSecond)))
    .orderBy(desc(jobs.finishedAt))
    .limit(RECENT_JOBS)
  const waits = recent.map(({ wait }) => wait!).sort((a, b) => a - b)
  const median = waits[waits.length >> 1]
  return median ? { ...model, typicalWaitPerSecond: Number(median.toPrecision(2)) } : model
}

export function modelRoutes(api: Api, { db, studio }: Services): void {
  api.get(
    '/models',
    {
      schema: {
        ...OPEN,
        summary: 'Every model, in order of preference',
        response: { 200: z.array(modelSchema) }
      }
    },
    () => Promise.all(studio.models().map((model) => withTypicalWait(db, model)))
  )
}
