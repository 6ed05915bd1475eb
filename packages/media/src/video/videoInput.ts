import type { Size } from '@photovideo/domain'
import { fileArg } from '../ffmpeg/runFfmpeg'
import type { VideoFormat } from './probeVideo'

/** Formats that hold their own media. Playlists and the like, which name other files, are absent. */
const CONTAINERS = 'mov,matroska,avi,mpegts,mpeg,flv,asf,ogg,gif,apng,wav,flac,mp3,aac'

/** ffmpeg's arguments to read this one file, video or sound, and nothing that it points to. */
export function videoInputArgs(path: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS, '-i', fileArg(path)]
}

/** Without these, each conversion rounds down and a picture darkens by a level or two. */
export const EXACT_SCALING = 'flags=bicubic+accurate_rnd+full_chroma_int'
export const RGB_TO_VIDEO = `scale=out_color_matrix=bt709:out_range=tv:${EXACT_SCALING},format=yuv420p`
export const VIDEO_TO_RGB = `scale=in_color_matrix=bt709:in_range=tv:${EXACT_SCALING},format=rgb24`
export const TAG_BT709 = 'setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709'

/** Where the `colorspace` filter's name for a matrix is not the `scale` filter's. */
const COLORSPACE_NAMES: Record<string, string> = { bt601: 'smpte170m', bt2020: 'bt2020nc' }

export interface VideoShape {
  size: Size
  /** Absent: every frame, as it comes. */
  fps?: number
  /** Exactly this many: a video that ends early holds its last frame. */
  frames?: number
}

/** Crops to the target's shape, unless the two differ only by the rounding of a side. */
function cropToShape(source: Size, target: Size): string[] {
  const relative = target.width / target.height / (source.width / source.height)
  if (Math.abs(relative - 1) * Math.min(target.width, target.height) < 2) return []
  return [`crop=iw*${Math.min(1, relative)}:ih*${Math.min(1, 1 / relative)}`]
}

function toStandardColour({ colour }: VideoFormat, { width, height }: Size): string[] {
  const resize = `scale=${width}:${height}:${EXACT_SCALING}`
  if (!colour.hdrTransfer) {
    const { matrix, fullRange } = colour
    const from = `in_color_matrix=${matrix}:in_range=${fullRange ? 'pc' : 'tv'}`
    const resized = `${resize}:${from}:out_color_matrix=${matrix}:out_range=tv`
    if (matrix === 'bt709') return [resized]
    // `scale` can change the matrix too, but goes through RGB and takes twenty times as long.
    const space = `ispace=${COLORSPACE_NAMES[matrix] ?? matrix}:irange=tv:range=tv`
    return [resized, 'format=yuv420p', `colorspace=all=bt709:iall=bt709:${space}`]
  }
  // 203 nits is HDR's reference white (ITU-R BT.2408); highlights above it are rolled off.
  return [
    resize,
    `zscale=tin=${colour.hdrTransfer}:min=bt2020nc:pin=bt2020:t=linear:npl=203`,
    'format=gbrpf32le',
    'zscale=p=bt709',
    'tonemap=mobius:param=0.6:peak=4.93:desat=0',
    'zscale=t=bt709:m=bt709:r=tv'
  ]
}

/**
 * A filter chain from any accepted video to upright, square-pixel, 8-bit BT.709 at a constant
 * rate. It fills `size` by cropping, never by stretching. ffmpeg applies the rotation before it.
 */
export function normaliseVideoFilter(
  probe: VideoFormat,
  { size, fps, frames }: VideoShape
): string {
  return [
    ...(frames ? ['tpad=stop=-1:stop_mode=clone'] : []),
    ...(fps ? [`fps=${fps}:start_time=0`] : []),
    ...(frames ? [`trim=end_frame=${frames}`] : []),
    ...cropToShape(probe, size),
    ...toStandardColour(probe, size),
    'format=yuv420p',
    'setsar=1',
    TAG_BT709
  ].join(',')
}
