import { useQuery } from '@tanstack/react-query'
import { sourceId, type DraftInput } from '@/lib/draft'
import { isRefusal } from '@/lib/errors'
import { api } from '@/services/api'
import { keptFileUri } from '@/services/keptFiles'

async function locate({ source }: DraftInput): Promise<string | null> {
  if (source.kind === 'file') return keptFileUri(source.fileId)
  try {
    if (source.kind === 'input') {
      const { inputs } = await api.jobs.get(source.jobId)
      return inputs.find(({ id }) => id === source.id)?.previewUrl ?? null
    }
    const output = (await api.outputs.list(source.jobId)).find(({ id }) => id === source.id)
    return output?.thumbnailUrl ?? null
  } catch (error) {
    if (isRefusal(error)) return null
    throw error
  }
}

/**
 * A picked file's address, or a picture of what the server holds. Undefined while it is unknown, and
 * null once it is gone.
 */
export function useInputUri(input: DraftInput | undefined): string | null | undefined {
  return useQuery({
    queryKey: ['inputUri', input && sourceId(input)],
    queryFn: () => locate(input!),
    enabled: input !== undefined,
    networkMode: input?.source.kind === 'file' ? 'always' : 'online',
    staleTime: Infinity,
    gcTime: 0
  }).data
}
