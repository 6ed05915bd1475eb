import { MODES, type Mode } from '@photovideo/domain'
import { EMPTY_DRAFT, draftSchema, fileIdsOf, type Draft } from '@/lib/draft'
import { deleteKeptFile } from './keptFiles'
import { createPersistedStore, type PersistedStore } from './persistedStore'
import { submissions } from './submissions'

export const drafts = Object.fromEntries(
  MODES.map((mode) => [
    mode,
    createPersistedStore({
      key: `draft.${mode}`,
      version: 1,
      schema: draftSchema,
      initial: EMPTY_DRAFT
    })
  ])
) as Record<Mode, PersistedStore<Draft>>

export const draftsLoaded = Promise.all(MODES.map((mode) => drafts[mode].loaded))

/** Deletes those of these files that no draft and no upload still needs. */
export async function releaseFiles(fileIds: string[]): Promise<void> {
  const needed = new Set([
    ...MODES.flatMap((mode) => fileIdsOf(drafts[mode].get().inputs)),
    ...submissions.get().flatMap(({ files }) => files.map((file) => file.fileId))
  ])
  await Promise.allSettled(fileIds.filter((id) => !needed.has(id)).map(deleteKeptFile))
}

export function changeDraft(mode: Mode, change: Partial<Draft> | ((draft: Draft) => Draft)): void {
  const before = drafts[mode].get()
  const after = typeof change === 'function' ? change(before) : { ...before, ...change }
  drafts[mode].set(after)
  if (after.inputs === before.inputs) return
  // Saved first, so that a crash never leaves a stored draft pointing at a deleted file.
  drafts[mode].flush().then(
    () => releaseFiles(fileIdsOf(before.inputs)),
    () => undefined
  )
}
