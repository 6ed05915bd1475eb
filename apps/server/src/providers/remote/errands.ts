import { setTimeout as sleep } from 'node:timers/promises'

const ERRAND_MS = 120_000
const CLOSING_MS = 3000

/** Best-effort work that no job waits for, but that closing gives a moment to finish. */
export class Errands {
  readonly #running = new Map<AbortController, Promise<void>>()

  run(errand: (signal: AbortSignal) => Promise<void>): void {
    const stop = new AbortController()
    const timer = setTimeout(() => stop.abort(), ERRAND_MS)
    const ended = (): void => {
      clearTimeout(timer)
      this.#running.delete(stop)
    }
    this.#running.set(stop, errand(stop.signal).then(ended, ended))
  }

  async close(): Promise<void> {
    const patience = sleep(CLOSING_MS, undefined, { ref: false })
    await Promise.race([Promise.all(this.#running.values()), patience])
    for (const stop of this.#running.keys()) stop.abort()
  }
}
