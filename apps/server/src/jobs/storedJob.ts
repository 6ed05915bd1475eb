import {
  priceOrder,
  priceRetake,
  type Model,
  type Order,
  type OrderInput
} from '@photovideo/domain'
import { and, eq, inArray } from 'drizzle-orm'
import type { Db } from '../db/database'
import {
  inputs,
  jobs,
  outputs,
  type InputRecord,
  type JobRecord,
  type OutputRecord
} from '../db/schema'
import { notFound, Refusal } from '../errors'

export interface StoredJob extends JobRecord {
  inputs: InputRecord[]
  outputs: OutputRecord[]
}

export async function withFiles(db: Db, rows: JobRecord[]): Promise<StoredJob[]> {
  if (rows.length === 0) return []
  const byId = new Map<string, StoredJob>(
    rows.map((row) => [row.id, { ...row, inputs: [], outputs: [] }])
  )
  const ids = [...byId.keys()]
  const inputRows = db.select().from(inputs).where(inArray(inputs.jobId, ids))
  for (const input of await inputRows.orderBy(inputs.position)) {
    byId.get(input.jobId)!.inputs.push(input)
  }
  const outputRows = db.select().from(outputs).where(inArray(outputs.jobId, ids))
  for (const output of await outputRows.orderBy(outputs.variationIndex)) {
    byId.get(output.jobId)!.outputs.push(output)
  }
  return [...byId.values()]
}

export async function findJobRecord(db: Db, id: string): Promise<JobRecord | undefined> {
  return (await db.select().from(jobs).where(eq(jobs.id, id)))[0]
}

/** Someone else's job is no different from one that never was. */
export async function readOwnJob(db: Db, installId: string, id: string): Promise<StoredJob> {
  const rows = await db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, id), eq(jobs.installId, installId)))
  const [job] = await withFiles(db, rows)
  if (!job) throw notFound('job')
  return job
}

/** True from the moment of expiry, whether or not the sweeper has been by. */
export function hasExpired(job: JobRecord): boolean {
  return job.filesRemoved || (job.expiresAt !== null && job.expiresAt <= new Date())
}

export function requireFiles(job: JobRecord): void {
  if (hasExpired(job)) {
    throw new Refusal(410, 'expired', 'This has expired. Saved copies remain on your device.')
  }
}

/** A stored file's size no longer matters, so it is left out. */
export function asOrderInput({ role, tag, durationSec }: InputRecord): OrderInput {
  return { role, tag, durationSec }
}

export function orderOf(job: JobRecord & Pick<StoredJob, 'inputs'>): Order {
  return {
    mode: job.mode,
    modelId: job.modelId,
    prompt: job.prompt,
    enhancedPrompt: job.enhancedPrompt ?? undefined,
    resolution: job.resolution,
    seconds: job.seconds ?? undefined,
    fps: job.fps ?? undefined,
    aspect: job.aspect,
    shotPlan: job.shotPlan ?? undefined,
    withAudio: job.withAudio,
    inputs: job.inputs.map(asOrderInput)
  }
}

export function priceJob(order: Order, model: Model, retakenShot: number | null): number {
  return retakenShot !== null && order.shotPlan
    ? priceRetake(order, model, order.shotPlan, retakenShot)
    : priceOrder(order, model)
}
