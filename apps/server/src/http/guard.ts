import rateLimit from '@fastify/rate-limit'
import { Refusal } from '../errors'
import { findInstall } from '../installs/installs'
import type { Services } from '../services'
import { MINUTE } from '../time'
import type { Api } from './api'

/** Asks for a token and limits the rate on every route added after this. */
export async function guardRoutes(api: Api, { db, limits }: Services): Promise<void> {
  api.decorateRequest('install')
  api.addHook('onRequest', async (request, reply) => {
    // Answers hold prompts, which a device's HTTP cache would keep after their job is deleted.
    reply.header('cache-control', 'no-store')
    if (request.routeOptions.schema?.security?.length === 0) return
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
    const install = token && (await findInstall(db, token))
    if (!install) {
      throw new Refusal(401, 'unauthorized', 'This install is not known to the server.')
    }
    request.install = install
  })

  await api.register(rateLimit, {
    max: limits.requestsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.install?.id ?? request.ip,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'rate_limited', `Too many requests. Try again in ${after}.`)
  })
}
