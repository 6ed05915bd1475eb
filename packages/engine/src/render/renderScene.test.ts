import { readFile } from 'node:fs/promises'
import { cameraPath, regionSeen, type ClipRequest, type Shot } from '@photovideo/domain'
import { probeVideo } from '@photovideo/media'
import { describe, expect, it } from 'vitest'
import { colourGap, meanColour } from '../../../media/src/testing/fixtures'
import type { Plane, RgbPixels } from '../planes/pixels'
import { makeDepthCamera, makePanZoom } from './cameras'
import { renderScene } from './renderScene'
import {
  SIZE,
  blotches,
  centreOf,
  clipStudio,
  draw,
  greyOf,
  meanGap,
  pixelAt
} from './testing/clips'

const { input, shoot, newPath } = clipStudio()
const [RED, GREEN, BLUE] = [0, 1, 2]
const PHOTO = { width: 640, height: 360 }

function render(picture: RgbPixels, depth: Plane | null, changes: Partial<ClipRequest>) {
  return shoot((request, context) => renderScene({ picture, depth }, request, context), changes)
}

const near = (x: number, y: number, reach = 0) =>
  Math.abs(x - 0.45) < 0.1 + reach && Math.abs(y - 0.6) < 0.15 + reach
const far = (x: number, y: number) => Math.abs(x - 0.7) < 0.03 && Math.abs(y - 0.3) < 0.05
/** A red block close by, and a green one in the distance, against blue. */
const BLOCKS = draw(PHOTO, (x, y) =>
  near(x, y) ? [230, 20, 20] : far(x, y) ? [20, 230, 20] : [20, 20, 140]
)
const BLOCKS_DEPTH = draw(SIZE, (x, y) => [near(x, y, 0.01) ? 255 : 0])

describe('the video', () => {
  it('is BT.709 H.264 of the exact length, with its index first and its colour kept', async () => {
    const green = draw(PHOTO, () => [0, 200, 0])
    const size = { width: 214, height: 122 }
    const { path, frames } = await render(green, BLOCKS_DEPTH, { prompt: 'orbit', size, frames: 7 })
    expect(await probeVideo(path)).toMatchObject({
      ...size,
      frames: 7,
      codec: 'h264',
      colour: { tagged: true }
    })
    const bytes = await readFile(path)
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'))
    const wanted = draw(size, () => [0, 200, 0]).data
    for (const { data } of frames)
      expect(data.every((v, at) => Math.abs(v - wanted[at]!) <= 3)).toBe(true)
  })

  it('is the photo itself when the camera is still', async () => {
    const { last } = await render(blotches(1, PHOTO), BLOCKS_DEPTH, { prompt: 'still' })
    expect(meanGap(last, blotches(1))).toBeLessThan(3)
  })

  it.each([
    [1, 1],
    [3, 900],
    [1501, 2]
  ])('can be made from a %i×%i picture', async (width, height) => {
    const picture = draw({ width, height }, () => [200, 120, 40])
    const { last } = await render(
      picture,
      draw({ width, height }, (x) => [255 * x]),
      { prompt: 'pan left' }
    )
    expect(colourGap(meanColour(last.data), [200, 120, 40])).toBeLessThan(3)
  })

  it('has real parallax from the real network, and none from Pan & Zoom', async () => {
    const order = { prompt: 'orbit right', inputs: [await input('image', BLOCKS)] }
    const parting = async (make: typeof makePanZoom) => {
      const { first, last } = await shoot(make, order)
      const apart = (frame: RgbPixels) => centreOf(frame, RED).x - centreOf(frame, GREEN).x
      return Math.abs(apart(last) - apart(first))
    }
    expect(await parting(makePanZoom)).toBeLessThan(0.003)
    expect(await parting(makeDepthCamera)).toBeGreaterThan(0.01)
  })
})

describe('the camera', () => {
  it.each(['pushIn', 'panLeft', 'tiltDown'] as const)(
    'puts near and far things where %s projects them',
    async (move) => {
      const framing = { x: 0.55, y: 0.5, zoom: 1.2 }
      const plan: Shot[] = [{ prompt: '', seconds: 1, move, join: 'cut', framing }]
      const { first, last } = await render(BLOCKS, BLOCKS_DEPTH, { shot: { plan, index: 0 } })
      const path = cameraPath(move, 'normal', framing, {
        photo: PHOTO,
        output: SIZE,
        parallax: true
      })
      for (const [frame, view] of [
        [first, path.from],
        [last, path.to]
      ] as const) {
        for (const [channel, nearness, x, y] of [
          [RED, 1, 0.45, 0.6],
          [GREEN, 0, 0.7, 0.3]
        ] as const) {
          const { left, top, right, bottom } = regionSeen(view, nearness)
          expect(centreOf(frame, channel).x).toBeCloseTo((x - left) / (right - left), 2)
          expect(centreOf(frame, channel).y).toBeCloseTo((y - top) / (bottom - top), 2)
        }
      }
    }
  )

  it('fills what a near thing uncovers from the background, and keeps its outline crisp', async () => {
    const { frames } = await render(BLOCKS, BLOCKS_DEPTH, { prompt: 'fast orbit left', frames: 5 })
    const rows = frames.map((frame) =>
      Array.from(
        { length: SIZE.width },
        (_, x) => pixelAt(frame, (x + 0.5) / SIZE.width, 0.6)[RED]!
      )
    )
    const widths = rows.map((row) => row.filter((red) => red > 125).length)
    expect(Math.max(...widths) - Math.min(...widths)).toBeLessThanOrEqual(2)
    for (const row of rows)
      expect(row.filter((red) => red > 60 && red < 190).length).toBeLessThanOrEqual(5)
  })

  it('moves between pixels, without shaking', async () => {
    const spot = draw(PHOTO, (x, y) =>
      Array(3).fill(20 + 220 * Math.exp(-((Math.hypot(x - 0.8, y - 0.4) / 0.04) ** 2)))
    )
    const { frames } = await render(spot, null, { prompt: 'slow zoom in', frames: 90 })
    const places = frames.map((frame) => centreOf(frame, GREEN, 60).x * SIZE.width)
    const steps = places.slice(1).map((place, at) => place - places[at]!)
    expect(places.at(-1)! - places[0]!).toBeGreaterThan(7)
    expect(Math.max(...steps)).toBeLessThan(0.5)
    expect(Math.min(...steps)).toBeGreaterThan(-0.15)
  })

  it("shows the photo's fine detail when close, and no false pattern from it when far", async () => {
    const size = { width: 1280, height: 720 }
    const stripes = draw(size, (x) => Array(3).fill(128 + 100 * Math.sin(x * 2 * Math.PI * 290)))
    const plan: Shot[] = [1, 4].map((zoom) => ({
      ...{ prompt: '', seconds: 1, move: 'still', join: 'continue' },
      framing: { x: 0.5, y: 0.5, zoom }
    }))
    const { first, last } = await render(stripes, null, { shot: { plan, index: 1 }, frames: 12 })
    const grey = draw(SIZE, () => [128])
    expect(meanGap(greyOf(first), grey)).toBeLessThan(3)
    expect(meanGap(greyOf(last), grey)).toBeGreaterThan(55)
  })

  it('continues from the last frame of the shot before, weather and all', async () => {
    const plan: Shot[] = [
      { prompt: '', seconds: 1, move: 'orbitLeft', join: 'cut' },
      {
        prompt: '',
        seconds: 1,
        move: 'pushIn',
        join: 'continue',
        framing: { x: 0.4, y: 0.6, zoom: 2 }
      }
    ]
    const shot = (index: number) =>
      render(blotches(2, PHOTO), BLOCKS_DEPTH, { prompt: 'fog', frames: 30, shot: { plan, index } })
    const [before, after] = await Promise.all([shot(0), shot(1)])
    expect(meanGap(before.last, after.first)).toBeLessThan(3)
    expect(meanGap(before.last, after.last)).toBeGreaterThan(10)
  })

  it('keeps the head of a subject near the top in a push in', async () => {
    const body = (x: number, y: number) => Math.abs(x - 0.5) < 0.1 && y > 0.07
    const picture = draw(PHOTO, (x, y) => (body(x, y) ? [230, 20, 20] : [20, 20, 140]))
    const { last } = await render(
      picture,
      draw(SIZE, (x, y) => [body(x, y) ? 200 : 0]),
      { prompt: 'push in' }
    )
    expect(pixelAt(last, 0.5, 0)[RED]).toBeLessThan(80)
    expect(pixelAt(last, 0.5, 0.12)[RED]).toBeGreaterThan(180)
  })
})

describe('looks and weather', () => {
  const dusk = draw(PHOTO, () => [60, 60, 60])
  const halves = draw(SIZE, (x) => [x < 0.5 ? 255 : 0])

  it('grades the picture', async () => {
    const colour = async (look: string) =>
      pixelAt((await render(BLOCKS, null, { prompt: `still, ${look}` })).last, 0.45, 0.6)
    const [plain, noir, warm, cool] = await Promise.all(['', 'noir', 'warm', 'cool'].map(colour))
    expect(Math.max(...noir!) - Math.min(...noir!)).toBeLessThan(3)
    expect(warm![RED]).toBeGreaterThan(plain![RED]! + 10)
    expect(cool![RED]).toBeLessThan(plain![RED]! - 10)
  })

  it('thickens fog with distance', async () => {
    const { last } = await render(dusk, halves, { prompt: 'still, fog' })
    expect(pixelAt(last, 0.25, 0.5)[BLUE]).toBeLessThan(75)
    expect(pixelAt(last, 0.75, 0.5)[BLUE]).toBeGreaterThan(100)
  })

  it.each(['rain', 'snow'])('lets %s fall, mostly behind near things', async (weather) => {
    const size = { width: 640, height: 360 }
    const { first, last } = await render(dusk, halves, {
      prompt: `still, ${weather}`,
      size,
      frames: 8
    })
    const changed = [0, 0]
    greyOf(first).data.forEach((value, at) => {
      const side = at % size.width < size.width / 2 ? 0 : 1
      if (Math.abs(value - last.data[at * 3 + GREEN]!) > 20) changed[side]!++
    })
    expect(changed[1]).toBeGreaterThan(300)
    expect(changed[0]).toBeLessThan(changed[1]! / 2)
  })
})

describe('a render', () => {
  const scene = { picture: BLOCKS, depth: BLOCKS_DEPTH }

  it('reports progress that only rises, up to 1', async () => {
    const seen: number[] = []
    await shoot((...args) => renderScene(scene, ...args), {}, { onProgress: (at) => seen.push(at) })
    expect(seen).toEqual(seen.toSorted((a, b) => a - b))
    expect(seen.at(-1)).toBe(1)
  })

  it.each([
    ['waiting for depth', new Promise<Plane>(() => {}), 0],
    ['painting', BLOCKS_DEPTH, 0.12]
  ])('stops when aborted while %s, and disturbs no other', async (_, depth, after) => {
    const stop = new AbortController()
    const reason = new Error('Deleted')
    const context = {
      signal: stop.signal,
      onProgress: (at: number) => at > after && stop.abort(reason)
    }
    const [stopped, other] = await Promise.allSettled([
      shoot((...args) => renderScene({ ...scene, depth }, ...args), { frames: 900 }, context),
      render(blotches(1), null, { prompt: 'still', frames: 40 })
    ])
    expect(stopped).toEqual({ status: 'rejected', reason })
    expect(other.status === 'fulfilled' && meanGap(other.value.last, blotches(1))).toBeLessThan(3)
  })

  it('fails when its file cannot be written, or its depth cannot be found', async () => {
    const outputPath = `${newPath()}/missing/clip.mp4`
    await expect(render(BLOCKS, null, { outputPath, frames: 60 })).rejects.toThrow(/ffmpeg/)
    const depth = Promise.reject(new Error('No depth'))
    await expect(shoot((...args) => renderScene({ ...scene, depth }, ...args), {})).rejects.toThrow(
      'No depth'
    )
  })
})
