import {
  smallestPathOf,
  type ClipRequest,
  type RenderContext,
  type Size,
  type SourceFile,
  type Tag
} from '@photovideo/domain'
import { renderScene } from '../render/renderScene'
import type { Scene } from '../render/scene'
import { progressPart } from '../threads/progressPart'
import { withWorker } from '../threads/workerCalls'
import type { CollageCalls } from './collage.worker'
import { backgroundPanels, subjectSpots } from './layout'
import { backgroundPiece, subjectPiece, surroundingsPiece, type Piece } from './pieces'

const WORKER = new URL('./collage.worker.ts', import.meta.url)
/** A move sees about this much less than the canvas, which is larger so that frames stay sharp. */
const OVERSIZE = 1.2
/** More panels than this are each too small for their own depth to show. */
const MOST_PANELS_WITH_DEPTH = 4

function filesTagged({ inputs }: ClipRequest, wanted: Tag): SourceFile[] {
  return inputs.filter(({ tag }) => (tag ?? 'subject') === wanted)
}

/** From back to front. Each is made when its turn comes, so that few are in memory at once. */
function piecesOf(request: ClipRequest, canvas: Size): (() => Promise<Piece>)[] {
  const subjects = filesTagged(request, 'subject')
  const tagged = filesTagged(request, 'background')
  const backgrounds = tagged.length + subjects.length > 0 ? tagged : filesTagged(request, 'style')
  const options = {
    withDepth: backgrounds.length <= MOST_PANELS_WITH_DEPTH,
    behindSubjects: subjects.length > 0
  }
  const panels = backgroundPanels(backgrounds.length, canvas).map(
    (panel, index) => () => backgroundPiece(backgrounds[index]!, panel, canvas, options)
  )
  const cutOuts = subjectSpots(subjects.length, canvas).map(
    (spot, index) => () => subjectPiece(subjects[index]!, spot, canvas)
  )
  return [
    ...(panels.length > 0 ? panels : [() => surroundingsPiece(subjects[0]!, canvas)]),
    ...cutOuts.reverse()
  ]
}

function composeCollage(
  request: ClipRequest,
  { signal, onProgress }: RenderContext
): Promise<Scene> {
  const { width, height } = request.size
  const canvas = { width: Math.round(width * OVERSIZE), height: Math.round(height * OVERSIZE) }
  return withWorker<CollageCalls, Scene>(WORKER, signal, async (worker) => {
    const pieces = piecesOf(request, canvas)
    const begin = (index: number): Promise<Piece> | undefined => {
      const piece = pieces[index]?.()
      // It may fail before its turn to be awaited.
      piece?.catch(() => {})
      return piece
    }
    let next = begin(0)
    await worker.call('begin', canvas)
    for (let index = 1; next; index++) {
      const piece = next
      // One piece's depth is found while the one before is outlined and pasted.
      next = begin(index)
      await worker.call('paste', await piece)
      onProgress(index / pieces.length)
    }
    return worker.call('finish', filesTagged(request, 'style').map(smallestPathOf))
  })
}

export async function makeCollage(request: ClipRequest, context: RenderContext): Promise<void> {
  // Cutting out one picture takes about as long as rendering fifty frames.
  const pictures = request.inputs.length
  const split = pictures / (pictures + request.frames / 50)
  await renderScene(
    await composeCollage(request, progressPart(context, 0, split)),
    request,
    progressPart(context, split, 1)
  )
}
