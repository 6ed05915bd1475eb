import { z } from 'zod'

const limit = (initial: number): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number().int().positive().default(initial)

/** Each is also an environment variable: `installsPerHour` is `PHOTOVIDEO_INSTALLS_PER_HOUR`. */
export const serverLimitsSchema = z.object({
  installsPerHour: limit(60),
  requestsPerMinute: limit(3000),
  promptsPerMinute: limit(60),
  analysesPerMinute: limit(30),
  exportsPerMinute: limit(20),
  purchasesPerMinute: limit(120),
  unfinishedJobs: limit(20),
  queueMinutes: limit(6 * 60),
  renderMinutes: limit(15),
  renderMinutesPerSecond: limit(2),
  /** A backstop only: each clip has its provider's own time-out. */
  generativeMinutes: limit(12 * 60),
  /** How long files may lie unclaimed before they count as a dead process's. */
  litterSeconds: limit(60)
})
export type ServerLimits = z.infer<typeof serverLimitsSchema>
