import { createWriteStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import type { z } from 'zod'
import { CallFailed, providerFailed } from './failures'

const CALL_TIMEOUT_MS = 30_000
export const TRANSFER_TIMEOUT_MS = 300_000
const LONGEST_RETRY_AFTER_MS = 120_000

export interface Call {
  signal: AbortSignal
  /** POST when there is a body, else GET. */
  method?: 'DELETE'
  /** A form, or anything else as JSON. */
  body?: object
  timeoutMs?: number
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

async function errorAnswer(response: Response): Promise<CallFailed> {
  const asked = Number(response.headers.get('retry-after')) * 1000 || 0
  const retryAfterMs = Math.min(asked, LONGEST_RETRY_AFTER_MS)
  return new CallFailed(response.status, { retryAfterMs }, parseJson(await response.text()))
}

/** One provider's address and key. Each method makes exactly one attempt. */
export class Endpoint {
  readonly #key: string | undefined

  constructor(
    readonly url: string,
    key: string | undefined
  ) {
    this.#key = key
  }

  headers(): Record<string, string> {
    return this.#key ? { authorization: `Bearer ${this.#key}` } : {}
  }

  async send(path: string, call: Call): Promise<void> {
    await this.#exchange(path, call, (response) => response.arrayBuffer())
  }

  async json<Schema extends z.ZodType>(
    path: string,
    schema: Schema,
    call: Call
  ): Promise<z.output<Schema>> {
    const text = await this.#exchange(path, call, (response) => response.text())
    const answer = schema.safeParse(parseJson(text))
    if (!answer.success) throw providerFailed('gave an answer that does not fit its protocol')
    return answer.data
  }

  download(path: string, destination: string, signal: AbortSignal): Promise<void> {
    return this.#exchange(path, { signal, timeoutMs: TRANSFER_TIMEOUT_MS }, (response) =>
      pipeline(response.body ?? [], createWriteStream(destination))
    )
  }

  async #exchange<Result>(
    path: string,
    { signal, method, body, timeoutMs = CALL_TIMEOUT_MS }: Call,
    read: (response: Response) => Promise<Result>
  ): Promise<Result> {
    signal.throwIfAborted()
    const isJson = body !== undefined && !(body instanceof FormData)
    const attempt = new AbortController()
    const timer = setTimeout(() => attempt.abort(), timeoutMs)
    try {
      const response = await fetch(this.url + path, {
        method: method ?? (body ? 'POST' : 'GET'),
        headers: { ...this.headers(), ...(isJson && { 'content-type': 'application/json' }) },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        signal: AbortSignal.any([signal, attempt.signal])
      })
      if (!response.ok) throw await errorAnswer(response)
      return await read(response)
    } catch (error) {
      signal.throwIfAborted()
      // A fault of our own disk, such as a full one, is no reason to ask the server again.
      if (error instanceof CallFailed || (error as NodeJS.ErrnoException).syscall) throw error
      const { cause } = error as { cause?: NodeJS.ErrnoException }
      throw new CallFailed(null, { neverConnected: cause?.code === 'ECONNREFUSED' })
    } finally {
      clearTimeout(timer)
    }
  }
}
