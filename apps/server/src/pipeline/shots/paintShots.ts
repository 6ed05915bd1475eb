import { existsSync } from 'node:fs'
import { rename } from 'node:fs/promises'
import type { FilmPiece, ShotFrames } from '@photovideo/domain'
import type { PicturePiece } from '@photovideo/media'
import type { FilmPainter } from '../../providers/provider'
import { makeParent } from '../../storage/jobFiles'
import { keepIfWritten, newPartsFolder } from '../keptFiles'
import type { Production } from '../production'
import type { PartProgress } from '../progress'
import { ALL_BUT_STORED, filmThumbnailPath, joinWindowPath, shotPath } from './shotStore'

/** A shot's own file starts where its join ends, since a painter can paint the join afresh. */
function piecesOf(folder: string, cut: ShotFrames): (FilmPiece & { path: string })[] {
  const { index, frames, windowFrames } = cut
  return [
    { index, firstFrame: 0, frames: windowFrames, path: joinWindowPath(folder, index) },
    {
      index,
      firstFrame: windowFrames,
      frames: frames - windowFrames,
      path: shotPath(folder, index)
    }
  ].filter((piece) => piece.frames > 0)
}

/** Has every piece that is not stored painted in one call, and stores each as it comes. */
export async function paintShots(
  { work, size, fps, signal }: Production,
  cuts: ShotFrames[],
  report: PartProgress,
  paint: FilmPainter
): Promise<PicturePiece[]> {
  const { prompt, inputs, seed, folder } = work
  const all = cuts.flatMap((cut) => piecesOf(folder, cut))
  const pieces = all.filter(({ path }) => !existsSync(path))
  const reportStored = (): void => {
    for (const { index } of cuts) if (existsSync(shotPath(folder, index))) report(index, 1)
  }
  reportStored()
  const paintPieces = (thumbnailPath?: string): Promise<void> =>
    paint(
      { prompt, inputs, size, fps, seed, plan: work.shotPlan!, pieces, thumbnailPath },
      {
        signal,
        scratchFolder: newPartsFolder(work),
        onProgress: (index, fraction) => report(index, fraction * ALL_BUT_STORED),
        async onPiece(piece, path) {
          await rename(path, await makeParent(pieces[piece]!.path))
          reportStored()
        }
      }
    )
  if (pieces[0] === all[0]) await keepIfWritten(work, filmThumbnailPath(folder), paintPieces)
  else if (pieces.length > 0) await paintPieces()
  return all.map(({ path, frames }) => ({ path, frames }))
}
