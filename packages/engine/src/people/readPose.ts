import type { Size } from '@photovideo/domain'
import type { Plane, RgbPixels } from '../planes/pixels'
import { poseModel, sigmoid } from './liteRt'
import { fromSquare, sampleSquare, squareAroundBody, type Point, type Square } from './square'

export interface Landmark extends Point {
  /** From 0, hidden or off the picture, to 1. */
  visibility: number
}

export interface Sighting {
  /** MediaPipe's 33, in the picture's pixels. */
  landmarks: Landmark[]
  /** Where to look for this person again. */
  body: Square
  presence: number
}

export interface Pose extends Sighting {
  matte: { square: Square; logits: Float32Array }
}

const SIDE = 256
const LANDMARKS = 33
/** Six more points follow the landmarks; the first two place the next square. */
const POINTS = LANDMARKS + 6
const VALUES = 5
const LEAST_PRESENCE = 0.5

const SIGHTING_OUTPUTS = [1, POINTS * VALUES]
const quickModel = poseModel('pose_landmark_lite.tflite', SIDE, SIGHTING_OUTPUTS)
const carefulModel = poseModel('pose_landmark_full.tflite', SIDE, [
  ...SIGHTING_OUTPUTS,
  SIDE * SIDE
])

function sightingIn(square: Square, outputs: Map<number, Float32Array>): Sighting | null {
  const presence = outputs.get(1)![0]!
  if (presence < LEAST_PRESENCE) return null
  const values = outputs.get(POINTS * VALUES)!
  const point = (index: number): Landmark => ({
    ...fromSquare(square, values[index * VALUES]! / SIDE, values[index * VALUES + 1]! / SIDE),
    visibility: sigmoid(values[index * VALUES + 3]!)
  })
  return {
    landmarks: Array.from({ length: LANDMARKS }, (_, index) => point(index)),
    body: squareAroundBody(point(LANDMARKS), point(LANDMARKS + 1)),
    presence
  }
}

/** The pose of the person in a square, or null if there is none. */
export async function readPose(picture: RgbPixels, square: Square): Promise<Pose | null> {
  const outputs = await carefulModel(sampleSquare(picture, square, SIDE, 0))
  const sighting = sightingIn(square, outputs)
  return sighting && { ...sighting, matte: { square, logits: outputs.get(SIDE * SIDE)! } }
}

/** The same from a smaller model, and with no matte: quick enough to follow a video. */
export async function glanceAtPose(picture: RgbPixels, square: Square): Promise<Sighting | null> {
  return sightingIn(square, await quickModel(sampleSquare(picture, square, SIDE, 0)))
}

/** How surely each pixel of the picture belongs to one of these people. */
export function drawMattes(poses: readonly Pose[], { width, height }: Size): Plane {
  const data = new Uint8Array(width * height)
  for (const { square, logits } of poses.map((pose) => pose.matte)) {
    const cos = (Math.cos(square.angle) * SIDE) / square.side
    const sin = (Math.sin(square.angle) * SIDE) / square.side
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const column = Math.floor(SIDE / 2 + (x - square.x) * cos + (y - square.y) * sin)
        const row = Math.floor(SIDE / 2 - (x - square.x) * sin + (y - square.y) * cos)
        if (column < 0 || row < 0 || column >= SIDE || row >= SIDE) continue
        const at = y * width + x
        data[at] = Math.max(data[at]!, 255 * sigmoid(logits[row * SIDE + column]!))
      }
    }
  }
  return { width, height, data }
}
