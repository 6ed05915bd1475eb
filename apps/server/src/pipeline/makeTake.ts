import { callModel } from './callModel'
import { chainTake } from './limited/chainTake'
import type { Production, Take } from './production'

/** Writes a take at the ordered size and rate, in the final encoding, whatever the model. */
export async function makeTake(production: Production, take: Take): Promise<void> {
  const { limits } = production
  if (limits !== 'exact') return chainTake({ ...production, limits }, take)
  const { name, frames, shot, keyframes = [], outputPath, thumbnailPath, onProgress } = take
  return callModel(production, {
    name,
    frames,
    shot,
    keyframes,
    outputPath,
    thumbnailPath,
    onProgress
  })
}
