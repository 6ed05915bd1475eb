import { existsSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { openFrame, openPicture } from '@photovideo/media'
import {
  SAMPLE_RATE,
  colourAt,
  colourGap,
  frameColours,
  largestStep,
  loudness,
  meanColour,
  pictureHash,
  readSound
} from '@photovideo/media/testing'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import {
  SMALL_MODEL,
  newWork,
  paint,
  picture,
  tone,
  video,
  videoAt,
  workshop
} from './testing/workshop'

const BOTH_KINDS = [
  ['an exact model', 'exact'],
  ['a limited one', SMALL_MODEL]
] as const

describe('Extend', () => {
  it('adds to the source with no jump in picture or sound, and no darkening in four rounds', async () => {
    const { make } = workshop('exact', async (request) => {
      const last = await openFrame(request.inputs[0]!.path, { size: request.size, atSec: Infinity })
      const colour = meanColour(await last.raw().toBuffer())
      await paint(request, () => colour)
    })
    let source = await video('sourceVideo', [
      'color=0x50a0d0:s=400x40:r=25:d=1',
      'sine=f=220.25:d=1'
    ])
    for (let round = 0; round < 4; round++) {
      const file = await make({ mode: 'extend', inputs: [source] })
      source = await videoAt('sourceVideo', file.path)
    }
    const colours = await frameColours(source.path)
    expect(colours).toHaveLength(5 * 25)
    expect(Math.max(...colours.map((colour) => colourGap(colour, [80, 160, 208])))).toBeLessThan(4)
    const sound = await readSound(source.path)
    expect(Math.abs(sound.length / SAMPLE_RATE - 5)).toBeLessThan(1 / 30)
    expect(loudness(sound, 1, 1.1) / loudness(sound, 0.9, 1)).toBeGreaterThan(0.85)
    expect(largestStep(sound, 5)).toBeLessThan(0.012)
  })
})

describe('Audio', () => {
  it.each(BOTH_KINDS)('mixes three beds from %s into the untouched picture', async (_, clips) => {
    const { run } = workshop(clips, async ({ outputPath, variation, frames, fps }) => {
      await tone(outputPath, 300 + 100 * variation, frames / fps)
    })
    const ownSound = clips === 'exact' ? ['sine=f=1000:d=1'] : []
    const source = await video('sourceVideo', ['testsrc2=s=96x64:d=3', ...ownSound])
    const { files } = await run(newWork({ mode: 'audio', seconds: null, inputs: [source] }))
    const sounds = await Promise.all(files.map(({ path }) => readSound(path)))
    expect(new Set(sounds.map((sound) => sound[SAMPLE_RATE * 1.501]))).toHaveLength(3)
    expect(files[0]).toMatchObject({ width: 96, height: 64, durationSec: 3, hasAudio: true })
    expect(await pictureHash(files[0]!.path)).toBe(await pictureHash(source.path))
    const sound = sounds[0]!
    expect(Math.abs(sound.length / SAMPLE_RATE - 3)).toBeLessThan(1 / 30)
    expect(loudness(sound, 2.1, 2.3)).toBeGreaterThan(0.05)
    const withOwn = loudness(sound, 0.2, 0.8) / loudness(sound, 1.2, 1.8)
    expect(withOwn).toBeCloseTo(clips === 'exact' ? Math.SQRT2 : 1, 1)
  })
})

describe('Edit Image', () => {
  it.each(BOTH_KINDS)('gives three variations from %s at the ordered size', async (_, clips) => {
    const { run, requests } = workshop(clips, async ({ size, variation, outputPath }) => {
      const background = { r: variation * 100, g: 50, b: 50 }
      await sharp({ create: { ...size, channels: 3, background } }).toFile(outputPath)
    })
    const base = await picture('baseImage', [9, 9, 9], { width: 300, height: 400 })
    const references = await Promise.all(
      [1, 2, 3, 4, 5].map((n) => picture('reference', [n, n, n]))
    )
    const inputs = [base, ...references]
    const { files } = await run(newWork({ mode: 'editImage', seconds: null, inputs }))
    expect(requests[0]!.inputs).toHaveLength(clips === 'exact' ? 6 : 5)
    expect(files).toHaveLength(3)
    for (const [variation, file] of files.entries()) {
      expect(file).toMatchObject({ kind: 'image', width: 480, height: 640, durationSec: null })
      expect(await colourAt(await openPicture(file.path), 9, 9)).toEqual([variation * 100, 50, 50])
      expect(existsSync(file.thumbnailPath)).toBe(true)
    }
  })
})

describe('a job fails', () => {
  it('when its video is not as long as was ordered', async () => {
    const { make } = workshop('exact', (request) =>
      paint({ ...request, frames: 20 }, () => [0, 0, 0])
    )
    const making = make({ inputs: [await picture('image', [0, 0, 0])] })
    await expect(making).rejects.toThrow('0.67 s of video instead of 1.00 s')
  })

  it('when its model has gone', async () => {
    const making = workshop('exact', async () => {}).make({ modelId: 'retired' })
    await expect(making).rejects.toMatchObject({ code: 'model_unavailable' })
  })

  it.runIf(existsSync('/dev/full'))('when the disk is full, and says so', async () => {
    const writers = [
      workshop('exact', () => writeFile('/dev/full', 'video')),
      workshop('exact', (request) =>
        paint({ ...request, outputPath: '/dev/full' }, () => [0, 0, 0])
      )
    ]
    for (const { make } of writers) {
      const making = make({ inputs: [await picture('image', [0, 0, 0])] })
      await expect(making).rejects.toMatchObject({ code: 'disk_full' })
    }
  })
})
