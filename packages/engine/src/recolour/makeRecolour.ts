import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import {
  editRecipe,
  readRecolouring,
  type ClipRequest,
  type Edit,
  type RenderContext
} from '@photovideo/domain'
import { probeVideo, RGB_TO_VIDEO, transcodeVideo, VIDEO_TO_RGB } from '@photovideo/media'
import { requiredInput } from '../render/inputs'
import { colourTable } from './colourTable'

/** Escaped twice: once as a filter's option, then as part of the graph. */
function filterValue(text: string): string {
  return text.replace(/[\\':]/g, '\\$&').replace(/[\\'[\],;]/g, '\\$&')
}

function finishingFilters(scene: Edit[]): string[] {
  const vignette = scene.reduce(
    (sum, { name, amount }) => sum + editRecipe(name).vignette * amount,
    0
  )
  // The filter dims a corner to the fourth power of this angle's cosine.
  const angle = Math.acos((1 - Math.min(0.8, Math.abs(vignette))) ** 0.25)
  const mode = vignette > 0 ? 'forward' : 'backward'
  return [
    ...(scene.some(({ name }) => name === 'sharpen') ? ['unsharp'] : []),
    ...(vignette === 0 ? [] : [`vignette=angle=${angle.toFixed(4)}:mode=${mode}:dither=0`])
  ]
}

export async function makeRecolour(request: ClipRequest, context: RenderContext): Promise<void> {
  const { path } = requiredInput(request, 'sourceVideo')
  const recolouring = readRecolouring(request.prompt)
  const table = join(context.scratchFolder, `${randomUUID()}.cube`)
  await writeFile(table, colourTable(recolouring))
  const filters = [VIDEO_TO_RGB, `lut3d=file=${filterValue(table)}`, RGB_TO_VIDEO]
  await transcodeVideo(path, {
    ...request,
    probe: await probeVideo(path, context.signal),
    filter: [...filters, ...finishingFilters(recolouring.scene)].join(','),
    signal: context.signal,
    onProgress: (seconds) => context.onProgress((seconds * request.fps) / request.frames)
  })
}
