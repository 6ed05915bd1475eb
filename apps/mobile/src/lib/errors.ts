import { ApiError, NetworkError } from '@/services/client'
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
  return error instanceof ApiError && error.status < 500 && ![408, 429].includes(error.status)
}
