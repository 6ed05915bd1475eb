import { makeOnce } from '../keptFiles'
import { makeTake } from '../makeTake'
import { multiShot } from './multiShot'
import { resultPath, type Recipe } from './recipe'

/** Photo to Video, Text to Video, Transition and Fusion: a video of the length that was chosen. */
export const newVideo: Recipe = async (production, split) => {
  const { work, fps } = production
  if (work.shotPlan) return multiShot(production, split)
  const seconds = work.seconds!
  const report = split([1])
  const path = await makeOnce(work, resultPath(work, 0, '.mp4'), (outputPath) =>
    makeTake(production, {
      name: 'video',
      frames: Math.round(seconds * fps),
      outputPath,
      onProgress: (fraction) => report(0, fraction)
    })
  )
  return [{ path, seconds }]
}
