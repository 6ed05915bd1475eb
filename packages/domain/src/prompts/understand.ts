import type { Model } from '../api/model'
import { BUILT_IN, type BuiltInId } from '../builtInModels'
import type { Order } from '../order'
import { understandRetouch } from './edits'
import { understandCamera, understandCarryOn, understandPassage } from './understandCamera'
import { understandPuppet } from './understandPuppet'

/** What a built-in model makes of a prompt, shown before any charge. */
export interface Understanding {
  /** Short labels of what it will do: "Push in", "Slow", "Warm". */
  understood: string[]
  /** What it will not do, or will do instead. */
  notes: string[]
  /** Set when the prompt is the whole order and asks for nothing that the model can do. */
  refusal?: string
}

const FLAT = { parallax: false }

const READERS: Partial<Record<BuiltInId, (order: Order) => Understanding>> = {
  [BUILT_IN.depthCamera]: (order) => understandCamera(order),
  [BUILT_IN.panZoom]: (order) => understandCamera(order, FLAT),
  [BUILT_IN.depthPassage]: (order) => understandPassage(order),
  [BUILT_IN.quickSound]: (order) =>
    order.mode === 'transition' ? understandPassage(order, FLAT) : understandCamera(order, FLAT),
  [BUILT_IN.collage]: (order) => understandCamera(order),
  [BUILT_IN.puppet]: understandPuppet,
  [BUILT_IN.retouch]: understandRetouch,
  [BUILT_IN.carryOn]: understandCarryOn
}

/** Null for a model that reads prompts in its own way, or takes none. */
export function understand(order: Order, model: Model): Understanding | null {
  const read = model.kind === 'builtIn' ? READERS[model.id as BuiltInId] : undefined
  return read?.(order) ?? null
}
