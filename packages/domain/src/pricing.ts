import type { Model } from './api/model'
import { DEFAULT_FPS, LIMITS } from './limits'
import { MODE_DESCRIPTORS } from './modes'
import type { Order } from './order'
import type { Resolution } from './vocabulary'

const RESOLUTION_FACTOR: Record<Resolution, number> = {
  '480p': 1,
  '720p': 1.5,
  '1080p': 2,
  '4K': 4
}
const UPSCALE_CREDITS_PER_SECOND = 3
const SOUNDTRACK_CREDITS = 5

/** Sound padding and 29.97 fps make a "5 s" clip read 5.02 s; nobody should pay a second for it. */
const LENGTH_SLACK_SECONDS = 0.05

export type PricedOrder = Pick<
  Order,
  'mode' | 'resolution' | 'seconds' | 'fps' | 'withAudio' | 'inputs'
>
type Tariff = Pick<Model, 'costPerSecond' | 'imageCost' | 'audioSurcharge'>

export function wholeSeconds(durationSec: number): number {
  return Math.max(1, Math.ceil(durationSec - LENGTH_SLACK_SECONDS))
}

/** Zero for modes priced by the job, and while a source video's length is unknown. */
export function billedSeconds(order: PricedOrder): number {
  const { length } = MODE_DESCRIPTORS[order.mode]
  if (length.from === 'none') return 0
  if (length.from === 'choice') return order.seconds ?? 0
  const durationSec = order.inputs.find((input) => input.role === length.role)?.durationSec
  return durationSec ? wholeSeconds(durationSec) : 0
}

/** Pass `seconds` to price part of an order, as a retake does. */
export function priceOrder(
  order: PricedOrder,
  model: Tariff,
  seconds: number = billedSeconds(order)
): number {
  switch (MODE_DESCRIPTORS[order.mode].price) {
    case 'perImage':
      return model.imageCost
    case 'soundtrack':
      return SOUNDTRACK_CREDITS
    case 'upscale':
      return Math.ceil((seconds * (order.fps ?? DEFAULT_FPS) * UPSCALE_CREDITS_PER_SECOND) / 30)
    case 'perSecond': {
      const silent = model.costPerSecond * seconds * RESOLUTION_FACTOR[order.resolution]
      // 6/5 and not 1.2, whose binary form would round an exact price up by a credit.
      return Math.ceil(order.withAudio && model.audioSurcharge ? (silent * 6) / 5 : silent)
    }
  }
}

/** Why this order needs a plan, or null when it does not. */
export function planRequirement(order: PricedOrder): string | null {
  if (order.resolution === '4K' && MODE_DESCRIPTORS[order.mode].controls.resolution) {
    return '4K needs a weekly or yearly plan.'
  }
  if (billedSeconds(order) > LIMITS.freeSeconds) {
    return `Videos over ${LIMITS.freeSeconds} s need a weekly or yearly plan.`
  }
  return null
}
