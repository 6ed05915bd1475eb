import { errorBodySchema } from '@photovideo/domain'
import type { ZodType } from 'zod'
import { ApiError, NetworkError } from './errors'
import type { RawBody } from './multipart'

export interface FetchInit {
  method: string
  headers: Record<string, string>
  body?: string | Uint8Array<ArrayBuffer>
  signal: AbortSignal
}

export interface Connection {
  /** Empty for the page's own origin. */
  baseUrl: string
  /** Called only for routes that need a token, so it may register the install. */
  readToken(): Promise<string | null> | string | null
  fetch(url: string, init: FetchInit): Promise<{ status: number; text(): Promise<string> }>
}

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE'
  path: string
  json?: unknown
  raw?: RawBody
  anonymous?: boolean
  idempotencyKey?: string
  signal?: AbortSignal
  timeoutMs?: number
}

export interface Transport {
  ask<Answer>(call: Call, schema: ZodType<Answer>): Promise<Answer>
  tell(call: Call): Promise<void>
  /** The server's links may be relative to its root. */
  resolve(link: string): string
}

/** A connection that dies silently must not hold up polling or an upload for ever. */
const DEFAULT_TIMEOUT_MS = 30_000

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

function refusal(status: number, body: unknown): ApiError {
  const fallback = { code: 'server_error', message: `The server answered with error ${status}.` }
  return new ApiError(status, errorBodySchema.safeParse(body).data ?? fallback)
}

async function headersFor(call: Call, connection: Connection): Promise<Record<string, string>> {
  const token = call.anonymous ? null : await connection.readToken()
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(call.json !== undefined && { 'Content-Type': 'application/json' }),
    ...(call.raw && { 'Content-Type': call.raw.contentType }),
    ...(call.idempotencyKey && { 'Idempotency-Key': call.idempotencyKey })
  }
}

export function openTransport(connection: Connection): Transport {
  const { fetch } = connection
  const root = connection.baseUrl.replace(/\/+$/, '')

  async function exchange(call: Call): Promise<{ status: number; text: string }> {
    const headers = await headersFor(call, connection)
    const body = call.raw?.bytes ?? JSON.stringify(call.json)
    const controller = new AbortController()
    const abort = (): void => controller.abort()
    const timer = setTimeout(abort, call.timeoutMs ?? DEFAULT_TIMEOUT_MS)
    if (call.signal?.aborted) abort()
    call.signal?.addEventListener('abort', abort)
    try {
      const init = { method: call.method, headers, body, signal: controller.signal }
      const response = await fetch(root + call.path, init)
      return { status: response.status, text: await response.text() }
    } catch (error) {
      throw call.signal?.aborted ? error : new NetworkError(error)
    } finally {
      clearTimeout(timer)
      call.signal?.removeEventListener('abort', abort)
    }
  }

  async function send(call: Call): Promise<unknown> {
    const { status, text } = await exchange(call)
    const body = parseJson(text)
    if (status >= 400) throw refusal(status, body)
    return body
  }

  return {
    async ask(call, schema) {
      const answer = schema.safeParse(await send(call))
      // A Wi-Fi sign-in page answers 200 too; our server was not reached.
      if (!answer.success) throw new NetworkError(answer.error)
      return answer.data
    },
    async tell(call) {
      await send(call)
    },
    resolve: (link) => (link.startsWith('/') ? root + link : link)
  }
}
