import type { RenderContext } from '@photovideo/domain'

/** A context for one stage of the work, whose progress fills `from` to `to` of the whole. */
export function progressPart(context: RenderContext, from: number, to: number): RenderContext {
  return { ...context, onProgress: (fraction) => context.onProgress(from + (to - from) * fraction) }
}
