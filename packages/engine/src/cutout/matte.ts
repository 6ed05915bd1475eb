import { snapToEdges } from '../depth/snapToEdges'
import { fillHoles } from '../planes/fillHoles'
import { boxBlur, dilate, resamplePlane, toBytes } from '../planes/filters'
import type { Plane, RgbPixels } from '../planes/pixels'

/** A mask from a small copy, enlarged onto the picture's own edges and given a soft rim. */
export function fitMatte(mask: Plane, picture: RgbPixels): Plane {
  const enlargement = Math.max(1, picture.width / mask.width)
  const snapped = snapToEdges(toBytes(resamplePlane(mask, picture)), picture, {
    radius: Math.round(3 * enlargement),
    votes: 32,
    colourTolerance: 40,
    leastStep: 100
  })
  const soft = boxBlur(snapped, Math.round(0.8 * enlargement))
  // The rim is drawn in a little, since its outer pixels have the background's colour.
  for (let at = 0; at < soft.data.length; at++) soft.data[at] = (soft.data[at]! - 90) * 1.65
  return toBytes(soft)
}

/** The picture with what a matte covers, and a margin that holds its fringe, painted out. */
export function paintOut(picture: RgbPixels, matte: Plane): RgbPixels {
  const margin = Math.ceil(Math.hypot(picture.width, picture.height) / 300)
  return fillHoles(picture, toBytes(boxBlur(dilate(matte, 2 * margin), margin)))
}
