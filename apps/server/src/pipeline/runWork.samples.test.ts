import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { BUILT_IN, outputSize, type Role } from '@photovideo/domain'
import { acceptUpload, makeGif, openFrame } from '@photovideo/media'
import { colourGap, meanColour, readTags } from '@photovideo/media/testing'
import sharp, { type Sharp } from 'sharp'
import { beforeAll, describe, expect, it } from 'vitest'
import { openStudio } from '../providers/openStudio'
import type { Studio } from '../providers/studio'
import { runWork } from './runWork'
import { newPath, newWork } from './testing/workshop'
import type { Work } from './work'

const SAMPLES = process.env.SAMPLES_DIR ?? ''
const namesIn = (folder: string) =>
  SAMPLES ? readdirSync(join(SAMPLES, folder)).map((name) => `${folder}/${name}`) : []

async function colourOf(picture: Sharp) {
  return meanColour(await picture.resize(32, 32, { fit: 'fill' }).raw().toBuffer())
}

describe.runIf(SAMPLES)('real files', () => {
  let studio: Studio
  beforeAll(async () => void (studio = await openStudio({})))

  async function make(name: string, role: Role, order: Partial<Work>) {
    const kind = role === 'image' ? 'image' : 'video'
    const [path, previewPath] = [newPath(), newPath()]
    const upload = { path: join(SAMPLES, name), kind, destination: path, previewPath } as const
    const source = { ...(await acceptUpload(upload)), role, tag: null, kind, path } as const
    const hooks = { signal: new AbortController().signal, onProgress() {} }
    const { files } = await runWork(newWork({ ...order, inputs: [source] }), studio, hooks)
    return { source, previewPath, file: files[0]! }
  }

  // The formats differ only until they are decoded, so they take the cheaper camera.
  it.each([
    ...namesIn('photos').map((name) => [name, BUILT_IN.depthCamera]),
    ...namesIn('formats').map((name) => [name, BUILT_IN.panZoom])
  ])('%s becomes a video of its own shape and colours', async (name, modelId) => {
    const order = { modelId, prompt: 'slow pull out', fps: 24 } as const
    const { source, previewPath, file } = await make(name, 'image', order)
    expect(file).toMatchObject({ ...outputSize('480p', 'original', source), durationSec: 1 })
    const widest = await openFrame(file.path, { size: file, atSec: Infinity })
    expect(colourGap(await colourOf(widest), await colourOf(sharp(previewPath)))).toBeLessThan(8)
    if (name.includes('gps')) expect(Object.keys(readTags(file.path)).join()).not.toContain('GPS')
    if (!name.includes('pier')) return

    const outputPath = newPath('.gif')
    await makeGif({ videoPath: file.path, outputPath })
    const [gif, first] = [
      sharp(outputPath).removeAlpha(),
      await openFrame(file.path, { size: file })
    ]
    expect((await gif.metadata()).delay).toEqual(Array(20).fill(50))
    expect(colourGap(await colourOf(gif), await colourOf(first))).toBeLessThan(2)
  })

  it.each([
    ['dolbyvision-rot90.mov', 480, 854, 77, true],
    ['bear-vp9.webm', 640, 480, 82, false],
    ['fullbody-baseball.mp4', 854, 480, 167, true],
    ['livephoto-train.mov', 640, 480, 37, true]
  ])(
    '%s is extended upright, whole and with its sound',
    async (name, width, height, frames, hasAudio) => {
      const order = { mode: 'extend', modelId: BUILT_IN.carryOn, prompt: 'carry on' } as const
      const { file } = await make(`videos/${name}`, 'sourceVideo', order)
      expect(file).toMatchObject({ width, height, hasAudio, fps: 30 })
      expect(file.durationSec).toBeCloseTo(frames / 30 + 1, 2)
      const frameAt = (frame: number) =>
        openFrame(file.path, { size: file, atSec: file.durationSec! - 1 + frame / 30 }).then(
          colourOf
        )
      expect(colourGap(await frameAt(-1), await frameAt(0))).toBeLessThan(2)
    }
  )
})
