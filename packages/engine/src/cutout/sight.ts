import { openPicture, shrinkToFit } from '@photovideo/media'
import { prepareDepth, surveyDepth } from '../depth/estimateDepth'
import { readPixels, uprightSize, type Plane, type RgbPixels } from '../planes/pixels'
import { connectWorker, type WorkerCalls } from '../threads/workerCalls'
import type { SceneReading } from './readScene'
import type { SightCalls } from './sight.worker'

const SMALL_SIDE = 512

let worker: WorkerCalls<SightCalls> | undefined

/** The process's one thread for people and subjects. Its calls are all short. */
export function sight(): WorkerCalls<SightCalls> {
  return (worker ??= connectWorker<SightCalls>(new URL('./sight.worker.ts', import.meta.url)))
}

export async function smallCopy(source: string | Buffer): Promise<RgbPixels> {
  const picture = await openPicture(source)
  const size = shrinkToFit(await uprightSize(picture), SMALL_SIDE)
  return readPixels(picture.resize({ ...size, fit: 'fill' }))
}

export async function depthIfAny(path: string): Promise<Plane | null> {
  return (await prepareDepth()).ready ? (await surveyDepth(path)).outlined : null
}

/** A stored picture's people and subject, on its small copy. Depth is null without the model. */
export async function lookAt(
  path: string
): Promise<SceneReading & { picture: RgbPixels; depth: Plane | null }> {
  const eyes = sight()
  const [picture, depth] = await Promise.all([smallCopy(path), depthIfAny(path)])
  return { picture, depth, ...(await eyes.call('readScene', picture, depth)) }
}
