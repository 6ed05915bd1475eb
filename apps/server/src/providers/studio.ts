import type { EnhanceRequest, Model, PhotoAnalysis, Shot, ShotsRequest } from '@photovideo/domain'
import type { Offer, Provider } from './provider'

export interface StudioOptions {
  modelsFile?: string
  standIn?: { forceFailure: boolean; stepMs?: number }
}

/** Every model that this process can call, behind one door. */
export interface Studio {
  /** In order of preference, disabled ones included. */
  models(): Model[]
  find(modelId: string): { offer: Offer; provider: Provider } | undefined
  holdsProviderKey: boolean
  /** The chat model that writes prompts and plans, if the operator named one. */
  writer?: { model: string; fault(): string | undefined }
  enhance(request: EnhanceRequest): Promise<string>
  planShots(request: ShotsRequest): Promise<Shot[]>
  analysePhoto(photo: Buffer | string): Promise<PhotoAnalysis>
  close(): Promise<void>
}
