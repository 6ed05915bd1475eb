import {
  enhanceResultSchema,
  installSchema,
  modelSchema,
  photoAnalysisSchema,
  purchaseResultSchema,
  shotsResultSchema,
  walletDetailsSchema,
  type EnhanceRequest,
  type Install,
  type Model,
  type NewInstall,
  type PhotoAnalysis,
  type PurchaseRequest,
  type Shot,
  type ShotsRequest,
  type WalletDetails
} from '@photovideo/domain'
import { jobsApi, type JobsApi } from './jobs'
import { fileForm } from './multipart'
import { outputsApi, type OutputsApi } from './outputs'
import { openTransport, type Connection } from './transport'

/** Every call throws `ApiError` or `NetworkError`, and every answer is validated. */
export interface Api {
  installs: { create(install: NewInstall): Promise<Install>; eraseData(id: string): Promise<void> }
  models: { list(): Promise<Model[]> }
  wallet: { get(): Promise<WalletDetails> }
  jobs: JobsApi
  outputs: OutputsApi
  prompts: {
    enhance(request: EnhanceRequest): Promise<string>
    planShots(request: ShotsRequest): Promise<Shot[]>
  }
  photos: { analyse(smallCopy: Uint8Array, signal?: AbortSignal): Promise<PhotoAnalysis> }
  purchases: { submit(purchase: PurchaseRequest): Promise<WalletDetails> }
}

export function connectApi(connection: Connection): Api {
  const transport = openTransport(connection)
  const { ask, tell } = transport
  return {
    installs: {
      create: (json) =>
        ask({ method: 'POST', path: '/installs', json, anonymous: true }, installSchema),
      eraseData: (id) => tell({ method: 'DELETE', path: `/installs/${id}/data` })
    },
    models: {
      list: () => ask({ method: 'GET', path: '/models', anonymous: true }, modelSchema.array())
    },
    wallet: { get: () => ask({ method: 'GET', path: '/wallet' }, walletDetailsSchema) },
    jobs: jobsApi(transport),
    outputs: outputsApi(transport),
    prompts: {
      enhance: async (json) =>
        (await ask({ method: 'POST', path: '/prompt/enhance', json }, enhanceResultSchema))
          .enhancedPrompt,
      planShots: async (json) =>
        (await ask({ method: 'POST', path: '/prompt/shots', json }, shotsResultSchema)).shotPlan
    },
    photos: {
      analyse: (smallCopy, signal) =>
        ask(
          { method: 'POST', path: '/photos/analysis', raw: fileForm(smallCopy), signal },
          photoAnalysisSchema
        )
    },
    purchases: {
      submit: async (json) =>
        (await ask({ method: 'POST', path: '/purchases', json }, purchaseResultSchema)).wallet
    }
  }
}
