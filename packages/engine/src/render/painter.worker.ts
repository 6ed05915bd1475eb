// Imports only what it runs, and so neither `domain` nor `media`: a cold start waits for this thread.
import type { Size } from '@photovideo/domain'
import type { Plane } from '../planes/pixels'
import { drawPuppet } from '../puppet/drawPuppet'
import { answerCalls } from '../threads/answerCalls'
import { findMotion } from '../upscale/findMotion'
import { frameBetween } from '../upscale/frameBetween'
import { fillPlate } from './fillPlate'
import type { Address, Easel, Kernels } from './kernels'
import { paintFrame } from './paintFrame'
import { shapeRelief } from './shapeRelief'

let attached: { kernels: Kernels; memory: WebAssembly.Memory } | undefined
let knownHeapBytes = 0

function withEasel<Order, Result>(work: (easel: Easel, order: Order) => Result) {
  return (heapBytes: number, order: Order): Result => {
    if (!attached) throw new Error('A painting thread was restarted.')
    // A thread hears of another's growing the heap at no fixed time, unless it asks.
    if (heapBytes !== knownHeapBytes) attached.memory.grow(0)
    knownHeapBytes = heapBytes
    return work({ kernels: attached.kernels, buffer: attached.memory.buffer }, order)
  }
}

/** A call that is one kernel and nothing more. */
function kernel<Name extends keyof Kernels>(
  name: Name
): (heapBytes: number, args: Parameters<Kernels[Name]>) => void {
  return withEasel(({ kernels }, args: Parameters<Kernels[Name]>) => {
    Reflect.apply(kernels[name], undefined, args)
  })
}

const calls = {
  attach(module: WebAssembly.Module, memory: WebAssembly.Memory): void {
    const { exports } = new WebAssembly.Instance(module, { env: { memory } })
    attached = { kernels: exports as Kernels, memory }
  },
  shapeRelief: withEasel((_easel, { depth, size }: { depth: Plane; size: Size }) =>
    shapeRelief(depth, size)
  ),
  fillPlate: withEasel(fillPlate),
  paintFrame: withEasel(paintFrame),
  clear: withEasel(({ buffer }, [start, length]: [Address, number]) => {
    new Uint8Array(buffer, start, length).fill(0)
  }),
  drawPuppet: withEasel(drawPuppet),
  findMotion: withEasel(findMotion),
  frameBetween: withEasel(frameBetween),
  recolourFrame: kernel('recolourFrame'),
  sharpenFrame: kernel('sharpenFrame')
}

export type PainterCalls = typeof calls
answerCalls(calls)
