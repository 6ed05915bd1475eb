import { enhancePrompt, planShots } from '@photovideo/domain'
import pLimit from 'p-limit'
import type { ChatWriter } from './openConfiguredProviders'
import type { Provider } from './provider'
import type { Studio } from './studio'

export interface StudioParts extends Pick<Studio, 'analysePhoto'> {
  /** In order of preference. */
  providers: Provider[]
  holdsKey?: boolean
  /** A language model. The built-in writing answers whenever it fails. */
  writer?: ChatWriter
}

/** Calls beyond the provider's concurrency wait their turn, and leave the line when aborted. */
function takingTurns(provider: Provider): Provider {
  const limit = pLimit(provider.concurrency)
  const inTurn = (signal: AbortSignal, call: () => Promise<void>): Promise<void> =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted()
      const leave = (): void => reject(signal.reason)
      signal.addEventListener('abort', leave)
      limit(() => {
        signal.removeEventListener('abort', leave)
        signal.throwIfAborted()
        return call()
      }).then(resolve, reject)
    })
  return {
    id: provider.id,
    concurrency: provider.concurrency,
    offers: () => provider.offers(),
    close: () => provider.close(),
    generate: (request, context) =>
      inTurn(context.signal, () => provider.generate(request, context)),
    filmPainter(modelId) {
      const paint = provider.filmPainter?.(modelId)
      return paint && ((request, context) => inTurn(context.signal, () => paint(request, context)))
    }
  }
}

export function assembleStudio(parts: StudioParts): Studio {
  const { writer, analysePhoto, holdsKey = false } = parts
  const providers = parts.providers.map(takingTurns)
  const offered = (): NonNullable<ReturnType<Studio['find']>>[] =>
    providers.flatMap((provider) => provider.offers().map((offer) => ({ offer, provider })))
  return {
    models: () => offered().map(({ offer }) => offer.model),
    find: (modelId) => offered().find(({ offer }) => offer.model.id === modelId),
    holdsProviderKey: holdsKey,
    writer,
    enhance: async (request) =>
      (await writer?.enhance(request).catch(() => null)) ??
      enhancePrompt(request.prompt, request.mode),
    planShots: async (request) => {
      // First, so that an impossible request is refused without asking anybody.
      const builtIn = planShots(request)
      return (await writer?.planShots(request).catch(() => null)) ?? builtIn
    },
    analysePhoto,
    close: async () => void (await Promise.all(providers.map((provider) => provider.close())))
  }
}
