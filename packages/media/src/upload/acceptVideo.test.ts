import { readFileSync, truncateSync, writeFileSync } from 'node:fs'
import { LIMITS } from '@photovideo/domain'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { readTool, runFfmpeg } from '../ffmpeg/runFfmpeg'
import {
  colourAt,
  colourGap,
  frameColours,
  loudness,
  makeClip,
  pictureHash,
  readSound,
  temporaryPaths
} from '../testing/fixtures'
import { joinPieces } from '../join/joinPieces'
import { probeVideo } from '../video/probeVideo'
import { transcodeVideo } from '../video/transcodeVideo'
import { acceptUpload } from './acceptUpload'

const newPath = temporaryPaths()
const PICTURE = 'testsrc2=s=96x64:r=30:d=1'
const SOUND = 'sine=d=1'

async function accept(path: string) {
  const paths = { destination: newPath(), previewPath: newPath() }
  return { ...(await acceptUpload({ path, ...paths, kind: 'video' })), ...paths }
}

function written(bytes: Buffer | string, extension = '.mp4') {
  const path = newPath(extension)
  writeFileSync(path, bytes)
  return path
}

async function trackKinds(path: string) {
  const args = ['-show_entries', 'stream=codec_type', '-of', 'csv=p=0', `file:${path}`]
  return (await readTool('ffprobe', args)).toString().trim().split('\n')
}

describe('a video', () => {
  it('is stored upright and as it was coded, without its location', async () => {
    const halves = 'color=red:s=48x64:d=1,pad=96:64:0:0:blue'
    const [plain, path] = [await makeClip(newPath('.mp4'), [halves]), newPath('.mov')]
    const tags = ['-metadata', 'location=+35.6572+139.7497/', '-metadata:s:v', 'rotate=90']
    await runFfmpeg(['-i', `file:${plain}`, '-c', 'copy', ...tags, `file:${path}`])
    expect(readFileSync(path).includes('35.6572')).toBe(true)
    const file = await accept(path)
    expect(file).toMatchObject({ width: 64, height: 96, durationSec: 1, mime: 'video/mp4' })
    expect(readFileSync(file.destination).toString('latin1')).not.toMatch(/35\.6572|loci|©xyz/)
    expect(await pictureHash(file.destination)).toBe(await pictureHash(path))
    expect(colourGap(await colourAt(sharp(file.previewPath), 30, 10), [0, 0, 255])).toBeLessThan(9)
  })

  it('keeps one decodable sound track, wherever it is, and no data track', async () => {
    const args = ['-c:a:0', 'alac', '-c:a:1', 'aac', '-timecode', '01:00:00:00']
    const path = await makeClip(newPath('.mov'), ['anullsrc=d=1', SOUND, PICTURE], args)
    // Like the spatial track of a recent iPhone, which ffmpeg cannot decode.
    const foreign = readFileSync(path).toString('latin1').replaceAll('alac', 'apac')
    const { destination } = await accept(written(Buffer.from(foreign, 'latin1')))
    expect(await trackKinds(destination)).toEqual(['video', 'audio'])
    expect(loudness(await readSound(destination), 0.2, 0.8)).toBeGreaterThan(0.05)
  })

  it('is measured by its frames when its header gives no length', async () => {
    const source = ['-f', 'lavfi', '-i', PICTURE, '-c:v', 'libvpx', '-deadline', 'realtime']
    const streamed = await readTool('ffmpeg', [...source, '-live', '1', '-f', 'webm', 'pipe:1'])
    const file = await accept(written(streamed))
    expect(file.durationSec).toBeCloseTo(1, 1)
    expect(await probeVideo(file.destination)).toMatchObject({ frames: 30, hasAudio: false })
  })

  it('is resampled by timestamp when its rate varies, with late sound kept in step', async () => {
    const turnsWhite = "color=s=32x32:r=30:d=1.2,geq='if(gte(T,0.8),235,16)':128:128"
    const sparseAtFirst = `${turnsWhite},select='gte(t,0.8)+not(mod(n,4))'`
    const path = newPath('.mkv')
    await runFfmpeg([
      ...[
        '-f',
        'lavfi',
        '-i',
        sparseAtFirst,
        '-itsoffset',
        '0.8',
        '-f',
        'lavfi',
        '-i',
        'sine=d=0.4'
      ],
      ...['-vsync', 'vfr', '-c:a', 'pcm_s16le', `file:${path}`]
    ])
    const { destination, durationSec } = await accept(path)
    expect(durationSec).toBeCloseTo(1.2, 2)
    const [probe, even, whole] = [await probeVideo(destination), newPath('.mp4'), newPath('.mp4')]
    await transcodeVideo(destination, { probe, size: probe, fps: 30, frames: 36, outputPath: even })
    const sound = [{ path: destination, seconds: 1.2 }]
    await joinPieces({ picture: [{ path: even, frames: 36 }], sound, fps: 30, outputPath: whole })
    expect((await frameColours(whole)).findIndex(([red]) => red > 128)).toBe(24)
    const heard = await readSound(whole)
    expect(loudness(heard, 0.7, 0.78)).toBeLessThan(0.005)
    expect(loudness(heard, 0.82, 0.9)).toBeGreaterThan(0.05)
  })

  it.each([
    ['BT.601 in full range', 'scale=out_color_matrix=bt601:out_range=pc', 'smpte170m', 'pc'],
    ['BT.709', 'scale=out_color_matrix=bt709', 'bt709', 'tv']
  ])('keeps its colours from %s', async (_, convert, matrix, range) => {
    const source = `color=0x00c800:s=32x32:d=0.1,format=rgb24,${convert},format=yuv420p`
    const path = await makeClip(
      newPath('.mp4'),
      [source],
      ['-colorspace', matrix, '-color_range', range]
    )
    expect(colourGap((await frameColours(path))[0]!, [0, 200, 0])).toBeLessThanOrEqual(3)
  })

  it.each(['arib-std-b67', 'smpte2084'])('is tone-mapped from %s, thumbnail too', async (curve) => {
    const from = 'tin=bt709:pin=bt709:min=gbr:rin=pc'
    const toHdr = `format=gbrp,zscale=${from}:t=${curve}:p=bt2020:m=bt2020nc:r=tv:npl=203`
    const tags = ['-colorspace', 'bt2020nc', '-color_primaries', 'bt2020', '-color_trc', curve]
    const source = `color=0xb46432:s=32x32:d=0.1,format=rgb24,${toHdr},format=yuv420p10le`
    const file = await accept(
      await makeClip(newPath('.mp4'), [source], [...tags, '-pix_fmt', 'yuv420p10le'])
    )
    expect(colourGap(await colourAt(sharp(file.previewPath), 9, 9), [180, 100, 50])).toBeLessThan(9)
  })
})

describe('an unusable video is refused, with the cause', () => {
  const noisy = `testsrc2=s=96x64:d=2,noise=alls=30:allf=t`
  const cut = async (extension: string, args: string[] = []) => {
    const whole = readFileSync(await makeClip(newPath(extension), [noisy, 'sine=d=2'], args))
    return written(whole.subarray(0, whole.length * 0.9))
  }
  const playlist = async (list: (clip: string) => string, extension: string) =>
    written(list(await makeClip(newPath('.ts'), [PICTURE])), extension)
  const huge = () => {
    const path = written('')
    truncateSync(path, LIMITS.videoBytes + 1)
    return path
  }

  it.each([
    ['too large', huge, '200.1 MB; the limit is 200 MB'],
    ['too long', () => makeClip(newPath('.mp4'), ['color=s=16x16:r=2:d=60.5']), '60.5 s long'],
    ['too many frames', () => makeClip(newPath('.mp4'), ['color=s=2x2:r=500:d=30']), 'too many'],
    ['sound only', () => makeClip(newPath('.mp4'), [SOUND]), 'no video track'],
    ['cut before its index', () => cut('.mp4'), 'cut short'],
    ['cut after its index', () => cut('.mp4', ['-movflags', '+faststart']), 'cut short'],
    ['a Matroska file cut short', () => cut('.mkv'), 'cut short'],
    ['text', () => written('Dear diary'), 'not a video'],
    [
      'a picture',
      async () =>
        written(
          await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
            .jpeg()
            .toBuffer()
        ),
      'a picture'
    ],
    [
      'an HLS playlist',
      () =>
        playlist(
          (clip) => `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${clip}\n#EXT-X-ENDLIST\n`,
          '.m3u8'
        ),
      'playlist'
    ],
    [
      'a list of files',
      () => playlist((clip) => `ffconcat version 1.0\nfile ${clip.split('/').at(-1)}\n`, '.mp4'),
      'playlist'
    ]
  ])('%s', async (_, file, message) => {
    await expect(accept(await file())).rejects.toMatchObject({
      code: 'invalid_input',
      message: expect.stringContaining(message)
    })
  })
})
