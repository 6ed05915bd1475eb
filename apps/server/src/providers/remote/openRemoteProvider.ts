import type { ClipRequest } from '@photovideo/domain'
import { isHandover, type ClipContext, type Offer, type Provider } from '../provider'
import type { Adapter } from './adapter'
import { Errands } from './errands'
import { providerTimeout } from './failures'
import type { Health } from './health'

/** Stands in until a model has made its first clip. */
const ASSUMED_WAIT_PER_SECOND = 30
const WEIGHT_OF_LATEST_CLIP = 0.3

interface RemoteParts {
  id: string
  concurrency: number
  timeoutSeconds: number
  offers: Offer[]
  adapter: Adapter
  health: Health
}

/** What every protocol shares: state, the time limit, steady progress and tidying up. */
export function openRemoteProvider(parts: RemoteParts): Provider {
  const { id, concurrency, timeoutSeconds, offers, adapter, health } = parts
  const errands = new Errands()
  const waits = new Map(offers.map(({ model }) => [model.id, model.typicalWaitPerSecond]))

  function recordWait(modelId: string, latest: number): void {
    const before = waits.get(modelId) ?? latest
    waits.set(modelId, before + (latest - before) * WEIGHT_OF_LATEST_CLIP)
  }

  async function generate(request: ClipRequest, context: ClipContext): Promise<void> {
    context.signal.throwIfAborted()
    const clipSeconds = request.frames === 1 ? 1 : request.frames / request.fps
    const isReattaching = Boolean(await context.memo.read())
    const startedAt = performance.now()
    const deadline = new AbortController()
    const timer = setTimeout(
      () => deadline.abort(providerTimeout(timeoutSeconds)),
      timeoutSeconds * 1000
    )
    const signal = AbortSignal.any([context.signal, deadline.signal])
    let tidy: ((signal: AbortSignal) => Promise<void>) | undefined
    let progress = 0
    try {
      await adapter.generate(request, {
        ...context,
        signal,
        expectedSeconds: clipSeconds * (waits.get(request.modelId) ?? ASSUMED_WAIT_PER_SECOND),
        afterwards: (errand) => (tidy = errand),
        onProgress(fraction) {
          if (fraction > progress) context.onProgress((progress = Math.min(fraction, 1)))
        }
      })
    } catch (error) {
      if (isHandover(signal)) tidy = undefined
      throw signal.aborted ? signal.reason : error
    } finally {
      clearTimeout(timer)
      if (tidy) errands.run(tidy)
    }
    const waited = (performance.now() - startedAt) / 1000
    if (!isReattaching) recordWait(request.modelId, waited / clipSeconds)
    context.onProgress(1)
  }

  return {
    id,
    concurrency,
    generate,
    offers: () =>
      offers.map(({ model, clips }) => {
        const disabledReason = health.faultOf(model.id)
        const typicalWaitPerSecond = waits.get(model.id)
        const state = { enabled: !disabledReason, disabledReason, typicalWaitPerSecond }
        return { model: { ...model, ...state }, clips }
      }),
    async close() {
      health.stop()
      await errands.close()
    }
  }
}
