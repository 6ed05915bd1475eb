import { z } from 'zod'

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** With a wrong upload offset: where to carry on from. */
  received: z.int().optional()
})
export type ErrorBody = z.infer<typeof errorBodySchema>
