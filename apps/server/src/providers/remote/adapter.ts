import type { ClipRequest } from '@photovideo/domain'
import type { ClipContext } from '../provider'

export interface RemoteContext extends ClipContext {
  /** How long this model's past clips say that this one will take. */
  expectedSeconds: number
  /**
   * Registers what cancels and erases the remote job. It runs in the background once the clip has
   * ended in any way but a handover.
   */
  afterwards(tidy: (signal: AbortSignal) => Promise<void>): void
}

/** One protocol. Health, deadlines and timing are `openRemoteProvider`'s. */
export interface Adapter {
  /** For each model that cannot run, by id: why, and the fix. Rejects if the server is unwell. */
  findFaults(signal: AbortSignal): Promise<Map<string, string | undefined>>
  generate(request: ClipRequest, context: RemoteContext): Promise<void>
}
