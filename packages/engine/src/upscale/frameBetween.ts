import type { Address, Easel } from '../render/kernels'
import type { FramePair, MotionField } from './findMotion'

interface BetweenOrder extends FramePair {
  field: MotionField
  /** From 0 to 1. */
  progress: number
  target: Address
}

/** Moves both frames along the motion to `progress`, and mixes them there. */
export function frameBetween({ kernels, buffer }: Easel, order: BetweenOrder): void {
  const { before, after, target, size, field, progress, spare } = order
  const { columns, rows, cell, travelX, travelY } = field
  const travel = new Float32Array(buffer, spare, 2 * columns * rows)
  travel.set(travelX)
  travel.set(travelY, columns * rows)
  const area = size.width * size.height
  for (const start of [0, area, area * 1.25]) {
    const shrink = start === 0 ? 1 : 2
    kernels.paintBetween(
      ...([before + start, after + start, target + start] as const),
      ...([size.width / shrink, size.height / shrink, spare, columns, rows, cell] as const),
      ...([shrink, progress, spare + travel.byteLength] as const)
    )
  }
}
