import { randomUUID } from 'node:crypto'
import { createWriteStream, existsSync } from 'node:fs'
import { mkdir, rename, rm } from 'node:fs/promises'
import { dirname, extname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import envPaths from 'env-paths'
import { contentHash } from './contentHash'
import { DEPTH_MODELS, type DepthModel } from './depthModels'

export interface DownloadProgress {
  name: string
  receivedBytes: number
  totalBytes: number
}

export interface WeightsOptions {
  onProgress?(progress: DownloadProgress): void
}

export type DepthReadiness = { ready: true; name: string } | { ready: false; reason: string }

const STALL_MS = 20_000

function weightsFolder(): string {
  return process.env.PHOTOVIDEO_WEIGHTS_DIR || envPaths('photovideo', { suffix: '' }).cache
}

export function weightsPath(model: DepthModel): string {
  return join(weightsFolder(), model.id + extname(model.weights.file))
}

async function download(model: DepthModel, to: string, options: WeightsOptions): Promise<void> {
  const { repository, revision, file, bytes } = model.weights
  const hub = (process.env.HF_ENDPOINT || 'https://huggingface.co').replace(/\/+$/, '')
  const stall = new AbortController()
  const timer = setTimeout(() => stall.abort(new Error('the download stalled')), STALL_MS)
  try {
    const url = `${hub}/${repository}/resolve/${revision}/${file}`
    const { ok, status, body } = await fetch(url, { signal: stall.signal })
    if (!ok || !body) {
      await body?.cancel()
      throw new Error(`the model hub answered ${status}`)
    }
    await mkdir(dirname(to), { recursive: true })
    await pipeline(async function* () {
      let receivedBytes = 0
      for await (const chunk of body as AsyncIterable<Uint8Array>) {
        timer.refresh()
        receivedBytes += chunk.length
        if (receivedBytes > bytes) throw new Error('the download is larger than the model')
        options.onProgress?.({ name: model.name, receivedBytes, totalBytes: bytes })
        yield chunk
      }
    }, createWriteStream(to))
  } finally {
    clearTimeout(timer)
  }
}

/** The path of a model's verified weights, downloaded unless they are already there. */
export async function obtainWeights(model: DepthModel, options: WeightsOptions): Promise<string> {
  const path = weightsPath(model)
  const isIntact = async (file: string): Promise<boolean> =>
    (await contentHash(file)) === model.weights.sha256
  if (existsSync(path) && (await isIntact(path))) return path
  const partial = `${path}.${randomUUID()}.part`
  try {
    await download(model, partial, options)
    if (!(await isIntact(partial))) throw new Error('the download has the wrong checksum')
    await rename(partial, path)
    return path
  } finally {
    await rm(partial, { force: true })
  }
}

function describeFault(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  const unreachable = error instanceof TypeError && error.cause
  return unreachable ? 'the model hub could not be reached' : error.message
}

/**
 * Tries each model until `use` succeeds. Those on disk go first, so a hub that refuses the
 * preferred model is asked once, not at every start.
 */
export async function firstUsableModel(
  use: (model: DepthModel) => Promise<unknown>,
  models = DEPTH_MODELS
): Promise<DepthReadiness> {
  const missing = (model: DepthModel): number => (existsSync(weightsPath(model)) ? 0 : 1)
  const faults: string[] = []
  for (const model of models.toSorted((a, b) => missing(a) - missing(b))) {
    try {
      await use(model)
      return { ready: true, name: model.name }
    } catch (error) {
      faults.push(`${model.name}: ${describeFault(error)}`)
    }
  }
  const fix =
    'Restart the server with access to huggingface.co, or set HF_ENDPOINT to a mirror or ' +
    'PHOTOVIDEO_WEIGHTS_DIR to a folder that holds the weights.'
  return { ready: false, reason: `The server has no depth model (${faults.join('; ')}). ${fix}` }
}

/** Downloads and verifies one model's weights, without loading them. */
export function ensureDepthWeights(options: WeightsOptions = {}): Promise<DepthReadiness> {
  return firstUsableModel((model) => obtainWeights(model, options))
}
