import { rm } from 'node:fs/promises'
import { readTool } from '../ffmpeg/runFfmpeg'
import { readHead } from '../picture/pictureFormat'
import { encodeFrames, frameBytes } from './openEncoder'
import type { VideoProbe } from './probeVideo'
import { videoInputArgs, type VideoShape } from './videoInput'

interface Coding {
  extradata_hash?: string
  /** With those that an edit list hides. */
  nb_frames?: string
  side_data_list?: unknown[]
}

/** x264 notes its settings in the first frame, which starts within this, even after a long index. */
const HEAD_BYTES = 256 * 1024
const OWN_SETTING = 'stitchable=1'
const TIME_SLACK_SEC = 0.001

async function codingOf(path: string, signal?: AbortSignal): Promise<Coding> {
  const query = ['-of', 'json', '-select_streams', 'V:0', '-show_streams', '-show_data_hash', 'md5']
  const report = await readTool('ffprobe', [...query, ...videoInputArgs(path)], { signal })
  return (JSON.parse(report.toString()) as { streams: Coding[] }).streams[0]!
}

/** The headers that the final encoding has, as this machine's x264 writes them. */
async function finalCoding(
  { size, fps }: Required<VideoShape>,
  outputPath: string,
  signal?: AbortSignal
): Promise<Coding> {
  try {
    await encodeFrames([Buffer.alloc(frameBytes(size, 'yuv420p'))], {
      size,
      fps,
      outputPath,
      signal
    })
    return await codingOf(outputPath, signal)
  } finally {
    await rm(outputPath, { force: true })
  }
}

/**
 * Whether a video's picture is this shape in the final encoding, as an earlier result's is, so that
 * it can be copied and joined to others. `trialPath` is written to and removed.
 */
export async function isFinalAlready(
  path: string,
  options: Required<VideoShape> & { probe: VideoProbe; trialPath: string; signal?: AbortSignal }
): Promise<boolean> {
  const { probe, size, fps, frames, trialPath, signal } = options
  const hasShape =
    probe.width === size.width &&
    probe.height === size.height &&
    probe.frames === frames &&
    probe.frameTimes.every((time, frame) => Math.abs(time - frame / fps) < TIME_SLACK_SEC)
  // The note is no proof, but it spares every other video the trial.
  if (!hasShape || !(await readHead(path, HEAD_BYTES)).includes(OWN_SETTING)) return false
  const [own, wanted] = await Promise.all([
    codingOf(path, signal),
    finalCoding(options, trialPath, signal)
  ])
  return (
    own.extradata_hash === wanted.extradata_hash &&
    Number(own.nb_frames) === frames &&
    // Such as a rotation.
    !own.side_data_list?.length
  )
}
