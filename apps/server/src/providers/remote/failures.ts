import { UserFacingError } from '@photovideo/domain'

// A server's own messages may quote the prompt or the key, so none is ever passed on or kept as a
// cause. Only statuses, node types and exception names are.

const REFUSAL = /moderation_blocked|content[_ ]?(policy|filter)|safety (system|check|filter)/i

export function providerFailed(what: string): UserFacingError {
  return new UserFacingError('provider_failed', `The model's server ${what}.`)
}

export function isRefusal(serverError: unknown): boolean {
  return REFUSAL.test(JSON.stringify(serverError) ?? '')
}

export function contentBlocked(): UserFacingError {
  return new UserFacingError(
    'content_blocked',
    'The model refused this prompt or picture. Change it and try again.'
  )
}

export function providerTimeout(seconds: number): UserFacingError {
  return new UserFacingError('provider_timeout', `The model did not finish within ${seconds} s.`)
}

/** A call that got an error status, or no whole answer (`status` is then null). */
export class CallFailed extends UserFacingError {
  // Private, so that a logger that serialises this error cannot reach it.
  readonly #body: unknown

  constructor(
    readonly status: number | null,
    readonly details: { neverConnected?: boolean; retryAfterMs?: number } = {},
    body?: unknown
  ) {
    const what = status === null ? 'stopped answering' : `answered with an error (HTTP ${status})`
    super('provider_failed', `The model's server ${what}.`)
    this.#body = body
  }

  body(): unknown {
    return this.#body
  }
}

/** Worth another try, if the call changes nothing. */
export function isPassing(error: unknown): boolean {
  if (!(error instanceof CallFailed)) return false
  return error.status === null || error.status === 429 || error.status >= 500
}

/** The server certainly did not act, so even a create may be sent again. */
export function wasTurnedAway(error: unknown): boolean {
  return error instanceof CallFailed && (error.status === 429 || !!error.details.neverConnected)
}

/** The models file is checked for every other input, so only a start picture can be one too many. */
export function cannotContinue(): UserFacingError {
  return new UserFacingError(
    'provider_failed',
    'This model cannot carry on from a frame. Choose another join or another model.'
  )
}
