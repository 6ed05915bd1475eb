import {
  FINAL_COLOUR,
  openPicture,
  probeVideo,
  readFinalVideo,
  writePreview,
  writeVideoPreview
} from '@photovideo/media'
import { makeOnce } from './keptFiles'
import { readResult } from './limited/modelCalls'
import { thumbnailOf, type MadeFile } from './modes/recipe'
import { badResult, type Production } from './production'
import type { FinishedFile, Work } from './work'

function keepsItsPicture({ mode }: Work): boolean {
  return mode === 'audio'
}

async function checkPicture(path: string, thumbnailPath: string): Promise<FinishedFile> {
  const picture = await openPicture(path)
  const { width, height } = await picture.metadata()
  await writePreview(picture, thumbnailPath)
  const still = { durationSec: null, fps: null, hasAudio: false }
  return { kind: 'image', path, thumbnailPath, width, height, ...still }
}

async function checkVideo(
  { work, signal }: Production,
  { path, seconds }: MadeFile,
  thumbnailPath: string
): Promise<FinishedFile> {
  const kept = keepsItsPicture(work) ? await probeVideo(path, signal) : null
  const probe = kept ?? (await readFinalVideo(path))
  const format = kept ?? { ...probe, colour: FINAL_COLOUR, lastFrameSec: 0 }
  await makeOnce(work, thumbnailPath, (part) =>
    writeVideoPreview(path, part, { probe: format, signal })
  )
  const { width, height, durationSec, hasAudio } = probe
  if (!(Math.abs(durationSec - seconds!) <= 1 / probe.fps)) {
    throw badResult(`${durationSec.toFixed(2)} s of video instead of ${seconds!.toFixed(2)} s`)
  }
  if (work.withAudio && !hasAudio) throw badResult('a video with no sound')
  const fps = Math.round(probe.fps)
  return { kind: 'video', path, thumbnailPath, width, height, durationSec, fps, hasAudio }
}

/** Nothing is charged for until it has been read back and found to be what was ordered. */
export async function checkResult(production: Production, made: MadeFile): Promise<FinishedFile> {
  const thumbnailPath = thumbnailOf(made.path)
  const file = await readResult(production, () =>
    made.seconds === null
      ? checkPicture(made.path, thumbnailPath)
      : checkVideo(production, made, thumbnailPath)
  )
  const { width, height } = production.size
  if (!keepsItsPicture(production.work) && (file.width !== width || file.height !== height)) {
    throw badResult(`a picture of ${file.width}×${file.height} instead of ${width}×${height}`)
  }
  return file
}
