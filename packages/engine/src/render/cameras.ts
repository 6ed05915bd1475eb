import type { ClipRequest, RenderContext } from '@photovideo/domain'
import { estimateDepth } from '../depth/estimateDepth'
import { requiredInput } from './inputs'
import { renderScene } from './renderScene'

/** It fails without a depth model: flat motion is never passed off as depth. */
export async function makeDepthCamera(request: ClipRequest, context: RenderContext): Promise<void> {
  const picture = requiredInput(request, 'image').path
  await renderScene({ picture, depth: estimateDepth(picture) }, request, context)
}

export async function makePanZoom(request: ClipRequest, context: RenderContext): Promise<void> {
  await renderScene(
    { picture: requiredInput(request, 'image').path, depth: null },
    request,
    context
  )
}
