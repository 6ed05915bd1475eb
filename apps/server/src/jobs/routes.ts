import {
  feedSchema,
  jobSchema,
  newJobSchema,
  retakeSchema,
  retrySchema,
  type Job
} from '@photovideo/domain'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import { inSnapshot } from '../db/database'
import { notFound } from '../errors'
import { byId, FORGET_CACHED, NO_CONTENT, type Api } from '../http/api'
import type { Services } from '../services'
import { deleteJob } from './deleteJob'
import { readFeed } from './feed'
import { identify } from './idempotency'
import { planNewJob, planRetake, planRetry } from './placements'
import { placeOrder, type Placement } from './placeOrder'
import { readOwnJob } from './storedJob'
import type { JobKey } from './transitions'
import { viewJob } from './viewJob'

const chargeHeaders = z.looseObject({ 'idempotency-key': z.string().min(1).max(200).optional() })
const CHARGES = { headers: chargeHeaders, response: { 201: jobSchema } }

type ChargingRequest = FastifyRequest<{ Headers: { 'idempotency-key'?: string } }>

const feedQuery = z.object({
  since: z
    .string()
    .regex(/^\d{0,15}$/, 'Pass the cursor of an earlier answer as "since".')
    .optional()
})

function keyOf({ params, install }: FastifyRequest<{ Params: { id: string } }>): JobKey {
  return { id: params.id, installId: install.id }
}

export function jobRoutes(api: Api, services: Services): void {
  async function show({ id, installId }: JobKey): Promise<Job> {
    return viewJob(services, await inSnapshot(services.db, (tx) => readOwnJob(tx, installId, id)))
  }

  async function charge(request: ChargingRequest, plan: () => Promise<Placement>): Promise<Job> {
    const { install, headers, params, body } = request
    const caller = identify(install.id, headers['idempotency-key'], [params, body ?? {}])
    return show({ id: await placeOrder(services, caller, plan), installId: install.id })
  }

  api.post(
    '/jobs',
    { schema: { summary: 'Order a job and hold its credits', body: newJobSchema, ...CHARGES } },
    async (request, reply) => {
      const job = await charge(request, () =>
        planNewJob(services, request.install.id, request.body)
      )
      return reply.code(201).send(job)
    }
  )

  api.post(
    '/jobs/:id/retry',
    {
      schema: {
        summary: 'Retry a failed job',
        params: byId,
        body: retrySchema.nullish(),
        ...CHARGES
      }
    },
    async (request, reply) => {
      const job = await charge(request, () =>
        planRetry(services, keyOf(request), request.body ?? {})
      )
      return reply.code(201).send(job)
    }
  )

  api.post(
    '/jobs/:id/shots/:index/retake',
    {
      schema: {
        summary: 'Make one shot again, as a new version',
        params: byId.extend({ index: z.coerce.number().int().nonnegative() }),
        body: retakeSchema.nullish(),
        ...CHARGES
      }
    },
    async (request, reply) => {
      const job = await charge(request, () =>
        planRetake(services, keyOf(request), request.params.index, request.body ?? {})
      )
      return reply.code(201).send(job)
    }
  )

  api.get(
    '/jobs',
    { schema: { summary: 'What changed', querystring: feedQuery, response: { 200: feedSchema } } },
    ({ install, query }) => readFeed(services, install, Number(query.since ?? 0))
  )

  api.get(
    '/jobs/:id',
    { schema: { summary: 'One job', params: byId, response: { 200: jobSchema } } },
    (request) => show(keyOf(request))
  )

  api.delete(
    '/jobs/:id',
    {
      schema: { summary: 'Delete a job, refunding it if unfinished', params: byId, ...NO_CONTENT }
    },
    async (request, reply) => {
      if (!(await deleteJob(services, keyOf(request)))) throw notFound('job')
      return reply.code(204).headers(FORGET_CACHED).send(null)
    }
  )
}
