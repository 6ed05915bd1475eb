import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import { useQuery } from '@tanstack/react-query'
import type { Canvases } from './useCanvases'

// Skia's modules look for their WebAssembly as they are imported, so it has to be there first.
async function loadCanvases(): Promise<Canvases> {
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` })
  return import('./canvases')
}

export function useCanvases(): Canvases | null {
  const { data } = useQuery({
    queryKey: ['canvases'],
    queryFn: loadCanvases,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    networkMode: 'offlineFirst'
  })
  return data ?? null
}
