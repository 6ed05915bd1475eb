import {
  feedSchema,
  jobSchema,
  uploadStateSchema,
  type Feed,
  type Job,
  type NewJob,
  type RetakeRequest,
  type RetryRequest,
  type Role,
  type UploadState
} from '@photovideo/domain'
import { fileForm } from './multipart'
import type { Transport } from './transport'

export interface InputAddress {
  jobId: string
  role: Role
  index: number
}

/** Calls that charge take a key: repeat the call with the same key and it charges once. */
export interface JobsApi {
  create(order: NewJob, idempotencyKey: string): Promise<Job>
  get(id: string): Promise<Job>
  feed(since?: string, signal?: AbortSignal): Promise<Feed>
  retry(id: string, body: RetryRequest, idempotencyKey: string): Promise<Job>
  retake(id: string, shotIndex: number, body: RetakeRequest, idempotencyKey: string): Promise<Job>
  remove(id: string): Promise<void>
  sendChunk(
    input: InputAddress,
    offset: number,
    chunk: Uint8Array,
    signal?: AbortSignal
  ): Promise<UploadState>
}

/** The last chunk's answer waits for the whole file to be checked. */
const CHUNK_TIMEOUT_MS = 180_000

export function jobsApi({ ask, tell, resolve }: Transport): JobsApi {
  const withLinks = (job: Job): Job => ({
    ...job,
    thumbnailUrl: job.thumbnailUrl && resolve(job.thumbnailUrl),
    inputs: job.inputs.map((input) => ({
      ...input,
      previewUrl: input.previewUrl && resolve(input.previewUrl)
    }))
  })
  const charge = async (path: string, json: unknown, idempotencyKey: string): Promise<Job> =>
    withLinks(await ask({ method: 'POST', path, json, idempotencyKey }, jobSchema))

  return {
    create: (order, key) => charge('/jobs', order, key),
    retry: (id, body, key) => charge(`/jobs/${id}/retry`, body, key),
    retake: (id, shotIndex, body, key) =>
      charge(`/jobs/${id}/shots/${shotIndex}/retake`, body, key),
    get: async (id) => withLinks(await ask({ method: 'GET', path: `/jobs/${id}` }, jobSchema)),
    remove: (id) => tell({ method: 'DELETE', path: `/jobs/${id}` }),
    async feed(since, signal) {
      const path = since ? `/jobs?since=${encodeURIComponent(since)}` : '/jobs'
      const feed = await ask({ method: 'GET', path, signal }, feedSchema)
      return { ...feed, jobs: feed.jobs.map(withLinks) }
    },
    sendChunk({ jobId, role, index }, offset, chunk, signal) {
      const path = `/jobs/${jobId}/inputs/${role}?index=${index}&offset=${offset}`
      const raw = fileForm(chunk)
      return ask(
        { method: 'PUT', path, raw, signal, timeoutMs: CHUNK_TIMEOUT_MS },
        uploadStateSchema
      )
    }
  }
}
