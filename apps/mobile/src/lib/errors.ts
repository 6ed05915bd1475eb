import { ApiError, NetworkError, isTransient } from '@photovideo/client'
import { UserFacingError } from '@photovideo/domain'

export function describeError(error: unknown): string {
  if (error instanceof ApiError || error instanceof UserFacingError) return error.message
  if (error instanceof NetworkError) {
    return "The server can't be reached. Check your connection and try again."
  }
  return 'Something went wrong. Try again.'
}

/** The server read the request and said no, so the same request would fail again. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransient(error)
}
