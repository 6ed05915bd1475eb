import { distance, type Point } from '../people/square'
import type { Performance } from './performance'
import {
  UPWARD,
  direction,
  facesCamera,
  rotateAbout,
  wrapAngle,
  type Part,
  type Skeleton
} from './skeleton'

/** A part turns about its root, which is carried to `root`; its second bone turns `bend` further. */
export interface PartPose {
  root: Point
  turn: number
  bend: number
}

const OTHER_SIDE: Record<Part, Part> = {
  body: 'body',
  leftArm: 'rightArm',
  rightArm: 'leftArm',
  leftLeg: 'rightLeg',
  rightLeg: 'leftLeg'
}

/** In radians, and in lengths of the torso. A figure that the picture cuts off must stay near its cut. */
const REACH = { whole: { lean: 2, shift: 0.7 }, cutOff: { lean: 0.15, shift: 0.1 } }
const MOST_NOD = 0.35
/** A limb folded further than this lies over itself in the picture, and would tear if opened. */
const MOST_FOLD = 1.9

function soften(value: number, limit: number): number {
  return limit * Math.tanh(value / limit)
}

/** The character's pose at a moment: the performer's directions, on its own bones. */
export function poseAt(
  rest: Skeleton,
  parts: readonly Part[],
  performance: Performance,
  moment: number
): Map<Part, PartPose> {
  const [hips, neck] = rest.body
  const hasLegs = parts.includes('leftLeg') && parts.includes('rightLeg')
  const reach = hasLegs ? REACH.whole : REACH.cutOff
  const [spine = UPWARD, head = spine] = performance.bones.body.map((curve) => curve?.(moment))
  const lean = soften(wrapAngle(spine - UPWARD), reach.lean)
  // Seen from behind, it is the other arm that is on the same side of the frame.
  const isFlipped = facesCamera(rest) !== performance.facesCamera
  const poses = new Map<Part, PartPose>()
  for (const part of parts) {
    const [root, middle, tip] = rest[part]
    const [upper, lower] = performance.bones[isFlipped ? OTHER_SIDE[part] : part]
    const pose = {
      root: rotateAbout(hips, lean, root),
      turn: part.endsWith('Leg') ? 0 : lean,
      bend: 0
    }
    if (part === 'body') pose.bend = soften(wrapAngle(head - spine), MOST_NOD)
    else if (upper) {
      pose.turn = upper(moment) - direction(root, middle)
      const restBend = wrapAngle(direction(middle, tip) - direction(root, middle))
      if (lower && Math.abs(restBend) < MOST_FOLD) {
        pose.bend = soften(wrapAngle(lower(moment) - upper(moment)) - restBend, Math.PI)
      }
    }
    poses.set(part, pose)
  }

  const torso = distance(hips, neck)
  const shift = performance.shift(moment)
  const [across, down] = [shift.x, shift.y].map(
    (length) => torso * soften(length, reach.shift)
  ) as [number, number]
  // Bent legs lower the hips, and the feet stay on the ground unless the performer springs up.
  const drop = hasLegs ? groundGap(rest, poses) + Math.min(0, down + 0.15 * torso) : down
  // The hips go the other way from a lean, as they do in a body that keeps its balance.
  const balance = hasLegs ? -0.4 * torso * Math.sin(lean) : 0
  for (const pose of poses.values())
    pose.root = { x: pose.root.x + across + balance, y: pose.root.y + drop }
  return poses
}

/** Where a point of a part goes. `bent` is its share of the bend: 1 on the second bone. */
export function placePoint(
  [root, middle]: Skeleton[Part],
  pose: PartPose,
  point: Point,
  bent: number
): Point {
  const { x, y } = rotateAbout(root, pose.turn, rotateAbout(middle, pose.bend * bent, point))
  return { x: x - root.x + pose.root.x, y: y - root.y + pose.root.y }
}

function groundGap(rest: Skeleton, poses: Map<Part, PartPose>): number {
  const joints = [...poses].flatMap(([part, pose]) =>
    rest[part].map((joint) => ({
      before: joint.y,
      after: placePoint(rest[part], pose, joint, joint === rest[part][2] ? 1 : 0).y
    }))
  )
  return (
    Math.max(...joints.map(({ before }) => before)) - Math.max(...joints.map(({ after }) => after))
  )
}
