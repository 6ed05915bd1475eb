import type { RgbPixels } from '../planes/pixels'
import { poseModel, sigmoid } from './liteRt'
import {
  distance,
  fromSquare,
  sampleSquare,
  squareAroundBody,
  type Point,
  type Square
} from './square'

export interface Detection {
  score: number
  face: Point & { side: number }
  body: Square
}

const SIDE = 224
const VALUES = 12
const LEAST_SCORE = 0.5

const ANCHORS: Point[] = [
  { cells: 28, each: 2 },
  { cells: 14, each: 2 },
  { cells: 7, each: 6 }
].flatMap(({ cells, each }) =>
  Array.from({ length: cells * cells * each }, (_, index) => {
    const cell = Math.floor(index / each)
    return { x: ((cell % cells) + 0.5) / cells, y: (Math.floor(cell / cells) + 0.5) / cells }
  })
)
const detector = poseModel('pose_solution_packed_assets.data', SIDE, [
  ANCHORS.length,
  ANCHORS.length * VALUES
])

/** The best of each cluster of detections of one face, best first. */
export function distinctDetections(detections: readonly Detection[]): Detection[] {
  const kept: Detection[] = []
  for (const next of detections.toSorted((a, b) => b.score - a.score)) {
    const repeats = ({ face }: Detection): boolean =>
      distance(face, next.face) < 0.6 * Math.max(face.side, next.face.side)
    if (!kept.some(repeats)) kept.push(next)
  }
  return kept
}

/** Faces within a square of the picture, each with a guess at where its body is. */
export async function detectBodies(picture: RgbPixels, within: Square): Promise<Detection[]> {
  const outputs = await detector(sampleSquare(picture, within, SIDE, -1))
  const scores = outputs.get(ANCHORS.length)!
  const boxes = outputs.get(ANCHORS.length * VALUES)!
  return ANCHORS.flatMap((anchor, index) => {
    const score = sigmoid(scores[index]!)
    if (score < LEAST_SCORE) return []
    const value = (offset: number): number => boxes[index * VALUES + offset]! / SIDE
    const point = (offset: number): Point =>
      fromSquare(within, anchor.x + value(offset), anchor.y + value(offset + 1))
    const face = { ...point(0), side: value(2) * within.side }
    return [{ score, face, body: squareAroundBody(point(4), point(6)) }]
  })
}
