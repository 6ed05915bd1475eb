import type {
  ClipRequest,
  FilmContext,
  FilmRequest,
  Model,
  RenderContext,
  Size
} from '@photovideo/domain'

/** What one call to a model can make; the pipeline closes the gap between this and an order. */
export interface ClipLimits {
  fps: number
  minFrames: number
  maxFrames: number
  /** Frame counts are `minFrames` plus a multiple of this. */
  frameStep: number
  maxPixels: number
  sideMultiple: number
  /** When given, the only sizes that the model accepts. */
  sizes?: Size[]
  maxReferences: number
}

export interface Offer {
  model: Model
  /**
   * `exact` models take the stored inputs as they are and deliver any size, rate and length in the
   * final encoding, so their files are never encoded twice.
   */
  clips: 'exact' | ClipLimits
}

export interface ClipContext extends RenderContext {
  /** Outlives the worker, so that a restarted one reattaches instead of paying twice. */
  memo: { read(): Promise<string | null>; write(value: string): Promise<void> }
}

export type FilmPainter = (request: FilmRequest, context: FilmContext) => Promise<void>

/**
 * Turns one request into one file. A fault that the user should read is a `UserFacingError`, with
 * the code `content_blocked` for a refusal.
 */
export interface Provider {
  id: string
  /** Clips at once, over all of this process's jobs. */
  concurrency: number
  /** Answers at once, from the last known state. */
  offers(): Offer[]
  generate(request: ClipRequest, context: ClipContext): Promise<void>
  /** For a model that can paint any frame of a Multi-shot film from its plan alone. */
  filmPainter?(modelId: string): FilmPainter | undefined
  close(): Promise<void>
}

/** The abort reason when a worker stops but its job goes on elsewhere: leave remote work running. */
export const HANDOVER = new Error('The worker is stopping.')

export function isHandover(signal: AbortSignal): boolean {
  return signal.reason === HANDOVER
}
