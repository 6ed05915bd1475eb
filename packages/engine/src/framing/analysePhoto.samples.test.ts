import { join } from 'node:path'
import type { Region } from '@photovideo/domain'
import { describe, expect, it } from 'vitest'
import { estimateDepth } from '../depth/estimateDepth'
import { analysePhoto } from './analysePhoto'

type Spot = [x: number, y: number]

/** Model-labelled: a near point, a far one, and points of the head where there is one. */
const PHOTOS: [file: string, near: Spot, far: Spot, head: Spot[]][] = [
  [
    'pet-dog.jpg',
    [0.5, 0.5],
    [0.1, 0.2],
    [
      [0.4, 0.38],
      [0.62, 0.38],
      [0.5, 0.68]
    ]
  ],
  [
    'portrait-astronaut.png',
    [0.3, 0.7],
    [0.65, 0.2],
    [
      [0.44, 0.05],
      [0.44, 0.33]
    ]
  ],
  ['figure-aquarium.jpg', [0.34, 0.75], [0.6, 0.6], [[0.335, 0.645]]],
  ['street-paris.jpg', [0.05, 0.6], [0.36, 0.1], []]
]

const holds = ({ left, top, right, bottom }: Region, [x, y]: Spot) =>
  x > left && x < right && y > top && y < bottom

describe.runIf(process.env.SAMPLES_DIR)('real photos', () => {
  it.each(PHOTOS)(
    '%s has its depth and its head in the right places',
    async (file, near, far, head) => {
      const path = join(process.env.SAMPLES_DIR!, 'photos', file)
      const { framings } = await analysePhoto(path)
      const { width, height, data } = await estimateDepth(path)
      const nearness = ([x, y]: Spot) =>
        data[Math.floor(y * height) * width + Math.floor(x * width)]!
      expect(nearness(near) - nearness(far)).toBeGreaterThan(100)
      const faces = framings.filter(({ kind }) => kind === 'face')
      expect(faces).toHaveLength(head.length > 0 ? 1 : 0)
      expect(head.filter((spot) => !holds(faces[0]!.keep, spot))).toEqual([])
      expect(framings.filter(({ kind }) => kind === 'detail').length).toBeGreaterThanOrEqual(3)
    }
  )
})
