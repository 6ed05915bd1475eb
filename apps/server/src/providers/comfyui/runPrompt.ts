import { randomUUID } from 'node:crypto'
import { openAsBlob } from 'node:fs'
import { extname } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import type { ClipRequest, Mode, UserFacingError } from '@photovideo/domain'
import { z } from 'zod'
import type { RemoteContext } from '../remote/adapter'
import type { Endpoint } from '../remote/endpoint'
import {
  CallFailed,
  contentBlocked,
  isPassing,
  isRefusal,
  providerFailed,
  wasTurnedAway
} from '../remote/failures'
import { retrying } from '../remote/retrying'
import { filesBySlot, seedOf } from '../remote/slots'
import { ComfyApi, type PromptState, type StoredFile } from './comfyApi'
import { LiveEvents } from './liveEvents'
import { fillWorkflow, type Graph } from './workflow'

const POLL_MS = 750
const CANCEL_POLL_MS = 200
/** ComfyUI forgets its queue when it restarts. A prompt that is lost twice may be what kills it. */
const SUBMISSIONS = 2

type Finished = Extract<PromptState, { is: 'finished' }>

const rejectionSchema = z.object({
  node_errors: z.record(z.string(), z.object({ class_type: z.string() }))
})

/** Videos are listed under `images` too, so only the name tells a result from a still beside it. */
function resultPattern(mode: Mode): RegExp {
  if (mode === 'editImage') return /\.(png|jpe?g|webp)$/i
  return mode === 'audio' ? /\.(flac|wav|mp3|opus|m4a)$/i : /\.(mp4|webm|mov|mkv)$/i
}

function describeRejection(error: unknown): unknown {
  if (!(error instanceof CallFailed) || error.status !== 400) return error
  const nodes = Object.values(rejectionSchema.safeParse(error.body()).data?.node_errors ?? {})
  const where = nodes.map((node) => node.class_type).join(', ')
  return providerFailed(`rejected the workflow${where && ` at ${where}`}`)
}

function describeFailure({ error }: Finished): UserFacingError {
  if (!error) return providerFailed('stopped the job')
  if (isRefusal([error.exception_type, error.exception_message])) return contentBlocked()
  return providerFailed(`failed in ${String(error.node_type)} (${String(error.exception_type)})`)
}

/** Stops the prompt if it has not ended, then empties its files and drops its record. */
async function tidyUp(
  api: ComfyApi,
  id: string,
  uploads: StoredFile[],
  signal: AbortSignal
): Promise<void> {
  await api.dequeue(id)
  let state = await api.stateOf(id)
  while (state.is === 'running') {
    await api.interrupt(id)
    await sleep(CANCEL_POLL_MS, undefined, { signal })
    state = await api.stateOf(id)
  }
  const made = state.is === 'finished' ? state.files.filter(({ type }) => type !== 'input') : []
  await api.forget(id)
  // No route deletes a file.
  for (const file of [...uploads, ...made]) await api.write(file, new Blob([]))
}

/** Takes one clip through ComfyUI, or picks up the prompt that an earlier worker left there. */
export async function runPrompt(
  endpoint: Endpoint,
  template: Graph,
  request: ClipRequest,
  { signal, memo, onProgress, afterwards }: RemoteContext
): Promise<void> {
  const earlierId = await memo.read()
  const id = earlierId || randomUUID()
  if (!earlierId) await memo.write(id)

  const subfolder = `photovideo/${id}`
  const uploads = [...filesBySlot(request)].map(([slot, { path }]) => ({
    slot,
    path,
    stored: { filename: slot + extname(path), subfolder, type: 'input' }
  }))
  const { prompt, size, frames, fps } = request
  const values = {
    ...{ prompt, seed: seedOf(request), ...size, frames, fps, seconds: frames / fps },
    ...Object.fromEntries(
      uploads.map((each) => [each.slot, `${subfolder}/${each.stored.filename}`])
    )
  }
  const graph = fillWorkflow(template, values, `${subfolder}/result`)
  const api = new ComfyApi(endpoint, signal)
  const events = new LiveEvents(endpoint, id, graph, onProgress)
  const stored = uploads.map((upload) => upload.stored)
  afterwards((later) => tidyUp(new ComfyApi(endpoint, later), id, stored, later))

  async function submit(): Promise<void> {
    for (const upload of uploads) await api.write(upload.stored, await openAsBlob(upload.path))
    await events.connect()
    try {
      await retrying(() => api.submit(id, graph), signal, wasTurnedAway)
    } catch (error) {
      if (!isPassing(error)) throw describeRejection(error)
      // It may have arrived all the same, which the queue and the history will show.
      await sleep(POLL_MS, undefined, { signal })
    }
  }

  async function waitUntilFinished(): Promise<Finished> {
    for (let submissions = 0; ;) {
      const state = await api.stateOf(id)
      if (state.is === 'finished') return state
      if (state.is !== 'unknown') {
        void events.connect()
        await events.nextChange(POLL_MS, signal)
      } else if (submissions++ < SUBMISSIONS) await submit()
      else throw providerFailed('lost the job twice')
    }
  }

  const outcome = await waitUntilFinished().finally(() => events.close())
  if (!outcome.succeeded) throw describeFailure(outcome)
  const result = outcome.files.findLast(
    ({ type, filename }) => type === 'output' && resultPattern(request.mode).test(filename)
  )
  if (!result) throw providerFailed('finished without saving a result')
  await api.download(result, request.outputPath)
}
