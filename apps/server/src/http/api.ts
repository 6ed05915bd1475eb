import type {
  FastifyBaseLogger,
  FastifyContextConfig,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault
} from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import { z } from 'zod'
import type { InstallRecord } from '../db/schema'
import { MINUTE } from '../time'

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller, on every route whose schema does not say `OPEN`. */
    install: InstallRecord
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>

/** Marks a route that needs no token, for the guard and the API description alike. */
export const OPEN = { security: [] }

export const NO_CONTENT = { response: { 204: z.null().describe('Done') } }

/** For a deletion's answer: a page has no other way to drop the files that its browser cached. */
export const FORGET_CACHED = { 'clear-site-data': '"cache"' }

export const byId = z.object({ id: z.uuid().toLowerCase() })

export function perMinute(max: number): FastifyContextConfig {
  return { rateLimit: { max, timeWindow: MINUTE } }
}
