import { LIMITS, wholeSeconds } from '@photovideo/domain'
import { blameFile, unusableInput } from '../faults'
import { fileArg, runFfmpeg } from '../ffmpeg/runFfmpeg'
import { pictureFormat, readHead } from '../picture/pictureFormat'
import { writeVideoPreview } from '../video/writeVideoPreview'
import { MP4_VIDEO_CODECS, NO_METADATA_ARGS } from '../video/finalEncoding'
import {
  READ_TIME_LIMIT_MS,
  isCutShort,
  probeDeclaredSeconds,
  probeVideo,
  type VideoProbe
} from '../video/probeVideo'
import { videoInputArgs } from '../video/videoInput'
import { endMovieAt } from '../video/endMovieAt'
import { checkFileSize, type AcceptedFile, type Upload } from './upload'

const CUT_SHORT = 'The video is damaged or cut short.'
const PLAYLIST = /^\W*(#EXTM3U|ffconcat|\[playlist\])|<MPD/i
/** What the MP4 and Matroska readers log, and then survive, on reaching a premature end. */
const ENDED_EARLY = /partial file|ended prematurely|Truncating packet|Packet corrupt/i
const MAX_FPS = 240
const MAX_FRAMES = MAX_FPS * (LIMITS.videoSeconds + 1)
const MAX_FRAME_PIXELS = 8192 * 4352

const MP4_AUDIO_CODECS = ['aac', 'mp3', 'alac', 'ac3', 'eac3', 'opus']

async function whyUnreadable(path: string): Promise<string> {
  const head = (await readHead(path, 512)).toString('latin1')
  if (PLAYLIST.test(head)) return 'The file is a playlist, not a video.'
  if (await pictureFormat(path)) return 'The file is a picture, not a video.'
  const startsAsVideo = head.startsWith('ftyp', 4) || head.startsWith('\x1a\x45\xdf\xa3')
  return startsAsVideo ? CUT_SHORT : 'The file is not a video. MP4, MOV and WebM are accepted.'
}

function checkLength(seconds: number): void {
  if (wholeSeconds(seconds) <= LIMITS.videoSeconds) return
  throw unusableInput(
    `The video is ${Number(seconds.toFixed(2))} s long; the limit is ${LIMITS.videoSeconds} s.`
  )
}

function containerFor({ codec, audio, container }: VideoProbe): { name: string; mime: string } {
  if (MP4_VIDEO_CODECS.includes(codec) && (!audio || MP4_AUDIO_CODECS.includes(audio.codec))) {
    return { name: 'mp4', mime: 'video/mp4' }
  }
  if (container === 'gif') return { name: 'gif', mime: 'image/gif' }
  return container === 'mov'
    ? { name: 'mov', mime: 'video/quicktime' }
    : { name: 'matroska', mime: 'video/x-matroska' }
}

async function store(upload: Upload): Promise<AcceptedFile> {
  const { path, destination, previewPath, signal } = upload
  const probe = await probeVideo(path, signal)
  if (probe.frames > MAX_FRAMES) {
    checkLength(probe.durationSec)
    throw unusableInput(`The video has too many frames; the limit is ${MAX_FPS} a second.`)
  }
  if (isCutShort(probe)) throw unusableInput(CUT_SHORT)
  checkLength(probe.durationSec)
  if (probe.width * probe.height > MAX_FRAME_PIXELS) {
    throw unusableInput(`The video is ${probe.width}×${probe.height}; the limit is 8K.`)
  }
  const container = containerFor(probe)
  const log = await runFfmpeg(
    [
      ...['-fflags', '+genpts', ...videoInputArgs(path), '-map', '0:V:0'],
      ...(probe.audio ? ['-map', `0:${probe.audio.index}`] : []),
      ...['-c', 'copy', ...NO_METADATA_ARGS, '-strict', 'experimental'],
      ...['-f', container.name, fileArg(destination)]
    ],
    { signal, timeLimitMs: READ_TIME_LIMIT_MS }
  )
  if (ENDED_EARLY.test(log)) throw unusableInput(CUT_SHORT)
  if (probe.container === 'mov') await endMovieAt(destination, probe.durationSec)
  await writeVideoPreview(destination, previewPath, { probe, signal })
  const { width, height, durationSec } = probe
  return { mime: container.mime, width, height, durationSec }
}

/** Keeps the picture and one decodable sound track as they are coded, and nothing else. */
export async function acceptVideo(upload: Upload): Promise<AcceptedFile> {
  const { path, signal } = upload
  await checkFileSize(path, 'video', LIMITS.videoBytes)
  // The header alone refuses an hour-long file, before its frames are counted.
  const declared = await probeDeclaredSeconds(path, signal).catch(async (error: unknown) => {
    throw blameFile(error, await whyUnreadable(path), signal)
  })
  if (declared > LIMITS.videoSeconds + 1) checkLength(declared)
  return store(upload).catch((error: unknown) => {
    throw blameFile(error, CUT_SHORT, signal)
  })
}
