import type { Size } from '@photovideo/domain'
import type { Address, Easel } from '../render/kernels'
import { placePoint, type PartPose } from './retarget'
import type { Chain } from './skeleton'

/** A mesh in the heap. */
export interface StoredMesh {
  chain: Chain
  colours: Address
  opacity: Address
  vertices: { count: number; rest: Address; bent: Address }
  triangles: { count: number; corners: Address }
}

interface PuppetOrder {
  size: Size
  background: Address
  /** From back to front. */
  parts: (StoredMesh & { pose: PartPose })[]
  /** Gets RGB pixels. */
  canvas: Address
  /** Room for two floats for each vertex of any one part. */
  spare: Address
}

export function drawPuppet({ kernels, buffer }: Easel, order: PuppetOrder): void {
  const { background, canvas, spare } = order
  const { width, height } = order.size
  new Uint8Array(buffer).copyWithin(canvas, background, background + 3 * width * height)
  for (const { chain, pose, colours, opacity, vertices, triangles } of order.parts) {
    const rest = new Float32Array(buffer, vertices.rest, 2 * vertices.count)
    const bent = new Float32Array(buffer, vertices.bent, vertices.count)
    const placed = new Float32Array(buffer, spare, 2 * vertices.count)
    for (let at = 0; at < vertices.count; at++) {
      const point = { x: rest[2 * at]!, y: rest[2 * at + 1]! }
      const { x, y } = placePoint(chain, pose, point, bent[at]!)
      placed[2 * at] = x
      placed[2 * at + 1] = y
    }
    const net = [vertices.rest, spare, triangles.corners, triangles.count] as const
    kernels.drawMesh(canvas, colours, opacity, width, height, ...net)
  }
}
