import {
  ASPECTS,
  FRAME_RATES,
  NO_SHOTS,
  RESOLUTIONS,
  ROLES,
  TAGS,
  shotDraftFromJob,
  shotDraftSchema,
  type InputSlot,
  type Job,
  type Output
} from '@photovideo/domain'
import { z } from 'zod'

const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('file'), fileId: z.string(), bytes: z.int() }),
  // These two are on the server already. `id` is the output's, or the earlier job's input's.
  z.object({ kind: z.literal(['output', 'input']), id: z.string(), jobId: z.string() })
])

const draftInputSchema = z.object({
  role: z.enum(ROLES),
  tag: z.enum(TAGS).optional(),
  source: sourceSchema,
  /** Null for a format that only the server can decode. */
  size: z.object({ width: z.number(), height: z.number() }).nullable(),
  durationSec: z.number().optional()
})
export type DraftInput = z.infer<typeof draftInputSchema>

/** An option is null until the user picks it, so that a draft follows the defaults. */
export const draftSchema = z.object({
  inputs: z.array(draftInputSchema),
  prompt: z.string(),
  /** The user's own words while the box shows an enhanced prompt. */
  beforeEnhance: z.string().nullable(),
  /** The words that a preset replaced. */
  beforePreset: z.string().nullable(),
  modelId: z.string().nullable(),
  resolution: z.enum(RESOLUTIONS).nullable(),
  seconds: z.int().nullable(),
  fps: z.literal(FRAME_RATES).nullable(),
  aspect: z.enum(ASPECTS),
  withAudio: z.boolean(),
  shots: shotDraftSchema
})
export type Draft = z.infer<typeof draftSchema>

export const EMPTY_DRAFT: Draft = {
  inputs: [],
  prompt: '',
  beforeEnhance: null,
  beforePreset: null,
  modelId: null,
  resolution: null,
  seconds: null,
  fps: null,
  aspect: 'original',
  withAudio: true,
  shots: NO_SHOTS
}

export function sourceId({ source }: DraftInput): string {
  return source.kind === 'file' ? source.fileId : source.id
}

export function inputKey(input: DraftInput): string {
  return `${input.role}/${sourceId(input)}`
}

export function fileIdsOf(inputs: readonly DraftInput[]): string[] {
  return inputs.flatMap(({ source }) => (source.kind === 'file' ? [source.fileId] : []))
}

/** Whether replacing the draft would lose anything that the user picked or wrote. */
export function holdsWork(draft: Draft): boolean {
  return draft.inputs.length > 0 || draft.prompt.trim() !== ''
}

/** A slot for one input is replaced; a slot for many is appended to. */
export function withInput(draft: Draft, slot: InputSlot, input: DraftInput): Draft {
  const others = draft.inputs.filter((other) =>
    slot.max === 1 ? other.role !== slot.role : inputKey(other) !== inputKey(input)
  )
  return { ...draft, inputs: [...others, slot.tagged ? { tag: 'subject', ...input } : input] }
}

export function withoutInput(draft: Draft, key: string): Draft {
  return { ...draft, inputs: draft.inputs.filter((input) => inputKey(input) !== key) }
}

export function withInputChanged(draft: Draft, key: string, change: Partial<DraftInput>): Draft {
  const inputs = draft.inputs.map((each) =>
    inputKey(each) === key ? { ...each, ...change } : each
  )
  return { ...draft, inputs }
}

/** Moves an input to a position among those of its own role. */
export function withInputMoved(draft: Draft, key: string, position: number): Draft {
  const moved = draft.inputs.find((input) => inputKey(input) === key)
  if (!moved) return draft
  const peers = draft.inputs.filter((input) => input.role === moved.role && input !== moved)
  peers.splice(Math.max(0, position), 0, moved)
  return { ...draft, inputs: [...draft.inputs.filter(({ role }) => role !== moved.role), ...peers] }
}

export function inputFromOutput(output: Output, slot: InputSlot): DraftInput {
  return {
    role: slot.role,
    source: { kind: 'output', id: output.id, jobId: output.jobId },
    size: { width: output.width, height: output.height },
    durationSec: output.durationSec ?? undefined
  }
}

/** The draft that would order this job again, from the inputs that the server kept. */
export function draftFromJob(job: Job): Draft {
  return {
    inputs: job.inputs
      .filter((input) => input.complete)
      .map(({ id, role, tag, width, height, durationSec }) => ({
        role,
        tag: tag ?? undefined,
        source: { kind: 'input', id, jobId: job.id },
        size: width && height ? { width, height } : null,
        durationSec: durationSec ?? undefined
      })),
    prompt: job.enhancedPrompt ?? job.prompt,
    beforeEnhance: job.enhancedPrompt === null ? null : job.prompt,
    beforePreset: null,
    modelId: job.modelId,
    resolution: job.resolution,
    seconds: job.seconds,
    fps: job.fps,
    aspect: job.aspect,
    withAudio: job.withAudio,
    shots: shotDraftFromJob(job)
  }
}
