import { availableParallelism } from 'node:os'
import { BUILT_IN_MODELS, formatMegabytes, type BuiltInId } from '@photovideo/domain'
import {
  analysePhoto,
  prepareDepth,
  prepareRenderer,
  type DownloadProgress
} from '@photovideo/engine'
import { progressBar } from '../../progressBar'
import type { StudioParts } from '../assembleStudio'
import type { Offer, Provider } from '../provider'
import { MAKERS } from './makers'

/** A render keeps several cores busy, but a second one fills the gaps at the first one's ends. */
const CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 4))

function showDownloads(): (progress: DownloadProgress) => void {
  const bars = new Map<string, (fraction: number) => void>()
  return ({ name, receivedBytes, totalBytes }) => {
    if (!bars.has(name)) {
      console.error(`Downloading ${name} (${formatMegabytes(totalBytes)}), once…`)
      bars.set(name, progressBar())
    }
    bars.get(name)!(receivedBytes / totalBytes)
  }
}

export async function openBuiltIn(): Promise<StudioParts> {
  const [depth] = await Promise.all([
    prepareDepth({ onProgress: showDownloads() }),
    prepareRenderer()
  ])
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
    filmPainter: (modelId) => MAKERS[modelId as BuiltInId]?.paintFilm,
    close: async () => {}
  }
  return { providers: [provider], analysePhoto }
}
