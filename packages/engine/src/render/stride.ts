import { cameraPath, type CameraView, type Move, type Pace } from '@photovideo/domain'

/** A change of view. Travel is in views; `widen` is the logarithm of the change in width. */
export interface Stride {
  travelX: number
  travelY: number
  widen: number
  shiftX: number
  shiftY: number
  dolly: number
}

const SQUARE = { width: 1, height: 1 }
const FAR_FROM_EDGES = { x: 0.5, y: 0.5, zoom: 4 }

/** All that a move does from its start to its end, for models that must start from a given view. */
export function strideOf(move: Move, pace: Pace, parallax: boolean): Stride {
  const stage = { photo: SQUARE, output: SQUARE, parallax }
  const { from, to } = cameraPath(move, pace, FAR_FROM_EDGES, stage)
  return {
    travelX: (to.x - from.x) / from.width,
    travelY: (to.y - from.y) / from.height,
    widen: Math.log(to.width / from.width),
    shiftX: to.shiftX - from.shiftX,
    shiftY: to.shiftY - from.shiftY,
    dolly: to.dolly - from.dolly
  }
}

export function scaleStride(stride: Stride, amount: number): Stride {
  const scaled = Object.entries(stride).map(([key, value]) => [key, value * amount])
  return Object.fromEntries(scaled) as Stride
}

/** A centred view of this size after a stride, narrowed so that its parallax sees no further. */
export function viewAfter(rest: Pick<CameraView, 'width' | 'height'>, stride: Stride): CameraView {
  const { travelX, travelY, widen, shiftX, shiftY, dolly } = stride
  const overreach = Math.max(Math.abs(shiftX), Math.abs(shiftY)) + Math.abs(dolly) / 2
  const scale = Math.exp(widen) / (1 + overreach)
  return {
    x: 0.5 + travelX * rest.width,
    y: 0.5 + travelY * rest.height,
    width: rest.width * scale,
    height: rest.height * scale,
    shiftX,
    shiftY,
    dolly
  }
}
