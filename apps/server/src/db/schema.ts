import type {
  Aspect,
  FrameRate,
  JobStatus,
  LedgerEntry,
  MediaKind,
  Mode,
  NewInstall,
  Plan,
  PurchaseRequest,
  Resolution,
  Role,
  Shot,
  Tag
} from '@photovideo/domain'
import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

const INSTANT = { withTimezone: true } as const
const COUNTER = { mode: 'number' } as const

export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull()
})

export const wallets = pgTable(
  'wallets',
  {
    id: uuid().primaryKey().defaultRandom(),
    credits: integer().notNull().default(0),
    /** Starter credits not yet spent on a finished job. They stay behind at a Restore. */
    starterLeft: integer().notNull(),
    plan: text().$type<Plan>().notNull().default('none'),
    planExpiresAt: timestamp(INSTANT),
    /** Set by a Restore; the wallet is empty from then on. */
    mergedInto: uuid(),
    updatedAt: timestamp(INSTANT).notNull().defaultNow()
  },
  (table) => [check('credits_not_negative', sql`${table.credits} >= 0`)]
)

export const installs = pgTable('installs', {
  id: uuid().primaryKey().defaultRandom(),
  tokenHash: text().notNull().unique(),
  platform: text().$type<NewInstall['platform']>().notNull(),
  pushToken: text(),
  walletId: uuid()
    .notNull()
    .references(() => wallets.id),
  /** Counts changes to this install's jobs, and is the feed's cursor. */
  lastChange: bigint(COUNTER).notNull().default(0),
  createdAt: timestamp(INSTANT).notNull().defaultNow()
})

/** Append-only: a wallet's credits are always the sum of its entries. */
export const ledger = pgTable(
  'ledger',
  {
    id: bigint(COUNTER).primaryKey().generatedAlwaysAsIdentity(),
    walletId: uuid()
      .notNull()
      .references(() => wallets.id),
    kind: text().$type<LedgerEntry['kind']>().notNull(),
    amount: integer().notNull(),
    description: text().notNull(),
    jobId: uuid(),
    createdAt: timestamp(INSTANT).notNull().defaultNow()
  },
  (table) => [index().on(table.walletId, table.id), uniqueIndex().on(table.jobId, table.kind)]
)

/** Credits taken for unfinished jobs. Settling deletes the row, so it happens once. */
export const holds = pgTable(
  'holds',
  {
    jobId: uuid().primaryKey(),
    walletId: uuid()
      .notNull()
      .references(() => wallets.id),
    amount: integer().notNull(),
    /** The part paid by starter credits that a Restore left behind; a refund does not revive it. */
    leftBehind: integer().notNull().default(0)
  },
  (table) => [index().on(table.walletId)]
)

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    installId: uuid()
      .notNull()
      .references(() => installs.id),
    walletId: uuid()
      .notNull()
      .references(() => wallets.id),
    store: text().$type<PurchaseRequest['store']>().notNull(),
    productId: text().notNull(),
    transactionId: text().notNull(),
    /** Shared by a subscription and its renewals. */
    seriesId: text().notNull(),
    creditsGranted: integer().notNull(),
    verifiedAt: timestamp(INSTANT).notNull().defaultNow()
  },
  (table) => [
    uniqueIndex().on(table.store, table.transactionId),
    index().on(table.store, table.seriesId)
  ]
)

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    installId: uuid()
      .notNull()
      .references(() => installs.id),
    change: bigint(COUNTER).notNull(),
    idempotencyKey: text(),
    requestHash: text(),
    mode: text().$type<Mode>().notNull(),
    modelId: text().notNull(),
    prompt: text().notNull(),
    enhancedPrompt: text(),
    resolution: text().$type<Resolution>().notNull(),
    seconds: integer(),
    fps: integer().$type<FrameRate>(),
    aspect: text().$type<Aspect>().notNull(),
    // Not jsonb, which refuses half an emoji.
    shotPlan: json().$type<Shot[]>(),
    withAudio: boolean().notNull(),
    seed: integer().notNull(),
    cost: integer().notNull(),
    parentId: uuid(),
    familyId: uuid().notNull(),
    retakenShot: integer(),
    queue: text().notNull(),
    status: text().$type<JobStatus>().notNull(),
    progress: integer().notNull().default(0),
    shotProgress: json().$type<number[]>().notNull(),
    errorCode: text(),
    errorMessage: text(),
    /** Raised by each worker that takes the job; only the latest may write to it. */
    attempt: integer().notNull().default(0),
    /** Attempts that ended in an orderly stop, not a crash. */
    handovers: integer().notNull().default(0),
    waitPerSecond: doublePrecision(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    /** Set while the job is unfinished. */
    deadline: timestamp(INSTANT),
    finishedAt: timestamp(INSTANT),
    expiresAt: timestamp(INSTANT),
    filesRemoved: boolean().notNull().default(false)
  },
  (table) => [
    uniqueIndex().on(table.installId, table.change),
    uniqueIndex().on(table.installId, table.idempotencyKey),
    index('jobs_unfinished')
      .on(table.installId)
      .where(sql`${table.deadline} is not null`),
    index('jobs_with_files')
      .on(table.expiresAt)
      .where(sql`not ${table.filesRemoved}`),
    index('jobs_timed')
      .on(table.modelId, table.finishedAt)
      .where(sql`${table.waitPerSecond} is not null`)
  ]
)

export const inputs = pgTable(
  'inputs',
  {
    id: uuid().primaryKey(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    /** Place in the order, over all roles. */
    position: integer().notNull(),
    role: text().$type<Role>().notNull(),
    index: integer().notNull(),
    tag: text().$type<Tag>(),
    kind: text().$type<MediaKind>().notNull(),
    bytes: integer().notNull(),
    received: integer().notNull(),
    complete: boolean().notNull(),
    mime: text(),
    width: integer(),
    height: integer(),
    /** The client's claim until the input is complete, then the measured length. */
    durationSec: doublePrecision()
  },
  (table) => [uniqueIndex().on(table.jobId, table.position)]
)

export const outputs = pgTable(
  'outputs',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    kind: text().$type<MediaKind>().notNull(),
    variationIndex: integer().notNull(),
    /** Both are relative to the job's folder. */
    storagePath: text().notNull(),
    thumbnailPath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: doublePrecision(),
    fps: integer(),
    hasAudio: boolean().notNull()
  },
  (table) => [uniqueIndex().on(table.jobId, table.variationIndex)]
)

/** All that remains of a deleted job: enough for the feed, and to refuse a late repeat of its order. */
export const deletedJobs = pgTable(
  'deleted_jobs',
  {
    installId: uuid()
      .notNull()
      .references(() => installs.id),
    change: bigint(COUNTER).notNull(),
    jobId: uuid().notNull(),
    idempotencyKey: text()
  },
  (table) => [
    primaryKey({ columns: [table.installId, table.change] }),
    index().on(table.installId, table.idempotencyKey)
  ]
)

/** Job folders to look at again, because files and rows cannot change in one transaction. */
export const cleanups = pgTable('cleanups', {
  jobId: uuid().primaryKey(),
  dueAt: timestamp(INSTANT).notNull()
})

export type WalletRecord = typeof wallets.$inferSelect
export type InstallRecord = typeof installs.$inferSelect
export type JobRecord = typeof jobs.$inferSelect
export type InputRecord = typeof inputs.$inferSelect
export type OutputRecord = typeof outputs.$inferSelect
