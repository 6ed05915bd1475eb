import type { Ambience, Pace } from '@photovideo/domain'
import { fileArg, readTool } from '@photovideo/media'
import { withWorker } from '../threads/workerCalls'
import type { Brief } from './compose'
import { SAMPLE_RATE } from './instruments'
import { CHANNELS } from './mix'
import type { MusicCalls } from './music.worker'

export const PACE_TEMPO: Record<Pace, number> = { slow: 0.85, normal: 1, fast: 1.2 }

/** Writes the piece as a WAV file, from `startSec` on. */
export async function recordMusic(
  brief: Brief,
  options: { ambience?: Ambience; startSec?: number; outputPath: string; signal: AbortSignal }
): Promise<void> {
  const { ambience, startSec = 0, outputPath, signal } = options
  const sound = await withWorker<MusicCalls, Float32Array>(
    new URL('./music.worker.ts', import.meta.url),
    signal,
    (worker) => worker.call('perform', brief, ambience)
  )
  const skipped = Math.round(startSec * SAMPLE_RATE) * CHANNELS * sound.BYTES_PER_ELEMENT
  const raw = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', String(CHANNELS), '-i', 'pipe:0']
  await readTool('ffmpeg', ['-y', ...raw, '-f', 'wav', fileArg(outputPath)], {
    input: Buffer.from(sound.buffer, skipped),
    signal
  })
}
