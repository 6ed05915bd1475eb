import { fitMatte, paintOut } from '../cutout/matte'
import type { RgbPixels } from '../planes/pixels'
import { answerCalls } from '../threads/answerCalls'
import { cutParts } from './cutParts'
import type { Character } from './findCharacter'
import { meshOf, type Mesh } from './mesh'
import { skeletonOf, type Skeleton } from './skeleton'

export interface Puppet {
  rest: Skeleton
  /** From back to front. */
  meshes: Mesh[]
  background: RgbPixels
}

const calls = {
  cutOut(picture: RgbPixels, { landmarks, mask }: Character): Puppet {
    const matte = fitMatte(mask, picture)
    const [across, down] = [picture.width / mask.width, picture.height / mask.height]
    const rest = skeletonOf(
      landmarks.map((mark) => ({ ...mark, x: mark.x * across, y: mark.y * down }))
    )
    const meshes = cutParts(picture, matte, rest).map((layer) => meshOf(layer, rest[layer.part]))
    return { rest, meshes, background: paintOut(picture, matte) }
  }
}
export type PuppetCalls = typeof calls

answerCalls(calls)
