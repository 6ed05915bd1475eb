import type { Job } from '@photovideo/domain'

const DAY_MS = 24 * 60 * 60_000
const WARNING_DAYS = 7

export const EXPIRED_NOTE = 'expired — saved copies remain on your device'

export type Expiry = { state: 'kept' | 'expired' } | { state: 'soon'; label: string }

export function expiryOf({ expiresAt }: Pick<Job, 'expiresAt'>, now: Date): Expiry {
  const days = expiresAt ? (Date.parse(expiresAt) - now.getTime()) / DAY_MS : Infinity
  if (days <= 0) return { state: 'expired' }
  if (days > WARNING_DAYS) return { state: 'kept' }
  // Rounded down, so that nobody is promised time that they do not have.
  const whole = Math.floor(days)
  return {
    state: 'soon',
    label: whole === 0 ? 'Last day' : `${whole} ${whole === 1 ? 'day' : 'days'} left`
  }
}
