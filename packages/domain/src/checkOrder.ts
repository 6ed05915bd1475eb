import type { Model } from './api/model'
import { LIMITS, formatMegabytes } from './limits'
import { longestSeconds, offeredResolutions, offeredSeconds } from './modelOptions'
import { MODE_DESCRIPTORS, type InputSlot, type ModeDescriptor } from './modes'
import { effectivePrompt, isMultiShot, type Order, type OrderInput } from './order'
import { billedSeconds, wholeSeconds } from './pricing'
import { understand } from './prompts/understand'
import { checkShotCount, checkShotPlan } from './shots/checkShotPlan'

/** The Composer's hint and the server's 422 are both this. */
export interface OrderProblem {
  code:
    | 'invalid_input'
    | 'invalid_model'
    | 'invalid_option'
    | 'invalid_prompt'
    | 'invalid_shot_plan'
    | 'prompt_not_understood'
  message: string
}

export function tooManyMessage(slot: InputSlot): string {
  return slot.max === 1 ? `Only one ${slot.noun}` : `Up to ${slot.max} ${slot.noun}s`
}

/** Why a video of this length cannot fill the slot, or null. */
export function checkVideoLength(slot: InputSlot, durationSec: number): string | null {
  const measured = `The ${slot.noun} is ${Number(durationSec.toFixed(2))} s long`
  if (wholeSeconds(durationSec) > LIMITS.videoSeconds) {
    return `${measured}; the limit is ${LIMITS.videoSeconds} s.`
  }
  if (slot.minSeconds && durationSec < slot.minSeconds) {
    return `${measured}; it must be at least ${slot.minSeconds} s.`
  }
  return null
}

function checkInput(input: OrderInput, slot: InputSlot, mode: ModeDescriptor): string | null {
  if (input.bytes === 0) return `The ${slot.noun} is an empty file.`
  const ceiling = slot.kind === 'video' ? LIMITS.videoBytes : LIMITS.convertedPngBytes
  if (input.bytes && input.bytes > ceiling) {
    const limit = formatMegabytes(slot.kind === 'video' ? LIMITS.videoBytes : LIMITS.imageBytes)
    return `The ${slot.noun} is ${formatMegabytes(input.bytes)}; the limit is ${limit}.`
  }
  if (slot.tagged && !input.tag) return `Tag each ${slot.noun} as subject, background or style.`
  if (slot.kind === 'image') return null
  if (input.durationSec) return checkVideoLength(slot, input.durationSec)
  return mode.length.from === 'source'
    ? `The price depends on the ${slot.noun}'s length, which is missing (durationSec).`
    : null
}

function checkInputs(order: Order, mode: ModeDescriptor): string | null {
  const stray = order.inputs.find(({ role }) => !mode.inputs.some((slot) => slot.role === role))
  if (stray) return `${mode.title} takes no "${stray.role}" input.`
  for (const slot of mode.inputs) {
    const given = order.inputs.filter((input) => input.role === slot.role)
    if (given.length < slot.min) return `Add ${slot.max === 1 ? 'the' : 'a'} ${slot.noun}.`
    if (given.length > slot.max) return tooManyMessage(slot)
    const fault = given.map((input) => checkInput(input, slot, mode)).find(Boolean)
    if (fault) return fault
  }
  return null
}

function checkModel(model: Model, mode: ModeDescriptor): string | null {
  if (!model.modes.includes(mode.mode)) return `${model.label} does not offer ${mode.title}.`
  if (!model.enabled) return `${model.label} is unavailable. ${model.disabledReason ?? ''}`.trim()
  return null
}

function checkPrompt(order: Order, mode: ModeDescriptor): string | null {
  const written = effectivePrompt(order) !== ''
  if (mode.prompt === 'required' && !written) return 'Write a prompt, or tap a preset.'
  if (mode.prompt === 'none' && written) return `${mode.title} takes no prompt.`
  return null
}

function checkLength(order: Order, model: Model, mode: ModeDescriptor): string | null {
  const range = offeredSeconds(model, mode.mode)
  const { seconds } = order
  if (range) {
    const fits = Number.isInteger(seconds) && seconds! >= range.min && seconds! <= range.max
    return fits ? null : `Choose a whole number of seconds from ${range.min} to ${range.max}.`
  }
  if (seconds !== undefined && seconds !== billedSeconds(order)) {
    return `${mode.title} has no length to choose.`
  }
  const longest = longestSeconds(model, mode.mode)
  return billedSeconds(order) > longest ? `${model.label} takes videos up to ${longest} s.` : null
}

function checkControls(order: Order, model: Model, mode: ModeDescriptor): string | null {
  const { controls, title } = mode
  const resolutions = offeredResolutions(model, mode.mode)
  if (controls.resolution && !resolutions.includes(order.resolution)) {
    return `${model.label} goes up to ${resolutions.at(-1)}, not ${order.resolution}.`
  }
  if (!controls.aspect && (order.aspect ?? 'original') !== 'original') {
    return `${title} keeps the source's aspect.`
  }
  if (mode.output === 'image' && order.fps) return `${title} has no frame rate.`
  if (order.withAudio && !model.nativeAudio) return `${model.label} makes no sound.`
  if (!controls.multiShot && isMultiShot(order)) return `${title} has no Multi-shot.`
  return checkLength(order, model, mode)
}

function checkShots(order: Order, model: Model): string | null {
  const { shots, shotPlan, seconds = 0 } = order
  if (!isMultiShot(order)) {
    return shots === undefined && !shotPlan ? null : 'Turn Multi-shot on to use shots.'
  }
  if (!shotPlan) return checkShotCount(shots ?? LIMITS.minShots, seconds)
  if (shots !== undefined && shots !== shotPlan.length) {
    return `The order asks for ${shots} shots, but its plan has ${shotPlan.length}.`
  }
  const continuing = shotPlan.findIndex(({ join }, index) => index > 0 && join === 'continue')
  if (continuing > 0 && model.limits[order.mode]?.unchained) {
    return `Shot ${continuing + 1} needs another join: ${model.label} cannot continue from a frame.`
  }
  return checkShotPlan(shotPlan, seconds)
}

/** The first thing that stops this order, in the order that a user fills the Composer. */
export function checkOrder(order: Order, model: Model): OrderProblem | null {
  const mode = MODE_DESCRIPTORS[order.mode]
  const checks: [OrderProblem['code'], () => string | null][] = [
    ['invalid_model', () => checkModel(model, mode)],
    ['invalid_input', () => checkInputs(order, mode)],
    ['invalid_prompt', () => checkPrompt(order, mode)],
    ['invalid_option', () => checkControls(order, model, mode)],
    ['invalid_shot_plan', () => checkShots(order, model)],
    ['prompt_not_understood', () => understand(order, model)?.refusal ?? null]
  ]
  for (const [code, check] of checks) {
    const message = check()
    if (message) return { code, message }
  }
  return null
}
