import { RESOLUTIONS } from '@photovideo/domain'
import { z } from 'zod'
import { useStore } from '@/hooks/useStore'
import { createPersistedStore } from './persistedStore'

const settingsSchema = z.object({
  /** Used by the modes that the model supports; null leaves the choice to the server. */
  defaultModelId: z.string().nullable(),
  defaultResolution: z.enum(RESOLUTIONS),
  notifications: z.boolean()
})
export type Settings = z.infer<typeof settingsSchema>

export const settingsStore = createPersistedStore<Settings>({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initial: { defaultModelId: null, defaultResolution: '1080p', notifications: true }
})

export function updateSettings(change: Partial<Settings>): void {
  settingsStore.set((settings) => ({ ...settings, ...change }))
}

export function useSettings(): Settings {
  return useStore(settingsStore, (settings) => settings)
}
