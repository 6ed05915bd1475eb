import { z } from 'zod'

export const outputSchema = z.object({
  id: z.uuid(),
  jobId: z.uuid(),
  kind: z.enum(['video', 'image', 'audio']),
  variationIndex: z.int(),
  width: z.int(),
  height: z.int(),
  durationSec: z.number().nullable(),
  fps: z.int().nullable(),
  hasAudio: z.boolean(),
  expiresAt: z.iso.datetime(),
  url: z.string(),
  thumbnailUrl: z.string()
})
export type Output = z.infer<typeof outputSchema>

export const exportRequestSchema = z.object({ format: z.enum(['gif', 'livePhoto']) })
export type ExportFormat = z.infer<typeof exportRequestSchema>['format']

export const exportSchema = z.object({
  files: z.array(z.object({ url: z.string(), name: z.string(), mime: z.string() }))
})
export type ExportedFiles = z.infer<typeof exportSchema>
