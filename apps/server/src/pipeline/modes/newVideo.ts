import { keepIfWritten, makeOnce } from '../keptFiles'
import { makeTake } from '../makeTake'
import { multiShot } from './multiShot'
import { resultPath, thumbnailOf, type Recipe } from './recipe'

/** Photo to Video, Text to Video, Transition and Fusion: a video of the length that was chosen. */
export const newVideo: Recipe = async (production, split) => {
  const { work, fps } = production
  if (work.shotPlan) return multiShot(production, split)
  const seconds = work.seconds!
  const report = split([1])
  const onProgress = (fraction: number): void => report(0, fraction)
  const take = { name: 'video', frames: Math.round(seconds * fps), onProgress }
  const path = resultPath(work, 0, '.mp4')
  await makeOnce(work, path, (outputPath) =>
    keepIfWritten(work, thumbnailOf(path), (thumbnailPath) =>
      makeTake(production, { ...take, outputPath, thumbnailPath })
    )
  )
  return [{ path, seconds }]
}
