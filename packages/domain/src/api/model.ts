import { z } from 'zod'
import { MODES, RESOLUTIONS } from '../vocabulary'

export const modeLimitsSchema = z.object({
  maxSeconds: z.int().positive().optional(),
  maxResolution: z.enum(RESOLUTIONS).optional(),
  /** It cannot start a clip from the last frame of another. */
  unchained: z.boolean().optional(),
  /** References that the model reads singly; more are packed into sheets. */
  directReferences: z.int().positive().optional()
})

export const modelSchema = z.object({
  id: z.string(),
  label: z.string(),
  description: z.string(),
  kind: z.enum(['builtIn', 'generative', 'simulated']),
  modes: z.array(z.enum(MODES)),
  maxResolution: z.enum(RESOLUTIONS),
  maxSeconds: z.int().positive(),
  limits: z.partialRecord(z.enum(MODES), modeLimitsSchema).default({}),
  nativeAudio: z.boolean(),
  audioSurcharge: z.boolean(),
  costPerSecond: z.int().nonnegative(),
  imageCost: z.int().nonnegative(),
  enabled: z.boolean(),
  /** Why it is not enabled, and the fix. */
  disabledReason: z.string().optional(),
  /** Larger sizes are reached by upscaling. */
  nativeResolution: z.enum(RESOLUTIONS).optional(),
  /** Seconds of waiting for each second of video (or for each image job), from past jobs. */
  typicalWaitPerSecond: z.number().positive().optional(),
  /** Inputs and prompts go on to another server. */
  sendsMediaElsewhere: z.boolean().default(false)
})
export type Model = z.infer<typeof modelSchema>
