import { basename, dirname } from 'node:path'
import { exportRequestSchema, exportSchema, outputSchema } from '@photovideo/domain'
import { z } from 'zod'
import { inSnapshot } from '../db/database'
import { byId, OPEN, perMinute, type Api } from '../http/api'
import { readOwnJob } from '../jobs/storedJob'
import type { Services } from '../services'
import { createExporter } from './exporter'
import { FILE_KINDS } from './links'
import { locateFile, mimeOf } from './locateFile'
import { readOwnOutput, viewOutputs } from './outputs'

export function outputRoutes(api: Api, services: Services): void {
  const { db, links, limits } = services
  const exportOutput = createExporter(services)

  api.get(
    '/jobs/:id/outputs',
    {
      schema: {
        summary: "A job's results, with signed links",
        params: byId,
        response: { 200: z.array(outputSchema) }
      }
    },
    async ({ install, params }) =>
      viewOutputs(links, await inSnapshot(db, (tx) => readOwnJob(tx, install.id, params.id)))
  )

  api.post(
    '/outputs/:id/exports',
    {
      config: perMinute(limits.exportsPerMinute),
      schema: {
        summary: 'Make a GIF or a Live Photo',
        params: byId,
        body: exportRequestSchema,
        response: { 200: exportSchema }
      }
    },
    async ({ install, params, body }) =>
      exportOutput(await readOwnOutput(db, install.id, params.id), body.format)
  )

  api.get(
    '/files/:kind/:id/:name',
    {
      // A grid of thumbnails or a seeking player makes bursts, and only a signed link gets this far.
      config: { rateLimit: false },
      schema: {
        ...OPEN,
        summary: 'The file behind a signed link; honours Range',
        params: byId.extend({ kind: z.enum(FILE_KINDS), name: z.string() }),
        querystring: z.object({
          expires: z.string().default(''),
          signature: z.string().default('')
        })
      }
    },
    async ({ params, query }, reply) => {
      links.check(params, query)
      const path = await locateFile(services, params)
      return reply
        .header('content-disposition', `inline; filename="${params.name}"`)
        .header('cache-control', 'private, max-age=86400, immutable')
        .header('x-content-type-options', 'nosniff')
        .type(mimeOf(path))
        .sendFile(basename(path), dirname(path), { cacheControl: false, contentType: false })
    }
  )
}
