import { framesOfShots, sumSeconds } from '@photovideo/domain'
import { joinPieces } from '@photovideo/media'
import { makeOnce } from '../keptFiles'
import { generateShots } from '../shots/generateShots'
import { paintShots } from '../shots/paintShots'
import { shotPath } from '../shots/shotStore'
import { resultPath, type Recipe } from './recipe'

/** Each shot is stored as it finishes, and its frames are copied into the video as they are. */
export const multiShot: Recipe = async (production, split) => {
  const { work, provider, fps, signal } = production
  const plan = work.shotPlan!
  const cuts = framesOfShots(plan, fps)
  const report = split(cuts.map(({ frames }) => frames))
  const painter = provider.filmPainter?.(work.modelId)
  const picture = await (painter
    ? paintShots(production, cuts, report, painter)
    : generateShots(production, cuts, report))
  const sound = cuts.map(({ index, frames }) => ({
    path: work.withAudio ? shotPath(work.folder, index) : null,
    seconds: frames / fps
  }))
  const path = await makeOnce(work, resultPath(work, 0, '.mp4'), (outputPath) =>
    joinPieces({ picture, sound, fps, outputPath, signal })
  )
  return [{ path, seconds: sumSeconds(plan) }]
}
