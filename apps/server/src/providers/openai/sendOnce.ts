import { z } from 'zod'
import type { RemoteContext } from '../remote/adapter'
import {
  CallFailed,
  contentBlocked,
  isRefusal,
  providerFailed,
  wasTurnedAway
} from '../remote/failures'
import { retrying } from '../remote/retrying'

export const SENDING = 'sending'

/** Only these parts of a body are searched for a refusal: the rest may echo the prompt. */
const errorBodySchema = z.object({ error: z.unknown().optional(), detail: z.string().optional() })

/**
 * The protocol has no idempotency key, so a paid call is repeated only when the server certainly
 * did not act on it. The memo says that one is under way, in case this worker dies first.
 */
export async function sendOnce<Answer>(
  send: () => Promise<Answer>,
  { memo, signal }: RemoteContext
): Promise<Answer> {
  if ((await memo.read()) === SENDING) {
    throw providerFailed('was sent this job, but its answer was lost')
  }
  async function attempt(): Promise<Answer> {
    signal.throwIfAborted()
    await memo.write(SENDING)
    try {
      return await send()
    } catch (error) {
      if (wasTurnedAway(error)) await memo.write('')
      const body = error instanceof CallFailed && errorBodySchema.safeParse(error.body()).data
      throw isRefusal(body) ? contentBlocked() : error
    }
  }
  return retrying(attempt, signal, wasTurnedAway)
}
