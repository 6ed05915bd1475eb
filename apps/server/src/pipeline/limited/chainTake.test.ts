import { readFileSync, readdirSync, writeFileSync } from 'node:fs'
import type { ClipRequest, Role } from '@photovideo/domain'
import { openFrame, openPicture, probeVideo, runFfmpeg } from '@photovideo/media'
import {
  colourAt,
  colourGap,
  frameColours,
  largestStep,
  loudness,
  makeClip,
  meanColour,
  readSound,
  type Rgb
} from '@photovideo/media/testing'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { HANDOVER } from '../../providers/provider'
import {
  SMALL_MODEL,
  STRIP,
  newPath,
  newWork,
  paint,
  picture,
  shot,
  video,
  videoAt,
  workshop
} from '../testing/workshop'

const ORANGE: Rgb = [200, 130, 70]

function inputOf({ inputs }: ClipRequest, role: Role) {
  return inputs.find((input) => input.role === role)
}

async function colourOfInput(request: ClipRequest, role: Role) {
  return meanColour(await sharp(inputOf(request, role)!.path).raw().toBuffer())
}

/** Starts 4% darker than the frame that it is given, and loses as much again on the way. */
async function darkening(request: ClipRequest) {
  const start = await colourOfInput(request, 'image')
  await paint(request, (frame) => start.map((v) => v * (0.96 - (0.04 * frame) / request.frames)))
}

/** Shows the picture or video that it is given, and signs the file as ComfyUI does. */
async function echo(request: ClipRequest) {
  const { kind, path } = request.inputs.at(-1)!
  const looped = kind === 'image' ? ['-loop', '1', '-pattern_type', 'none'] : []
  await runFfmpeg([
    ...[...(kind === 'image' ? ['-f', 'image2'] : []), ...looped, '-r', String(request.fps)],
    ...['-i', `file:${path}`, '-frames:v', String(request.frames), '-pix_fmt', 'yuv420p'],
    ...['-metadata', `comment=${request.prompt}`, '-crf', '10', `file:${request.outputPath}`]
  ])
}

function largestJump(colours: Rgb[]) {
  return Math.max(...colours.slice(1).map((colour, at) => colourGap(colour, colours[at]!)))
}

describe('a model with limits', () => {
  it('chains clips to the ordered length with no colour drift, no seam and no click', async () => {
    const { make, requests } = workshop(SMALL_MODEL, darkening)
    const file = await make({
      seconds: 7,
      withAudio: true,
      inputs: [await picture('image', ORANGE)]
    })
    expect(file).toMatchObject({ width: 854, height: 86, fps: 30, durationSec: 7, hasAudio: true })
    expect(requests.map(({ frames }) => frames)).toEqual([29, 29, 29, 29])
    const colours = await frameColours(file.path)
    expect(colourGap(colours.at(-1)!, colours[52]!)).toBeLessThan(4)
    expect(largestJump(colours)).toBeLessThan(4)
    expect(largestStep(await readSound(file.path), 6.95)).toBeLessThan(0.012)
  })

  it('extends four times with no darkening', async () => {
    const { make } = workshop({ ...SMALL_MODEL, maxFrames: 81 }, darkening)
    let source = await video('sourceVideo', ['color=0xc88246:s=400x40:r=30:d=1'])
    for (let round = 0; round < 4; round++) {
      const file = await make({ mode: 'extend', seconds: 1, inputs: [source] })
      source = await videoAt('sourceVideo', file.path)
    }
    const colours = await frameColours(source.path)
    expect(colours).toHaveLength(150)
    expect(colourGap(colours.at(-1)!, ORANGE)).toBeLessThan(5)
    expect(largestJump(colours)).toBeLessThan(5)
  })

  it('keeps a portrait whole and unstretched through a landscape model, less its metadata', async () => {
    const photo = await picture('image', [0, 0, 200], { width: 120, height: 240 })
    const square = { width: 60, height: 60, channels: 3, background: 'white' } as const
    const marked = await sharp(photo.path)
      .composite([{ input: { create: square } }])
      .toBuffer()
    writeFileSync(photo.path, marked)
    const sizes = [{ width: 320, height: 192 }]
    const { make, requests } = workshop({ ...SMALL_MODEL, sizes }, echo)
    const file = await make({ inputs: [photo] })
    expect(requests[0]!.size).toEqual(sizes[0])
    expect(file).toMatchObject({ width: 428, height: 854 })
    const frame = await openFrame(file.path, { size: { width: 120, height: 240 } })
    const expected: [number, number, Rgb][] = [
      [2, 2, [0, 0, 200]],
      [114, 234, [0, 0, 200]],
      [33, 93, [255, 255, 255]],
      [83, 143, [255, 255, 255]],
      [60, 83, [0, 0, 200]],
      [23, 120, [0, 0, 200]]
    ]
    for (const [x, y, colour] of expected) {
      expect(colourGap(await colourAt(frame, x, y), colour)).toBeLessThan(16)
    }
    expect(readFileSync(file.path).includes('a fox in snow')).toBe(false)
  })

  it("crops each shot's start frame by its framing, and continues from the last frame", async () => {
    const photo = await picture('image', [200, 0, 0])
    const half = { width: 200, height: 40, channels: 3, background: '#0000c8' } as const
    const overlay = { input: { create: half }, left: 200, top: 0 }
    writeFileSync(photo.path, await sharp(photo.path).composite([overlay]).toBuffer())
    const onRight = { framing: { x: 0.8, y: 0.5, zoom: 3 }, move: 'panLeft' } as const
    const onLeft = { framing: { x: 0.2, y: 0.5, zoom: 3 } }
    const shotPlan = [shot('cut', 1, onRight), shot('continue', 1, onLeft), shot('cut', 1, onLeft)]
    const { make, requests } = workshop(SMALL_MODEL, echo)
    const colours = await frameColours((await make({ shotPlan, inputs: [photo] })).path)
    expect(colours).toHaveLength(90)
    for (const at of [0, 29, 30, 59]) expect(colourGap(colours[at]!, [0, 0, 200])).toBeLessThan(6)
    expect(colourGap(colours[60]!, [200, 0, 0])).toBeLessThan(6)
    const first = requests.find((request) => request.shot!.index === 0)!
    expect(first.prompt).toMatch(/fox in snow.*pans left/)
    expect(new Set(requests.map(({ seed }) => seed)).size).toBe(3)
  })

  it.each([
    ['over several clips', 3, SMALL_MODEL],
    ['when the shortest clip is too long', 1, { ...SMALL_MODEL, minFrames: 33 }]
  ])('ends a Transition on its last frame %s', async (_, seconds, limits) => {
    const { make } = workshop(limits, async (request) => {
      const from = await colourOfInput(request, 'firstFrame')
      const to = inputOf(request, 'lastFrame') ? await colourOfInput(request, 'lastFrame') : from
      const last = request.frames - 1
      await paint(request, (frame) => from.map((v, at) => v + ((to[at]! - v) * frame) / last))
    })
    const inputs = [await picture('firstFrame', ORANGE), await picture('lastFrame', [170, 120, 90])]
    const colours = await frameColours((await make({ mode: 'transition', seconds, inputs })).path)
    expect(colours).toHaveLength(seconds * 30)
    expect(colourGap(colours[0]!, ORANGE)).toBeLessThan(4)
    expect(colourGap(colours.at(-1)!, [170, 120, 90])).toBeLessThan(4)
  })

  it.each(['videoEdit', 'upscale', 'motionControl'] as const)(
    'gives %s its video a stretch at a time, and keeps its length and sound',
    async (mode) => {
      const brightening = 'color=s=400x40:r=30:d=2.5,geq=40+60*T:128:128'
      const role = mode === 'motionControl' ? 'motionVideo' : 'sourceVideo'
      const character = mode === 'motionControl' ? [await picture('character', ORANGE)] : []
      const source = await video(role, [brightening, 'sine=d=2.5'])
      const { make, requests } = workshop(
        { ...SMALL_MODEL, maxFrames: mode === 'upscale' ? 81 : 33 },
        echo
      )
      const fps = mode === 'upscale' ? 60 : 30
      const file = await make({ mode, fps, seconds: null, inputs: [...character, source] })
      expect(file).toMatchObject({ durationSec: 2.5, fps, hasAudio: true, width: 854 })
      expect(requests).toHaveLength(2)
      for (const request of requests) {
        const stretch = await probeVideo(inputOf(request, role)!.path)
        expect(stretch).toMatchObject({ frames: request.frames, hasAudio: false })
      }
      const [found, original] = [await frameColours(file.path), await frameColours(source.path)]
      const gaps = found.map((colour, at) =>
        colourGap(colour, original[Math.floor((at * 30) / fps)]!)
      )
      expect(Math.max(...gaps)).toBeLessThan(9)
      expect(loudness(await readSound(file.path), 2.2, 2.4)).toBeGreaterThan(0.05)
    }
  )

  it('packs thirty references into sheets by tag, and shows every one', async () => {
    const tags = ['subject', 'subject', 'background', 'style'] as const
    const inputs = await Promise.all(
      Array.from({ length: 30 }, (_, at) =>
        picture('reference', [at * 8, 0, 100], STRIP, tags[at % 4])
      )
    )
    const { make, requests } = workshop(SMALL_MODEL, (request) => paint(request, () => ORANGE))
    await make({ mode: 'fusion', inputs })
    const sheets = requests[0]!.inputs
    expect(sheets.map(({ tag }) => tag)).toEqual(['subject', 'subject', 'background', 'style'])
    expect(requests[0]!.prompt).toContain('Reference image 3 shows the background.')
    const shown = new Set<string>()
    for (const { path, tag } of sheets) {
      const pixels = await (await openPicture(path)).raw().toBuffer()
      for (let at = 0; at < pixels.length; at += 3 * 97) {
        if (pixels[at + 2] === 100) shown.add(`${tag} ${pixels[at]}`)
      }
    }
    expect(inputs.filter(({ tag }, at) => !shown.has(`${tag} ${at * 8}`))).toEqual([])
  })

  it('reattaches after a restart, and pays for no clip twice', async () => {
    const stopping = new AbortController()
    const submitted: string[] = []
    const { run } = workshop(SMALL_MODEL, async (request, { memo, signal }) => {
      if (!(await memo.read())) await memo.write(String(submitted.push(request.prompt)))
      if (submitted.length === 2 && !stopping.signal.aborted) stopping.abort(HANDOVER)
      signal.throwIfAborted()
      await paint(request, () => ORANGE)
    })
    const work = newWork({ seconds: 5, inputs: [await picture('image', ORANGE)] })
    await expect(run(work, stopping.signal)).rejects.toBe(HANDOVER)
    expect((await run(work)).files[0]!.durationSec).toBe(5)
    expect(submitted).toHaveLength(3)
    expect(readdirSync(work.folder).sort()).toEqual(['result-0-thumbnail.jpg', 'result-0.mp4'])
  })

  const noisyClip = async (seconds: number) => {
    const source = `testsrc2=s=160x96:r=16:d=${seconds},noise=alls=40:allf=t`
    return readFileSync(await makeClip(newPath('.mp4'), [source], ['-movflags', '+faststart']))
  }
  it.each([
    ['empty', async () => Buffer.alloc(0), /empty/],
    ['not a video', async () => Buffer.from('<html>Bad gateway</html>'), /damaged/],
    ['too short', () => noisyClip(1), /only 1 s of the 2.1 s/],
    ['cut off', async () => (await noisyClip(2.1)).subarray(0, 60_000), /only/],
    ['scrambled', async () => (await noisyClip(2.1)).fill(0xaa, 40_000, 80_000), /damaged|only/]
  ])('fails on a result that is %s', async (_, bytes, message) => {
    const { make } = workshop(SMALL_MODEL, async ({ outputPath }) =>
      writeFileSync(outputPath, await bytes())
    )
    const making = make({ seconds: 2, inputs: [await picture('image', ORANGE)] })
    await expect(making).rejects.toMatchObject({
      code: 'bad_result',
      message: expect.stringMatching(message)
    })
  })
})
