import {
  DEFAULT_FPS,
  MODE_DESCRIPTORS,
  defaultModel,
  modelsFor,
  offeredResolutions,
  offeredSeconds,
  type Mode,
  type Model,
  type NewInput,
  type NewJob,
  type Order,
  type Resolution
} from '@photovideo/domain'
import type { Draft, DraftInput } from './draft'

/** What a draft's unpicked options follow. */
export interface Defaults {
  models: readonly Model[]
  defaultModelId: string | null
  defaultResolution: Resolution
  hasPlan: boolean
}

export interface ResolvedOrder {
  /** Undefined when the server has no model for the mode. */
  model: Model | undefined
  /** Without its shots, which `quoteOrder` adds. */
  order: Order & Pick<NewJob, 'inputs'>
  /** Each choice of the user's that could not be kept, in words. */
  adjustments: string[]
}

function chooseModel(mode: Mode, draft: Draft, defaults: Defaults): Model | undefined {
  const offered = modelsFor(defaults.models, mode)
  return (
    offered.find(({ id }) => id === draft.modelId) ??
    offered.find(({ id, enabled }) => enabled && id === defaults.defaultModelId) ??
    defaultModel(offered, mode) ??
    offered[0]
  )
}

function wantedResolution(mode: Mode, draft: Draft, defaults: Defaults): Resolution {
  const initial = MODE_DESCRIPTORS[mode].initialResolution ?? defaults.defaultResolution
  return draft.resolution ?? (initial === '4K' && !defaults.hasPlan ? '1080p' : initial)
}

/** `durationSec` rides along with a stored video so that it can be priced; the server ignores it. */
function toNewInput({ role, tag, source, durationSec }: DraftInput): NewInput {
  const place = { role, tag, durationSec }
  if (source.kind === 'file') return { ...place, bytes: source.bytes }
  return source.kind === 'output'
    ? { ...place, outputId: source.id }
    : { ...place, inputId: source.id }
}

/** Fits a draft to its model. The draft keeps the user's choices, for when the model changes back. */
export function resolveOrder(mode: Mode, draft: Draft, defaults: Defaults): ResolvedOrder {
  const { controls, length } = MODE_DESCRIPTORS[mode]
  const model = chooseModel(mode, draft, defaults)
  const adjustments: string[] = []
  let resolution = wantedResolution(mode, draft, defaults)
  let seconds = length.from === 'choice' ? (draft.seconds ?? length.initial) : undefined

  if (model) {
    if (draft.modelId !== null && draft.modelId !== model.id) {
      adjustments.push(`The model you chose is no longer offered, so ${model.label} is used.`)
    }
    const resolutions = offeredResolutions(model, mode)
    if (!resolutions.includes(resolution)) {
      const largest = resolutions.at(-1)!
      if (controls.resolution) {
        adjustments.push(`${model.label} goes up to ${largest}, so ${resolution} was lowered.`)
      }
      resolution = largest
    }
    const longest = offeredSeconds(model, mode)?.max
    if (seconds && longest && seconds > longest) {
      adjustments.push(`${model.label} goes up to ${longest} s, so ${seconds} s was lowered.`)
      seconds = longest
    }
  }

  const isEnhanced = draft.beforeEnhance !== null
  const order = {
    mode,
    modelId: model?.id ?? '',
    prompt: draft.beforeEnhance ?? draft.prompt,
    enhancedPrompt: isEnhanced ? draft.prompt : undefined,
    resolution,
    seconds,
    fps: controls.fps ? (draft.fps ?? DEFAULT_FPS) : undefined,
    aspect: draft.aspect,
    withAudio: draft.withAudio && !!model?.nativeAudio,
    inputs: draft.inputs.map(toNewInput)
  }
  return { model, order, adjustments }
}
