import type { Region } from '@photovideo/domain'
import { distance, type Point } from '../people/square'
import { fillHoles } from '../planes/fillHoles'
import { boxBlur, dilate } from '../planes/filters'
import type { Plane, RgbPixels } from '../planes/pixels'
import { VISIBLE, type Part, type Skeleton } from './skeleton'

/** One movable piece of the character, on a canvas the size of the picture. */
export interface Layer {
  part: Part
  pixels: RgbPixels
  alpha: Plane
}

const BACK_TO_FRONT: Part[] = ['leftLeg', 'rightLeg', 'body', 'leftArm', 'rightArm']
/** Half thicknesses, in lengths of the torso. */
const GIRTH = { arm: 0.14, leg: 0.2, head: 0.24, leastChest: 0.24 }
/** Hands and feet reach this share of the last bone past their joint. */
const EXTREMITY = 0.3

function distanceToBone(x: number, y: number, from: Point, to: Point): number {
  const [across, down] = [to.x - from.x, to.y - from.y]
  const along = ((x - from.x) * across + (y - from.y) * down) / (across * across + down * down || 1)
  const share = Math.min(Math.max(along, 0), 1)
  return Math.sqrt((x - from.x - across * share) ** 2 + (y - from.y - down * share) ** 2)
}

function toward(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }
}

/** A limb that the picture hides or cuts off has nothing to move with, and stays on the body. */
function movableParts(rest: Skeleton, { width, height }: RgbPixels): Part[] {
  const isShown = ({ x, y, visibility }: Skeleton[Part][number]): boolean =>
    visibility > VISIBLE && x > 0 && y > 0 && x < width && y < 0.99 * height
  return BACK_TO_FRONT.filter((part) => part === 'body' || rest[part].every(isShown))
}

/** How far outside each part's flesh a point is; below 0, within it. */
function fleshOf(rest: Skeleton, part: Part): (x: number, y: number) => number {
  const [root, middle, tip] = rest[part]
  const torso = distance(rest.body[0], rest.body[1])
  if (part === 'body') {
    const chest = Math.max(
      0.42 * distance(rest.leftArm[0], rest.rightArm[0]),
      GIRTH.leastChest * torso
    )
    const [waist, breast] = [toward(root, middle, 0.15), toward(root, middle, 0.8)]
    return (x, y) =>
      Math.min(
        distanceToBone(x, y, waist, breast) - chest,
        distanceToBone(x, y, middle, tip) - GIRTH.head * torso
      )
  }
  const girth = torso * (part.endsWith('Arm') ? GIRTH.arm : GIRTH.leg)
  const end = toward(middle, tip, 1 + EXTREMITY)
  return (x, y) =>
    Math.min(distanceToBone(x, y, root, middle), distanceToBone(x, y, middle, end)) - girth
}

/** Shares a cut-out among its parts. They overlap at the joints, and the body is whole behind an arm. */
export function cutParts(picture: RgbPixels, matte: Plane, rest: Skeleton): Layer[] {
  const { width, height } = picture
  const parts = movableParts(rest, picture)
  const torso = distance(rest.body[0], rest.body[1])
  const fleshes = BACK_TO_FRONT.map((part) => fleshOf(rest, part))
  const body = BACK_TO_FRONT.indexOf('body')
  const blank = (): Plane => ({ width, height, data: new Uint8Array(width * height) })
  const shares = new Map(parts.map((part) => [part, blank()]))
  const hidden = blank()
  const outside = new Float32Array(fleshes.length)

  for (let at = 0; at < width * height; at++) {
    if (!matte.data[at]) continue
    const [x, y] = [at % width, Math.floor(at / width)]
    let nearest = 0
    for (let index = 0; index < fleshes.length; index++) {
      outside[index] = fleshes[index]!(x, y)
      const isArmInFront = index > body && outside[index]! < 0
      if (isArmInFront || outside[index]! < outside[nearest]!) nearest = index
    }
    const owner = shares.has(BACK_TO_FRONT[nearest]!) ? BACK_TO_FRONT[nearest]! : 'body'
    shares.get(owner)!.data[at] = 255
    if (owner === 'body') continue
    const atJoint = distance({ x, y }, rest[owner][0]) < GIRTH.arm * torso
    if (atJoint || outside[body]! < 0) shares.get('body')!.data[at] = 255
    if (!atJoint && outside[body]! < 0 && nearest > body) hidden.data[at] = 255
  }

  const seam = Math.max(1, Math.round(torso / 70))
  return parts.map((part) => ({
    part,
    alpha: softShare(matte, shares.get(part)!, seam),
    pixels: part === 'body' ? withoutArms(picture, matte, hidden, 2 * seam) : picture
  }))
}

/** The smallest box, in pixels, that holds all that a share covers and this margin around it. */
function boxAround({ width, height, data }: Plane, margin: number): Region {
  const box = { left: width, top: height, right: 0, bottom: 0 }
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width)
    const first = row.indexOf(255)
    if (first < 0) continue
    box.left = Math.min(box.left, Math.max(0, first - margin))
    box.right = Math.max(box.right, Math.min(width, row.lastIndexOf(255) + 1 + margin))
    box.top = Math.min(box.top, Math.max(0, y - margin))
    box.bottom = Math.min(height, y + 1 + margin)
  }
  return box
}

/** A part's share of the matte, spread a little and softened. Most parts are a small piece of it. */
function softShare(matte: Plane, share: Plane, seam: number): Plane {
  const alpha = { ...matte, data: new Uint8Array(matte.data.length) }
  const { left, top, right, bottom } = boxAround(share, 3 * seam)
  if (left >= right) return alpha
  const [width, height] = [right - left, bottom - top]
  const rowStart = (y: number): number => (top + y) * matte.width + left
  const data = new Uint8Array(width * height)
  for (let y = 0; y < height; y++) {
    data.set(share.data.subarray(rowStart(y), rowStart(y) + width), y * width)
  }
  const soft = boxBlur(dilate({ width, height, data }, seam), seam).data
  for (let y = 0, from = 0; y < height; y++) {
    for (let at = rowStart(y), end = at + width; at < end; at++) {
      alpha.data[at] = (matte.data[at]! * soft[from++]!) / 255 + 0.5
    }
  }
  return alpha
}

/** Fills where the arms lay from the body's own colours, not the background's. */
function withoutArms(picture: RgbPixels, matte: Plane, hidden: Plane, margin: number): RgbPixels {
  if (!hidden.data.includes(255)) return picture
  const holes = dilate(hidden, margin)
  for (let at = 0; at < holes.data.length; at++) if (matte.data[at]! < 128) holes.data[at] = 255
  return fillHoles(picture, holes)
}
