import { z } from 'zod'
import { suggestedFramingSchema, type SuggestedFraming } from '../api/analysis'
import { shotSchema, type Job, type NewJob, type Shot } from '../api/job'
import type { Model } from '../api/model'
import { BUILT_IN } from '../builtInModels'
import type { Stage } from '../camera'
import { LIMITS } from '../limits'
import { effectivePrompt, type Order } from '../order'
import { outputSize, type Size } from '../sizes'
import { editPlan, type PlanCommand } from './editPlan'
import { frameShots, sharpestZoom } from './frameShots'
import { rescalePlan } from './lengths'
import { planShots } from './planShots'
import { planFromTemplate, STORY_TEMPLATE_IDS } from './templates'

/** Where a plan comes from. Until it is edited, it follows the prompt as that is typed. */
const planSourceSchema = z.discriminatedUnion('from', [
  z.object({ from: z.literal('prompt') }),
  z.object({ from: z.literal('template'), id: z.enum(STORY_TEMPLATE_IDS) }),
  z.object({
    from: z.literal('edits'),
    plan: z.array(shotSchema).readonly(),
    /** The prompt that it was planned from, and the photo that its own framings were set on. */
    prompt: z.string(),
    photoId: z.string().nullable()
  })
])
export type PlanSource = z.infer<typeof planSourceSchema>

/** The Multi-shot part of a Composer draft. The plan itself is always derived from it. */
export const shotDraftSchema = z.object({
  on: z.boolean(),
  source: planSourceSchema,
  /** Kept with the draft, so that the same shots come back after a restart with no network. */
  suggested: z.object({ photoId: z.string(), framings: z.array(suggestedFramingSchema) }).nullable()
})
export type ShotDraft = z.infer<typeof shotDraftSchema>

export const NO_SHOTS: ShotDraft = { on: false, source: { from: 'prompt' }, suggested: null }

export interface ShotPhoto extends Size {
  /** Stays the same across restarts, as a file's address does not. */
  id: string
}

/** The rest of the Composer, as a plan sees it. */
export interface ShotSetting {
  order: Pick<Order, 'mode' | 'prompt' | 'enhancedPrompt' | 'seconds' | 'resolution' | 'aspect'>
  model: Pick<Model, 'id'>
  photo: ShotPhoto | null
}

export function shotStage({ order, model, photo }: ShotSetting): Stage {
  const output = outputSize(order.resolution, order.aspect ?? 'original', photo ?? undefined)
  const { width, height } = photo ?? output
  return { photo: { width, height }, output, parallax: model.id === BUILT_IN.depthCamera }
}

/** The plan with only the framings that the user set, rescaled to the order's length. */
export function sourcePlan(source: PlanSource, { order, photo }: ShotSetting): Shot[] {
  const prompt = effectivePrompt(order)
  const seconds = Math.max(order.seconds ?? 0, LIMITS.minShots * LIMITS.minShotSeconds)
  if (source.from === 'prompt') return planShots({ prompt, seconds })
  if (source.from === 'template') return planFromTemplate(source.id, { prompt, seconds })
  return rescalePlan(source.plan, seconds).map((shot) => ({
    ...shot,
    prompt: shot.prompt === source.prompt ? prompt : shot.prompt,
    framing: source.photoId === photo?.id ? shot.framing : undefined
  }))
}

export function editSource(
  source: PlanSource,
  command: PlanCommand,
  setting: ShotSetting
): PlanSource {
  return {
    from: 'edits',
    plan: editPlan(sourcePlan(source, setting), command),
    prompt: isOutdated(source, setting) ? source.prompt : effectivePrompt(setting.order),
    photoId: setting.photo?.id ?? null
  }
}

/** The prompt has changed since the edits, and some shots still have its earlier words. */
export function isOutdated(
  source: PlanSource,
  { order }: ShotSetting
): source is Extract<PlanSource, { from: 'edits' }> {
  return (
    source.from === 'edits' &&
    source.prompt !== effectivePrompt(order) &&
    source.plan.some((shot) => shot.prompt !== source.prompt)
  )
}

export function suggestionsFor(draft: ShotDraft, photo: ShotPhoto | null): SuggestedFraming[] {
  return draft.suggested && draft.suggested.photoId === photo?.id ? draft.suggested.framings : []
}

/** The plan that the preview plays and the order carries. */
export function draftPlan(draft: ShotDraft, setting: ShotSetting): Shot[] {
  const plan = sourcePlan(draft.source, setting)
  if (!setting.photo) return plan
  const stage = shotStage(setting)
  const maxZoom = sharpestZoom(stage)
  // A framing set at 480p may be too close for the same photo at 1080p.
  const sharp = plan.map((shot) =>
    shot.framing && shot.framing.zoom > maxZoom
      ? { ...shot, framing: { ...shot.framing, zoom: maxZoom } }
      : shot
  )
  return frameShots(sharp, suggestionsFor(draft, setting.photo), stage)
}

export function shotOrderFields(
  draft: ShotDraft,
  setting: ShotSetting
): Pick<NewJob, 'multiShot' | 'shots' | 'shotPlan'> {
  if (!draft.on) return {}
  const shotPlan = draftPlan(draft, setting)
  return { multiShot: true, shots: shotPlan.length, shotPlan }
}

/** Reopens a job's plan, on the photo that the server kept for it. */
export function shotDraftFromJob(job: Job): ShotDraft {
  if (!job.shotPlan) return NO_SHOTS
  const photoId = job.inputs[0]?.id ?? null
  const source = { plan: job.shotPlan, prompt: effectivePrompt(job), photoId }
  return { ...NO_SHOTS, on: true, source: { from: 'edits', ...source } }
}
