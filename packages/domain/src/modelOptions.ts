import type { Model } from './api/model'
import { MODE_DESCRIPTORS } from './modes'
import { exceedsResolution } from './sizes'
import { RESOLUTIONS, type Mode, type Resolution } from './vocabulary'

export function modelsFor(models: readonly Model[], mode: Mode): Model[] {
  return models.filter((model) => model.modes.includes(mode))
}

export function defaultModel(models: readonly Model[], mode: Mode): Model | undefined {
  return modelsFor(models, mode).find((model) => model.enabled)
}

export function offeredResolutions(model: Model, mode: Mode): Resolution[] {
  const limit = model.limits[mode]?.maxResolution ?? model.maxResolution
  return RESOLUTIONS.filter((resolution) => !exceedsResolution(resolution, limit))
}

export function longestSeconds(model: Model, mode: Mode): number {
  return model.limits[mode]?.maxSeconds ?? model.maxSeconds
}

/** The lengths that the user may pick; null where the mode has no such choice. */
export function offeredSeconds(model: Model, mode: Mode): { min: number; max: number } | null {
  const { length } = MODE_DESCRIPTORS[mode]
  if (length.from !== 'choice') return null
  return { min: length.min, max: Math.min(length.max, longestSeconds(model, mode)) }
}
