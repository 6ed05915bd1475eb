import type { Size } from '@photovideo/domain'
import { unusableInput } from '../faults'
import { readTool } from '../ffmpeg/runFfmpeg'
import { videoInputArgs } from './videoInput'

/** Its size is the upright one, in square pixels. */
export interface VideoProbe extends Size {
  /** Of the picture as it is shown, from its frames' own times. */
  durationSec: number
  /** What the file's header claims; longer than `durationSec` if the file is cut short. */
  declaredSec: number
  frames: number
  /** The mean rate. */
  fps: number
  /** When the last frame appears. */
  lastFrameSec: number
  frameTimes: number[]
  codec: string
  container: string
  colour: { matrix: string; tagged: boolean; fullRange: boolean; hdrTransfer: string | null }
  hasAudio: boolean
  /** The first track that can be decoded. */
  audio: { index: number; codec: string } | null
}

/** What decoding needs to know of a video. */
export type VideoFormat = Pick<VideoProbe, 'width' | 'height' | 'colour' | 'lastFrameSec'>

interface Stream {
  index: number
  codec_type?: string
  codec_name?: string
  width?: number
  height?: number
  sample_aspect_ratio?: string
  sample_fmt?: string
  channels?: number
  color_space?: string
  color_range?: string
  color_transfer?: string
  start_time?: string
  duration?: string
  disposition?: { attached_pic?: number }
  side_data_list?: { rotation?: number }[]
}

interface Packet {
  stream_index: number
  pts_time?: string
  dts_time?: string
  duration_time?: string
  flags: string
}

interface Report {
  streams: Stream[]
  packets?: Packet[]
  format: { format_name: string; start_time?: string; duration?: string }
}

export const READ_TIME_LIMIT_MS = 60_000
/** Several times what a minute of slow motion holds; it bounds the memory that a probe takes. */
const MOST_PACKETS = 100_000
const MATRICES: Record<string, string> = {
  bt709: 'bt709',
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  smpte240m: 'smpte240m',
  bt2020nc: 'bt2020'
}
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084']

async function readReport(
  path: string,
  withPackets: boolean,
  signal?: AbortSignal
): Promise<Report> {
  const packets = [
    '-read_intervals',
    `%+#${MOST_PACKETS}`,
    '-show_entries',
    'packet=stream_index,pts_time,dts_time,duration_time,flags'
  ]
  const sections = ['-show_streams', '-show_format', ...(withPackets ? packets : [])]
  const args = ['-of', 'json=compact=1', ...sections, ...videoInputArgs(path)]
  const output = await readTool('ffprobe', args, { signal, timeLimitMs: READ_TIME_LIMIT_MS })
  return JSON.parse(output.toString()) as Report
}

function pictureStream({ streams }: Report): Stream {
  const stream = streams.find(
    (each) => each.codec_type === 'video' && !each.disposition?.attached_pic
  )
  if (!stream) throw unusableInput('The file has no video track.')
  return stream
}

function decodableAudio({ streams }: Report): Stream | undefined {
  // Only a decoder can tell ffprobe a track's sample format.
  return streams.find((each) => each.codec_type === 'audio' && each.sample_fmt && each.channels)
}

function uprightSize(stream: Stream): Size {
  const [across = 0, down = 0] = (stream.sample_aspect_ratio ?? '').split(':').map(Number)
  const width = Math.round((stream.width ?? 0) * (across && down ? across / down : 1))
  const height = stream.height ?? 0
  const rotation = stream.side_data_list?.find((data) => data.rotation)?.rotation ?? 0
  return Math.abs(rotation) % 180 === 90 ? { width: height, height: width } : { width, height }
}

function colourOf(stream: Stream, size: Size): VideoProbe['colour'] {
  const tagged = MATRICES[stream.color_space ?? '']
  // Players take untagged video to be BT.709 from HD up.
  const customary = Math.min(size.width, size.height) >= 720 ? 'bt709' : 'bt601'
  return {
    matrix: tagged ?? customary,
    tagged: tagged !== undefined,
    fullRange: stream.color_range === 'pc',
    hdrTransfer: HDR_TRANSFERS.find((name) => name === stream.color_transfer) ?? null
  }
}

type Timing = Pick<
  VideoProbe,
  'durationSec' | 'declaredSec' | 'frames' | 'fps' | 'lastFrameSec' | 'frameTimes'
>

/** Headers mislead on edited and variable-rate clips, so the frames that are shown are counted. */
function timingOf(report: Report, stream: Stream): Timing {
  const origin = Number(report.format.start_time ?? 0)
  const shown = (report.packets ?? [])
    .filter((packet) => packet.stream_index === stream.index && !packet.flags.includes('D'))
    .map((packet) => ({
      at: Number(packet.pts_time ?? packet.dts_time ?? origin) - origin,
      lasts: Number(packet.duration_time ?? 0)
    }))
    .sort((a, b) => a.at - b.at)
  const last = shown.at(-1) ?? { at: 0, lasts: 0 }
  const measured = last.at + (last.lasts || last.at - (shown.at(-2)?.at ?? 0))
  const ownEnd = Number(stream.start_time ?? origin) - origin + Number(stream.duration)
  // An edit list can end the picture part-way through its last frame, but never before it.
  const durationSec = ownEnd > last.at ? Math.min(ownEnd, measured) : measured
  const alone = report.streams.length === 1 ? Number(report.format.duration) : 0
  return {
    durationSec: Number(durationSec.toFixed(4)),
    declaredSec: ownEnd || alone || durationSec,
    frames: shown.length,
    fps: durationSec > 0 ? shown.length / durationSec : 0,
    lastFrameSec: last.at,
    frameTimes: shown.map(({ at }) => at)
  }
}

export async function probeVideo(path: string, signal?: AbortSignal): Promise<VideoProbe> {
  const report = await readReport(path, true, signal)
  const stream = pictureStream(report)
  const audio = decodableAudio(report)
  const size = uprightSize(stream)
  return {
    ...size,
    ...timingOf(report, stream),
    codec: stream.codec_name ?? 'unknown',
    container: report.format.format_name.split(',')[0] ?? '',
    colour: colourOf(stream, size),
    hasAudio: audio !== undefined,
    audio: audio ? { index: audio.index, codec: audio.codec_name ?? 'unknown' } : null
  }
}

/** The length that a file's header gives, without reading the rest; 0 if it gives none. */
export async function probeDeclaredSeconds(path: string, signal?: AbortSignal): Promise<number> {
  const report = await readReport(path, false, signal)
  return Number(pictureStream(report).duration ?? report.format.duration ?? 0)
}

/** The length of a file's sound; 0 if it has none. */
export async function probeSoundSeconds(path: string, signal?: AbortSignal): Promise<number> {
  const report = await readReport(path, true, signal)
  const index = decodableAudio(report)?.index
  return (report.packets ?? [])
    .filter((packet) => packet.stream_index === index)
    .reduce((sum, packet) => sum + Number(packet.duration_time ?? 0), 0)
}

/** Whether a file's frames end well before its header says that they do. */
export function isCutShort({ frames, durationSec, declaredSec }: VideoProbe): boolean {
  return frames === 0 || durationSec <= 0 || declaredSec - durationSec > 0.5
}
