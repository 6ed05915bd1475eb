import { fileArg, readTool } from '../ffmpeg/runFfmpeg'
import { shrinkToFit } from '../preview'
import { probeVideo } from '../video/probeVideo'
import { VIDEO_TO_RGB, normaliseVideoFilter, videoInputArgs } from '../video/videoInput'

const GIF_SIDE = 640

/** A GIF times frames in hundredths of a second, so only rates that divide 100 keep its length. */
function gifRate(seconds: number): number {
  return seconds <= 10 ? 20 : 10
}

/** A looping GIF of the whole video, dithered to a palette of its own. */
export async function makeGif(options: {
  videoPath: string
  outputPath: string
  signal?: AbortSignal
}): Promise<void> {
  const { videoPath, outputPath, signal } = options
  const probe = await probeVideo(videoPath, signal)
  const size = shrinkToFit(probe, GIF_SIDE)
  const sampled = (fps: number): string => {
    const frames = Math.max(1, Math.round(probe.durationSec * fps))
    return `[0:V:0]${normaliseVideoFilter(probe, { size, fps, frames })},${VIDEO_TO_RGB}`
  }
  // Two passes, since one would hold every frame in memory until the palette was known.
  // The first needs only a sample, so it skips the frames that no other frame depends on.
  const palette = await readTool(
    'ffmpeg',
    [
      ...['-skip_frame', 'noref', ...videoInputArgs(videoPath)],
      ...[
        '-filter_complex',
        `${sampled(2)},palettegen`,
        '-c:v',
        'png',
        '-f',
        'image2pipe',
        'pipe:1'
      ]
    ],
    { signal }
  )
  const dither = 'paletteuse=dither=bayer:bayer_scale=3:diff_mode=rectangle'
  await readTool(
    'ffmpeg',
    [
      ...['-y', ...videoInputArgs(videoPath), '-f', 'png_pipe', '-i', 'pipe:0'],
      ...[
        '-filter_complex',
        `${sampled(gifRate(probe.durationSec))}[frames];[frames][1:v]${dither}`
      ],
      ...['-loop', '0', '-f', 'gif', fileArg(outputPath)]
    ],
    { signal, input: palette }
  )
}
