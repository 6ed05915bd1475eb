import { defaultModel, type Job, type Mode, type Model, type NewInput } from '@photovideo/domain'
import { eventually, type accountOf } from './device'

type Account = Awaited<ReturnType<typeof accountOf>>

/** Orders a small job past the Composer, for tests of what comes after it. */
export async function placeJob(
  account: Account,
  mode: Mode = 'textToVideo',
  inputs: NewInput[] = [],
  extra = {}
) {
  const model = defaultModel(await account.call<Model[]>('/models'), mode)!
  const seconds = mode === 'textToVideo' ? 2 : undefined
  return account.call<Job>('/jobs', {
    mode,
    modelId: model.id,
    prompt: 'a secret lighthouse',
    resolution: '480p',
    seconds,
    inputs,
    ...extra
  })
}

export async function finishedJob(...order: Parameters<typeof placeJob>) {
  const { id } = await placeJob(...order)
  return eventually(async () => {
    const job = await order[0].call<Job>(`/jobs/${id}`)
    expect(job.status).toBe('succeeded')
    return job
  })
}
