import { existsSync, mkdtempSync } from 'node:fs'
import { readFile, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { ClipRequest } from '@photovideo/domain'
import type { ClipContext } from '../providers/provider'
import { callsFolder, writeWhole } from './keptFiles'
import { badResult, type Production } from './production'
import type { Work } from './work'

/** A request, where it differs from the order. */
export interface Call extends Partial<ClipRequest> {
  /** Differs between a job's calls, and is the same after a restart. */
  name: string
  frames: number
  outputPath: string
  onProgress(fraction: number): void
}

function memoOf(work: Work, name: string): ClipContext['memo'] {
  const path = join(callsFolder(work), `${name}.memo`)
  return {
    read: async () => (existsSync(path) ? readFile(path, 'utf8') : null),
    write: (value) => writeWhole(work, path, (part) => writeFile(part, value))
  }
}

export async function callModel(production: Production, call: Call): Promise<void> {
  const { work, provider, size, fps, signal } = production
  const { name, onProgress, ...differences } = call
  const { modelId, mode, prompt, inputs, withAudio, seed } = work
  const ordered = { modelId, mode, prompt, inputs, withAudio, seed, size, fps }
  // Nothing is awaited before the call, so that shots reach the provider in their order.
  const scratchFolder = mkdtempSync(join(work.scratchFolder, 'call-'))
  await provider.generate(
    { ...ordered, keyframes: [], variation: 0, ...differences },
    { signal, scratchFolder, onProgress, memo: memoOf(work, name) }
  )
  await rm(scratchFolder, { recursive: true, force: true })
  const written = existsSync(call.outputPath) && (await stat(call.outputPath)).size > 0
  if (!written) throw badResult('an empty file')
}
