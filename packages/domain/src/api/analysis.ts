import { z } from 'zod'
import { framingSchema } from './job'

/** Edges as fractions of the upright photo. */
export const regionSchema = z.object({
  left: z.number(),
  top: z.number(),
  right: z.number(),
  bottom: z.number()
})
export type Region = z.infer<typeof regionSchema>

/** A framing at the photo's own aspect, with what must stay in view at any other. */
export const suggestedFramingSchema = framingSchema.extend({
  kind: z.enum(['wide', 'subject', 'face', 'detail']),
  keep: regionSchema
})
export type SuggestedFraming = z.infer<typeof suggestedFramingSchema>

export const photoAnalysisSchema = z.object({
  framings: z.array(suggestedFramingSchema),
  /** A base64 grey PNG, light is near; null while the server has no depth model. */
  depth: z.object({ width: z.int(), height: z.int(), png: z.string() }).nullable()
})
export type PhotoAnalysis = z.infer<typeof photoAnalysisSchema>
