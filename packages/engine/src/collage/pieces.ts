import { smallestPathOf, type Region, type Size, type SourceFile } from '@photovideo/domain'
import { openPicture } from '@photovideo/media'
import { lookAt } from '../cutout/sight'
import { surveyDepth } from '../depth/estimateDepth'
import { boundsOf, findBlobs } from '../planes/blobs'
import {
  readPixels,
  readPlane,
  toSharp,
  uprightSize,
  type Plane,
  type RgbPixels
} from '../planes/pixels'
import type { Spot } from './layout'

/** A picture at its place on the canvas, in pixels. */
export interface Piece {
  left: number
  top: number
  pixels: RgbPixels
  /** Covers the piece, at any size; absent for a solid one. */
  mask?: Plane
  /** How far in from each edge it fades up, in pixels. */
  fade: Region
  /** The nearness of its furthest and nearest parts, and the map between them. */
  nearness: { from: number; to: number; relief?: Plane }
  /** Its subject is painted out and the rest blurred, to stand behind that subject's cut-out. */
  emptied?: Plane | null
}

const WHOLE: Region = { left: 0, top: 0, right: 1, bottom: 1 }
const BACKGROUND_NEARNESS = { alone: 255, behindSubjects: 130 }
/** How much neighbouring panels overlap, as a share of the smaller side of one. */
const SEAM = 0.22
const CUT_EDGE_FADE = 0.14
const LEAST_RISE = 0.33
const SUBJECT_RELIEF = 12

function pixelBox(
  { left, top, right, bottom }: Region,
  { width, height }: Size
): Size & { left: number; top: number } {
  const [x, y] = [Math.floor(left * width), Math.floor(top * height)]
  return {
    left: x,
    top: y,
    width: Math.max(1, Math.min(width, Math.ceil(right * width)) - x),
    height: Math.max(1, Math.min(height, Math.ceil(bottom * height)) - y)
  }
}

export interface PanelOptions {
  withDepth: boolean
  behindSubjects: boolean
}

/** A panel fades in over the ones to its left and above it. */
export async function backgroundPiece(
  file: SourceFile,
  panel: Region,
  canvas: Size,
  options: PanelOptions
): Promise<Piece> {
  const box = pixelBox(panel, canvas)
  const half = Math.round((SEAM * Math.min(box.width, box.height)) / 2)
  const [left, top] = [Math.max(0, box.left - half), Math.max(0, box.top - half)]
  const width = Math.min(canvas.width, box.left + box.width + half) - left
  const height = Math.min(canvas.height, box.top + box.height + half) - top
  const [pixels, survey] = await Promise.all([
    openPicture(file.path).then((picture) => readPixels(picture.resize(width, height))),
    options.withDepth ? surveyDepth(smallestPathOf(file)) : undefined
  ])
  const relief = survey && (await readPlane(toSharp(survey.outlined).resize(width, height)))
  return {
    left,
    top,
    pixels,
    fade: { left: left > 0 ? 2 * half : 0, top: top > 0 ? 2 * half : 0, right: 0, bottom: 0 },
    nearness: {
      from: 0,
      to: BACKGROUND_NEARNESS[options.behindSubjects ? 'behindSubjects' : 'alone'],
      relief
    }
  }
}

/** With no background given, the first subject's own surroundings serve. */
export async function surroundingsPiece(file: SourceFile, canvas: Size): Promise<Piece> {
  const piece = await backgroundPiece(file, WHOLE, canvas, {
    withDepth: false,
    behindSubjects: true
  })
  const { subject } = await lookAt(smallestPathOf(file))
  return { ...piece, emptied: subject && (await readPlane(toSharp(subject).resize(canvas))) }
}

/** A picture with no subject to cut out is set in whole. */
export async function subjectPiece(file: SourceFile, spot: Spot, canvas: Size): Promise<Piece> {
  const [{ subject, depth }, picture] = await Promise.all([
    lookAt(smallestPathOf(file)),
    openPicture(file.path)
  ])
  const covered =
    subject && findBlobs(subject, (at) => subject.data[at]! > 127).flatMap((blob) => [...blob])
  const bounds = covered ? boundsOf(Int32Array.from(covered), subject) : WHOLE
  const crop = pixelBox(bounds, await uprightSize(picture))
  const isCutAt = (edge: keyof Region): boolean =>
    subject !== null && Math.abs(bounds[edge] - WHOLE[edge]) < 0.005
  // A figure that the photo cuts off at the waist rises from the canvas's own foot, if it is tall
  // enough to stay in view when the camera crops that.
  const tall = pixelBox({ ...spot, bottom: 1 }, canvas)
  const scaleIn = (box: Size): number => Math.min(box.width / crop.width, box.height / crop.height)
  const rises =
    isCutAt('bottom') && spot.isFrontRow && crop.height * scaleIn(tall) > LEAST_RISE * canvas.height
  const place = rises ? tall : pixelBox(spot, canvas)
  const scale = scaleIn(place)
  const [width, height] = [crop.width, crop.height].map((side) =>
    Math.max(1, Math.round(side * scale))
  ) as [number, number]
  const fade = (edge: keyof Region): number =>
    isCutAt(edge) ? CUT_EDGE_FADE * Math.min(width, height) : 0
  const part = (plane: Plane | null): Promise<Plane> | undefined =>
    plane ? readPlane(toSharp(plane).extract(pixelBox(bounds, plane))) : undefined
  return {
    left: place.left + Math.floor((place.width - width) / 2),
    top: place.top + place.height - height,
    pixels: await readPixels(picture.extract(crop).resize(width, height, { fit: 'fill' })),
    mask: await part(subject),
    fade: {
      left: fade('left'),
      top: fade('top'),
      right: fade('right'),
      bottom: rises ? 0 : fade('bottom')
    },
    nearness: {
      from: spot.nearness - SUBJECT_RELIEF,
      to: spot.nearness + SUBJECT_RELIEF,
      relief: await part(depth)
    }
  }
}
