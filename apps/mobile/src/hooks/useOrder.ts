import type { Mode } from '@photovideo/domain'
import type { Draft } from '@/lib/draft'
import { resolveOrder, type Defaults, type ResolvedOrder } from '@/lib/resolveOrder'
import { drafts } from '@/services/drafts'
import { useSettings } from '@/services/settings'
import { useHasPlan } from './useHasPlan'
import { useModels } from './useModels'
import { useStore } from './useStore'

export function useDefaults(): Defaults {
  const { defaultModelId, defaultResolution } = useSettings()
  return { models: useModels(), hasPlan: useHasPlan(), defaultModelId, defaultResolution }
}

/** A part of a mode's order. Each field selects its own, so typing renders only what it changes. */
export function useOrder<Selected>(
  mode: Mode,
  select: (resolved: ResolvedOrder, draft: Draft) => Selected
): Selected {
  const defaults = useDefaults()
  return useStore(drafts[mode], (draft) => select(resolveOrder(mode, draft, defaults), draft))
}
