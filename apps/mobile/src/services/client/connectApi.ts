import {
  enhanceResultSchema,
  exportSchema,
  feedSchema,
  installSchema,
  jobSchema,
  modelSchema,
  outputSchema,
  photoAnalysisSchema,
  purchaseResultSchema,
  uploadStateSchema,
  walletDetailsSchema,
  type EnhanceRequest,
  type ExportFormat,
  type ExportedFiles,
  type Feed,
  type Install,
  type Job,
  type Model,
  type NewInstall,
  type NewJob,
  type Output,
  type PhotoAnalysis,
  type PurchaseRequest,
  type RetakeRequest,
  type RetryRequest,
  type Role,
  type UploadState,
  type WalletDetails
} from '@photovideo/domain'
import { request, type Connection, type RequestOptions } from './request'

/** For calls that wait on work: checking an upload, making a GIF, deleting everything. */
const SLOW = { timeLimitMs: 5 * 60_000 }

export interface InputPlace {
  jobId: string
  role: Role
  index: number
}

export interface Api {
  installs: {
    create(install: NewInstall): Promise<Install>
    deleteData(installId: string): Promise<void>
  }
  models: { list(): Promise<Model[]> }
  wallet: { get(): Promise<WalletDetails> }
  jobs: {
    feed(since?: string): Promise<Feed>
    get(id: string): Promise<Job>
    create(order: NewJob, idempotencyKey: string): Promise<Job>
    retry(id: string, retry: RetryRequest, idempotencyKey: string): Promise<Job>
    retake(id: string, shot: number, retake: RetakeRequest, idempotencyKey: string): Promise<Job>
    sendChunk(
      place: InputPlace,
      offset: number,
      chunk: Uint8Array,
      signal?: AbortSignal
    ): Promise<UploadState>
    outputs(id: string): Promise<Output[]>
    delete(id: string): Promise<void>
  }
  outputs: { export(id: string, format: ExportFormat): Promise<ExportedFiles> }
  prompts: { enhance(prompt: EnhanceRequest): Promise<string> }
  photos: { analyse(photo: Uint8Array): Promise<PhotoAnalysis> }
  purchases: { verify(purchase: PurchaseRequest): Promise<WalletDetails> }
}

/** Every answer is checked against its schema, and its links are made absolute. */
export function connectApi(connection: Connection): Api {
  const call = (method: string, path: string, options?: RequestOptions): Promise<unknown> =>
    request(connection, method, path, options)
  const link = (url: string): string => (url.startsWith('/') ? connection.baseUrl + url : url)
  const linkJob = (job: Job): Job => ({
    ...job,
    thumbnailUrl: job.thumbnailUrl && link(job.thumbnailUrl),
    inputs: job.inputs.map((input) => ({
      ...input,
      previewUrl: input.previewUrl && link(input.previewUrl)
    }))
  })
  const charge = async (path: string, json: unknown, idempotencyKey: string): Promise<Job> =>
    linkJob(jobSchema.parse(await call('POST', path, { json, idempotencyKey })))

  return {
    installs: {
      create: async (json) =>
        installSchema.parse(await call('POST', '/installs', { json, anonymous: true })),
      deleteData: async (installId) =>
        void (await call('DELETE', `/installs/${installId}/data`, SLOW))
    },
    models: {
      list: async () => modelSchema.array().parse(await call('GET', '/models', { anonymous: true }))
    },
    wallet: { get: async () => walletDetailsSchema.parse(await call('GET', '/wallet')) },
    jobs: {
      async feed(since) {
        const feed = feedSchema.parse(
          await call(
            'GET',
            since === undefined ? '/jobs' : `/jobs?since=${encodeURIComponent(since)}`
          )
        )
        return { ...feed, jobs: feed.jobs.map(linkJob) }
      },
      get: async (id) => linkJob(jobSchema.parse(await call('GET', `/jobs/${id}`))),
      create: (order, key) => charge('/jobs', order, key),
      retry: (id, retry, key) => charge(`/jobs/${id}/retry`, retry, key),
      retake: (id, shot, retake, key) => charge(`/jobs/${id}/shots/${shot}/retake`, retake, key),
      async sendChunk({ jobId, role, index }, offset, file, signal) {
        const path = `/jobs/${jobId}/inputs/${role}?index=${index}&offset=${offset}`
        return uploadStateSchema.parse(await call('PUT', path, { ...SLOW, file, signal }))
      },
      async outputs(id) {
        const outputs = outputSchema.array().parse(await call('GET', `/jobs/${id}/outputs`))
        return outputs.map((output) => ({
          ...output,
          url: link(output.url),
          thumbnailUrl: link(output.thumbnailUrl)
        }))
      },
      delete: async (id) => void (await call('DELETE', `/jobs/${id}`))
    },
    outputs: {
      async export(id, format) {
        const { files } = exportSchema.parse(
          await call('POST', `/outputs/${id}/exports`, { ...SLOW, json: { format } })
        )
        return { files: files.map((file) => ({ ...file, url: link(file.url) })) }
      }
    },
    prompts: {
      enhance: async (json) =>
        enhanceResultSchema.parse(await call('POST', '/prompt/enhance', { json })).enhancedPrompt
    },
    photos: {
      analyse: async (file) =>
        photoAnalysisSchema.parse(await call('POST', '/photos/analysis', { file }))
    },
    purchases: {
      verify: async (json) =>
        purchaseResultSchema.parse(await call('POST', '/purchases', { json })).wallet
    }
  }
}
