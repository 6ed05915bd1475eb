import { UserFacingError } from '@photovideo/domain'
import { explainFullDisk } from '@photovideo/media'

/** A user-facing fault with its own HTTP status; the others answer 422. */
export class Refusal extends UserFacingError {
  constructor(
    readonly status: number,
    code: string,
    message: string,
    readonly extra: { received?: number } = {}
  ) {
    super(code, message)
  }
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `There is no such ${what}.`)
}

function causes(error: unknown): Error[] {
  return error instanceof Error ? [error, ...causes(error.cause)] : []
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return causes(error).some((cause) => 'code' in cause && codes.includes(String(cause.code)))
}

/** The refusal to give if a full disk lies behind this error, however deep. */
export function asDiskFull(error: unknown): Refusal | undefined {
  const full = causes(error)
    .map(explainFullDisk)
    .find((cause) => hasErrorCode(cause, 'disk_full')) as UserFacingError | undefined
  return full && new Refusal(507, full.code, full.message)
}
