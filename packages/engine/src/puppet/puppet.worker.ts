import type { Region } from '@photovideo/domain'
import { fitMatte, paintOut } from '../cutout/matte'
import { maskOfPeople, readScene } from '../cutout/readScene'
import { headOfPerson } from '../framing/findHead'
import { closerLooks, findPeople } from '../people/findPeople'
import type { Plane, RgbPixels } from '../planes/pixels'
import { answerCalls } from '../threads/workerCalls'
import { cutParts } from './cutParts'
import { drawLayer, meshOf, type Mesh } from './drawLayer'
import { performanceOf, type Performance } from './performance'
import { poseAt } from './retarget'
import { skeletonOf, type Skeleton } from './skeleton'

let puppet: { rest: Skeleton; meshes: Mesh[]; background: RgbPixels }
let performance: Performance

const calls = {
  /** Cuts out the largest person, and says where their head is; null if there is nobody. */
  async cutOut(picture: RgbPixels, small: RgbPixels, depth: Plane | null): Promise<Region | null> {
    const person =
      (await readScene(small, depth)).people[0] ?? (await findPeople(small, closerLooks(small)))[0]
    if (!person) return null
    const mask = maskOfPeople(small, depth, [person])
    const matte = fitMatte(mask, picture)
    const [across, down] = [picture.width / small.width, picture.height / small.height]
    const rest = skeletonOf(
      person.landmarks.map((mark) => ({ ...mark, x: mark.x * across, y: mark.y * down }))
    )
    const meshes = cutParts(picture, matte, rest).map((layer) => meshOf(layer, rest[layer.part]))
    puppet = { rest, meshes, background: paintOut(picture, matte) }
    return headOfPerson(person, small, mask)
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
