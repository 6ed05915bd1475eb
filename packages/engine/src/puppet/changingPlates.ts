import type { CameraView, Size } from '@photovideo/domain'
import pLimit from 'p-limit'
import type { Script } from '../render/film'
import { framesAhead } from '../render/streamFrames'
import type { Address } from '../render/kernels'
import { borderFor, storePlate } from '../render/plates'
import type { Plate } from '../render/recipe'
import type { Bench } from '../render/workshop'

const WHOLE = { left: 0, top: 0, right: 1, bottom: 1 }

/** A bench that notes what is allocated through it. It does not copy `drawing`, a view of the heap. */
function noting(bench: Bench, held: Set<Address>, drawing: Uint8Array): Bench {
  const note = (address: Address): Address => (held.add(address), address)
  return {
    ...bench,
    allocate: (bytes) => note(bench.allocate(bytes)),
    store: (values) => (values === drawing ? drawing.byteOffset : note(bench.store(values))),
    free: (address) => void (held.delete(address) && bench.free(address))
  }
}

/**
 * A take whose picture is drawn afresh for each frame, in RGB. Only the frames that are under way
 * hold any memory.
 */
export function changingPlates(
  bench: Bench,
  { width, height }: Size,
  views: CameraView[],
  draw: (frame: number, canvas: Address) => Promise<void>
): Pick<Script, 'take' | 'beforeFrame'> {
  const shape = {
    width,
    height,
    region: WHOLE,
    border: borderFor(views, { width, height }),
    halved: true
  }
  const plates: Plate[] = []
  const slots = Array.from({ length: framesAhead(bench) }, () => new Set<Address>())
  // A drawing is needed only until its plate is filled, and at 4K is tens of megabytes.
  const inTurn = pLimit(bench.painters)
  async function fill(frame: number): Promise<void> {
    const held = slots[frame % slots.length]!
    const canvas = bench.allocate(3 * width * height)
    const rgb = bench.bytesAt(canvas, 3 * width * height)
    const own = noting(bench, held, rgb)
    held.forEach(own.free)
    await draw(frame, canvas)
    plates[frame] = await storePlate(own, shape, { rgb })
    bench.free(canvas)
  }
  return { take: { views, plates, relief: null }, beforeFrame: (frame) => inTurn(fill, frame) }
}
