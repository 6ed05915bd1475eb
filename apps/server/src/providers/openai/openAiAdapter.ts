import { z } from 'zod'
import type { OpenAiSettings } from '../modelsFile/schema'
import type { Adapter } from '../remote/adapter'
import type { Endpoint } from '../remote/endpoint'
import { CallFailed, cannotContinue } from '../remote/failures'
import { filesBySlot } from '../remote/slots'
import { takesStartPicture } from './dialects'
import { editImage } from './editImage'
import { makeVideo } from './makeVideo'
import { imageEditBody, videoBody } from './requestBody'

/** The chat model's key among a provider's faults; no model's id can hold a space. */
export const CHAT_MODEL = 'chat model'

const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })) })

/** Undefined where the server does not say: early SGLang has no list, and a gateway has wildcards. */
async function listModels(
  endpoint: Endpoint,
  { dialect }: OpenAiSettings,
  signal: AbortSignal
): Promise<string[] | undefined> {
  try {
    const { data } = await endpoint.json('/v1/models', modelListSchema, { signal })
    return data.some(({ id }) => id.includes('*')) ? undefined : data.map(({ id }) => id)
  } catch (error) {
    if (dialect === 'sglang' && error instanceof CallFailed && error.status === 404) return
    throw error
  }
}

export function openAiAdapter(endpoint: Endpoint, settings: OpenAiSettings): Adapter {
  const { models, dialect, chatModel } = settings
  const names = new Map(models.map((model) => [model.id, model.remoteModel]))
  if (chatModel) names.set(CHAT_MODEL, chatModel)

  return {
    async findFaults(signal) {
      const served = await listModels(endpoint, settings, signal)
      const absent = [...names].filter(([, name]) => served?.includes(name) === false)
      const fix = 'Load it there, or correct its name in the models file.'
      return new Map(absent.map(([id, name]) => [id, `Its server does not list "${name}". ${fix}`]))
    },

    async generate(request, context) {
      const model = models.find(({ id }) => id === request.modelId)!
      if (request.mode === 'editImage') {
        const body = await imageEditBody(model, dialect, request)
        return editImage(endpoint, body, request.outputPath, context)
      }
      if (filesBySlot(request).has('image') && !takesStartPicture(model.modes)) {
        throw cannotContinue()
      }
      const body = await videoBody(model, dialect, request)
      return makeVideo(endpoint, body, request.outputPath, context)
    }
  }
}
