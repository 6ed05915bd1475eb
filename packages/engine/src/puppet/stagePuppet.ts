import type { RgbPixels } from '../planes/pixels'
import type { Address } from '../render/kernels'
import type { Bench } from '../render/workshop'
import { allocateSpares } from '../rework/steps'
import type { StoredMesh } from './drawPuppet'
import type { Mesh } from './mesh'
import type { Performance } from './performance'
import type { Puppet } from './puppet.worker'
import { poseAt } from './retarget'

function storeMeshes(bench: Bench, meshes: Mesh[]): StoredMesh[] {
  // The limbs all share one picture.
  const pictures = new Map<RgbPixels, Address>()
  return meshes.map(({ chain, pixels, alpha, rest, bent, corners }) => {
    if (!pictures.has(pixels)) pictures.set(pixels, bench.store(pixels.data))
    return {
      chain,
      colours: pictures.get(pixels)!,
      opacity: bench.store(alpha.data),
      vertices: { count: bent.length, rest: bench.store(rest), bent: bench.store(bent) },
      triangles: { count: corners.length / 3, corners: bench.store(new Uint8Array(corners.buffer)) }
    }
  })
}

/** Puts a puppet in the heap. The result draws it, as it is at a moment, on a canvas there. */
export function stagePuppet(
  bench: Bench,
  { rest, meshes, background }: Puppet,
  performance: Performance
): (moment: number, canvas: Address) => Promise<void> {
  const names = meshes.map(({ part }) => part)
  const stored = storeMeshes(bench, meshes)
  const scene = {
    size: { width: background.width, height: background.height },
    background: bench.store(background.data)
  }
  const spares = allocateSpares(bench, Math.max(...meshes.map((mesh) => mesh.rest.byteLength)))
  return (moment, canvas) => {
    const poses = poseAt(rest, names, performance, moment)
    const parts = stored.map((mesh, at) => ({ ...mesh, pose: poses.get(names[at]!)! }))
    return bench.ask('drawPuppet', (painter) => ({
      ...scene,
      parts,
      canvas,
      spare: spares[painter]!
    }))
  }
}
