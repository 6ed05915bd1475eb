import { HEAP_PAGE_BYTES, MOST_HEAP_PAGES, type Address } from './kernels'

/** A cache line. Kernels may read and write this far past a block's end. */
const SLACK = 64

/** Memory that every painting thread shares, so that no picture or frame is copied between them. */
export class Heap {
  readonly memory = new WebAssembly.Memory({ initial: 1, maximum: MOST_HEAP_PAGES, shared: true })
  /** In order of address. */
  private readonly blocks: { start: Address; end: Address }[] = []

  get bytes(): number {
    return this.memory.buffer.byteLength
  }

  allocate(bytes: number): Address {
    const length = (Math.ceil(bytes / SLACK) + 1) * SLACK
    let start = SLACK
    let place = 0
    for (const block of this.blocks) {
      if (block.start - start >= length) break
      start = block.end
      place++
    }
    const missing = start + length - this.bytes
    if (missing > 0) this.memory.grow(Math.ceil(missing / HEAP_PAGE_BYTES))
    this.blocks.splice(place, 0, { start, end: start + length })
    return start
  }

  free(address: Address): void {
    const place = this.blocks.findIndex(({ start }) => start === address)
    if (place >= 0) this.blocks.splice(place, 1)
  }
}
