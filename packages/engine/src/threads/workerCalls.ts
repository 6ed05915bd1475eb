import type { Worker } from 'node:worker_threads'
import { UserFacingError } from '@photovideo/domain'
import { startWorker } from '@photovideo/media'
import type { Answer, Calls } from './answerCalls'

export interface WorkerCalls<Offered extends Calls> {
  call<Name extends keyof Offered & string>(
    name: Name,
    ...args: Parameters<Offered[Name]>
  ): Promise<Awaited<ReturnType<Offered[Name]>>>
  close(): Promise<void>
}

/**
 * Calls functions in a worker thread. It starts at once, keeps the process alive only while a call
 * is open, and is started afresh by the next call if it dies.
 */
export function connectWorker<Offered extends Calls>(entry: URL): WorkerCalls<Offered> {
  const open = new Map<number, { resolve(value: never): void; reject(error: unknown): void }>()
  let nextId = 0
  let closed = false
  let worker: Worker | undefined = start()

  function start(): Worker {
    const started = startWorker(entry)
    let cause: unknown = new Error('A worker thread stopped.')
    started.on('error', (error) => (cause = error))
    started.on('exit', () => {
      worker = undefined
      for (const { reject } of open.values()) reject(cause)
      open.clear()
    })
    started.on('message', ({ id, value, fault }: Answer) => {
      const waiting = open.get(id)
      open.delete(id)
      if (open.size === 0) started.unref()
      if (!fault) return waiting?.resolve(value as never)
      const { error, userFacingCode } = fault
      waiting?.reject(userFacingCode ? new UserFacingError(userFacingCode, error.message) : error)
    })
    started.unref()
    return started
  }

  return {
    call: (name, ...args) =>
      new Promise((resolve, reject) => {
        if (closed) throw new Error('The worker thread was closed.')
        worker ??= start()
        const id = nextId++
        worker.postMessage({ id, name, args })
        open.set(id, { resolve, reject })
        worker.ref()
      }),
    async close() {
      closed = true
      await worker?.terminate()
    }
  }
}

/** Lends a worker to one piece of work, and stops it when that ends or is aborted. */
export async function withWorker<Offered extends Calls, Result>(
  entry: URL,
  signal: AbortSignal,
  work: (worker: WorkerCalls<Offered>) => Promise<Result>
): Promise<Result> {
  signal.throwIfAborted()
  const worker = connectWorker<Offered>(entry)
  const stop = (): void => void worker.close()
  signal.addEventListener('abort', stop)
  try {
    return await work(worker)
  } catch (error) {
    throw signal.aborted ? signal.reason : error
  } finally {
    signal.removeEventListener('abort', stop)
    await worker.close()
  }
}
