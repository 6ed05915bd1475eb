import { availableParallelism } from 'node:os'
import { BUILT_IN_MODELS, type BuiltInId } from '@photovideo/domain'
import { analysePhoto, prepareDepth, prepareRenderer } from '@photovideo/engine'
import type { StudioParts } from '../assembleStudio'
import type { Offer, Provider } from '../provider'
import { MAKERS } from './makers'

/** A render keeps several cores busy, but a second one fills the gaps at the first one's ends. */
const CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 4))

export async function openBuiltIn(): Promise<StudioParts> {
  const [depth] = await Promise.all([prepareDepth(), prepareRenderer()])
  const offers = BUILT_IN_MODELS.flatMap((model): Offer[] => {
    const maker = MAKERS[model.id as BuiltInId]
    if (!maker) return []
    const lacking = maker.needsDepth && !depth.ready
    const state = lacking ? { enabled: false, disabledReason: depth.reason } : {}
    return [{ model: { ...model, ...state }, clips: 'exact' }]
  })
  const provider: Provider = {
    id: 'built-in',
    concurrency: CONCURRENCY,
    offers: () => offers,
    generate: (request, context) => MAKERS[request.modelId as BuiltInId]!.make(request, context),
    close: async () => {}
  }
  return { providers: [provider], analysePhoto }
}
