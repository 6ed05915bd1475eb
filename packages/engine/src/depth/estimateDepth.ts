import { UserFacingError } from '@photovideo/domain'
import { openPicture } from '@photovideo/media'
import type { Sharp } from 'sharp'
import { readPixels, toSharp, uprightSize, type Plane, type RgbPixels } from '../planes/pixels'
import { connectWorker, type WorkerCalls } from '../threads/workerCalls'
import { contentHash } from './contentHash'
import type { DepthCalls, WeightsFile } from './depth.worker'
import type { DepthMap } from './depthMap'
import type { DepthModel } from './depthModels'
import { turnTelemetryOff } from './network'
import { networkSize } from './networkSize'
import {
  firstUsableModel,
  obtainWeights,
  type DepthReadiness,
  type WeightsOptions
} from './weights'

export interface DepthSurvey {
  /** Its edges are the picture's own: for cutting things out. */
  outlined: Plane
  grown: DepthMap
}

/** The map's side, against the network's input. */
const MAP_SCALE = 1.5
const CACHED_MAPS = 16

let preparation: Promise<DepthReadiness> | undefined
let running:
  { worker: WorkerCalls<DepthCalls>; model: DepthModel; weights: WeightsFile } | undefined
const recentMaps = new Map<string, Promise<DepthSurvey>>()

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

/** Remembers nothing of the picture. */
export async function measureDepth(source: Sharp): Promise<DepthSurvey> {
  const readiness = await prepareDepth()
  if (!readiness.ready) throw new UserFacingError('model_unavailable', readiness.reason)
  const { worker, model, weights } = running!
  const size = networkSize(await uprightSize(source), model.patches)
  const scaled = (picture: Sharp, scale: number): Promise<RgbPixels> =>
    readPixels(picture.resize(size.width * scale, size.height * scale, { fit: 'fill' }))
  const fine = await scaled(source.clone(), MAP_SCALE)
  const [input, coarse] = await Promise.all([scaled(toSharp(fine), 1), scaled(toSharp(fine), 0.5)])
  return worker.call('estimate', weights, input, { coarse, fine })
}

/** Shots and retakes of one photo share one survey, so callers must not change it. */
export async function surveyDepth(picture: string | Buffer): Promise<DepthSurvey> {
  const key = await contentHash(picture)
  const map = recentMaps.get(key) ?? openPicture(picture).then(measureDepth)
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

export async function estimateDepth(picture: string | Buffer): Promise<DepthMap> {
  return (await surveyDepth(picture)).grown
}
