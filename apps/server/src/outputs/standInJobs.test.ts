import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { ExportedFiles, Job, NewJob } from '@photovideo/domain'
import { probeVideo } from '@photovideo/media'
import { afterAll, describe, expect, it } from 'vitest'
import { filesIn, makePhoto } from '../testing/fixtures'
import { startTestServer } from '../testing/startTestServer'
import { formWith, photoOrder, TestUser } from '../testing/TestUser'

const photo = await makePhoto()
const server = await startTestServer({ standIn: { stepMs: 1 } })
afterAll(() => server.close())

const SMALL: Partial<NewJob> = { modelId: 'stand-in', resolution: '480p', seconds: 2 }

async function finishedJob(changes: Partial<NewJob> = {}) {
  const user = await TestUser.register(server.url)
  const job = await user.finished(await user.orderWithPhoto(photo, { ...SMALL, ...changes }))
  const [output] = await user.outputs(job.id)
  const exportAs = (format: string, id = output!.id) =>
    user.call<ExportedFiles>('POST', `/outputs/${id}/exports`, { format })
  return { user, job, output: output!, exportAs }
}

describe('jobs through the real pipeline', () => {
  it('export a GIF and a Live Photo once each, and take them along when deleted', async () => {
    const { user, job, exportAs } = await finishedJob()
    const [gif, again, live] = await Promise.all(
      ['gif', 'gif', 'livePhoto'].map((f) => exportAs(f))
    )
    expect(again!.body).toEqual(gif!.body)
    const files = [...gif!.body.files, ...live!.body.files]
    expect(files.map(({ mime }) => mime)).toEqual(['image/gif', 'image/jpeg', 'video/quicktime'])
    const [animation, still, movie] = await Promise.all(files.map(({ url }) => user.download(url)))
    expect(String(animation!.subarray(0, 6))).toBe('GIF89a')
    const [identifier] = still!.toString('latin1').match(/[\dA-F]{8}-[\dA-F-]{27}/)!
    expect(movie!.includes(identifier)).toBe(true)
    expect(
      (await user.download((await exportAs('livePhoto')).body.files[0]!.url)).equals(still!)
    ).toBe(true)

    await user.call('DELETE', `/jobs/${job.id}`)
    expect(await filesIn(server.services.files.folder(job.id))).toEqual([])
    expect((await user.call('GET', files[0]!.url)).status).toBe(404)
  })

  it('keep a retake whole, and open to retakes, when its parent is deleted', async () => {
    const { user, job } = await finishedJob({ shots: 3, seconds: 3 })
    const retake = async ({ id }: Job, index: number) =>
      (await user.call<Job>('POST', `/jobs/${id}/shots/${index}/retake`)).body
    const second = await retake(job, 2)
    await user.call('DELETE', `/jobs/${job.id}`)
    const third = await user.finished(await retake(await user.finished(second), 0))
    await user.call('DELETE', `/jobs/${second.id}`)

    expect(third).toMatchObject({ status: 'succeeded', familyId: job.id, cost: 2 })
    const path = join(server.dataDir, 'downloaded.mp4')
    await writeFile(path, await user.download((await user.outputs(third.id))[0]!.url))
    expect((await probeVideo(path)).durationSec).toBeCloseTo(3, 1)
  })

  it('reuse an input and a result with no upload, and export no picture', async () => {
    const { user, job, exportAs } = await finishedJob()
    const inputs = [{ role: 'baseImage', inputId: job.inputs[0]!.id } as const]
    const edit = photoOrder(0, { ...SMALL, mode: 'editImage', seconds: undefined, inputs })
    const pictures = await user.outputs((await user.finished(await user.order(edit))).id)
    expect(pictures.map(({ variationIndex }) => variationIndex)).toEqual([0, 1, 2])
    expect((await fetch(server.url + pictures[0]!.url)).headers.get('content-type')).toMatch(
      /^image/
    )
    expect((await exportAs('gif', pictures[0]!.id)).status).toBe(422)

    const animate = photoOrder(0, {
      ...SMALL,
      inputs: [{ role: 'image', outputId: pictures[1]!.id }]
    })
    expect((await user.finished(await user.order(animate))).status).toBe('succeeded')
  })

  it('analyse a photo without keeping it, and refuse what is none', async () => {
    const user = await TestUser.register(server.url)
    const before = await filesIn(join(server.dataDir, 'jobs'))
    const analyse = (bytes: Buffer) => user.call('POST', '/photos/analysis', formWith(bytes))
    expect((await analyse(photo)).body).toEqual({ framings: [], depth: null })
    for (const text of ['Dear diary', ''])
      expect((await analyse(Buffer.from(text))).status).toBe(422)
    expect(await filesIn(join(server.dataDir, 'jobs'))).toEqual(before)
  })
})
