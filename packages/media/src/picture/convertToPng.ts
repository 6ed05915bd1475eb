import { once } from 'node:events'
import type { Size } from '@photovideo/domain'
import sharp from 'sharp'
import { readTool } from '../ffmpeg/runFfmpeg'
import { startWorker } from '../startWorker'
import { READ_TIME_LIMIT_MS } from '../video/probeVideo'
import { assignPngProfile } from './pngChunks'

/** A HEIC may name Display P3 by its number, 12, instead of embedding a profile. */
const NAMES_DISPLAY_P3 = Buffer.from('colrnclx\0\x0c', 'latin1')

async function displayP3Profile(): Promise<Buffer | undefined> {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'black' } })
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc
}

/** The decoder is WebAssembly that takes seconds, so it gets a thread of its own. */
async function decodeHeic(heic: Buffer): Promise<Size & { data: Uint8ClampedArray }> {
  const entry = new URL('./heic.worker.ts', import.meta.url)
  // It prints its complaints as well as throwing them.
  const worker = startWorker(entry, { workerData: heic, stdout: true })
  try {
    const [decoded] = await once(worker, 'message', {
      signal: AbortSignal.timeout(READ_TIME_LIMIT_MS)
    })
    return decoded as Size & { data: Uint8ClampedArray }
  } finally {
    void worker.terminate()
  }
}

/** Upright, since the decoder applies the container's rotation; the Exif that repeats it is left. */
export async function heicToPng(
  heic: Buffer,
  { icc, hasAlpha }: { icc?: Buffer; hasAlpha: boolean }
): Promise<Buffer> {
  const { width, height, data } = await decodeHeic(heic)
  const pixels = sharp(data, { raw: { width, height, channels: 4 } })
  const png = await (hasAlpha ? pixels : pixels.removeAlpha())
    .png({ compressionLevel: 0 })
    .toBuffer()
  const profile = icc ?? (heic.includes(NAMES_DISPLAY_P3) ? await displayP3Profile() : undefined)
  return profile ? assignPngProfile(png, profile) : png
}

export function bmpSize(bmp: Buffer): Size {
  return bmp.readUInt32LE(14) === 12
    ? { width: bmp.readUInt16LE(18), height: bmp.readUInt16LE(20) }
    : { width: bmp.readInt32LE(18), height: Math.abs(bmp.readInt32LE(22)) }
}

export async function bmpToPng(bmp: Buffer): Promise<Buffer> {
  // ffmpeg would decode what there is of a shortened file, and say nothing.
  if (bmp.readUInt32LE(2) > bmp.length) throw new Error('The BMP is shorter than it says.')
  const png = ['-frames:v', '1', '-c:v', 'png', '-compression_level', '0', '-f', 'image2pipe']
  return readTool('ffmpeg', ['-f', 'bmp_pipe', '-i', 'pipe:0', ...png, 'pipe:1'], {
    input: bmp,
    timeLimitMs: READ_TIME_LIMIT_MS
  })
}
