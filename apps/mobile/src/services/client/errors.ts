import type { ErrorBody } from '@photovideo/domain'

/** The server's own answer, with a message that is fit to show. */
export class ApiError extends Error {
  readonly code: string
  /** With a wrong upload offset: where to carry on from. */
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

/** No answer from our server, which may or may not have acted on the request. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super("The server can't be reached.", { cause })
    this.name = 'NetworkError'
  }
}
