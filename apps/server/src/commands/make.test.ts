import { existsSync, writeFileSync } from 'node:fs'
import { probeVideo } from '@photovideo/media'
import { describe, expect, it } from 'vitest'
import { makeVideo, type MakeOptions } from '../pipeline/makeVideo'
import { newPath, picture } from '../pipeline/testing/workshop'
import { runPhotovideo } from '../testing/runPhotovideo'

const photo = (await picture('image', [40, 90, 160])).path

describe('photovideo make', () => {
  it('falls back to Pan & Zoom when there is no depth model, and says why', async () => {
    const out = newPath('.mp4')
    const options = ['--prompt', 'warm, pan left', '--seconds', '2', '--shots', '2', '--out', out]
    // A hub address that is not a URL fails without touching the network.
    const noDepth = { PHOTOVIDEO_WEIGHTS_DIR: newPath(), HF_ENDPOINT: 'nowhere' }
    const run = await runPhotovideo(['make', photo, ...options, '--resolution', '480p'], noDepth)
    expect(await run.exited).toBe(0)
    expect(run.output.stdout).toMatch(/Depth Camera is unavailable.*HF_ENDPOINT.*\nPan & Zoom/)
    expect(run.output.stderr).toContain('100%')
    expect(await probeVideo(out)).toMatchObject({ width: 854, height: 86, frames: 60 })
  })

  const text = newPath('.jpg')
  writeFileSync(text, 'Dear diary')
  it.each<[string, Partial<MakeOptions>, string]>([
    [newPath('.jpg'), {}, 'There is no file at'],
    [text, {}, 'not a picture'],
    [photo, { out: photo }, 'would overwrite the photo'],
    [photo, { out: `${newPath()}/video.mp4` }, 'is missing'],
    [photo, { seconds: 31 }, 'from 1 to 30'],
    [photo, { shots: 7, seconds: 9 }, 'Shot 7 is too many'],
    [photo, { model: 'sora' }, 'Try depth-camera, pan-zoom']
  ])('refuses a bad request and writes nothing (%#)', async (source, changes, message) => {
    const usual = {
      prompt: 'push in',
      seconds: 1,
      resolution: '480p',
      out: newPath('.mp4')
    } as const
    const hooks = { signal: new AbortController().signal, onProgress() {} }
    await expect(makeVideo(source, { ...usual, ...changes }, hooks)).rejects.toThrow(message)
    expect(existsSync(usual.out)).toBe(false)
  })
})
