import { sumSeconds, type Shot } from '@photovideo/domain'
import { joinFrames, joinPieces, renderJoinWindow, type PicturePiece } from '@photovideo/media'
import { makeOnce } from '../keptFiles'
import { makeTake } from '../makeTake'
import { sideBySide, type Production } from '../production'
import type { PartProgress } from '../progress'
import { joinWindowPath, shotPath } from '../shotStore'
import { resultPath, type Recipe } from './recipe'

interface Cut {
  index: number
  frames: number
  /** Its first frames that the join changes. */
  windowFrames: number
}

/** A shot reads as finished only once it is stored. */
const ALL_BUT_STORED = 0.99

function cutsOf(plan: readonly Shot[], fps: number): Cut[] {
  return plan.map((shot, index) => ({
    index,
    frames: Math.round(shot.seconds * fps),
    windowFrames: index === 0 ? 0 : joinFrames(shot.join, fps)
  }))
}

/** A dissolve or fade is then encoded beside the other shots, and not alone after the last. */
function joinedFirst(cuts: Cut[]): Cut[] {
  const isJoined = ({ index, windowFrames }: Cut): number =>
    Number(windowFrames > 0 || Boolean(cuts[index + 1]?.windowFrames))
  return cuts.toSorted((a, b) => isJoined(b) - isJoined(a))
}

function startShots(production: Production, cuts: Cut[], report: PartProgress): Promise<string>[] {
  const { work, limits } = production
  const plan = work.shotPlan!
  const shots: Promise<string>[] = []
  const makeShot = async ({ index, frames, windowFrames }: Cut): Promise<string> => {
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
  cuts: Cut[],
  shots: Promise<string>[],
  { index, frames, windowFrames }: Cut
): Promise<PicturePiece[]> {
  const path = await shots[index]!
  const body = { path, firstFrame: windowFrames, frames: frames - windowFrames }
  if (windowFrames === 0) return [body]
  const outgoing = { path: await shots[index - 1]!, frames: cuts[index - 1]!.frames }
  const { join } = work.shotPlan![index]!
  const window = await makeOnce(work, joinWindowPath(work.folder, index), (outputPath) =>
    renderJoinWindow({ join, outgoing, incomingPath: path, size, fps, outputPath, signal })
  )
  return [{ path: window, frames: windowFrames }, body]
}

/** Each shot is stored as it finishes, and its frames are copied into the video as they are. */
export const multiShot: Recipe = async (production, split) => {
  const { work, fps, signal } = production
  const plan = work.shotPlan!
  const cuts = cutsOf(plan, fps)
  const report = split(cuts.map(({ frames }) => frames))
  const pieces = await sideBySide(production, (running) => {
    const shots = startShots(running, cuts, report)
    return cuts.map((cut) => piecesOf(running, cuts, shots, cut))
  })
  const sound = cuts.map(({ index, frames }) => ({
    path: work.withAudio ? shotPath(work.folder, index) : null,
    seconds: frames / fps
  }))
  const path = await makeOnce(work, resultPath(work, 0, '.mp4'), (outputPath) =>
    joinPieces({ picture: pieces.flat(), sound, fps, outputPath, signal })
  )
  return [{ path, seconds: sumSeconds(plan) }]
}
