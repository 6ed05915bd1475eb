import { BUILT_IN_MODELS, type Model } from '@photovideo/domain'
import { useQuery } from '@tanstack/react-query'
import { modelsQuery } from '@/services/models'

/** The bundled built-in models stand in until the server has been reached once. */
export function useModels(): readonly Model[] {
  return useQuery(modelsQuery).data ?? BUILT_IN_MODELS
}
