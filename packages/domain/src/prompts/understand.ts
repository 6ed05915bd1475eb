import type { Model } from '../api/model'
import type { Order } from '../order'

/** What a built-in model makes of a prompt, shown before any charge. */
export interface Understanding {
  /** Short labels of what it will do: "Push in", "Slow", "Warm". */
  understood: string[]
  /** What it will not do, or will do instead. */
  notes: string[]
  /** Set when the prompt is the whole order and asks for nothing that the model can do. */
  refusal?: string
}

/** Null for a model that reads prompts in its own way. */
export function understand(_order: Order, model: Model): Understanding | null {
  return model.kind === 'builtIn' ? { understood: [], notes: [] } : null
}
