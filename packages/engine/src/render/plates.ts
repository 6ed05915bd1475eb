import { regionSeen, type CameraView, type Region, type Size } from '@photovideo/domain'
import { RGB_BYTES_TO_YUV } from '../looks/videoColour'
import { readPixels, toSharp, type RgbPixels } from '../planes/pixels'
import type { Address } from './kernels'
import { MIRRORED, type Plate } from './recipe'
import type { Bench } from './workshop'

/** A plate is as fine as its closest view. Views wider than this would alias, and get another. */
const MOST_ZOOM_ON_A_PLATE = 1.25
/** Room for the filters, and for the cells that hang over the frame's right and bottom. */
const LEAST_BORDER = 24
const MOST_MAGNIFIED_HALF_CHROMA = 1.5
/** A plate within this of the decoded photo's fineness is cut from it with no resampling. */
const SAME_FINENESS = 0.98

/** Splits a move into runs of frames that can share a plate. */
function runsOf(views: readonly CameraView[]): CameraView[][] {
  const runs: CameraView[][] = []
  let [least, most] = [0, Infinity]
  for (const view of views) {
    ;[least, most] = [Math.min(least, view.width), Math.max(most, view.width)]
    if (most > least * MOST_ZOOM_ON_A_PLATE) {
      runs.push([])
      least = most = view.width
    }
    runs.at(-1)!.push(view)
  }
  return runs
}

function regionsSeen(views: readonly CameraView[]): Region[] {
  return views.flatMap((view) => [regionSeen(view, 0), regionSeen(view, 1)])
}

/** How wide the whole photo must be for the closest of these views to have a pixel for each. */
export function widthNeeded(views: readonly CameraView[], output: Size): number {
  return output.width / Math.min(...views.map(({ width }) => width))
}

/** Only Transition and Extend look past the photo's edges. `size` is the whole photo's. */
export function borderFor(views: readonly CameraView[], size: Size): number {
  const past = (low: number, high: number): number =>
    Math.min(MIRRORED, Math.max(0, -low, high - 1))
  const pixels = regionsSeen(views).map(({ left, top, right, bottom }) =>
    Math.max(past(left, right) * size.width, past(top, bottom) * size.height)
  )
  return LEAST_BORDER + 2 * Math.round(Math.max(...pixels) / 2)
}

/** Makes a plate from RGB pixels or a packed 4:2:0 frame. */
export async function storePlate(
  bench: Bench,
  shape: Pick<Plate, 'width' | 'height' | 'region' | 'border' | 'halved'>,
  source: { rgb: Uint8Array } | { frame: Uint8Array }
): Promise<Plate> {
  const { width, height, border, halved } = shape
  const stride = Math.ceil((width + 2 * border) / 16) * 16
  const rows = height + 2 * border
  const plane = (scale: number): Address =>
    bench.allocate(Math.ceil(stride * rows * scale ** 2) * 4) +
    border * scale * (stride * scale + 1) * 4
  const plate = { ...shape, stride, luma: plane(1), chroma: plane(halved ? 0.5 : 1) }
  const order = {
    plate,
    matrix: 'rgb' in source ? bench.store(new Float32Array(RGB_BYTES_TO_YUV.flat())) : undefined,
    pixels: bench.store('rgb' in source ? source.rgb : source.frame),
    work: bench.allocate(stride * (rows + 1) * 3)
  }
  await bench.ask('fillPlate', () => order)
  bench.free(order.pixels)
  bench.free(order.work)
  return plate
}

/** The whole pixels of the photo that these views can see, along one axis. */
function spanSeen(edges: number[], length: number, margin: number): [number, number] {
  const start = Math.min(length - 1, Math.max(0, Math.floor(Math.min(...edges) * length - margin)))
  const end = Math.min(length, Math.ceil(Math.max(...edges) * length + margin))
  return [start, Math.max(1, end - start)]
}

async function cutPlate(
  bench: Bench,
  photo: RgbPixels,
  views: readonly CameraView[],
  output: Size
): Promise<Plate> {
  const magnification = widthNeeded(views, output) / photo.width
  const scale = magnification > SAME_FINENESS ? 1 : magnification
  const seen = regionsSeen(views)
  const span = (from: keyof Region, to: keyof Region, length: number): [number, number] =>
    spanSeen(
      seen.flatMap((region) => [region[from], region[to]]),
      length,
      4 / scale
    )
  const [left, width] = span('left', 'right', photo.width)
  const [top, height] = span('top', 'bottom', photo.height)
  const side = (length: number): number => Math.max(1, Math.round(length * scale))
  const pixels = await readPixels(
    toSharp(photo)
      .extract({ left, top, width, height })
      .resize(side(width), side(height), { fit: 'fill' })
  )
  const shape = {
    width: pixels.width,
    height: pixels.height,
    border: borderFor(views, { width: side(photo.width), height: side(photo.height) }),
    halved: magnification < MOST_MAGNIFIED_HALF_CHROMA && Math.min(pixels.width, pixels.height) > 1,
    region: {
      left: left / photo.width,
      right: (left + width) / photo.width,
      top: top / photo.height,
      bottom: (top + height) / photo.height
    }
  }
  return storePlate(bench, shape, { rgb: pixels.data })
}

/** The plate for each view: the photo filtered down to the size at which that view shows it. */
export async function cutPlates(
  bench: Bench,
  photo: RgbPixels,
  views: readonly CameraView[],
  output: Size
): Promise<Plate[]> {
  const plates: Plate[] = []
  for (const run of runsOf(views)) {
    const plate = await cutPlate(bench, photo, run, output)
    plates.push(...run.map(() => plate))
  }
  return plates
}
