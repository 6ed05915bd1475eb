import {
  editPlan,
  frameShots,
  priceRetake,
  shotStage,
  type Job,
  type PlanCommand,
  type Shot
} from '@photovideo/domain'
import { useMutation } from '@tanstack/react-query'
import { useMemo, useRef, useState } from 'react'
import { isRefusal } from '@/lib/errors'
import { newId } from '@/lib/ids'
import { api } from '@/services/api'
import { addJob } from '@/services/feed'
import { showChargeError } from '@/services/storeGate'
import type { FilmSetting } from './useFilm'
import { useShotPhoto, type ShotPhotoState } from './useShotPhoto'

export interface Retake {
  plan: readonly Shot[]
  photo: ShotPhotoState
  price: number
  changed: boolean
  sending: boolean
  run(command: PlanCommand): void
  send(): void
}

function fingerprint({ prompt, move, join, framing }: Shot): string {
  return JSON.stringify([prompt, move, join, framing?.x, framing?.y, framing?.zoom])
}

/** One shot of a finished job, as it is being changed, priced and sent to be made again. */
export function useRetake(
  job: Job,
  original: readonly Shot[],
  index: number,
  setting: FilmSetting,
  onStarted: (retake: Job) => void
): Retake {
  const photo = useShotPhoto(setting.photo, true)
  const [edited, setEdited] = useState(original)
  const suggestions = photo.analysis?.framings
  const plan = useMemo(
    () => (setting.photo ? frameShots(edited, suggestions ?? [], shotStage(setting)) : edited),
    [edited, suggestions, setting]
  )
  const shot = plan[index]!
  const order = { ...job, seconds: job.seconds ?? undefined, fps: job.fps ?? undefined }
  const price = priceRetake(order, setting.model, plan, index)

  // A request that got no reply keeps its key, so that sending it again cannot charge twice.
  const unanswered = useRef<{ body: string; key: string } | null>(null)
  const sending = useMutation({
    mutationFn() {
      const request = { shot, expectedCost: price }
      const body = JSON.stringify(request)
      if (unanswered.current?.body !== body) unanswered.current = { body, key: newId() }
      return api.jobs.retake(job.id, index, request, unanswered.current.key)
    },
    onSuccess(retake) {
      addJob(retake)
      onStarted(retake)
    },
    onError(error) {
      if (isRefusal(error)) unanswered.current = null
      void showChargeError(error)
    }
  })

  return {
    plan,
    photo,
    price,
    changed: fingerprint(shot) !== fingerprint(original[index]!),
    sending: sending.isPending,
    run: (command) => setEdited((before) => editPlan(before, command)),
    send: () => sending.mutate()
  }
}
