import { BUILT_IN, type BuiltInId, type ClipRequest, type RenderContext } from '@photovideo/domain'
import * as engine from '@photovideo/engine'
import type { FilmPainter } from '../provider'

export interface Maker {
  make(request: ClipRequest, context: RenderContext): Promise<void>
  paintFilm?: FilmPainter
  /** Disabled, with the reason, while there is no depth model. */
  needsDepth?: boolean
}

export const MAKERS: Partial<Record<BuiltInId, Maker>> = {
  [BUILT_IN.paperScene]: { make: engine.makePaperScene, paintFilm: engine.paintPaperScene },
  [BUILT_IN.quickSound]: { make: engine.makeQuickSound },
  [BUILT_IN.recolour]: { make: engine.makeRecolour },
  [BUILT_IN.smoothUpscale]: { make: engine.makeSmoothUpscale },
  [BUILT_IN.musicBed]: { make: engine.makeMusicBed },
  [BUILT_IN.puppet]: { make: engine.makePuppet },
  [BUILT_IN.collage]: { make: engine.makeCollage, needsDepth: true },
  [BUILT_IN.retouch]: { make: engine.makeRetouch },
  [BUILT_IN.depthCamera]: {
    make: engine.makeDepthCamera,
    paintFilm: engine.paintDepthCamera,
    needsDepth: true
  },
  [BUILT_IN.depthPassage]: { make: engine.makeDepthPassage, needsDepth: true },
  [BUILT_IN.carryOn]: { make: engine.makeCarryOn },
  [BUILT_IN.panZoom]: { make: engine.makePanZoom, paintFilm: engine.paintPanZoom }
}
