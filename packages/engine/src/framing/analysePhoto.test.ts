import { photoAnalysisSchema } from '@photovideo/domain'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { estimateDepth } from '../depth/estimateDepth'
import { DOLL_HEAD, doll } from '../people/testing/doll'
import { readPlane, toSharp, type Plane } from '../planes/pixels'
import { blotches, draw } from '../render/testing/clips'
import { analysePhoto } from './analysePhoto'
import { headOfSilhouette } from './findHead'

const valueAt = ({ width, height, data }: Plane, x: number, y: number) =>
  data[Math.floor(y * height) * width + Math.floor(x * width)]!
const wideDoll = async () => toSharp(await doll({ width: 640 }))

describe('with the real networks', () => {
  it('puts a figure before the sky, once for each photo, upright however it was stored', async () => {
    const upright = await (await wideDoll()).png().toBuffer()
    const map = await estimateDepth(upright)
    expect(map.width / map.height).toBeCloseTo(1.6, 1)
    expect(valueAt(map, 0.25, 0.4)).toBeGreaterThan(valueAt(map, 0.8, 0.4) + 80)
    expect(await estimateDepth(Buffer.from(upright))).toBe(map)
    const stored = await (
      await wideDoll()
    )
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .png()
      .toBuffer()
    const turned = await estimateDepth(stored)
    expect(turned).toMatchObject({ width: map.width, height: map.height })
    expect(valueAt(turned, 0.25, 0.4)).toBeGreaterThan(valueAt(turned, 0.75, 0.6) + 80)
  })

  it('frames an off-centre person and keeps their whole head', async () => {
    const { framings, depth } = photoAnalysisSchema.parse(
      await analysePhoto(await (await wideDoll()).jpeg().toBuffer())
    )
    expect(framings.slice(0, 4).map(({ kind }) => kind)).toEqual([
      'wide',
      'subject',
      'face',
      'detail'
    ])
    const [, subject, face] = framings
    expect((subject!.keep.left + subject!.keep.right) / 2).toBeCloseTo(0.25, 1)
    expect(face!.keep.left).toBeLessThan(DOLL_HEAD.left / 2 + 0.01)
    expect(face!.keep.right).toBeGreaterThan(DOLL_HEAD.right / 2 - 0.01)
    expect(face!.keep.top).toBeLessThan(DOLL_HEAD.top + 0.01)
    expect(face!.keep.bottom).toBeCloseTo(DOLL_HEAD.bottom, 1)
    for (const { x, y, zoom } of framings) {
      expect(Math.min(x, y, 1 - x, 1 - y)).toBeGreaterThanOrEqual(0.5 / zoom - 1e-9)
    }
    const preview = await readPlane(sharp(Buffer.from(depth!.png, 'base64')))
    expect(preview).toMatchObject({ width: depth!.width, height: depth!.height })
    expect(valueAt(preview, 0.25, 0.4)).toBeGreaterThan(valueAt(preview, 0.8, 0.4) + 80)
  })

  it.each([
    [1, 1],
    [3000, 2]
  ])('copes with a picture of %i by %i', async (width, height) => {
    const { framings, depth } = await analysePhoto(
      await toSharp(blotches(1, { width, height })).png().toBuffer()
    )
    expect(photoAnalysisSchema.parse({ framings, depth }).framings[0]).toMatchObject({
      kind: 'wide',
      zoom: 1
    })
  })

  it('names the fault in what is not a picture', async () => {
    await expect(analysePhoto(Buffer.from('hello'))).rejects.toThrow('not a picture')
  })
})

describe('headOfSilhouette', () => {
  const size = { width: 100, height: 100 }
  const headOf = (covers: (x: number, y: number) => boolean) => {
    const { data } = draw(size, (x, y) => [Number(covers(x, y))])
    return headOfSilhouette(Int32Array.from([...data.keys()].filter((at) => data[at])), size)
  }

  it("finds a sitting animal's head under its hat", () => {
    const isHat = (x: number, y: number) => y < 0.3 && Math.abs(x - 0.5) < y / 5
    const isBody = (x: number, y: number) => y > 0.56 && Math.abs(x - 0.5) < 0.1 + (y - 0.56) / 3
    const head = headOf(
      (x, y) => isHat(x, y) || Math.hypot(x - 0.5, y - 0.43) < 0.18 || isBody(x, y)
    )
    expect(head).toMatchObject({ top: expect.closeTo(0.28, 1), bottom: expect.closeTo(0.63, 1) })
  })

  it('finds none on a road', () => {
    expect(headOf((x, y) => Math.abs(x - 0.5) < y - 0.5)).toBeNull()
  })
})
