import { z } from 'zod'
import { LIMITS } from '../limits'
import {
  ASPECTS,
  FRAME_RATES,
  JOB_STATUSES,
  JOINS,
  MODES,
  MOVES,
  RESOLUTIONS,
  ROLES,
  TAGS
} from '../vocabulary'
import { walletSchema } from './wallet'

export const promptSchema = z
  .string()
  .max(LIMITS.promptCharacters, 'A prompt can be up to 2,000 characters.')
  .refine((text) => !text.includes('\0'), 'A prompt cannot hold a NUL character.')

// Ranges are left to `checkShotPlan`, whose messages name the shot.
export const framingSchema = z.object({ x: z.number(), y: z.number(), zoom: z.number() })
export type Framing = z.infer<typeof framingSchema>

/** What an automatic framing looks at. Each take of a size is a different view of the photo. */
export const aimSchema = z.object({
  size: z.enum(['wide', 'medium', 'close', 'detail']),
  take: z.int().min(0).max(LIMITS.maxShots)
})
export type Aim = z.infer<typeof aimSchema>

export const shotSchema = z.object({
  prompt: promptSchema,
  seconds: z.number(),
  move: z.enum(MOVES),
  framing: framingSchema.optional(),
  aim: aimSchema.optional(),
  join: z.enum(JOINS)
})
export type Shot = z.infer<typeof shotSchema>

const inputPlace = { role: z.enum(ROLES), tag: z.enum(TAGS).optional() }

export const newInputSchema = z.union([
  z.object({
    ...inputPlace,
    bytes: z.int().nonnegative(),
    durationSec: z.number().positive().optional()
  }),
  z.object({ ...inputPlace, outputId: z.uuid() }),
  // An earlier job's stored input, so that reopening its plan needs no upload.
  z.object({ ...inputPlace, inputId: z.uuid() })
])
export type NewInput = z.infer<typeof newInputSchema>

export const newJobSchema = z.object({
  mode: z.enum(MODES),
  modelId: z.string().max(200),
  prompt: promptSchema.optional(),
  enhancedPrompt: promptSchema.optional(),
  resolution: z.enum(RESOLUTIONS),
  seconds: z.number().optional(),
  fps: z.literal(FRAME_RATES).optional(),
  aspect: z.enum(ASPECTS).optional(),
  multiShot: z.boolean().optional(),
  shots: z.int().optional(),
  shotPlan: z.array(shotSchema).optional(),
  withAudio: z.boolean().optional(),
  expectedCost: z.int().optional(),
  inputs: z.array(newInputSchema)
})
export type NewJob = z.infer<typeof newJobSchema>

export const retrySchema = z.object({ expectedCost: z.int().optional() })
export type RetryRequest = z.infer<typeof retrySchema>

export const retakeSchema = retrySchema.extend({ shot: shotSchema.optional() })
export type RetakeRequest = z.infer<typeof retakeSchema>

export const jobInputSchema = z.object({
  id: z.uuid(),
  role: z.enum(ROLES),
  index: z.int(),
  tag: z.enum(TAGS).nullable(),
  bytes: z.int(),
  received: z.int(),
  complete: z.boolean(),
  mime: z.string().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationSec: z.number().nullable(),
  /** A signed link to an upright JPEG of it, once it is complete. */
  previewUrl: z.string().nullable()
})
export type JobInput = z.infer<typeof jobInputSchema>

export const jobSchema = z.object({
  id: z.uuid(),
  installId: z.uuid(),
  mode: z.enum(MODES),
  modelId: z.string(),
  prompt: z.string(),
  enhancedPrompt: z.string().nullable(),
  resolution: z.enum(RESOLUTIONS),
  seconds: z.int().nullable(),
  fps: z.literal(FRAME_RATES).nullable(),
  aspect: z.enum(ASPECTS),
  multiShot: z.boolean(),
  shots: z.int().nullable(),
  shotPlan: z.array(shotSchema).nullable(),
  /** 0 to 100 for each shot; empty unless the job is Multi-shot. */
  shotProgress: z.array(z.int()),
  withAudio: z.boolean(),
  cost: z.int(),
  status: z.enum(JOB_STATUSES),
  progress: z.int(),
  errorCode: z.string().nullable(),
  errorMessage: z.string().nullable(),
  /** What Retry would charge; null unless the job can be retried. */
  retryCost: z.int().nullable(),
  parentId: z.uuid().nullable(),
  /** Shared by a video and its retakes, and outlives any one of them. */
  familyId: z.uuid(),
  retakenShot: z.int().nullable(),
  thumbnailUrl: z.string().nullable(),
  inputs: z.array(jobInputSchema),
  createdAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
  /** When a succeeded job's files are removed. */
  expiresAt: z.iso.datetime().nullable()
})
export type Job = z.infer<typeof jobSchema>

export const feedSchema = z.object({
  jobs: z.array(jobSchema),
  deletedIds: z.array(z.uuid()),
  cursor: z.string(),
  hasMore: z.boolean(),
  wallet: walletSchema
})
export type Feed = z.infer<typeof feedSchema>

export const uploadStateSchema = z.object({ received: z.int(), complete: z.boolean() })
export type UploadState = z.infer<typeof uploadStateSchema>
