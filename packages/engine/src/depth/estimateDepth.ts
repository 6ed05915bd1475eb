import { UserFacingError } from '@photovideo/domain'
import { openPicture } from '@photovideo/media'
import type { Sharp } from 'sharp'
import { readPixels, toSharp, uprightSize, type Plane, type RgbPixels } from '../planes/pixels'
import { connectWorker, type WorkerCalls } from '../threads/workerCalls'
import { contentHash } from './contentHash'
import type { DepthCalls, WeightsFile } from './depth.worker'
import type { DepthMap } from './depthMap'
import type { DepthModel } from './depthModels'
import { networkSize, turnTelemetryOff } from './network'
import {
  firstUsableModel,
  obtainWeights,
  type DepthReadiness,
  type WeightsOptions
} from './weights'

/** A picture's depth, with the small copy of the picture that it lies on. */
export interface DepthSurvey {
  picture: RgbPixels
  /** Its edges are the picture's own: for cutting things out. */
  outlined: Plane
  grown: DepthMap
}

/** The map's side, against the network's input. */
const MAP_SCALE = 1.5
const CACHED_MAPS = 32

let preparation: Promise<DepthReadiness> | undefined
let running:
  { worker: WorkerCalls<DepthCalls>; model: DepthModel; weights: WeightsFile } | undefined
const recentMaps = new Map<string, Promise<DepthMap>>()

async function prepare(options: WeightsOptions): Promise<DepthReadiness> {
  turnTelemetryOff()
  const worker = connectWorker<DepthCalls>(new URL('./depth.worker.ts', import.meta.url))
  const readiness = await firstUsableModel(async (model) => {
    const weights = { modelId: model.id, path: await obtainWeights(model, options) }
    await worker.call('trial', weights)
    running = { worker, model, weights }
  })
  if (!readiness.ready) await worker.close()
  return readiness
}

/** Downloads, verifies, loads and tries a depth model, once for the process. It never rejects. */
export function prepareDepth(options: WeightsOptions = {}): Promise<DepthReadiness> {
  return (preparation ??= prepare(options))
}

export async function surveyDepth(source: Sharp): Promise<DepthSurvey> {
  const readiness = await prepareDepth()
  if (!readiness.ready) throw new UserFacingError('model_unavailable', readiness.reason)
  const { worker, model, weights } = running!
  const size = networkSize(await uprightSize(source), model.patches)
  const [width, height] = [size.width * MAP_SCALE, size.height * MAP_SCALE]
  const fine = await readPixels(source.clone().resize(width, height, { fit: 'fill' }))
  const coarse = await readPixels(toSharp(fine).resize({ ...size, fit: 'fill' }))
  return { picture: fine, ...(await worker.call('estimate', weights, { coarse, fine })) }
}

/** Shots and retakes of one photo share one map, so callers must not change it. */
export async function estimateDepth(picture: string | Buffer): Promise<DepthMap> {
  const key = await contentHash(picture)
  const map =
    recentMaps.get(key) ??
    openPicture(picture)
      .then(surveyDepth)
      .then(({ grown }) => grown)
  recentMaps.delete(key)
  recentMaps.set(key, map)
  if (recentMaps.size > CACHED_MAPS) recentMaps.delete(recentMaps.keys().next().value!)
  try {
    return await map
  } catch (error) {
    recentMaps.delete(key)
    throw error
  }
}
