import type { Size } from '@photovideo/domain'
import type { Sharp } from 'sharp'

const PREVIEW_SIDE = 1080

/** The same shape with even sides, the longer at most `longSide`. It never enlarges. */
export function shrinkToFit({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height))
  const even = (length: number): number => Math.max(2, Math.round((length * scale) / 2) * 2)
  return { width: even(width), height: even(height) }
}

export function previewSize(size: Size): Size {
  return shrinkToFit(size, PREVIEW_SIDE)
}

export function toPreviewSize(picture: Sharp): Sharp {
  return picture.resize(PREVIEW_SIDE, PREVIEW_SIDE, { fit: 'inside', withoutEnlargement: true })
}

export async function writePreview(picture: Sharp, previewPath: string): Promise<void> {
  await toPreviewSize(picture).jpeg({ quality: 82 }).toFile(previewPath)
}
