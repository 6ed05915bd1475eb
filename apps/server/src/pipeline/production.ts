import { setMaxListeners } from 'node:events'
import {
  UserFacingError,
  type ClipRequest,
  type Role,
  type Size,
  type SourceFile
} from '@photovideo/domain'
import type { Offer, Provider } from '../providers/provider'
import type { Work } from './work'

/** One run of one job: what was ordered, who makes it, and how it must come out. */
export interface Production {
  work: Work
  provider: Provider
  limits: Offer['clips']
  size: Size
  fps: number
  signal: AbortSignal
}

/** One continuous picture, however many calls to the model it takes. */
export interface Take extends Pick<
  ClipRequest,
  'frames' | 'shot' | 'outputPath' | 'thumbnailPath'
> {
  /** Differs between a job's takes, and is the same after a restart. */
  name: string
  keyframes?: number[]
  /** The video from whose last frame it carries on. */
  follows?: string
  onProgress(fraction: number): void
}

export function inputFor({ inputs }: Work, role: Role): SourceFile {
  const input = inputs.find((each) => each.role === role)
  if (!input) throw new Error(`The job has no "${role}" input.`)
  return input
}

/** No mode takes more than one video. */
export function sourceVideoOf(work: Work): SourceFile {
  return inputFor(work, work.mode === 'motionControl' ? 'motionVideo' : 'sourceVideo')
}

export function badResult(what: string, cause?: unknown): UserFacingError {
  return new UserFacingError('bad_result', `The model returned ${what}.`, { cause })
}

/** Runs tasks side by side. The first to fail stops the rest, and is thrown once all have ended. */
export async function sideBySide<Result>(
  production: Production,
  start: (production: Production) => Promise<Result>[]
): Promise<Result[]> {
  const failure = new AbortController()
  const signal = AbortSignal.any([production.signal, failure.signal])
  setMaxListeners(0, signal)
  const tasks = start({ ...production, signal })
  await Promise.all(tasks.map((task) => task.catch((error: unknown) => failure.abort(error))))
  signal.throwIfAborted()
  return Promise.all(tasks)
}
