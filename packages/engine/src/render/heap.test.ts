import fc from 'fast-check'
import { expect, it } from 'vitest'
import { Heap } from './heap'

it('never hands out the same bytes twice, and reuses what is freed', () => {
  const heap = new Heap()
  const steps = fc.array(fc.record({ bytes: fc.nat(200_000), release: fc.option(fc.nat(9)) }), {
    maxLength: 30
  })
  const property = fc.property(steps, (plan) => {
    const held: { start: number; end: number }[] = []
    for (const { bytes, release } of plan) {
      if (release !== null) for (const { start } of held.splice(release, 1)) heap.free(start)
      const start = heap.allocate(bytes)
      expect(held.filter((other) => other.start < start + bytes && start < other.end)).toEqual([])
      expect(start + bytes).toBeLessThan(heap.bytes)
      held.push({ start, end: start + bytes })
    }
    for (const { start } of held) heap.free(start)
  })
  fc.assert(property, { seed: 1, numRuns: 200 })
  expect(heap.bytes).toBeLessThan(30 * 201_000)
})
