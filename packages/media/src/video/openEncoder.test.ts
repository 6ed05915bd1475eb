import { readFileSync } from 'node:fs'
import { expect, it } from 'vitest'
import { readTool } from '../ffmpeg/runFfmpeg'
import { colourGap, meanColour, temporaryPaths } from '../testing/fixtures'
import { encodeFrames } from './openEncoder'

const newPath = temporaryPaths()

it('converts to BT.709 and tags it, so that flat green comes back within 3', async () => {
  const outputPath = newPath('.mp4')
  const green = Buffer.alloc(64 * 48 * 3, Uint8Array.of(0, 200, 0))
  const size = { width: 64, height: 48 }
  await encodeFrames(Array(30).fill(green), { outputPath, size, fps: 30, pixelFormat: 'rgb24' })

  // ffmpeg's own reading of the tags, not this package's.
  const input = ['-i', `file:${outputPath}`]
  const rgb = await readTool('ffmpeg', [...input, '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'])
  expect(colourGap(meanColour(rgb), [0, 200, 0])).toBeLessThanOrEqual(3)
  const report = await readTool('ffprobe', [...input, '-show_streams', '-of', 'json'])
  expect(JSON.parse(report.toString()).streams).toMatchObject([
    {
      ...{ codec_name: 'h264', pix_fmt: 'yuv420p', duration: '1.000000', nb_frames: '30' },
      ...{ color_space: 'bt709', color_primaries: 'bt709', color_transfer: 'bt709' }
    }
  ])
  const bytes = readFileSync(outputPath)
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'))
})
