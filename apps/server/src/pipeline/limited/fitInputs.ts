import {
  fitFraming,
  framedRegion,
  type Framing,
  type Role,
  type Size,
  type SourceFile
} from '@photovideo/domain'
import { openPicture, shrinkToFit, transcodeVideo, type VideoProbe } from '@photovideo/media'
import type { Sharp } from 'sharp'
import { scratchPath } from '../keptFiles'
import { sourceVideoOf, type Production } from '../production'
import type { Work } from '../work'
import { windowIn, type ModelCanvas } from './modelCanvas'

/** A model takes a sliver of mirrored picture for picture, and wider black bars for bars. */
const WIDEST_MIRROR = 0.1

function marginsOf({ size, window }: ModelCanvas): {
  sides: Record<'left' | 'right' | 'top' | 'bottom', number>
  mirrored: boolean
} {
  const [across, down] = [size.width - window.width, size.height - window.height]
  // Even, as the crop that undoes them is in a picture with half-size colour planes.
  const [left, top] = [Math.floor(across / 4) * 2, Math.floor(down / 4) * 2]
  return {
    sides: { left, right: across - left, top, bottom: down - top },
    mirrored: Math.max(across / size.width, down / size.height) <= WIDEST_MIRROR
  }
}

export async function savePicture(work: Work, picture: Sharp, role: Role): Promise<SourceFile> {
  const path = scratchPath(work, '.png')
  const { width, height } = await picture.png({ compressionLevel: 1 }).toFile(path)
  return { role, tag: null, kind: 'image', path, width, height, durationSec: null }
}

export function fitPicture(
  work: Work,
  picture: Sharp,
  role: Role,
  canvas: ModelCanvas
): Promise<SourceFile> {
  const { sides, mirrored } = marginsOf(canvas)
  const extendWith = mirrored ? 'mirror' : 'background'
  picture.resize(canvas.window).extend({ ...sides, extendWith, background: 'black' })
  return savePicture(work, picture, role)
}

/** The part of the photo that a shot's framing shows. */
export async function openFramed(
  photo: SourceFile,
  framing: Framing | undefined,
  output: Size
): Promise<Sharp> {
  const picture = await openPicture(photo.path)
  if (!framing) return picture
  const sizes = { photo, output }
  const region = framedRegion(fitFraming(framing, sizes, Infinity), sizes)
  const [left, top] = [Math.round(region.left * photo.width), Math.round(region.top * photo.height)]
  return picture.extract({
    left,
    top,
    width: Math.max(1, Math.round(region.right * photo.width) - left),
    height: Math.max(1, Math.round(region.bottom * photo.height) - top)
  })
}

function padFilter(canvas: ModelCanvas): string {
  const { left, right, top, bottom } = marginsOf(canvas).sides
  const pad = `pad=${canvas.size.width}:${canvas.size.height}:${left}:${top}`
  const mirror = `fillborders=${left}:${right}:${top}:${bottom}:mirror`
  return marginsOf(canvas).mirrored ? `${pad},${mirror}` : pad
}

/** A motion video keeps all of its own shape, so that nobody in it is cropped away. */
function canvasFor({ mode }: Work, source: Size, canvas: ModelCanvas): ModelCanvas {
  if (mode === 'videoEdit') return canvas
  if (mode === 'motionControl') return { size: canvas.size, window: windowIn(canvas.size, source) }
  const own = shrinkToFit(source, Math.max(canvas.size.width, canvas.size.height))
  return { size: own, window: own }
}

/** One clip's stretch of the source video, silent, as the model takes it. */
export async function cutStretch(
  { work, signal }: Production,
  probe: VideoProbe,
  stretch: { canvas: ModelCanvas; fps: number; firstFrame: number; frames: number }
): Promise<SourceFile> {
  const { fps, frames, firstFrame } = stretch
  const source = sourceVideoOf(work)
  const canvas = canvasFor(work, probe, stretch.canvas)
  const path = scratchPath(work, '.mp4')
  // The engine is loaded only by a process that needs it.
  const convert =
    work.mode === 'upscale' ? (await import('@photovideo/engine')).smoothVideo : transcodeVideo
  await convert(source.path, {
    ...{ probe, fps, frames, size: canvas.window, outputPath: path, signal },
    startSec: Math.max(0, Math.min(firstFrame / fps, probe.lastFrameSec) - 0.002),
    filter: padFilter(canvas)
  })
  return { ...source, ...canvas.size, path, durationSec: frames / fps }
}
