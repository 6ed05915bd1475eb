import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { blotches } from '../render/testing/clips'
import { analysePhoto } from '../framing/analysePhoto'
import { toSharp } from '../planes/pixels'
import { DINO, type DepthModel } from './depthModels'
import { estimateDepth, prepareDepth } from './estimateDepth'
import { firstUsableModel, obtainWeights, weightsPath, type WeightsOptions } from './weights'

const CONTENT = Buffer.from('weights'.repeat(1000))
const sha256 = createHash('sha256').update(CONTENT).digest('hex')
const [BEST, OTHER] = ['best', 'other'].map((id) => ({
  ...DINO,
  id,
  name: id,
  weights: { repository: id, revision: 'r', file: 'model.bin', sha256, bytes: CONTENT.length }
})) as [DepthModel, DepthModel]

let served: Record<string, Buffer>
let asked: string[]
let folder: string
const hub = createServer(({ url = '' }, response) => {
  asked.push(url)
  const body = served[url.split('/')[1]!]
  response.writeHead(body ? 200 : 403, { connection: 'close' }).end(body)
})
const obtain = (options: WeightsOptions = {}) =>
  firstUsableModel((model) => obtainWeights(model, options), [BEST, OTHER])

beforeEach(async () => {
  ;[served, asked, folder] = [{}, [], await mkdtemp(join(tmpdir(), 'weights-'))]
  await once(hub.listen(0, '127.0.0.1'), 'listening')
  vi.stubEnv('HF_ENDPOINT', `http://127.0.0.1:${(hub.address() as AddressInfo).port}/`)
  vi.stubEnv('PHOTOVIDEO_WEIGHTS_DIR', folder)
})
afterEach(async () => {
  hub.close()
  vi.unstubAllEnvs()
  await rm(folder, { recursive: true })
})

describe('depth weights', () => {
  it('downloads the preferred model once, with progress', async () => {
    served = { best: CONTENT, other: CONTENT }
    const onProgress = vi.fn()
    expect(await obtain({ onProgress })).toEqual({ ready: true, name: 'best' })
    expect(await obtain()).toEqual({ ready: true, name: 'best' })
    expect(asked).toEqual(['/best/resolve/r/model.bin'])
    expect(onProgress).toHaveBeenLastCalledWith({
      name: 'best',
      receivedBytes: 7000,
      totalBytes: 7000
    })
  })

  it('asks for a refused model only until another is on disk', async () => {
    served = { other: CONTENT }
    expect(await obtain()).toEqual({ ready: true, name: 'other' })
    asked = []
    expect(await obtain()).toEqual({ ready: true, name: 'other' })
    expect(asked).toEqual([])
  })

  it('keeps nothing of a download that is altered or too long', async () => {
    served = { best: Buffer.alloc(CONTENT.length), other: Buffer.concat([CONTENT, CONTENT]) }
    expect(await obtain()).toEqual({
      ready: false,
      reason: expect.stringMatching(/wrong checksum.*larger than the model/)
    })
    expect(await readdir(folder)).toEqual([])
  })

  it('replaces a damaged file', async () => {
    served = { best: CONTENT }
    await writeFile(weightsPath(BEST), CONTENT.subarray(1))
    expect(await obtain()).toEqual({ ready: true, name: 'best' })
    expect(await readFile(weightsPath(BEST))).toEqual(CONTENT)
  })

  it('names a hub that cannot be reached', async () => {
    await once(hub.close(), 'close')
    expect(await obtain()).toMatchObject({
      reason: expect.stringContaining('could not be reached')
    })
  })

  it('with no model, gives the reason and the fix, makes up no depth, and still frames a photo', async () => {
    const reason = expect.stringMatching(/answered 403.*HF_ENDPOINT.*PHOTOVIDEO_WEIGHTS_DIR/)
    expect(await prepareDepth()).toEqual({ ready: false, reason })
    const photo = await toSharp(blotches(1)).png().toBuffer()
    await expect(estimateDepth(photo)).rejects.toMatchObject({
      code: 'model_unavailable',
      message: reason
    })
    const { depth, framings } = await analysePhoto(photo)
    expect(depth).toBeNull()
    expect(framings.map(({ kind }) => kind)).toContain('detail')
    expect(asked).toHaveLength(2)
  })
})
