import { randomInt, randomUUID } from 'node:crypto'
import {
  checkOrder,
  MODE_DESCRIPTORS,
  planRequirement,
  shotsToRedo,
  sumSeconds,
  UserFacingError,
  type Order
} from '@photovideo/domain'
import { and, eq, isNotNull } from 'drizzle-orm'
import { onlyRow } from '../db/database'
import { cleanups, inputs, jobs, type JobRecord, type WalletRecord } from '../db/schema'
import { hasErrorCode, notFound, Refusal } from '../errors'
import { changeInstall, type Change } from '../installs/installs'
import { inheritShots } from '../pipeline/shots/shotStore'
import type { Studio } from '../providers/studio'
import { queueName } from '../queue/openQueue'
import type { Services } from '../services'
import { bookCleanup, tidyJobFolder } from '../storage/cleanups'
import { shareFile } from '../storage/jobFiles'
import { after } from '../time'
import { holdCredits } from '../wallet/holds'
import { lockWallet, viewWallet } from '../wallet/wallets'
import { findEarlierJob, type Caller } from './idempotency'
import type { PlannedInput } from './resolveInputs'
import { findJobRecord, priceJob } from './storedJob'
import { enqueue, UPLOAD_PAUSE_MS } from './transitions'

/** A new job, a retry or a retake, with everything looked up. */
export interface Placement {
  order: Order
  inputs: PlannedInput[]
  expectedCost: number | undefined
  parent?: { job: JobRecord; retakenShot: number | null; discardedShots: number[] }
}

type NewRow = Omit<typeof jobs.$inferInsert, 'change'> & Pick<JobRecord, 'retakenShot'>

export function requireValid(
  studio: Studio,
  order: Order
): NonNullable<ReturnType<Studio['find']>> {
  const found = studio.find(order.modelId)
  if (!found) throw new UserFacingError('invalid_model', 'This server has no such model.')
  const problem = checkOrder(order, found.offer.model)
  if (problem) throw new UserFacingError(problem.code, problem.message)
  return found
}

/** The plan rule applies to the seconds that are billed: for a retake, those redone. */
export function requirePlan(wallet: WalletRecord, order: Order, retakenShot: number | null): void {
  const { shotPlan = [] } = order
  const seconds =
    retakenShot === null
      ? order.seconds
      : sumSeconds(shotsToRedo(shotPlan, retakenShot).map((index) => shotPlan[index]!))
  const reason = planRequirement({ ...order, seconds })
  if (reason && viewWallet(wallet).plan === 'none') throw new Refusal(403, 'plan_required', reason)
}

function draftRow({ studio }: Services, caller: Caller, placement: Placement): NewRow {
  const { order, parent, expectedCost } = placement
  const { offer, provider } = requireValid(studio, order)
  const retakenShot = parent?.retakenShot ?? null
  const cost = priceJob(order, offer.model, retakenShot)
  if (expectedCost !== undefined && expectedCost !== cost) {
    const message = `This costs ${cost} credits, not ${expectedCost}. Nothing was charged.`
    throw new Refusal(409, 'price_changed', message)
  }
  const id = randomUUID()
  return {
    ...order,
    ...caller,
    id,
    prompt: order.prompt ?? '',
    seconds: MODE_DESCRIPTORS[order.mode].length.from === 'choice' ? order.seconds : null,
    aspect: order.aspect ?? 'original',
    withAudio: order.withAudio ?? false,
    shotProgress: order.shotPlan?.map(() => 0) ?? [],
    seed: parent?.job.seed ?? randomInt(2 ** 30),
    parentId: parent?.job.id,
    familyId: parent?.job.familyId ?? id,
    retakenShot,
    cost,
    queue: queueName(provider),
    status: 'uploading',
    deadline: after(UPLOAD_PAUSE_MS)
  }
}

async function shareFiles({ files }: Services, jobId: string, placement: Placement): Promise<void> {
  try {
    for (const { id, source } of placement.inputs) {
      if (!source) continue
      await shareFile(source.path, files.input(jobId, id))
      await shareFile(source.previewPath, files.preview(jobId, id))
    }
    const { parent } = placement
    if (!parent?.job.shotPlan) return
    await inheritShots(files.work(parent.job.id), files.work(jobId), parent.discardedShots)
  } catch (error) {
    throw hasErrorCode(error, 'ENOENT') ? notFound('job any more') : error
  }
}

async function insertJob(
  services: Services,
  change: Change,
  row: NewRow,
  placement: Placement
): Promise<void> {
  const { tx, install, position } = change
  // Deleted meanwhile, it may have taken some of its shots with it before they were shared.
  if (row.parentId && !(await findJobRecord(tx, row.parentId))) throw notFound('job')
  const wallet = await lockWallet(tx, install.walletId)
  requirePlan(wallet, placement.order, row.retakenShot)
  await holdCredits(tx, wallet, row)
  const most = services.limits.unfinishedJobs
  const isUnfinished = and(eq(jobs.installId, install.id), isNotNull(jobs.deadline))
  if ((await tx.$count(jobs, isUnfinished)) >= most) {
    const message = `You have ${most} unfinished jobs. Wait for one, or delete one.`
    throw new Refusal(429, 'too_many_jobs', message)
  }
  const job = onlyRow(
    await tx
      .insert(jobs)
      .values({ ...row, change: position })
      .returning()
  )
  const inputRows = placement.inputs.map((input) => ({ ...input, jobId: job.id }))
  if (inputRows.length > 0) await tx.insert(inputs).values(inputRows)
  if (inputRows.every((input) => input.complete)) await enqueue(services, change, job)
}

/** Charges for one job and returns its id; a repeat of the call returns the same id for nothing. */
export async function placeOrder(
  services: Services,
  caller: Caller,
  plan: () => Promise<Placement>
): Promise<string> {
  const { db } = services
  // First, because a repeat must succeed even if its price, model or source has changed since.
  const repeated = await findEarlierJob(db, caller)
  if (repeated) return repeated

  const placement = await plan()
  const row = draftRow(services, caller, placement)
  if (!(await services.files.hasRoom())) {
    throw new Refusal(507, 'disk_full', "The server's disk is full. Nothing was charged.")
  }
  const sharesFiles = placement.parent || placement.inputs.some((input) => input.source)
  try {
    if (sharesFiles) {
      await bookCleanup(services, db, row.id)
      await shareFiles(services, row.id, placement)
    }
    return await changeInstall(db, caller.installId, async (change) => {
      const raced = await findEarlierJob(change.tx, caller)
      if (raced) return raced
      if (sharesFiles) await change.tx.delete(cleanups).where(eq(cleanups.jobId, row.id))
      await insertJob(services, change, row, placement)
      return row.id
    })
  } finally {
    if (sharesFiles) await tidyJobFolder(services, row.id)
  }
}
