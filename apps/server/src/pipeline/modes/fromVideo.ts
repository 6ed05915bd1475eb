import { joinPieces, probeVideo } from '@photovideo/media'
import { makeOnce, scratchPath } from '../keptFiles'
import { makeTake } from '../makeTake'
import { sourceVideoOf } from '../production'
import { resultPath, type Recipe } from './recipe'

/** Video Edit, Upscale and Motion Control: a new picture, with the source's length and sound. */
export const fromVideo: Recipe = async (production, split) => {
  const { work, fps, signal } = production
  const source = sourceVideoOf(work)
  const probe = await probeVideo(source.path, signal)
  const frames = Math.max(1, Math.round(probe.durationSec * fps))
  const seconds = frames / fps
  const report = split([1])
  const take = { name: 'video', frames, onProgress: (fraction: number) => report(0, fraction) }
  const path = await makeOnce(work, resultPath(work, 0, '.mp4'), async (outputPath) => {
    if (work.withAudio || !probe.hasAudio) return makeTake(production, { ...take, outputPath })
    const picture = { path: scratchPath(work, '.mp4'), frames }
    await makeTake(production, { ...take, outputPath: picture.path })
    const sound = [{ path: source.path, seconds }]
    await joinPieces({ picture: [picture], sound, fps, outputPath, signal })
  })
  return [{ path, seconds }]
}
