import { parentPort } from 'node:worker_threads'
import type { UserFacingError } from '@photovideo/domain'

export type Calls = Record<string, (...args: never[]) => unknown>

interface Question {
  id: number
  name: string
  args: never[]
}

export interface Answer {
  id: number
  value?: unknown
  fault?: { error: Error; userFacingCode?: string }
}

/** By name, so that a thread need not load all of `domain` before it can start. */
function isUserFacing(error: unknown): error is UserFacingError {
  return error instanceof Error && error.name === 'UserFacingError'
}

/** In a worker file: answers the calls of `connectWorker`, one at a time and in order. */
export function answerCalls(calls: Calls): void {
  let previous = Promise.resolve()
  const answer = async ({ id, name, args }: Question): Promise<void> => {
    try {
      parentPort?.postMessage({ id, value: await calls[name]?.(...args) })
    } catch (error) {
      const userFacingCode = isUserFacing(error) ? error.code : undefined
      parentPort?.postMessage({ id, fault: { error, userFacingCode } })
    }
  }
  parentPort?.on('message', (question: Question) => {
    previous = previous.then(() => answer(question))
  })
}
