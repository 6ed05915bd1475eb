import type { ProviderSettings } from '../modelsFile/schema'
import type { Adapter } from './adapter'
import { CallFailed } from './failures'

const CHECK_TIMEOUT_MS = 5000

export interface Health {
  /** Why this model cannot run, and the fix, as of the last check. */
  faultOf(modelId: string): string | undefined
  stop(): void
}

// Every client can read these reasons, so they never hold the address.
function describeServerFault(error: unknown, { id, protocol }: ProviderSettings): string {
  const status = error instanceof CallFailed ? error.status : undefined
  if (status === 401 || status === 403) {
    return `Its server refused our key. Check keyVariable of provider "${id}" and its value.`
  }
  const isSilent = status === null || (error as Error).name === 'TimeoutError'
  const what = isSilent ? 'does not answer' : `does not answer as a healthy ${protocol} server`
  return `Its server ${what}. Start it, or correct the url of provider "${id}".`
}

/** Resolves after the first check, then checks again at each interval. */
export async function watchHealth(
  settings: ProviderSettings,
  adapter: Adapter,
  intervalMs: number
): Promise<Health> {
  let faultOf: Health['faultOf']
  let timer: NodeJS.Timeout | undefined
  let isStopped = false
  let answeredLast = false

  async function check(): Promise<void> {
    const signal = AbortSignal.timeout(CHECK_TIMEOUT_MS)
    try {
      const faults = await adapter.findFaults(signal)
      faultOf = (modelId) => faults.get(modelId)
      answeredLast = true
    } catch (error) {
      // A server that is loading weights stalls for a while, so one slow answer is forgiven.
      if (!(signal.aborted && answeredLast)) faultOf = () => describeServerFault(error, settings)
      answeredLast = false
    }
    if (!isStopped) timer = setTimeout(check, intervalMs).unref()
  }

  await check()
  return {
    faultOf: (modelId) => faultOf(modelId),
    stop() {
      isStopped = true
      clearTimeout(timer)
    }
  }
}
