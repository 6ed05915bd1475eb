import { setTimeout as sleep } from 'node:timers/promises'
import { z } from 'zod'
import type { RemoteContext } from '../remote/adapter'
import { TRANSFER_TIMEOUT_MS, type Endpoint } from '../remote/endpoint'
import {
  CallFailed,
  contentBlocked,
  isPassing,
  isRefusal,
  providerFailed
} from '../remote/failures'
import { retrying, withGrace } from '../remote/retrying'
import { estimateProgress } from './estimateProgress'
import { sendOnce } from './sendOnce'

const FIRST_POLL_MS = 100
const POLL_MS = 300
/** A create that is cut off leaves a job whose id nobody knows, so a stop waits for its answer. */
const CREATE_GRACE_MS = 3000
const ID_PREFIX = 'id:'
const FAILED = ['failed', 'cancelled', 'canceled', 'expired', 'deleted']

const videoSchema = z.object({
  id: z.string().min(1),
  status: z.string(),
  progress: z.number().nullish(),
  error: z.unknown().optional()
})
type Video = z.infer<typeof videoSchema>

function hasStatus(error: unknown, status: number): boolean {
  return error instanceof CallFailed && error.status === status
}

async function createOrReattach(
  endpoint: Endpoint,
  body: object,
  context: RemoteContext
): Promise<string> {
  const noted = await context.memo.read()
  if (noted?.startsWith(ID_PREFIX)) return noted.slice(ID_PREFIX.length)
  const signal = withGrace(context.signal, CREATE_GRACE_MS)
  const call = { body, signal, timeoutMs: TRANSFER_TIMEOUT_MS }
  const { id } = await sendOnce(() => endpoint.json('/v1/videos', videoSchema, call), context)
  await context.memo.write(ID_PREFIX + id)
  return id
}

async function readVideo(endpoint: Endpoint, path: string, signal: AbortSignal): Promise<Video> {
  try {
    return await endpoint.json(path, videoSchema, { signal })
  } catch (error) {
    // vLLM-Omni answers for a failed job with an error status, and the job as the body.
    const video = error instanceof CallFailed && videoSchema.safeParse(error.body()).data
    if (video && FAILED.includes(video.status)) return video
    throw hasStatus(error, 404) ? providerFailed('lost the job') : error
  }
}

/** LiteLLM has no such route, and vLLM-Omni answers 409 until the job has stopped. */
function erase(endpoint: Endpoint, path: string, signal: AbortSignal): Promise<void> {
  const attempt = (): Promise<void> => endpoint.send(path, { method: 'DELETE', signal })
  return retrying(attempt, signal, (error) => isPassing(error) || hasStatus(error, 409))
}

export async function makeVideo(
  endpoint: Endpoint,
  body: object,
  outputPath: string,
  context: RemoteContext
): Promise<void> {
  const { signal } = context
  const path = `/v1/videos/${encodeURIComponent(await createOrReattach(endpoint, body, context))}`
  context.afterwards((later) => erase(endpoint, path, later))

  const estimate = estimateProgress(context.expectedSeconds)
  for (let waitMs = FIRST_POLL_MS; ; waitMs = Math.min(waitMs * 1.5, POLL_MS)) {
    const video = await retrying(() => readVideo(endpoint, path, signal), signal)
    if (video.status === 'completed') break
    if (FAILED.includes(video.status)) {
      throw isRefusal(video.error) ? contentBlocked() : providerFailed('could not make the video')
    }
    context.onProgress(video.progress ? Math.min(video.progress, 99) / 100 : estimate())
    await sleep(waitMs, undefined, { signal })
  }

  // The file can appear a moment after the status says that it is there.
  let earlyTries = 4
  await retrying(
    () => endpoint.download(`${path}/content`, outputPath, signal),
    signal,
    (error) => isPassing(error) || (hasStatus(error, 404) && earlyTries-- > 0)
  )
}
