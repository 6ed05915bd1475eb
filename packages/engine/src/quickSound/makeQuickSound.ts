import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import {
  DEFAULT_MOOD,
  readAmbience,
  readDirection,
  readMood,
  sumSeconds,
  type ClipRequest,
  type RenderContext
} from '@photovideo/domain'
import { joinPieces } from '@photovideo/media'
import { PACE_TEMPO, recordMusic } from '../music/recordMusic'
import { makePaperScene } from '../paper/makePaperScene'
import { makeFlatPassage } from '../passage/makeDepthPassage'
import { makePanZoom } from '../render/cameras'

function makePicture(request: ClipRequest, context: RenderContext): Promise<void> {
  if (request.mode === 'textToVideo') return makePaperScene(request, context, { parallax: false })
  if (request.mode === 'transition') return makeFlatPassage(request, context)
  return makePanZoom(request, context)
}

/** A flat camera move with music. Each shot takes its own stretch of one piece for the whole film. */
export async function makeQuickSound(request: ClipRequest, context: RenderContext): Promise<void> {
  if (!request.withAudio) return makePicture(request, context)
  const { prompt, shot, frames, fps, seed, variation, outputPath } = request
  const { signal } = context
  const stem = join(context.scratchFolder, randomUUID())
  const picture = { path: `${stem}.mp4`, frames }
  const sound = { path: `${stem}.wav`, seconds: frames / fps }
  await makePicture({ ...request, outputPath: picture.path }, context)
  await recordMusic(
    {
      mood: readMood(prompt) ?? DEFAULT_MOOD,
      tempo: PACE_TEMPO[readDirection(prompt).pace],
      seconds: shot ? sumSeconds(shot.plan) : sound.seconds,
      seed,
      variation
    },
    {
      ambience: readAmbience(prompt),
      startSec: shot && sumSeconds(shot.plan.slice(0, shot.index)),
      outputPath: sound.path,
      signal
    }
  )
  await joinPieces({ picture: [picture], sound: [sound], fps, outputPath, signal })
}
