import { stat } from 'node:fs/promises'
import type { Size } from '@photovideo/domain'
import { openPicture } from '@photovideo/media'
import { readPixels, uprightSize, type RgbPixels } from '../planes/pixels'

/** A picture in any accepted format, or its pixels. */
export type Picture = string | RgbPixels

export interface Photo {
  size: Size
  /** The whole photo, at least this wide unless it is narrower itself. */
  decode(width: number): Promise<RgbPixels>
}

/** Long enough for a job's shots and a prompt retake to share one decoding. */
const KEEP_MS = 120_000
const MOST_KEPT_PIXELS = 60_000_000

const kept = new Map<string, { pixels: Promise<RgbPixels>; area: number; expiry: NodeJS.Timeout }>()

function forget(key: string): void {
  clearTimeout(kept.get(key)?.expiry)
  kept.delete(key)
}

function keep(key: string, area: number, pixels: Promise<RgbPixels>): void {
  let total = area
  for (const [other, entry] of [...kept].reverse()) {
    total += entry.area
    if (total > MOST_KEPT_PIXELS) forget(other)
  }
  kept.set(key, { pixels, area, expiry: setTimeout(() => forget(key), KEEP_MS).unref() })
  pixels.catch(() => forget(key))
}

function sizeAtWidth(size: Size, width: number): Size {
  if (width >= size.width) return size
  const rounded = Math.max(1, Math.round(width))
  return { width: rounded, height: Math.max(1, Math.round((size.height * width) / size.width)) }
}

export async function openPhoto(picture: Picture): Promise<Photo> {
  if (typeof picture !== 'string') {
    const size = { width: picture.width, height: picture.height }
    return { size, decode: async () => picture }
  }
  const [source, file] = await Promise.all([openPicture(picture), stat(picture)])
  const size = await uprightSize(source)
  return {
    size,
    decode(width) {
      const wanted = sizeAtWidth(size, width)
      // By the file's identity, since a retake reaches the same photo through a link of its own.
      const key = [file.dev, file.ino, file.size, file.mtimeMs, wanted.width].join()
      const known = kept.get(key)
      if (known) {
        known.expiry.refresh()
        return known.pixels
      }
      const pixels = readPixels(source.clone().resize({ ...wanted, fit: 'fill' }))
      keep(key, wanted.width * wanted.height, pixels)
      return pixels
    }
  }
}
