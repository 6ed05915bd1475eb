import { ROLES, uploadStateSchema } from '@photovideo/domain'
import { z } from 'zod'
import { byId, type Api } from '../http/api'
import { filePart } from '../http/filePart'
import type { Services } from '../services'
import { receiveChunk } from './receiveChunk'

const count = z.coerce.number().int().nonnegative().default(0)

export function uploadRoutes(api: Api, services: Services): void {
  api.put(
    '/jobs/:id/inputs/:role',
    {
      schema: {
        summary: 'Upload an input from `offset` on, in the multipart part "file"',
        params: byId.extend({ role: z.enum(ROLES) }),
        querystring: z.object({ index: count, offset: count }),
        response: { 200: uploadStateSchema }
      }
    },
    (request) => {
      const place = { ...request.params, ...request.query, installId: request.install.id }
      return receiveChunk(services, place, async (most) => (await filePart(request, most)).file)
    }
  )
}
