import type { ErrorBody } from '@photovideo/domain'

/** The server answered, and said no. The message is fit to show. */
export class ApiError extends Error {
  readonly code: string
  readonly received?: number

  constructor(
    readonly status: number,
    body: ErrorBody
  ) {
    super(body.message)
    this.name = 'ApiError'
    this.code = body.code
    this.received = body.received
  }
}

/** No whole answer came, so the call may or may not have taken effect. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super("The server can't be reached.", { cause })
    this.name = 'NetworkError'
  }
}

/** Whether the same call, with the same idempotency key, may work later. */
export function isTransient(error: unknown): boolean {
  if (error instanceof NetworkError) return true
  return error instanceof ApiError && (error.status === 429 || error.status >= 500)
}
