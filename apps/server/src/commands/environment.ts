import { UserFacingError } from '@photovideo/domain'
import { z } from 'zod'
import { serverLimitsSchema, type ServerLimits } from '../serverLimits'

/** Names the setting that is wrong, and never its value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  values: unknown,
  nameOf: (key: string) => string = String
): Settings {
  const { success, data, error } = schema.safeParse(values)
  if (success) return data
  const { path, message } = error.issues[0]!
  throw new UserFacingError('invalid_setting', `${nameOf(path.join('.'))}: ${message}`)
}

const list = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .optional()

const environmentSchema = z.object({
  DATABASE_URL: z.string().optional(),
  PHOTOVIDEO_LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  PHOTOVIDEO_STAND_IN_STEP_MS: z.coerce.number().nonnegative().optional(),
  PHOTOVIDEO_TRUSTED_PROXIES: list,
  PHOTOVIDEO_CORS_ORIGINS: list
})

function variableOf(limit: string): string {
  return `PHOTOVIDEO_${limit.replace(/[A-Z]/g, '_$&').toUpperCase()}`
}

export function readEnvironment(
  env: NodeJS.ProcessEnv
): z.infer<typeof environmentSchema> & { limits: ServerLimits } {
  const given = Object.keys(serverLimitsSchema.shape).map((key) => [key, env[variableOf(key)]])
  const limits = parseSettings(serverLimitsSchema, Object.fromEntries(given), variableOf)
  return { ...parseSettings(environmentSchema, env), limits }
}
