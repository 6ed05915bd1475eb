import { LIMITS, MODES, RESOLUTIONS } from '@photovideo/domain'
import { z } from 'zod'
import { graphSchema } from '../comfyui/workflow'
import { DIALECTS } from '../openai/dialects'

const count = z.int().positive()

const idSchema = z
  .string()
  .regex(/^[a-z0-9][\w.-]{0,99}$/i, 'may hold only letters, digits, dots and dashes.')

const sizeSchema = z
  .string()
  .regex(/^[1-9]\d{1,3} ?[x×] ?[1-9]\d{1,3}$/i, 'must be a width and a height, such as 1280x720.')
  .transform((text) => {
    const [width, height] = text.split(/[x×]/i).map(Number)
    return { width: width!, height: height! }
  })

const urlSchema = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'must be an address such as http://127.0.0.1:8188.'
  })
  .transform((text) => new URL(text))
  .refine((url) => !url.username && !url.password && !url.search, {
    error: 'must hold no password or query. Put a key in the variable that keyVariable names.'
  })
  // Servers' own docs give their address with and without /v1.
  .transform((url) => url.origin + url.pathname.replace(/(\/v1)?\/*$/, ''))

const clipSchema = z.strictObject({
  fps: z.number().positive().max(120).optional(),
  minFrames: count.optional(),
  maxFrames: count.optional(),
  frameStep: count.default(1),
  maxSize: sizeSchema.default({ width: 1280, height: 720 }),
  sideMultiple: count.max(256).default(16),
  sizes: z.array(sizeSchema).min(1).optional()
})

const modelFields = {
  id: idSchema,
  label: z.string().trim().min(1).max(60),
  description: z.string().trim().max(300).default('A generative model.'),
  modes: z.array(z.enum(MODES)).min(1),
  costPerSecond: z.int().nonnegative().max(10_000).optional(),
  imageCost: z.int().nonnegative().max(10_000).optional(),
  maxResolution: z.enum(RESOLUTIONS).default('1080p'),
  maxSeconds: count.max(LIMITS.videoSeconds).optional(),
  nativeAudio: z.boolean().default(false),
  audioSurcharge: z.boolean().default(false),
  typicalWaitPerSecond: z.number().positive().optional(),
  clip: clipSchema.prefault({})
}

const providerFields = {
  id: idSchema,
  url: urlSchema,
  keyVariable: z
    .string()
    .regex(/^[A-Z_][A-Z0-9_]*$/, 'must name an environment variable, such as GATEWAY_KEY.')
    .optional(),
  concurrency: count.max(64).default(1),
  timeoutSeconds: z.number().positive().max(86_400).default(3600)
}

const openAiModelSchema = z
  .strictObject({
    ...modelFields,
    remoteModel: z.string().min(1).optional(),
    maxReferences: count.max(30).default(1),
    extraFields: z
      .record(
        z.string(),
        z.union([z.string(), z.number(), z.boolean()], 'must be text, a number, true or false.')
      )
      .default({})
  })
  .transform((model) => ({ ...model, remoteModel: model.remoteModel ?? model.id }))

const openAiSchema = z.strictObject({
  ...providerFields,
  protocol: z.literal('openai'),
  dialect: z.enum(DIALECTS).default('standard'),
  chatModel: z.string().min(1).optional(),
  models: z.array(openAiModelSchema).default([])
})

const targetsSchema = z.preprocess(
  (targets) => (Array.isArray(targets) ? targets : [targets]),
  z.array(z.string().regex(/^[^.]+\..+$/, 'must be a node and its input, such as 6.text.'))
)

const workflowSchema = z
  .strictObject({
    file: z.string().min(1).optional(),
    graph: graphSchema.optional(),
    bind: z.record(z.string(), targetsSchema).default({})
  })
  .refine(({ file, graph }) => !file !== !graph, 'needs a file or a graph, and not both.')

const comfyModelSchema = z.strictObject({
  ...modelFields,
  use: z.string().optional(),
  weights: z.record(z.string(), z.string()).default({}),
  workflows: z.array(workflowSchema).min(1)
})

const comfySchema = z.strictObject({
  ...providerFields,
  protocol: z.literal('comfyui'),
  models: z.array(comfyModelSchema).min(1)
})

export const modelsFileSchema = z.strictObject({
  version: z.literal(1, 'must be 1, the only version that this release reads.').default(1),
  providers: z.array(
    z.discriminatedUnion('protocol', [comfySchema, openAiSchema], {
      error: (issue) => (issue.code === 'invalid_union' ? 'must be comfyui or openai.' : undefined)
    })
  )
})

export type ComfySettings = z.infer<typeof comfySchema>
export type OpenAiSettings = z.infer<typeof openAiSchema>
export type ProviderSettings = ComfySettings | OpenAiSettings
export type ModelSettings = ProviderSettings['models'][number]
export type WorkflowSettings = z.infer<typeof workflowSchema>
