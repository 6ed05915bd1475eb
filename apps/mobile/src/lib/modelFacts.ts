import {
  MODE_DESCRIPTORS,
  billedSeconds,
  exceedsResolution,
  offeredResolutions,
  offeredSeconds,
  priceOrder,
  type Mode,
  type Model,
  type PricedOrder
} from '@photovideo/domain'
import { formatCredits } from './credits'
import { formatDuration } from './duration'
import type { ResolvedOrder } from './resolveOrder'

/** The price at 480p, which the resolution multiplies. */
function describePrice(model: Model, mode: Mode): string {
  const unit = priceOrder({ mode, resolution: '480p', inputs: [] }, model, 1)
  const { length } = MODE_DESCRIPTORS[mode]
  return length.from === 'none' ? formatCredits(unit) : `From ${formatCredits(unit)} a second`
}

function describeWait({ typicalWaitPerSecond }: Model, order: PricedOrder): string | null {
  if (!typicalWaitPerSecond) return null
  const wait = typicalWaitPerSecond * Math.max(1, billedSeconds(order))
  return `About ${formatDuration(Math.max(1, wait))} wait`
}

/** Says so when the model reaches a size only by enlarging a smaller one. */
export function describeUpscaling(
  model: Model,
  { mode, resolution }: Pick<PricedOrder, 'mode' | 'resolution'>
): string | null {
  const { nativeResolution } = model
  const isUpscaled =
    MODE_DESCRIPTORS[mode].controls.resolution &&
    nativeResolution &&
    exceedsResolution(resolution, nativeResolution)
  return isUpscaled ? `Upscaled above ${nativeResolution}` : null
}

/** Short facts to compare models by: price, typical wait, limits and sound. */
export function modelFacts(model: Model, order: PricedOrder): string[] {
  const { mode } = order
  const largest = offeredResolutions(model, mode).at(-1)!
  const longest = offeredSeconds(model, mode)?.max
  const limits = [
    MODE_DESCRIPTORS[mode].controls.resolution && largest,
    longest && `${longest} s`
  ].filter(Boolean)
  return [
    describePrice(model, mode),
    describeWait(model, order),
    limits.length > 0 && `Up to ${limits.join(' and ')}`,
    describeUpscaling(model, { mode, resolution: largest }),
    model.nativeAudio && (model.audioSurcharge ? 'Sound for 20% more' : 'With sound'),
    model.sendsMediaElsewhere && 'Runs on another server',
    model.kind === 'simulated' && 'Simulated'
  ].filter((fact) => typeof fact === 'string')
}

/** What the price buys, since the options that set it may be scrolled out of sight. */
export function describeOrder({ model, order }: ResolvedOrder): string {
  const seconds = billedSeconds(order)
  return [
    model?.label,
    MODE_DESCRIPTORS[order.mode].controls.resolution && order.resolution,
    order.fps && `${order.fps} fps`,
    seconds > 0 && `${seconds} s`,
    order.withAudio && 'with audio'
  ]
    .filter(Boolean)
    .join(' · ')
}
