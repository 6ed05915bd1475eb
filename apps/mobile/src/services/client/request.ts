import { errorBodySchema } from '@photovideo/domain'
import { ApiError, NetworkError } from './errors'

const TIME_LIMIT_MS = 30_000

export interface Connection {
  baseUrl: string
  readToken(): Promise<string>
  fetch: typeof fetch
}

export interface RequestOptions {
  json?: unknown
  /** Sent as the multipart part "file". */
  file?: Uint8Array
  idempotencyKey?: string
  anonymous?: boolean
  timeLimitMs?: number
  signal?: AbortSignal
}

/** Put together here, since React Native's Blob, and so its FormData, cannot hold raw bytes. */
function multipart(file: Uint8Array): { type: string; body: Uint8Array<ArrayBuffer> } {
  const boundary = `part${Math.random()}${Math.random()}`
  const encoder = new TextEncoder()
  const head = encoder.encode(
    `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n`
  )
  const tail = encoder.encode(`\r\n--${boundary}--\r\n`)
  const body = new Uint8Array(head.length + file.length + tail.length)
  body.set(head)
  body.set(file, head.length)
  body.set(tail, head.length + file.length)
  return { type: `multipart/form-data; boundary=${boundary}`, body }
}

async function prepare(
  connection: Connection,
  { json, file, idempotencyKey, anonymous }: RequestOptions
): Promise<RequestInit> {
  const content = file
    ? multipart(file)
    : json
      ? { type: 'application/json', body: JSON.stringify(json) }
      : undefined
  const headers: Record<string, string> = {}
  if (content) headers['Content-Type'] = content.type
  if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey
  if (!anonymous) headers.Authorization = `Bearer ${await connection.readToken()}`
  return { headers, body: content?.body }
}

/** Resolves with the answer's JSON, and throws `ApiError` or `NetworkError`. */
export async function request(
  connection: Connection,
  method: string,
  path: string,
  options: RequestOptions = {}
): Promise<unknown> {
  const { baseUrl, fetch: send } = connection
  const init = await prepare(connection, options)
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  const timer = setTimeout(abort, options.timeLimitMs ?? TIME_LIMIT_MS)
  options.signal?.addEventListener('abort', abort)
  if (options.signal?.aborted) abort()
  try {
    const response = await send(baseUrl + path, { ...init, method, signal: controller.signal })
    const answer: unknown = response.status === 204 ? undefined : await response.json()
    if (response.ok) return answer
    throw new ApiError(response.status, errorBodySchema.parse(answer))
  } catch (error) {
    // A page from a proxy or a Wi-Fi login is no answer of ours either.
    throw error instanceof ApiError ? error : new NetworkError(error)
  } finally {
    clearTimeout(timer)
    options.signal?.removeEventListener('abort', abort)
  }
}
