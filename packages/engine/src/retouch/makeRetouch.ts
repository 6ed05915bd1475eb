import {
  UserFacingError,
  editsToMake,
  readEdit,
  smallestPathOf,
  type ClipRequest,
  type RenderContext
} from '@photovideo/domain'
import { lookAt } from '../cutout/sight'
import { requiredInput } from '../render/inputs'
import { connectWorker, type WorkerCalls } from '../threads/workerCalls'
import type { RetouchCalls, Separation } from './retouch.worker'

/** Kept, since every job has several variations. */
let darkroom: WorkerCalls<RetouchCalls> | undefined

async function separate(path: string): Promise<Separation> {
  const { subject, depth } = await lookAt(path)
  if (subject) return { subject, depth }
  if (depth) return { subject, depth }
  throw new UserFacingError(
    'no_subject',
    'Without its depth model, the server can tell only a person from the background, and it found none in your picture.'
  )
}

export async function makeRetouch(request: ClipRequest, context: RenderContext): Promise<void> {
  const { size, variation, outputPath } = request
  const base = requiredInput(request, 'baseImage')
  const referencePaths = request.inputs
    .filter(({ role }) => role === 'reference')
    .map(smallestPathOf)
  const edits = editsToMake(readEdit(request.prompt), referencePaths.length)
  if (edits.length === 0) {
    throw new UserFacingError(
      'invalid_input',
      'Retouch found nothing that it can do in your prompt.'
    )
  }
  darkroom ??= connectWorker(new URL('./retouch.worker.ts', import.meta.url))
  context.onProgress(0.1)
  const isPartial = edits.some(({ target }) => target !== 'picture')
  const separation = isPartial ? await separate(smallestPathOf(base)) : null
  context.signal.throwIfAborted()
  context.onProgress(0.5)
  const order = {
    basePath: base.path,
    referencePaths,
    edits,
    separation,
    size,
    variation,
    outputPath
  }
  await darkroom.call('retouch', order)
  context.onProgress(1)
}
