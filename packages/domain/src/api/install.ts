import { z } from 'zod'

export const newInstallSchema = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  pushToken: z.string().max(4096).optional()
})
export type NewInstall = z.infer<typeof newInstallSchema>

export const installSchema = z.object({ installId: z.uuid(), token: z.string() })
export type Install = z.infer<typeof installSchema>
