import {
  exportSchema,
  outputSchema,
  type ExportedFiles,
  type ExportFormat,
  type Output
} from '@photovideo/domain'
import type { Transport } from './transport'

export interface OutputsApi {
  list(jobId: string): Promise<Output[]>
  export(outputId: string, format: ExportFormat): Promise<ExportedFiles['files']>
}

const EXPORT_TIMEOUT_MS = 600_000

export function outputsApi({ ask, resolve }: Transport): OutputsApi {
  return {
    async list(jobId) {
      const outputs = await ask(
        { method: 'GET', path: `/jobs/${jobId}/outputs` },
        outputSchema.array()
      )
      return outputs.map((output) => ({
        ...output,
        url: resolve(output.url),
        thumbnailUrl: resolve(output.thumbnailUrl)
      }))
    },
    async export(outputId, format) {
      const path = `/outputs/${outputId}/exports`
      const { files } = await ask(
        { method: 'POST', path, json: { format }, timeoutMs: EXPORT_TIMEOUT_MS },
        exportSchema
      )
      return files.map((file) => ({ ...file, url: resolve(file.url) }))
    }
  }
}
