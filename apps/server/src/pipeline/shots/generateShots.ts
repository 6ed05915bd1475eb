import type { ShotFrames } from '@photovideo/domain'
import { renderJoinWindow, type PicturePiece } from '@photovideo/media'
import { makeOnce } from '../keptFiles'
import { makeTake } from '../makeTake'
import { sideBySide, type Production } from '../production'
import type { PartProgress } from '../progress'
import { ALL_BUT_STORED, joinWindowPath, shotPath } from './shotStore'

/** A dissolve or fade is then encoded beside the other shots, and not alone after the last. */
function joinedFirst(cuts: ShotFrames[]): ShotFrames[] {
  const isJoined = ({ index, windowFrames }: ShotFrames): number =>
    Number(windowFrames > 0 || Boolean(cuts[index + 1]?.windowFrames))
  return cuts.toSorted((a, b) => isJoined(b) - isJoined(a))
}

function startShots(
  production: Production,
  cuts: ShotFrames[],
  report: PartProgress
): Promise<string>[] {
  const { work, limits } = production
  const plan = work.shotPlan!
  const shots: Promise<string>[] = []
  const makeShot = async ({ index, frames, windowFrames }: ShotFrames): Promise<string> => {
    // An exact model works out where the shot before ends from the plan, so it need not wait.
    const waits = limits !== 'exact' && plan[index]!.join === 'continue'
    const follows = waits ? await shots[index - 1] : undefined
    const path = await makeOnce(work, shotPath(work.folder, index), (outputPath) =>
      makeTake(production, {
        name: `shot-${index}`,
        shot: { plan, index },
        frames,
        // The body is copied from the end of its window, and the next window reads the last frame.
        keyframes: [windowFrames, cuts[index + 1]?.windowFrames ? frames - 1 : 0].filter(Boolean),
        follows,
        outputPath,
        onProgress: (fraction) => report(index, fraction * ALL_BUT_STORED)
      })
    )
    report(index, 1)
    return path
  }
  for (const cut of limits === 'exact' ? joinedFirst(cuts) : cuts) shots[cut.index] = makeShot(cut)
  return shots
}

async function piecesOf(
  { work, size, fps, signal }: Production,
  cuts: ShotFrames[],
  shots: Promise<string>[],
  { index, frames, windowFrames }: ShotFrames
): Promise<PicturePiece[]> {
  const path = await shots[index]!
  const body = { path, firstFrame: windowFrames, frames: frames - windowFrames }
  if (windowFrames === 0) return [body]
  const outgoing = { path: await shots[index - 1]!, frames: cuts[index - 1]!.frames }
  const { join } = work.shotPlan![index]!
  const window = await makeOnce(work, joinWindowPath(work.folder, index), (outputPath) =>
    renderJoinWindow({
      join,
      frames: windowFrames,
      outgoing,
      incomingPath: path,
      size,
      fps,
      outputPath,
      signal
    })
  )
  return [{ path: window, frames: windowFrames }, body]
}

/** Asks the model for each shot that is not stored, and mixes joins from the stored footage. */
export async function generateShots(
  production: Production,
  cuts: ShotFrames[],
  report: PartProgress
): Promise<PicturePiece[]> {
  const pieces = await sideBySide(production, (running) => {
    const shots = startShots(running, cuts, report)
    return cuts.map((cut) => piecesOf(running, cuts, shots, cut))
  })
  return pieces.flat()
}
