import type { Model } from '../api/model'
import { BUILT_IN, type BuiltInId } from '../builtInModels'
import type { Order } from '../order'
import { understandPaperScene } from '../paper/understandPaperScene'
import { understandMusicBed, withSoundLabels } from './moods'
import { understandRecolour } from './recolouring'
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

function understandFlatPicture(order: Order): Understanding {
  if (order.mode === 'textToVideo') return understandPaperScene(order, FLAT)
  if (order.mode === 'transition') return understandPassage(order, FLAT)
  return understandCamera(order, FLAT)
}

const READERS: Partial<Record<BuiltInId, (order: Order) => Understanding>> = {
  [BUILT_IN.depthCamera]: (order) => understandCamera(order),
  [BUILT_IN.panZoom]: (order) => understandCamera(order, FLAT),
  [BUILT_IN.depthPassage]: (order) => understandPassage(order),
  [BUILT_IN.quickSound]: (order) => withSoundLabels(understandFlatPicture(order), order),
  [BUILT_IN.paperScene]: (order) => understandPaperScene(order),
  [BUILT_IN.recolour]: understandRecolour,
  [BUILT_IN.musicBed]: understandMusicBed,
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
