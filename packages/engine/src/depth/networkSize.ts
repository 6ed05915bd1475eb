import type { Size } from '@photovideo/domain'
import { sizeWithArea } from '../planes/pixels'
import { PATCH } from './depthModels'

/** The size, in whole patches, at which a network sees a picture of this shape. */
export function networkSize(picture: Size, patches: number): Size {
  const grid = sizeWithArea(picture, patches)
  return { width: grid.width * PATCH, height: grid.height * PATCH }
}
