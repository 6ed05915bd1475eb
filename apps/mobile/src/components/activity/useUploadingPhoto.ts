import { MODE_DESCRIPTORS, type Job } from '@photovideo/domain'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useStore } from '@/hooks/useStore'
import { keptFileUri } from '@/services/keptFiles'
import { submissions } from '@/services/submissions'

/** The device's own copy of a job's first photo, until the server has a thumbnail. */
export function useUploadingPhoto({ id, mode }: Job): string | undefined {
  const slot = MODE_DESCRIPTORS[mode].inputs.find(({ kind }) => kind === 'image')
  const fileId = useStore(submissions, (all) => {
    const files = all.find(({ jobId }) => jobId === id)?.files
    return files?.find(({ role }) => role === slot?.role)?.fileId
  })
  const { data } = useQuery({
    queryKey: ['uploadingPhoto', fileId],
    queryFn: fileId ? () => keptFileUri(fileId) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0
  })
  return data ?? undefined
}
