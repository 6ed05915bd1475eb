import { DrizzleQueryError } from 'drizzle-orm'
import pino, { type DestinationStream, type Logger } from 'pino'

export type Log = Logger

/**
 * Only the stack is kept. Errors' other fields hold rows, requests and keys, and a failed query's
 * own message lists its parameters, prompts among them.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String((error as { message?: unknown })?.message ?? error)
  const own = error instanceof DrizzleQueryError ? error.query : (error.stack ?? error.message)
  return error.cause ? `${own}\nCaused by ${describeError(error.cause)}` : own
}

export function openLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino({ level, serializers: { err: describeError } }, destination)
}
