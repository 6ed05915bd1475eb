import { installSchema, newInstallSchema } from '@photovideo/domain'
import { eq } from 'drizzle-orm'
import { installs } from '../db/schema'
import { notFound } from '../errors'
import { byId, FORGET_CACHED, NO_CONTENT, OPEN, type Api } from '../http/api'
import { deleteAllJobs } from '../jobs/deleteJob'
import type { Services } from '../services'
import { HOUR } from '../time'
import { registerInstall } from './installs'

export function installRoutes(api: Api, services: Services): void {
  api.post(
    '/installs',
    {
      config: { rateLimit: { max: services.limits.installsPerHour, timeWindow: HOUR } },
      schema: {
        ...OPEN,
        summary: 'Register an anonymous install',
        body: newInstallSchema,
        response: { 201: installSchema }
      }
    },
    async ({ body }, reply) => reply.code(201).send(await registerInstall(services.db, body))
  )

  api.delete(
    '/installs/:id/data',
    { schema: { summary: 'Delete every job; keep the wallet', params: byId, ...NO_CONTENT } },
    async ({ install, params }, reply) => {
      if (params.id !== install.id) throw notFound('install')
      await services.db.update(installs).set({ pushToken: null }).where(eq(installs.id, install.id))
      await deleteAllJobs(services, install.id)
      return reply.code(204).headers(FORGET_CACHED).send(null)
    }
  )
}
