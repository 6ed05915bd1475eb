import { answerCalls } from '../threads/workerCalls'
import { fillPlate } from './fillPlate'
import type { Easel, Kernels } from './kernels'
import { paintFrame } from './paintFrame'

let attached: { kernels: Kernels; memory: WebAssembly.Memory } | undefined
let knownHeapBytes = 0

function withEasel<Order>(work: (easel: Easel, order: Order) => void) {
  return (heapBytes: number, order: Order): void => {
    if (!attached) throw new Error('A painting thread was restarted.')
    // A thread hears of another's growing the heap at no fixed time, unless it asks.
    if (heapBytes !== knownHeapBytes) attached.memory.grow(0)
    knownHeapBytes = heapBytes
    work({ kernels: attached.kernels, buffer: attached.memory.buffer }, order)
  }
}

const calls = {
  attach(module: WebAssembly.Module, memory: WebAssembly.Memory): void {
    const { exports } = new WebAssembly.Instance(module, { env: { memory } })
    attached = { kernels: exports as Kernels, memory }
  },
  fillPlate: withEasel(fillPlate),
  paintFrame: withEasel(paintFrame)
}

export type PainterCalls = typeof calls
answerCalls(calls)
