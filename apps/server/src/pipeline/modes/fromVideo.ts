import { joinPieces } from '@photovideo/media'
import { makeOnce, scratchPath } from '../keptFiles'
import { makeTake } from '../makeTake'
import { readSource } from './readSource'
import { resultPath, type Recipe } from './recipe'

/** Video Edit, Upscale and Motion Control: a new picture, with the source's length and sound. */
export const fromVideo: Recipe = async (ordered, split) => {
  const { work, signal } = ordered
  const source = await readSource(ordered)
  const { probe, fps, frames } = source
  const production = { ...ordered, fps }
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
