import { MODES, defaultModel, modelSchema, type Mode } from '@photovideo/domain'
import { describe, expect, it } from 'vitest'
import { runWork } from '../pipeline/runWork'
import { newWork, picture, video } from '../pipeline/testing/workshop'
import type { Work } from '../pipeline/work'
import { assembleStudio } from './assembleStudio'
import { openStudio } from './openStudio'

const hooks = { signal: new AbortController().signal, onProgress() {} }
const standIn = await openStudio({ standIn: { forceFailure: false, stepMs: 1 } })

describe('the stand-in', () => {
  it('offers a simulated model for every mode, and no real one', () => {
    const models = standIn.models().map((model) => modelSchema.parse(model))
    expect(models.every(({ kind }) => kind === 'simulated')).toBe(true)
    for (const mode of MODES) expect(defaultModel(models, mode)?.costPerSecond).toBe(2)
  })

  it('makes real video, pictures and sound', async () => {
    const source = await video('sourceVideo', ['color=s=400x40:d=1'])
    const make = async (mode: Mode, order: Partial<Work>) =>
      (await runWork(newWork({ mode, ...order }), standIn, hooks)).files
    const spoken = { modelId: 'stand-in-sound', withAudio: true }
    expect(await make('textToVideo', spoken)).toMatchObject([{ height: 854, hasAudio: true }])
    expect(await make('extend', { inputs: [source] })).toMatchObject([{ durationSec: 2 }])
    expect(await make('audio', { inputs: [source] })).toHaveLength(3)
    const inputs = [await picture('baseImage', [0, 0, 0])]
    expect((await make('editImage', { inputs }))[2]).toMatchObject({ kind: 'image', width: 854 })
  })

  it('fails every job when told to', async () => {
    const failing = await openStudio({ standIn: { forceFailure: true, stepMs: 1 } })
    const running = runWork(newWork({ mode: 'textToVideo' }), failing, hooks)
    await expect(running).rejects.toMatchObject({ code: 'provider_failed' })
  })

  it('is never mixed with real models', async () => {
    const opening = openStudio({ standIn: { forceFailure: false }, modelsFile: 'models.yaml' })
    await expect(opening).rejects.toThrow('never mixed')
  })
})

it('answers with its own writing when the language model fails', async () => {
  const down = () => Promise.reject(new Error('down'))
  const parts = { providers: [], analysePhoto: standIn.analysePhoto }
  const request = { prompt: 'cat on beach', mode: 'textToVideo', seconds: 6, shots: 3 } as const
  const writer = { model: 'chat', fault: () => undefined, enhance: down, planShots: down }
  const studio = assembleStudio({ ...parts, writer })
  expect(await studio.enhance(request)).toMatch(/cat on beach.+/i)
  expect(await studio.planShots(request)).toHaveLength(3)
  const working = assembleStudio({ ...parts, writer: { ...writer, enhance: async () => 'theirs' } })
  expect(await working.enhance(request)).toBe('theirs')
})
