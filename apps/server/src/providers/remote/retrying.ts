import { setTimeout as sleep } from 'node:timers/promises'
import { CallFailed, isPassing } from './failures'

const FIRST_WAIT_MS = 200
const LONGEST_WAIT_MS = 15_000
/** About two minutes in all: long enough for a model's server to restart. */
const RETRIES = 14

/** Backs off for as long as `Retry-After` asks, or twice as long each time. */
export async function retrying<Result>(
  attempt: () => Promise<Result>,
  signal: AbortSignal,
  mayRetry: (error: unknown) => boolean = isPassing
): Promise<Result> {
  for (let retry = 0; ; retry++) {
    try {
      return await attempt()
    } catch (error) {
      if (retry === RETRIES || !mayRetry(error)) throw error
      const asked = error instanceof CallFailed ? error.details.retryAfterMs : undefined
      const backoff = Math.min(FIRST_WAIT_MS * 2 ** retry, LONGEST_WAIT_MS)
      await sleep(Math.max(asked ?? 0, backoff), undefined, { signal })
    }
  }
}

/** Aborts a while after `signal`, for a call whose answer is worth a short wait. */
export function withGrace(signal: AbortSignal, graceMs: number): AbortSignal {
  signal.throwIfAborted()
  const late = new AbortController()
  const start = (): unknown => setTimeout(() => late.abort(signal.reason), graceMs).unref()
  signal.addEventListener('abort', start, { once: true })
  return late.signal
}
