import { BUILT_IN, BUILT_IN_MODELS, type Mode } from '@photovideo/domain'
import { EMPTY_DRAFT, type Draft, type DraftInput } from './draft'
import { quoteOrder } from './quoteOrder'
import { resolveOrder, type Defaults } from './resolveOrder'

const photo: DraftInput = {
  role: 'image',
  source: { kind: 'file', fileId: 'a.jpg', bytes: 9 },
  size: { width: 4000, height: 3000 }
}

function quote(
  change: Partial<Draft>,
  settings: Partial<Defaults> = {},
  mode: Mode = 'photoToVideo'
) {
  const draft = { ...EMPTY_DRAFT, inputs: [photo], prompt: 'push in', ...change }
  const defaults: Defaults = {
    models: BUILT_IN_MODELS,
    defaultModelId: null,
    defaultResolution: '1080p',
    hasPlan: false,
    ...settings
  }
  const resolved = resolveOrder(mode, draft, defaults)
  return { ...resolved, ...quoteOrder(resolved, draft, { credits: 40, hasPlan: defaults.hasPlan }) }
}

const withoutDepth = BUILT_IN_MODELS.map((model) =>
  model.id === BUILT_IN.depthCamera
    ? { ...model, enabled: false, disabledReason: 'No weights.' }
    : model
)

test("a draft follows the user's defaults, where its mode and their plan allow", () => {
  const settings = { defaultModelId: BUILT_IN.panZoom, defaultResolution: '4K' } as const
  expect(quote({}, settings).request).toMatchObject({
    modelId: BUILT_IN.panZoom,
    resolution: '1080p'
  })
  expect(quote({}, { ...settings, hasPlan: true }).request.resolution).toBe('4K')
  expect(quote({ inputs: [] }, settings, 'textToVideo').request.modelId).toBe(BUILT_IN.paperScene)
})

test('a disabled default gives way, but a disabled choice is explained and never swapped', () => {
  expect(quote({}, { models: withoutDepth }).request.modelId).toBe(BUILT_IN.panZoom)
  expect(
    quote({ modelId: BUILT_IN.depthCamera }, { models: withoutDepth }).obstacle?.message
  ).toMatch(/No weights/)
})

test('what needs a plan or more credits is left for the Store to solve', () => {
  expect(quote({ seconds: 11, resolution: '480p' }).obstacle?.kind).toBe('plan')
  expect(quote({ resolution: '4K' }).obstacle?.kind).toBe('plan')
  expect(quote({ seconds: 10 }).obstacle).toBeNull()
  expect(quote({ seconds: 11 }, { hasPlan: true }).obstacle?.kind).toBe('credits')
})

test('sound is ordered and charged only on a model that has it', () => {
  expect(quote({ withAudio: true })).toMatchObject({ cost: 20, request: { withAudio: false } })
  expect(quote({ withAudio: true, modelId: BUILT_IN.quickSound }).cost).toBe(24)
})

test('a price that depends on a video is shown once there is one', () => {
  const video: DraftInput = { ...photo, role: 'sourceVideo', durationSec: 2.4 }
  expect(quote({ inputs: [], prompt: '' }, {}, 'upscale').cost).toBeNull()
  expect(quote({ inputs: [video], prompt: '', fps: 60 }, {}, 'upscale').cost).toBe(18)
})

test("an enhanced prompt is sent beside the user's own words", () => {
  expect(quote({ prompt: 'push in, soft light', beforeEnhance: 'push in' }).request).toMatchObject({
    prompt: 'push in',
    enhancedPrompt: 'push in, soft light'
  })
})
