import { rm } from 'node:fs/promises'
import {
  DEFAULT_FPS,
  UserFacingError,
  frameShots,
  outputSize,
  shapingInput,
  smallestPathOf,
  type Mode,
  type Shot,
  type Size
} from '@photovideo/domain'
import { explainFullDisk } from '@photovideo/media'
import type { Studio } from '../providers/studio'
import { checkResult } from './checkResult'
import { callsFolder, partsFolder } from './keptFiles'
import { editImage } from './modes/editImage'
import { extend } from './modes/extend'
import { fromVideo } from './modes/fromVideo'
import { newVideo } from './modes/newVideo'
import type { Recipe } from './modes/recipe'
import { soundtrack } from './modes/soundtrack'
import { sideBySide } from './production'
import { trackProgress } from './progress'
import type { Work, WorkHooks, WorkResult } from './work'

const RECIPES: Record<Mode, Recipe> = {
  photoToVideo: newVideo,
  textToVideo: newVideo,
  transition: newVideo,
  fusion: newVideo,
  motionControl: fromVideo,
  videoEdit: fromVideo,
  upscale: fromVideo,
  extend,
  editImage,
  audio: soundtrack
}

function removeFolder(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true })
}

async function framedPlan(work: Work, studio: Studio, output: Size): Promise<Shot[] | null> {
  const { shotPlan: plan, inputs } = work
  const photo = inputs.find(({ role }) => role === 'image')
  if (!plan || !photo || plan.every(({ framing }) => framing)) return plan
  const { framings } = await studio.analysePhoto(smallestPathOf(photo))
  return frameShots(plan, framings, { photo, output })
}

async function produce(work: Work, studio: Studio, hooks: WorkHooks): Promise<WorkResult> {
  const found = studio.find(work.modelId)
  if (!found) throw new UserFacingError('model_unavailable', 'That model is no longer offered.')
  const split = trackProgress(hooks.onProgress, work.shotPlan?.length ?? 0)
  const size = outputSize(work.resolution, work.aspect, shapingInput(work.mode, work.inputs))
  const shotPlan = await framedPlan(work, studio, size)
  const production = {
    work: { ...work, shotPlan },
    provider: found.provider,
    limits: found.offer.clips,
    size,
    fps: work.fps ?? DEFAULT_FPS,
    signal: hooks.signal
  }
  const made = await RECIPES[work.mode](production, split)
  const files = await sideBySide(production, (running) =>
    made.map((file) => checkResult(running, file))
  )
  return { files, shotPlan }
}

/**
 * Takes a job from its inputs to checked results. Run again on the same folder, it carries on from
 * what is finished there, and reattaches to calls that a provider is still working on.
 */
export async function runWork(work: Work, studio: Studio, hooks: WorkHooks): Promise<WorkResult> {
  try {
    const result = await produce(work, studio, hooks)
    await removeFolder(callsFolder(work))
    return result
  } catch (error) {
    hooks.signal.throwIfAborted()
    const fault = explainFullDisk(error)
    // Such a job is over, and a model's own files can hold its prompt.
    if (fault instanceof UserFacingError) await removeFolder(callsFolder(work))
    throw fault
  } finally {
    await removeFolder(partsFolder(work))
  }
}
