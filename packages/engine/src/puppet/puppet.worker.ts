import { fitMatte, paintOut } from '../cutout/matte'
import type { RgbPixels } from '../planes/pixels'
import { answerCalls } from '../threads/answerCalls'
import { cutParts } from './cutParts'
import { drawLayer, meshOf, type Mesh } from './drawLayer'
import type { Character } from './findCharacter'
import { performanceOf, type Performance } from './performance'
import { poseAt } from './retarget'
import { skeletonOf, type Skeleton } from './skeleton'

let puppet: { rest: Skeleton; meshes: Mesh[]; background: RgbPixels }
let performance: Performance

const calls = {
  cutOut(picture: RgbPixels, { landmarks, mask }: Character): void {
    const matte = fitMatte(mask, picture)
    const [across, down] = [picture.width / mask.width, picture.height / mask.height]
    const rest = skeletonOf(
      landmarks.map((mark) => ({ ...mark, x: mark.x * across, y: mark.y * down }))
    )
    const meshes = cutParts(picture, matte, rest).map((layer) => meshOf(layer, rest[layer.part]))
    puppet = { rest, meshes, background: paintOut(picture, matte) }
  },

  rehearse(frames: (Skeleton | null)[]): void {
    performance = performanceOf(frames)
  },

  /** `target` is shared memory, for as many pixels as the picture has. */
  draw(moment: number, target: Uint8Array): void {
    const { rest, meshes, background } = puppet
    const poses = poseAt(
      rest,
      meshes.map(({ part }) => part),
      performance,
      moment
    )
    target.set(background.data)
    for (const mesh of meshes)
      drawLayer({ ...background, data: target }, mesh, poses.get(mesh.part)!)
  }
}
export type PuppetCalls = typeof calls

answerCalls(calls)
