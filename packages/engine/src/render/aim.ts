import { regionSeen, type CameraView, type Framing } from '@photovideo/domain'
import { prominenceOf, prominentCore } from '../cutout/findSubject'
import type { DepthMap } from '../depth/depthMap'
import { boundsOf, findBlobs } from '../planes/blobs'
import { resamplePlane, toBytes } from '../planes/filters'
import { sizeWithArea } from '../planes/pixels'

/** With no subject known: heads are more often above the middle than below it. */
const UNKNOWN_SUBJECT: Framing = { x: 0.5, y: 0.4, zoom: 1 }
const SCENERY: Framing = { x: 0.5, y: 0.47, zoom: 1 }
/** Above the subject, in views. */
const HEADROOM = 0.08
const SURVEYED_CELLS = 16_000

/** The widest framing that closes on the subject, and keeps its top in each of a move's `ends`. */
export function aimAtSubject(depth: DepthMap | null, ends: readonly CameraView[]): Framing {
  if (!depth) return UNKNOWN_SUBJECT
  const small = toBytes(resamplePlane(depth, sizeWithArea(depth, SURVEYED_CELLS)))
  const core = prominentCore(prominenceOf(small))
  if (!core) return SCENERY
  const [subject] = findBlobs(core, (at) => core.data[at]! > 0)
  const { left, top, right, bottom } = boundsOf(subject!, core)
  const seen = ends.map((view) => regionSeen(view, 1))
  const height = Math.min(...seen.map((region) => region.bottom - region.top))
  const y = Math.min((top + bottom) / 2, top + height * (0.5 - HEADROOM))
  return { x: (left + right) / 2, y, zoom: 1 }
}
