import { buffer } from 'node:stream/consumers'
import {
  checkShotCount,
  enhanceRequestSchema,
  enhanceResultSchema,
  formatMegabytes,
  LIMITS,
  MODE_DESCRIPTORS,
  photoAnalysisSchema,
  shotsRequestSchema,
  shotsResultSchema,
  UserFacingError,
  type ShotsRequest
} from '@photovideo/domain'
import { Refusal } from '../errors'
import { perMinute, type Api } from '../http/api'
import { filePart } from '../http/filePart'
import type { Services } from '../services'

function checkShotsRequest({ mode, seconds, shots }: ShotsRequest): string | null {
  const { controls, length, title } = MODE_DESCRIPTORS[mode]
  if (!controls.multiShot || length.from !== 'choice') return `${title} has no Multi-shot.`
  if (!Number.isInteger(seconds) || seconds < length.min || seconds > length.max) {
    return `Choose a whole number of seconds from ${length.min} to ${length.max}.`
  }
  return checkShotCount(shots ?? LIMITS.minShots, seconds)
}

export function promptRoutes(api: Api, { studio, limits }: Services): void {
  api.post(
    '/prompt/enhance',
    {
      config: perMinute(limits.promptsPerMinute),
      schema: {
        summary: 'Enrich a prompt',
        body: enhanceRequestSchema,
        response: { 200: enhanceResultSchema }
      }
    },
    async ({ body }) => ({ enhancedPrompt: await studio.enhance(body) })
  )

  api.post(
    '/prompt/shots',
    {
      config: perMinute(limits.promptsPerMinute),
      schema: {
        summary: 'Plan shots from one prompt',
        body: shotsRequestSchema,
        response: { 200: shotsResultSchema }
      }
    },
    async ({ body }) => {
      const fault = checkShotsRequest(body)
      if (fault) throw new UserFacingError('invalid_shot_plan', fault)
      return { shotPlan: await studio.planShots(body) }
    }
  )

  api.post(
    '/photos/analysis',
    {
      config: perMinute(limits.analysesPerMinute),
      schema: {
        summary: 'Framings and depth of the photo in the multipart part "file", which is not kept',
        response: { 200: photoAnalysisSchema }
      }
    },
    async (request) => {
      const { file } = await filePart(request, LIMITS.imageBytes)
      const photo = await buffer(file)
      if (file.truncated) {
        const limit = formatMegabytes(LIMITS.imageBytes)
        throw new Refusal(413, 'too_large', `Send a copy of the photo under ${limit}.`)
      }
      return studio.analysePhoto(photo)
    }
  )
}
