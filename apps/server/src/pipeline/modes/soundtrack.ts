import { addSoundtrack, probeSoundSeconds, probeVideo, type SoundPiece } from '@photovideo/media'
import { callModel } from '../callModel'
import { scratchPath } from '../keptFiles'
import { allowedFrames } from '../limited/clipLengths'
import { callOnce, checkLength, readResult } from '../limited/modelCalls'
import { sourceVideoOf, type Production } from '../production'
import type { Recipe } from './recipe'
import { makeVariations, type Variation } from './variations'

async function compose(
  production: Production,
  variation: Variation,
  seconds: number
): Promise<SoundPiece[]> {
  const { work, limits, signal } = production
  if (limits === 'exact') {
    const path = scratchPath(work, '.wav')
    const frames = Math.ceil(seconds * production.fps)
    await callModel(production, { ...variation, frames, outputPath: path })
    return [{ path, seconds }]
  }
  const { fps } = limits
  const frames = allowedFrames(Math.ceil(seconds * fps), limits)
  const path = await callOnce(production, { ...variation, inputs: [], fps, frames }, '.wav')
  const madeSec = await readResult(production, () => probeSoundSeconds(path, signal))
  checkLength(madeSec, frames / fps)
  // Music from a model whose longest piece is shorter than the video goes round again.
  const lapSec = frames / fps
  return Array.from({ length: Math.ceil(seconds / lapSec) }, (_, lap) => ({
    path,
    seconds: Math.min(lapSec, seconds - lap * lapSec)
  })).filter((piece) => piece.seconds > 0.01)
}

/** Audio: each variation's music, mixed into the source. */
export const soundtrack: Recipe = async (production, split) => {
  const videoPath = sourceVideoOf(production.work).path
  const probe = await probeVideo(videoPath, production.signal)
  const level = production.limits !== 'exact'
  const paths = await makeVariations(production, split, '.mp4', async (running, variation) => {
    const music = await compose(running, variation, probe.durationSec)
    const { outputPath } = variation
    await addSoundtrack({ videoPath, probe, music, level, outputPath, signal: running.signal })
  })
  return paths.map((path) => ({ path, seconds: probe.durationSec }))
}
