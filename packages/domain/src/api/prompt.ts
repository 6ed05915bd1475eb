import { z } from 'zod'
import { MODES } from '../vocabulary'
import { promptSchema, shotSchema } from './job'

export const enhanceRequestSchema = z.object({
  prompt: promptSchema.refine((text) => text.trim() !== '', 'Write a prompt first.'),
  mode: z.enum(MODES)
})
export type EnhanceRequest = z.infer<typeof enhanceRequestSchema>

export const enhanceResultSchema = z.object({ enhancedPrompt: z.string() })

export const shotsRequestSchema = enhanceRequestSchema.extend({
  seconds: z.number(),
  shots: z.int().optional()
})
export type ShotsRequest = z.infer<typeof shotsRequestSchema>

export const shotsResultSchema = z.object({ shotPlan: z.array(shotSchema) })
