import { z } from 'zod'
import { createPersistedStore } from './persistedStore'

const localSaveSchema = z.object({
  outputId: z.string(),
  jobId: z.string(),
  format: z.enum(['video', 'image', 'gif', 'livePhoto']),
  deviceAssetId: z.string(),
  savedAt: z.iso.datetime()
})
export type LocalSave = z.infer<typeof localSaveSchema>
export type SaveFormat = LocalSave['format']

export const localSaves = createPersistedStore({
  key: 'localSaves',
  version: 1,
  schema: z.object({ saves: z.array(localSaveSchema), askedForRating: z.boolean() }),
  initial: { saves: [], askedForRating: false }
})

export async function changeSaves(change: (saves: LocalSave[]) => LocalSave[]): Promise<void> {
  await localSaves.loaded
  localSaves.set((state) => ({ ...state, saves: change(state.saves) }))
  await localSaves.flush()
}
