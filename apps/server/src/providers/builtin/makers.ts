import { BUILT_IN, type BuiltInId, type ClipRequest, type RenderContext } from '@photovideo/domain'
import * as engine from '@photovideo/engine'

export interface Maker {
  make(request: ClipRequest, context: RenderContext): Promise<void>
  /** Disabled, with the reason, while there is no depth model. */
  needsDepth?: boolean
}

export const MAKERS: Partial<Record<BuiltInId, Maker>> = {
  [BUILT_IN.depthCamera]: { make: engine.makeDepthCamera, needsDepth: true },
  [BUILT_IN.panZoom]: { make: engine.makePanZoom }
}
