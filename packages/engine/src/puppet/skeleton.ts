import { ANKLES, EARS, ELBOWS, HIPS, KNEES, NOSE, SHOULDERS, WRISTS } from '../people/joints'
import type { Landmark } from '../people/readPose'
import { midpoint, type Point } from '../people/square'

export const PARTS = ['body', 'leftArm', 'rightArm', 'leftLeg', 'rightLeg'] as const
export type Part = (typeof PARTS)[number]

/** Two bones: hips, neck and head; shoulder, elbow and wrist; or hip, knee and ankle. */
export type Chain = [root: Landmark, bend: Landmark, tip: Landmark]
export type Skeleton = Record<Part, Chain>

export const UPWARD = -Math.PI / 2
export const VISIBLE = 0.5

export function skeletonOf(landmarks: readonly Landmark[]): Skeleton {
  const between = (a: Landmark, b: Landmark): Landmark => ({
    ...midpoint(a, b),
    visibility: Math.max(a.visibility, b.visibility)
  })
  const middle = ([left, right]: readonly [number, number]): Landmark =>
    between(landmarks[left]!, landmarks[right]!)
  const limb = (side: 0 | 1, ...joints: (readonly [number, number])[]): Chain =>
    joints.map((pair) => landmarks[pair[side]]!) as Chain
  return {
    body: [middle(HIPS), middle(SHOULDERS), between(middle(EARS), landmarks[NOSE]!)],
    leftArm: limb(0, SHOULDERS, ELBOWS, WRISTS),
    rightArm: limb(1, SHOULDERS, ELBOWS, WRISTS),
    leftLeg: limb(0, HIPS, KNEES, ANKLES),
    rightLeg: limb(1, HIPS, KNEES, ANKLES)
  }
}

export function facesCamera({ leftArm, rightArm }: Skeleton): boolean {
  return leftArm[0].x > rightArm[0].x
}

export function direction(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x)
}

/** The same angle, from -π to π. */
export function wrapAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle))
}

export function rotateAbout(pivot: Point, angle: number, { x, y }: Point): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  const [across, down] = [x - pivot.x, y - pivot.y]
  return { x: pivot.x + across * cos - down * sin, y: pivot.y + across * sin + down * cos }
}
