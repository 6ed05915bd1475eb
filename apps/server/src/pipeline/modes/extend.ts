import { joinPieces, transcodeVideo, type SoundPiece } from '@photovideo/media'
import { makeOnce, scratchPath } from '../keptFiles'
import { makeTake } from '../makeTake'
import { sideBySide } from '../production'
import { readSource } from './readSource'
import { resultPath, type Recipe } from './recipe'

/** Making a frame takes about this many times as long as transcoding one. */
const MAKING_WEIGHT = 3

/** The source at the ordered size and rate, then the added part. */
export const extend: Recipe = async (ordered, split) => {
  const { work, size } = ordered
  const { path: source, probe, fps, frames } = await readSource(ordered)
  const production = { ...ordered, fps }
  const opening = { path: scratchPath(work, '.mp4'), frames }
  const added = { path: scratchPath(work, '.mp4'), frames: Math.round(work.seconds! * fps) }
  const [openingSec, addedSec] = [opening.frames / fps, added.frames / fps]
  const ownSound = probe.hasAudio ? source : null
  const sound: SoundPiece[] = work.withAudio
    ? [
        { path: ownSound, seconds: openingSec },
        { path: added.path, seconds: addedSec }
      ]
    : [{ path: ownSound, seconds: openingSec + addedSec, echoSec: addedSec }]
  const report = split([opening.frames, added.frames * MAKING_WEIGHT])

  const path = await makeOnce(work, resultPath(work, 0, '.mp4'), async (outputPath) => {
    await sideBySide(production, (running) => [
      transcodeVideo(source, {
        ...{ probe, size, fps, frames, outputPath: opening.path, signal: running.signal },
        onProgress: (seconds) => report(0, seconds / openingSec)
      }),
      makeTake(running, {
        ...{ name: 'added', frames: added.frames, follows: source, outputPath: added.path },
        onProgress: (fraction) => report(1, fraction)
      })
    ])
    const { signal } = production
    await joinPieces({ picture: [opening, added], sound, fps, outputPath, signal })
  })
  return [{ path, seconds: openingSec + addedSec }]
}
