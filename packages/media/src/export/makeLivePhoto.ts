import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { fileArg, runFfmpeg } from '../ffmpeg/runFfmpeg'
import { keepPictureArgs } from '../join/addSoundtrack'
import { makerNoteExif, oneEntryDirectory } from '../picture/exif'
import { replaceJpegMetadata } from '../picture/jpegSegments'
import { shrinkToFit } from '../preview'
import { openFrame } from '../video/decodeFrames'
import { NO_METADATA_ARGS } from '../video/finalEncoding'
import { probeVideo } from '../video/probeVideo'
import { videoInputArgs } from '../video/videoInput'
import { pairMovie } from './livePhotoMovie'

const CONTENT_IDENTIFIER_TAG = 0x0011
const ASCII = 2

function appleMakerNote(identifier: string): Buffer {
  const header = Buffer.from('Apple iOS\0\0\x01MM', 'latin1')
  const value = Buffer.from(`${identifier}\0`)
  const valueAt = 32
  const directory = oneEntryDirectory(CONTENT_IDENTIFIER_TAG, ASCII, value.length, valueAt)
  return Buffer.concat([header, directory, value])
}

/** A JPEG of the middle frame and a movie of the whole video, which Photos takes as one item. */
export async function makeLivePhoto(options: {
  videoPath: string
  stillPath: string
  moviePath: string
  signal?: AbortSignal
}): Promise<{ identifier: string; stillSec: number }> {
  const { videoPath, stillPath, moviePath, signal } = options
  const probe = await probeVideo(videoPath, signal)
  const identifier = randomUUID().toUpperCase()
  const stillSec = Math.floor(probe.frames / 2) / probe.fps

  await runFfmpeg(
    [
      ...[...videoInputArgs(videoPath), '-map', '0:V:0', '-map', '0:a:0?', '-c:a', 'copy'],
      ...[...keepPictureArgs(probe, ['h264', 'hevc']), ...NO_METADATA_ARGS],
      ...['-movflags', '-faststart', '-f', 'mov', fileArg(moviePath)]
    ],
    { signal }
  )
  await pairMovie(moviePath, identifier, stillSec)

  const size = shrinkToFit(probe, Infinity)
  const still = await openFrame(videoPath, { size, atSec: stillSec, probe, signal })
  const jpeg = await still.jpeg({ quality: 95 }).toBuffer()
  await writeFile(stillPath, replaceJpegMetadata(jpeg, makerNoteExif(appleMakerNote(identifier))))
  return { identifier, stillSec }
}
