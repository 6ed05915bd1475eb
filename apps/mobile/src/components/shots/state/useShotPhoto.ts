import type { PhotoAnalysis, ShotPhoto } from '@photovideo/domain'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useOnline } from '@/hooks/useOnline'
import { api } from '@/services/api'
import { fitInside } from '../model/film'
import { smallCopy } from './smallCopy'

const LONGEST_SIDE = 1280

export interface LocatedPhoto extends ShotPhoto {
  /** Empty while the file is being looked up. */
  uri: string
}

/** What the canvases draw from. */
export interface Footage {
  /** An encoded small copy of the photo. */
  picture?: Uint8Array
  /** A base64 grey PNG. */
  depth?: string
}

export interface ShotPhotoState {
  footage: Footage
  analysis?: PhotoAnalysis
  /** `plain`: the server has not seen the photo, so framings are the plain ones. */
  status: 'noPhoto' | 'opening' | 'unreadable' | 'reading' | 'plain' | 'ready'
  retry(): void
}

const ONCE = { staleTime: Infinity, structuralSharing: false } as const

/** Makes a small copy of the photo on the device and, if asked, has the server read it for free. */
export function useShotPhoto(photo: LocatedPhoto | null, analysed: boolean): ShotPhotoState {
  const online = useOnline()
  const copy = useQuery({
    ...ONCE,
    queryKey: ['smallCopy', photo?.id],
    networkMode: 'always',
    retry: false,
    queryFn: photo?.uri
      ? () => {
          const side = Math.min(LONGEST_SIDE, Math.max(photo.width, photo.height))
          const box = { width: side, height: side }
          return smallCopy(photo.uri, fitInside(photo.width / photo.height, box))
        }
      : skipToken
  })
  const picture = copy.data
  const reading = useQuery({
    ...ONCE,
    queryKey: ['photoAnalysis', photo?.id],
    queryFn: picture && analysed && online ? () => api.photos.analyse(picture) : skipToken
  })
  const depth = reading.data?.depth?.png

  function status(): ShotPhotoState['status'] {
    if (!photo) return 'noPhoto'
    if (!picture) return copy.isError ? 'unreadable' : 'opening'
    if (reading.data) return 'ready'
    return reading.isFetching ? 'reading' : 'plain'
  }

  return {
    footage: useMemo(() => ({ picture, depth }), [picture, depth]),
    analysis: reading.data,
    status: status(),
    retry: () => void (picture ? reading : copy).refetch()
  }
}
