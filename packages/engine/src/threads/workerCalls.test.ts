import { describe, expect, it } from 'vitest'
import type { TrialCalls } from './testing/trial.worker'
import { connectWorker, withWorker } from './workerCalls'

const WORKER = new URL('./testing/trial.worker.ts', import.meta.url)

describe('worker calls', () => {
  it('carry answers and user-facing faults, and outlive a dead thread', async () => {
    const worker = connectWorker<TrialCalls>(WORKER)
    await expect(worker.call('refuse')).rejects.toMatchObject({
      name: 'UserFacingError',
      code: 'no'
    })
    await expect(worker.call('die')).rejects.toThrow('stopped')
    expect(await worker.call('double', 4)).toBe(8)
    await worker.close()
  })

  it("end with the signal's reason, even in the middle of a loop", async () => {
    const abort = new AbortController()
    const work = withWorker<TrialCalls, void>(WORKER, abort.signal, async (worker) => {
      await worker.call('double', 1)
      const spinning = worker.call('spin')
      abort.abort(new Error('deleted'))
      await spinning
    })
    await expect(work).rejects.toThrow('deleted')
  })
})
