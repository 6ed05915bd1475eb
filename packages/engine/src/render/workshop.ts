import { availableParallelism } from 'node:os'
import { connectWorker, type WorkerCalls } from '../threads/workerCalls'
import { compileKernels } from './compileKernels'
import { Heap } from './heap'
import type { Address } from './kernels'
import type { PainterCalls } from './painter.worker'

/** Encoding a frame takes about three times as long as painting it. */
const PAINTERS = Math.min(8, Math.ceil(availableParallelism() / 3))

interface Workshop {
  heap: Heap
  painters: { worker: WorkerCalls<PainterCalls>; waiting: number }[]
  ready: Promise<unknown>
  users: number
}

type Work = Omit<PainterCalls, 'attach'>

/** One clip's use of the workshop. What it allocates lasts until the clip ends. */
export interface Bench {
  readonly painters: number
  allocate(bytes: number): Address
  /** Allocates a copy. */
  store(values: Uint8Array | Int16Array | Float32Array): Address
  free(address: Address): void
  bytesAt(address: Address, length: number): Uint8Array
  /** Runs on the least busy painter; `order` learns which, as each needs scratch of its own. */
  ask<Name extends keyof Work>(
    name: Name,
    order: (painter: number) => Parameters<Work[Name]>[1]
  ): Promise<ReturnType<Work[Name]>>
}

let current: Workshop | undefined

function openWorkshop(): Workshop {
  const heap = new Heap()
  const painters = Array.from({ length: PAINTERS }, () => ({
    worker: connectWorker<PainterCalls>(new URL('./painter.worker.ts', import.meta.url)),
    waiting: 0
  }))
  const ready = compileKernels().then((module) =>
    Promise.all(painters.map(({ worker }) => worker.call('attach', module, heap.memory)))
  )
  ready.catch(() => {})
  return { heap, painters, ready, users: 0 }
}

function benchIn(workshop: Workshop, held: Set<Address>, pending: Set<Promise<unknown>>): Bench {
  const { heap, painters } = workshop
  const run: Bench['ask'] = async (name, order) => {
    await workshop.ready
    const painter = painters.reduce((best, next) => (next.waiting < best.waiting ? next : best))
    painter.waiting++
    try {
      const args = [heap.bytes, order(painters.indexOf(painter))]
      return (await painter.worker.call(
        name,
        ...(args as Parameters<PainterCalls[typeof name]>)
      )) as never
    } finally {
      painter.waiting--
    }
  }
  const bench: Bench = {
    painters: painters.length,
    allocate(bytes) {
      const address = heap.allocate(bytes)
      held.add(address)
      return address
    },
    store({ buffer, byteOffset, byteLength }) {
      const address = bench.allocate(byteLength)
      bench.bytesAt(address, byteLength).set(new Uint8Array(buffer, byteOffset, byteLength))
      return address
    },
    free(address) {
      if (held.delete(address)) heap.free(address)
    },
    bytesAt: (address, length) => new Uint8Array(heap.memory.buffer, address, length),
    ask(name, order) {
      const answer = run(name, order)
      const settled: Promise<unknown> = answer
        .catch(() => {
          // A painter that failed may have lost the heap, so later clips get a new workshop.
          if (current === workshop) current = undefined
        })
        .finally(() => pending.delete(settled))
      pending.add(settled)
      return answer
    }
  }
  return bench
}

/** `work` must not use the bench after it has settled. */
export async function withBench(work: (bench: Bench) => Promise<void>): Promise<void> {
  const workshop = (current ??= openWorkshop())
  const held = new Set<Address>()
  const pending = new Set<Promise<unknown>>()
  workshop.users++
  try {
    await work(benchIn(workshop, held, pending))
  } finally {
    await Promise.all(pending)
    for (const address of held) workshop.heap.free(address)
    if (--workshop.users === 0 && current !== workshop) {
      for (const { worker } of workshop.painters) void worker.close()
    }
  }
}

/** Compiles the kernels and starts the painting threads, so that the first clip does not wait. */
export async function prepareRenderer(): Promise<void> {
  const workshop = (current ??= openWorkshop())
  await workshop.ready
}
