import { previewSize, writePreview } from '../preview'
import { openFrame } from './decodeFrames'
import type { VideoFormat } from './probeVideo'

export async function writeVideoPreview(
  path: string,
  previewPath: string,
  { probe, signal }: { probe: VideoFormat; signal?: AbortSignal }
): Promise<void> {
  const size = previewSize(probe)
  await writePreview(await openFrame(path, { size, probe, signal }), previewPath)
}
